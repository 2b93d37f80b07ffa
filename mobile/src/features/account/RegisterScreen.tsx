import { registrationSchema } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormField, useAccountFields } from '@/components/forms';
import { Screen } from '@/components/layout';
import { Button, ErrorNotice } from '@/components/ui';
import { splitError } from '@/services/errors';
import { useEnter } from './queries';
import { useText } from './text';

export function RegisterScreen() {
  const t = useText();
  const fields = useAccountFields();
  const register = useEnter('/auth/register');
  const { control, handleSubmit } = useForm({ resolver: zodResolver(registrationSchema) });
  const submit = handleSubmit((values) => register.mutate(values));
  const [refusal, error] = splitError(register.error, 'email_taken');
  return (
    <Screen plain title={t('register')} subtitle={t('registerHint')}>
      <FormField control={control} name="fullName" {...fields.fullName} />
      <FormField control={control} name="nationalId" {...fields.nationalId} />
      <FormField control={control} name="phone" {...fields.phone} />
      <FormField control={control} name="email" {...fields.email} refusal={refusal} />
      <FormField
        control={control}
        name="password"
        {...fields.newPassword}
        label={fields.password.label}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button className="mt-2" label={t('register')} busy={register.isPending} onPress={submit} />
    </Screen>
  );
}
