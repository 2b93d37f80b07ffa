import { convertMeasure, type Measure } from '../analytes';
import { isSameResult } from '../extraction';
import {
  flagFor,
  flagOf,
  isBare,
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

const CONVERTED_DIGITS = 6;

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
  const studies: Result[][] = [];
  for (const result of results) {
    const kept = studies.at(-1);
    if (kept?.[0]?.study !== result.study) {
      studies.push([result]);
      continue;
    }
    const twin = kept.find(({ printed, measure }) =>
      isSameResult(printed, result.printed, [measure, result.measure]),
    );
    if (!twin) kept.push(result);
    else if (worth(result) > worth(twin)) kept[kept.indexOf(twin)] = result;
  }
  return studies.flat();
}

/** Leaves out a bare result that a later study of its day repeats with a range or a mark. */
export function withoutBareCopies(results: Result[]): Result[] {
  const fuller = new Map<string, Result[]>();
  const kept: Result[] = [];
  for (const result of [...results].reverse()) {
    const { study, printed, measure } = result;
    const later = fuller.get(study.date) ?? [];
    const isCopy = (other: Result) =>
      isSameResult(other.printed, printed, [other.measure, measure]);
    if (!isBare(printed)) {
      later.push(result);
      fuller.set(study.date, later);
    } else if (later.some(isCopy)) continue;
    kept.push(result);
  }
  return kept.reverse();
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
