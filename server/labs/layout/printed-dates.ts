const MONTHS = [
  'jan(?:uary)?|ene(?:ro)?',
  'feb(?:ruary|rero)?',
  'mar(?:ch|zo)?',
  'apr(?:il)?|abr(?:il)?',
  'mayo?',
  'jun(?:e|io)?',
  'jul(?:y|io)?',
  'aug(?:ust)?|ago(?:sto)?',
  'sep(?:tember|tiembre|t)?|set(?:iembre)?',
  '[o0]ct(?:ober|ubre)?',
  'nov(?:ember|iembre)?',
  'dec(?:ember)?|dic(?:iembre)?',
];
const MONTH_PATTERNS = MONTHS.map((month) => new RegExp(month));
const MONTH = `(?:${MONTHS.join('|')})\\.?`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th|º)?`;
// OCR may join the time to the year.
const YEAR = String.raw`(?:(?:19|20)\d\d(?!:\d)(?=\d\d?:|\d{4}|\D|$)|\d\d(?:(?=\d\d:\d)|(?![\d:a-z]|[.,]\d)))`;

export const DATE = [
  String.raw`(?:19|20)\d\d(?:-\d\d?-|/\d\d?/|\.\d\d?\.)\d\d?`,
  String.raw`(?:19|20)\d\d[-/]${MONTH}[-/]\d\d?`,
  String.raw`\d\d?(?: ?/ ?\d\d? ?/ ?|-\d\d?-|\.\d\d?\.)${YEAR}`,
  `${DAY}(?:[-/. ]| ?(?:de|of|-) ?)?${MONTH}(?:[-/ ]| ?(?:,|del?|-) ?)?${YEAR}`,
  `${MONTH}[-/ ]?${DAY}(?:[,.] ?|[-/ ])${YEAR}`,
].join('|');

export type DateOrder = 'day first' | 'month first';

/** What a printed date means in each order that makes it a real day. */
export type DateReadings = Partial<Record<DateOrder, string>>;

function dayOf(year: number, month: number, day: number): string | undefined {
  const fullYear = year >= 100 ? year : year + (year < 70 ? 2000 : 1900);
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  const isReal = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isReal ? date.toISOString().slice(0, 10) : undefined;
}

export function readingsOf(printed: string): DateReadings {
  const named = MONTH_PATTERNS.findIndex((month) => month.test(printed)) + 1;
  const [a = 0, b = 0, c = 0] = (printed.replace('0ct', '').match(/\d+/g) ?? []).map(Number);
  if (!named && a < 100) return { 'day first': dayOf(c, b, a), 'month first': dayOf(c, a, b) };
  const day = named ? (a > 100 ? dayOf(a, named, b) : dayOf(b, named, a)) : dayOf(a, b, c);
  return { 'day first': day, 'month first': day };
}

export const daysOf = (readings: DateReadings) => [
  ...new Set(Object.values(readings).filter(Boolean)),
];
