import { emailConfirmationSchema } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormField, useAccountFields } from '@/components/forms';
import { Button, ConfirmSheet, Notice } from '@/components/ui';
import type { Api } from '@/services/api';
import { splitError } from '@/services/errors';
import { useAccountChange, useResendCode } from '../queries';
import { useText } from './text';

interface Props {
  api: Api;
  email: string;
  onClose: () => void;
}

export function ConfirmAddressSheet({ api, email, onClose }: Props) {
  const t = useText();
  const fields = useAccountFields();
  const confirm = useAccountChange(api, 'post', '/users/me/email-confirmation');
  const resend = useResendCode(api);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(emailConfirmationSchema) });
  const submit = handleSubmit((values) => confirm.mutate(values, { onSuccess: onClose }));
  const [refusal, error] = splitError(confirm.error, 'wrong_code');
  return (
    <ConfirmSheet
      open
      onClose={onClose}
      icon="mark-email-read"
      title={t('confirmTitle')}
      message={t('confirmHint', { email })}
      confirmLabel={t('confirm')}
      onConfirm={submit}
      busy={confirm.isPending}
      error={error ?? resend.error}
    >
      <FormField
        control={control}
        name="code"
        {...fields.code}
        refusal={refusal}
        onSubmitEditing={submit}
      />
      {resend.isSuccess && <Notice tone="success" text={t('resent')} />}
      <Button
        small
        variant="soft"
        label={t('sendAgain')}
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </ConfirmSheet>
  );
}
