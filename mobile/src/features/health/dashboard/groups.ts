import type { Panel, Series } from '@govproc/core/studies';
import { isOutOfRange, PANELS } from '@govproc/core/studies';

export interface ValueGroup {
  id: string;
  /** Null for the values that are out of range now, whatever their panel. */
  panel: Panel | null;
  series: Series[];
}

/** The list draws only the cards near the window, so no card may be very long. */
const ROWS_A_CARD = 20;

export const isOutOfRangeNow = ({ points }: Series) =>
  isOutOfRange(points.at(-1)?.flag ?? 'unknown');

export function groupSeries(all: Series[]): ValueGroup[] {
  return [null, ...PANELS].flatMap((panel) => {
    const members = all.filter(
      (series) => (isOutOfRangeNow(series) ? null : series.panel) === panel,
    );
    return Array.from({ length: Math.ceil(members.length / ROWS_A_CARD) }, (_, card) => ({
      id: `${panel}-${card}`,
      panel,
      series: members.slice(card * ROWS_A_CARD, (card + 1) * ROWS_A_CARD),
    }));
  });
}
