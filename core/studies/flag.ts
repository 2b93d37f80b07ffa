import { meaningOfMark } from './mark';
import type { StudyValue } from './study';
import { wordsAgree } from './words';

const JUDGED = ['low', 'high', 'abnormal', 'within'] as const;

export const FLAGS = [...JUDGED, 'unknown'] as const;
export type Flag = (typeof FLAGS)[number];

/** A flag, with `unknown` told apart by its reason. */
export const STANDINGS = [...JUDGED, 'at_limit', 'unclear', 'category', 'no_range'] as const;
export type Standing = (typeof STANDINGS)[number];

type Result = Omit<StudyValue, 'name' | 'unit' | 'specimen' | 'digits' | 'code'>;

/** A limit such as `<5` stands for every number below it, and all of them must stand alike. */
function standingOfNumber(value: number, result: Result): Standing {
  const { comparator, refLow, refHigh, refLowStrict, refHighStrict } = result;
  const low = refLow ?? -Infinity;
  const high = refHigh ?? Infinity;
  const isBelow = value < low || (value === low && refLowStrict === true);
  const isAbove = value > high || (value === high && refHighStrict === true);

  if (comparator === '<' || comparator === '<=') {
    if (isBelow || (value === low && comparator === '<')) return 'low';
    // A range that starts at zero has no lower side: nothing is measured below it.
    if (refLow) return 'unclear';
    if (comparator === '<') return value <= high ? 'within' : 'unclear';
    if (isAbove) return 'unclear';
  } else if (comparator) {
    if (isAbove || (value === high && comparator === '>')) return 'high';
    if (refHigh !== null) return 'unclear';
    if (comparator === '>') return value >= low ? 'within' : 'unclear';
    if (isBelow) return 'unclear';
  }
  if (isBelow) return 'low';
  if (isAbove) return 'high';
  const mayBeStrict =
    refLow === null
      ? value === high && refHighStrict === null
      : refHigh === null && value === low && refLowStrict === null;
  return mayBeStrict ? 'at_limit' : 'within';
}

function standingByRange(result: Result): Standing {
  const { value, text, category, refLow, refHigh, refText } = result;
  if (category) return 'category';
  const hasLimits = (refLow ?? refHigh) !== null;
  if (!hasLimits && !refText) return 'no_range';
  if (value !== null) return hasLimits ? standingOfNumber(value, result) : 'unclear';
  const agrees = wordsAgree(text ?? '', refText ?? '', result);
  return agrees === null ? 'unclear' : agrees ? 'within' : 'abnormal';
}

/**
 * The one judge of a result, from all that its lab printed. A mark outranks the range, except that
 * a mark of "normal" never hides a number that is outside it.
 */
export function standingOf(result: Result): Standing {
  const mark = meaningOfMark(result.mark);
  if (mark === 'high' || mark === 'low') return mark;
  const standing = standingByRange(result);
  if (mark === null || standing === 'high' || standing === 'low') return standing;
  return mark === 'normal' ? 'within' : 'abnormal';
}

/** A result that came with no range and no mark. */
export const isBare = (result: Result) => standingOf(result) === 'no_range';

export function flagFor(standing: Standing): Flag {
  return JUDGED.find((flag) => flag === standing) ?? 'unknown';
}

export const flagOf = (result: Result): Flag => flagFor(standingOf(result));

export function isOutOfRange(standing: Flag | Standing): boolean {
  return standing === 'low' || standing === 'high' || standing === 'abnormal';
}
