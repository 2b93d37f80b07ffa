import type { Point } from '@govproc/core/studies';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { useColors } from '@/theme';
import { useSeriesText } from '../series/text';
import { useWording } from '../wording';
import { TARGET_LINE } from './Backdrop';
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
export function Legend({ points, hasTarget }: { points: Point[]; hasTarget: boolean }) {
  const t = useSeriesText();
  const say = useWording();
  const colors = useColors();
  const hasBand = points.some(({ refLow, refHigh }) => (refLow ?? refHigh) !== null);
  const exact = points.filter(({ comparator }) => comparator === null);
  const examples = ['high', 'low', 'abnormal', 'unknown'].flatMap(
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
      {hasTarget && (
        <Entry label={t('target')}>
          <Svg width={26} height={4}>
            <Path d="M0 2H22" {...TARGET_LINE} stroke={colors.ink} />
          </Svg>
        </Entry>
      )}
      {examples.map((point) => (
        <Entry
          key={point.flag}
          label={
            exact.some(({ flag, standing }) => flag === point.flag && standing !== point.standing)
              ? t('notJudged')
              : say.standing(point)
          }
        >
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
