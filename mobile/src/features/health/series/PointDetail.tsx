import type { NumericPoint } from '@govproc/core/studies';
import { View } from 'react-native';
import { Button, IconButton, Text, useAnnouncement } from '@/components/ui';
import { openStudy } from '../links';
import { FlaggedAmount } from '../Result';
import { useWording, withUnit } from '../wording';
import { useSeriesText } from './text';

interface Props {
  points: NumericPoint[];
  point: NumericPoint;
  unit: string;
  onSelect: (point: NumericPoint) => void;
}

export function PointDetail({ points, point, unit, onSelect }: Props) {
  const t = useSeriesText();
  const say = useWording();
  const { printed } = point;
  const stepTo = (other?: NumericPoint) => ({
    disabled: !other,
    onPress: () => other && onSelect(other),
  });
  const index = points.indexOf(point);
  const result = withUnit(say.amount({ ...printed, comparator: point.comparator }), printed.unit);
  useAnnouncement(`${say.date(point.date)}: ${result}`);
  return (
    <View className="gap-2 rounded-field bg-inset p-3">
      <View accessible testID="chart-reading" aria-live="polite" className="gap-1">
        <Text
          variant="small"
          weight="bold"
        >{`${say.date(point.date)} · ${say.lab(point.lab)}`}</Text>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <FlaggedAmount result={point} unit={unit} />
          <Text variant="small" tone="muted">
            {say.range(point)}
          </Text>
        </View>
        <Text variant="small" tone="muted">
          {t('printed', {
            name: printed.name,
            result: [result, point.mark].filter(Boolean).join(' '),
          })}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <IconButton
          icon="chevron-left"
          label={t('earlier')}
          className="bg-card"
          {...stepTo(points[index - 1])}
        />
        <IconButton
          icon="chevron-right"
          label={t('later')}
          className="mr-auto bg-card"
          {...stepTo(points[index + 1])}
        />
        <Button
          small
          variant="outlined"
          label={t('openStudy')}
          onPress={() => openStudy(point.studyId)}
        />
      </View>
    </View>
  );
}
