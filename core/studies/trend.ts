import { z } from 'zod';
import {
  isNumeric,
  type NumericPoint,
  OVERVIEW_POINTS,
  type Point,
  pointSchema,
  type Series,
} from './series';

const endSchema = pointSchema.extend({ value: z.number() });
const trendSchema = z.object({
  direction: z.enum(['up', 'down']),
  /** False when a few results went the other way. */
  everyTest: z.boolean(),
  first: endSchema,
  last: endSchema,
  count: z.number(),
});
export type Trend = z.infer<typeof trendSchema>;

export const seriesTrendSchema = trendSchema.extend({ key: z.string() });
export type SeriesTrend = z.infer<typeof seriesTrendSchema>;

/** The most results that a trend spans and a visit lists: twenty years of monthly ones. */
export const HISTORY_POINTS = 240;

const LEAST_RESULTS = 3;
/** From this many results on, a move stands out from chance even if a few go the other way. */
const LONG_RUN = 6;
/** Kendall's tau: how far all pairs of results agree on the direction. */
const LEAST_AGREEMENT = 0.7;

/** The least change, as a share of the first result. The fewer they are, the likelier is chance. */
const leastChange = (count: number) =>
  count < 4 ? 0.2 : count < LONG_RUN ? 0.1 : count < 8 ? 0.05 : 0.02;

function agreement(values: number[], sign: number): number {
  let sum = 0;
  values.forEach((earlier, index) => {
    for (const later of values.slice(index + 1)) sum += Math.sign(later - earlier) * sign;
  });
  return sum / ((values.length * (values.length - 1)) / 2);
}

function trendOver(points: NumericPoint[], before: number[]): Trend | null {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;
  const count = points.length;
  const size = Math.abs(last.value - first.value);
  const sign = Math.sign(last.value - first.value);
  if (size === 0 || size < Math.abs(first.value) * leastChange(count)) return null;
  // A short run must also outdo the test's own ups and downs.
  if (count < LONG_RUN && size <= Math.max(...before) - Math.min(...before)) return null;

  const values = points.map(({ value }) => value);
  const agreed = agreement(values, sign);
  const everyTest = agreed === 1;
  const beyondStart = values.filter((value) => (value - first.value) * sign < 0).length;
  const isDrift = count >= LONG_RUN && agreed >= LEAST_AGREEMENT && beyondStart <= count / LONG_RUN;
  return everyTest || isDrift
    ? { direction: sign > 0 ? 'up' : 'down', everyTest, first, last, count }
    : null;
}

/** The longest steady move that lasts up to the latest result, if there is one. */
export function trendOf(points: Point[]): Trend | null {
  const exact = points.filter(isNumeric).filter(({ comparator }) => comparator === null);
  if (exact.at(-1) !== points.at(-1)) return null;
  // The results of one day, as in a tolerance curve, are no change over time.
  const daily = exact.filter(({ date }, index) => date !== exact[index + 1]?.date);
  const shorter = (count: number) =>
    count > OVERVIEW_POINTS ? Math.max(OVERVIEW_POINTS, Math.floor(count * 0.8)) : count - 1;
  for (
    let count = Math.min(daily.length, HISTORY_POINTS);
    count >= LEAST_RESULTS;
    count = shorter(count)
  ) {
    const before = daily.slice(-OVERVIEW_POINTS, -count).map(({ value }) => value);
    const trend = trendOver(daily.slice(-count), before);
    if (trend) return trend;
  }
  return null;
}

export const trendsOf = (all: Pick<Series, 'key' | 'points'>[]): SeriesTrend[] =>
  all.flatMap(({ key, points }) => {
    const trend = trendOf(points);
    return trend ? { key, ...trend } : [];
  });
