import Papa from 'papaparse';

/** Apostrophes count too, so that reading can take exactly one off again. */
export const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

type Cell = string | number | null | undefined;

/** Where a spreadsheet splits at semicolons, what follows one could start a formula. */
const hasSemicolon = (cell: Cell) => typeof cell === 'string' && cell.includes(';');

/** No text runs as a formula, and the byte-order mark tells Excel that the file is UTF-8. */
export const writeCsv = (grid: Cell[][]) =>
  `\ufeff${Papa.unparse(grid, { escapeFormulae: FORMULA, quotes: hasSemicolon })}\r\n`;
