import { recogniseUnit } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import type { Calendar } from './collection-date';
import { resultsOfRow } from './earlier';
import { apart } from './lines';
import { beginsAsKnown, isKnown } from './names';
import { type LabelledRange, ownLinesBelow, rangesFor, referenceWords } from './ranges';
import type { Result } from './results';
import type { Row } from './rows';
import { byCell, isNumeric, isRange, type Token } from './tokens';
import { CITATION, DESCRIBED, QUOTIENT } from './vocabulary';
import { nameInGroup } from './wrapped-names';

/** A result with all that was found for it, and how much of that says it is a lab value. */
export interface Finding {
  row: Row;
  result: Result;
  name: string;
  value: Token;
  unit?: Token;
  ranges: LabelledRange[];
  evidence: number;
}

const ENOUGH = 2.5;
/** Below this, the user is asked whether it is a result at all. */
export const CONVINCING = 3.5;
const STRONG = 4.5;

const isUnit = ({ kind }: Token) => kind === 'unit';

/** The unit may also stand in the name, after the range, or on a line of its own. */
function unitFor(row: Row, result: Result, ranges: LabelledRange[]): Token | undefined {
  const isClose = ({ line }: Token) =>
    Math.abs(line.y - row.line.y) < line.size || /^(units?|unidad(es)?)\s*:/.test(line.plain);
  const [next, ...further] = ownLinesBelow(row).slice(0, 3);
  const isUnder = (token: Token) =>
    token.after === 'cell' &&
    (token.line.text[token.from - 1] === '(' ||
      [...result.value, ...result.beside].some((own) => apart(own, token) < 0));
  const wrapped =
    next?.tokens.length === 1
      ? next.tokens
      : [next, ...further].flatMap((line) => line?.tokens.filter(isUnder) ?? []);
  // "A/G" after a value repeats the ratio's name, and is no unit.
  const isEcho = result.unit && row.name.flat().some(({ plain }) => plain === result.unit?.plain);
  if (isEcho && !recogniseUnit(result.unit?.plain ?? '')) return undefined;
  // "Ratio" may be the wrapped end of the name.
  const isOwn = (token: Token) => isUnit(token) && !row.name.flat().includes(token);
  return (
    result.unit ??
    ranges.find(({ unit }) => unit)?.unit ??
    row.name
      .flat()
      .slice(1)
      .findLast((token) => isUnit(token) && recogniseUnit(token.plain)?.label) ??
    [...row.above, ...row.below].flatMap(({ tokens }) => tokens.filter(isOwn)).find(isClose) ??
    wrapped.find(isOwn)
  );
}

/** Words that run on after a value, as in a sentence. */
function wordsAfter({ beside }: Result, value: Token): number {
  const later = beside.filter(({ from }) => from > value.from);
  const end = later.findIndex(({ after, kind }) => after === 'cell' || /range|limit/.test(kind));
  return later.slice(0, end < 0 ? undefined : end).filter(({ kind }) => kind === 'word').length;
}

/** A row of nothing but numbers or ranges, more than its table has columns for, is a scale. */
function isScale({ value, beside, unit }: Result, row: Row): boolean {
  const { columns } = row;
  if (columns.some(({ date }) => date)) return false;
  const cells = [...value, ...beside].filter((token) => isNumeric(token) && token.after === 'cell');
  return cells.every(isRange)
    ? cells.length > 2 && !(unit && value.every((token) => fitsHeader(row, token)))
    : !unit && cells.length > Math.max(3, columns.length);
}

/** Whether a row has the shape of its page's table. Justified prose falls into cells too. */
const fitsHeader = ({ columns, line, isInNotes }: Row, value: Token) =>
  !isInNotes &&
  byCell(line.tokens).length <= columns.length &&
  columns.some((title) => title.line.page === line.page && apart(title, value) < 0);

