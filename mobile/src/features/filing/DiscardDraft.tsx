import { useState } from 'react';
import { goBack } from '@/components/navigation';
import { Button, ConfirmSheet } from '@/components/ui';
import { useAbandon } from '@/features/signing';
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
  const abandon = useAbandon(draft.caseId);
  const effect = draft.awaitsOthers ? 'discardInvited' : 'discardWarning';

  function discard() {
    setAsking(false);
    void discardDraft(draftKey(api, draft.procedureId));
    onDiscarded();
  }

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
        message={t(draft.unanswered ? 'discardUnanswered' : effect)}
        confirmLabel={t('discard')}
        onConfirm={() =>
          draft.awaitsOthers ? abandon.mutate(undefined, { onSuccess: discard }) : discard()
        }
        busy={abandon.isPending}
        error={abandon.error}
      />
    </>
  );
}
