import { decodeText, isWorkbook, SheetError } from '../../platform/spreadsheets';
import type { Contents } from '../studies';
import { unreadable } from '../unreadable';
import { readFhir } from './read-fhir';
import { readSpreadsheet } from './read-spreadsheet';

const FAILURES = {
  too_large: 'too_many_results',
  damaged: 'unreadable',
  other_format: 'other_format',
} as const;

/** Reads a CSV, XLSX, FHIR JSON or NDJSON file, told apart by content. */
export async function readHistory(bytes: Uint8Array): Promise<Contents> {
  const text = isWorkbook(bytes) ? '' : decodeText(bytes);
  if (/^\s*(?:\[\s*)?\{/.test(text)) return readFhir(text);
  try {
    return await readSpreadsheet(bytes);
  } catch (error) {
    if (!(error instanceof SheetError)) throw error;
    const where = error.row ? `Row ${error.row}: ` : '';
    throw unreadable(
      FAILURES[error.kind],
      error.kind === 'other_format' ? undefined : where + error.message,
    );
  }
}
