import { languageOf } from '@govproc/core/language';
import {
  type Amount,
  changeBetween,
  type Limits,
  resultWording,
  sameWords,
  standingOf,
  type Trend,
  unitAfterNumber,
} from '@govproc/core/studies';
import type { Finding } from './findings';
import { TEXT } from './text';

export type Wording = ReturnType<typeof wordingFor>;

type Stated = Omit<Finding, 'names' | 'analyteKey' | 'history' | 'previous'> & Limits;

/** Keeps what a lab printed or a person typed from being read as Markdown. */
export const literal = (text: string) =>
  text.replace(/\s+/g, ' ').replace(/[\\`*_[\]<>#|~&]/g, '\\$&');

// Without the sign, "7.2 10^3/µL" reads as two numbers.
const withUnit = (text: string, unit: string) =>
  unitAfterNumber(text, unit.replace(/^(?=10\D)/, '×'));

/** How findings are put in words. Readings, reports and PDFs all use it, so they agree. */
export function wordingFor(locale: string) {
  const language = languageOf(locale);
  const t = TEXT[language];
  // Without grouping, since "250.000" is two different numbers to two Spanish speakers.
  const words = resultWording(locale, { useGrouping: false });
  const dateIn = (dateStyle: 'long' | 'medium') => {
    const format = new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' });
    return (day: string) => format.format(new Date(day));
  };
  const date = dateIn('long');
  const amount = (result: Amount, unit: string) => withUnit(words.amount(result), unit);

  function placing(result: Stated): string {
    const { standing, value, category, mark } = result;
    if (standing === 'category') return t.category(category ?? '');
    if (mark && standing !== standingOf({ ...result, mark: null }))
      return t.marked(words.standing(result).toLowerCase(), mark);
    if (value === null && standing === 'within') return t.asExpected;
    return t[standing === 'unclear' && !result.comparator ? 'notCompared' : standing];
  }

  return {
    locale,
    language,
    t,
    words,
    date,
    shortDate: dateIn('medium'),
    amount,
    withUnit,
    name: ({ names }: Pick<Finding, 'names'>) => names[language],
    trend: (trend: Trend, unit: string) => `${withUnit(words.trend(trend, date), unit)}.`,

    standing(result: Stated): string {
      const { value, unit } = result;
      const stated = value === null ? `“${amount(result, unit)}”` : amount(result, unit);
      const range = withUnit(words.range(result), unit);
      return `${stated}, ${placing(result)}${range && ` (${range})`}.`;
    },

    change(finding: Pick<Finding, 'previous' | 'unit' | 'value' | 'comparator'> & Amount): string {
      const { previous, unit } = finding;
      if (!previous) return '';
      const isSameWords = previous.text && finding.text && sameWords(previous.text, finding.text);
      const change = isSameWords ? 0 : changeBetween(previous, finding);
      const kind = change === null ? 'earlier' : change === 0 ? 'same' : change > 0 ? 'up' : 'down';
      return t[kind](amount(previous, unit), date(previous.date), amount(finding, unit));
    },
  };
}
