import { flagOf, isOutOfRange } from './flag';
import type { Study, StudySummary } from './study';

export function summarise({
  id,
  date,
  lab,
  values,
}: Pick<Study, 'id' | 'date' | 'lab' | 'values'>): StudySummary {
  const outOfRange = values.filter((value) => isOutOfRange(flagOf(value))).length;
  return { id, date, lab, valueCount: values.length, outOfRange };
}
