import { flagOf, isOutOfRange, type Study } from '../studies';
import { groupResults } from './group';
import type { Placer } from './place';
import { type StudyResults, withoutRepeats } from './points';

/** Where a study's results go, and their counts. A result printed in two units counts once. */
export function summarise(
  study: StudyResults,
  placeOf: Placer,
): Pick<Study, 'seriesKeys' | 'repeats' | 'valueCount' | 'outOfRange'> {
  const distinct = new Set(
    [...groupResults([study], placeOf).values()]
      .flatMap(({ results, newest }) => withoutRepeats(results, newest.measure))
      .map(({ printed }) => printed),
  );
  return {
    seriesKeys: study.values.map((printed) => placeOf(printed, study.lab, study.id).key),
    repeats: study.values.flatMap((printed, index) => (distinct.has(printed) ? [] : index)),
    valueCount: distinct.size,
    outOfRange: [...distinct].map(flagOf).filter(isOutOfRange).length,
  };
}
