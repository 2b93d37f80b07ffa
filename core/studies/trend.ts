import { isNumeric, type NumericPoint, OVERVIEW_POINTS, type Point } from './series';

export interface Trend {
  direction: 'up' | 'down';
  /** False when a few results went the other way. */
  everyTest: boolean;
  first: NumericPoint;
  last: NumericPoint;
  count: number;
}

/** The least change, as a share of the first result. Three results line up by chance more often. */
const leastChange = (count: number) => (count > 3 ? 0.1 : 0.2);
const LEAST_FOR_EVERY_TEST = 3;
const LEAST_FOR_DRIFT = 6;
/** Kendall's tau: how far all pairs of results agree on the direction. */
const LEAST_AGREEMENT = 0.7;

function agreement(points: NumericPoint[], sign: number): number {
  const pairs = points.flatMap((earlier, index) =>
    points.slice(index + 1).map((later) => Math.sign(later.value - earlier.value) * sign),
  );
  return pairs.reduce((sum, pair) => sum + pair, 0) / pairs.length;
}

function trendOver(points: NumericPoint[]): Trend | null {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;
  const count = points.length;
  const change = last.value - first.value;
  if (change === 0 || Math.abs(change) < Math.abs(first.value) * leastChange(count)) return null;
  const agreed = agreement(points, Math.sign(change));
  const everyTest = agreed === 1;
  if (!everyTest && (count < LEAST_FOR_DRIFT || agreed < LEAST_AGREEMENT)) return null;
  return { direction: change > 0 ? 'up' : 'down', everyTest, first, last, count };
}

/** The longest steady move among the newest results that lasts up to the latest one, if any. */
export function trendOf(points: Point[]): Trend | null {
  const exact = points.filter(isNumeric).filter(({ comparator }) => comparator === null);
  if (exact.at(-1) !== points.at(-1)) return null;
  // The results of one day, as in a tolerance curve, are no change over time.
  const daily = exact.filter(({ date }, index) => date !== exact[index + 1]?.date);
  for (
    let count = Math.min(daily.length, OVERVIEW_POINTS);
    count >= LEAST_FOR_EVERY_TEST;
    count--
  ) {
    const trend = trendOver(daily.slice(-count));
    if (trend) return trend;
  }
  return null;
}
