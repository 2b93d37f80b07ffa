import type { PrintedDate } from './collection-date';
import { type Column, columnOf, isAside, type Role } from './columns';
import { apart, plainIn } from './lines';
import { byCell, isNumeric, isRange, type Token } from './tokens';
import { EARLIER_RESULT } from './vocabulary';

/** One result on a line, with the tokens that describe it. */
export interface Result {
  /** A number or a limit, or the tokens of a result in words. */
  value: Token[];
  isNumber: boolean;
  unit?: Token;
  /** What is printed beside it: its marks, its ranges and their labels. */
  beside: Token[];
  isInColumn: boolean;
  /** Another number on the line could as well be the result. */
  hasRival: boolean;
  /** From an earlier visit, and shown for comparison. */
  isEarlier?: boolean;
  /** The date over or beside it. */
  date?: PrintedDate;
}

/** The column that each token of a row stands under. */
export type Places = Map<Token, Column | undefined>;

const NUMBER_ROLES: Role[] = ['result', 'previous', 'change', 'low', 'high'];
const PER_FIELD = /campo|[hl]pf|cpo|\/c$/;

const isCondition = ({ plain }: Token) => /^(when|if|cuando|si)$/.test(plain);

export const canBeValue = ({ kind, plain }: Token) =>
  kind === 'number' ||
  (kind === 'limit' && /^(?:[<>≤≥]|less|menor|inferior|mayor|superior|greater)/.test(plain));

/** What each token stands under. With a number for every column, their order says it best. */
export function placesOf(tail: Token[], columns: Column[]): Places {
  const isCode = (token: Token) =>
    columns.some((column) => isAside(column.role) && apart(column, token) < 0) &&
    /^0\d+$/.test(token.plain);
  const numbers = tail.filter((token) => token.kind === 'number' && !isCode(token));
  const numbered = columns.filter(({ role }) => NUMBER_ROLES.includes(role));
  // Where only the dates have titles, a limit beyond them is the range.
  const isBeyond = (token: Token, column?: Column) =>
    token.kind === 'limit' && column?.date && apart(column, token) > 1.5 * token.line.size;
  const places: Places = new Map(
    tail.map((token) => {
      const column = columnOf(columns, token);
      return [
        token,
        isBeyond(token, column) ? column && { ...column, role: 'range', date: undefined } : column,
      ];
    }),
  );
  const hasOtherResult = tail.some(
    (token) => /limit|finding/.test(token.kind) && places.get(token)?.role === 'result',
  );
  if (hasOtherResult) return places;
  numbers.forEach((number, index) =>
    places.set(
      number,
      numbers.length === numbered.length ? numbered[index] : columnOf(numbered, number),
    ),
  );
  return places;
}

/** Whether "Previous" or "Last result" begins at a token. */
export const opensEarlier = ({ kind, line, from }: Token) =>
  kind === 'word' && EARLIER_RESULT.exec(line.plain.slice(from))?.index === 0;

/** Numbers that follow "Range:" or "Previous:" are not results, until "Result:" says so. */
function unlabelled(tail: Token[]): Token[] {
  let isOpen = true;
  return tail.filter((token, index) => {
    const before = tail[index - 1];
    if (token.kind === 'result label') isOpen = !before || !opensEarlier(before);
    else if (token.kind === 'range label') isOpen = false;
    else if (opensEarlier(token)) isOpen = false;
    return isOpen;
  });
}

export function unitAfter(tail: Token[], token: Token): Token | undefined {
  const next = tail.slice(tail.indexOf(token) + 1).find(({ kind }) => kind !== 'mark');
  return next?.kind === 'unit' ? next : undefined;
}

/** With no header to go by, a limit is the result only if a range follows it or no number does. */
function firstValue(candidates: Token[], tail: Token[]): Token | undefined {
  const [first] = candidates;
  if (first?.kind !== 'limit') return first;
  const hasRange = tail.some((token) => token.from > first.from && isRange(token));
  const before = tail[tail.indexOf(first) - 1];
  const number = candidates.find(
    ({ kind, from, line }) => kind === 'number' && line.plain[from - 1] !== '(',
  );
  if (before && /word|finding|range/.test(before.kind) && first.after !== 'cell') return number;
  return hasRange ? first : (number ?? first);
}

/** Joins the numbers of separate minimum and maximum columns into one range, which has no words. */
export function withRangeOfEnds(beside: Token[], low?: Token, high?: Token): Token[] {
  const first = low ?? high;
  if (!first) return beside;
  const to = high?.to ?? first.to;
  return [{ ...first, to, kind: 'range', plain: '', low: low?.low, high: high?.low }, ...beside];
}

