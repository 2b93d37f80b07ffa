import { LIMITS } from '@govproc/core/limits';
import { declineSchema } from '@govproc/core/signing';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from '@/components/forms';
import { Button, ConfirmSheet } from '@/components/ui';
import { useDecline, type Desk } from './queries';
import { useText } from './text';

const reasonSchema = declineSchema.pick({ reason: true });

interface Props {
  desk: Desk;
  /** The agency's request. Without one, it is an invitation that is declined. */
  requestId?: string;
  onDeclined: () => void;
}

export function DeclineSigning({ desk, requestId, onDeclined }: Props) {
  const t = useText();
  const decline = useDecline(desk);
  const [open, setOpen] = useState(false);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(reasonSchema) });

  function leave() {
    setOpen(false);
    onDeclined();
  }

  return (
    <>
      <Button variant="quiet" label={t('decline')} onPress={() => setOpen(true)} />
      <ConfirmSheet
        open={open}
        onClose={() => setOpen(false)}
        tone="danger"
        title={t('declineTitle')}
        message={t(requestId ? 'declineEffect' : 'declineInvitationEffect')}
        confirmLabel={t('declineConfirm')}
        onConfirm={handleSubmit(({ reason }) =>
          decline.mutate({ requestId, reason }, { onSuccess: leave }),
        )}
        busy={decline.isPending}
        error={decline.error}
      >
        <FormField
          control={control}
          name="reason"
          label={t('reason')}
          invalidText={t('reasonMissing')}
          multiline
          maxLength={LIMITS.messageChars}
        />
      </ConfirmSheet>
    </>
  );
}
