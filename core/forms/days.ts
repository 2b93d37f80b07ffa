import { calendarDate } from './typed-date';

const STEP = String.raw`([-+]?\d{1,4})([dmy])`;
/** A number of days, months or years: `14d`, `6m`, `-18y`. */
export const PERIOD = new RegExp(`^${STEP}$`);
const FROM_TODAY = new RegExp(`^today(?:(?=[-+])${STEP})?$`);

/** Whether an agency's text names a day: `2027-03-31`, `today`, `today+14d` or `today-18y`. */
export function isDayBound(text: string): boolean {
  const [year = 0, month = 0, day = 0] = text.split('-').map(Number);
  return FROM_TODAY.test(text) || calendarDate(year, month, day) === text;
}

/** A month after 31 January is the last of February. */
export function addPeriod(date: string, period: string): string {
  const [, count = 0, unit] = PERIOD.exec(period) ?? [];
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  const months = unit === 'd' ? 0 : Number(count) * (unit === 'y' ? 12 : 1);
  const lastDay = new Date(Date.UTC(year, month + months, 0)).getUTCDate();
  const moved = Date.UTC(
    year,
    month - 1 + months,
    unit === 'd' ? day + Number(count) : Math.min(day, lastDay),
  );
  const withinCalendar = Math.min(Math.max(moved, Date.UTC(1000, 0)), Date.UTC(9999, 11, 31));
  return new Date(withinCalendar).toISOString().slice(0, 10);
}

export const resolveDay = (bound: string, today: string) =>
  bound.startsWith('today') ? addPeriod(today, bound.slice('today'.length)) : bound;

// Making an Intl formatter is slow.
const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(locale: string, month: 'numeric' | 'long', timeZone: string) {
  const key = `${locale} ${month} ${timeZone}`;
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat(locale, { year: 'numeric', month, day: 'numeric', timeZone });
  formats.set(key, format);
  return format;
}

/** The date in a time zone, as `YYYY-MM-DD`. A phone that lacks the zone gets the date in UTC. */
export function dayIn(timeZone: string, at: Date | number = Date.now()): string {
  try {
    const parts = formatFor('en-US', 'numeric', timeZone).format(at).match(/\d+/g) ?? [];
    const [month = 0, day = 0, year = 0] = parts.map(Number);
    return calendarDate(year, month, day) as string;
  } catch {
    return new Date(at).toISOString().slice(0, 10);
  }
}

export const dayInWords = (day: string, locale: string) =>
  formatFor(locale, 'long', 'UTC').format(new Date(day));
