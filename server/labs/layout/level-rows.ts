import { best, median, type Word } from '../pages/word';
import { endsName, holdsSeveral, squeezed, widthOf, wraps } from './cell-text';
import { type Cell, cellOf, drawnRows, type Stroke } from './drawn-rows';
import { apart, middle } from './lines';
import { isTitle } from './names';

/** In type sizes: things that lie closer than this are level, or line up. */
const SLACK = 0.2;
const ROWS_AROUND = 12;

const slackOf = ({ strokes }: Cell) => SLACK * (strokes.at(-1)?.size ?? 0);
const strokesOf = (cells: (Cell | undefined)[]) => cells.flatMap((cell) => cell?.strokes ?? []);
const topOf = (cells: Cell[] = []) => Math.min(...cells.map(({ top }) => top));
const bottomOf = (cells: Cell[] = []) => Math.max(...cells.map(({ bottom }) => bottom));

/** The widest text that lines up with a cell, which its column must have room for. */
function roomFor(cell: Cell, others: Stroke[]): number {
  const near = (a: number, b: number) => Math.abs(a - b) < slackOf(cell);
  const column = others.filter(
    (other) =>
      near(other.left, cell.left) ||
      near(other.right, cell.right) ||
      near(middle(other), middle(cell)),
  );
  return Math.max(widthOf(cell), ...column.map(widthOf));
}

/** Whether lines are set alike. The row's other cells begin at the line `inner`. */
function isOneBlock(strokes: Stroke[], inner: number): boolean {
  const [first, last] = [strokes[0], strokes.at(-1)];
  if (!first || !last) return false;
  const own = strokes[inner];
  if (!own || strokes.length < 3 || own.size !== last.size) return true;
  const leading = (last.y - first.y) / (strokes.length - 1);
  const isEven = Math.abs(own.y - first.y - inner * leading) < 0.05 * own.size;
  return inner === 0 || (first.font === own.font && (isEven || first.size !== own.size));
}

const textOf = (stroke?: Stroke) => stroke?.words.map(({ text }) => text).join(' ') ?? '';
const isTitleOver = (upper?: Stroke, lower?: Stroke) => isTitle(textOf(upper), textOf(lower));

/** Of the lines that lead up to a row's second cell, those that make its first. */
function firstCell(stack: Cell, others: Cell[], around: Stroke[], rowGap: number): Stroke[] {
  const { strokes } = stack;
  const [top, bottom, slack] = [topOf(others), bottomOf(others), slackOf(stack)];
  // A centred cell reaches as far over the others as under them.
  const centred = strokes.findIndex(({ y }) => Math.abs(y + stack.bottom - top - bottom) < slack);
  const inner = strokes.findIndex(({ y }) => y > top - slack);
  if (
    centred >= 0 &&
    stack.bottom > bottom + slack &&
    isOneBlock(strokes.slice(centred), inner - centred)
  )
    return strokes.slice(centred);
  let start = inner;
  if (start < 0) return [];
  // Where cells sit on the row's floor, only the spacing tells a name's first line from a heading.
  const room = roomFor(cellOf(strokes.slice(-1)), around);
  const goesOn = (at: number) =>
    (strokes[at]?.y ?? 0) - (strokes[at - 1]?.y ?? -Infinity) + slack < rowGap &&
    !isTitleOver(strokes[at - 1], strokes[at]) &&
    (wraps(strokes, at, room, true) || endsName(strokes, at));
  while (Math.abs(stack.bottom - bottom) < slack && goesOn(start)) start -= 1;
  return strokes.slice(start);
}

