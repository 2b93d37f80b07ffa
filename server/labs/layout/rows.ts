import type { Calendar } from './collection-date';
import { columnOf, headerAt } from './columns';
import { earlierInColumns, listsEarlier } from './earlier';
import type { Entry } from './entries';
import { lineOf, wordsIn } from './lines';
import { canNameTest, isKnown, isMethod, nameOf } from './names';
import { parse, type ParsedLine } from './panels';
import { columnsFor, type Result, resultsIn } from './results';
import {
  NO_SETTING,
  type Setting,
  settingAfter,
  settingFrom,
  settingUnder,
  specimenBeside,
  specimenUnder,
} from './setting';
import { entriesUnder, groupCell } from './table-entries';
import { isRange, textOf, type Token } from './tokens';

/** A line, or part of one, that has a result. */
export interface Row extends Setting {
  line: ParsedLine;
  /** One run of tokens for each line that the name takes. Empty when it is on another line. */
  name: Token[][];
  /** What is printed after the name. */
  tail: Token[];
  /** The current ones first. */
  results: Result[];
  /** The line over it, if that has no result. */
  before?: ParsedLine;
  /** Lines without a result, between this row and its neighbours. */
  above: ParsedLine[];
  below: ParsedLine[];
}

export const isMeasured = ({ value: [value], unit, beside }: Result) =>
  value?.kind === 'number' &&
  value.after === 'cell' &&
  unit?.kind === 'unit' &&
  beside.some(isRange);

function resultsOf(
  { name, tail }: Entry,
  { columns }: Setting,
  calendar: Calendar,
  above?: ParsedLine,
): Result[] {
  if (tail.length === 0) return [];
  const own = columnsFor(tail, columns);
  const results = [...resultsIn(tail, own), ...earlierInColumns(tail, own, calendar)];
  if (results.length === 0) return [];
  const printed = nameOf(name);
  if (name[0] && !isMethod(printed)) {
    const isInRangeColumn = columnOf(columns, name[0])?.role === 'range' && !isKnown(printed);
    const hasNameColumn = columns.some(({ role }) => role === 'name');
    return canNameTest(printed, results.some(isMeasured)) && !(isInRangeColumn && hasNameColumn)
      ? results
      : [];
  }
  // With no name beside it, a limit or a word is more often part of a range than a result.
  const label = above?.tokens.length === 1 ? above.tokens : [];
  const isLabelled = [...label, ...tail].some(({ kind }) => kind === 'result label');
  return results.filter(
    ({ value: [value], isInColumn }) =>
      isLabelled ||
      (value?.after !== 'space' &&
        // The number of a footnote, wrapped from the name above.
        !/^0\d$/.test(value?.plain ?? '') &&
        // A limit with words after it is the range of the row above.
        !(value?.kind === 'limit' && tail.some(({ kind }) => kind === 'word') && !name[0]) &&
        (value?.kind === 'number' || (isInColumn && value?.kind !== 'word'))),
  );
}

/** The two numbers at the ends of a bar that a result sits on. */
export const isGauge = ({ tokens }: ParsedLine) =>
  tokens.length === 2 && tokens.every(({ kind, after }) => kind === 'number' && after === 'cell');

export const titlesResults = ({ tokens }: ParsedLine) =>
  tokens.some(({ after, plain }) => after === 'cell' && /^(?:result|val[uo])/.test(plain));

export function rowsOf(lines: ParsedLine[], calendar: Calendar): Row[] {
  const rows: Row[] = [];
  let setting = NO_SETTING;
  let loose: ParsedLine[] = [];
  let resumeAt = 0;

  lines.forEach((line, index) => {
    if (index < resumeAt) return;
    const before = lines[index - 1];
    const header = headerAt(lines, index, calendar);
    // The name over a table may have been left at the foot of the page before.
    if (before?.page !== line.page || before.y > line.y)
      loose = titlesResults(line) || line.tokens[0]?.kind === 'range label' ? loose.slice(-2) : [];
    if (header) {
      const namesSection = !header.columns.some(({ role }) => role === 'name');
      const isUsed = rows.at(-1)?.columns === setting.columns;
      setting = settingUnder(header.columns, line, setting, isUsed);
      resumeAt = index + header.length;
      // A table of one row may have the name of its test over the header.
      loose = namesSection ? loose.slice(-2) : [];
      return;
    }
    const count = rows.length;
    const group = groupCell(setting.columns, line);
    if (group)
      setting = settingAfter(
        parse(lineOf([...new Set(group.flatMap(wordsIn))], line.page)),
        setting,
      );
    line.entries = entriesUnder(setting.columns, line);
    const isScale = isGauge(line) && rows.at(-1)?.line === before && setting.columns.length === 0;
    const previous = rows.at(-1);
    const isListed = listsEarlier(line, loose, previous?.below === loose ? previous : undefined);
    for (const entry of isScale || isListed ? [] : line.entries) {
      const results = resultsOf(entry, setting, calendar, before);
      if (results.length === 0) continue;
      const name = entry.name.length === 0 || isMethod(nameOf(entry.name)) ? [] : [entry.name];
      if (results.some(isMeasured)) setting = { ...setting, isInNotes: false };
      const unit = results.find(({ isNumber }) => isNumber)?.unit;
      if (unit) setting = settingFrom({ name: nameOf(entry.name), unit: textOf([unit]) }, setting);
      const above = loose;
      loose = [];
      rows.push({
        ...setting,
        ...(line.entries.length === 1 &&
          specimenBeside(line.tokens, [...entry.name, ...results.flatMap(({ value }) => value)])),
        line,
        name,
        tail: entry.tail,
        results,
        before: above.at(-1),
        above,
        below: loose,
      });
    }
    if (rows.length > count) return;
    const last = loose.every(({ text }) => isMethod(text)) ? previous : undefined;
    const own = last?.below === loose && specimenUnder(last.line, line);
    loose.push(line);
    if (last && own) Object.assign(last, own);
    else setting = settingAfter(line, setting);
  });
  return rows;
}
