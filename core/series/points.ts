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

interface Spread {
  result: Result;
  low: number;
  high: number;
}

/** The numbers that round to a printed one, in another unit. */
function spreadOf(result: Result, to: Measure): Spread {
  const { printed, measure } = result;
  const value = printed.value ?? 0;
  // Without its digits "5.0" is 5, so a whole number may be more exact than it looks.
  const decimals = decimalsOf(printed.digits ?? String(value));
  const rounding = Math.min(10 ** -decimals / 2, Math.abs(value) / 10);
  const slack = rounding + (Math.abs(value) * FACTOR_TOLERANCE) / 2;
  return {
    result,
    low: convertMeasure(value - slack, measure, to),
    high: convertMeasure(value + slack, measure, to),
  };
}

function isSameResult(a: Spread, b: Spread): boolean {
  const [first, second] = [a.result.printed, b.result.printed];
  if (first.value === null || second.value === null) return first.text === second.text;
  if (first.comparator !== second.comparator) return false;
  if (a.result.measure.factor === b.result.measure.factor) return first.value === second.value;
  return a.low <= b.high && b.low <= a.high;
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
  const studies: Spread[][] = [];
  for (const result of results) {
    const spread = spreadOf(result, target);
    const kept = studies.at(-1);
    if (kept?.[0]?.result.study !== result.study) {
      studies.push([spread]);
      continue;
    }
    const twin = kept.find((other) => isSameResult(other, spread));
    if (!twin) kept.push(spread);
    else if (worth(result) > worth(twin.result)) Object.assign(twin, spread);
  }
  return studies.flat().map(({ result }) => result);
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
