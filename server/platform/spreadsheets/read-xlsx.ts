import { MB } from '@govproc/core/limits';
import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { joinLongCells } from './long-cells';
import { SHEET_LIMITS, SheetError, TOO_MANY_CELLS, type Cell, type Sheet } from './sheet';

const isXml = ({ name }: UnzipFileInfo) => /\.(?:xml|rels)$/.test(name);

/** fflate never unpacks past the size that an entry declares, so the declared sizes bound memory. */
function checkUnpackedSize(bytes: Uint8Array) {
  let total = 0;
  unzipSync(bytes, {
    filter(entry) {
      if (entry.size > entry.originalSize * 1.1 + 1024)
        throw new Error('an entry has a false size');
      if (isXml(entry)) total += entry.originalSize;
      return false;
    },
  });
  if (total > SHEET_LIMITS.unpackedMB * MB) {
    throw new SheetError(
      'too_large',
      `The workbook unpacks to more than ${SHEET_LIMITS.unpackedMB} MB`,
    );
  }
}

const bufferOf = (part: Uint8Array) => Buffer.from(part.buffer, part.byteOffset, part.length);

/** The reader fills in every cell up to the farthest one, however few of them hold anything. */
function cellsSpanned(part: Uint8Array): number {
  const xml = bufferOf(part).toString('latin1');
  let [rows, columns] = [0, 1];
  const places =
    /<(?:\w+:)?(?:c|row)\s(?:[^<>]{0,500}\s)?r\s*=\s*["']([A-Z]*)([^"'<>]*)["'][^<>]*>/g;
  for (const [tag, letters = '', row] of xml.matchAll(places)) {
    rows = Math.max(rows, Number(row));
    if (tag.endsWith('/>')) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    columns = Math.max(columns, column);
  }
  return rows <= SHEET_LIMITS.rows && columns <= SHEET_LIMITS.columns ? rows * columns : Infinity;
}

/** The reader takes a formula's error, such as `#REF!`, for an empty cell. */
function withErrorsAsText(part: Uint8Array<ArrayBuffer>) {
  if (!bufferOf(part).includes(' t="e"')) return part;
  const xml = bufferOf(part).toString();
  return Buffer.from(xml.replace(/(<(?:\w+:)?c\b[^<>]{0,500} t=)"e"/g, '$1"str"'));
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? value : String(value ?? '');
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    checkUnpackedSize(bytes);
    const parts = unzipSync(bytes, { filter: isXml });
    if (!parts['xl/workbook.xml']) throw new Error('it holds no Excel workbook');
    const cells = Object.values(parts).reduce((sum, part) => sum + cellsSpanned(part), 0);
    if (cells > SHEET_LIMITS.cells) throw new SheetError('too_large', TOO_MANY_CELLS);
    for (const [name, part] of Object.entries(parts)) parts[name] = withErrorsAsText(part);
    // Packed again without compression, so that it is inflated only once.
    const sheets = await readWorkbook(new Blob([zipSync(parts, { level: 0 })]), { trim: false });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      grid: joinLongCells(data.map((cells) => cells.map(cellOf))),
    }));
  } catch (error) {
    if (error instanceof SheetError) throw error;
    throw new SheetError(
      'damaged',
      `The file cannot be read as XLSX (${(error as Error).message}). Save it again as XLSX or CSV`,
    );
  }
}
