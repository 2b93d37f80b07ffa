import {
  changeBetween,
  type ComparedResult,
  type Flag,
  isConverted,
  type Point,
  shown,
  type StudyValue,
} from '@govproc/core/studies';
import { useFormat } from '@/i18n';
import { useText } from './text';

const SIGNS = { '<': '<', '<=': '≤', '>': '>', '>=': '≥' };

export type Result = Point | StudyValue | ComparedResult;
export type Flagged = { flag: Flag } & Partial<Pick<Point, 'refLow' | 'refHigh'>>;

const wasConverted = (result: Result) =>
  'printed' in result ? isConverted(result) : 'converted' in result && result.converted;

/** Raises an exponent that a lab's printer could only write as 10^3. */
export const typeset = (unit: string) =>
  unit.replace(/\^(\d+)/g, (_, power: string) =>
    [...power].map((digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(digit)]).join(''),
  );

export const withUnit = (amount: string, unit: string) => `${amount} ${typeset(unit)}`.trim();

/** How results are put in words. Chart, table, summary and lists all use it, so they agree. */
export function useWording() {
  const t = useText();
  const format = useFormat();
  const number = (value: number, converted: boolean) =>
    format.number(shown(value, converted)).replace('-', '−');

  return {
    date: format.calendarDate,
    lab: (lab: string) => lab || t('noLab'),

    amount(result: Result): string {
      if (result.value === null) return ('text' in result && result.text) || '';
      return (
        (result.comparator ? SIGNS[result.comparator] : '') +
        number(result.value, wasConverted(result))
      );
    },

    flag({ flag, refLow, refHigh }: Flagged): string {
      if (flag !== 'unknown') return t(flag);
      return t((refLow ?? refHigh) == null ? 'noRange' : 'unclear');
    },

    range(result: Point | StudyValue): string | null {
      const [low, high] = [result.refLow, result.refHigh].map((limit) =>
        limit === null ? null : number(limit, wasConverted(result)),
      );
      if (low && high) return t('range', { range: t('between', { low, high }) });
      if (low) return t('range', { range: t('orMore', { low }) });
      return high ? t('range', { range: t('upTo', { high }) }) : null;
    },

    /** Worked out from the numbers as shown, so that the reader's own subtraction agrees. */
    change(earlier: Result | null | undefined, later: Result | null | undefined): string | null {
      const [from, to] = [earlier, later].map((result) =>
        result?.value == null
          ? null
          : { ...result, value: shown(result.value, wasConverted(result)) },
      );
      const change = changeBetween(from, to);
      if (change === null) return null;
      return change === 0
        ? t('unchanged')
        : t(change > 0 ? 'up' : 'down', { amount: format.number(Math.abs(change)) });
    },
  };
}
