import { registrationSchema } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { FormField, useAccountFields } from '@/components/forms';
import { Screen } from '@/components/layout';
import { useParams } from '@/components/navigation';
import { Button, ErrorNotice } from '@/components/ui';
import { splitError } from '@/services/errors';
import { ClaimAddress } from './address/ClaimAddress';
import { PrivacyAndHelp } from './PrivacyAndHelp';
import { useEnter, useEntry } from './queries';
import { useText } from './text';

export function RegisterScreen() {
  const t = useText();
  const fields = useAccountFields();
  const { agency, api } = useEntry();
  const { proving } = useParams<{ proving?: string }>();
  const register = useEnter('/auth/register');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { email: proving },
    shouldUnregister: true,
  });
  const email = useWatch({ control, name: 'email' });
  const submit = handleSubmit((values) => register.mutate(values));
  const [taken, notTaken] = splitError(register.error, 'email_taken');
  const [wrongCode, error] = splitError(notTaken, 'wrong_code');
  return (
    <Screen plain title={t('register')} subtitle={t('registerHint')}>
      <FormField control={control} name="fullName" {...fields.fullName} />
      <FormField control={control} name="nationalId" {...fields.nationalId} />
      <FormField control={control} name="phone" {...fields.phone} />
      <FormField
        control={control}
        name="email"
        {...fields.email}
        hint={t('emailHint')}
        refusal={taken}
      />
      <ClaimAddress api={api} email={email} taken={!!taken} proving={proving}>
        <FormField control={control} name="code" {...fields.code} refusal={wrongCode} />
      </ClaimAddress>
      <FormField
        control={control}
        name="password"
        {...fields.newPassword}
        label={fields.password.label}
        onSubmitEditing={submit}
      />
      {agency && <PrivacyAndHelp agency={agency} />}
      <ErrorNotice error={error} />
      <Button className="mt-2" label={t('register')} busy={register.isPending} onPress={submit} />
    </Screen>
  );
}
