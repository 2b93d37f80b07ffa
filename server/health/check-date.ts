import { type Context, HOUR, timestamp } from '../platform';
import { invalidFields } from '../platform/errors';

/** A study's date has no zone, and a day begins first in Kiribati. */
const FURTHEST_AHEAD_MS = 14 * HOUR;

export function checkDate(ctx: Context, date: string, field = 'date'): void {
  if (date > timestamp(ctx, FURTHEST_AHEAD_MS).slice(0, 10))
    throw invalidFields([[field, 'The date is in the future.']]);
}
