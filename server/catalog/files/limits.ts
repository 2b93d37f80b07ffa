import { LIMITS } from '@govproc/core/limits';

/** Bounds on reading a file, each with ample room for the largest catalog. */
export const FILE_LIMITS = {
  unpackedMB: 4 * LIMITS.catalogMB,
  /** Excel's own limit, since it can save every empty row of a formatted sheet. */
  rows: 1_048_576,
  columns: 1000,
  cells: 20_000_000,
} as const;

export const TOO_MANY_PROCEDURES = `A catalog holds at most ${LIMITS.catalogProcedures} procedures`;
export const TOO_LARGE = `A catalog holds at most ${LIMITS.catalogMB} MB`;
export const TOO_MANY_COLUMNS = `A catalog file has at most ${FILE_LIMITS.columns} columns`;
export const TOO_MANY_CELLS = `The file spans more than ${FILE_LIMITS.rows} rows, ${FILE_LIMITS.columns} columns or ${FILE_LIMITS.cells} cells. Delete what lies far below or to the right of the table`;
