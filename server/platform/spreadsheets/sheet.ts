/** A number stays one, since as text its decimal point could be taken for a thousands mark. */
export type Cell = string | number;

export interface Sheet {
  /** A CSV file's only sheet has none. */
  name?: string;
  /** Every row from the first, empty ones too. A workbook's dates are `YYYY-MM-DD`. */
  grid: Cell[][];
}

export const isBlank = (cell: Cell | undefined) => String(cell ?? '').trim() === '';

export const SHEET_LIMITS = {
  unpackedMB: 200,
  /** Excel's own limit, since it can save every empty row of a formatted sheet. */
  rows: 1_048_576,
  columns: 1000,
  cells: 20_000_000,
} as const;

export const TOO_MANY_COLUMNS = `A file may have at most ${SHEET_LIMITS.columns} columns`;
export const TOO_MANY_CELLS = `The file spans more than ${SHEET_LIMITS.rows} rows, ${SHEET_LIMITS.columns} columns or ${SHEET_LIMITS.cells} cells. Delete what lies far below or to the right of the table`;

/** A fault after which no more of the file can be read. */
export class SheetError extends Error {
  constructor(
    readonly kind: 'too_large' | 'damaged' | 'other_format',
    message: string,
    readonly row?: number,
  ) {
    super(message);
  }
}
