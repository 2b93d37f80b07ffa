import {
  type Amount,
  changeBetween,
  type Limits,
  type Point,
  resultWording,
  sameWords,
  type Series,
  shown,
  type Trend,
  unitAfterNumber,
} from '@govproc/core/studies';
import { remembered } from '@govproc/core/remembered';
import { LANGUAGES } from '@govproc/core/language';
import { useFormat } from '@/i18n';
import { useText } from './text';

/** Raises an exponent that a lab's printer could only write as 10^3. */
export const typeset = (unit: string) =>
  unit.replace(/\^(\d+)/g, (_, power: string) =>
    [...power].map((digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(digit)]).join(''),
  );

export const withUnit = (amount: string, unit: string) => `${amount} ${typeset(unit)}`.trim();

const wordingIn = remembered(LANGUAGES.length, (locale: string) =>
  resultWording(locale, { useGrouping: true }),
);

/** How results are put in words. Chart, table, summary and lists all use it, so they agree. */
export function useWording() {
  const t = useText();
  const format = useFormat();
  const words = wordingIn(format.locale);

  return {
    date: format.calendarDate,
    lab: (lab: string) => lab || t('noLab'),
    amount: words.amount,
    standing: words.standing,

    range(result: Limits & Amount): string | null {
      const range = words.range(result);
      return range ? t(result.value === null ? 'reference' : 'range', { range }) : null;
    },

    target: (target: NonNullable<Series['target']>, unit: string) =>
      unitAfterNumber(words.span(target, target.converted), typeset(unit)),

    trend: (trend: Trend | null | undefined) =>
      trend ? words.trend(trend, format.calendarDate) : null,

    /** Worked out from the numbers as shown, so that the reader's own subtraction agrees. */
    change(earlier: Point | null | undefined, later: Point | null | undefined): string | null {
      if (earlier?.text && later?.text)
        return sameWords(earlier.text, later.text)
          ? t('unchanged')
          : t('was', { text: earlier.text });
      const [from, to] = [earlier, later].map((point) =>
        point?.value == null ? null : { ...point, value: shown(point.value, point.converted) },
      );
      const change = changeBetween(from, to);
      if (change === null) return null;
      return change === 0
        ? t('unchanged')
        : t(change > 0 ? 'up' : 'down', { amount: format.number(Math.abs(change)) });
    },
  };
}
