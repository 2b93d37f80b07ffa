import { convert, identify } from '../analytes';
import { fold } from '../language';
import { sameWords, type StudyValue } from '../studies';

/** Equal for results of one test, however each spells it. */
export function testKeyOf(value: StudyValue): string {
  const letters = fold(value.name).replace(/[^\p{L}\d%#+]/gu, '');
  return identify(value)?.key ?? `${value.specimen ?? 'blood'} ${letters}`;
}

const halfOfLastDigit = ({ value, digits }: StudyValue) =>
  0.5 / 10 ** ((digits ?? String(value)).split('.')[1]?.length ?? 0);

/** Labs convert with factors of two or three figures, such as 18 for glucose. */
const FACTOR_ERROR = 0.005;

/** Whether two results of one test are one measurement, perhaps printed in two units. */
export function isSameResult(a: StudyValue, b: StudyValue): boolean {
  if (a.value === null || b.value === null)
    return a.value === b.value && sameWords(a.text ?? '', b.text ?? '');
  if (a.comparator !== b.comparator) return false;
  if (!a.unit || !b.unit) return a.value === b.value;
  const [least, converted, most] = [-1, 0, 1].map((side) =>
    convert(identify(a), (b.value ?? 0) + side * halfOfLastDigit(b), b.unit, a.unit),
  );
  if (least == null || most == null) return false;
  if (converted === b.value) return a.value === b.value;
  const slack = halfOfLastDigit(a) + FACTOR_ERROR * Math.abs(a.value);
  return a.value >= least - slack && a.value <= most + slack;
}
