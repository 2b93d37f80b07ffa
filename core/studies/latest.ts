import { isOutOfRange } from './flag';
import type { Point, Series } from './series';

/** The latest result. Of several in one study, as in a tolerance curve, one out of range wins. */
export function shownPoint({ points }: Series): Point | undefined {
  const last = points.at(-1);
  return (
    points.findLast(({ studyId, flag }) => studyId === last?.studyId && isOutOfRange(flag)) ?? last
  );
}

export const isOutOfRangeNow = (series: Series) =>
  isOutOfRange(shownPoint(series)?.flag ?? 'unknown');
