import { identify } from '@govproc/core/analytes';
import { meaningOfMark } from '@govproc/core/studies';
import { type Column, columnOf } from './columns';
import { describedParts, describedTest } from './descriptions';
import type { Entry } from './entries';
import type { Finding } from './evidence';
import { apart, textIn } from './lines';
import { marksOf } from './marks';
import { canNameTest, isKnown, nameOf } from './names';
import type { ParsedLine } from './panels';
import { canBeValue } from './results';
import { isGauge, isMeasured, type Row } from './rows';
import { byCell, isNumeric, textOf, type Token } from './tokens';

const MOST_NAMED = 50;
const MOST_PARTS = 8;
/** Within this many type sizes under a row, a line may be its rest, or the next row. */
const NEAR = 2.6;

const testOf = (name: string) => identify({ name }) ?? name;
const isWarning = ({ kind, plain }: Token) =>
  kind === 'mark' && !/^[abn#]$/.test(plain) && meaningOfMark(plain) !== 'normal';

/** The tokens that a result took as its name, value or range. */
function tokensTaken({ row, result, ranges }: Finding): Token[] {
  const inRanges = ranges.flatMap(({ range, label }) => [
    ...label,
    // A range may have been joined from a minimum and a maximum.
    ...row.tail.filter(
      ({ from }) => range.line === row.line && from >= range.from && from < range.to,
    ),
  ]);
  return [...row.name.flat(), ...result.value, ...inRanges];
}

/** The numbers and marks in cells that hold nothing but a result. */
function resultsAmong(tokens: Token[], isAboutResults: boolean): Token[] {
  const isPart = (token: Token) => canBeValue(token) || /^(?:mark|unit|date)$/.test(token.kind);
  return byCell(tokens)
    .filter((cell) => cell[0]?.after === 'cell' && cell.every(isPart))
    .flatMap((cell) => {
      // A lab's number for its site begins with a zero. A limit alone is most often a range.
      const numbers = cell.filter(
        ({ kind, plain }) => kind === 'number' && !/^0\d|^\d{7}/.test(plain),
      );
      const marks = cell.some(({ kind }) => kind === 'limit') ? [] : cell.filter(isWarning);
      const isMarked = numbers.length > 0 && marks.length > 0;
      return isAboutResults || isMarked ? [...numbers, ...marks] : [];
    });
}

/** Whether a token stands under the title of a column that holds no results. */
function isAside(token: Token, columns: Column[]): boolean {
  const column = columnOf(columns, token);
  const roles = token.kind === 'mark' ? /other|range/ : /other|range|change|low|high|unit/;
  return !!column && roles.test(column.role) && apart(column, token) < 0;
}

/** Where a line stands: its row, a result read on it, and the result just over it. */
interface Place {
  line: ParsedLine;
  row?: Row;
  own?: Finding;
  above?: Finding;
}

/** The parts of an entry that look like results, and the test that they would belong to. */
function resultLike({ name: tokens, tail }: Entry, { line, row, own, above }: Place) {
  const name = nameOf(tokens);
  const isDated = line.tokens[0]?.kind === 'date' && !line.tokens[0].plain.includes(':');
  const isBare = line.tokens.every(({ kind }) => !/word|label/.test(kind)) && !isKnown(name);
  const hasMeasure = (isBare || name !== '') && !!row?.results.some(isMeasured);
  const isAboutResults = !!own || isKnown(name) || hasMeasure || (isBare && (isDated || !!above));
  const isInWords = !own && (isKnown(name) || (!!above && canNameTest(name)));
  const parts = [
    ...(isInWords ? tail.filter(({ kind, after }) => kind === 'finding' && after === 'cell') : []),
    ...resultsAmong(isBare ? line.tokens : tail, isAboutResults),
  ].filter((token) => !isAside(token, (row ?? above?.row)?.columns ?? []));
  const test = isBare ? (isDated ? '' : (own ?? above)?.name) : (own?.name ?? name);
  return { test, parts };
}

/**
 * What looks like a result and was not read as one, by its test or else by its text. This knows no
 * layout: it takes away all that the results account for, and looks at what is left.
 */
export function unreadText(lines: ParsedLine[], rows: Row[], findings: Finding[]): string[] {
  const marks = new Map(findings.map((finding) => [finding, marksOf(finding, []).tokens]));
  const taken = new Set([...findings.flatMap(tokensTaken), ...[...marks.values()].flat()]);
  const marked = new Set([...marks].flatMap(([{ name }, own]) => (own[0] ? testOf(name) : [])));
  const found = new Set(findings.map(({ name }) => testOf(name)));
  const read = new Set(findings.map(({ value }) => value.plain));
  const rowOn = new Map(rows.map((row) => [row.line, row]));
  const findingOn = new Map(findings.map((finding) => [finding.value.line, finding]));
  const isCell = (token: Token) =>
    token.after === 'cell' && (token.kind === 'unit' || isNumeric(token));
  const headers = new Set(rows.flatMap(({ columns }) => columns.map(({ line }) => line)));
  const isFree = (line: ParsedLine) =>
    !headers.has(line) && !line.tokens.some((token) => taken.has(token));
  const unread = new Map<string, Set<string>>();
  const report = (name: string, left: Token[] = []) =>
    unread.set(name, new Set([...(unread.get(name) ?? []), ...left.map(textIn)]));
  let last: Finding | undefined;

  for (const [index, line] of lines.entries()) {
    const [row, own] = [rowOn.get(line), findingOn.get(line)];
    last = own ?? last;
    if (row?.isInNotes && !own) continue;
    const following = lines.slice(index + 1, index + 1 + MOST_PARTS);
    const end = following.findIndex((next) => !isFree(next));
    const under = following.slice(0, end < 0 ? undefined : end);
    const described = isFree(line) && describedTest(line, under.slice(0, 3), last ?? findings[0]);
    if (described && !found.has(testOf(described)))
      report(described, line.text.includes('\t') ? [] : describedParts(under));
    const drop = last?.row.line.page === line.page ? line.y - last.row.line.y : Infinity;
    const above = drop < NEAR * line.size && !isGauge(line) ? last : undefined;
    for (const entry of line.entries) {
      const { test, parts } = resultLike(entry, { line, row, own, above });
      const left = parts.filter((token) => !taken.has(token));
      const name = nameOf(entry.name);
      const isMissing =
        isKnown(name) && !found.has(testOf(name)) && !entry.name.some((token) => taken.has(token));
      // A summary repeats results that were read elsewhere.
      const isRepeat =
        !own &&
        found.has(testOf(name)) &&
        left.every(({ kind, plain }) => kind === 'mark' || read.has(plain));
      const isSameMark = !own && left.every(isWarning) && marked.has(testOf(test ?? ''));
      if (left.length > 0 && !isRepeat && !isSameMark)
        report(test || textOf(line.tokens), test ? left : []);
      else if (isMissing && entry.tail.some(isCell)) report(name);
    }
  }
  return [...unread]
    .slice(0, MOST_NAMED)
    .map(([name, left]) => (left.size > 0 ? `${name} (${[...left].join(' ')})` : name));
}
