import { isOutOfRange } from './flag';
import type { Point, Series } from './series';

/** The latest result. Of several on one day, as in a tolerance curve, one out of range wins. */
export function shownPoint({ points }: Pick<Series, 'points'>): Point | undefined {
  const last = points.at(-1);
  return points.findLast(({ date, flag }) => date === last?.date && isOutOfRange(flag)) ?? last;
}

export const isOutOfRangeNow = (series: Series) =>
  isOutOfRange(shownPoint(series)?.flag ?? 'unknown');
