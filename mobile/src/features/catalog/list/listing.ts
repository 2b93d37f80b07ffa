import type { Procedure } from '@govproc/core/catalog';
import type { SearchResult } from '@govproc/core/search';
import { isWhole, type CatalogCopy } from '../catalog-copy';
import {
  applyFilters,
  countActive,
  countCategories,
  type CategoryCount,
  type Filters,
} from '../filters';

/** When nothing really matches, a long list would only pretend otherwise. */
const MOST_CLOSEST = 10;

export interface Listing {
  rows: Procedure[];
  /** How many rows there are, counting any that are still being read from the phone. */
  count: number;
  /** What each category, and all together, would show with the query and the other filters. */
  categories: CategoryCount[];
  inAllCategories: number;
  /** How many matches the filters hide. */
  hidden: number;
  /** The query's best answer, if the filters hide it. */
  hiddenBest?: Procedure;
}

/** What the list shows, or undefined while that cannot be known yet. */
export function listingOf(
  catalog: CatalogCopy,
  filters: Filters,
  found?: SearchResult<Procedure>,
): Listing | undefined {
  const { items, total, categories } = catalog;
  if (!found && countActive(filters) === 0) {
    return { rows: items, count: total, categories, inAllCategories: total, hidden: 0 };
  }
  if (!isWhole(catalog)) return undefined;

  const matches = found?.procedures.slice(0, found.partial ? MOST_CLOSEST : undefined) ?? items;
  const inAnyCategory = applyFilters(matches, { ...filters, category: undefined });
  const rows = applyFilters(inAnyCategory, { category: filters.category });
  const best = found && !found.partial ? matches[0] : undefined;
  return {
    rows,
    count: rows.length,
    categories: countCategories(inAnyCategory),
    inAllCategories: inAnyCategory.length,
    hidden: matches.length - rows.length,
    hiddenBest: best === rows[0] ? undefined : best,
  };
}
