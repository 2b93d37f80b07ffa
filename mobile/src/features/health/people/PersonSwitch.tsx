import { useState } from 'react';
import { View } from 'react-native';
import { Button, Icon, Sheet, Text, Touchable } from '@/components/ui';
import { useDirectoryApi } from '@/state/api';
import { useLargeText } from '@/theme';
import { useText } from '../text';
import { PersonChoice } from './PersonChoice';
import { PersonForm } from './PersonForm';
import { choosePerson, usePatientId, usePatients, usePeople } from './queries';
import { usePeopleText } from './text';

/** A capsule that names whose results are on screen, and changes to someone else's. */
export function PersonSwitch() {
  const t = usePeopleText();
  const health = useText();
  const api = useDirectoryApi();
  const large = useLargeText();
  const patientId = usePatientId();
  const patient = usePatients()?.find(({ id }) => id === patientId);
  const name = usePeople().find(({ id }) => id === patientId)?.name ?? '';
  const [open, setOpen] = useState(false);
  const [changing, setChanging] = useState(false);
  const close = () => {
    setOpen(false);
    setChanging(false);
  };
  const choose = (id: string | null) => {
    choosePerson(api, id);
    close();
  };
  return (
    <>
      <Touchable
        aria-label={t('showing', { name })}
        onPress={() => setOpen(true)}
        className="max-w-full flex-row items-center gap-2 rounded-3xl border border-line bg-card px-2 py-1"
      >
        {!large && (
          <View className="rounded-full bg-brand p-1">
            <Icon name="person" size={20} color="on-brand" />
          </View>
        )}
        <Text variant="small" weight="bold" className="shrink">
          {name}
        </Text>
        <Icon name="expand-more" size={20} />
      </Touchable>
      <Sheet open={open} onClose={close} title={t('whose')} message={t('whoseHint')}>
        <PersonChoice label={health('show')} value={patientId} onChange={choose} />
        {patient && !changing && (
          <Button
            variant="outlined"
            icon="edit"
            label={t('change', { name })}
            onPress={() => setChanging(true)}
          />
        )}
        {patient && changing && <PersonForm person={patient} onClose={close} />}
      </Sheet>
    </>
  );
}
