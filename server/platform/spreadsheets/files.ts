import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { writeCsv } from '../csv';
import { readCsv, type HeaderScore } from './read-csv';
import { SheetError, type Cell, type Sheet } from './sheet';

const OTHER_FORMAT = /^[^]{0,16}\0|^\s*(?:%PDF|<[!?a-z])/i;

export const isWorkbook = (bytes: Uint8Array) =>
  String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';

/** UTF-8, UTF-16 with a byte-order mark, or else Windows-1252. */
export const decodeText = (bytes: Uint8Array) =>
  legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');

/** A CSV or XLSX file, told apart by content. `headerScore` settles a CSV file's separator. */
export async function readSheets(bytes: Uint8Array, headerScore: HeaderScore): Promise<Sheet[]> {
  if (isWorkbook(bytes)) return (await import('./read-xlsx')).readXlsx(bytes);
  const text = decodeText(bytes);
  if (OTHER_FORMAT.test(text)) {
    throw new SheetError(
      'other_format',
      'The file is not JSON, CSV or XLSX. If it is an XLS workbook or has a password, save it as plain XLSX',
    );
  }
  return [{ grid: readCsv(text, headerScore) }];
}

/** The first row is the header. No text runs as a formula, and numbers stay numbers. */
export async function writeSheet(grid: Cell[][], format: 'csv' | 'xlsx'): Promise<Buffer> {
  if (format === 'csv') return Buffer.from(writeCsv(grid));
  return (await import('./write-xlsx')).writeXlsx(grid);
}
