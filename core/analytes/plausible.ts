import { convert } from './convert';
import { identify, type PrintedTest } from './identify';

interface PrintedResult extends PrintedTest {
  value: number | null;
  refLow?: number | null;
  refHigh?: number | null;
}

export interface Doubt {
  /** `implausible`: hardly possible for this test. `far_from_range`: possible, but worth a look. */
  reason: 'implausible' | 'far_from_range';
  /** The same digits with the decimal point moved, when only one place for it makes sense. */
  suggestion: number | null;
}

const POINT_SHIFTS = [0.1, 0.01, 0.001, 1000];
/** A lost decimal point multiplies by ten at least; illness seldom does. */
const FAR = 5;

/** Whether to ask the user to check a result, as when OCR loses a decimal point. */
export function questionValue(result: PrintedResult): Doubt | null {
  const { value, refLow, refHigh } = result;
  if (value === null) return null;
  const analyte = identify(result);
  const isPlausible = (candidate: number) => {
    if (!analyte) return true;
    const converted = convert(analyte, candidate, result.unit ?? '', analyte.units[0] ?? '');
    const [min, max] = analyte.plausible;
    return converted === null || (converted >= min && converted <= max);
  };
  const isInRange = (candidate: number) =>
    candidate >= (refLow ?? -Infinity) && candidate <= (refHigh ?? Infinity);

  const shifted = POINT_SHIFTS.map((shift) => Number((value * shift).toPrecision(12))).filter(
    isPlausible,
  );
  const inRange = shifted.filter(isInRange);
  const likely = inRange.length > 0 ? inRange : shifted;
  const suggestion = likely.length === 1 ? (likely[0] ?? null) : null;

  if (!isPlausible(value)) return { reason: 'implausible', suggestion };
  const rangeHasDecimals = !Number.isInteger(refLow ?? 0) || !Number.isInteger(refHigh ?? 0);
  const lostItsPoint =
    Number.isInteger(value) && rangeHasDecimals && value > FAR * (refHigh ?? Infinity);
  return lostItsPoint ? { reason: 'far_from_range', suggestion } : null;
}
