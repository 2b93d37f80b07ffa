import { lacksUnit, questionValue } from '../analytes';
import type { StudyValue } from '../studies';

/** Why the user should look at a value before saving it. */
export const DOUBTS = [
  'ambiguous_number',
  'letter_in_number',
  'implausible',
  'far_from_range',
  'hard_to_read',
  'mark_disagrees',
  'stands_out',
  'unsure_layout',
  'leftover_text',
  'unsure_name',
  'repeated_name',
  'unsure_specimen',
  'missing_unit',
  'several_ranges',
  // Raised by an import, and not by the reading of a file.
  'other_result',
] as const;
export type DoubtReason = (typeof DOUBTS)[number];

/** The doubts that a value raises by itself, whether it was read or typed. */
export function doubtsAbout(value: StudyValue): DoubtReason[] {
  if (value.value !== null && lacksUnit(value)) return ['missing_unit'];
  const doubt = questionValue(value);
  return doubt ? [doubt.reason] : [];
}

const WITH_LETTERS =
  /(?<![\p{L}\d.,/])(?:[\dOoIl]+[.,][\dOoIl]+|\d+O[\dO]*)(?![\p{L}\d/]|[.,][\p{L}\d])/gu;

/** Text with digits for the letters that stand for them in a number, as in "O.9" and "1O5". */
export const withDigits = (text: string) =>
  text.replace(WITH_LETTERS, (number) =>
    /\d/.test(number) ? number.replace(/o/gi, '0').replace(/[Il]/g, '1') : number,
  );
