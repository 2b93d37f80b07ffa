import { useState } from 'react';
import { goBack } from '@/components/navigation';
import { Button, ConfirmSheet } from '@/components/ui';
import { useApi } from '@/state/api';
import { discardDraft, draftKey, type Draft } from '@/state/drafts';
import { useText } from './text';

interface Props {
  draft: Draft;
  /** For the button of a screen that asks only about this draft. */
  prominent?: boolean;
  disabled?: boolean;
  onDiscarded?: () => void;
}

export function DiscardDraft({ draft, prominent, disabled, onDiscarded = goBack }: Props) {
  const t = useText();
  const api = useApi();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant={prominent ? 'danger' : 'quiet'}
        label={t(prominent ? 'discard' : 'discardDraft')}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon="delete"
        tone="danger"
        title={t('discardDraft')}
        message={t(draft.unanswered ? 'discardUnanswered' : 'discardWarning')}
        confirmLabel={t('discard')}
        onConfirm={() => {
          setAsking(false);
          void discardDraft(draftKey(api, draft.procedureId));
          onDiscarded();
        }}
      />
    </>
  );
}
