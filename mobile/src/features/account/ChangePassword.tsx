import { passwordChangeSchema } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormField, useAccountFields } from '@/components/forms';
import { ConfirmSheet, Notice, Row } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { splitError } from '@/services/errors';
import { useChangePassword } from './queries';
import { useText } from './text';

export function ChangePassword() {
  const t = useText();
  const common = useCommonText();
  const fields = useAccountFields();
  const change = useChangePassword();
  const [open, setOpen] = useState(false);
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(passwordChangeSchema) });
  const [refusal, error] = splitError(change.error, 'wrong_password');

  function start() {
    change.reset();
    setOpen(true);
  }

  function close() {
    setOpen(false);
    reset();
  }

  return (
    <>
      <Row icon="lock" title={t('changePassword')} onPress={start} />
      {change.isSuccess && <Notice tone="success" text={t('passwordChanged')} />}
      <ConfirmSheet
        open={open}
        onClose={close}
        title={t('changePassword')}
        confirmLabel={common('save')}
        onConfirm={handleSubmit((passwords) => change.mutate(passwords, { onSuccess: close }))}
        busy={change.isPending}
        error={error}
      >
        <FormField
          control={control}
          name="password"
          {...fields.password}
          label={t('currentPassword')}
          refusal={refusal}
        />
        <FormField control={control} name="newPassword" {...fields.newPassword} />
      </ConfirmSheet>
    </>
  );
}
