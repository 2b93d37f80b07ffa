import { resetRequestSchema, resetSchema } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormField, useAccountFields } from '@/components/forms';
import { Screen } from '@/components/layout';
import { Button, ErrorNotice, Notice } from '@/components/ui';
import { hasCode, splitError } from '@/services/errors';
import { useEnter, useEntry, useRequestCode } from './queries';
import { useText } from './text';

const ID_REFUSALS = ['id_number_required', 'id_mismatch'];

function NewPasswordForm({ email }: { email: string }) {
  const t = useText();
  const fields = useAccountFields();
  const { params } = useEntry();
  const reset = useEnter('/auth/reset');
  const [needsId, setNeedsId] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email },
  });
  const onError = (error: unknown) => hasCode(error, ...ID_REFUSALS) && setNeedsId(true);
  const submit = handleSubmit((values) => reset.mutate(values, { onError }));
  const [wrongCode, notCode] = splitError(reset.error, 'wrong_code');
  const [wrongId, error] = splitError(notCode, ...ID_REFUSALS);
  return (
    <>
      <FormField control={control} name="code" {...fields.code} refusal={wrongCode} />
      <FormField
        control={control}
        name="password"
        {...fields.newPassword}
        onSubmitEditing={submit}
      />
      {needsId && (
        <FormField control={control} name="nationalId" {...fields.nationalId} refusal={wrongId} />
      )}
      <ErrorNotice error={error} />
      <Button label={t('reset')} busy={reset.isPending} onPress={submit} />
      {needsId && (
        <Button
          variant="soft"
          label={t('notMyAccount')}
          onPress={() =>
            router.push({ pathname: '/register', params: { ...params, proving: email } })
          }
        />
      )}
    </>
  );
}

export function ResetPasswordScreen() {
  const t = useText();
  const fields = useAccountFields();
  const request = useRequestCode(useEntry().api);
  const [address, setAddress] = useState<string>();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(resetRequestSchema) });
  const send = handleSubmit(({ email }) =>
    request.mutate(email, { onSuccess: () => setAddress(email) }),
  );
  const enterCode = handleSubmit(({ email }) => {
    request.reset();
    setAddress(email);
  });
  return (
    <Screen plain title={t('reset')} subtitle={t('resetHint')}>
      {address ? (
        <>
          <Notice
            tone={request.isSuccess ? 'success' : 'info'}
            text={t(request.isSuccess ? 'codeSent' : 'enterCode', { email: address })}
          />
          <NewPasswordForm email={address} />
          <Button variant="quiet" label={t('sendAgain')} onPress={() => setAddress(undefined)} />
        </>
      ) : (
        <>
          <FormField control={control} name="email" {...fields.email} onSubmitEditing={send} />
          <ErrorNotice error={request.error} />
          <Button label={t('sendCode')} busy={request.isPending} onPress={send} />
          <Button variant="quiet" label={t('haveCode')} onPress={enterCode} />
        </>
      )}
    </Screen>
  );
}
