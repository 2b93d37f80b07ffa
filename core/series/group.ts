import type { Choices, Place } from './choices';
import { createPlacer } from './place';
import type { Result, StudyResults } from './points';

export interface Group {
  place: Place;
  results: Result[];
  /** The first result of the newest study, which lends the series its unit and printed name. */
  newest: Result;
}

/** Sorts the numeric results of studies, given oldest first, by the key of their series. */
export function groupResults(studies: StudyResults[], choices: Choices): Map<string, Group> {
  const placeOf = createPlacer(choices);
  const groups = new Map<string, Group>();
  for (const study of studies) {
    for (const printed of study.values) {
      if (printed.value === null) continue;
      const { key, analyteKey, family, measure } = placeOf(printed, study.lab);
      const result = { study, printed, value: printed.value, measure };
      const group = groups.get(key);
      if (!group) {
        groups.set(key, { place: { key, analyteKey, family }, results: [result], newest: result });
        continue;
      }
      group.results.push(result);
      if (group.newest.study !== study) group.newest = result;
    }
  }
  return groups;
}
