import { fold } from '../language';
import type { StudyValue } from '../studies';
import { NO_CHOICES } from './choices';
import { createPlacer } from './place';
import type { StudyResults } from './points';

/** Leaves room for a few misread values in a photo of a report that was also added as a PDF. */
const SHARED_PART = 0.7;

type Report = Pick<StudyResults, 'date' | 'values'>;

/** Whether two studies are one report: the same day, and most of the shorter one's results. */
export function isSameReport(a: Report, b: Report): boolean {
  if (a.date !== b.date) return false;
  const placeOf = createPlacer(NO_CHOICES);
  const fact = (value: StudyValue) =>
    `${placeOf(value, '').key} ${value.value ?? fold(value.text ?? '')}`;
  const ours = new Set(a.values.map(fact));
  const theirs = new Set(b.values.map(fact));
  const shared = [...ours].filter((result) => theirs.has(result)).length;
  return shared >= SHARED_PART * Math.min(ours.size, theirs.size);
}
