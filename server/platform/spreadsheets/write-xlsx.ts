import writeWorkbook from 'write-excel-file/node';
import { splitLongCells } from './long-cells';
import type { Cell } from './sheet';

const HEADER = { fontWeight: 'bold' } as const;
/** Formatted as text, so that Excel neither runs a cell nor turns "1-2" into a date. */
const BODY = { format: '@', alignVertical: 'top', wrap: true } as const;

export function writeXlsx(grid: Cell[][]): Promise<Buffer> {
  const rows = splitLongCells(grid).map((cells, row) =>
    cells.map((value) => {
      if (typeof value === 'number') return { value, type: Number };
      return value ? { value, type: String, ...(row ? BODY : HEADER) } : null;
    }),
  );
  return writeWorkbook(rows, {
    columns: rows[0]?.map(() => ({ width: 32 })),
    stickyRowsCount: 1,
  }).toBuffer();
}
