import { profileSchema, type User } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormField, useAccountFields } from '@/components/forms';
import { Button, Card, ConfirmSheet, Fact } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { useSaveProfile } from './queries';
import { useText } from './text';

export function PersonalData({ user }: { user: User }) {
  const t = useText();
  const common = useCommonText();
  const fields = useAccountFields();
  const save = useSaveProfile();
  const [editing, setEditing] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      fullName: user.fullName,
      nationalId: user.nationalId,
      phone: user.phone ?? '',
    },
  });
  const close = () => setEditing(false);

  return (
    <Card title={t('personalData')} icon="person">
      <Fact icon="mail" label={fields.email.label} value={user.email} />
      <Fact icon="badge" label={fields.nationalId.label} value={user.nationalId} />
      {!!user.phone && <Fact icon="phone" label={fields.phone.label} value={user.phone} />}
      <Button small variant="soft" icon="edit" label={t('edit')} onPress={() => setEditing(true)} />
      <ConfirmSheet
        open={editing}
        onClose={close}
        title={t('edit')}
        confirmLabel={common('save')}
        onConfirm={handleSubmit((profile) => save.mutate(profile, { onSuccess: close }))}
        busy={save.isPending}
        error={save.error}
      >
        <FormField control={control} name="fullName" {...fields.fullName} />
        <FormField control={control} name="nationalId" {...fields.nationalId} />
        <FormField control={control} name="phone" {...fields.phone} />
      </ConfirmSheet>
    </Card>
  );
}
