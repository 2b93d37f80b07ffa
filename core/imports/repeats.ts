import { isSameResult, testKeyOf } from '../extraction';
import type { StudyValue } from '../studies';

interface Day {
  date: string;
  patientId?: string | null;
  values: StudyValue[];
}

const detailOf = ({ mark, category, refLow, refHigh, refText, unit }: StudyValue) =>
  4 * Number((mark ?? category) !== null) +
  2 * Number((refLow ?? refHigh ?? refText) !== null) +
  Number(unit !== '');

/**
 * The values that say again what is `stored`, or what another of them says: the same person, day,
 * test and result. Of several printings, the one that says most is not a repeat.
 */
export function repeatsIn(studies: Day[], stored: Day[] = []): Set<StudyValue> {
  const seen = new Map<string, StudyValue[]>();
  const each = (days: Day[]) =>
    days.flatMap(({ date, patientId, values }) =>
      values.map((value) => ({
        value,
        key: `${patientId ?? ''} ${date} ${testKeyOf(value)}`,
        // A day's own report has more of its results than a later one quotes.
        rank: detailOf(value) + values.length / 1000,
      })),
    );
  function note({ key, value }: { key: string; value: StudyValue }) {
    if (!seen.get(key)?.push(value)) seen.set(key, [value]);
  }

  each(stored).forEach(note);
  const repeats = new Set<StudyValue>();
  for (const result of each(studies).sort((a, b) => b.rank - a.rank)) {
    if (seen.get(result.key)?.some((other) => isSameResult(other, result.value)))
      repeats.add(result.value);
    else note(result);
  }
  return repeats;
}
