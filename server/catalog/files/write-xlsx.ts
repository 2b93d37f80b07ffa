import writeWorkbook from 'write-excel-file/node';
import { splitLongCells } from './long-cells';

const HEADER = { fontWeight: 'bold' } as const;
/** Formatted as text, so that Excel neither runs a cell nor turns "1-2" into a date. */
const BODY = { format: '@', alignVertical: 'top', wrap: true } as const;

export function writeXlsx(grid: string[][]): Promise<Buffer> {
  const rows = splitLongCells(grid).map((cells, row) =>
    cells.map((value) => (value ? { value, type: String, ...(row ? BODY : HEADER) } : null)),
  );
  return writeWorkbook(rows, {
    columns: rows[0]?.map(() => ({ width: 32 })),
    stickyRowsCount: 1,
  }).toBuffer();
}
