import type { StudyResults } from '@govproc/core/series';
import { type StudyValue, UNRECORDED } from '@govproc/core/studies';

/** Some or all of a study's results, still as JSON. */
export interface StoredResults {
  id: string;
  date: string;
  lab: string;
  results: string;
}

export function resultsOf({ id, date, lab, results }: StoredResults): StudyResults {
  const stored = JSON.parse(results) as StudyValue[];
  const values = stored.map((value) =>
    value.mark === undefined ? { ...value, ...UNRECORDED } : value,
  );
  return { id, date, lab, values };
}
