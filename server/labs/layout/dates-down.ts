import type { Calendar } from './collection-date';
import { type Column, columnOf } from './columns';
import { apart } from './lines';
import { canNameTest, isKnown } from './names';
import type { ParsedLine } from './panels';
import { canBeValue, unitAfter, wordsOfResult } from './results';
import type { Row } from './rows';
import { NO_SETTING, settingAfter } from './setting';
import { byCell, isRange, type Token } from './tokens';
import { fullName } from './wrapped-names';

/** A column that is headed by a test. */
interface Head extends Column {
  name: Token[][];
  /** Its unit and range. */
  details: Token[];
}

const MOST_HEADER_LINES = 5;

const isDetail = (token: Token) => token.kind === 'unit' || isRange(token);
const isValue = (token: Token) => canBeValue(token) || token.kind === 'finding';

/** A line of units or of ranges, over or under the results. */
function givesDetails({ tokens }: ParsedLine): boolean {
  const [, ...cells] = byCell(tokens);
  return cells.length > 0 && cells.every((cell) => cell.some(isDetail));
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
      // "Mg" and "CA 19-9" hold what would elsewhere be a unit and a range.
      const isName = head.name.length === 0 && isKnown(fullName([cell]));
      const endsInUnit = cell.length > 1 && cell.at(-1)?.kind === 'unit';
      const split = isName && !endsInUnit ? -1 : cell.findIndex(isDetail);
      const name = split < 0 ? cell : cell.slice(0, split);
      if (name.length > 0 && header.includes(line) && head.details.length === 0)
        head.name.push(name);
      if (split >= 0) head.details.push(...cell.slice(split));
    }
  }
  return heads;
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
    if (gap > (hasNames ? 1.6 : 4) || (isTitle && hasNames)) break;
    header.unshift(line);
  }
  return header;
}

function rowsOn(line: ParsedLine, heads: Head[], calendar: Calendar, setting = NO_SETTING): Row[] {
  const [date] = calendar.datesOn(line);
  const placed = line.tokens
    .filter(isValue)
    .map((value) => ({ value, head: columnOf(heads, value) }));
  return heads.flatMap((head) => {
    const value = placed.find((each) => each.head === head)?.value;
    if (!value || !canNameTest(fullName(head.name))) return [];
    const cell = byCell(line.tokens).find((tokens) => tokens.includes(value)) ?? [];
    const isNumber = value.kind !== 'finding';
    const next = line.tokens[line.tokens.indexOf(cell.at(-1) ?? value) + 1];
    const isMarkApart = next?.kind === 'mark' && apart(next, value) < 2 * line.size;
    const result = {
      value: isNumber ? [value] : wordsOfResult(cell),
      isNumber,
      unit: unitAfter(cell, value) ?? head.details.find(({ kind }) => kind === 'unit'),
      beside: head.details,
      isInColumn: true,
      hasRival: false,
      date,
    };
    const tail = isMarkApart ? [...cell, next] : cell;
    return { ...setting, line, name: head.name, tail, results: [result], above: [], below: [] };
  });
}

/** Reads the tables with a test in each column and a date in each row, and gives the other lines. */
export function datesDownIn(all: ParsedLine[], calendar: Calendar) {
  // What wraps under a date or a result does not end the table.
  const lines = all.filter(
    ({ tokens }) =>
      !tokens.every(
        ({ kind, plain }) => kind === 'mark' || (kind === 'date' && plain.includes(':')),
      ),
  );
  const isDated = (line?: ParsedLine) =>
    line?.tokens[0]?.kind === 'date' &&
    calendar.datesOn(line).length > 0 &&
    line.tokens.some(isValue);
  const rows: Row[] = [];
  const used = new Set<ParsedLine>();
  let heads: Head[] = [];
  let setting = NO_SETTING;

  for (let start = 0; start < lines.length; start++) {
    const line = lines[start];
    if (!line) break;
    if (!isDated(line)) {
      if (!used.has(line)) setting = settingAfter(line, setting);
      continue;
    }
    let end = start + 1;
    while (isDated(lines[end])) end += 1;
    const header = headerAbove(lines, start).filter((above) => !used.has(above));
    const footer = lines.slice(end, end + 2).filter(givesDetails);
    const own = headsOf(header, footer, line.tokens[0]?.right ?? 0);
    const tests = own.filter(({ name }) => isKnown(fullName(name)));
    const isHeaded = tests.length >= Math.min(2, own.length) && tests.length > 0;
    const goesOn = line.page === (rows.at(-1)?.line.page ?? -1) + 1 && own.length < 3;
    heads = isHeaded ? own : goesOn ? heads : [];
    if (heads.length > 0) {
      const dated = lines.slice(start, end);
      const table = { ...setting, columns: [], isInNotes: false };
      rows.push(...dated.flatMap((each) => rowsOn(each, heads, calendar, table)));
      for (const each of [...(isHeaded ? header : []), ...dated, ...footer]) used.add(each);
    }
    start = end - 1;
  }
  return { rows, others: all.filter((line) => !used.has(line)) };
}
