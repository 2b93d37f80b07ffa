import { passwordSchema } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '@/components/forms';
import { ConfirmSheet, Notice } from '@/components/ui';
import { useSession } from '@/state/session';
import { setUnasked, useRequestDeletion, type Unasked } from './queries';
import { hostOf, useText } from './text';

const formSchema = z.object({ passwords: z.array(passwordSchema) });

/** Each server has its own field, since one server must never be sent another's password. */
export function RequestSheet({ unasked, named }: { unasked: Unasked[]; named: boolean }) {
  const t = useText();
  const request = useRequestDeletion(unasked);
  const visits = useSession((session) => session.visits);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { passwords: unasked.map(() => '') },
  });
  return (
    <ConfirmSheet
      open
      onClose={() => setUnasked([])}
      icon="delete-forever"
      tone="danger"
      title={t('title')}
      message={t('explanation')}
      confirmLabel={t('confirm')}
      onConfirm={handleSubmit(({ passwords }) => request.mutate(passwords))}
      busy={request.isPending}
    >
      <Notice tone="warning" text={t('warning')} />
      {Object.entries(visits).map(
        ([server, { expired }]) =>
          expired && <Notice key={server} text={t('signedOutAt', { host: hostOf(server) })} />,
      )}
      {unasked.map(({ account: { server }, error }, index) => (
        <FormField
          key={server}
          control={control}
          name={`passwords.${index}`}
          label={named ? t('passwordAt', { host: hostOf(server) }) : t('password')}
          hint={visits[server]?.user?.email}
          invalidText={t('passwordMissing')}
          refusal={error}
          secureTextEntry
          autoComplete="current-password"
        />
      ))}
    </ConfirmSheet>
  );
}
