import type { Mark } from './layout';

/** A result a month for five years. */
const ALWAYS_DRAWN = 60;

/**
 * The marks worth drawing when there are more than fit: the first, the last, and the highest and
 * lowest of each column, so no peak or dip disappears.
 */
export function thinMarks<P>(marks: Mark<P>[], columnWidth: number): Mark<P>[] {
  if (marks.length <= ALWAYS_DRAWN) return marks;
  const columns = new Map<number, [top: Mark<P>, bottom: Mark<P>]>();
  for (const mark of marks) {
    const column = Math.floor(mark.x / columnWidth);
    const [top, bottom] = columns.get(column) ?? [mark, mark];
    columns.set(column, [mark.y < top.y ? mark : top, mark.y > bottom.y ? mark : bottom]);
  }
  const kept = new Set([marks[0], marks.at(-1), ...[...columns.values()].flat()]);
  return marks.filter((mark) => kept.has(mark));
}
