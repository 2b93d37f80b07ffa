import { best, type Word } from '../pages/word';
import { holdsSeveral, squeezed, widthOf, wraps } from './cell-text';
import { bottomOf, type Cell, cellOf, drawnRows, slackOf, type Stroke, topOf } from './drawn-rows';
import { firstCell } from './first-cell';
import { apart, middle, SAME_LINE } from './lines';

const ROWS_AROUND = 12;
const MOST_LINES = 12;
const MOST_CELLS = 40;

const strokesOf = (cells: (Cell | undefined)[]) => cells.flatMap((cell) => cell?.strokes ?? []);
const wordsOf = (strokes: Stroke[]) => strokes.flatMap(({ words }) => words);

/** The widest text that lines up with a cell, which its column must have room for. */
function roomFor(cell: Cell, rows: Cell[][], index: number): number {
  const others = rows
    .slice(Math.max(0, index - ROWS_AROUND), index + ROWS_AROUND)
    .filter(({ length }) => length >= Math.min(3, rows[index]?.length ?? 0))
    .flatMap((cells) => cells.flatMap(({ strokes }) => strokes.slice(-1)));
  const near = (a: number, b: number) => Math.abs(a - b) < slackOf(cell);
  const column = others.filter(
    (other) =>
      near(other.left, cell.left) ||
      near(other.right, cell.right) ||
      near(middle(other), middle(cell)),
  );
  return Math.max(widthOf(cell), ...column.map(widthOf));
}

function isTableRow(cells: Cell[]): boolean {
  const [first, second] = cells;
  const tallest = best(cells, ({ top, bottom }) => bottom - top);
  if (!first || !second || !tallest || first.right > second.left) return false;
  const slack = 2.5 * slackOf(tallest);
  // Text that is drawn line by line never goes back up, and may only seem to fall into cells.
  const goesBackUp = cells.some((cell, at) => cell.top < (cells[at - 1]?.bottom ?? 0) - slack);
  const areLevel = (edge: 'top' | 'bottom') =>
    cells.every((cell) => Math.abs(cell[edge] - tallest[edge]) < slack);
  return (
    tallest.strokes.length > 1 &&
    tallest.strokes.length <= MOST_LINES &&
    cells.length <= MOST_CELLS &&
    (goesBackUp || areLevel('top') || areLevel('bottom')) &&
    cells.every(
      ({ top, bottom }) => top > tallest.top - slack && bottom < tallest.bottom + slack,
    ) &&
    !cells.some(holdsSeveral)
  );
}

function levelled(cell: Cell, room: () => number, top: number): Word[] {
  const lines: Stroke[][] = [];
  cell.strokes.forEach((stroke, at) => {
    const line = lines.at(-1) ?? [];
    if (wraps([...line, ...cell.strokes.slice(at)], line.length, room)) line.push(stroke);
    else lines.push([stroke]);
  });
  return lines.flatMap((line, nth) => squeezed(line, top + (cell.strokes[nth]?.y ?? 0) - cell.top));
}

interface Band {
  from: number;
  to: number;
  /** How far under it the next line must be, so as not to land on this row. */
  clearance: number;
}

/** Closes the bands that levelling left empty, since gaps tell what belongs together. */
function closedUp(words: Word[], freed: Band[]): Word[] {
  const heights = [...new Set(words.map(({ y }) => y))];
  const empty = freed.filter(
    ({ from, to, clearance }, at) =>
      !heights.some((y) => y > from && y <= to + clearance) &&
      !freed.slice(0, at).some((other) => other.from < to && other.to > from),
  );
  if (empty.length === 0) return words;
  const riseAt = (y: number) =>
    empty.reduce((sum, { from, to }) => (y > to ? sum + to - from : sum), 0);
  return words.map((word) => ({ ...word, y: word.y - riseAt(word.y) }));
}

/** A row's words with its cells levelled, and the band that this frees, if it is a table's. */
function levelRow(rows: Cell[][], index: number) {
  const row = rows[index] ?? [];
  const [stack, ...others] = row;
  if (!stack || others.length === 0 || row.every(({ strokes }) => strokes.length === 1))
    return undefined;
  const room = (cell: Cell) => () => roomFor(cell, rows, index);
  const own = firstCell(rows, index, room(cellOf(stack.strokes.slice(-1))));
  const cells = [cellOf(own), ...others];
  if (own.length === 0 || !isTableRow(cells)) return undefined;

  const neighbours = strokesOf([rows[index - 1], rows[index + 1]].flat());
  // Blocks side by side, and titles that span columns, reach into the rows around them.
  const intruders = neighbours.filter(
    ({ y, size }) => y > topOf(cells) - SAME_LINE * size && y < bottomOf(cells) + SAME_LINE * size,
  );
  const isEntered = (cell: Cell) => intruders.some((stroke) => apart(cell, stroke) < 0);
  const mayRise = !cells.some(isEntered);
  const level = cells.flatMap((cell) =>
    isEntered(cell)
      ? wordsOf(cell.strokes)
      : levelled(cell, room(cell), mayRise ? topOf(cells) : cell.top),
  );
  return {
    words: [...wordsOf(stack.strokes.slice(0, -own.length)), ...level],
    freed: {
      from: Math.max(...level.map(({ y }) => y)),
      to: bottomOf(cells),
      clearance: 4 * slackOf(stack),
    },
  };
}

/**
 * A PDF's words as they would stand if its tables had room: each wrapped cell on one line, and
 * each cell at the top of its row. OCR knows no order of drawing, and its words stay as they are.
 */
export function levelRows(words: Word[]): Word[] {
  if (words[0]?.confidence) return words;
  const rows = drawnRows(words);
  const level = rows.map((_, index) => levelRow(rows, index));
  if (!level.some(Boolean)) return words;
  return closedUp(
    rows.flatMap((row, index) => level[index]?.words ?? wordsOf(strokesOf(row))),
    level.flatMap((row) => (row && row.freed.to > row.freed.from ? row.freed : [])),
  );
}
