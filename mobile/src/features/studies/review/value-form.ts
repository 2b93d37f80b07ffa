import { questionValue } from '@govproc/core/analytes';
import { readNumber } from '@govproc/core/forms';
import { SPECIMENS, studyValueInputSchema, type StudyValue } from '@govproc/core/studies';
import { z } from 'zod';
import type { Format } from '@/i18n';
import { NO_QUESTIONS, type Entry } from '../draft';
import { text } from './text';

const fieldsSchema = z.object({
  name: z.string(),
  value: z.string(),
  unit: z.string(),
  refLow: z.string(),
  refHigh: z.string(),
  specimen: z.enum(SPECIMENS).nullable(),
});
export type ValueFields = z.infer<typeof fieldsSchema>;

const COMPARATOR = /^\s*(<=|>=|[<>≤≥])?\s*(.*?)\s*$/s;
/** Words, or a count, titre or grade such as 2-4, 1:80 or 2+. */
const IN_WORDS = /^[\p{L}+]|^\d+\s*(?:[-–:/]\s*\d+|\+)$/u;

/** A number as one would type it: with the locale's decimal mark and no grouping. */
export const typedForm = (value: number | null, format: Format) =>
  value === null ? '' : String(value).replace('.', format.number(0.5).charAt(1));

export function fieldsOf(value: StudyValue | undefined, format: Format): ValueFields {
  if (!value) return { name: '', value: '', unit: '', refLow: '', refHigh: '', specimen: null };
  return {
    name: value.name,
    value:
      value.value === null
        ? (value.text ?? '')
        : (value.comparator ?? '') + typedForm(value.value, format),
    unit: value.unit,
    refLow: typedForm(value.refLow, format),
    refHigh: typedForm(value.refHigh, format),
    specimen: value.specimen,
  };
}

/** Reads the typed fields as a value. The rules are the server's own, in `studyValueInputSchema`. */
export function valueFormSchema(before: Entry | undefined, format: Format) {
  const shown = fieldsOf(before?.value, format);
  return fieldsSchema.transform((fields, context): Omit<Entry, 'index'> => {
    const refuse = (field: PropertyKey, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const [, comparator, result = ''] = COMPARATOR.exec(fields.value) ?? [];

    /** A number that was left as shown keeps its value, even if its text reads two ways. */
    function numbersIn(field: 'value' | 'refLow' | 'refHigh', typed = fields[field]) {
      const kept = fields[field] === shown[field] ? before?.value[field] : null;
      return kept == null ? readNumber(typed, format.locale) : [kept];
    }
    const [refLow, refHigh] = (['refLow', 'refHigh'] as const).map((field) => {
      const [end, other] = numbersIn(field);
      if (other !== undefined)
        refuse(field, text('endAmbiguous', { example: `${fields[field].trim()}0` }));
      if (end === undefined && fields[field].trim() !== '') refuse(field, text('endInvalid'));
      return end;
    });
    const readings = numbersIn('value', result);
    const [number] = readings;
    const parsed = studyValueInputSchema.safeParse({
      ...fields,
      refLow,
      refHigh,
      value: number,
      ...(number === undefined ? IN_WORDS.test(result) && { text: fields.value } : { comparator }),
    });
    if (!parsed.success) {
      for (const {
        path: [field = 'value'],
      } of parsed.error.issues)
        refuse(
          field,
          text(
            field === 'name' ? 'nameMissing' : field === 'value' ? 'valueInvalid' : 'rangeInvalid',
          ),
        );
      return z.NEVER;
    }
    const doubt = readings.length > 1 ? 'ambiguous_number' : questionValue(parsed.data)?.reason;
    return {
      ...NO_QUESTIONS,
      value: parsed.data,
      doubts: doubt ? [doubt] : [],
      valueChoices: readings,
    };
  });
}
