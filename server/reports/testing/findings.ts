import { buildSeries, createPlacer, NO_CHOICES, summarise } from '@govproc/core/series';
import { type Study, type StudyValueInput, studyValueInputSchema } from '@govproc/core/studies';
import { findingsOf } from '../findings';

export const result = (
  name: string,
  value: number,
  unit: string,
  refLow?: number | null,
  refHigh?: number,
): StudyValueInput => ({ name, value, unit, refLow, refHigh });

/** The findings of a study, after one of 10 March 2024 with the `earlier` values. */
export function findingsFor(values: StudyValueInput[], earlier: StudyValueInput[] = []) {
  const studyOf = (date: string, given: StudyValueInput[]) => ({
    id: date,
    date,
    lab: '',
    values: given.map((value) => studyValueInputSchema.parse(value)),
  });
  const study = studyOf('2025-01-20', values);
  return findingsOf(
    { ...study, ...summarise(study, createPlacer(NO_CHOICES)) } as Study,
    buildSeries([studyOf('2024-03-10', earlier), study]),
  );
}
