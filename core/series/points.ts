import { convertMeasure, type Measure } from '../analytes';
import {
  decimalsOf,
  flagFor,
  flagOf,
  isOutOfRange,
  type Point,
  standingOf,
  type Study,
  type StudyValue,
} from '../studies';

export type StudyResults = Pick<Study, 'id' | 'date' | 'lab' | 'values'>;

/** A result, still in its printed unit. */
export interface Result {
  study: StudyResults;
  printed: StudyValue;
  measure: Measure;
}

/** Labs round their conversion factors, as well as both results. */
const FACTOR_TOLERANCE = 0.03;
const CONVERTED_DIGITS = 6;

/** The numbers that round to a printed one, in another unit. */
function spread(value: number, { printed, measure }: Result, to: Measure): [number, number] {
  // Without its digits "5.0" is 5, so a whole number may be more exact than it looks.
  const decimals = decimalsOf(printed.digits ?? String(value));
  const rounding = Math.min(10 ** -decimals / 2, Math.abs(value) / 10);
  const slack = rounding + (Math.abs(value) * FACTOR_TOLERANCE) / 2;
  return [convertMeasure(value - slack, measure, to), convertMeasure(value + slack, measure, to)];
}

function isSameResult(a: Result, b: Result): boolean {
  const [first, second] = [a.printed, b.printed];
  if (first.value === null || second.value === null) return first.text === second.text;
  if (first.comparator !== second.comparator) return false;
  if (a.measure.factor === b.measure.factor) return first.value === second.value;
  const [low, high] = spread(first.value, a, a.measure);
  const [otherLow, otherHigh] = spread(second.value, b, a.measure);
  return low <= otherHigh && otherLow <= high;
}

/**
 * Of a result printed twice, keeps the copy that is out of range, then one that can be judged,
 * then the one that needs no converting.
 */
export function withoutRepeats(results: Result[], target: Measure): Result[] {
  function worth({ printed, measure }: Result) {
    const flag = flagOf(printed);
    const judged = isOutOfRange(flag) ? 4 : flag === 'within' ? 2 : 0;
    return judged + Number(measure.factor === target.factor);
  }
  const kept: Result[] = [];
  let studyStart = 0;
  for (const result of results) {
    if (kept.at(-1)?.study !== result.study) studyStart = kept.length;
    const twin = kept.slice(studyStart).find((other) => isSameResult(other, result));
    if (!twin) kept.push(result);
    else if (worth(result) > worth(twin)) kept[kept.lastIndexOf(twin)] = result;
  }
  return kept;
}

export function inUnit(number: number | null, from: Measure, to: Measure): number | null {
  // HbA1c's offset would turn a range from 0 % into one from -23 mmol/mol.
  if (!number) return number;
  const converted = convertMeasure(number, from, to);
  return converted === number ? number : Number(converted.toPrecision(CONVERTED_DIGITS));
}

export function pointOf({ study, printed, measure }: Result, target: Measure): Point {
  const { name, unit, specimen, code, ...result } = printed;
  const { value, digits, refText } = result;
  const converted = measure.factor !== target.factor || measure.offset !== target.offset;
  const standing = standingOf(printed);
  return {
    studyId: study.id,
    date: study.date,
    lab: study.lab,
    ...result,
    ...(converted && {
      value: inUnit(value, measure, target),
      refLow: inUnit(result.refLow, measure, target),
      refHigh: inUnit(result.refHigh, measure, target),
      digits: null,
      refText: null,
    }),
    converted,
    flag: flagFor(standing),
    standing,
    printed: { name, value, digits, unit, refText },
  };
}
