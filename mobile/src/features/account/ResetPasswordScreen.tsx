import { resetRequestSchema, resetSchema } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormField, useAccountFields } from '@/components/forms';
import { Screen } from '@/components/layout';
import { Button, ErrorNotice, Notice } from '@/components/ui';
import { splitError } from '@/services/errors';
import { useEnter, useRequestReset } from './queries';
import { useText } from './text';

function NewPasswordForm({ email }: { email: string }) {
  const t = useText();
  const fields = useAccountFields();
  const reset = useEnter('/auth/reset');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email },
  });
  const submit = handleSubmit((values) => reset.mutate(values));
  const [refusal, error] = splitError(reset.error, 'wrong_code');
  return (
    <>
      <Notice tone="success" text={t('codeSent', { email })} />
      <FormField control={control} name="code" {...fields.code} refusal={refusal} />
      <FormField
        control={control}
        name="password"
        {...fields.newPassword}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button label={t('reset')} busy={reset.isPending} onPress={submit} />
    </>
  );
}

export function ResetPasswordScreen() {
  const t = useText();
  const fields = useAccountFields();
  const request = useRequestReset();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(resetRequestSchema) });
  const submit = handleSubmit(({ email }) => request.mutate(email));
  return (
    <Screen plain title={t('reset')} subtitle={t('resetHint')}>
      {request.isSuccess ? (
        <>
          <NewPasswordForm email={request.variables} />
          <Button variant="quiet" label={t('sendAgain')} onPress={request.reset} />
        </>
      ) : (
        <>
          <FormField control={control} name="email" {...fields.email} onSubmitEditing={submit} />
          <ErrorNotice error={request.error} />
          <Button label={t('sendCode')} busy={request.isPending} onPress={submit} />
        </>
      )}
    </Screen>
  );
}
