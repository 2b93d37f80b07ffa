import type { Place } from './choices';
import type { Placer } from './place';
import type { Result, StudyResults } from './points';

export interface Group {
  place: Place;
  results: Result[];
  /** The first result of the newest study, which lends the series its unit and printed name. */
  newest: Result;
}

/** Sorts the results of studies, given oldest first, by the key of their series. */
export function groupResults(studies: StudyResults[], placeOf: Placer): Map<string, Group> {
  const groups = new Map<string, Group>();
  for (const study of studies) {
    for (const printed of study.values) {
      const { key, analyteKey, family, measure } = placeOf(printed, study.lab, study.id);
      const result = { study, printed, measure };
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
