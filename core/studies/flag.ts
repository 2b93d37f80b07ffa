import type { StudyValue } from './study';

export const FLAGS = ['low', 'high', 'within', 'unknown'] as const;
export type Flag = (typeof FLAGS)[number];

type Result = Pick<StudyValue, 'value' | 'comparator' | 'refLow' | 'refHigh'>;

/**
 * Where a result stands against its own range, ends included. A limit such as `<5` stands for
 * every number below it, and gets a flag only when all of them would get the same one.
 */
export function flagOf({ value, comparator, refLow, refHigh }: Result): Flag {
  if (value === null || (refLow === null && refHigh === null)) return 'unknown';
  const low = refLow ?? -Infinity;
  const high = refHigh ?? Infinity;

  if (comparator === '<' || comparator === '<=') {
    if (value < low || (value === low && comparator === '<')) return 'low';
    // A range that starts at zero has no lower side: nothing is measured below it.
    return value <= high && (refLow === null || refLow === 0) ? 'within' : 'unknown';
  }
  if (comparator === '>' || comparator === '>=') {
    if (value > high || (value === high && comparator === '>')) return 'high';
    return value >= low && refHigh === null ? 'within' : 'unknown';
  }
  if (value < low) return 'low';
  return value > high ? 'high' : 'within';
}

export function isOutOfRange(flag: Flag): boolean {
  return flag === 'low' || flag === 'high';
}
