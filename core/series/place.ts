import { analyteByKey, identify, MAIN_FAMILY, type Measure, measureOf } from '../analytes';
import { fold } from '../language';
import { sourceId, type StudyValue } from '../studies';
import { type Choices, type Place, targetOf } from './choices';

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

function place(value: StudyValue, lab: string, { edits }: Choices): Placement {
  const measureIn = ({ analyteKey }: Place) => measureOf(analyteByKey(analyteKey), value.unit);
  const source = sourceId({ ...value, lab });
  let current = naturalPlace(value);
  for (const edit of edits) {
    if (edit.from !== current.key) continue;
    if (edit.kind === 'split') {
      if (edit.sources.map(sourceId).includes(source))
        current = { ...current, key: targetOf(edit) };
    } else if (measureIn(edit.into).family === edit.into.family) current = edit.into;
  }
  return { ...current, measure: measureIn(current) };
}

export type Placer = (value: StudyValue, lab: string) => Placement;

/** Finds the series of each result under a person's choices, working each spelling out once. */
export function createPlacer(choices: Choices): Placer {
  const known = new Map<string, Placement>();
  const labMatters = choices.edits.some((edit) => edit.kind === 'split');
  return (value, lab) => {
    const spelling = `${value.name}\n${value.unit}\n${value.specimen}\n${labMatters ? lab : ''}`;
    let placement = known.get(spelling);
    if (!placement) known.set(spelling, (placement = place(value, lab, choices)));
    return placement;
  };
}
