import { emailChangeSchema } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { FormField, useAccountFields } from '@/components/forms';
import { ConfirmSheet } from '@/components/ui';
import { useCommonText } from '@/i18n';
import type { Api } from '@/services/api';
import { splitError } from '@/services/errors';
import { useAccountChange } from '../queries';
import { ClaimAddress } from './ClaimAddress';
import { useText } from './text';

export function ChangeAddressSheet({ api, onClose }: { api: Api; onClose: () => void }) {
  const t = useText();
  const common = useCommonText();
  const fields = useAccountFields();
  const change = useAccountChange(api, 'put', '/users/me/email');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailChangeSchema),
    shouldUnregister: true,
  });
  const email = useWatch({ control, name: 'email' });
  const [taken, notTaken] = splitError(change.error, 'email_taken');
  const [wrongCode, notCode] = splitError(notTaken, 'wrong_code');
  const [wrongPassword, error] = splitError(notCode, 'wrong_password');
  return (
    <ConfirmSheet
      open
      onClose={onClose}
      title={t('change')}
      message={t('changeHint')}
      confirmLabel={common('save')}
      onConfirm={handleSubmit((values) => change.mutate(values, { onSuccess: onClose }))}
      busy={change.isPending}
      error={error}
    >
      <FormField
        control={control}
        name="email"
        {...fields.email}
        label={t('newEmail')}
        refusal={taken}
      />
      <ClaimAddress api={api} email={email} taken={!!taken}>
        <FormField control={control} name="code" {...fields.code} refusal={wrongCode} />
      </ClaimAddress>
      <FormField control={control} name="password" {...fields.password} refusal={wrongPassword} />
    </ConfirmSheet>
  );
}
