import Papa from 'papaparse';
import { HEADER_SEARCH_ROWS, headerScore, tableOf, type HeaderOptions } from './headers';
import { FILE_LIMITS, TOO_MANY_COLUMNS, TOO_MANY_PROCEDURES } from './limits';
import { CatalogFileError } from './problem';
import type { Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
/** Apostrophes count too, so that reading can take exactly one off again. */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

/** The delimiter that reveals the best header. Counting marks fails on titles and on prose. */
function delimiterOf(text: string, options: HeaderOptions): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROWS,
    });
    return Math.max(
      0,
      ...data.map((cells) => headerScore(cells.slice(0, FILE_LIMITS.columns), options)),
    );
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Undoes the two ways of keeping a cell as text: a leading apostrophe, and ="007". */
const unguarded = (cell: string) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell.replace(/^="([^"]*)"$/, '$1');

export function readCsv(content: string, options: HeaderOptions): Table {
  // Excel obeys a first line such as "sep=;" and does not count it as a row.
  const text = content.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text, options),
    newline: '\n',
    preview: FILE_LIMITS.rows + 2,
    // The fast mode splits the whole text before it heeds `preview`.
    fastMode: false,
  });
  if (errors[0]) {
    throw new CatalogFileError(
      'A quoted cell is not closed properly. The file may be cut short; a quotation mark inside a quoted cell must be doubled',
      { row: (errors[0].row ?? 0) + 1 },
    );
  }
  if (data.length > FILE_LIMITS.rows + 1) throw new CatalogFileError(TOO_MANY_PROCEDURES);
  const wide = data.findIndex((cells) => cells.length > FILE_LIMITS.columns);
  if (wide >= 0) throw new CatalogFileError(TOO_MANY_COLUMNS, { row: wide + 1 });
  return tableOf(
    data.map((cells) => cells.map(unguarded)),
    options,
  );
}

/** The byte-order mark tells Excel that the file is UTF-8. */
export const writeCsv = (grid: string[][]) =>
  `\ufeff${Papa.unparse(grid, { escapeFormulae: FORMULA })}\r\n`;
