import type { Comparison, ComparisonRow } from '@govproc/core/studies';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useLargeText } from '@/theme';
import { openSeries } from '../links';
import { FlaggedAmount } from '../Result';
import { ResultsCard } from '../ResultsCard';
import { useWording } from '../wording';
import { useCompareText } from './text';

export const SIDES = ['earlier', 'later'] as const;

function ComparedRow({ row }: { row: ComparisonRow }) {
  const t = useCompareText();
  const say = useWording();
  const language = useLanguage();
  const large = useLargeText();
  return (
    <Touchable
      onPress={() => openSeries(row.seriesKey)}
      className="gap-1 border-t border-line pt-3"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="semibold">{row.names[language]}</Text>
        <Text variant="small" tone="muted">
          {row.comparable ? say.change(row.earlier, row.later) : t('notComparable')}
        </Text>
      </View>
      <View className={large ? 'gap-1' : 'flex-row gap-3'}>
        {SIDES.map((side) => {
          const result = row[side];
          return (
            <View key={side} className={large ? '' : 'flex-1 justify-center'}>
              {large && (
                <Text variant="caption" tone="muted">
                  {t(side)}
                </Text>
              )}
              {result ? (
                <FlaggedAmount quiet result={result} unit={result.unit} />
              ) : (
                <Text variant="small" tone="muted">
                  {t('notTested')}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Touchable>
  );
}

export function ComparedRows({ comparison }: { comparison: Comparison }) {
  const t = useCompareText();
  return (['inBoth', 'inOne'] as const).map((group) => {
    const rows = comparison.rows.filter(
      ({ earlier, later }) => (earlier && later ? 'inBoth' : 'inOne') === group,
    );
    return (
      rows.length > 0 && (
        <ResultsCard key={group} title={t(group)}>
          {rows.map((row, index) => (
            <ComparedRow key={index} row={row} />
          ))}
        </ResultsCard>
      )
    );
  });
}
