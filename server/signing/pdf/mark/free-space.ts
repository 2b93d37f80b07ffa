import type { Box } from '../geometry';
import type { Page } from '../pages';

/** In points of a mark, as are all lengths here. */
export interface Shape {
  width: number;
  height: number;
  /** The least distance from the edge of the page. */
  margin: number;
}

const CELL = 3;

/** Finds the lowest, then rightmost, place in the page's view that touches none of `taken`. */
export function findFreeSpace(page: Page, scale: number, taken: Box[], shapes: Shape[]) {
  const cell = CELL * scale;
  const columns = Math.floor(page.width / cell);
  const rows = Math.floor(page.height / cell);
  const inked = new Uint8Array(columns * rows);
  for (const [left, bottom, right, top] of taken) {
    if (right < left || top < bottom) continue;
    // One cell more on each side keeps the mark from crowding its neighbours.
    const from = Math.max(0, Math.floor(left / cell) - 1);
    const to = Math.max(0, Math.min(columns, Math.floor(right / cell) + 2));
    const lastRow = Math.min(rows - 1, Math.floor(top / cell) + 1);
    for (let row = Math.max(0, Math.floor(bottom / cell) - 1); row <= lastRow; row++) {
      inked.fill(1, row * columns + from, row * columns + to);
    }
  }

  for (const shape of shapes) {
    const [width = 0, height = 0, margin = 0] = [shape.width, shape.height, shape.margin].map(
      (length) => Math.ceil(length / CELL),
    );
    const freeBelow = new Uint16Array(columns);
    for (let row = margin; row < rows - margin; row++) {
      for (let column = columns - margin - 1, run = 0; column >= margin; column--) {
        const free = inked[row * columns + column] ? 0 : (freeBelow[column] ?? 0) + 1;
        freeBelow[column] = free;
        run = free >= height ? run + 1 : 0;
        if (run < width) continue;
        const box: Box = [column, row + 1 - height, column + width, row + 1];
        return box.map((cells) => cells * cell) as Box;
      }
    }
  }
  return undefined;
}
