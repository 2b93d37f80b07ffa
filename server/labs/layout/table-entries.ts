import { type Column, columnOf } from './columns';
import { entriesOf, type Entry } from './entries';
import { apart, plainIn, spansMatching } from './lines';
import { isKnown, nameOf } from './names';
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
    const isInSentence =
      token.kind === 'limit' && before.kind === 'word' && /^[a-z]/.test(token.plain);
    if (isInSentence || line.plain[token.from - 1] === '(') return false;
    const column = (isNumeric(token) || token.kind === 'finding') && columnOf(columns, token);
    const roles = before.kind === 'word' ? /result|previous/ : /result|previous|range/;
    const isOwn = column && roles.test(column.role) && apart(column, token) < 0;
    return isOwn && before.kind !== 'mark' && apart(column, before) >= 0;
  });
  const [opening] = openings;
  if (!opening) return;
  const name = line.tokens.slice(0, line.tokens.indexOf(opening));
  if (!line.text.includes('\t') && !isKnown(nameOf(name))) return;
  for (const token of openings) token.after = 'cell';
  line.entries = entriesOf(line.tokens);
}

/** The heading of a group of tests, where it has a column of its own before their names. */
export function groupCell(columns: Column[], { tokens }: ParsedLine): Token[] | undefined {
  const [group = [], name = []] = byCell(tokens);
  const [heading, test] = [group[0], name[0]];
  if (heading?.kind !== 'word' || test?.kind !== 'word') return undefined;
  const [first, second] = columns;
  const isPlaced = columnOf(columns, heading) === first && columnOf(columns, test) === second;
  return isPlaced && first?.role === 'other' && second?.role === 'name' ? group : undefined;
}

/** A line's entries, in the light of a header that puts something before the names. */
export function entriesUnder(columns: Column[], line: ParsedLine): Entry[] {
  clearBlanks(line, columns);
  partCells(line, columns);
  const { tokens, entries } = line;
  const group = groupCell(columns, line);
  if (group) return entriesOf(tokens.slice(group.length));
  const names = columns.find(({ role }) => role === 'name');
  if (!names || entries[0]?.name.length) return entries;
  if (!columns.some(({ role, left }) => role === 'result' && left < names.left))
    return opensWithItemNumber(tokens, names) ? entriesOf(tokens.slice(1)) : entries;
  const name = byCell(tokens).find(
    ([first]) => first?.kind === 'word' && columnOf(columns, first) === names,
  );
  return name ? [{ name, tail: tokens.filter((token) => !name.includes(token)) }] : entries;
}
