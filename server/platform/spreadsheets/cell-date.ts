import { readDate } from '@govproc/core/forms';

const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const TIME_OF_DAY = /(?:T|,? )\d{1,2}:\d\d.*$/;

/** A locale that reads 03/04/2025 in the order which the column's other dates prove. */
export function dateLocale(dates: string[], locale: string): string {
  const parts = dates.map((date) => /^(\d\d?)[/.-](\d\d?)[/.-]\d/.exec(date.trim()));
  const isDay = (place: number) => parts.some((part) => Number(part?.[place]) > 12);
  // Plain "en" has no order of its own, so it leaves the dates of a mixed column unread.
  if (isDay(1)) return isDay(2) ? 'en' : 'en-GB';
  return isDay(2) ? 'en-US' : locale;
}

/** `YYYY-MM-DD`, or undefined unless the text is exactly one day. */
export function readDay(text: string, locale: string): string | undefined {
  // A date that lost its format is Excel's count of days; these span 1982 to 2064.
  if (/^[345]\d{4}(?:[.,]\d+)?$/.test(text)) {
    return new Date(EXCEL_EPOCH + parseInt(text) * 86_400_000).toISOString().slice(0, 10);
  }
  const day = text
    .slice(0, 100)
    .replace(TIME_OF_DAY, '')
    .replace(/^(?:[a-z]+day|lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bado|domingo),? /i, '')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(?<=^\d\d?[/.-]\w{1,4}[/.-])\d\d$/, '20$&');
  const readings = readDate(day, locale);
  return readings.length === 1 ? readings[0] : undefined;
}
