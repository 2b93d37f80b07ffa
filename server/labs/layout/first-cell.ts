import { median } from '../pages/word';
import { endsName, wraps } from './cell-text';
import { bottomOf, type Cell, SLACK, slackOf, type Stroke, textOf, topOf } from './drawn-rows';
import { isTitle } from './names';

const ROWS_AROUND = 4;

const isSmaller = ([upper, lower]: Stroke[]) => !!upper && !!lower && lower.size < 0.9 * upper.size;
const hangs = (row: Cell[]) =>
  !sitsOnFloor(row) && row.every((cell) => cell.top < topOf(row) + slackOf(cell));
const sitsOnFloor = (row: Cell[]) =>
  row.every((cell) => cell.bottom > bottomOf(row) - slackOf(cell));

/** Where a cell begins if it is centred: as far over the row's other cells as it ends under them. */
function centredStart(stack: Cell, others: Cell[], level: number): number | undefined {
  const { strokes, bottom } = stack;
  const [last, own] = [strokes.at(-1), strokes[level]];
  if (!last || !own || bottom < bottomOf(others) + slackOf(stack)) return undefined;
  const start = strokes.findIndex(({ y, size }) => {
    const offset = Math.abs(y + bottom - topOf(others) - bottomOf(others));
    // Smaller type sits lower on its line.
    return offset < (size === last.size ? 1 : 2.5) * slackOf(stack);
  });
  const first = strokes[start];
  if (!first) return undefined;
  const isMethod = own.size < Math.min(first.size, others[0]?.strokes[0]?.size ?? 0);
  if (start >= level || isMethod) return start;
  // A heading, or the end of the row before, may happen to stand at that height.
  if (first.size !== own.size || first.font !== own.font) return undefined;
  if (own.size !== last.size) return start;
  const leading = (last.y - first.y) / (strokes.length - 1 - start);
  const isEven = Math.abs(own.y - first.y - (level - start) * leading) < 0.05 * own.size;
  return isEven ? start : undefined;
}

/** Where cells sit on the row's floor, whether a line is more of the one over it, and no heading. */
function goesOn(
  [upper, lower]: Stroke[],
  table: Cell[][],
  room: () => number,
  rowGap: number,
): boolean {
  if (!upper || !lower) return false;
  // Smaller type is a method if most names have one, and else a name under its heading.
  if (isSmaller([upper, lower]))
    return (
      2 * table.filter(([first]) => isSmaller(first?.strokes.slice(-2) ?? [])).length >
      table.length + 1
    );
  const isClose =
    lower.y - upper.y + SLACK * lower.size < rowGap || /^(?:\(|\p{Ll}{3})/u.test(textOf(lower));
  return (
    isClose &&
    !isTitle(textOf(upper), textOf(lower)) &&
    (wraps([upper, lower], 1, room) || endsName([upper, lower], 1))
  );
}

/** Of the lines that lead up to a row's second cell, those that make its first. */
export function firstCell(rows: Cell[][], index: number, room: () => number): Stroke[] {
  const [stack, ...others] = rows[index] ?? [];
  if (!stack) return [];
  const { strokes } = stack;
  const level = strokes.findIndex(({ y }) => y > topOf(others) - slackOf(stack));
  if (level < 0) return [];
  const table = rows
    .slice(Math.max(0, index - ROWS_AROUND), index + ROWS_AROUND)
    .filter((row) => row.length > Math.min(2, others.length));
  // In a table whose cells hang from the top, a heading and a method may seem to centre a name.
  const isHung =
    Math.abs((strokes[level]?.y ?? 0) - topOf(others)) < slackOf(stack) && table.some(hangs);
  let start = (isHung ? undefined : centredStart(stack, others, level)) ?? level;
  if (start === 0 || !sitsOnFloor([stack, ...others])) return strokes.slice(start);
  if (table.filter((row) => !sitsOnFloor(row)).length > 1) return strokes.slice(start);
  const gaps = [-1, 0, -3, -2, 1, 2].map(
    (step) => topOf(rows[index + step + 1]) - bottomOf(rows[index + step]),
  );
  const rowGap = Math.min(...gaps.slice(0, 2), median(gaps.filter((gap) => gap > 0)));
  while (start > 0 && goesOn(strokes.slice(start - 1), table, room, rowGap)) start -= 1;
  return strokes.slice(start);
}
