import { identify } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import { best, type Word } from '../pages/word';
import {
  collectionDate,
  findDates,
  ONE_VISIT_MS,
  orderOf,
  possibleDays,
  type PrintedDate,
} from './collection-date';
import type { Calendar } from './columns';
import { CONVINCING, type Finding, findingsOf } from './evidence';
import { labNameOf } from './lab-name';
import { type Line, linesOf } from './lines';
import { isKnown, nameOf } from './names';
import { gatherNeighbours } from './neighbours';
import { commonMark } from './numbers';
import { inReadingOrder, parse, type ParsedLine } from './panels';
import { patientOf } from './patient';
import { rowsOf } from './rows';
import { numbersIn, type ReadValue, valueOf } from './values';
import { unwrapCells } from './wrapped-cells';

const isDose = (unit = '') => /^([mµμ]?g|iu|ui)$/.test(unit);

/** Reports repeat results in summaries and comments. The first printing with a range is kept. */
function withoutRepeats(values: ReadValue[]): ReadValue[] {
  const hasRange = ({ refLow, refHigh }: ReadValue) => Number((refLow ?? refHigh) !== null);
  const seen = new Set<string>();
  const kept = values
    .toSorted((a, b) => hasRange(b) - hasRange(a))
    .filter((value) => {
      const result = `${value.value ?? `${value.text} ${value.section}`} ${fold(value.unit)}`;
      const names = [fold(value.name).replace(/[^a-z\d%#]/g, ''), identify(value)?.key];
      const keys = names.filter(Boolean).map((name) => `${name} ${result}`);
      const isRepeat = keys.some((key) => seen.has(key));
      keys.forEach((key) => seen.add(key));
      return !isRepeat;
    });
  const keep = new Set(kept);
  return values.filter((value) => keep.has(value));
}

/** Where most rows carry a date, the latest is the study's, and much older rows are history. */
function latestVisit(findings: Finding[], { datesOn, timeOf }: Calendar) {
  const dates = findings.map(({ row, result }) => {
    const token = result.beside.find(({ kind }) => kind === 'date');
    const hasEarlierResult = result.hasRival || row.columns.some(({ role }) => role === 'previous');
    return datesOn(row.line).find(
      ({ from, kind }) => from === token?.from && kind !== 'other' && !hasEarlierResult,
    );
  });
  const known = dates.filter((date) => date !== undefined);
  const rowDate = known.length > findings.length / 2 ? best(known, timeOf) : undefined;
  const isCurrent = (date?: PrintedDate) =>
    !date || !rowDate || timeOf(rowDate) - timeOf(date) <= ONE_VISIT_MS;
  return { rowDate, findings: findings.filter((_, index) => isCurrent(dates[index])) };
}

function testsWithoutResult(lines: ParsedLine[], findings: Finding[]): string[] {
  const used = new Set(findings.flatMap(({ row }) => row.name));
  return lines
    .flatMap(({ words, entries }) => (words[0]?.confidence ? entries : []))
    .filter(
      ({ name, tail }) =>
        !used.has(name) && tail.some(({ kind, after }) => after === 'cell' && kind === 'unit'),
    )
    .map(({ name }) => nameOf(name))
    .filter(isKnown);
}

/** Reads a report from the words on its pages, whether they came from a PDF or from OCR. */
export function readLayout(pages: Word[][]) {
  const byPage = pages.map((words, index) => unwrapCells(linesOf(words, index + 1)).map(parse));
  const lines = byPage.flat();
  const dates = findDates(lines);
  const order = orderOf(dates);
  const dated = new Map<Line, PrintedDate[]>(dates.map(({ line }) => [line, []]));
  for (const date of dates) dated.get(date.line)?.push(date);
  const calendar: Calendar = {
    datesOn: (line) => dated.get(line) ?? [],
    timeOf: (date) => Date.parse(possibleDays(date, order)[0] ?? ''),
  };

  const ordered = byPage.flatMap(inReadingOrder);
  const rows = rowsOf(ordered, calendar);
  gatherNeighbours(rows);
  const found = findingsOf(rows);
  // An invoice or a timetable has names and numbers too, but no test and no range with a unit.
  const isReport = found.some(
    ({ name, unit, ranges, evidence, result, value }) =>
      (isKnown(name) && !isDose(unit?.plain) && (evidence >= CONVINCING || !result.isNumber)) ||
      (unit?.kind === 'unit' && (ranges.length > 0 || result.isInColumn)) ||
      /negativ|positiv|reactiv|detect/.test(value.plain),
  );
  const { findings, rowDate } = latestVisit(isReport ? found : [], calendar);

  const numbers = findings.flatMap(({ value, ranges }) =>
    [value, ...ranges.map(({ range }) => range)].flatMap(numbersIn),
  );
  const habits = { patient: patientOf(lines), mark: commonMark(numbers) };
  const first = findings[0]?.row;
  const heading = first?.columns.find(({ role }) => role === 'result')?.date ?? rowDate;
  return {
    ...collectionDate(dates, order, heading),
    lab: labNameOf(lines, first?.line),
    unreadTests: testsWithoutResult(ordered, findings),
    values: withoutRepeats(findings.map((finding) => valueOf(finding, habits))),
  };
}
