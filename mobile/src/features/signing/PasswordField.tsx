import { passwordSchema } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '@/components/ui';
import { useAccountFields } from '@/features/account';

const schema = z.object({ password: passwordSchema });

export const usePasswordForm = () => useForm({ resolver: zodResolver(schema) });

interface Props {
  control: ReturnType<typeof usePasswordForm>['control'];
  onSubmit: () => void;
}

export function PasswordField({ control, onSubmit }: Props) {
  const { password } = useAccountFields();
  return (
    <FormField
      control={control}
      name="password"
      {...password}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );
}
