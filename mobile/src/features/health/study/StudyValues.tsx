import type { Study, StudyValue } from '@govproc/core/studies';
import { flagOf, isOutOfRange } from '@govproc/core/studies';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { openSeries } from '../links';
import { ResultsCard } from '../ResultsCard';
import { useText } from '../text';
import { PrintedResult } from './PrintedResult';

function PrintedRow({ printed, onPress }: { printed: StudyValue; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-2 border-t border-line pt-3">
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{printed.name}</Text>
        <PrintedResult value={printed} />
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const GROUPS = [
  ['outOfRange', 'flag'],
  ['values', 'science'],
  ['repeats', 'content-copy'],
] as const;

/** A study's results exactly as printed, those out of range first. */
export function StudyValues({ study }: { study: Study }) {
  const t = useText();
  const rows = study.values.map((printed, index) => ({
    printed,
    index,
    group: study.repeats.includes(index)
      ? 'repeats'
      : isOutOfRange(flagOf(printed))
        ? 'outOfRange'
        : 'values',
  }));
  return GROUPS.map(([group, icon]) => {
    const members = rows.filter((row) => row.group === group);
    return (
      members.length > 0 && (
        <ResultsCard key={group} title={t(group)} icon={icon}>
          {members.map(({ printed, index }) => (
            <PrintedRow
              key={index}
              printed={printed}
              onPress={() => openSeries(study.seriesKeys[index] ?? '', study.id)}
            />
          ))}
        </ResultsCard>
      )
    );
  });
}
