import { headerScore, headerWords, mapHeaders, type HeaderOptions } from './headers';
import { CatalogFileError, quote, warningAt, type Problem } from './problem';
import type { Table } from './table';

export interface SheetOptions extends HeaderOptions {
  /** The only sheet to read. */
  sheet?: string;
}

/**
 * The sheet that looks most like a catalog, with any others that have its columns: agencies often
 * keep one for each department, beside notes and look-up lists.
 */
export function chooseSheets(sheets: Table[], options: SheetOptions, problems: Problem[]): Table[] {
  const { sheet: wanted } = options;
  if (wanted) {
    const chosen = sheets.find(({ sheet = '' }) => headerWords(sheet) === headerWords(wanted));
    if (chosen) return [chosen];
    const names = sheets.map(({ sheet = '' }) => quote(sheet)).join(', ');
    throw new CatalogFileError(`No sheet is named ${quote(wanted)}. The sheets are ${names}`);
  }
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  const [best] = filled.toSorted(
    (a, b) => headerScore(b.headers, options) - headerScore(a.headers, options),
  );
  const columnsOf = ({ headers }: Table) => [...mapHeaders(headers, options).keys()].sort().join();
  return filled.filter((table) => {
    if (best && columnsOf(table) === columnsOf(best)) return true;
    problems.push(
      warningAt(
        { sheet: table.sheet },
        'This sheet has other columns, so it is not read. To read it instead, use --sheet',
      ),
    );
    return false;
  });
}
