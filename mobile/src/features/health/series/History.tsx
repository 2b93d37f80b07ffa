import { monthsBefore } from '@govproc/core/charts';
import type { Point, Series } from '@govproc/core/studies';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Notice, Text, ListenButton } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { feelSelection } from '@/services/haptics';
import { Chart } from '../chart/Chart';
import { FlaggedAmount } from '../Result';
import { Segments } from '../Segments';
import { useWording } from '../wording';
import { PointDetail } from './PointDetail';
import { PointTable } from './PointTable';
import { useLatestChange, useSummary } from './summary';
import { useSeriesText } from './text';

const MONTHS = { months6: 6, months12: 12, months36: 36 };
const PERIODS = ['months6', 'months12', 'months36', 'all'] as const;
type Period = (typeof PERIODS)[number];

function pointsIn(period: Period, points: Point[]): Point[] {
  if (period === 'all') return points;
  const start = monthsBefore(new Date().toISOString().slice(0, 10), MONTHS[period]);
  return points.filter(({ date }) => date >= start);
}

function Latest({ series: { points, unit } }: { series: Series }) {
  const t = useSeriesText();
  const say = useWording();
  const change = useLatestChange(points);
  const latest = points.at(-1);
  if (!latest) return null;
  return (
    <View className="max-w-full grow gap-0.5">
      <Text variant="small" tone="muted">
        {t('latest', { date: say.date(latest.date) })}
      </Text>
      <FlaggedAmount variant="display" result={latest} unit={unit} />
      {change !== null && (
        <Text variant="small" tone="muted">
          {change}
        </Text>
      )}
    </View>
  );
}

/** One period of a series, as a chart or a table, and in words. */
export function History({ series, studyId }: { series: Series; studyId?: string }) {
  const t = useSeriesText();
  const [period, setPeriod] = useState<Period>('all');
  const [asTable, setAsTable] = useState(false);
  // By study rather than by object, so that the choice survives a change of unit.
  const [chosen, setChosen] = useState({ studyId, repeat: 0 });
  const points = pointsIn(period, series.points);
  const paragraphs = useSummary(series.names[useLanguage()], series.unit, points);
  const summary = paragraphs.join(' ');

  const pointsOfStudy = (id?: string) => points.filter((point) => point.studyId === id);
  const selected = pointsOfStudy(chosen.studyId)[chosen.repeat] ?? points.at(-1);
  const select = (point: Point) => {
    feelSelection();
    setChosen({ studyId: point.studyId, repeat: pointsOfStudy(point.studyId).indexOf(point) });
  };

  return (
    <>
      <Card>
        <View className="flex-row flex-wrap items-start gap-y-2">
          <Latest series={series} />
          <Button
            small
            variant="soft"
            label={t(asTable ? 'chart' : 'table')}
            onPress={() => setAsTable(!asTable)}
          />
        </View>
        <Segments
          label={t('period')}
          options={PERIODS}
          labelOf={t}
          value={period}
          onChange={setPeriod}
        />
        {series.points.length < series.pointCount && (
          <Notice text={t('partial', { shown: series.points.length, total: series.pointCount })} />
        )}
        {!selected && <Notice text={t('emptyPeriod')} />}
        {selected && asTable && <PointTable points={points} unit={series.unit} />}
        {selected && !asTable && (
          <>
            <Chart points={points} selected={selected} onSelect={select} summary={summary} />
            <PointDetail points={points} point={selected} unit={series.unit} onSelect={select} />
          </>
        )}
      </Card>
      {selected && (
        <Card title={t('summary')} icon="notes">
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
          <ListenButton key={summary} text={summary} className="self-start" />
        </Card>
      )}
    </>
  );
}
