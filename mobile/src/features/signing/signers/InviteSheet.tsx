import { emailSchema } from '@govproc/core/accounts';
import { formatCode, type CoSigner } from '@govproc/core/signing';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField, useAccountFields } from '@/components/forms';
import { Button, Divider, ErrorNotice, Fact, Notice, Sheet } from '@/components/ui';
import { shareText } from '@/services/sharing';
import { useInvite } from './queries';
import { useText } from './text';

const addressSchema = z.object({ email: emailSchema });

interface Props {
  caseId: string;
  signer: CoSigner;
  onClose: () => void;
}

export function InviteSheet({ caseId, signer: { key, label, invitation }, onClose }: Props) {
  const t = useText();
  const fields = useAccountFields();
  const byLink = useInvite(caseId);
  const byMail = useInvite(caseId);
  const share = useMutation({
    async mutationFn() {
      const { link } = invitation ?? (await byLink.mutateAsync({ signer: key }));
      return shareText(t('shareMessage', { label, link }));
    },
  });
  const { control, handleSubmit } = useForm({ resolver: zodResolver(addressSchema) });
  const send = handleSubmit(({ email }) => byMail.mutate({ signer: key, email }));

  return (
    <Sheet
      open
      onClose={onClose}
      icon="person-add"
      title={t('inviteTitle', { label })}
      message={t('inviteEffect')}
    >
      <Button
        icon="share"
        label={t('shareLink')}
        busy={share.isPending}
        onPress={() => share.mutate()}
      />
      {share.data === 'copied' && <Notice tone="success" text={t('copied')} />}
      <ErrorNotice error={share.error} />
      {invitation && <Fact icon="vpn-key" label={t('code')} value={formatCode(invitation.code)} />}
      <Divider />
      <FormField
        control={control}
        name="email"
        {...fields.email}
        label={t('theirEmail')}
        autoComplete="off"
        onSubmitEditing={send}
      />
      {byMail.isSuccess && (
        <Notice tone="success" text={t('mailed', { email: byMail.variables.email ?? '' })} />
      )}
      <ErrorNotice error={byMail.error} />
      <Button
        variant="outlined"
        icon="mail"
        label={t('sendMail')}
        busy={byMail.isPending}
        onPress={send}
      />
    </Sheet>
  );
}
