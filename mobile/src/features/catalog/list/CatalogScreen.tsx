import { guestMayFile, type Procedure } from '@govproc/core/catalog';
import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Platform, View, type FlatList } from 'react-native';
import { ListScreen, Pending } from '@/components/layout';
import { Skeleton, Text } from '@/components/ui';
import { feelSelection } from '@/services/haptics';
import { useUser } from '@/state/session';
import { useLargeText } from '@/theme';
import { isWhole } from '../catalog-copy';
import { countActive, isFiledHere, type Filters } from '../filters';
import { GuestStrip } from '../GuestStrip';
import { useOfflineText } from '../offline-text';
import { useCatalog } from '../queries';
import { useText } from '../text';
import { ErrandStrip } from './ErrandStrip';
import { FilterButton, FilterRow } from './FilterBar';
import { KeptProcedures } from './KeptProcedures';
import { listingOf } from './listing';
import { NoRows, RowsHeading } from './Outcome';
import { ProcedureCard } from './ProcedureCard';
import { SearchField, type SearchFieldHandle } from './SearchField';
import { useErrands } from './use-errands';
import { useSearch } from './use-search';

const NEAR_TOP = 24;

/** The value as it was when `held` last became true. */
function useHeld<Value>(value: Value, held: boolean): Value {
  const [kept, setKept] = useState<{ value: Value }>();
  if (held !== !!kept) setKept(held ? { value } : undefined);
  return held && kept ? kept.value : value;
}

export function CatalogScreen() {
  const t = useText();
  const large = useLargeText();
  const user = useUser();
  const loading = useCatalog();
  const catalog = loading.data;
  const whole = catalog && isWhole(catalog) ? catalog : undefined;
  const search = useSearch(whole);
  const searchField = useRef<SearchFieldHandle>(null);
  const list = useRef<FlatList<Procedure>>(null);
  useScrollToTop(list);
  const { refetch } = loading;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [scrolled, setScrolled] = useState(false);
  // A strip that came or went would move the rows that someone is coming back to.
  const errands = useHeld(useErrands(catalog), scrolled);

  const found = useMemo(() => (query ? search?.(query) : undefined), [search, query]);
  const listing = useMemo(
    () => (catalog && (found || !query) ? listingOf(catalog, filters, found) : undefined),
    [catalog, filters, found, query],
  );
  const counts = listing ?? (catalog && listingOf(catalog, {}));
  const filtered = countActive(filters) > 0;
  const outcome = listing && {
    listing,
    query,
    filtered,
    partial: !!found?.partial,
    onClearFilters: () => setFilters({}),
  };

  const clearQuery = () => searchField.current?.clear();

  function changeFilters(changed: Filters) {
    feelSelection();
    setFilters(changed);
  }

  const hasProcedures = catalog?.total !== 0;
  const controls = hasProcedures && counts && { listing: counts, filters, onChange: changeFilters };
  const browsing = !query && !filtered;
  const needsAccount = (procedure: Procedure) => isFiledHere(procedure) && !guestMayFile(procedure);
  const top = (
    <>
      <View className="-my-2 min-h-11 flex-row items-center gap-2">
        <Text variant="title" level={1} className="flex-1">
          {t('title')}
        </Text>
        {catalog && hasProcedures && <KeptProcedures catalog={catalog} />}
      </View>
      {hasProcedures && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField ref={searchField} onQuery={setQuery} />
          </View>
          {controls && <FilterButton {...controls} />}
        </View>
      )}
      {controls && !large && <FilterRow {...controls} />}
      {browsing && errands.length > 0 && <ErrandStrip errands={errands} />}
      {browsing && errands.length === 0 && !user && catalog?.items.some(needsAccount) && (
        <GuestStrip label={t('guestStrip')} reason={t('guestReason')} next="/catalog" />
      )}
      {outcome && <RowsHeading {...outcome} />}
    </>
  );
  const waiting = whole ? <Skeleton /> : <Pending query={loading} />;

  return (
    <ListScreen
      offlineText={useOfflineText(catalog)}
      query={loading}
      items={listing?.rows}
      itemKey={({ id }) => id}
      renderItem={(procedure) => (
        <ProcedureCard procedure={procedure} highlight={found?.highlight} />
      )}
      top={top}
      empty={outcome ? <NoRows {...outcome} onClearQuery={clearQuery} /> : waiting}
      list={{
        ref: list,
        // A browser would also dismiss it when shorter results move the list.
        keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
        initialNumToRender: 4,
        maxToRenderPerBatch: 4,
        windowSize: 5,
        scrollEventThrottle: 50,
        onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > NEAR_TOP),
      }}
    />
  );
}
