import type { Point } from '@govproc/core/studies';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Text, Touchable } from '@/components/ui';
import { useLargeText } from '@/theme';
import { openStudy } from '../links';
import { FlaggedAmount } from '../Result';
import { useWording } from '../wording';
import { useSeriesText } from './text';

const PAGE = 30;

export function PointTable({ points, unit }: { points: Point[]; unit: string }) {
  const t = useSeriesText();
  const say = useWording();
  const large = useLargeText();
  const [count, setCount] = useState(PAGE);
  const row = large ? 'gap-1' : 'flex-row gap-3';
  const cell = large ? '' : 'flex-1';
  return (
    <>
      <View role="table" aria-label={t('table')}>
        <View role="row" className="flex-row gap-3 pb-2">
          {[t('date'), t('result')].map((title) => (
            <Text
              key={title}
              role="columnheader"
              variant="caption"
              weight="bold"
              tone="muted"
              className="flex-1"
            >
              {title}
            </Text>
          ))}
        </View>
        {points
          .slice(-count)
          .reverse()
          .map((point, index) => (
            <View key={index} role="row" className={`border-t border-line py-2.5 ${row}`}>
              <View role="cell" className={cell}>
                <Touchable role="link" onPress={() => openStudy(point.studyId)}>
                  <Text weight="semibold" tone="brand">
                    {say.date(point.date)}
                  </Text>
                  <Text variant="caption" tone="muted">
                    {say.lab(point.lab)}
                  </Text>
                </Touchable>
              </View>
              <View role="cell" className={`gap-0.5 ${cell}`}>
                <FlaggedAmount
                  result={point}
                  unit={point.value === null ? point.printed.unit : unit}
                />
                <Text variant="caption" tone="muted">
                  {say.range(point)}
                </Text>
              </View>
            </View>
          ))}
      </View>
      {count < points.length && (
        <Button variant="soft" label={t('showMore')} onPress={() => setCount(count + PAGE)} />
      )}
    </>
  );
}
