import type { Analyte } from './analyte';
import { plainUnit, type Unit, unitReadings } from './units';

interface UnitFit {
  unit: Unit;
  /** Powers of ten between this unit and the nearest one that the table lists for the test. */
  distance: number;
  /** printed = factor × (value in the test's first unit) + offset; null if there is no such rule. */
  rule: { factor: number; offset: number } | null;
}

/** A unit a thousand times off marks another test: albumin in mg/L was measured in urine. */
const FARTHEST = 2.9;
const SAME_SIZE_EVERYWHERE = ['mass/volume', 'activity/volume'];

/** How a printed unit measures a test, or null if labs do not report the test that way. */
export function unitFor(analyte: Analyte, text: string): UnitFit | null {
  let best: UnitFit | null = null;
  for (const [label, equivalence] of Object.entries(analyte.equivalences)) {
    const [listed] = unitReadings(label);
    for (const unit of unitReadings(text)) {
      if (unit.dimension !== listed?.dimension) continue;
      const size = listed.scale / unit.scale;
      const distance = Math.abs(Math.log10(size));
      if (distance > FARTHEST && SAME_SIZE_EVERYWHERE.includes(unit.dimension)) continue;
      if (best && best.distance <= distance) continue;
      const pair = typeof equivalence === 'number' ? ([equivalence, 0] as const) : equivalence;
      best = { unit, distance, rule: pair && { factor: pair[0] * size, offset: pair[1] * size } };
    }
  }
  return best;
}

export interface Measure {
  /** Results of one test convert into each other exactly when their families are equal. */
  family: string;
  label: string;
  unit: Unit | null;
  factor: number;
  offset: number;
}

/** The family of every unit that converts to a test's first unit. */
export const MAIN_FAMILY = 'main';

/** Reads a printed unit for a test. Without a test, only units of one dimension convert. */
export function measureOf(analyte: Analyte | null, text: string): Measure {
  const fit = analyte && unitFor(analyte, text);
  if (fit?.rule) return { family: MAIN_FAMILY, label: fit.unit.label, unit: fit.unit, ...fit.rule };
  const [unit, other] = fit ? [fit.unit] : unitReadings(text);
  // With no test to choose between a thousand and a million, "mil/µL" stays as printed.
  if (!unit || unit.dimension === other?.dimension) {
    return { family: `printed ${plainUnit(text)}`, label: text, unit: null, factor: 1, offset: 0 };
  }
  return { family: unit.dimension, label: unit.label, unit, factor: 1 / unit.scale, offset: 0 };
}

/** Converts within one family. Twelve digits drop binary noise and keep all that a lab prints. */
export function convertMeasure(value: number, from: Measure, to: Measure): number {
  if (from.factor === to.factor && from.offset === to.offset) return value;
  return Number((((value - from.offset) / from.factor) * to.factor + to.offset).toPrecision(12));
}

/** A result in another unit, or null if no exact conversion exists. */
export function convert(
  analyte: Analyte | null,
  value: number,
  from: string,
  to: string,
): number | null {
  const source = measureOf(analyte, from);
  const target = measureOf(analyte, to);
  return source.family === target.family ? convertMeasure(value, source, target) : null;
}

export function loincOf(analyte: Analyte, unit: string): string | undefined {
  const dimension = unitFor(analyte, unit)?.unit.dimension;
  const kind = analyte.units.findIndex(
    (listed) => unitReadings(listed)[0]?.dimension === dimension,
  );
  return [analyte.loinc, analyte.loincSi][kind];
}
