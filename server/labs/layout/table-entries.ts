import { type Column, columnOf } from './columns';
import { entriesOf, type Entry } from './entries';
import { apart, plainIn, spansMatching } from './lines';
import { parse, type ParsedLine } from './panels';
import { byCell, isNumeric, type Token } from './tokens';

/** A whole number in a cell before the column of names counts the rows, or is the test's code. */
function opensWithItemNumber([first, next]: Token[], names: Column): boolean {
  if (!first || next?.after !== 'cell' || next.kind === 'unit') return false;
  return first.right < names.left && /^\d+$/.test(first.plain);
}

/** Under a column of results, a dash stands for a missing one, as "n/a" does under a date. */
export function clearBlanks(line: ParsedLine, columns: Column[]): void {
  const dashes = spansMatching(line, /(?<=\t)(?:--?|n\/[ad])(?=\t|$)/g).filter((dash) => {
    const column = columnOf(columns, dash);
    const isBlank = plainIn(dash).startsWith('-') || !!column?.date;
    return (
      isBlank &&
      /result|previous/.test(column?.role ?? '') &&
      apart(column ?? dash, dash) < 2 * line.size
    );
  });
  for (const { from, to } of dashes)
    line.plain = line.plain.slice(0, from) + '\t'.repeat(to - from) + line.plain.slice(to);
  if (dashes.length > 0) parse(line);
}

/** Where cells touch, a result or range that stands under the next title opens a cell of its own. */
function partCells(line: ParsedLine, columns: Column[]): void {
  // A note is set in, and may end in a number anywhere.
  const [first] = columns;
  if (first?.line.page !== line.page || (line.tokens[0]?.left ?? 0) > first.left + 2 * line.size)
    return;
  const lastWord = line.tokens.findLastIndex(({ kind }) => kind === 'word');
  const openings = line.tokens.filter((token, at) => {
    const before = line.tokens[at - 1];
    if (!before || at <= lastWord || token.after !== 'space') return false;
    if (line.plain[token.from - 1] === '(') return false;
    const column = (isNumeric(token) || token.kind === 'finding') && columnOf(columns, token);
    const isOwn = column && column.role !== 'name' && apart(column, token) < 0;
    return isOwn && before.kind !== 'mark' && columnOf(columns, before) !== column;
  });
  for (const token of openings) token.after = 'cell';
  if (openings.length > 0) line.entries = entriesOf(line.tokens);
}

/** A line's entries, in the light of a header that puts something before the names. */
export function entriesUnder(columns: Column[], line: ParsedLine): Entry[] {
  clearBlanks(line, columns);
  partCells(line, columns);
  const { tokens, entries } = line;
  const names = columns.find(({ role }) => role === 'name');
  if (!names || entries[0]?.name.length) return entries;
  if (!columns.some(({ role, left }) => role === 'result' && left < names.left))
    return opensWithItemNumber(tokens, names) ? entriesOf(tokens.slice(1)) : entries;
  const name = byCell(tokens).find(
    ([first]) => first?.kind === 'word' && columnOf(columns, first) === names,
  );
  return name ? [{ name, tail: tokens.filter((token) => !name.includes(token)) }] : entries;
}
