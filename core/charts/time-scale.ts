export type TimeUnit = 'day' | 'month' | 'year';

export interface TimeScale {
  /** From 0 at the first date to 1 at the last; a single day sits in the middle. */
  position: (date: string) => number;
  ticks: string[];
  /** How much of a tick's date its label needs. */
  unit: TimeUnit;
}

const DAY_MS = 86_400_000;
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 36, 60, 120, 240, 600];

// A date without a time parses as UTC, so none of this depends on the phone's zone.
export const dayOf = (date: string) => Date.parse(date) / DAY_MS;
const dateAt = (ms: number) => new Date(ms).toISOString().slice(0, 10);
const monthOf = (date: string) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
const startOf = (month: number) => dateAt(Date.UTC(Math.floor(month / 12), month % 12));

function calendarTicks(first: string, last: string, most: number): Omit<TimeScale, 'position'> {
  const firstMonth = monthOf(first) + (first.endsWith('-01') ? 0 : 1);
  for (const step of MONTH_STEPS) {
    const start = Math.ceil(firstMonth / step);
    const count = Math.floor(monthOf(last) / step) - start + 1;
    if (count > most) continue;
    if (count < 2) break;
    const ticks = Array.from({ length: count }, (_, index) => startOf((start + index) * step));
    return { ticks, unit: step < 12 ? 'month' : 'year' };
  }
  return {
    ticks: [...new Set([first, last])],
    unit: monthOf(last) - monthOf(first) > 2 ? 'month' : 'day',
  };
}

export function timeScale(first: string, last: string, mostTicks = 4): TimeScale {
  const start = dayOf(first);
  const days = dayOf(last) - start;
  return {
    position: (date) => (days === 0 ? 0.5 : (dayOf(date) - start) / days),
    ...calendarTicks(first, last, mostTicks),
  };
}
