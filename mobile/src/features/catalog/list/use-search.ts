import type { Catalog, Procedure } from '@govproc/core/catalog';
import {
  buildSearch,
  type Search,
  type SearchOptions,
  type SearchResult,
} from '@govproc/core/search';
import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useMemo, useState } from 'react';
import { useAgency } from '@/state/session';

// The first rows are drawn before any work on the index starts.
const HEAD_START_MS = 150;
const SLICE_MS = 14;
// A smaller catalog is indexed whole before anyone has typed a word.
const TITLES_FIRST_FROM = 300;

/** Undefined where it is too early to say. */
type Finder = (query: string) => SearchResult<Procedure> | undefined;

function* build(items: Procedure[], options: SearchOptions, offer: (finder: Finder) => void) {
  if (items.length >= TITLES_FIRST_FROM) {
    const searchTitles = yield* buildSearch(items, { ...options, titlesOnly: true });
    // Titles can show that something is there, but not that nothing is.
    offer((query) => {
      const found = searchTitles(query);
      return found.partial ? undefined : found;
    });
  }
  offer(yield* buildSearch(items, options));
}

/** Runs steps a few milliseconds at a time, so that taps and typing get their turn. */
function runInSlices<Result>(steps: Generator<unknown, Result>, onDone?: (result: Result) => void) {
  function slice() {
    const deadline = performance.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return onDone?.(step.value);
    } while (performance.now() < deadline);
    timer = setTimeout(slice);
  }
  let timer = setTimeout(slice, HEAD_START_MS);
  return () => clearTimeout(timer);
}

/** A search of a catalog that is not the active one. */
export const searchOf = ({ items, synonyms }: Catalog, locale: string) =>
  new Promise<Search<Procedure>>((resolve) =>
    runInSlices(buildSearch(items, { locale, synonyms }), resolve),
  );

/** After a refresh, the old index answers until the new one is ready. */
export function useSearch(catalog: Catalog | undefined): Finder | undefined {
  const { locale } = useAgency();
  const { items, synonyms } = catalog ?? {};
  const [finder, setFinder] = useState<Finder>();
  const steps = useMemo(() => {
    const offer = (built: Finder) => startTransition(() => setFinder(() => built));
    return items && build(items, { locale, synonyms }, offer);
  }, [items, synonyms, locale]);
  // The work pauses while another screen is open.
  useFocusEffect(useCallback(() => steps && runInSlices(steps), [steps]));
  return finder;
}
