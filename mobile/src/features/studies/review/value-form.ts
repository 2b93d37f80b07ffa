import { doubtsAbout, NO_QUESTIONS, type Reviewed, withDigits } from '@govproc/core/extraction';
import { readNumber } from '@govproc/core/forms';
import {
  readRange,
  SPECIMENS,
  studyValueInputSchema,
  type Range,
  type StudyValue,
} from '@govproc/core/studies';
import { z } from 'zod';
import type { Format } from '@/i18n';
import { text } from './text';

const fieldsSchema = z.object({
  name: z.string(),
  value: z.string(),
  unit: z.string(),
  range: z.string(),
  mark: z.string(),
  specimen: z.enum(SPECIMENS).nullable(),
});
export type ValueFields = z.infer<typeof fieldsSchema>;

const COMPARATOR = /^\s*(<=|>=|[<>≤≥])?\s*(.*?)\s*$/s;
/** Words, or a count, titre or grade such as 2-4, 1:80 or 2+. */
const IN_WORDS = /^[\p{L}+]|^\d+\s*(?:[-–:/]\s*\d+|\+)$/u;

/** A number as one would type it: with the locale's decimal mark and no grouping. */
export const typedForm = (number: number | string, format: Format) =>
  String(number).replace('.', format.number(0.5).charAt(1));

/** A range in the lab's words, or else as one would type it. */
export function typedRange(range: Range & Pick<StudyValue, 'refText'>, format: Format): string {
  const { refText, refLow, refHigh, refLowStrict, refHighStrict } = range;
  const [low, high] = [refLow, refHigh].map((end) => (end === null ? '' : typedForm(end, format)));
  if (refText) return refText;
  if (low && high) return `${low} - ${high}`;
  if (low) return (refLowStrict ? '>' : '>=') + low;
  return high ? (refHighStrict ? '<' : '<=') + high : '';
}

export function fieldsOf(value: StudyValue | undefined, format: Format): ValueFields {
  if (!value) return { name: '', value: '', unit: '', range: '', mark: '', specimen: null };
  return {
    name: value.name,
    value:
      value.value === null
        ? (value.text ?? '')
        : (value.comparator ?? '') + typedForm(value.digits ?? value.value, format),
    unit: value.unit,
    range: typedRange(value, format),
    mark: value.mark ?? '',
    specimen: value.specimen,
  };
}

/**
 * Reads the typed fields as a value. The rules are the server's own, in `studyValueInputSchema`.
 * `offered` is a range that was filled in from the test's last entry.
 */
export function valueFormSchema(
  before: Reviewed | undefined,
  format: Format,
  offered?: Range & Pick<StudyValue, 'refText'>,
) {
  const shown = fieldsOf(before?.value, format);
  return fieldsSchema.transform((fields, context): Reviewed => {
    const refuse = (field: keyof ValueFields, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    // A field that was left as shown keeps its meaning, even if its text reads two ways.
    const kept = (field: keyof ValueFields) =>
      fields[field] === shown[field] ? before?.value : undefined;

    const [, comparator, typed = ''] = COMPARATOR.exec(fields.value) ?? [];
    const result = withDigits(typed);
    const keptNumber = kept('value')?.value;
    const readings = keptNumber == null ? readNumber(result, format.locale) : [keptNumber];
    const digitsOf = (value: number) =>
      [result.replace(',', '.'), String(value)].find((digits) => Number(digits) === value) ?? null;
    const [number, otherNumber] = readings;

    const range = fields.range.trim();
    const known =
      kept('range') ?? (offered && typedRange(offered, format) === range ? offered : undefined);
    const [limits, otherLimits] = known ? [known] : readRange(range, format.locale);
    if (otherLimits) refuse('range', text('rangeAmbiguous'));
    // Only a result in words has a reference in words.
    if (!limits && range && number !== undefined) refuse('range', text('rangeInvalid'));

    const parsed = studyValueInputSchema.safeParse({
      ...fields,
      refLow: limits?.refLow,
      refHigh: limits?.refHigh,
      refLowStrict: limits?.refLowStrict,
      refHighStrict: limits?.refHighStrict,
      refText: known ? known.refText : range,
      category: kept('value') && kept('range')?.category,
      code: kept('name')?.code,
      value: number,
      ...(number === undefined
        ? IN_WORDS.test(typed) && { text: fields.value }
        : { comparator, digits: digitsOf(number) }),
    });
    if (!parsed.success) {
      for (const { path } of parsed.error.issues) {
        if (path[0] === 'name') refuse('name', text('nameMissing'));
        else if (path[0] === 'value') refuse('value', text('valueInvalid'));
        else refuse('range', text('rangeInvalid'));
      }
      return z.NEVER;
    }
    const value = parsed.data;
    if (otherNumber !== undefined) {
      const { refLow, refHigh } = value;
      const otherReading = { value: otherNumber, digits: digitsOf(otherNumber), refLow, refHigh };
      return {
        ...NO_QUESTIONS,
        value,
        doubts: ['ambiguous_number'],
        valueChoices: readings,
        otherReading,
      };
    }
    const hasLetter = number !== undefined && result !== typed;
    // The choice of a range is still to be made, unless one was typed.
    const rangeChoices =
      kept('range') && before?.doubts.includes('several_ranges') ? before.rangeChoices : [];
    return {
      ...NO_QUESTIONS,
      value,
      rangeChoices,
      doubts: [
        ...(hasLetter ? (['letter_in_number'] as const) : []),
        ...doubtsAbout(value),
        ...(rangeChoices.length > 0 ? (['several_ranges'] as const) : []),
      ],
    };
  });
}
