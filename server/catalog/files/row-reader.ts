import { cleanText, isPlaceholder, oneLine, type Cell } from '../../platform/spreadsheets';
import { readCurrency, type PriceHabits } from '../cells/fee';
import type { ColumnName } from './column-names';
import type { Mapping, TranslatedColumn } from './headers';
import { flatten, parseJson } from './json-text';

/** How one table is laid out, and what its cells as a whole show about its writer's habits. */
export interface Layout {
  headers: string[];
  mapping: Mapping;
  translated: TranslatedColumn[];
  locale: string;
  /** The marks that group thousands in its prices. */
  thousands: string;
  /** A locale with the order of its dates. */
  dateLocale: string;
  /** From headers such as "Fee (USD)" and "Plazo en días". */
  priceUnit?: string;
  durationUnit?: string;
}

/** The value of a cell that holds a JSON list or object; undefined for any other cell. */
export function jsonIn(cell: Cell): unknown {
  if (typeof cell !== 'string' || !/^\s*(?:\{\s*["}]|\[\s*["{\]])/.test(cell)) return undefined;
  // Python prints its lists with single quotes; those are just text.
  return /^\s*\[\s*\{\s*'/.test(cell) ? undefined : parseJson(cell);
}

/** One row's cells, by the name of their column. */
export class RowReader {
  readonly warnings: { column: ColumnName; message: string }[] = [];

  constructor(
    readonly cells: Cell[],
    readonly layout: Layout,
  ) {}

  raw(column: ColumnName): Cell {
    return this.cells[this.layout.mapping.get(column)?.[0] ?? this.cells.length] ?? '';
  }

  text(column: ColumnName): string {
    return (this.layout.mapping.get(column) ?? [])
      .map((at) => this.cells[at] ?? '')
      .map((cell) => cleanText(flatten(jsonIn(cell) ?? cell)))
      .filter((text) => !isPlaceholder(text))
      .join('\n');
  }

  line(column: ColumnName): string {
    return oneLine(this.text(column));
  }

  warn(column: ColumnName, message: string): undefined {
    this.warnings.push({ column, message });
  }
}

/** What a row's bare amounts are in, such as `USD` or `UMA`. */
export const priceUnit = (row: RowReader) => row.line('currency') || row.layout.priceUnit;

export const priceHabits = (row: RowReader): PriceHabits => ({
  thousands: row.layout.thousands,
  currency: readCurrency(priceUnit(row) ?? ''),
});
