import { meaningOfMark } from '@govproc/core/studies';
import { best } from '../pages/word';
import { columnOf } from './columns';
import type { Finding } from './evidence';
import { apart, plainIn, textIn } from './lines';
import { ownLinesBelow } from './ranges';
import { isAfterthought, opensEarlier } from './results';
import { byCell, isRange, type Token } from './tokens';
import { DETECTION, IMMUNITY } from './vocabulary';

const OUT_OF_RANGE = /^(?:out|fuera|bajo|sobre)/;

/** Whether a word such as "High" names a tier or is part of a sentence, and so marks nothing. */
function isMereWord(token: Token, cell: Token[], rangeCount: number): boolean {
  const at = cell.indexOf(token);
  const isWord = /[a-z]/.test(token.plain);
  const isInPhrase =
    (token.after === 'space' && cell[at - 1]?.kind === 'word' && token.plain.length > 2) ||
    (cell[at + 1]?.after === 'space' && cell[at + 1]?.kind === 'word' && token.plain.length > 2);
  const followsValue = cell[at - 1]?.kind === 'number' || cell[at - 1]?.kind === 'unit';
  const namesTier =
    cell.some(isRange) &&
    !followsValue &&
    (rangeCount > 1 ||
      (meaningOfMark(token.plain) === 'normal' && cell.slice(at + 1, at + 2).some(isRange)));
  const hasColon = /^ ?:/.test(token.line.plain.slice(token.to));
  // "*See note" points to a footnote.
  if (/^\*+[a-z]{2}/.test(token.line.plain.slice(token.from))) return true;
  return isWord && (isInPhrase || namesTier || hasColon || /^[abn]$/.test(textIn(token)));
}

/** Of the values on a row, the one that a mark is about. */
function ownerOf(mark: Token, cell: Token[], { row }: Finding, all: Token[]): Token | undefined {
  const restating = row.results
    .slice(1)
    .flatMap(({ isEarlier, value }) => (isEarlier ? [] : value.filter(isAfterthought)));
  // A mark in a cell of its own is about the result, not its copy in brackets.
  const values = all.filter((value) => cell.includes(value) || !restating.includes(value));
  const nearest = (among: Token[]) => best(among, (value) => -apart(value, mark));
  const before = values.filter(({ from }) => from < mark.from);
  const joined = values.filter((value) => cell.includes(value));
  if (joined.length > 0) return nearest(joined);
  const column = row.columns.find((title) => apart(title, mark) < 0);
  const under = values.filter((value) => column && columnOf(row.columns, value) === column);
  if (under.length > 0) return nearest(under);
  const flags = row.columns.filter(({ role }) => role === 'flag' || role === 'remark');
  // Between two values, a mark follows its own, unless it is a sign right before the next.
  const isLeading =
    mark.plain.length <= 2 && values.some((value) => apart(value, mark) < 2 * mark.line.size);
  if (!column || !flags.includes(column))
    return nearest(isLeading || before.length === 0 ? values : before);
  const current = row.results.filter(({ isEarlier }) => !isEarlier).map(({ value }) => value[0]);
  const isOfCurrent = flags.filter(({ role }) => role === column.role).length === 1;
  return nearest(isOfCurrent ? values.filter((value) => current.includes(value)) : before);
}

/** The lab's marks on a result, and the word that it gives as its verdict: "Immune", "Positive". */
export function marksOf(finding: Finding, reference: Token[]) {
  const { row, result, value, ranges } = finding;
  const roleOf = (token: Token) => row.columns.find((title) => apart(title, token) < 0)?.role;
  const listed = row.tail.findIndex(opensEarlier);
  const tail = listed < 0 ? row.tail : row.tail.slice(0, listed);
  const values = row.results.flatMap((each) => each.value.slice(0, 1));
  const own = byCell(tail).flatMap((cell) =>
    cell
      .filter((token) => !row.results.some((each) => each.value.includes(token)))
      .filter((token) => {
        if (roleOf(token) === 'flag' && /mark|finding|word/.test(token.kind)) return true;
        if (roleOf(token) === 'other') return false;
        if (token.kind === 'finding') return cell.length === 1 && roleOf(token) !== 'range';
        return token.kind === 'mark' && !isMereWord(token, cell, ranges.length);
      })
      .filter((token) => !reference.includes(token) || meaningOfMark(token.plain) !== 'normal')
      .filter((token) => ownerOf(token, cell, finding, values) === value),
  );
  // A narrow column wraps a mark onto the next line.
  const [next] = ownLinesBelow(row).filter(
    ({ y, size, plain }) => plain.trim() && y - row.line.y < 2 * size,
  );
  const isWrapped = (cell: Token[]) =>
    cell.every((token) => token.kind === 'mark' && !isMereWord(token, cell, 0)) &&
    cell.some((token) => apart(token, value) < token.line.size);
  own.push(
    ...byCell(next?.tokens ?? [])
      .filter(isWrapped)
      .flat(),
  );

  // An earlier result in a list is followed by its own.
  const { tokens: listing } = row.below.find((line) => line === value.line) ?? { tokens: row.tail };
  const after = listing.slice(listing.indexOf(value) + 1).find(({ kind }) => kind !== 'unit');
  if (result.isEarlier && !values.includes(value) && after?.kind === 'mark') own.push(after);

  const isVerdict = ({ plain }: Token) => DETECTION.test(plain) || IMMUNITY.test(plain);
  const marks = own.filter((token) =>
    roleOf(token) === 'flag' ? !isVerdict(token) : token.kind === 'mark',
  );
  const column = result.isInColumn ? columnOf(row.columns, value) : undefined;
  const byPlace = column && OUT_OF_RANGE.test(plainIn(column)) ? textIn(column) : null;
  const verdict = result.isNumber ? own.find(isVerdict) : undefined;
  return {
    tokens: own,
    mark:
      marks
        .map(textIn)
        .join(' ')
        .replace(/ (?=\*)/, '') || byPlace,
    verdict: verdict && textIn(verdict),
  };
}
