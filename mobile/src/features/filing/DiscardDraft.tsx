import { useState } from 'react';
import { goBack } from '@/components/navigation';
import { Button, ConfirmSheet } from '@/components/ui';
import { useApi } from '@/state/api';
import { discardDraft, draftKey } from '@/state/drafts';
import { useText } from './text';

export function DiscardDraft({ procedureId }: { procedureId: string }) {
  const t = useText();
  const api = useApi();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="quiet" label={t('discardDraft')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon="delete"
        tone="danger"
        title={t('discardDraft')}
        message={t('discardWarning')}
        confirmLabel={t('discard')}
        onConfirm={() => {
          setAsking(false);
          void discardDraft(draftKey(api, procedureId));
          goBack();
        }}
      />
    </>
  );
}
