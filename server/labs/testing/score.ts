import { fold } from '@govproc/core/language';

export interface Scored {
  name: string;
  value: number | null;
  comparator?: string | null;
  unit: string;
  refLow: number | null;
  refHigh: number | null;
  doubtful?: boolean;
}

/** Case, accents, spaces and punctuation aside, since OCR keeps none of them reliably. */
const bare = (text: string) =>
  fold(text.normalize('NFKC'))
    .replace(/μ/g, 'u')
    .replace(/[^a-z\d%]/g, '');

/** Pairs what was read with the truth. A value is right when its name, number and sign all are. */
export function score(read: Scored[], truth: Scored[]) {
  const missed = truth.filter(({ value }) => value !== null);
  const [right, wrong, wrongDetails]: [Scored[], Scored[], Scored[]] = [[], [], []];
  for (const found of read.filter(({ value }) => value !== null)) {
    const index = missed.findIndex(
      ({ name, value, comparator = null }) =>
        bare(name) === bare(found.name) &&
        value === found.value &&
        comparator === (found.comparator ?? null),
    );
    (index < 0 ? wrong : right).push(found);
    if (index < 0) continue;
    const [{ unit, refLow, refHigh }] = missed.splice(index, 1);
    if (bare(unit) !== bare(found.unit) || refLow !== found.refLow || refHigh !== found.refHigh)
      wrongDetails.push(found);
  }
  return { right, wrong, missed, wrongDetails };
}
