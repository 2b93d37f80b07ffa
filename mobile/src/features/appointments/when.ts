import { remembered } from '@govproc/core/remembered';
import type { Format } from '@/i18n';

/** The agency's zone, or the phone's own if its zone data is too old to have that one. */
export const usableZone = remembered(100, (timeZone: string) => {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
});

/** A moment on the agency's clock. It names the zone, since the phone may be in another. */
export const agencyTime = (format: Format, at: string, timeZone: string) =>
  format.moment(at, {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone: usableZone(timeZone),
  });

/** Parts of a zoneless `YYYY-MM-DD`. */
export const dayText = (
  format: Format,
  date: string,
  parts: Intl.DateTimeFormatOptions = { weekday: 'long', month: 'long', day: 'numeric' },
) => format.moment(date, { ...parts, timeZone: 'UTC' });
