import type { Box } from '../../pdf/geometry';
import type { Page } from '../../pdf/pages';

export interface Placed {
  page: Page;
  box: Box;
}

/** In points: boxes whose tops are this close start on one row. */
const ROW = 7;

function byRows<Item extends Placed>(items: Item[]): Item[] {
  const rows: Item[][] = [];
  for (const item of items.toSorted((a, b) => b.box[3] - a.box[3])) {
    const row = rows.at(-1);
    const [, bottom = 0, , top = 0] = row?.[0]?.box ?? [];
    const sharesLine = Math.abs(bottom - item.box[1]) < 3 && top - item.box[3] < 3 * ROW;
    if (row && (top - item.box[3] < ROW || sharesLine)) row.push(item);
    else rows.push([item]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.box[0] - b.box[0]));
}

/** A page is set in two columns if hardly anything crosses its middle and the form takes one side first. */
export function hasColumns(page: Page, inFormOrder: Placed[], print: { box: Box }[]): boolean {
  const middle = page.width / 2;
  const isParted = (items: { box: Box }[]) =>
    items.filter(({ box }) => box[0] < middle - 8 && box[2] > middle + 8).length <=
    items.length / 10;
  const hasOwnWords =
    print.filter(({ box }) => box[0] > middle - 8 && box[2] - box[0] > 40).length >= 4;
  if (!isParted(inFormOrder) || !isParted(print) || !hasOwnWords) return false;
  const sides = inFormOrder.map(({ box }) => box[2] > middle + 8);
  const crossings = sides.filter((side, at) => at > 0 && side !== sides[at - 1]).length;
  const onRight = sides.filter(Boolean).length;
  // Columns that run on by themselves rarely have their boxes on the same rows.
  const left = inFormOrder.filter((_, at) => !sides[at]);
  const paired = inFormOrder.filter(
    ({ box }, at) => sides[at] && left.some((other) => Math.abs(other.box[1] - box[1]) < 2),
  );
  const isByColumn = crossings <= sides.length / 5 || paired.length < onRight / 4;
  return Math.min(onRight, left.length) >= 4 && isByColumn;
}

export function inReadingOrder<Item extends Placed>(items: Item[], columned: Set<Page>): Item[] {
  const columns: Item[][] = [];
  for (const item of items) {
    const isRight = columned.has(item.page) && item.box[0] > item.page.width / 2 - 8;
    (columns[2 * item.page.index + Number(isRight)] ??= []).push(item);
  }
  return columns.flatMap(byRows);
}
