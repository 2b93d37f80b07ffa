import type { StudyValue } from '../studies';
import { type DoubtReason, doubtsAbout } from './doubts';
import type { ExtractedValue } from './report';

export type Questions = Pick<
  ExtractedValue,
  'doubts' | 'valueChoices' | 'otherReading' | 'rangeChoices'
>;

export const NO_QUESTIONS: Questions = {
  doubts: [],
  valueChoices: [],
  otherReading: null,
  rangeChoices: [],
};

/** A value under review. */
export interface Reviewed extends Questions {
  value: StudyValue;
  isRemoved?: boolean;
}

export function reviewedOf(extracted: ExtractedValue): Reviewed {
  const { doubts, valueChoices, otherReading, rangeChoices, section, page, strip, ...value } =
    extracted;
  return { value, doubts, valueChoices, otherReading, rangeChoices };
}

/** An empty answer says that the value is right as it was read. */
export interface Answer {
  /** A place in `valueChoices` or `rangeChoices`. */
  choice?: number;
  changes?: Partial<StudyValue>;
  isRemoved?: boolean;
}

/** Whoever has compared a value with the page has answered each of these. */
const ABOUT_READING: DoubtReason[] = [
  'letter_in_number',
  'implausible',
  'far_from_range',
  'hard_to_read',
  'mark_disagrees',
];

function chosen(entry: Reviewed, choice: number): Partial<StudyValue> {
  if (entry.doubts[0] === 'several_ranges') {
    const { label, ...reference } = entry.rangeChoices[choice] ?? { label: '' };
    return reference;
  }
  const value = entry.valueChoices[choice] ?? entry.value.value;
  return value === entry.value.value ? {} : (entry.otherReading ?? { value, digits: null });
}

/** A value with its first doubt answered. */
export function answered<Entry extends Reviewed>(entry: Entry, answer: Answer): Entry {
  const { choice, changes, isRemoved } = answer;
  if (isRemoved) return { ...entry, isRemoved };
  const [doubt, ...later] = entry.doubts;
  const value = { ...entry.value, ...(choice !== undefined && chosen(entry, choice)), ...changes };
  const settles = (other: DoubtReason) =>
    ABOUT_READING.includes(other) && doubt !== undefined && ABOUT_READING.includes(doubt);
  // In a unit or a specimen that has only now been given, a value may turn out hardly possible.
  const raised = changes?.unit || changes?.specimen ? doubtsAbout(value) : [];
  const left = later.filter(
    (other) => !settles(other) && !(other === 'missing_unit' && value.unit),
  );
  return { ...entry, value, doubts: [...new Set([...raised, ...left])] };
}
