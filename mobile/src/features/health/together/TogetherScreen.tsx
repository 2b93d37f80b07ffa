import { router } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/layout';
import { useParams } from '@/components/navigation';
import { Button, Card, ErrorNotice, Notice, Sheet } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useFontScale } from '@/theme';
import { Measured } from '../chart/Plot';
import { NotesCard, useNotes } from '../notes/NotesCard';
import { usePersonName } from '../people/queries';
import { type Period, PeriodChoice, startOf, within } from '../periods';
import { useOverview, useSeries } from '../queries';
import { useSeriesText } from '../series/text';
import { SeriesChecklist } from '../SeriesChecklist';
import { useChartsPdf } from '../share';
import { useText } from '../text';
import { panelHeight, Stack } from './Stack';

const MOST_TESTS = 3;

export function TogetherScreen() {
  const t = useSeriesText();
  const health = useText();
  const language = useLanguage();
  const scale = useFontScale();
  const overview = useOverview();
  const offered = overview.data?.series ?? [];
  const asked = useParams<{ keys?: string }>().keys?.split(',') ?? [];
  const keys = [...new Set(asked)].filter((key) => offered.some((one) => one.key === key));
  const [first = '', second = '', third = ''] = keys;
  const loaded = [useSeries(first), useSeries(second), useSeries(third)].flatMap(
    ({ data }) => data ?? [],
  );
  const [choosing, setChoosing] = useState(asked.length < 2);
  const [period, setPeriod] = useState<Period>('all');
  const notes = within(period, useNotes());
  const sharing = useChartsPdf();
  const inPeriod = loaded.map((one) => ({ ...one, points: within(period, one.points) }));
  const series = inPeriod.filter(({ points }) => points.length > 0);

  return (
    <Screen title={t('togetherTitle')} subtitle={usePersonName()} query={overview}>
      <Card>
        <PeriodChoice value={period} onChange={setPeriod} />
        {loaded.map(({ key, names, points, pointCount: total }, index) => {
          const problem =
            inPeriod[index]?.points.length === 0
              ? t('emptyPeriod')
              : points.length < total && t('partial', { shown: points.length, total });
          return problem && <Notice key={key} text={`${names[language]}: ${problem}`} />;
        })}
        {series.length > 0 && (
          <Measured minHeight={series.length * panelHeight(scale)}>
            {(width) => <Stack {...{ series, notes, width }} />}
          </Measured>
        )}
        <Button
          variant="soft"
          icon="checklist"
          label={t('chooseTests')}
          onPress={() => setChoosing(true)}
        />
        <Button
          variant="soft"
          icon="ios-share"
          label={t('share')}
          disabled={series.length === 0}
          busy={sharing.isPending}
          onPress={() =>
            sharing.mutate({ keys: loaded.map(({ key }) => key), from: startOf(period) })
          }
        />
        <ErrorNotice error={sharing.error} />
      </Card>
      <NotesCard />
      <Sheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('chooseTests')}
        message={t('togetherHint')}
        dismissLabel={health('done')}
      >
        <SeriesChecklist
          series={offered}
          ticked={keys}
          most={MOST_TESTS}
          onChange={(ticked) => router.setParams({ keys: ticked.join(',') })}
        />
      </Sheet>
    </Screen>
  );
}
