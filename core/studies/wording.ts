import { languageOf } from '../language';
import type { Range } from './range';
import { decimalsOf, shown } from './rounding';
import type { Point, Target } from './series';
import type { StudyValue } from './study';
import type { Trend } from './trend';

const en = {
  between: (low: string, high: string) => `${low} to ${high}`,
  orMore: (low: string) => `${low} or more`,
  upTo: (high: string) => `up to ${high}`,
  standings: {
    high: 'High',
    low: 'Low',
    abnormal: 'Abnormal',
    within: 'In range',
    at_limit: 'At the limit',
    unclear: 'May be in or out of range',
    no_range: 'No range given',
  },
  asExpected: 'As expected',
  notCompared: 'Cannot be compared',
  everyTest: { up: 'Rose at every test', down: 'Fell at every test' },
  overall: { up: 'Rose steadily', down: 'Fell steadily' },
  trend: (move: string, from: string, to: string, date: string) =>
    `${move} since ${date}, from ${from} to ${to}`,
};

const es: typeof en = {
  between: (low, high) => `${low} a ${high}`,
  orMore: (low) => `${low} o más`,
  upTo: (high) => `hasta ${high}`,
  standings: {
    high: 'Alto',
    low: 'Bajo',
    abnormal: 'Anormal',
    within: 'En rango',
    at_limit: 'En el límite',
    unclear: 'Puede estar o no en rango',
    no_range: 'Sin rango indicado',
  },
  asExpected: 'Lo esperado',
  notCompared: 'No se puede comparar',
  everyTest: { up: 'Subió en cada prueba', down: 'Bajó en cada prueba' },
  overall: { up: 'Subió de forma sostenida', down: 'Bajó de forma sostenida' },
  trend: (move, from, to, date) => `${move} desde el ${date}, de ${from} a ${to}`,
};

const SIGNS = { '<': '<', '<=': '≤', '>': '>', '>=': '≥' };

type Converted = { converted?: boolean };
export type Amount = Partial<Pick<StudyValue, 'value' | 'digits' | 'text' | 'comparator'>> &
  Converted;
export type Limits = Range & Pick<StudyValue, 'refText'> & Converted;
export type Judged = Pick<Point, 'standing' | 'category' | 'value'>;

/** Puts a unit after the last number, wherever the words have it: "60 mL/min or more". */
export const unitAfterNumber = (text: string, unit: string) =>
  text.replace(/\d(?=(?: \D*)?$)/, (digit) => `${digit} ${unit}`.trim());

/** How a result, its range and its standing are written, on screen and on paper alike. */
export function resultWording(locale: string, { useGrouping }: { useGrouping: boolean }) {
  const t = { en, es }[languageOf(locale)];
  const formats = new Map<number, Intl.NumberFormat>();

  function number(value: number, decimals = 0): string {
    const digits = { minimumFractionDigits: Math.min(decimals, 20), maximumFractionDigits: 20 };
    const format =
      formats.get(decimals) ?? new Intl.NumberFormat(locale, { ...digits, useGrouping });
    formats.set(decimals, format);
    return format.format(value).replace('-', '−');
  }

  function amount({ value, digits = null, text, comparator, converted = false }: Amount): string {
    if (value == null) return text ?? '';
    return (
      (comparator ? SIGNS[comparator] : '') + number(shown(value, converted), decimalsOf(digits))
    );
  }

  function span(ends: Target, converted = false): string {
    const [low, high] = [ends.low, ends.high].map((value) => amount({ value, converted }));
    if (low) return high ? t.between(low, high) : t.orMore(low);
    return high ? t.upTo(high) : '';
  }

  return {
    number,
    amount,
    /** A target, or any other pair of ends that are included. */
    span,

    /** In the lab's own words where we have them. Empty if no range was printed. */
    range({ refText, refLow, refHigh, refLowStrict, refHighStrict, converted }: Limits): string {
      if (refText) return refText;
      const low = amount({ value: refLow, comparator: refLowStrict ? '>' : null, converted });
      const high = amount({ value: refHigh, comparator: refHighStrict ? '<' : null, converted });
      if (!(low && refLowStrict) && !(high && refHighStrict))
        return span({ low: refLow, high: refHigh }, converted);
      return low && high ? t.between(low, high) : low + high;
    },

    standing({ standing, category, value }: Judged): string {
      if (standing === 'category') return category ?? '';
      if (value === null && standing === 'within') return t.asExpected;
      return value === null && standing === 'unclear' ? t.notCompared : t.standings[standing];
    },

    trend({ everyTest, direction, first, last }: Trend, date: (day: string) => string): string {
      const move = (everyTest ? t.everyTest : t.overall)[direction];
      return t.trend(move, amount(first), amount(last), date(first.date));
    },
  };
}
