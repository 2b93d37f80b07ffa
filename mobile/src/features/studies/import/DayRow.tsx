import type { PlannedStudy, PlannedValue } from '@govproc/core/imports';
import { flagOf, isOutOfRange } from '@govproc/core/studies';
import { View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { usePeople } from '@/features/health';
import { useFormat } from '@/i18n';
import { useText } from './text';

interface Props {
  study: PlannedStudy;
  news: Record<'isThere' | 'isNew', (value: PlannedValue) => boolean>;
  isOpen: boolean;
  onPress: () => void;
}

/** What one file gives for one day. It opens to show each value. */
export function DayRow({ study, news, isOpen, onPress }: Props) {
  const t = useText();
  const format = useFormat();
  const people = usePeople();
  const there = study.values.filter(news.isThere).length;
  const added = study.values.filter(news.isNew);
  const outOfRange = added.filter(({ value }) => isOutOfRange(flagOf(value))).length;
  const person = people.length > 1 && people.find(({ id }) => id === study.patientId)?.name;
  const counts = [
    added.length > 0 && t('results', { count: added.length }),
    outOfRange > 0 && t('outOfRange', { count: outOfRange }),
    there > 0 && t('there', { count: there }),
  ];
  return (
    <Card onPress={() => onPress()} aria-expanded={isOpen} className="flex-row items-center">
      <View className="flex-1 gap-0.5">
        <Text variant="heading" tone={added.length > 0 ? 'ink' : 'muted'}>
          {study.date ? format.calendarDate(study.date) : t('noDay')}
        </Text>
        <Text variant="small">{counts.filter(Boolean).join(' · ')}</Text>
        <Text variant="caption" tone="muted">
          {[person, study.lab, study.source.name].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon name={isOpen ? 'expand-less' : 'expand-more'} />
    </Card>
  );
}
