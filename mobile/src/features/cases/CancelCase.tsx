import type { Case } from '@govproc/core/cases';
import { mayMove } from '@govproc/core/cases';
import { useState } from 'react';
import { Button, ConfirmSheet } from '@/components/ui';
import { useCaseAction } from './queries';
import { useText } from './text';

export function CancelCase({ id, status }: Pick<Case, 'id' | 'status'>) {
  const t = useText();
  const cancel = useCaseAction(id, 'cancel');
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      {mayMove('citizen', status, 'cancelled') && (
        <Button variant="danger" label={t('cancel')} onPress={() => setAsking(true)} />
      )}
      <ConfirmSheet
        open={asking}
        onClose={close}
        icon="cancel"
        tone="danger"
        title={t('cancelTitle')}
        message={t('cancelWarning')}
        confirmLabel={t('cancel')}
        dismissLabel={t('keep')}
        onConfirm={() => cancel.mutate(undefined, { onSuccess: close })}
        busy={cancel.isPending}
        error={cancel.error}
      />
    </>
  );
}
