export interface OutputOptions {
  json?: boolean;
}

type Cell = string | number | boolean | null | undefined;

/** With these, citizens' text could move the cursor, recolour a terminal or reorder a line. */
const CONTROLS = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]+/gu;

export const plain = (cell: Cell) => String(cell ?? '').replace(CONTROLS, ' ');

const escaped = (text: string) =>
  Array.from(text, (each) => `\\u${each.charCodeAt(0).toString(16).padStart(4, '0')}`).join('');

/** JSON's own escapes cover only the first 32 controls. A program reads the same text from these. */
export function printJson(value: unknown): void {
  console.log(JSON.stringify(value).replace(CONTROLS, escaped));
}

/** Prints rows in aligned columns. */
export function printRows(rows: Cell[][]): void {
  const texts = rows.map((row) => row.map(plain));
  const widths: number[] = [];
  for (const row of texts) {
    row.forEach((text, column) => (widths[column] = Math.max(widths[column] ?? 0, text.length)));
  }
  const lines = texts.map((row) => row.map((text, column) => text.padEnd(widths[column] ?? 0)));
  console.log(lines.map((cells) => cells.join('  ').trimEnd()).join('\n'));
}

/** A table for people, or `{items}` with `--json`. `columns` maps each heading to its cell. */
export function printList<Item>(
  { json }: OutputOptions,
  items: Item[],
  columns: Record<string, (item: Item) => Cell>,
): void {
  if (json) return printJson({ items });
  if (items.length === 0) return console.log('None.');
  const cells = Object.values(columns);
  printRows([Object.keys(columns), ...items.map((item) => cells.map((cell) => cell(item)))]);
}

/** Labelled lines for people, leaving out empty ones, or the whole record with `--json`. */
export function printRecord(
  { json }: OutputOptions,
  record: unknown,
  lines: Record<string, Cell>,
): void {
  if (json) printJson(record);
  else printRows(Object.entries(lines).filter(([, cell]) => plain(cell) !== ''));
}
