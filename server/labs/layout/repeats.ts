import { identify, measureOf } from '@govproc/core/analytes';
import { isSameResult, testKeyOf } from '@govproc/core/extraction';
import type { Word } from '../pages/word';
import type { Interpreted } from './interpret';

const dimensionOf = ({ unit }: Interpreted) => measureOf(null, unit).family;

type Placed = Interpreted & { section: string | null; source?: Word[] };

/**
 * Whether two concentrations that do not convert are still one result: they are printed on one
 * row, or are the mass and the amount of a test that the table lacks.
 */
function areInTwoSystems(a: Placed, b: Placed): boolean {
  const dimensions = [a, b].map(dimensionOf).sort();
  if (familyOf(a) === familyOf(b) || !dimensions.every((own) => own.endsWith('/volume')))
    return false;
  const shareRow = a.source?.some((word) => b.source?.includes(word));
  return shareRow || (!identify(a) && dimensions.join() === 'mass/volume,moles/volume');
}

const detailOf = ({ mark, refLow, refHigh, refText }: Interpreted) =>
  2 * Number(mark !== null) + Number((refLow ?? refHigh ?? refText) !== null);

const familyOf = (value: Interpreted) =>
  value.value === null ? 'words' : measureOf(identify(value), value.unit).family;

/**
 * One study's values, each once. Reports repeat results in summaries and in other units, and the
 * printing that says most is kept. A test that is left with two values raises a doubt.
 */
export function withoutRepeats<Value extends Placed>(values: Value[]): Value[] {
  const byTest = new Map<string, Value[]>();
  for (const value of values.toSorted((a, b) => detailOf(b) - detailOf(a))) {
    // "Colour" and "Appearance" stand under several headings, for several samples.
    const key = `${testKeyOf(value)} ${value.value === null ? value.section : ''}`;
    const kept = byTest.get(key) ?? [];
    if (!kept.some((other) => isSameResult(other, value) || areInTwoSystems(other, value)))
      byTest.set(key, [...kept, value]);
  }
  const rivals = [...byTest.values()].flatMap((kept) =>
    kept.filter((value) =>
      kept.some((other) => other !== value && familyOf(other) === familyOf(value)),
    ),
  );
  const [kept, doubtful] = [new Set([...byTest.values()].flat()), new Set(rivals)];
  return values
    .filter((value) => kept.has(value))
    .map((value) =>
      doubtful.has(value) ? { ...value, doubts: [...value.doubts, 'repeated_name'] } : value,
    );
}
