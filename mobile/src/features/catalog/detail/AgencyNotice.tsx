import type { ProcedureNotice } from '@govproc/core/catalog';
import { View } from 'react-native';
import { Button, Icon, useAnnouncement } from '@/components/ui';
import { defineText } from '@/i18n';
import { SOFT_BACKGROUND, useLargeText } from '@/theme';
import { openProcedure } from '../links';
import { useTranslatedProcedure } from '../queries';
import { Prose } from './Prose';

const [useText] = defineText('notice', { instead: 'Open {{name}}' }, { instead: 'Abrir {{name}}' });

function Instead({ id }: { id: string }) {
  const t = useText();
  const name = useTranslatedProcedure(id)?.name;
  if (!name) return null;
  return (
    <Button
      small
      variant="outlined"
      className="self-start"
      label={t('instead', { name })}
      onPress={() => openProcedure(id)}
    />
  );
}

/** What the agency tells someone who gave certain answers, or why they cannot go on. */
export function AgencyNotice({ notice: { text, stops, useInstead } }: { notice: ProcedureNotice }) {
  const large = useLargeText();
  const tone = stops ? 'danger' : 'info';
  useAnnouncement(stops ? text : '', { onAppearing: true });
  return (
    <View
      role={stops ? 'alert' : 'status'}
      className={`flex-row gap-2.5 rounded-xl p-3 ${SOFT_BACKGROUND[tone]}`}
    >
      {!large && <Icon name={stops ? 'block' : 'info'} size={20} color={tone} />}
      <View className="flex-1 gap-2">
        <Prose text={text} />
        {!!useInstead && <Instead id={useInstead} />}
      </View>
    </View>
  );
}
