import { best } from '../pages/word';
import { type Entry, entriesOf } from './entries';
import { type Line, lineOf } from './lines';
import { isKnown, nameOf } from './names';
import { byCell, isNumeric, type Token, tokensOf } from './tokens';

export interface ParsedLine extends Line {
  tokens: Token[];
  entries: Entry[];
}

export function parse(line: Line): ParsedLine {
  const isProse = line.words.length > 10 && !/[\d\t:]/.test(line.text);
  const tokens = isProse ? [] : tokensOf(line);
  return Object.assign(line, { tokens, entries: entriesOf(tokens) });
}

/** Where a second test begins on a line that already has one. */
function secondStart({ entries, tokens }: ParsedLine): number | undefined {
  const [name] = entries[1]?.name ?? [];
  if (name) return name.after === 'cell' && entries[0]?.name.length ? name.left : undefined;
  const cells = tokens.some(isNumeric) ? [] : byCell(tokens);
  const areTitles = cells.length > 1 && cells.every((cell) => isKnown(nameOf(cell)));
  return areTitles ? cells[1]?.[0]?.left : undefined;
}

/** Whether cutting a line at the gutter leaves each side whole. */
function partsCleanly({ tokens, size }: ParsedLine, gutter: number): boolean {
  const index = tokens.findIndex(({ right }) => right > gutter);
  const [opening, first] = [tokens[0], tokens[index]];
  if (!opening || !first) return true;
  if (first.left < gutter || first.after !== 'cell') return false;
  const isTwin =
    first.kind === opening.kind ||
    first.plain === opening.plain ||
    (isNumeric(first) && isNumeric(opening));
  // Cards side by side fall out of step where a line of one wraps.
  const isOwn = first.kind === 'word' || opening.kind !== 'word';
  return index === 0 || isTwin || (isOwn && first.left < gutter + 3 * size);
}

/** A page's lines in reading order: where two lists stand side by side, one after the other. */
export function inReadingOrder(lines: ParsedLine[]): ParsedLine[] {
  const starts = lines.flatMap((line, index) => {
    const x = secondStart(line);
    return x === undefined ? [] : { x, index, size: line.size };
  });
  const groups = starts.map((a) => starts.filter((b) => Math.abs(a.x - b.x) < 1.5 * a.size));
  const group = best(groups, ({ length }) => length) ?? [];
  if (group.length < 2) return lines;

  const gutter = Math.min(...group.map(({ x, size }) => x - 0.8 * size));
  const fits = (line?: ParsedLine) => line !== undefined && partsCleanly(line, gutter);
  let [from, to] = [group[0]?.index ?? 0, group[0]?.index ?? 0];
  while (fits(lines[from - 1])) from -= 1;
  while (fits(lines[to]) || group.some(({ index }) => index === to || index === to + 1)) to += 1;

  const side = (isLeft: boolean) =>
    lines.slice(from, to).flatMap((line) => {
      const words = line.words.filter(({ left }) => left < gutter === isLeft);
      if (words.length === line.words.length) return line;
      return words.length > 0 ? parse(lineOf(words, line.page)) : [];
    });
  return [
    ...inReadingOrder(lines.slice(0, from)),
    ...side(true),
    ...inReadingOrder(side(false)),
    ...inReadingOrder(lines.slice(to)),
  ];
}
