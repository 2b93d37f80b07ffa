import { fold } from '@govproc/core/language';
import { best, median } from '../pages/word';
import { wordsIn } from './lines';
import { canNameTest, isKnown, isMethod, nameOf, tidyName } from './names';
import type { ParsedLine } from './panels';
import type { Row } from './rows';
import { textOf, type Token } from './tokens';
import { METHOD, UNFINISHED } from './vocabulary';

/** Lines of one table cell lie at most this many type sizes apart. */
const LEADING = 1.45;

export const fullName = (parts: Token[][]) => tidyName(parts.map(textOf).join(' '));
const nameOn = (line?: ParsedLine) => line?.entries[0]?.name ?? [];
const isBracketed = (part: Token[]) => /^\(.{1,16}\)$/.test(textOf(part));
const isUnfinished = (text: string) => /\([^)]*$/.test(text) || UNFINISHED.test(fold(text));

/** Whether `lower` carries on the name that `upper` begins. `own` is the part beside the result. */
function continues(upper: Token[], lower: Token[], own: Token[], isSetClose: boolean): boolean {
  const [top, bottom] = [upper[0], lower[0]];
  if (!top || !bottom) return false;
  const [over, under] = [wordsIn(top)[0], wordsIn(bottom)[0]];
  if (!over || !under) return false;
  const drop = (under.y - over.y) / over.size;
  if (drop > 1.9 || Math.abs(top.left - bottom.left) > 2.5 * over.size) return false;
  const joined = fullName([upper, lower]);
  if (!canNameTest(joined)) return false;
  if (isUnfinished(textOf(upper))) return true;

  const other = nameOf(own === upper ? lower : upper);
  const tolerance = over.confidence ? 0.25 : 0.04;
  const isAlike = over.font === under.font && Math.abs(under.size / over.size - 1) < tolerance;
  const isTitle =
    /^[^\p{Ll}]{5,}$/u.test(other) && /\p{Ll}{3}/u.test(textOf(own)) && !isMethod(other);
  if (!isAlike || isTitle || METHOD.test(fold(other))) return false;
  if (isKnown(joined) && !isKnown(nameOf(own))) return true;
  if (isMethod(other)) return false;
  if (/^\p{Ll}{2}/u.test(textOf(lower)) && drop < LEADING && !isKnown(nameOf(own))) return true;
  const repeats = isKnown(other) && isKnown(nameOf(own));
  return isSetClose && drop < LEADING && !repeats && (isKnown(joined) || !isKnown(nameOf(own)));
}

/** The line that names a result printed without one: the nearest above, a known test first. */
function namingLine({ above, line, results }: Row): ParsedLine | undefined {
  const value = results[0]?.value[0];
  const near = above.slice(-4).filter((candidate) => {
    const name = nameOn(candidate);
    const isBefore = (name[0]?.left ?? Infinity) < (value?.right ?? 0);
    return isBefore && line.y - candidate.y < 8 * candidate.size && canNameTest(nameOf(name));
  });
  const nearest = near.at(-1);
  if (nearest && line.y - nearest.y < line.size) return nearest;
  return near.findLast((candidate) => isKnown(nameOf(nameOn(candidate)))) ?? nearest;
}

/** How many of the lines between two rows go with the upper one: they part at the widest gap. */
function partingOf(upper: ParsedLine | undefined, between: ParsedLine[], lower: ParsedLine) {
  const heights = [upper?.y ?? -Infinity, ...between.map(({ y }) => y), lower.y];
  const gaps = heights
    .slice(1)
    .map((y, index) => Math.min(y - (heights[index] ?? 0), 1.8 * lower.size));
  const widest = best(gaps, (gap) => gap) ?? 0;
  const at = gaps.findLastIndex((gap) => gap > 0.88 * widest);
  return { at, isClear: gaps.some((gap) => gap <= 0.88 * widest) };
}

function borrowName(row: Row, previous: Row | undefined, named: ParsedLine | undefined) {
  const [under] = row.below;
  const [result, earlier] = [row.results[0], previous?.results[0]];
  if (named) row.name = [nameOn(named)];
  else if (under && under.y - row.line.y < row.line.size && canNameTest(nameOf(nameOn(under))))
    row.name = [nameOn(under)];
  else if (previous && result?.unit && earlier?.unit && result.unit.plain !== earlier.unit.plain) {
    // The same result again, in other units.
    const isNext = Math.abs(row.line.y - previous.line.y) < 2.2 * row.line.size;
    if (isNext && row.above.length === 0 && row.line.tokens[0] === result.value[0])
      row.name = previous.name;
  }
}

/** Shares out the lines between rows, and completes names that wrap or stand on another line. */
export function gatherNeighbours(rows: Row[]): void {
  const pitch =
    median(
      rows.flatMap(({ line, above }, index) => {
        const drop = line.y - (rows[index - 1]?.line.y ?? Infinity);
        return above.length === 0 && drop > 0 ? drop : [];
      }),
    ) || Infinity;
  const clearBelow = new Set<Row>();
  const lineBefore = new Map<ParsedLine, ParsedLine | undefined>();

  rows.forEach((row, index) => {
    const between = row.above;
    const previous = rows[index - 1]?.below === between ? rows[index - 1] : undefined;
    const named = row.name.length === 0 ? namingLine(row) : undefined;
    if (row.name.length === 0) borrowName(row, previous, named);
    const parting = partingOf(previous?.line, between, row.line);
    const at = named ? Math.min(parting.at, between.indexOf(named)) : parting.at;
    lineBefore.set(row.line, named ? between[between.indexOf(named) - 1] : between.at(-1));
    row.above = between.slice(at);
    if (previous) previous.below = between.slice(0, at);
    if (previous && parting.isClear) clearBelow.add(previous);
  });

  const taken = new Set(rows.flatMap(({ name }) => name));
  // Where many names have brackets under them, these hold methods. A few are part of the name.
  const bracketed = rows.flatMap((row) => [row.line, ...row.below].map(nameOn).filter(isBracketed));
  const bracketsAreMethods =
    bracketed.length > 0.3 * rows.length ||
    bracketed.some((part) => METHOD.test(fold(textOf(part))));
  for (const row of rows) {
    const [own] = row.name;
    if (!own) continue;
    const over = lineBefore.get(row.line);
    const upper = nameOn(over);
    const isSetClose =
      over !== undefined && row.above.includes(over) && row.line.y - over.y < 0.9 * pitch;
    if (!taken.has(upper) && continues(upper, own, own, isSetClose)) row.name = [upper, own];

    const valueLeft = row.results[0]?.value[0]?.left ?? 0;
    const lower = [row.line, ...row.below.slice(0, 2)]
      .map(nameOn)
      .find((part) => part !== own && (part[0]?.left ?? Infinity) < valueLeft);
    const straddles = own[0]?.line !== row.line;
    const isClose = straddles || clearBelow.has(row);
    if (!lower || taken.has(lower)) continue;
    if (
      (isClose && isBracketed(lower) && !bracketsAreMethods) ||
      continues(own, lower, own, isClose)
    ) {
      row.name = [...row.name, lower];
      taken.add(lower);
    }
  }
}
