import { identify, specimenOf } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import type { Specimen } from '@govproc/core/studies';
import { specimenFor } from '../layout/setting';
import { type Cells, splitName } from './cells';
import { cellIn, type Columns, columnsOf, detailsIn, textIn, titledColumns } from './columns';
import { isDate } from './dates';
import { isFigure, isTest, type Row, type Shape, type Table } from './find-tables';
import type { History, Origin } from './history';
import { roleOf } from './titles';

/** Reads a table into a history. `sheet` is what the rows above it and its tab say of them all. */
type Reader = (table: Table, sheet: Origin, history: History) => void;

const IN_ERROR = /\berror\b|erroneo|anulad|invalid|retracted/;
const NOT_LAB = /vital|survey|encuesta|social|activity|actividad|sleep|sueno|exam$|imaging|body/;
const PATIENT_ID = /\d/;

const indexesOf = ({ header, rows }: Table) => [
  ...Array(
    rows.slice(0, 200).reduce((most, { length }) => Math.max(most, length), header.length),
  ).keys(),
];

/** The specimen that a tab or a heading gives for a test under it. */
function specimenUnder(section: string | undefined, cells: Cells): Specimen | null {
  const specimen = specimenOf(section ?? '');
  const test = { name: splitName(cells.name).name, unit: cells.unit ?? '' };
  return specimen === 'blood' ? null : specimenFor(test, { specimen }).specimen;
}

function add(
  history: History,
  cells: Cells,
  row: Row,
  columns: Columns,
  origin: Origin,
  isDated = true,
) {
  const section = textIn(row, columns.section) || origin.section;
  const name = textIn(row, columns.patient);
  const own = {
    ...origin,
    section,
    lab: textIn(row, columns.lab) || origin.lab,
    patient: name
      ? { name: PATIENT_ID.test(name) ? `#${name}` : name, birthDate: null }
      : origin.patient,
  };
  const specimen = specimenOf(textIn(row, columns.specimen)) ?? specimenUnder(section, cells);
  const isOther = NOT_LAB.test(fold(textIn(row, columns.section))) && !identify(cells);
  if (IN_ERROR.test(fold(textIn(row, columns.status)))) history.leaveOut('inError');
  else history.add({ ...cells, specimen }, isDated ? own : undefined, isOther ? false : undefined);
}

/** The heading in a row that holds nothing else. */
function headingIn(row: Row): string | undefined {
  const [only, other] = row.filter((cell) => cell !== '');
  return other === undefined && typeof only === 'string' && !isTest(only) ? only : undefined;
}

const readList: Reader = (table, sheet, history) => {
  const columns = columnsOf(table.header, table.rows, indexesOf(table));
  // A tab or a title may name the one test of a table.
  const title = [...table.above.flat().reverse(), sheet.section ?? ''].map(String).find(isTest);
  if (!columns.name && !title) return;
  // With no header, only a test or a unit tells results from a list of medicines.
  const hasTests = table.rows.some((row) => row.some(isTest));
  if (table.header.length === 0 && !title && !hasTests && !columns.unit) return;
  const [previousDate, previous] = [true, false].map((wanted) =>
    columns.previous?.filter(
      (index) =>
        table.rows.some((row) => !isFigure(row[index] ?? '') && isDate(row[index] ?? '')) ===
        wanted,
    ),
  );
  const { unit: headed } = splitName(textIn(table.header, columns.value));
  // A date that is never repeated down its column holds for the rows under it.
  const dates = table.rows.map((row) => textIn(row, columns.date));
  const isMerged = !dates.some((date, index) => date !== '' && date === dates[index + 1]);
  let { date: dateAbove, section } = sheet;
  let nameAbove = title ?? '';

  table.rows.forEach((row, index) => {
    const heading = headingIn(row);
    if (heading && isDate(heading)) dateAbove = heading;
    else if (heading) section = heading;
    const date = dates[index] || (isMerged ? dateAbove : '');
    dateAbove = dates[index] || dateAbove;
    const kind = textIn(row, columns.section);
    const unnamed = NOT_LAB.test(fold(kind)) ? kind : dates[index] ? nameAbove : '';
    const name = textIn(row, columns.name) || unnamed;
    nameAbove = name;
    if (heading || !name) return;
    const details = detailsIn(row, columns);
    const cells = { ...details, name, unit: details.unit || headed };
    const isDated = date !== '' || dates.every((other) => other === '');
    add(history, cells, row, columns, { ...sheet, section, date }, isDated);
    const earlier = { ...sheet, section, date: textIn(row, previousDate) };
    const value = cellIn(row, previous);
    if (value !== '')
      add(history, { ...cells, value, mark: '' }, row, columns, earlier, earlier.date !== '');
  });
};

