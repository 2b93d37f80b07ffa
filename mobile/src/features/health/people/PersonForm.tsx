import { type Patient, patientChangeSchema } from '@govproc/core/patients';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, ErrorNotice, Notice, Text, TextField } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { useDayField } from '../day-field';
import { useDeletePatient, useSavePatient } from './queries';
import { usePeopleText } from './text';

const { name: nameSchema } = patientChangeSchema.shape;

interface Props {
  /** With an id, the person to change. Without, what is known of a new one. */
  person?: { id?: string; name?: string | null; birthDate?: string | null };
  onSaved?: (patient: Patient) => void;
  onClose: () => void;
}

function Deletion({ id, name, onDone }: { id: string; name: string; onDone: () => void }) {
  const t = usePeopleText();
  const deletion = useDeletePatient(onDone);
  const [asking, setAsking] = useState(false);
  if (!asking)
    return <Button variant="danger" label={t('delete')} onPress={() => setAsking(true)} />;
  return (
    <>
      <Notice tone="warning" text={`${t('deleteTitle', { name })} ${t('deleteHint')}`} />
      <ErrorNotice error={deletion.error} />
      <Button
        variant="danger"
        label={t('deleteConfirm')}
        busy={deletion.isPending}
        onPress={() => deletion.mutate(id)}
      />
    </>
  );
}

export function PersonForm({ person = {}, onSaved, onClose }: Props) {
  const t = usePeopleText();
  const common = useCommonText();
  const isNew = person.id === undefined;
  const saving = useSavePatient(isNew);
  const [id] = useState(() => person.id ?? randomUUID());
  const [name, setName] = useState(person.name ?? '');
  const [tried, setTried] = useState(false);
  const born = useDayField(t('birthDate'), person.birthDate ?? null, true);
  const hasName = nameSchema.safeParse(name).success;

  function save() {
    setTried(true);
    const birthDate = born.read();
    if (!hasName || birthDate === undefined) return;
    const onSuccess = (saved: Patient) => {
      onClose();
      onSaved?.(saved);
    };
    saving.mutate({ id, name, birthDate }, { onSuccess });
  }

  return (
    <View className="gap-3 rounded-field border border-line p-3">
      <Text variant="heading" level={2}>
        {t(isNew ? 'add' : 'details')}
      </Text>
      {isNew && (
        <Text variant="small" tone="muted">
          {t('addHint')}
        </Text>
      )}
      <TextField
        label={t('name')}
        hint={t('nameHint')}
        error={tried && !hasName ? t('nameMissing') : undefined}
        value={name}
        onChangeText={setName}
        maxLength={nameSchema.maxLength ?? undefined}
        autoCapitalize="words"
      />
      {born.field}
      <ErrorNotice error={saving.error} />
      <Button label={t('save')} busy={saving.isPending} onPress={save} />
      {!isNew && <Deletion id={id} name={person.name ?? ''} onDone={onClose} />}
      <Button variant="quiet" label={common('cancel')} onPress={onClose} />
    </View>
  );
}
