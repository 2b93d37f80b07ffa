import { readNumber } from '../forms';
import { fold } from '../language';
import type { StudyValue } from './study';

export type Range = Pick<StudyValue, 'refLow' | 'refHigh' | 'refLowStrict' | 'refHighStrict'>;

export const NO_RANGE: Range = {
  refLow: null,
  refHigh: null,
  refLowStrict: false,
  refHighStrict: false,
};

const LONGEST_RANGE = 200;
const NUMBER = String.raw`([-+]?[.,]?\d(?:[\d.,'’]| (?=\d{3}\b))*)`;
const OR_EQUAL = String.raw`(?:o|or|/) ?(?:=|igual|equal to)`;
const THAN = '(?: (?:than|que|de|al?))?';
/** A unit may follow a number. A word such as "years" or a second number may not. */
const UNIT = String.raw`(?: ?(?:%|[a-zµμ]*\d*/\S+|[fp][lg]|(?:m?[iu]+|s|seg|sec|mmhg)))?`;
const form = (pattern: string) => new RegExp(`^${pattern}$`);

const BETWEEN = form(
  `(?:(?:de|desde|from|entre|between) )?${NUMBER}${UNIT} ?(?:-|to|a|hasta|y|and) ?${NUMBER}${UNIT}`,
);
const LESS = '(?:less|lower|menor|menos|inferior)';
const MORE = '(?:greater|more|higher|mayor|mas|superior)';
const before = (words: string) => form(`(?:${words}):? ?${NUMBER}${UNIT}`);
const after = (words: string) => form(`${NUMBER}${UNIT} (?:or|and|o|y) (?:${words})`);

const ONE_SIDED: [RegExp, end: 'low' | 'high', strict: boolean][] = [
  [
    before(`<=|=<|≤|(?:<|${LESS}${THAN}) ?${OR_EQUAL}${THAN}|up to|at most|hasta|max[a-z.]*`),
    'high',
    false,
  ],
  [before(`<|${LESS}${THAN}|below|under`), 'high', true],
  [after(`${LESS}|below|under`), 'high', false],
  [
    before(`>=|=>|≥|(?:>|${MORE}${THAN}) ?${OR_EQUAL}${THAN}|at least|from|desde|min[a-z.]*`),
    'low',
    false,
  ],
  [before(`>|${MORE}${THAN}|above|over`), 'low', true],
  [after(`${MORE}|above|over`), 'low', false],
  // "60+". With one digit it is a grade, as in "2+".
  [form(`(?=\\d{2}|\\d[.,])${NUMBER} ?\\+${UNIT}`), 'low', false],
];

/**
 * Every range that typed text such as "70-99", "<5.7" or "hasta 200" can mean: none, one, or two
 * when a number such as 1,250 reads two ways in this locale.
 */
export function readRange(typed: string, locale: string): Range[] {
  if (typed.length > LONGEST_RANGE) return [];
  const text = fold(typed.normalize('NFKC'))
    .replace(/[‐-―−]/g, '-')
    .replace(/^\s*[([]|[)\]]\s*$/g, '')
    .replace(/\s+/g, ' ')
    .trim();

  const [, first, second] = BETWEEN.exec(text) ?? [];
  if (first !== undefined && second !== undefined) {
    const [lows, highs] = [readNumber(first, locale), readNumber(second, locale)];
    // Two ambiguous ends are written in the same way.
    const pairs = lows.flatMap((refLow, index) =>
      (lows.length === highs.length ? highs.slice(index, index + 1) : highs).map((refHigh) => ({
        ...NO_RANGE,
        refLow,
        refHigh,
      })),
    );
    return pairs.filter(({ refLow, refHigh }) => refLow <= refHigh);
  }
  for (const [pattern, end, strict] of ONE_SIDED) {
    const [, limit] = pattern.exec(text) ?? [];
    if (limit === undefined) continue;
    return readNumber(limit, locale).map((number) =>
      end === 'low'
        ? { ...NO_RANGE, refLow: number, refLowStrict: strict }
        : { ...NO_RANGE, refHigh: number, refHighStrict: strict },
    );
  }
  return [];
}

const significant = (digits: string) => digits.replace(/\D/g, '').replace(/^0+|0+$/g, '');

/** For words that are more than a range, such as "Desirable: <200", in either decimal mark. */
function holdsDigits(words: string, { refLow, refHigh }: Range): boolean {
  const printed = [/\d+(?:[.,'’]\d+)*/g, /\d+(?:[.,'’]\d+| \d{3}\b)*/g]
    .flatMap((number) => words.match(number) ?? [])
    .map(significant);
  return [refLow, refHigh].every(
    (limit) => !limit || printed.includes(significant(limit.toExponential().split('e')[0] ?? '')),
  );
}

/**
 * Makes a range's words and numbers agree. Words alone get their numbers, words say whether their
 * ends are strict, and words that a correction of the numbers left behind go.
 */
export function reconcileRange(words: string, given: Range): Partial<Range> & { refText?: null } {
  // Spanish leaves a number such as 1,250 open, so nothing is guessed.
  const readings = readRange(words, 'es');
  if ((given.refLow ?? given.refHigh) === null) return (readings.length === 1 && readings[0]) || {};
  if (readings.length === 0) return holdsDigits(words, given) ? {} : { refText: null };
  const isSame = ({ refLow, refHigh }: Range) =>
    (refLow ?? 0) === (given.refLow ?? 0) && refHigh === given.refHigh;
  const reading = readings.find(isSame);
  return reading ? { ...reading, refLow: given.refLow } : { refText: null };
}
