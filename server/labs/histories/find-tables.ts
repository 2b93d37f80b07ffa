import type { Cell } from '../../platform/spreadsheets';
import { isNumeric } from '../layout/tokens';
import { namesTest, tokensIn } from './cells';
import { isDate } from './dates';
import { roleOf } from './titles';

export type Row = Cell[];

/** With a result in each row, with a date in each column, or with a date in each row. */
export type Shape = 'list' | 'dates across' | 'dates down';

export interface Table {
  shape: Shape;
  header: Row;
  /** In a table with dates across, the titles over or under them: "Result", "Unit". */
  titles: Row;
  /** The rows between the table before and this one's header. */
  above: Row[];
  rows: Row[];
}

const MAIN_ROLES = /^(?:name|value|date|unit|range)$/;

export const isFigure = (cell: Cell) =>
  typeof cell === 'number' ||
  (/^[<>≤≥=\s-]*[.,]?\d/.test(cell) && tokensIn(cell).slice(0, 1).some(isNumeric));
export const isTest = (cell: Cell) => typeof cell === 'string' && namesTest(cell);
const filled = (row: Row) => row.filter((cell) => cell !== '');

/** How much a row looks like a header, to choose the separator of a CSV file. */
export const headerScore = (cells: string[]) =>
  cells.length > 1
    ? cells.filter((cell) => roleOf(cell) ?? (isTest(cell) || (cell.length < 24 && isDate(cell))))
        .length
    : 0;

function hasDatesAcross(row: Row, current?: Shape): boolean {
  const first = row.findIndex(isDate);
  if (first < 1 || row.some((cell) => isTest(cell) || roleOf(cell) === 'birth')) return false;
  if (row.some((cell) => isFigure(cell) && !isDate(cell))) return false;
  const isTitled = row.slice(0, first).every((cell) => cell === '' || roleOf(cell));
  // A year, or a date that lost its format, is a number like any result.
  const written = row.filter((cell) => isDate(cell) && !isFigure(cell));
  if (current && current !== 'dates across') return written.length > 2;
  return isTitled || written.length > 1;
}

function shapeOf(row: Row, next: Row[], current?: Shape): Shape | undefined {
  if (hasDatesAcross(row, current)) return 'dates across';
  if (
    filled(row).length < 2 ||
    row.some((cell) => !isTest(cell) && (isFigure(cell) || isDate(cell)))
  )
    return undefined;
  const roles = new Set(row.map(roleOf));
  const tests = row.filter(isTest).length;
  const mainRoles = [...roles].filter((role) => MAIN_ROLES.test(role ?? '')).length;
  if (tests === 0 && mainRoles > 1 && (roles.has('name') || roles.has('value'))) return 'list';
  const areDated = next.some((under) => under.some((cell) => isDate(cell) && !isFigure(cell)));
  if (roles.has('date') && (tests > 0 || (areDated && !current))) return 'dates down';
  return tests > 1 && areDated ? 'dates down' : undefined;
}

/** The tables on a sheet, which may stand one under another. */
export function tablesIn(grid: Row[]): Table[] {
  const rows = grid.filter((row) => filled(row).length > 0);
  const tables: Table[] = [];
  let above: Row[] = [];
  rows.forEach((row, index) => {
    const table = tables.at(-1);
    const isFresh = table?.rows.length === 0;
    const areTitles = filled(row).filter(roleOf).length > 1 && !row.some(isDate);
    const shape = shapeOf(
      row,
      rows.slice(index + 1, index + 5),
      isFresh ? undefined : table?.shape,
    );
    const hasDates =
      isFresh && table.shape === 'dates across' && table.header.filter(isDate).length > 1;
    if (hasDates && areTitles) table.titles = row;
    else if (
      isFresh &&
      table.shape === 'list' &&
      shape === 'dates across' &&
      filled(row).every(isDate)
    )
      Object.assign(table, { shape, header: row, titles: table.header });
    else if (
      shape &&
      !(
        isFresh &&
        table.shape !== 'dates across' &&
        shape === 'dates across' &&
        !table.header.includes('') &&
        row.filter(isDate).length < 3
      )
    ) {
      // What looked like a header and has no rows is a line of the preamble: "Date, 3 May 2024".
      if (isFresh) above = [...table.above, table.header, ...above];
      if (isFresh) tables.pop();
      tables.push({ shape, header: row, titles: [], above, rows: [] });
      above = [];
    } else {
      table?.rows.push(row);
      above = table
        ? filled(row).length > 2
          ? []
          : [...above.slice(-3), row]
        : [...above.slice(-30), row];
    }
  });
  const headless: Table = { shape: 'list', header: [], titles: [], above: [], rows };
  return tables.length > 0 ? tables : [headless];
}
