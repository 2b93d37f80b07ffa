import { isNumeric, type NumericPoint, type Series, shownPoint } from '@govproc/core/studies';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, ErrorNotice, ListenButton, Notice, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { feelSelection } from '@/services/haptics';
import { Chart } from '../chart/Chart';
import { useNotes } from '../notes/NotesCard';
import { type Period, PeriodChoice, startOf, within } from '../periods';
import { FlaggedAmount } from '../Result';
import { useChartsPdf } from '../share';
import { useWording } from '../wording';
import { PointDetail } from './PointDetail';
import { PointTable } from './PointTable';
import { useLatestChange, useSummary } from './summary';
import { useSeriesText } from './text';

function Latest({ series: { points, unit } }: { series: Series }) {
  const t = useSeriesText();
  const say = useWording();
  const change = useLatestChange(points);
  const latest = shownPoint({ points });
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
  const { key, unit, target, inWords } = series;
  const [period, setPeriod] = useState<Period>('all');
  const [wantsTable, setWantsTable] = useState(false);
  // By study rather than by object, so that the choice survives a change of unit.
  const [chosen, setChosen] = useState({ studyId, repeat: 0 });
  const sharing = useChartsPdf();
  const notes = within(period, useNotes());
  const inPeriod = within(period, series.points);
  const points = inPeriod.filter(isNumeric);
  const paragraphs = useSummary(series.names[useLanguage()], series, inPeriod);
  const summary = paragraphs.join(' ');
  const asTable = wantsTable || inWords;
  const isEmpty = inPeriod.length === 0;

  const pointsOfStudy = (id?: string) => points.filter((point) => point.studyId === id);
  const selected = pointsOfStudy(chosen.studyId)[chosen.repeat] ?? points.at(-1);
  const select = (point: NumericPoint) => {
    feelSelection();
    setChosen({ studyId: point.studyId, repeat: pointsOfStudy(point.studyId).indexOf(point) });
  };

  return (
    <>
      <Card>
        <View className="flex-row flex-wrap items-start gap-y-2">
          <Latest series={series} />
          {!inWords && (
            <Button
              small
              variant="soft"
              label={t(asTable ? 'chart' : 'table')}
              onPress={() => setWantsTable(!asTable)}
            />
          )}
        </View>
        <PeriodChoice value={period} onChange={setPeriod} />
        {series.points.length < series.pointCount && (
          <Notice text={t('partial', { shown: series.points.length, total: series.pointCount })} />
        )}
        {isEmpty && <Notice text={t('emptyPeriod')} />}
        {!isEmpty && asTable && <PointTable points={inPeriod} unit={unit} />}
        {selected && !asTable && (
          <>
            <Chart {...{ points, selected, summary, target, notes }} onSelect={select} />
            <PointDetail points={points} point={selected} unit={unit} onSelect={select} />
          </>
        )}
      </Card>
      {!isEmpty && (
        <Card title={t('summary')} icon="notes">
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
          <View className="flex-row flex-wrap gap-2">
            <ListenButton key={summary} text={summary} className="grow" />
            <Button
              small
              variant="soft"
              icon="ios-share"
              className="grow"
              label={t('share')}
              busy={sharing.isPending}
              onPress={() => sharing.mutate({ keys: [key], from: startOf(period) })}
            />
          </View>
          <ErrorNotice error={sharing.error} />
        </Card>
      )}
    </>
  );
}