const isAmountInBrackets = (token: Token) => isNumeric(token) && isAfterthought(token);

/** A result in words without its unit, or the mark that follows it in its cell. */
export function wordsOfResult(cell: Token[]): Token[] {
  // In "1+ (30 mg/dL)", the unit is one of the words.
  const words = cell.filter(
    ({ kind }, at) => kind !== 'unit' || cell.slice(at - 1, at).some(isAmountInBrackets),
  );
  const end = words.findLastIndex(({ kind }) => kind !== 'mark');
  return words[0]?.kind === 'word' ? words : words.slice(0, Math.max(0, end) + 1);
}

function resultInWords(tail: Token[], columns: Column[]): Result[] {
  const cells = byCell(unlabelled(tail).filter(({ kind }) => kind !== 'result label'));
  const column = (cell: Token[]) => cell[0] && columnOf(columns, cell[0]);
  const open = columns.length > 0 ? cells.filter((own) => column(own)?.role === 'result') : cells;
  // A mark may stand before its result, in a column with no title.
  const isMarked = open[0]?.every(({ kind, plain }) => kind === 'mark' && plain.length <= 2);
  const cell = open[isMarked && open[1] ? 1 : 0];
  const [first] = cell ?? [];
  if (!cell || !first) return [];
  // In a list, the reference follows in brackets: "Positive (negative)".
  const bracket = cell.findIndex(
    ({ line, from, plain }) =>
      from > first.from && line.text[from - 1] === '(' && !plain.endsWith('+'),
  );
  const isListed = columns.length === 0 && first.kind === 'finding' && bracket > 0;
  const own = isListed ? cell.slice(0, bracket) : cell;
  if (own.length > 5) return [];
  const value = wordsOfResult(own);
  const unit = tail.find((token) => token.kind === 'unit' && !value.includes(token));
  const hasReference =
    columns.length > 0 &&
    tail.some((token) => token !== first && (isRange(token) || token.kind === 'finding'));
  const isPerField = first.kind === 'range' && (hasReference || PER_FIELD.test(unit?.plain ?? ''));
  // "Increased" is the result itself where "Normal" is its reference.
  const isGrade =
    first.kind === 'mark' &&
    tail.some(({ plain, from }) => plain === 'normal' && from > first.from);
  const isFinding =
    isGrade || first.kind === 'finding' || /^a?b?normal$/.test(first.plain) || isPerField;
  const isFreeText =
    columns.length > 0 &&
    // A page's heading may fall in the table's columns: "Status: final".
    !cell.some((token) => isNumeric(token) || token.kind === 'date' || token.after === 'colon') &&
    !cell.some(({ kind }) => kind === 'result label') &&
    /word|mark/.test(first.kind) &&
    !/^\s?:/.test(first.line.plain.slice(cell.at(-1)?.to));
  // A and B are blood groups too.
  const isWorded = cell.some(({ kind, plain }) => kind !== 'mark' || /^[ab]$/.test(plain));
  if (!isFinding && !(isFreeText && isWorded)) return [];
  const beside = tail.filter(
    (token) => !value.includes(token) && columnOf(columns, token)?.role !== 'previous',
  );
  const { date } = column(cell) ?? {};
  return [
    { value, isNumber: false, unit, beside, date, isInColumn: columns.length > 0, hasRival: false },
  ];
}

/** A unit that we do not know is still the unit, if it stands alone under "Units". */
function unknownUnit(tokens: Token[], places: Places): Token | undefined {
  const isUnder = (token: Token) => token.kind === 'word' && places.get(token)?.role === 'unit';
  const cell = byCell(tokens).find((own) => own.length <= 3 && own.every(isUnder));
  const [first, last] = [cell?.[0], cell?.at(-1)];
  return first && last && { ...first, to: last.to, right: last.right };
}

