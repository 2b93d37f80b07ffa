import { LIMITS } from '@govproc/core/limits';
import {
  isNumeric,
  isOutOfRangeNow,
  type Series,
  type SeriesTrend,
  shownPoint,
} from '@govproc/core/studies';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Checkbox, Sheet, Text } from '@/components/ui';
import { SeriesChecklist, Sparkline, useWording, withUnit } from '@/features/health';
import { useLanguage } from '@/i18n';
import { useLargeText } from '@/theme';
import { useVisitText } from './text';

/** What is out of range, then what has moved steadily, then what is pinned. */
export function proposedKeys(all: Series[], trends: SeriesTrend[]): string[] {
  const reasons = [
    isOutOfRangeNow,
    ({ key }: Series) => trends.some((trend) => trend.key === key),
    ({ pinned }: Series) => pinned,
  ];
  const keys = reasons.flatMap((holds) => all.filter((one) => holds(one)).map(({ key }) => key));
  return [...new Set(keys)].slice(0, LIMITS.visitTests);
}

interface Props {
  all: Series[];
  trends: SeriesTrend[];
  proposed: string[];
  keys: string[];
  onChange: (keys: string[]) => void;
}

export function TestsCard({ all, trends, proposed, keys, onChange }: Props) {
  const t = useVisitText();
  const say = useWording();
  const language = useLanguage();
  const large = useLargeText();
  const [adding, setAdding] = useState(false);
  const listed = [...new Set([...proposed, ...keys])].flatMap(
    (key) => all.find((one) => one.key === key) ?? [],
  );

  function reasonOf(series: Series): string {
    const latest = shownPoint(series);
    const facts = [
      latest && withUnit(say.amount(latest), series.unit),
      latest && isOutOfRangeNow(series) && say.standing(latest),
      say.trend(trends.find(({ key }) => key === series.key)),
      series.pinned && t('pinned'),
    ];
    return facts.filter(Boolean).join(' · ');
  }

  return (
    <Card title={t('tests')} icon="science">
      <Text variant="small" tone="muted">
        {t(proposed.length > 0 ? 'proposed' : 'noneProposed')}
      </Text>
      <View>
        {listed.map((series) => {
          const checked = keys.includes(series.key);
          return (
            <View key={series.key} className="flex-row items-center gap-2 border-t border-line">
              <View className="flex-1">
                <Checkbox
                  label={series.names[language]}
                  hint={reasonOf(series)}
                  checked={checked}
                  disabled={!checked && keys.length >= LIMITS.visitTests}
                  onChange={(on) =>
                    onChange(on ? [...keys, series.key] : keys.filter((key) => key !== series.key))
                  }
                />
              </View>
              {!large && !series.inWords && (
                <Sparkline points={series.points.filter(isNumeric)} width={72} />
              )}
            </View>
          );
        })}
      </View>
      {listed.length < all.length && (
        <Button
          small
          variant="soft"
          icon="add"
          className="self-start"
          label={t('addTests')}
          onPress={() => setAdding(true)}
        />
      )}
      <Sheet
        open={adding}
        onClose={() => setAdding(false)}
        title={t('addTests')}
        dismissLabel={t('done')}
      >
        <SeriesChecklist
          series={all.filter(({ key }) => !proposed.includes(key))}
          ticked={keys}
          most={LIMITS.visitTests}
          onChange={onChange}
        />
      </Sheet>
    </Card>
  );
}
