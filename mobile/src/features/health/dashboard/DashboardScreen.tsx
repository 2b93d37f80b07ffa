import type { Study } from '@govproc/core/studies';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { ListScreen } from '@/components/layout';
import { EmptyState, SearchBox, Text } from '@/components/ui';
import { useDirectoryApi } from '@/state/api';
import { OlderStudies } from '../OlderStudies';
import { usePanelText } from '../panels';
import { refreshHealth, useOverview, useStudies } from '../queries';
import { searchSeries } from '../search';
import { Segments } from '../Segments';
import { useText } from '../text';
import { FirstStudy } from './FirstStudy';
import { groupSeries, type ValueGroup } from './groups';
import { StudyCard } from './StudyCard';
import { StudyTools } from './StudyTools';
import { SummaryCard } from './SummaryCard';
import { ValueCard } from './ValueCard';

const VIEWS = ['values', 'studies'] as const;

export function DashboardScreen() {
  const t = useText();
  const panelName = usePanelText();
  const overview = useOverview();
  const { query: studiesQuery, studies } = useStudies();
  const [view, setView] = useState<(typeof VIEWS)[number]>('values');
  const [search, setSearch] = useState('');
  const { studyCount = 0, series = [] } = overview.data ?? {};
  const showsValues = view === 'values';

  const api = useDirectoryApi();
  // A tab stays mounted, and a study may have been added on another phone.
  useFocusEffect(useCallback(() => void refreshHealth(api, { cancelRefetch: false }), [api]));

  const top = (
    <>
      <SummaryCard overview={{ studyCount, series }} />
      <Segments label={t('show')} options={VIEWS} labelOf={t} value={view} onChange={setView} />
      {showsValues ? (
        <SearchBox
          label={t('searchValues')}
          placeholder={t('search')}
          value={search}
          onChangeText={setSearch}
        />
      ) : (
        <StudyTools studyCount={studyCount} />
      )}
    </>
  );
  const bottom = showsValues ? (
    <Text variant="caption" tone="muted" className="text-center">
      {t('disclaimer')}
    </Text>
  ) : (
    <OlderStudies />
  );
  const nothing = series.length > 0 ? 'noMatch' : 'noValues';

  return (
    <ListScreen<ValueGroup | Study>
      title={t('title')}
      subtitle={t('subtitle')}
      query={{
        ...(showsValues ? overview : studiesQuery),
        refetch: () => refreshHealth(api),
      }}
      top={studyCount > 0 && top}
      items={showsValues ? groupSeries(searchSeries(series, search, panelName)) : studies}
      itemKey={({ id }) => id}
      renderItem={(item) =>
        'panel' in item ? <ValueCard group={item} /> : <StudyCard study={item} />
      }
      empty={
        studyCount === 0 ? (
          <FirstStudy />
        ) : (
          <EmptyState icon="search-off" title={t(nothing)} message={t(`${nothing}Hint`)} />
        )
      }
      bottom={studyCount > 0 && bottom}
      list={{ initialNumToRender: 2, maxToRenderPerBatch: 3 }}
    />
  );
}