/** A number with what `own`, the tokens around it, say of it. */
export function numberResult(
  value: Token,
  own: Token[],
  places: Places,
  columns: Column[],
): Result {
  const roleOf = (token: Token) => places.get(token)?.role;
  const beside = own.filter(
    (token) =>
      token !== value && (!/previous|change/.test(roleOf(token) ?? '') || token.kind === 'range'),
  );
  const isWordless = !beside.some(({ kind }) => kind === 'word');
  const others = beside.filter(
    ({ kind, after }) => kind === 'number' && (after === 'cell' || isWordless),
  );
  const under = (role: Role) => others.find((token) => roleOf(token) === role);
  const isPair = !beside.some(isRange) && others.length === 2;
  const [low, high] = isPair ? others : [under('low'), under('high')];
  const column = columnOf(columns, value);
  return {
    value: [value],
    isNumber: true,
    unit:
      unitAfter(own, value) ??
      column?.unit ??
      own.find(({ kind }, at) => kind === 'unit' && !own.slice(0, at).some(isCondition)) ??
      unknownUnit(own, places),
    beside: withRangeOfEnds(beside, low, high),
    date: places.get(value)?.date,
    isInColumn:
      /result|previous/.test(column?.role ?? '') &&
      apart(column ?? value, value) < 3 * value.line.size,
    // Two numbers under one date mean that a date in the header was not read.
    hasRival: places.get(value)?.date
      ? own.some(
          (token) =>
            token !== value &&
            token.kind === 'number' &&
            token.after === 'cell' &&
            places.get(token) === places.get(value),
        )
      : columns.length === 0 && !isPair && others.some(({ plain }) => !/^0\d$/.test(plain)),
  };
}

/** The columns that hold for a row: none, unless it has cells and they have one for results. */
export function columnsFor(tail: Token[], columns: Column[]): Column[] {
  const isTabular = tail.some(({ after }) => after === 'cell');
  return isTabular && columns.some(({ role }) => role === 'result') ? columns : [];
}

/** Whether a number only restates the one before it: "112 mg/dL (6.2 mmol/L)". */
export const isAfterthought = ({ line, from }: Token) =>
  /[([=] ?$/.test(line.plain.slice(from - 2, from));

const isCount = (column?: Column) => !!column && plainIn(column).startsWith('absolut');

/** The current results in what follows a name. A row may give two: a share and a count. */
export function resultsIn(tail: Token[], columns: Column[]): Result[] {
  const open = unlabelled(tail);
  const candidates = open.filter(canBeValue);
  if (candidates.length === 0) return resultInWords(tail, columns);
  const places = placesOf(tail, columns);
  const roleOf = (token: Token) => places.get(token)?.role;
  const current = candidates.filter((token) => roleOf(token) === 'result');
  const isElsewhere = (token: Token) =>
    NUMBER_ROLES.includes(roleOf(token) ?? 'other') ||
    (isAside(roleOf(token)) && token.kind === 'number') ||
    (roleOf(token) === 'range' &&
      !tail.some((other) => other !== token && isNumeric(other) && roleOf(other) !== 'previous'));
  const first =
    firstValue(current, tail) ??
    firstValue(
      candidates.filter((token) => !isElsewhere(token)),
      tail,
    );
  // In "Reactive 4 dilutions", with no range for it, the number only grades the word.
  const isGrade =
    first?.after === 'space' &&
    tail[tail.indexOf(first) - 1]?.kind === 'finding' &&
    !tail.some(isRange);
  const inWords = first?.kind === 'number' && !isGrade ? [] : resultInWords(tail, columns);
  const finding = inWords[0]?.value[0];
  if (!first || (finding && finding.kind !== 'word' && finding.from < first.from)) return inWords;

  const unitOf = (token: Token) => unitAfter(tail, token) ?? columnOf(columns, token)?.unit;
  const firstUnit = unitOf(first);
  const second = candidates.find((token) => {
    const unit = token.from > first.from && token.kind === 'number' && unitOf(token);
    const isCurrent = !/previous|change|low|high/.test(roleOf(token) ?? '');
    const isAlone = tail[tail.indexOf(token) - 1]?.kind !== 'word' || token.after === 'cell';
    if (firstUnit?.plain === '%' && token.from > first.from && isCount(places.get(token)))
      return true;
    return (
      unit &&
      firstUnit &&
      /[/%]|^se/.test(firstUnit.plain) &&
      unit.plain !== firstUnit.plain &&
      isCurrent &&
      isAlone
    );
  });
  if (!second) return [numberResult(first, tail, places, columns)];

  const split = tail.indexOf(second);
  const [early, late] = [tail.slice(0, split), tail.slice(split)];
  // Both results may come first, and then both ranges. One in brackets has none of its own.
  const [range, other] = late.filter(isRange);
  const isInFirstUnit = range && unitAfter(late, range)?.plain === firstUnit?.plain;
  if (!early.some(isRange) && range && (other || isAfterthought(second) || isInFirstUnit))
    early.push(...late.splice(late.indexOf(range), 1));
  return [numberResult(first, early, places, columns), numberResult(second, late, places, columns)];
}
