import { fold } from '@govproc/core/language';
import { best, median } from '../pages/word';
import { canNameTest, isKnown, nameOf } from './names';
import type { ParsedLine } from './panels';
import { type Row, titlesResults } from './rows';
import { isRange } from './tokens';
import { GUIDANCE } from './vocabulary';
import { completeNames, nameOn } from './wrapped-names';

/** The line that names a result printed without one: the nearest above, a known test first. */
function namingLine({ above, line, results }: Row): ParsedLine | undefined {
  const value = results[0]?.value[0];
  const near = above.slice(-4).filter((candidate) => {
    const name = nameOn(candidate);
    const isBefore = (name[0]?.left ?? Infinity) < (value?.right ?? 0);
    const isNear = line.y - candidate.y < 8 * candidate.size;
    const printed = nameOf(name);
    return isBefore && isNear && canNameTest(printed) && !GUIDANCE.test(fold(printed));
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

/** One test's history has a date in each row, and may go on over the page. */
const isSameHistory = (earlier: Row, row: Row) =>
  [earlier, row].every(({ line }) => line.tokens[0]?.kind === 'date') &&
  earlier.columns === row.columns &&
  !row.above.some(titlesResults);

function borrowName(row: Row, previous: Row | undefined, named: ParsedLine | undefined) {
  const [under] = row.below;
  const [result, earlier] = [row.results[0], previous?.results[0]];
  if (named) row.name = [nameOn(named)];
  else if (under && under.y - row.line.y < row.line.size && canNameTest(nameOf(nameOn(under))))
    row.name = [nameOn(under)];
  else if (previous && result?.unit && earlier?.unit && result.unit.plain !== earlier.unit.plain) {
    // The same result again, in other units.
    const isNext = Math.abs(row.line.y - previous.line.y) < 2.2 * row.line.size;
    const opening = row.line.tokens.find(({ kind }) => kind !== 'mark');
    if (isNext && row.above.length === 0 && opening === result.value[0]) row.name = previous.name;
  }
}

/** The usual drop to a row from the last line of the row before. */
function pitchOf(rows: Row[]): number {
  const drops = rows.flatMap(({ line, above }, index) => {
    const previous = rows[index - 1];
    const drop = line.y - ((previous?.below.at(-1) ?? previous?.line)?.y ?? Infinity);
    return above.length === 0 && drop > 0 ? drop : [];
  });
  return median(drops) || Infinity;
}

/** Shares out the lines between rows, and completes names that wrap or stand on another line. */
export function gatherNeighbours(rows: Row[]): void {
  const lastRows = rows.filter(({ below }, index) => below !== rows[index + 1]?.above);
  const clearBelow = new Set<Row>();
  const linesBefore = new Map<Row, ParsedLine[]>();

  rows.forEach((row, index) => {
    const between = row.above;
    const previous = rows[index - 1]?.below === between ? rows[index - 1] : undefined;
    const named = row.name.length === 0 ? namingLine(row) : undefined;
    const earlier = rows[index - 1];
    if (row.name.length === 0 && !named && earlier && isSameHistory(earlier, row))
      row.name = earlier.name;
    if (row.name.length === 0) borrowName(row, previous, named);
    // The range of a row that the end of its page cut in two is no range of the next.
    const [rest] = between;
    const isCut = earlier && earlier.line.page < row.line.page && earlier.columns.length > 0;
    if (isCut && !named && rest?.tokens[0] && isRange(rest.tokens[0]))
      earlier.below = between.splice(0, 1);
    const parting = partingOf(previous?.line, between, row.line);
    const at = named ? Math.min(parting.at, between.indexOf(named)) : parting.at;
    linesBefore.set(row, named ? between.slice(0, between.indexOf(named)) : between);
    row.above = between.slice(at);
    if (previous) previous.below = between.slice(0, at);
    if (previous && parting.isClear) clearBelow.add(previous);
  });

  const pitch = pitchOf(rows);
  for (const row of pitch < Infinity ? lastRows : [])
    if ((row.below[0]?.y ?? Infinity) - row.line.y < 0.88 * pitch) clearBelow.add(row);
  completeNames(rows, { pitch, clearBelow, linesBefore });
}
