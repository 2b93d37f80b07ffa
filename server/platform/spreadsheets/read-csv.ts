import Papa from 'papaparse';
import { FORMULA } from '../csv';
import { SHEET_LIMITS, SheetError, TOO_MANY_CELLS, TOO_MANY_COLUMNS } from './sheet';

/** How much a row looks like the header that the caller expects. */
export type HeaderScore = (cells: string[]) => number;

const DELIMITERS = [',', ';', '\t', '|'];
const BAD_QUOTES =
  'A quoted cell is not closed properly. The file may be cut short; a quotation mark inside a quoted cell must be doubled';
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROWS = 30;

/** The delimiter that reveals the best header. Counting marks fails on titles and on prose. */
function delimiterOf(text: string, headerScore: HeaderScore): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      newline: '\n',
      preview: SAMPLE_ROWS,
    });
    return Math.max(0, ...data.map((cells) => headerScore(cells.slice(0, SHEET_LIMITS.columns))));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Undoes the two ways of keeping a cell as text: a leading apostrophe, and ="007". */
const unguarded = (cell: string) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell.replace(/^="([^"]*)"$/, '$1');

export function readCsv(content: string, headerScore: HeaderScore): string[][] {
  // Excel obeys a first line such as "sep=;" and does not count it as a row.
  const text = content.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
  const grid: string[][] = [];
  let cells = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text, headerScore),
    newline: '\n',
    // The fast mode splits the whole text before the first step.
    fastMode: false,
    step({ data, errors }) {
      const row = grid.push(data.map(unguarded));
      cells += data.length;
      if (errors.length > 0) throw new SheetError('damaged', BAD_QUOTES, row);
      if (data.length > SHEET_LIMITS.columns)
        throw new SheetError('too_large', TOO_MANY_COLUMNS, row);
      if (row > SHEET_LIMITS.rows + 1 || cells > SHEET_LIMITS.cells)
        throw new SheetError('too_large', TOO_MANY_CELLS);
    },
  });
  return grid;
}
