import { guestMayFile, type Procedure } from '@govproc/core/catalog';
import { LANGUAGES, type Language } from '@govproc/core/language';

export interface Filters {
  mode?: 'online' | 'in_person';
  category?: string;
  noAccount?: boolean;
  free?: boolean;
}

export interface CategoryCount {
  name: string;
  count: number;
  translations?: Partial<Record<Language, string>>;
}

export const isFiledHere = ({ start = 'app' }: Procedure) => start === 'app';
export const isOpenToGuests = (procedure: Procedure) =>
  isFiledHere(procedure) && guestMayFile(procedure);

/** Whatever the answers. */
const isFree = ({ fee, fees = [] }: Procedure) =>
  fee?.amount === 0 && fees.every((other) => other.fee.amount === 0);

export const countActive = (filters: Filters) => Object.values(filters).filter(Boolean).length;

export function applyFilters(procedures: Procedure[], filters: Filters): Procedure[] {
  const { mode, category, noAccount, free } = filters;
  if (countActive(filters) === 0) return procedures;
  return procedures.filter(
    (procedure) =>
      (!mode || procedure.mode === mode || procedure.mode === 'both') &&
      (!category || procedure.category === category) &&
      (!noAccount || isOpenToGuests(procedure)) &&
      (!free || isFree(procedure)),
  );
}

/** Largest first. */
export function countCategories(procedures: Procedure[]): CategoryCount[] {
  const counts = new Map<string, CategoryCount>();
  for (const { category: name, translations } of procedures) {
    if (!name) continue;
    const counted = counts.get(name) ?? { name, count: 0 };
    counts.set(name, counted);
    counted.count++;
    for (const language of translations ? LANGUAGES : []) {
      const text = translations?.[language]?.[name];
      if (typeof text === 'string') (counted.translations ??= {})[language] = text;
    }
  }
  return [...counts.values()].sort((a, b) => b.count - a.count);
}
