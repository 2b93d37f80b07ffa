import type { Point } from '../studies';
import type { Band } from './layout';

/** The side of a square that holds any marker. */
export const MARKER_SIZE = 22;

const CIRCLE = 'M-3.5 0a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0Z';
const SHAPES = {
  high: 'M0 -4.5L5 4.5H-5Z',
  low: 'M0 4.5L5 -4.5H-5Z',
  abnormal: 'M0 -5L5 0L0 5L-5 0Z',
  within: CIRCLE,
  unknown: CIRCLE,
};
const BELOW_LIMIT = 'M-6 0H6M0 0V4M-3.5 4H3.5L0 9Z';
const ABOVE_LIMIT = 'M-6 0H6M0 0V-4M-3.5 -4H3.5L0 -9Z';

/** An SVG path around the origin. A limit is a bar, with an arrow to where the value lies. */
export function markerPath({ flag, comparator }: Pick<Point, 'flag' | 'comparator'>): string {
  if (comparator) return comparator.startsWith('<') ? BELOW_LIMIT : ABOVE_LIMIT;
  return SHAPES[flag];
}

/** SVG paths for the band's area, and for those of its edges that are real limits. */
export function bandPaths(bands: Band[]): { area: string; edges: string } {
  const edge = ({ left, right }: Band, limit: number | null, y: number) =>
    limit === null ? '' : `M${left} ${y}H${right}`;
  return {
    area: bands
      .map(({ left, right, top, bottom }) => `M${left} ${top}H${right}V${bottom}H${left}Z`)
      .join(''),
    edges: bands
      .map((band) => edge(band, band.refHigh, band.top) + edge(band, band.refLow, band.bottom))
      .join(''),
  };
}
