import { identify } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import { wordsIn } from './lines';
import { canNameTest, isKnown, isMethod, isTitle, nameOf, tidyName } from './names';
import type { ParsedLine } from './panels';
import type { Row } from './rows';
import { textOf, type Token } from './tokens';
import { METHOD, PART_OF_TEST, TIMED, UNFINISHED } from './vocabulary';

/** How the rows of a report are spaced. */
interface Spacing {
  /** The usual drop from one row to the next. */
  pitch: number;
  /** Rows whose lines below are plainly nearer to them than to the next row. */
  clearBelow: Set<Row>;
  /** The lines between a row's name and the row before. */
  linesBefore: Map<Row, ParsedLine[]>;
}

/** Lines of one table cell lie at most this many type sizes apart. */
const LEADING = 1.45;
const MOST_EXTRA_LINES = 3;
/** The last line of a note: several words in small letters, and a full stop. */
export const SENTENCE_END = /(?:^| )(?:\p{Ll}+ ){2}\p{Ll}{4,}\.\)?$/u;

/** The text of one line of a name, with the comma or dash that it breaks off at. */
function partText(part: Token[]): string {
  const last = part.at(-1);
  const ending = last && /^[)\]]?( ?,| -)(?:\t|$)/.exec(last.line.text.slice(last.to));
  return textOf(part) + (ending?.[1] ?? '');
}

export const fullName = (parts: Token[][]) =>
  tidyName(
    parts
      .map(partText)
      .join(' ')
      .replace(/(?<=\S-) /, ''),
  );

/** A row's name, after the test that heads it if it only says which part: "Total", "2 hours". */
export function nameInGroup({ name, group }: Row): string {
  const own = fullName(name);
  if (!group || name.includes(group) || isKnown(own)) return own;
  const heading = nameOf(group);
  const joined = fold(heading).includes(fold(own)) ? heading : `${heading} ${own}`;
  const isPart = PART_OF_TEST.test(fold(own)) || (isKnown(joined) && isKnown(heading));
  return isPart ? joined : own;
}

export const nameOn = (line?: ParsedLine) => line?.entries[0]?.name ?? [];
const isBracketed = (part: Token[]) => /^[([].{1,16}[)\]]$/.test(textOf(part));
export const isUnfinished = (text: string) => /\([^)]*$/.test(text) || UNFINISHED.test(fold(text));
const valueLeft = ({ results }: Row) => results[0]?.value[0]?.left ?? 0;

/** Whether `part`, on the line over or under a row's name, is more of that name. */
function continues(row: Row, part: Token[], side: 'over' | 'under', isSetClose: boolean): boolean {
  const parts = side === 'over' ? [part, ...row.name] : [...row.name, part];
  const [upper = [], lower = []] = side === 'over' ? parts : parts.slice(-2);
  const [top, bottom] = [upper[0], lower[0]];
  if (!top || !bottom) return false;
  const [over, under] = [wordsIn(top)[0], wordsIn(bottom)[0]];
  if (!over || !under) return false;
  const drop = (under.y - over.y) / over.size;
  if (drop > 1.9 || Math.abs(top.left - bottom.left) > 2.5 * over.size) return false;
  const [own, other, joined] = [fullName(row.name), nameOf(part), fullName(parts)];
  // A word such as "sex" that did not rule out the row does not rule out the rest of its name.
  if (!canNameTest(joined, !canNameTest(own))) return false;
  if (side === 'over' && SENTENCE_END.test(part[0]?.line.text ?? '')) return false;
  if (isUnfinished(partText(upper))) return true;

  const tolerance = over.confidence ? 0.25 : 0.04;
  const isAlike = over.font === under.font && Math.abs(under.size / over.size - 1) < tolerance;
  if (!isAlike || (isTitle(other, own) && !isMethod(other))) return false;
  const isSameTest = isKnown(joined) && identify({ name: joined }) === identify({ name: own });
  // "VLDL, calculated" has a method's word, and "120 min" no test's, yet each says which test it is.
  const narrows = (isKnown(joined) && !isSameTest && !isMethod(other)) || TIMED.test(fold(other));
  if (narrows && side === 'under' && isSetClose && drop < LEADING) return true;
  if (METHOD.test(fold(other))) return false;
  if (isKnown(joined) && !isKnown(own)) return true;
  if (isMethod(other) || drop >= LEADING) return false;
  const isAroundResult = top.line.y < row.line.y && row.line.y < bottom.line.y;
  if (isAroundResult || (/^\p{Ll}{2}/u.test(textOf(lower)) && (!isKnown(own) || isKnown(joined))))
    return true;
  const end = upper.at(-1)?.right ?? 0;
  const nextColumn = row.columns.find(({ role, left }) => role !== 'name' && left > end);
  const room = Math.min(valueLeft(row), nextColumn?.left ?? Infinity) - end - 2 * over.size;
  const hadToWrap = under.right - under.left > room;
  if (hadToWrap && isSameTest && side === 'under' && !isKnown(other)) return true;
  return isSetClose && (hadToWrap || !isKnown(own) || isKnown(joined));
}

/** Adds to each row's name the lines that it wraps onto, upwards and downwards. */
export function completeNames(rows: Row[], { pitch, clearBelow, linesBefore }: Spacing): void {
  const taken = new Set(rows.flatMap(({ name }) => name));
  // Where many names have brackets under them, these hold methods. A few are part of the name.
  const bracketed = rows.flatMap((row) => [row.line, ...row.below].map(nameOn).filter(isBracketed));
  const bracketsAreMethods =
    bracketed.length > 0.3 * rows.length ||
    bracketed.some((part) => METHOD.test(fold(textOf(part))));

  for (const [index, row] of rows.entries()) {
    const [own] = row.name;
    if (!own?.[0]) continue;
    let { y } = own[0].line;
    for (const line of linesBefore.get(row)?.slice(-MOST_EXTRA_LINES).reverse() ?? []) {
      const upper = nameOn(line);
      const isSetClose = row.above.includes(line) && y - line.y < 0.9 * pitch;
      if (taken.has(upper) || !continues(row, upper, 'over', isSetClose)) break;
      row.name = [upper, ...row.name];
      y = line.y;
    }

    // A row may be cut in two by the end of its page.
    const next = rows[index + 1];
    const overleaf =
      next && next.line.page > row.line.page ? nameOn(linesBefore.get(next)?.[0]) : [];
    const joined = fullName([...row.name, overleaf]);
    const isInColumn = Math.abs((overleaf[0]?.left ?? Infinity) - own[0].left) < 2 * row.line.size;
    if (
      isInColumn &&
      row.below.length === 0 &&
      !taken.has(overleaf) &&
      (isKnown(joined) || /^(?:\(|\p{Ll}{3})/u.test(textOf(overleaf)))
    ) {
      taken.add(overleaf);
      row.name = [...row.name, overleaf];
      continue;
    }

    // What wraps from a line without cells is its end, not its name.
    if (own[0].line === row.line && !row.line.text.includes('\t')) continue;
    const isClose = own[0].line !== row.line || clearBelow.has(row);
    for (const lower of [row.line, ...row.below.slice(0, MOST_EXTRA_LINES)].map(nameOn)) {
      if (lower === own || (lower[0]?.left ?? Infinity) >= valueLeft(row)) continue;
      const isAside = isClose && isBracketed(lower) && !bracketsAreMethods;
      if (taken.has(lower) || !(isAside || continues(row, lower, 'under', isClose))) break;
      row.name = [...row.name, lower];
      taken.add(lower);
    }
  }
}
