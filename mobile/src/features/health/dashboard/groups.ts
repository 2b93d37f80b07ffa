import { isOutOfRangeNow, PANELS, type Series } from '@govproc/core/studies';

/** A test stands in the first of these that it belongs to. */
const GROUPS = ['pinned', 'outOfRange', ...PANELS] as const;

export interface ValueGroup {
  id: string;
  group: (typeof GROUPS)[number];
  series: Series[];
}

/** The list draws only the cards near the window, so no card may be very long. */
const ROWS_A_CARD = 20;

const groupOf = (series: Series) =>
  series.pinned ? 'pinned' : isOutOfRangeNow(series) ? 'outOfRange' : series.panel;

export function groupSeries(all: Series[]): ValueGroup[] {
  return GROUPS.flatMap((group) => {
    const members = all.filter((series) => groupOf(series) === group);
    return Array.from({ length: Math.ceil(members.length / ROWS_A_CARD) }, (_, card) => ({
      id: `${group}-${card}`,
      group,
      series: members.slice(card * ROWS_A_CARD, (card + 1) * ROWS_A_CARD),
    }));
  });
}
