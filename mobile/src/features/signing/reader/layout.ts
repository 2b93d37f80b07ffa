import type { Size } from './use-size';

export const MAX_ZOOM = 4;
/** The space around a page, as a share of the width, so that the whole layout scales with zoom. */
const MARGIN = 0.02;

export const clampZoom = (zoom: number) => Math.min(MAX_ZOOM, Math.max(1, zoom));

/** The next whole zoom, also from one that a pinch left in between. */
export const nextZoom = (zoom: number, direction: 1 | -1) =>
  clampZoom(direction > 0 ? Math.floor(zoom) + 1 : Math.ceil(zoom) - 1);

/** Stacks pages of any shapes at one width. */
export function stackPages(pages: Size[], fullWidth: number) {
  const margin = fullWidth * MARGIN;
  const width = fullWidth - 2 * margin;
  let end = 0;
  return pages.map((page, index) => {
    const height = (width * page.height) / page.width;
    const row = { index, offset: end, length: height + margin, width, height };
    end += row.length;
    return row;
  });
}

export type PageRow = ReturnType<typeof stackPages>[number];

/** The page being read, from 1. The point that decides slides down the window as the end nears. */
export function pageAt(rows: PageRow[], scrolled: number, windowHeight: number): number {
  const height = rows.reduce((sum, { length }) => sum + length, 0);
  const point = height > windowHeight ? (scrolled / (height - windowHeight)) * height : 0;
  return Math.max(1, rows.filter(({ offset }) => offset <= point).length);
}
