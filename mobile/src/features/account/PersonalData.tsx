import { profileSchema, type User } from '@govproc/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormField, useAccountFields } from '@/components/forms';
import { Button, Card, ConfirmSheet, Fact, Notice } from '@/components/ui';
import { useIdentity } from '@/features/identity';
import { useCommonText } from '@/i18n';
import { useApi } from '@/state/api';
import { useAccountChange } from './queries';
import { useText } from './text';

const FIELDS = profileSchema.keyof().options;

function EditSheet({ user, onClose }: { user: User; onClose: () => void }) {
  const t = useText();
  const common = useCommonText();
  const fields = useAccountFields();
  const save = useAccountChange(useApi(), 'patch', '/users/me');
  const identity = useIdentity();
  const { fullName, nationalId, phone } = user;
  const [before] = useState({ fullName, nationalId, phone: phone ?? '' });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: before,
  });
  const typed = useWatch({ control });
  // Only these are sent, so that what another phone changed meanwhile stays.
  const changed = FIELDS.filter((name) => typed[name]?.trim() !== before[name]);
  const ending = changed.some((name) => name !== 'phone') ? (identity.data?.agencies ?? []) : [];
  const submit = handleSubmit((values) => {
    const changes = Object.fromEntries(changed.map((name) => [name, values[name]]));
    save.mutate(changes, { onSuccess: () => void identity.refetch().finally(onClose) });
  });

  return (
    <ConfirmSheet
      open
      onClose={onClose}
      title={t('edit')}
      confirmLabel={ending.length > 0 ? t('saveAnyway') : common('save')}
      onConfirm={submit}
      busy={save.isPending || save.isSuccess}
      error={save.error}
    >
      {FIELDS.map((name) => (
        <FormField key={name} control={control} name={name} {...fields[name]} />
      ))}
      {ending.length > 0 && (
        <Notice
          tone="warning"
          text={t('endsIdentity', { agencies: ending.map((at) => at.agencyName).join(', ') })}
        />
      )}
    </ConfirmSheet>
  );
}

export function PersonalData({ user }: { user: User }) {
  const t = useText();
  const fields = useAccountFields();
  const [editing, setEditing] = useState(false);
  return (
    <Card title={t('personalData')} icon="person">
      <Fact icon="mail" label={fields.email.label} value={user.email} />
      <Fact icon="badge" label={fields.nationalId.label} value={user.nationalId} />
      {!!user.phone && <Fact icon="phone" label={fields.phone.label} value={user.phone} />}
      <Button small variant="soft" icon="edit" label={t('edit')} onPress={() => setEditing(true)} />
      {editing && <EditSheet user={user} onClose={() => setEditing(false)} />}
    </Card>
  );
}
