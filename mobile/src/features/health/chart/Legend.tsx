import type { Point } from '@govproc/core/studies';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useSeriesText } from '../series/text';
import { useWording } from '../wording';
import { Marker } from './Marker';

function Entry({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="max-w-full flex-row items-center gap-0.5">
      <View aria-hidden>{children}</View>
      <Text variant="caption" tone="muted" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Explains only the signs that this chart uses. */
export function Legend({ points, hasBand }: { points: Point[]; hasBand: boolean }) {
  const t = useSeriesText();
  const say = useWording();
  const exact = points.filter(({ comparator }) => comparator === null);
  const examples = ['high', 'low', 'unknown'].flatMap(
    (flag) => exact.find((point) => point.flag === flag) ?? [],
  );
  const limit = points.find(({ comparator }) => comparator !== null);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {hasBand && (
        <Entry label={t('band')}>
          <View className="mr-1 h-3 w-5 rounded-sm border border-dashed border-success bg-success-soft" />
        </Entry>
      )}
      {examples.map((point) => (
        <Entry key={point.flag} label={say.flag(point)}>
          <Marker point={point} />
        </Entry>
      ))}
      {limit && (
        <Entry label={t('limit')}>
          <Marker point={limit} />
        </Entry>
      )}
    </View>
  );
}
