import { languageOf } from '@govproc/core/language';
import { changeBetween, type StudyValue } from '@govproc/core/studies';
import type { Finding } from './findings';
import { TEXT } from './text';

export type Wording = ReturnType<typeof wordingFor>;

/** Keeps what a lab printed or a person typed from being read as Markdown. */
export const literal = (text: string) =>
  text.replace(/\s+/g, ' ').replace(/[\\`*_[\]<>#|~&]/g, '\\$&');

/** How findings are put in words. The reading, the report and its PDF all use it, so they agree. */
export function wordingFor(locale: string) {
  const language = languageOf(locale);
  const t = TEXT[language];
  // Without grouping, since "250.000" is two different numbers to two Spanish speakers.
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 10, useGrouping: false });
  const dates = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const number = (value: number) => numbers.format(value).replace('-', '−');
  const date = (day: string) => dates.format(new Date(day));

  function amount({ value, comparator, text }: Partial<StudyValue>, unit: string): string {
    if (value == null) return text ?? '';
    const sign = comparator?.replace('<=', '≤').replace('>=', '≥') ?? '';
    // Without the sign, "7.2 10^3/µL" reads as two numbers.
    return `${sign}${number(value)} ${unit.replace(/^(?=10\D)/, '×')}`.trim();
  }

  function range({ refLow, refHigh }: Finding, unit: string): string {
    const last = amount({ value: refHigh ?? refLow }, unit);
    if (refLow === null) return last && t.upTo(last);
    return refHigh === null ? t.orMore(last) : t.between(number(refLow), last);
  }

  return {
    locale,
    language,
    t,
    number,
    date,
    amount,
    range,
    name: (finding: Finding) => finding.names[language],

    standing(finding: Finding): string {
      const result = amount(finding, finding.unit);
      const limits = range(finding, finding.unit);
      if (finding.value === null) return `“${result}”.`;
      return `${result}, ${limits ? `${t[finding.flag]} (${limits})` : t.noRange}.`;
    },

    change(finding: Finding): string {
      const { previous, unit } = finding;
      if (!previous) return '';
      const change = changeBetween(previous, finding);
      const kind = change === null ? 'earlier' : change === 0 ? 'same' : change > 0 ? 'up' : 'down';
      return t[kind](amount(previous, unit), date(previous.date), amount(finding, unit));
    },
  };
}
