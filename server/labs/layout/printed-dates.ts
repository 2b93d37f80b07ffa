import { calendarDate, MONTH_PATTERN, monthNumber } from '@govproc/core/forms';

// OCR reads the O of October as a zero.
const MONTH = `(?:${MONTH_PATTERN}|0ct(?:ober|ubre)?)\\.?`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th|º)?`;
// OCR may join the time to the year.
const YEAR = String.raw`(?:(?:19|20)\d\d(?!:\d)(?=\d\d?:|\d{4}|\D|$)|\d\d(?:(?=\d\d:\d)|(?![\d:a-z]|[.,]\d)))`;

// In "Visit 1 - March 14, 2025", the 1 is no day and the 14 no year.
export const DATE = [
  String.raw`(?:19|20)\d\d(?:-\d\d?-|/\d\d?/|\.\d\d?\.)\d\d?`,
  String.raw`(?:19|20)\d\d[-/]${MONTH}[-/]\d\d?`,
  String.raw`\d\d?(?: ?/ ?\d\d? ?/ ?|-\d\d?-|\.\d\d?\.)${YEAR}`,
  `${DAY}(?:[-/. ]| ?(?:de|of|-) ?)?${MONTH}(?! \\d\\d?,? (?:19|20)\\d\\d)(?:[-/ ]| ?(?:,|del?|-) ?)?${YEAR}`,
  `${MONTH}[-/ ]?${DAY}(?:[,.] ?|[-/ ])${YEAR}`,
].join('|');

export const DATE_ORDERS = ['day first', 'month first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a printed date means in each order that makes it a real day. */
export type DateReadings = Partial<Record<DateOrder, string>>;

const dayOf = (year: number, month: number, day: number) =>
  calendarDate(year >= 100 ? year : year + (year < 70 ? 2000 : 1900), month, day) ?? undefined;

export function readingsOf(printed: string): DateReadings {
  const text = printed.replace('0ct', 'oct');
  const named = monthNumber(new RegExp(MONTH_PATTERN).exec(text)?.[0] ?? '');
  const [a = 0, b = 0, c = 0] = (text.match(/\d+/g) ?? []).map(Number);
  if (!named && a < 100) return { 'day first': dayOf(c, b, a), 'month first': dayOf(c, a, b) };
  const day = named ? (a > 100 ? dayOf(a, named, b) : dayOf(b, named, a)) : dayOf(a, b, c);
  return { 'day first': day, 'month first': day };
}

export const daysOf = (readings: DateReadings) => [
  ...new Set(Object.values(readings).filter(Boolean)),
];
