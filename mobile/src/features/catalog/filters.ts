import type { Procedure } from '@govproc/core/catalog';
import { guestMayFile } from '@govproc/core/catalog';

export interface Filters {
  mode?: 'online' | 'in_person';
  category?: string;
  noAccount?: boolean;
  free?: boolean;
}

export interface CategoryCount {
  name: string;
  count: number;
}

export const countActive = (filters: Filters) => Object.values(filters).filter(Boolean).length;

export function applyFilters(procedures: Procedure[], filters: Filters): Procedure[] {
  const { mode, category, noAccount, free } = filters;
  if (countActive(filters) === 0) return procedures;
  return procedures.filter(
    (procedure) =>
      (!mode || procedure.mode === mode || procedure.mode === 'both') &&
      (!category || procedure.category === category) &&
      (!noAccount || guestMayFile(procedure)) &&
      (!free || procedure.fee?.amount === 0),
  );
}

/** Largest first. */
export function countCategories(procedures: Procedure[]): CategoryCount[] {
  const counts = new Map<string, number>();
  for (const { category } of procedures) {
    if (category) counts.set(category, (counts.get(category) ?? 0) + 1);
  }
  return Array.from(counts, ([name, count]) => ({ name, count })).sort((a, b) => b.count - a.count);
}
