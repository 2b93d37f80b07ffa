import type { Catalog, Procedure } from '@govproc/core/catalog';
import { buildSearch, type Search } from '@govproc/core/search';
import { startTransition, useEffect, useState } from 'react';
import { useAgency } from '@/state/session';

// The first rows are drawn before any work on the index starts.
const HEAD_START_MS = 150;
const SLICE_MS = 14;

/** Runs steps a few milliseconds at a time, so that taps and typing get their turn. Returns a stop. */
function runInSlices<Result>(steps: Generator<void, Result>, onDone: (result: Result) => void) {
  function slice() {
    const deadline = performance.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && performance.now() < deadline) step = steps.next();
    if (step.done) onDone(step.value);
    else timer = setTimeout(slice);
  }
  let timer = setTimeout(slice, HEAD_START_MS);
  return () => clearTimeout(timer);
}

/** Undefined until the index is built. After a refresh the old one answers until the new is ready. */
export function useSearch(catalog: Catalog | undefined): Search<Procedure> | undefined {
  const { locale } = useAgency();
  const { items, synonyms } = catalog ?? {};
  const [search, setSearch] = useState<Search<Procedure>>();
  useEffect(() => {
    if (!items) return;
    return runInSlices(buildSearch(items, { locale, synonyms }), (built) =>
      startTransition(() => setSearch(() => built)),
    );
  }, [items, synonyms, locale]);
  return search;
}
