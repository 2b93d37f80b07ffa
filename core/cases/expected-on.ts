import type { Procedure } from '../catalog';
import { addPeriod } from '../forms';

const isWeekend = (day: string) => [0, 6].includes(new Date(day).getUTCDay());
/** Nobody plans around a date further off than this. */
const LONGEST_DAYS = 3660;

/**
 * The day by which the agency expects to finish, if it gives a duration. Business days skip
 * Saturdays and Sundays; holidays are not known.
 */
export function expectedOn(
  { durationDays, businessDays }: Pick<Procedure, 'durationDays' | 'businessDays'>,
  filedOn: string,
): string | null {
  if (durationDays === null || durationDays > LONGEST_DAYS) return null;
  if (!businessDays) return addPeriod(filedOn, `${durationDays}d`);
  // Whole weeks first, leaving one to five days to count.
  const weeks = Math.max(0, Math.ceil(durationDays / 5) - 1);
  let day = addPeriod(filedOn, `${weeks * 7}d`);
  for (let left = durationDays - weeks * 5; left > 0 || isWeekend(day);) {
    day = addPeriod(day, '1d');
    if (!isWeekend(day)) left--;
  }
  return day;
}
