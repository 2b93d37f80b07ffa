import type { Procedure } from '@govproc/core/catalog';
import { guestMayFile } from '@govproc/core/catalog';
import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { Platform, type FlatList } from 'react-native';
import { ListScreen, Pending } from '@/components/layout';
import { Skeleton } from '@/components/ui';
import { feelSelection } from '@/services/haptics';
import { useUser } from '@/state/session';
import { useLargeText } from '@/theme';
import { isWhole } from '../catalog-copy';
import { countActive, type Filters } from '../filters';
import { AddressStrip } from '../AddressStrip';
import { GuestStrip } from '../GuestStrip';
import { useOfflineText } from '../offline-text';
import { useCatalog } from '../queries';
import { useText } from '../text';
import { FilterBar } from './FilterBar';
import { listingOf } from './listing';
import { NoRows, RowsHeading } from './Outcome';
import { ProcedureCard } from './ProcedureCard';
import { SearchField, type SearchFieldHandle } from './SearchField';
import { Shelves } from './Shelves';
import { useSearch } from './use-search';

const NEAR_TOP = 24;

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

  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [scrolled, setScrolled] = useState(false);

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
  const top = (
    <>
      {hasProcedures && <SearchField ref={searchField} onQuery={setQuery} />}
      {hasProcedures && counts && (
        <FilterBar listing={counts} filters={filters} onChange={changeFilters} />
      )}
      {catalog && !query && !filtered && (
        <>
          {!user && !catalog.items.every(guestMayFile) && (
            <GuestStrip label={t('guestStrip')} reason={t('guestReason')} next="/catalog" />
          )}
          <AddressStrip />
          <Shelves catalog={catalog} scrolled={scrolled} />
        </>
      )}
      {outcome && <RowsHeading {...outcome} />}
    </>
  );
  const waiting = whole ? <Skeleton /> : <Pending query={loading} />;

  return (
    <ListScreen
      title={t('title')}
      subtitle={large || !hasProcedures ? undefined : t('subtitle')}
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
        initialNumToRender: 2,
        maxToRenderPerBatch: 4,
        windowSize: 5,
        scrollEventThrottle: 50,
        onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > NEAR_TOP),
      }}
    />
  );
}