const readDatesAcross: Reader = (table, sheet, history) => {
  const { header, rows } = table;
  const indexes = indexesOf(table);
  const titles = indexes.map((index) => table.titles[index] || (header[index] ?? ''));
  const starts = indexes.filter((index) => isDate(header[index] ?? ''));
  // The columns between two dates are the first one's. The last date has as many as the one before.
  const visits = starts.map((start, nth) => {
    const end = starts[nth + 1] ?? start + (nth > 0 ? start - (starts[nth - 1] ?? 0) : 1);
    const own = indexes.slice(start, end);
    const columns = titledColumns(titles, own);
    return {
      own,
      columns: { ...columns, value: columns.value ?? [start] },
      date: String(header[start]),
      lab: '',
    };
  });
  const taken = new Set(visits.flatMap(({ own }) => own));
  const shared = columnsOf(
    titles,
    rows,
    indexes.filter((index) => !taken.has(index)),
  );
  let { section } = sheet;

  for (const row of rows) {
    const name = textIn(row, shared.name);
    section = headingIn(row) ?? section;
    if (name === '' || headingIn(row)) continue;
    for (const visit of visits) {
      const columns = { ...shared, ...visit.columns };
      if (roleOf(name) === 'lab') visit.lab = textIn(row, columns.value);
      const origin = { ...sheet, section, date: visit.date, lab: visit.lab || sheet.lab };
      if (!roleOf(name)) add(history, { ...detailsIn(row, columns), name }, row, columns, origin);
    }
  }
};

/** The role of a column such as "Glucose unit" or "Flag", which describes the test to its left. */
function companionRole(title: string, test: string) {
  const { name } = splitName(test);
  const role = roleOf(title.startsWith(name) ? title.slice(name.length) : title);
  return role && /^(?:unit|flag|status|range|low|high|comparator)$/.test(role) ? role : null;
}

const readDatesDown: Reader = (table, sheet, history) => {
  const { header, rows } = table;
  const indexes = indexesOf(table);
  const { date, lab, patient } = columnsOf(
    header,
    rows,
    indexes.filter((index) => !isTest(header[index] ?? '')),
  );
  const tests: { name: string; index: number; columns: Columns; section?: string }[] = [];
  let group: string | undefined;
  for (const index of indexes) {
    const [name, last] = [String(header[index] ?? ''), tests.at(-1)];
    const role = last && companionRole(name, last.name);
    group = String(table.above.at(-1)?.[index] ?? '') || group;
    if (role) last.columns[role] = [index];
    else if (name !== '' && !roleOf(name) && !date?.includes(index))
      tests.push({ name, index, columns: { value: [index], lab, patient }, section: group });
  }
  // Rows such as "Units" and "Range" describe each column, and "Average" sums it up.
  const labelOf = (row: Row) => roleOf(textIn(row, date) || row[0]);
  const labelled = (role: string) => rows.find((row) => labelOf(row) === role) ?? [];
  const unlabelled = rows
    .slice(0, 2)
    .find((row) => !textIn(row, date) && !row.some(isFigure) && !labelOf(row));
  const units = unlabelled ?? labelled('unit');
  const [ranges, lows, highs] = ['range', 'low', 'high'].map((role) =>
    // Under the results, "Min" and "Max" are theirs and not a range.
    role === 'range' || rows.indexOf(labelled(role)) < 4 ? labelled(role) : [],
  );

  for (const row of rows.filter((each) => each !== units && !labelOf(each))) {
    const origin = { ...sheet, date: textIn(row, date) };
    for (const { name, index, columns, section = sheet.section } of tests) {
      const own = detailsIn(row, columns);
      const cells = {
        ...own,
        name,
        unit: own.unit || textIn(units, [index]).replace(/^\((.*)\)$|^[-–—]$/, '$1'),
        range: own.range || textIn(ranges ?? [], [index]),
        low: own.low === '' ? cellIn(lows ?? [], [index]) : own.low,
        high: own.high === '' ? cellIn(highs ?? [], [index]) : own.high,
      };
      add(history, cells, row, columns, { ...origin, section }, /\d/.test(origin.date));
    }
  }
};

export const READERS: Record<Shape, Reader> = {
  list: readList,
  'dates across': readDatesAcross,
  'dates down': readDatesDown,
};
