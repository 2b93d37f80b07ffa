import { fold, languageOf } from '../language';
import { MONTH_PATTERN, monthNumber } from './months';

/** `YYYY-MM-DD` if the day exists. Calendar dates have no time zone. */
export function calendarDate(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= 1000 && year <= 9999 ? date.toISOString().slice(0, 10) : null;
}

/** How a locale writes `03/04`; null where both orders are in use or the country is unknown. */
export function dateOrder(locale: string): 'day-first' | 'month-first' | null {
  if (languageOf(locale) === 'es') return 'day-first';
  if (/-(US|PH)$/i.test(locale)) return 'month-first';
  return /^en(-CA)?$/i.test(locale) ? null : 'day-first';
}

/** Every date that typed text can mean: none, one, or two when it is ambiguous. */
export function readDate(typed: string, locale: string): string[] {
  const text = fold(typed.normalize('NFKC'));
  const words = (text.match(/[a-z]+/g) ?? []).filter(
    (word) => !/^(del?|of|st|nd|rd|th|o)$/.test(word),
  );
  const [a = 0, b = 0, c = 0, ...extra] = (text.match(/\d+/g) ?? []).map(Number);
  const existing = (...dates: (string | null)[]) => [
    ...new Set(dates.flatMap((date) => date ?? [])),
  ];
  if (extra.length > 0 || words.length > 1) return [];

  if (words[0]) {
    const month = monthNumber(words[0]);
    return month && !c ? existing(calendarDate(b, month, a), calendarDate(a, month, b)) : [];
  }
  if (a > 31) return existing(calendarDate(a, b, c));

  const readings = existing(calendarDate(c, b, a), calendarDate(c, a, b));
  const order = dateOrder(locale);
  if (!order) return readings;
  return order === 'day-first' ? readings.slice(0, 1) : readings.slice(-1);
}

const EXAMPLE = /\b(\d\d?|dd|mm)[-/. ]+(\d\d?|dd|mm)[-/. ]+(?:\d{4}|yy|aa)/i;
const EXAMPLE_IN_ONE_ORDER = new RegExp(
  String.raw`\b(?:\d{4}-\d\d-\d\d|[ya]{4}-mm-dd|\d\d? (?:de )?(?:${MONTH_PATTERN}) (?:de )?\d{4}|(?:${MONTH_PATTERN}) \d\d?, \d{4})\b`,
  'i',
);

/** Whether an agency's wording shows how to write a date, as in "DD/MM/YYYY" or "27 3 2007". */
export const showsDateExample = (wording: string) =>
  EXAMPLE.test(wording) || EXAMPLE_IN_ONE_ORDER.test(wording);

/** A locale that reads dates in the order of the example in an agency's wording, if it has one. */
export function localeOfExample(wording: string): string | undefined {
  const [, first = '', second = ''] = EXAMPLE.exec(wording) ?? [];
  const isDay = (part: string) => /dd/i.test(part) || Number(part) > 12;
  return isDay(first) ? 'en-GB' : isDay(second) ? 'en-US' : undefined;
}