function weigh({ row, result, name, value, unit, ranges }: Finding): number {
  const isSetOff = value.after === 'cell' || value.after === 'colon';
  const isLabelled = result.beside.some(({ kind }) => kind === 'result label');
  const isApart = Math.abs((row.name.at(-1)?.[0]?.line.y ?? 0) - row.line.y) > 1.5 * row.line.size;
  const hasRange = ranges.length > 0;
  const isTest = isKnown(name);
  const isAcrossTable =
    row.columns.some(({ line }) => line.text.includes('\t')) && !row.line.text.includes('\t');
  const leadIn = row.tail[row.tail.indexOf(value) - 1];
  const signs: [holds: boolean, weight: number][] = result.isNumber
    ? [
        [isTest || beginsAsKnown(name), isTest ? 2 : 1],
        [
          unit !== undefined,
          unit?.kind === 'unit' && /[/%]|^(f|p|se|cu|mm.)/.test(unit.plain) ? 2 : 1,
        ],
        [!unit && !isTest && value.kind === 'number' && QUOTIENT.test(fold(name)), 1],
        [hasRange, 2],
        // Under the name of its test, a number needs nothing else.
        [result.isInColumn, result.date && row.columns.length === 0 ? 3 : 1.5],
        [isSetOff, 0.5],
        [row.isInNotes && !(hasRange && isSetOff && (unit || isTest)), -2.5],
        [
          value.kind === 'limit' && !hasRange && !(result.isInColumn && result.unit),
          isSetOff ? -1 : -2,
        ],
        // Limits with no unit are the cells of a table of goals or risks.
        [
          value.kind === 'limit' && !unit && ((row.isInNotes && hasRange) || !isTest),
          row.isInNotes ? -6 : -2,
        ],
        // A note runs across a table's columns, or leads up to its number in words.
        [isAcrossTable && (!isSetOff || (value.kind === 'limit' && !isTest)), -3],
        [!isSetOff && leadIn?.kind === 'word' && !hasRange, -2],
        [wordsAfter(result, value) > (unit ? 2 : 0), hasRange && isSetOff ? -1 : -2.5],
        [!(isSetOff && hasRange) && /^\p{Ll}{2}/u.test(name) && !beginsAsKnown(name), -3],
        [isApart && !isLabelled && !hasRange, -1.5],
        [isScale(result, row) || (!unit && CITATION.test(row.line.plain)), -8],
        [unit?.kind !== 'unit' && /^\d{7}|^0\d{2}/.test(value.plain), -3],
      ]
    : [
        [value.kind !== 'word', 2],
        [isTest || (!isSetOff && DESCRIBED.test(fold(name))), 0.5],
        [isSetOff, 0.5],
        [result.isInColumn, 0.5],
        [fitsHeader(row, value) && referenceWords(row, result).length > 0, 1.5],
        [row.isInNotes, -1.5],
      ];
  return signs.reduce((sum, [holds, weight]) => (holds ? sum + weight : sum), 0);
}

const near = (size: number, x = 0, y = Infinity) => Math.abs(x - y) < size;
const rightOf = ({ result }: Finding) => result.value.at(-1)?.right ?? 0;

/** Whether two results stand in one table: names in one column, values in another. */
function linesUp(a: Finding, b: Finding): boolean {
  const { size } = a.row.line;
  const [one, other] = [a.value, b.value];
  if (!near(size, a.row.name[0]?.[0]?.left, b.row.name[0]?.[0]?.left)) return false;
  if (one.after !== 'cell') return other.after === one.after && !a.row.isInNotes;
  return (
    near(size, one.left, other.left) ||
    near(size, rightOf(a), rightOf(b)) ||
    near(size, (one.left + rightOf(a)) / 2, (other.left + rightOf(b)) / 2)
  );
}

/** Any words may be a result, but only among others on their page. */
const vouches = (other: Finding, { value, row }: Finding) =>
  value.kind === 'word'
    ? other.evidence > ENOUGH &&
      other.value.kind !== 'word' &&
      other.row.line.page === row.line.page
    : other.evidence >= STRONG;

/** Keeps the rows that are results, and leaves out addresses, guidance tables and prose. */
export function findingsOf(rows: Row[], calendar: Calendar): Finding[] {
  const rangesByName = new Map<Token[] | undefined, LabelledRange[]>();
  const findings = rows.flatMap((row) =>
    resultsOfRow(row, calendar).flatMap((result) => {
      const [value] = result.value;
      if (!value || row.name.length === 0) return [];
      const own = rangesFor(row, result);
      // A range that stands over a test's history holds for each of its rows.
      const isHistory = own.length === 0 && row.line.tokens[0]?.kind === 'date';
      const ranges = isHistory ? (rangesByName.get(row.name[0]) ?? []) : own;
      rangesByName.set(row.name[0], ranges);
      const unit = result.isNumber ? unitFor(row, result, ranges) : result.unit;
      const found = { row, result, value, ranges, unit, name: nameInGroup(row), evidence: 0 };
      found.evidence = weigh(found);
      return found;
    }),
  );
  return findings
    .map((finding, index) => {
      const isInTable = findings
        .slice(Math.max(0, index - 20), index + 20)
        .some((other) => other !== finding && vouches(other, finding) && linesUp(finding, other));
      return isInTable ? { ...finding, evidence: finding.evidence + 1.5 } : finding;
    })
    .filter(({ evidence }) => evidence >= ENOUGH);
}
