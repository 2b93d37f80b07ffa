import type { Study, StudyValue } from '@govproc/core/studies';
import { flagOf, isOutOfRange } from '@govproc/core/studies';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { openSeries } from '../links';
import { ResultsCard } from '../ResultsCard';
import { useText } from '../text';
import { PrintedResult } from './PrintedResult';

function PrintedRow({ printed, onPress }: { printed: StudyValue; onPress?: () => void }) {
  const Box = onPress ? Touchable : View;
  return (
    <Box
      {...(onPress && { onPress })}
      className="flex-row items-center gap-2 border-t border-line pt-3"
    >
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{printed.name}</Text>
        <PrintedResult value={printed} />
      </View>
      {onPress && <Icon name="chevron-right" />}
    </Box>
  );
}

/** A study's results exactly as printed, those out of range first. */
export function StudyValues({ study }: { study: Study }) {
  const t = useText();
  const rows = (outOfRange: boolean) =>
    study.values.flatMap((printed, index) => {
      const key = study.seriesKeys[index];
      if (isOutOfRange(flagOf(printed)) !== outOfRange) return [];
      return (
        <PrintedRow
          key={index}
          printed={printed}
          onPress={key ? () => openSeries(key, study.id) : undefined}
        />
      );
    });
  const outside = rows(true);
  const others = rows(false);
  return (
    <>
      {outside.length > 0 && (
        <ResultsCard title={t('outOfRange')} icon="flag">
          {outside}
        </ResultsCard>
      )}
      {others.length > 0 && (
        <ResultsCard title={t('values')} icon="science">
          {others}
        </ResultsCard>
      )}
    </>
  );
}
