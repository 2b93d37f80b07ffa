import { fold } from '@govproc/core/language';
import { best } from '../pages/word';
import type { Calendar } from './collection-date';
import { type Column, columnOf } from './columns';
import { apart } from './lines';
import { canNameTest, isKnown } from './names';
import type { ParsedLine } from './panels';
import { canBeValue, wordsOfResult } from './results';
import type { Row } from './rows';
import { NO_SETTING, type Setting, settingAfter } from './setting';
import { clearBlanks } from './table-entries';
import { byCell, isRange, type Token } from './tokens';
import { fullName } from './wrapped-names';

/** A column that is headed by a test. */
interface Head extends Column {
  name: Token[][];
  /** Its unit and range. */
  details: Token[];
}

const MOST_HEADER_LINES = 8;
/** "Patient: Ann Lee" is over the table, however near. */
const PAPERWORK_FIELD = /[a-z] ?:\s*\w|^(?:patient|paciente)/;
/** Titles of a table that has a test in each row. */
const OF_ROWS = /^(?:result|val[uo]|test|prueba|examen|anal|compon|unit|unidad|ref|rang|flag)/;

const isDetail = (token: Token) => token.kind === 'unit' || isRange(token);
const isValue = (token: Token) => canBeValue(token) || token.kind === 'finding';

/** A line of units or of ranges, over or under the results. */
function givesDetails({ tokens }: ParsedLine): boolean {
  const [, ...cells] = byCell(tokens);
  return cells.length > 0 && cells.every((cell) => cell.some(isDetail) && cell[0]?.kind !== 'word');
}

/** The cells that stand over each other in a header, and the details in the lines that follow. */
function headsOf(header: ParsedLine[], footer: ParsedLine[], datesEnd: number): Head[] {
  const heads: Head[] = [];
  for (const line of [...header, ...footer]) {
    for (const cell of byCell(line.tokens)) {
      const [first] = cell;
      if (!first || first.left < datesEnd) continue;
      const span = { ...first, right: cell.at(-1)?.right ?? first.right };
      let head = heads.find((over) => over.line !== line && apart(over, span) < 0);
      if (!head) heads.push((head = { ...span, role: 'result', name: [], details: [] }));
      const isNamed = head.name.length > 0;
      // "Mg" and "CA 19-9" hold what would elsewhere be a unit and a range.
      const isName = !isNamed && isKnown(fullName([cell]));
      const endsInUnit = cell.length > 1 && cell.at(-1)?.kind === 'unit';
      // "Normal range" ends a test's name, but alone it is the title of a column.
      const endsName = (token: Token) =>
        isDetail(token) || (token.kind === 'range label' && (token !== first || isNamed));
      const split = isName && !endsInUnit ? -1 : cell.findIndex(endsName);
      const name = split < 0 ? cell : cell.slice(0, split);
      if (name.length > 0 && header.includes(line) && head.details.length === 0)
        head.name.push(name);
      if (split >= 0) head.details.push(...cell.slice(split));
    }
  }
  return heads;
}

/** Whether heads name tests, given the first row under them. */
function areTests(heads: Head[], row: Token[]): boolean {
  const names = heads.map(({ name }) => fullName(name));
  const known = names.filter(isKnown).length;
  if (known >= 2 || names.some((name) => OF_ROWS.test(fold(name)))) return known >= 2;
  const isMeasured = ({ name, details }: Head) => canNameTest(fullName(name)) && details.length > 0;
  const findings = row.filter(({ kind }) => kind === 'finding').length;
  return known > 0 || heads.some(isMeasured) || (findings > 1 && findings === heads.length);
}

/** The date that a row begins with, or that follows the number of its visit. */
function openingDate({ tokens: [first, second] }: ParsedLine): Token | undefined {
  const opening = /^\d\d?$/.test(first?.plain ?? '') ? second : first;
  return opening?.kind === 'date' ? opening : undefined;
}

function headerAbove(lines: ParsedLine[], start: number): ParsedLine[] {
  const header: ParsedLine[] = [];
  for (let at = start - 1; header.length < MOST_HEADER_LINES; at--) {
    const [line, under] = [lines[at], lines[at + 1]];
    if (!line || !under || line.page !== under.page) break;
    const gap = (under.y - line.y) / line.size;
    const hasNames = header.some((lower) => !givesDetails(lower) && lower.text.includes('\t'));
    const isTitle =
      !line.text.includes('\t') &&
      (line.tokens[0]?.left ?? 0) < (lines[start]?.tokens[0]?.right ?? 0);
    if (gap > (hasNames ? 1.6 : 4) || (hasNames && (isTitle || PAPERWORK_FIELD.test(line.plain))))
      break;
    header.unshift(line);
  }
  return header;
}

