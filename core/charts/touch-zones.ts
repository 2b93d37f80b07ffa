import type { Mark } from './layout';

type Axis = 'x' | 'y';
type Area = Record<Axis, [from: number, to: number]>;

export interface TouchZone<P> {
  mark: Mark<P>;
  box: { left: number; top: number; width: number; height: number };
}

/** Marks this far apart get a whole column each; closer ones may be told apart by height. */
const THUMB = 32;

function widestGap<P>(marks: Mark<P>[], axis: Axis) {
  const sorted = [...marks].sort((a, b) => a[axis] - b[axis]);
  const gaps = sorted.slice(1).map((mark, index) => mark[axis] - (sorted[index]?.[axis] ?? 0));
  const size = Math.max(...gaps);
  const count = gaps.indexOf(size) + 1;
  const middle = (sorted[count]?.[axis] ?? 0) - size / 2;
  return { axis, size, middle, before: sorted.slice(0, count), after: sorted.slice(count) };
}

function divide<P>(marks: Mark<P>[], area: Area): TouchZone<P>[] {
  if (marks.length <= 1) {
    const { x, y } = area;
    const box = { left: x[0], top: y[0], width: x[1] - x[0], height: y[1] - y[0] };
    return marks.map((mark) => ({ mark, box }));
  }
  const across = widestGap(marks, 'x');
  const down = widestGap(marks, 'y');
  const { axis, size, middle, before, after } =
    across.size >= THUMB || across.size > down.size ? across : down;
  const [from, to] = area[axis];
  // Marks on the very same spot share their area equally.
  const cut = size > 0 ? middle : from + (to - from) / marks.length;
  return [
    ...divide(before, { ...area, [axis]: [from, cut] }),
    ...divide(after, { ...area, [axis]: [cut, to] }),
  ];
}

/** Cuts the whole plot into one rectangle around each mark, in the marks' order. */
export function touchZones<P>(marks: Mark<P>[], width: number, height: number): TouchZone<P>[] {
  return divide(marks, { x: [0, width], y: [0, height] }).sort(
    (a, b) => marks.indexOf(a.mark) - marks.indexOf(b.mark),
  );
}
