import { passwordSchema } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField, useAccountFields } from '@/components/forms';
import { ErrorNotice } from '@/components/ui';
import { splitError } from '@/services/errors';

const schema = z.object({ password: passwordSchema });

export const usePasswordForm = () => useForm({ resolver: zodResolver(schema) });

interface Props {
  control: ReturnType<typeof usePasswordForm>['control'];
  onSubmit: () => void;
  /** Why the last attempt failed. A wrong password shows at the field, anything else under it. */
  error: unknown;
}

export function PasswordField({ control, onSubmit, error }: Props) {
  const { password } = useAccountFields();
  const [refusal, other] = splitError(error, 'wrong_password');
  return (
    <>
      <FormField
        control={control}
        name="password"
        {...password}
        refusal={refusal}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
      <ErrorNotice error={other} />
    </>
  );
}