function rowsOn(
  line: ParsedLine,
  tokens: Token[],
  heads: Head[],
  calendar: Calendar,
  setting: Setting,
): Row[] {
  const [date] = calendar.datesOn(line);
  const cells = byCell(tokens).filter(
    ([first]) => first?.kind !== 'date' && (first?.left ?? 0) > (date?.left ?? 0),
  );
  return heads.flatMap((head) => {
    // A mark follows its result, however far, unless it stands right before the next.
    const own = cells.filter((cell, index) => {
      if (cell[0]?.kind === 'unit') return columnOf(heads, cell[0]) === head;
      const next = cells[index + 1]?.[0];
      const leads = next && cell[0] && isValue(next) && apart(cell[0], next) < 0.8 * line.size;
      const value =
        (leads ? next : cell.find(isValue)) ??
        best(
          cells.flat().filter((token) => isValue(token) && token.left < (cell[0]?.right ?? 0)),
          ({ left }) => left,
        );
      return value && columnOf(heads, value) === head;
    });
    const cell = own.find((each) => each.some(isValue)) ?? [];
    const value = cell.find(isValue);
    if (!value || !canNameTest(fullName(head.name))) return [];
    const isNumber = value.kind !== 'finding';
    const result = {
      value: isNumber ? [value] : wordsOfResult(cell),
      isNumber,
      unit: [...own.flat(), ...head.details].find(({ kind }) => kind === 'unit'),
      beside: head.details,
      isInColumn: true,
      hasRival: own.flat().filter(isValue).length > 1,
      date,
    };
    return {
      ...setting,
      line,
      name: head.name,
      tail: own.flat(),
      results: [result],
      above: [],
      below: [],
    };
  });
}

/** The lines that belong to a dated row, where a cell wraps and the others are centred beside it. */
function restsOfRows(lines: ParsedLine[], isDated: (line: ParsedLine) => boolean) {
  const rests = new Map<ParsedLine, ParsedLine[]>();
  lines.forEach((line, index) => {
    const isPart = (token: Token) => isValue(token) || /^(?:mark|unit|date)$/.test(token.kind);
    const isAllParts = line.tokens.every(isPart);
    if (isDated(line) || !(isAllParts || line.tokens.slice(0, 1).some(isValue))) return;
    const dated = lines
      .slice(Math.max(0, index - 2), index + 3)
      .filter((other) => other.page === line.page && isDated(other));
    const own = best(dated, ({ y }) => -Math.abs(y - line.y));
    const reach = isAllParts && line.y > (own?.y ?? 0) ? 1.3 : 0.8;
    if (own && Math.abs(own.y - line.y) < reach * line.size)
      rests.set(own, [...(rests.get(own) ?? []), line]);
  });
  return rests;
}

/** Reads the tables with a test in each column and a date in each row, and gives the other lines. */
export function datesDownIn(all: ParsedLine[], calendar: Calendar) {
  const isDated = (line?: ParsedLine) =>
    !!line && !!openingDate(line) && calendar.datesOn(line).length > 0;
  const rests = restsOfRows(all, isDated);
  const isRest = new Set([...rests.values()].flat());
  const lines = all.filter((line) => line.words.length > 0 && !isRest.has(line));
  const linesOf = (line: ParsedLine) => [line, ...(rests.get(line) ?? [])];
  const tokensOf = (line: ParsedLine) => linesOf(line).flatMap(({ tokens }) => tokens);
  const rows: Row[] = [];
  const used = new Set<ParsedLine>();
  let heads: Head[] = [];
  let setting = NO_SETTING;

  for (let start = 0; start < lines.length; start++) {
    const line = lines[start];
    if (!line) break;
    if (!isDated(line) || !tokensOf(line).some(isValue)) {
      if (!used.has(line)) setting = settingAfter(line, setting);
      continue;
    }
    let end = start + 1;
    while (isDated(lines[end])) end += 1;
    const header = headerAbove(lines, start).filter((above) => !used.has(above));
    const footer = lines.slice(end, end + 2).filter(givesDetails);
    const own = headsOf(header, footer, openingDate(line)?.right ?? 0);
    const isHeaded = areTests(own, tokensOf(line));
    const goesOn = line.page === (rows.at(-1)?.line.page ?? -1) + 1 && own.length < 3;
    // A header that is repeated overleaf may leave out the row of ranges.
    const isRepeat = own.every(
      ({ name }, at) => fullName(name) === fullName(heads[at]?.name ?? []),
    );
    const hasRanges = own.some(({ details }) => details.some(isRange));
    const isSame = isRepeat && !hasRanges && line.page > (rows.at(-1)?.line.page ?? Infinity);
    if (isHeaded && isSame) own.forEach((head, at) => (head.details = heads[at]?.details ?? []));
    heads = isHeaded ? own : goesOn ? heads : [];
    if (heads.length > 0) {
      const dated = lines.slice(start, end);
      for (const each of dated) clearBlanks(each, heads);
      const table = { ...setting, columns: [], isInNotes: false };
      rows.push(...dated.flatMap((each) => rowsOn(each, tokensOf(each), heads, calendar, table)));
      for (const each of [...(isHeaded ? header : []), ...dated.flatMap(linesOf), ...footer])
        used.add(each);
    }
    start = end - 1;
  }
  return { rows, others: all.filter((line) => !used.has(line)) };
}
