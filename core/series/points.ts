import { convertMeasure, type Measure } from '../analytes';
import { flagOf, type Point, type Study, type StudyValue } from '../studies';

export type StudyResults = Pick<Study, 'id' | 'date' | 'lab' | 'values'>;

/** A numeric result, still in its printed unit. */
export interface Result {
  study: StudyResults;
  printed: StudyValue;
  value: number;
  measure: Measure;
}

/** Labs round their conversion factors, as well as both results. */
const FACTOR_TOLERANCE = 0.03;
const CONVERTED_DIGITS = 6;

/** The numbers that round to a printed one, in another unit. */
function spread({ value, measure }: Result, to: Measure): [low: number, high: number] {
  const decimals = String(value).split('.')[1]?.length ?? 0;
  // "5.0" is stored as 5, so a whole number may be more exact than it looks.
  const rounding = Math.min(10 ** -decimals / 2, Math.abs(value) / 10);
  const slack = rounding + (Math.abs(value) * FACTOR_TOLERANCE) / 2;
  return [convertMeasure(value - slack, measure, to), convertMeasure(value + slack, measure, to)];
}

function isSameResult(a: Result, b: Result): boolean {
  if (a.printed.comparator !== b.printed.comparator) return false;
  if (a.measure.factor === b.measure.factor) return a.value === b.value;
  const [low, high] = spread(a, a.measure);
  const [otherLow, otherHigh] = spread(b, a.measure);
  return low <= otherHigh && otherLow <= high;
}

/** Of a result printed twice, keeps the copy with a range, then the one that needs no converting. */
export function withoutRepeats(results: Result[], target: Measure): Result[] {
  const worth = ({ printed, measure }: Result) =>
    ((printed.refLow ?? printed.refHigh) === null ? 0 : 2) +
    (measure.factor === target.factor ? 1 : 0);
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

export function pointsOf(results: Result[], target: Measure): Point[] {
  return results.map(({ study, printed, value, measure }) => {
    const inTarget = (number: number) => {
      const converted = convertMeasure(number, measure, target);
      if (converted === number) return number;
      // HbA1c's offset would turn a range from 0 % into one from -23 mmol/mol.
      if (number === 0) return 0;
      return Number(converted.toPrecision(CONVERTED_DIGITS));
    };
    return {
      studyId: study.id,
      date: study.date,
      lab: study.lab,
      value: inTarget(value),
      comparator: printed.comparator,
      refLow: printed.refLow === null ? null : inTarget(printed.refLow),
      refHigh: printed.refHigh === null ? null : inTarget(printed.refHigh),
      flag: flagOf(printed),
      printed: { name: printed.name, value, unit: printed.unit },
    };
  });
}
