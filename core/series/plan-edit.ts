import { analyteByKey, measureOf } from '../analytes';
import { type SeriesEdit, sourceId } from '../studies';
import { isSplitOff, type Place, type StoredEdit } from './choices';
import type { Group } from './group';
import { isMovedBy, measureIn } from './place';

export type EditRefusal = 'series_not_found' | 'units_differ' | 'nothing_to_split';

export function convertsInto({ analyteKey, family }: Place, unit: string): boolean {
  return measureOf(analyteByKey(analyteKey), unit).family === family;
}

function planMerge(id: string, from: Group, into: Group): StoredEdit | EditRefusal {
  // A known test takes in an unknown one whichever way round it was asked: it has the conversions.
  const isKnown = ({ place }: Group) => place.analyteKey !== null && !isSplitOff(place.key);
  const swap = isKnown(from) && !isKnown(into);
  const [source, target] = swap ? [into, from] : [from, into];
  if (
    !source.results.every(
      ({ printed }) => measureIn(target.place, printed).family === target.place.family,
    )
  )
    return 'units_differ';
  return {
    id,
    kind: 'merge',
    from: source.place.key,
    into: target.place,
    name: source.newest.printed.name,
  };
}

/** Turns a request to merge, split or move into the edit to store, or the reason it cannot be done. */
export function planEdit(edit: SeriesEdit, groups: Map<string, Group>): StoredEdit | EditRefusal {
  const from = groups.get(edit.from);
  if (!from) return 'series_not_found';
  if (edit.kind === 'merge') {
    const into = groups.get(edit.into);
    return into && into !== from ? planMerge(edit.id, from, into) : 'series_not_found';
  }
  if (edit.kind === 'move') {
    const moved = from.results.find(({ printed, study }) => isMovedBy(edit, printed, study.id));
    return moved ? { ...edit, name: moved.printed.name } : 'nothing_to_split';
  }
  const wanted = new Set(edit.sources.map(sourceId));
  const leaving = from.results.filter(({ printed, study }) =>
    wanted.has(sourceId({ ...printed, lab: study.lab })),
  );
  const name = leaving.at(-1)?.printed.name;
  return name === undefined || leaving.length === from.results.length
    ? 'nothing_to_split'
    : { ...edit, name };
}
