import type { Study } from '@govproc/core/studies';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { ListScreen } from '@/components/layout';
import { Button, EmptyState, SearchBox, Text } from '@/components/ui';
import { useDirectoryApi } from '@/state/api';
import { useLargeText } from '@/theme';
import { recheckHealth } from '../copies';
import { addStudy, prepareVisit } from '../links';
import { OlderStudies } from '../OlderStudies';
import { usePanelText } from '../panels';
import { PersonSwitch } from '../people/PersonSwitch';
import { everySeries, useOverview, useStudies } from '../queries';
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
  const large = useLargeText();
  const overview = useOverview();
  const { query: studiesQuery, studies } = useStudies();
  const [view, setView] = useState<(typeof VIEWS)[number]>('values');
  const [search, setSearch] = useState('');
  const studyCount = overview.data?.studyCount ?? 0;
  const series = everySeries(overview.data);
  const showsValues = view === 'values';

  const api = useDirectoryApi();
  // A tab stays mounted, and a study may have been added on another phone.
  useFocusEffect(useCallback(() => void recheckHealth(api, false), [api]));

  const half = large ? '' : 'flex-1';
  const tools = (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button small icon="add" className="grow" label={t('addStudy')} onPress={addStudy} />
        <Button
          small
          variant="soft"
          icon="medical-services"
          className="grow"
          label={t('prepareVisit')}
          onPress={prepareVisit}
        />
      </View>
      <View className={`gap-2 ${large ? '' : 'flex-row items-center'}`}>
        <View className={half}>
          <Segments label={t('show')} options={VIEWS} labelOf={t} value={view} onChange={setView} />
        </View>
        {showsValues && (
          <View className={half}>
            <SearchBox
              label={t('searchValues')}
              placeholder={t('search')}
              value={search}
              onChangeText={setSearch}
            />
          </View>
        )}
      </View>
      {!showsValues && <SummaryCard studyCount={studyCount} series={series} />}
      {!showsValues && <StudyTools studyCount={studyCount} />}
    </>
  );
  const top = (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="title" level={1}>
          {t('title')}
        </Text>
        <PersonSwitch />
      </View>
      {studyCount > 0 && tools}
    </>
  );
  const bottom = showsValues ? (
    <Text variant="caption" tone="muted" className="text-center">
      {`${t('disclaimer')} ${t('private')}`}
    </Text>
  ) : (
    <OlderStudies />
  );

  return (
    <ListScreen<ValueGroup | Study>
      query={{ ...(showsValues ? overview : studiesQuery), refetch: () => recheckHealth(api) }}
      top={top}
      items={showsValues ? groupSeries(searchSeries(series, search, panelName)) : studies}
      itemKey={({ id }) => id}
      renderItem={(item) =>
        'group' in item ? <ValueCard {...item} /> : <StudyCard study={item} />
      }
      empty={
        studyCount === 0 ? (
          <FirstStudy />
        ) : (
          <EmptyState icon="search-off" title={t('noMatch')} message={t('noMatchHint')} />
        )
      }
      bottom={studyCount > 0 && bottom}
      list={{ initialNumToRender: 2, maxToRenderPerBatch: 3 }}
    />
  );
}
