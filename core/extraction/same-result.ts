import { convertMeasure, identify, type Measure, measureOf } from '../analytes';
import { fold } from '../language';
import { decimalsOf, sameWords, type StudyValue } from '../studies';

/** Equal for results of one test, however each spells it. */
export function testKeyOf(value: StudyValue): string {
  const letters = fold(value.name).replace(/[^\p{L}\d%#+]/gu, '');
  return identify(value)?.key ?? `${value.specimen ?? 'blood'} ${letters}`;
}

/** Labs round their conversion factors, as well as both results. */
const FACTOR_TOLERANCE = 0.03;

/** The least and the most that a printed number may stand for, in another unit. */
function spreadOf({ value, digits }: StudyValue, from: Measure, to: Measure) {
  const number = value ?? 0;
  // Without its digits "5.0" is 5, so a whole number may be more exact than it looks.
  const rounding = Math.min(10 ** -decimalsOf(digits ?? String(value)) / 2, Math.abs(number) / 10);
  const slack = rounding + (Math.abs(number) * FACTOR_TOLERANCE) / 2;
  return {
    low: convertMeasure(number - slack, from, to),
    high: convertMeasure(number + slack, from, to),
  };
}

/** Whether two results of one test are one measurement, perhaps printed in two units. */
export function isSameResult(a: StudyValue, b: StudyValue, measures?: [Measure, Measure]): boolean {
  if (a.value === null || b.value === null)
    return a.value === b.value && sameWords(a.text ?? '', b.text ?? '');
  if (a.comparator !== b.comparator) return false;
  if (!measures && (!a.unit || !b.unit)) return a.value === b.value;
  const [ofA, ofB] = measures ?? [measureOf(identify(a), a.unit), measureOf(identify(a), b.unit)];
  if (ofA.family !== ofB.family) return false;
  if (ofA.factor === ofB.factor) return a.value === b.value;
  const [first, second] = [spreadOf(a, ofA, ofA), spreadOf(b, ofB, ofA)];
  return first.low <= second.high && second.low <= first.high;
}
