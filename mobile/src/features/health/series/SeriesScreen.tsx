import type { Series } from '@govproc/core/studies';
import { router, useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layout';
import { Card, EmptyState, ErrorNotice } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { NotesCard } from '../notes/NotesCard';
import { usePersonName } from '../people/queries';
import { useSeries } from '../queries';
import { Segments } from '../Segments';
import { useText } from '../text';
import { typeset } from '../wording';
import { History } from './History';
import { useChooseUnit } from './queries';
import { SeriesTools } from './SeriesTools';
import { SourcesCard } from './SourcesCard';
import { useSeriesText } from './text';

function UnitCard({ series }: { series: Series }) {
  const t = useSeriesText();
  const choice = useChooseUnit(series.key);
  return (
    <Card title={t('unit')} icon="straighten">
      <Segments
        label={t('unit')}
        options={series.units}
        labelOf={typeset}
        value={choice.isPending ? choice.variables : series.unit}
        onChange={choice.mutate}
      />
      <ErrorNotice error={choice.error} />
    </Card>
  );
}

export function SeriesScreen() {
  const t = useSeriesText();
  const health = useText();
  const language = useLanguage();
  const { key, study } = useLocalSearchParams<{ key: string; study?: string }>();
  const query = useSeries(key);
  return (
    <Screen
      title={query.data?.names[language] ?? health('title')}
      subtitle={usePersonName()}
      query={query}
    >
      {(series) =>
        series ? (
          <>
            <History series={series} studyId={study} />
            <SeriesTools series={series} />
            <NotesCard />
            {series.units.length > 1 && <UnitCard series={series} />}
            <SourcesCard series={series} />
          </>
        ) : (
          <EmptyState
            icon="show-chart"
            title={t('missing')}
            message={t('missingHint')}
            action={{ label: t('toHealth'), onPress: () => router.dismissTo('/health') }}
          />
        )
      }
    </Screen>
  );
}
