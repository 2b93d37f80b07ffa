import { type Column, columnOf, type Role } from './columns';
import { apart } from './lines';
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
}

const NUMBER_ROLES: Role[] = ['result', 'previous', 'low', 'high'];
const PER_FIELD = /campo|[hl]pf|cpo|\/c$/;

const isCondition = ({ plain }: Token) => /^(when|if|cuando|si)$/.test(plain);

const canBeValue = ({ kind, plain }: Token) =>
  kind === 'number' ||
  (kind === 'limit' && /^(?:[<>≤≥]|less|menor|inferior|mayor|superior|greater)/.test(plain));

/** What each number stands under. With one for every column, their order says it best. */
function rolesOf(tail: Token[], columns: Column[]): Map<Token, Role | undefined> {
  const isCode = (token: Token) =>
    columns.some((column) => column.role === 'other' && apart(column, token) < 0) &&
    /^0\d+$/.test(token.plain);
  const numbers = tail.filter((token) => token.kind === 'number' && !isCode(token));
  const numbered = columns.filter(({ role }) => NUMBER_ROLES.includes(role));
  const roles = new Map(tail.map((token) => [token, columnOf(columns, token)?.role]));
  const hasOtherResult = tail.some(
    (token) => /limit|finding/.test(token.kind) && roles.get(token) === 'result',
  );
  numbers.forEach((number, index) => {
    if (hasOtherResult) return;
    const column =
      numbers.length === numbered.length ? numbered[index] : columnOf(numbered, number);
    roles.set(number, column?.role);
  });
  return roles;
}

/** Numbers that follow "Range:" or "Previous:" are not results, until "Result:" says so. */
function unlabelled(tail: Token[]): Token[] {
  let isOpen = true;
  return tail.filter((token) => {
    if (token.kind === 'result label') isOpen = true;
    else if (token.kind === 'range label') isOpen = false;
    else if (token.kind === 'word' && EARLIER_RESULT.test(token.plain)) isOpen = false;
    return isOpen;
  });
}

function unitAfter(tail: Token[], token: Token): Token | undefined {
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

/** Joins the numbers of separate minimum and maximum columns into one range. */
function withRangeOfEnds(beside: Token[], low?: Token, high?: Token): Token[] {
  const first = low ?? high;
  if (!first) return beside;
  const to = high?.to ?? first.to;
  return [{ ...first, to, kind: 'range', low: low?.low, high: high?.low }, ...beside];
}

function resultInWords(tail: Token[], columns: Column[]): Result[] {
  const cells = byCell(unlabelled(tail).filter(({ kind }) => kind !== 'result label'));
  const column = (cell: Token[]) => cell[0] && columnOf(columns, cell[0]);
  const cell = columns.length > 0 ? cells.find((own) => column(own)?.role === 'result') : cells[0];
  const [first] = cell ?? [];
  if (!cell || !first || cell.length > 5) return [];
  const unit = tail.find(({ kind }) => kind === 'unit');
  const isCount = first.kind === 'range' && PER_FIELD.test(unit?.plain ?? '');
  const isFinding = first.kind === 'finding' || first.plain === 'normal' || isCount;
  const isFreeText =
    columns.length > 0 &&
    !cell.some(isNumeric) &&
    /word|mark/.test(first.kind) &&
    !/^\s?:/.test(first.line.plain.slice(cell.at(-1)?.to));
  if (!isFinding && !(isFreeText && cell.some(({ kind }) => kind !== 'mark'))) return [];
  const value = cell.filter(({ kind }) => kind !== 'unit');
  const isInColumn = columns.length > 0;
  return [{ value, isNumber: false, unit, beside: [], isInColumn, hasRival: false }];
}

/** The current results in what follows a name. A row may give two: a share and a count. */
export function resultsIn(tail: Token[], allColumns: Column[]): Result[] {
  const isTabular = tail.some(({ after }) => after === 'cell');
  const columns = isTabular && allColumns.some(({ role }) => role === 'result') ? allColumns : [];
  const candidates = tail.some(canBeValue) ? unlabelled(tail).filter(canBeValue) : [];
  if (candidates.length === 0) return resultInWords(tail, columns);
  const roles = rolesOf(tail, columns);
  const current = candidates.filter((token) => roles.get(token) === 'result');
  const isElsewhere = (token: Token) =>
    NUMBER_ROLES.includes(roles.get(token) ?? 'other') ||
    (roles.get(token) === 'other' && token.kind === 'number') ||
    (roles.get(token) === 'range' && !tail.some((other) => other !== token && isNumeric(other)));
  const first =
    firstValue(current, tail) ??
    firstValue(
      candidates.filter((token) => !isElsewhere(token)),
      tail,
    );
  const inWords = first?.kind === 'number' ? [] : resultInWords(tail, columns);
  const finding = inWords[0]?.value[0];
  if (!first || (finding?.kind === 'finding' && finding.from < first.from)) return inWords;

  const unitOf = (token: Token) => unitAfter(tail, token) ?? columnOf(columns, token)?.unit;
  const firstUnit = unitOf(first);
  const second = candidates.find((token) => {
    const unit = token.from > first.from && token.kind === 'number' && unitOf(token);
    const isCurrent = !/previous|low|high/.test(roles.get(token) ?? '');
    const isAlone = tail[tail.indexOf(token) - 1]?.kind !== 'word' || token.after === 'cell';
    return (
      unit &&
      firstUnit &&
      /[/%]|^se/.test(firstUnit.plain) &&
      unit.plain !== firstUnit.plain &&
      isCurrent &&
      isAlone
    );
  });
  const split = second ? tail.indexOf(second) : tail.length;
  const parts = second ? [first, second] : [first];

  const [early, late] = [tail.slice(0, split), tail.slice(split)];
  // Both results may come first, and then both ranges. One in brackets has none of its own.
  const isAside = second?.line.plain[second.from - 1] === '(';
  if (!early.some(isRange) && late.filter(isRange).length >= (isAside ? 1 : 2))
    early.push(...late.splice(late.findIndex(isRange), 1));

  return parts.map((value) => {
    const own = value === first ? early : late;
    const beside = own.filter(
      (token) => token !== value && (roles.get(token) !== 'previous' || token.kind === 'range'),
    );
    const isWordless = !beside.some(({ kind }) => kind === 'word');
    const others = beside.filter(
      ({ kind, after }) => kind === 'number' && (after === 'cell' || isWordless),
    );
    const under = (role: Role) => others.find((token) => roles.get(token) === role);
    const hasRange = beside.some(isRange);
    const isPair = !hasRange && others.length === 2;
    const [low, high] = isPair ? others : [under('low'), under('high')];
    const column = columnOf(columns, value);
    return {
      value: [value],
      isNumber: true,
      unit:
        unitOf(value) ??
        own.find(({ kind }, at) => kind === 'unit' && !own.slice(0, at).some(isCondition)) ??
        unitByColumn(own, roles),
      beside: withRangeOfEnds(beside, low, high),
      isInColumn: column?.role === 'result' && apart(column, value) < 3 * value.line.size,
      hasRival: columns.length === 0 && !isPair && others.some(({ plain }) => !/^0\d$/.test(plain)),
    };
  });
}

/** A unit that we do not know is still the unit, if it stands alone under "Units". */
function unitByColumn(tokens: Token[], roles: Map<Token, Role | undefined>): Token | undefined {
  return byCell(tokens).find(
    ([token, next]) => token?.kind === 'word' && !next && roles.get(token) === 'unit',
  )?.[0];
}
