import type { Language } from '@govproc/core/language';
import { MB } from '@govproc/core/limits';
import { localeFor, useLanguage } from './language';

function createFormat(locale: string) {
  // Making an Intl formatter is slow, and lists format hundreds of values.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const numberFormats = new Map<number, Intl.NumberFormat>();

  function moment(at: string | number | Date, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
    dateFormats.set(key, format);
    return format.format(new Date(at));
  }

  function number(value: number, maximumFractionDigits = 10): string {
    const format =
      numberFormats.get(maximumFractionDigits) ??
      new Intl.NumberFormat(locale, { maximumFractionDigits });
    numberFormats.set(maximumFractionDigits, format);
    return format.format(value);
  }

  const day = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const clock = { hour: 'numeric', minute: '2-digit' } as const;
  return {
    locale,
    moment,
    number,
    /** A zoneless `YYYY-MM-DD`: the same day everywhere. */
    calendarDate: (date: string) => moment(date, { ...day, timeZone: 'UTC' }),
    /** The day of an instant, in the phone's zone unless one is given. */
    date: (at: string | number, timeZone?: string) => moment(at, { ...day, timeZone }),
    time: (at: string | number, timeZone?: string) => moment(at, { ...clock, timeZone }),
    dateTime: (at: string | number, timeZone?: string) =>
      moment(at, { ...day, ...clock, timeZone }),
    bytes: (size: number) =>
      size < MB ? `${Math.ceil(size / 1024)} KB` : `${number(size / MB, 1)} MB`,
  };
}

export type Format = ReturnType<typeof createFormat>;

const formats = { en: createFormat(localeFor('en')), es: createFormat(localeFor('es')) };

export const formatFor = (language: Language): Format => formats[language];
export const useFormat = (): Format => formatFor(useLanguage());
