import { procedureSchema } from '../../catalog';

const rows = (table: string) =>
  table
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((cell) => cell.trim()));

/** An invented catalog from `id | name | description` lines, and `kind | query | ids` lines. */
export function fixture(name: string, locale: string, procedures: string, queries: string) {
  return {
    name,
    locale,
    procedures: rows(procedures).map(([id, title, description]) =>
      procedureSchema.parse({ id, name: title, description, mode: 'online' }),
    ),
    queries: rows(queries).map(([kind = '', q = '', ids = '']) => ({
      kind,
      q,
      relevant: ids.split(' ').filter(Boolean),
    })),
  };
}

export type JudgedCatalog = ReturnType<typeof fixture>;
