import { analyteByKey, identify, MAIN_FAMILY, type Measure, measureOf } from '../analytes';
import { fold } from '../language';
import { sourceId, type StudyValue } from '../studies';
import { type Choices, type Place, targetOf, WORDS } from './choices';

/** A name without what OCR and typists vary. Signs stay: "CD4+" is not "CD4-". */
export function plainName({ name, specimen }: Pick<StudyValue, 'name' | 'specimen'>): string {
  const letters = fold(name.normalize('NFKC')).replace(/[\s.,;:*_'’"()[\]-]/g, '');
  return specimen && specimen !== 'blood' ? `${specimen} ${letters}` : letters;
}

/** Two polynomial hashes: short enough for a URL, and far from colliding within one account. */
function digest(text: string): string {
  return [65599, 131071]
    .map((base) =>
      [...text]
        .reduce((hash, letter) => (hash * base + (letter.codePointAt(0) ?? 0)) % 2147483647, 7)
        .toString(36),
    )
    .join('');
}

function naturalPlace(value: StudyValue): Place {
  const analyte = identify(value);
  if (value.value === null) {
    // The table's blood tests are quantities, and "Glucose: negative" may well be from urine.
    const analyteKey = analyte && analyte.specimen !== 'blood' ? analyte.key : null;
    return { key: `words-${analyteKey ?? digest(plainName(value))}`, analyteKey, family: WORDS };
  }
  const { family } = measureOf(analyte, value.unit);
  if (analyte) {
    const key = family === MAIN_FAMILY ? analyte.key : `${analyte.key}-${digest(family)}`;
    return { key, analyteKey: analyte.key, family };
  }
  return { key: `test-${digest(`${plainName(value)} ${family}`)}`, analyteKey: null, family };
}

export interface Placement extends Place {
  measure: Measure;
}

const OF_WORDS: Measure = { family: WORDS, label: '', unit: null, factor: 1, offset: 0 };

/** How a result measures the test of a place. */
export const measureIn = ({ analyteKey }: Place, { value, unit }: StudyValue): Measure =>
  value === null ? OF_WORDS : measureOf(analyteByKey(analyteKey), unit);

export const isMovedBy = (
  move: { studyId: string; result: number | string },
  value: StudyValue,
  studyId?: string,
) => move.studyId === studyId && move.result === (value.value ?? value.text);

function place(
  value: StudyValue,
  lab: string,
  studyId: string | undefined,
  { edits }: Choices,
): Placement {
  const source = sourceId({ ...value, lab });
  let current = naturalPlace(value);
  for (const edit of edits) {
    if (edit.from !== current.key) continue;
    if (edit.kind === 'merge') {
      if (measureIn(edit.into, value).family === edit.into.family) current = edit.into;
    } else if (
      edit.kind === 'move'
        ? isMovedBy(edit, value, studyId)
        : edit.sources.map(sourceId).includes(source)
    )
      current = { ...current, key: targetOf(edit) };
  }
  return { ...current, measure: measureIn(current, value) };
}

export type Placer = (value: StudyValue, lab: string, studyId?: string) => Placement;

/** Finds the series of each result under a person's choices, working each spelling out once. */
export function createPlacer(choices: Choices): Placer {
  const known = new Map<string, Placement>();
  const labMatters = choices.edits.some((edit) => edit.kind === 'split');
  const withMoves = new Set(
    choices.edits.flatMap((edit) => (edit.kind === 'move' ? edit.studyId : [])),
  );
  return (value, lab, studyId) => {
    if (studyId && withMoves.has(studyId)) return place(value, lab, studyId, choices);
    const spelling = `${value.name}\n${value.unit}\n${value.specimen}\n${value.code}\n${value.value === null}\n${labMatters ? lab : ''}`;
    let placement = known.get(spelling);
    if (!placement) known.set(spelling, (placement = place(value, lab, studyId, choices)));
    return placement;
  };
}