function isTableRow(cells: Cell[], neighbours: Stroke[]): boolean {
  const [first, second] = cells;
  const tallest = best(cells, ({ top, bottom }) => bottom - top);
  if (!first || !second || !tallest || first.right > second.left) return false;
  const slack = 2.5 * slackOf(tallest);
  const isBeside = ({ top, bottom }: Cell) =>
    top > tallest.top - slack && bottom < tallest.bottom + slack;
  // Blocks side by side, and titles that span columns, reach into the rows around them.
  const intrudes = (stroke: Stroke) =>
    isBeside(cellOf([stroke])) && cells.some((cell) => apart(cell, stroke) < 0);
  // Text that is drawn line by line never goes back up, and may only seem to fall into cells.
  const goesBackUp = cells.some((cell, at) => cell.top < (cells[at - 1]?.bottom ?? 0) - slack);
  const areLevel = (edge: 'top' | 'bottom') =>
    cells.every((cell) => Math.abs(cell[edge] - tallest[edge]) < slack);
  return (
    tallest.strokes.length > 1 &&
    (goesBackUp || areLevel('top') || areLevel('bottom')) &&
    cells.every(isBeside) &&
    !neighbours.some(intrudes) &&
    !cells.some(holdsSeveral)
  );
}

function levelled(cell: Cell, room: number, top: number, isName: boolean): Word[] {
  const lines: Stroke[][] = [];
  cell.strokes.forEach((stroke, at) => {
    if (wraps(cell.strokes, at, room, isName)) lines.at(-1)?.push(stroke);
    else lines.push([stroke]);
  });
  return lines.flatMap((line, nth) => squeezed(line, top + (cell.strokes[nth]?.y ?? 0) - cell.top));
}

interface Band {
  from: number;
  to: number;
}

/** Closes the bands that levelling left empty, since gaps tell what belongs together. */
function closedUp(words: Word[], freed: Band[]): Word[] {
  const heights = [...new Set(words.map(({ y }) => y))];
  const empty = freed.filter(
    ({ from, to }, at) =>
      !heights.some((y) => y > from && y <= to) &&
      !freed.slice(0, at).some((other) => other.from < to && other.to > from),
  );
  if (empty.length === 0) return words;
  const riseAt = (y: number) =>
    empty.reduce((sum, { from, to }) => (y > to ? sum + to - from : sum), 0);
  return words.map((word) => ({ ...word, y: word.y - riseAt(word.y) }));
}

/**
 * A PDF's words as they would stand if its tables had room: each wrapped cell on one line, and
 * each cell at the top of its row. OCR knows no order of drawing, and its words stay as they are.
 */
export function levelRows(words: Word[]): Word[] {
  if (words[0]?.confidence) return words;
  const rows = drawnRows(words);
  const freed: Band[] = [];
  const wordsOf = (strokes: Stroke[]) => strokes.flatMap((stroke) => stroke.words);
  const gapUnder = (at: number) => topOf(rows[at + 1]) - bottomOf(rows[at]);
  const placed = rows.flatMap((row, index) => {
    const [stack, ...others] = row;
    const asDrawn = () => wordsOf(strokesOf(row));
    if (!stack || others.length === 0 || row.every(({ strokes }) => strokes.length === 1))
      return asDrawn();
    const around = rows
      .slice(Math.max(0, index - ROWS_AROUND), index + ROWS_AROUND)
      .filter(({ length }) => length > Math.min(2, others.length))
      .flatMap((cells) => cells.flatMap(({ strokes }) => strokes.slice(-1)));
    const gaps = [-1, 0, -3, -2, 1, 2].map((step) => gapUnder(index + step));
    const rowGap = Math.min(...gaps.slice(0, 2), median(gaps.filter((gap) => gap > 0)));
    const own = firstCell(stack, others, around, rowGap);
    const cells = [cellOf(own), ...others];
    if (
      own.length === 0 ||
      !isTableRow(cells, strokesOf([rows[index - 1], rows[index + 1]].flat()))
    )
      return asDrawn();
    const level = cells.flatMap((cell, nth) =>
      levelled(cell, roomFor(cell, around), topOf(cells), nth === 0),
    );
    const band = { from: Math.max(...level.map(({ y }) => y)), to: bottomOf(cells) };
    if (band.to > band.from) freed.push(band);
    return [...wordsOf(stack.strokes.slice(0, -own.length)), ...level];
  });
  return closedUp(placed, freed);
}
