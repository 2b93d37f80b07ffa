import { convert, identify } from '../analytes';
import { isSameResult, testKeyOf } from '../extraction';
import { flagOf, isBare, isOutOfRange, type StudyValue } from '../studies';

interface Day {
  date: string;
  patientId?: string | null;
  values: StudyValue[];
}

const isFlagged = (value: StudyValue) => isOutOfRange(flagOf(value));

const detailOf = ({ mark, category, refLow, refHigh, refText, unit }: StudyValue) =>
  4 * Number((mark ?? category) !== null) +
  2 * Number((refLow ?? refHigh ?? refText) !== null) +
  Number(unit !== '');

const areComparable = (a: StudyValue, b: StudyValue) =>
  a.value !== null && b.value !== null && convert(identify(a), 1, a.unit, b.unit) !== null;

/**
 * Compares each value with the same person's results for its day and test, `stored` or not.
 * A repeat says what another says; of several printings, the one that says most is not one.
 * A rival says something else: it may be a second sample, or a slip that has since been corrected.
 * So does one out of range whose stored copy is not, since dropping it would lose the lab's flag.
 * One that gives a bare copy its range is neither: it is added, and charts show it in its place.
 */
export function overlapsIn(studies: Day[], stored: Day[] = []) {
  const each = (days: Day[]) =>
    days.flatMap((study) =>
      study.values.map((value) => ({
        study,
        value,
        key: `${study.patientId ?? ''} ${study.date} ${testKeyOf(value)}`,
        // A day's own report has more of its results than a later one quotes.
        rank: 8 * Number(isFlagged(value)) + detailOf(value) + study.values.length / 1000,
      })),
    );
  type Result = ReturnType<typeof each>[number];
  const seen = new Map<string, Result[]>();
  const note = (result: Result) =>
    seen.get(result.key)?.push(result) ?? seen.set(result.key, [result]);

  each(stored).forEach(note);
  const [repeats, rivals] = [new Set<StudyValue>(), new Set<StudyValue>()];
  for (const result of each(studies).sort((a, b) => b.rank - a.rank)) {
    const { key, study, value } = result;
    const completes = (other: Result) =>
      isBare(other.value) && !isBare(value) && isSameResult(other.value, value);
    const others = (seen.get(key) ?? []).filter((other) => !completes(other));
    const copies = others.filter((other) => isSameResult(other.value, value));
    if (copies.some((copy) => isFlagged(copy.value) || !isFlagged(value))) {
      repeats.add(value);
      continue;
    }
    const differs = others.some(
      (other) => other.study !== study && areComparable(other.value, value),
    );
    if (differs || copies.length > 0) rivals.add(value);
    note(result);
  }
  return { repeats, rivals };
}
