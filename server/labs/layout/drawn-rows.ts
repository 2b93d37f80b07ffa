import type { Word } from '../pages/word';
import { apart, CELL_GAP, type Extent, SAME_LINE } from './lines';

/** Words that were drawn one after another, along one line of one cell. */
export interface Stroke extends Extent {
  words: Word[];
  y: number;
  size: number;
  font?: string;
}

/** Strokes that were drawn one under another. */
export interface Cell extends Extent {
  strokes: Stroke[];
  top: number;
  bottom: number;
}

/** Lines of one cell lie at most this many type sizes apart. */
const LEADING = 1.75;

/** In type sizes: things that lie closer than this are level, or line up. */
export const SLACK = 0.2;

export const textOf = ({ words }: Stroke) => words.map(({ text }) => text).join(' ');
export const slackOf = ({ strokes }: Cell) => SLACK * (strokes.at(-1)?.size ?? 0);
export const topOf = (cells: Cell[] = []) => Math.min(...cells.map(({ top }) => top));
export const bottomOf = (cells: Cell[] = []) => Math.max(...cells.map(({ bottom }) => bottom));

function strokesOf(words: Word[]): Stroke[] {
  const strokes: Stroke[] = [];
  for (const word of words) {
    const { left, right, y, size, font } = word;
    const last = strokes.at(-1);
    const isLevel = last && Math.abs(y - last.y) < SAME_LINE * last.size;
    if (isLevel && left >= last.left && left - last.right <= CELL_GAP * Math.min(size, last.size)) {
      last.words.push(word);
      last.right = Math.max(last.right, right);
    } else strokes.push({ words: [word], left, right, y, size, font });
  }
  return strokes;
}

function add(cell: Cell, stroke: Stroke): Cell {
  cell.strokes.push(stroke);
  cell.left = Math.min(cell.left, stroke.left);
  cell.right = Math.max(cell.right, stroke.right);
  cell.top = Math.min(cell.top, stroke.y);
  cell.bottom = stroke.y;
  return cell;
}

export const cellOf = (strokes: Stroke[]) =>
  strokes.reduce(add, { strokes: [], left: Infinity, right: -Infinity, top: Infinity, bottom: 0 });

/**
 * A page's text as rows of cells, by the order in which it was drawn. Most programs finish a cell
 * before they start the next, which tells where a wrapped line belongs when its place cannot. The
 * first cell of a row may begin with headings and notes that stood over it.
 */
export function drawnRows(words: Word[]): Cell[][] {
  const rows: Cell[][] = [];
  let [top, bottom] = [0, 0];
  for (const stroke of strokesOf(words)) {
    const { y, size } = stroke;
    const row = rows.at(-1) ?? [];
    const [cell, before] = [row.at(-1), row.at(-2)];
    const last = cell?.strokes.at(-1);
    const drop = last ? (y - last.y) / Math.max(size, last.size) : 0;
    const isUnder = last && drop > SAME_LINE && drop < LEADING && apart(last, stroke) < 0;
    const edge = (row.length === 2 ? before?.strokes.at(-1) : before)?.right ?? -Infinity;
    // A taller cell may begin over the row so far.
    const isBeside = y < bottom + SAME_LINE * size && y > top - 8 * size;
    if (cell && isUnder && stroke.left > edge) add(cell, stroke);
    else if (last && isBeside && stroke.left > (row.length === 1 ? last : (cell ?? last)).right)
      row.push(cellOf([stroke]));
    else {
      rows.push([cellOf([stroke])]);
      [top, bottom] = [y, y];
    }
    bottom = Math.max(bottom, y);
  }
  return rows;
}
