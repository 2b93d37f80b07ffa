import { guestMayFile, type Procedure } from '@govproc/core/catalog';
import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { Platform, type FlatList } from 'react-native';
import { useDebounce } from 'use-debounce';
import { ListScreen, Pending } from '@/components/layout';
import { SearchBox, Skeleton } from '@/components/ui';
import { feelSelection } from '@/services/haptics';
import { useUser } from '@/state/session';
import { useLargeText } from '@/theme';
import { isWhole } from '../catalog-copy';
import { countActive, type Filters } from '../filters';
import { GuestStrip } from '../GuestStrip';
import { useOfflineText } from '../offline-text';
import { useCatalog } from '../queries';
import { useText } from '../text';
import { FilterBar } from './FilterBar';
import { listingOf } from './listing';
import { NoRows, RowsHeading } from './Outcome';
import { ProcedureCard } from './ProcedureCard';
import { Shelves } from './Shelves';
import { useSearch } from './use-search';

const TYPING_PAUSE_MS = 120;
const NEAR_TOP = 24;

export function CatalogScreen() {
  const t = useText();
  const large = useLargeText();
  const user = useUser();
  const loading = useCatalog();
  const catalog = loading.data;
  const whole = catalog && isWhole(catalog) ? catalog : undefined;
  const search = useSearch(whole);
  const list = useRef<FlatList<Procedure>>(null);
  useScrollToTop(list);

  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [scrolled, setScrolled] = useState(false);
  // Deferred, so that drawing the results gives way to the next key.
  const query = useDeferredValue(useDebounce(typed.trim(), TYPING_PAUSE_MS)[0]);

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
    onClearQuery: () => setTyped(''),
  };

  function changeFilters(changed: Filters) {
    feelSelection();
    setFilters(changed);
  }

  const hasProcedures = catalog?.total !== 0;
  const top = (
    <>
      {hasProcedures && (
        <SearchBox
          label={t('searchLabel')}
          placeholder={t(large ? 'search' : 'searchPrompt')}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {hasProcedures && counts && (
        <FilterBar listing={counts} filters={filters} onChange={changeFilters} />
      )}
      {catalog && !query && !filtered && (
        <>
          {!user && !catalog.items.every(guestMayFile) && (
            <GuestStrip label={t('guestStrip')} reason={t('guestReason')} next="/catalog" />
          )}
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
      empty={outcome ? <NoRows {...outcome} /> : waiting}
      list={{
        ref: list,
        // A browser would also dismiss it when shorter results move the list.
        keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
        initialNumToRender: 3,
        maxToRenderPerBatch: 4,
        windowSize: 5,
        scrollEventThrottle: 50,
        onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > NEAR_TOP),
      }}
    />
  );
}
