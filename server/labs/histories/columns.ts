import { recogniseUnit } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import type { Cell } from '../../platform/spreadsheets';
import { kindOf } from '../layout/collection-date';
import { isRange } from '../layout/tokens';
import { best } from '../pages/word';
import { type Cells, tokensIn } from './cells';
import { isDate } from './dates';
import { isFigure, isTest, type Row } from './find-tables';
import { type Role, roleOf } from './titles';

/** The columns that hold each thing, the likeliest first. */
export type Columns = Partial<Record<Role, number[]>>;

const SAMPLE = 200;
const DATE_RANKS = ['collected', 'plain', undefined, 'received', 'ordered', 'issued'];
const LOINC = /^\d{1,7}-\d$/;

const BY_CONTENT: [Role, (cell: Cell) => boolean][] = [
  ['date', (cell) => !isFigure(cell) && isDate(cell)],
  ['unit', (cell) => typeof cell === 'string' && !!recogniseUnit(cell)],
  ['range', (cell) => typeof cell === 'string' && tokensIn(cell).slice(0, 1).some(isRange)],
  ['value', isFigure],
];

export function titledColumns(titles: Row, among = [...titles.keys()]): Columns {
  const columns: Columns = {};
  for (const index of among) {
    const role = roleOf(titles[index]);
    if (role) (columns[role] ??= []).push(index);
  }
  return columns;
}

/** What each of some columns holds, by its title or else by its cells. */
export function columnsOf(titles: Row, rows: Row[], among: number[]): Columns {
  const sample = rows.filter((_, index) => index % Math.ceil(rows.length / SAMPLE) === 0);
  const cellsIn = (index: number) =>
    sample.flatMap((row) => (row[index] === '' ? [] : (row[index] ?? [])));
  // "Name" may be the patient's, and "Lab" or "Measurement" the test's.
  const name = best(among, (index) => {
    const [role, cells] = [roleOf(titles[index]), cellsIn(index)];
    const words = cells.filter((cell) => !isFigure(cell) && !isDate(cell)).length;
    const tests = cells.filter(isTest).length;
    if (role && !/name|lab|section|code|value/.test(role)) return -Infinity;
    if (role !== 'name' && tests === 0) return role || words === 0 || titles[index] ? -Infinity : 0;
    return role === 'name' ? 1.5 * tests + 1 : tests - (role ? 0.3 * words : 0);
  });
  const others = among.filter((index) => index !== name);
  const columns = titledColumns(titles, others);
  const people = columns.name?.filter((index) =>
    /^(?:full )?(?:name|nombre)$/.test(fold(String(titles[index]))),
  );
  columns.patient = [...(people ?? []), ...(columns.patient ?? [])].sort(
    (a, b) => Number(/id|mrn/i.test(String(titles[a]))) - Number(/id|mrn/i.test(String(titles[b]))),
  );
  columns.name = name === undefined ? undefined : [name];

  const untitled = new Set(others.filter((index) => !roleOf(titles[index])));
  for (const [role, holds] of BY_CONTENT) {
    const index = [...untitled].find((candidate) => {
      const cells = cellsIn(candidate);
      const isPlaced = role !== 'value' || candidate > (name ?? Infinity);
      return isPlaced && cells.filter(holds).length > 0.6 * cells.length;
    });
    if (columns[role] || index === undefined) continue;
    columns[role] = [index];
    untitled.delete(index);
  }
  const rank = (index: number) => DATE_RANKS.indexOf(kindOf(fold(String(titles[index] ?? ''))));
  columns.date?.sort((a, b) => rank(a) - rank(b));
  return columns;
}

/** The first cell of a row that holds something in some columns. */
export const cellIn = (row: Row, indexes: number[] = []): Cell =>
  indexes.map((index) => row[index] ?? '').find((cell) => cell !== '') ?? '';

export const textIn = (row: Row, indexes?: number[]) => String(cellIn(row, indexes));

/** What a row says of its result besides the test's name. */
export function detailsIn(row: Row, columns: Columns): Omit<Cells, 'name'> {
  const [value, sign] = [cellIn(row, columns.value), textIn(row, columns.comparator)];
  const status = textIn(row, columns.status);
  const isMark = tokensIn(status).every(({ kind }) => kind === 'mark');
  const code = columns.code?.map((index) => String(row[index])).find((cell) => LOINC.test(cell));
  return {
    value: /^[<>≤≥]/.test(sign) && value !== '' ? sign + value : value,
    unit: textIn(row, columns.unit).replace(/^[-–—]$/, ''),
    range: textIn(row, columns.range),
    low: cellIn(row, columns.low),
    high: cellIn(row, columns.high),
    mark:
      textIn(row, columns.flag) ||
      (isMark && status) ||
      (/^(?:no?|false|falso)$/i.test(textIn(row, columns.inRange)) ? '*' : ''),
    known: code ? { code } : {},
  };
}
