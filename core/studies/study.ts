import { z } from 'zod';
import type { Language } from '../language';
import { LIMITS } from '../limits';
import { patientIdSchema } from '../patients';
import { reconcileRange } from './range';

export const COMPARATORS = ['<', '<=', '>', '>='] as const;
export type Comparator = (typeof COMPARATORS)[number];

/** What was sampled, when a heading says so and the test's own name does not. */
export const SPECIMENS = ['blood', 'urine', 'saliva', 'stool', 'csf', 'other'] as const;
export type Specimen = (typeof SPECIMENS)[number];

export const SPECIMEN_NAMES: Record<Exclude<Specimen, 'blood'>, Record<Language, string>> = {
  urine: { en: 'Urine', es: 'Orina' },
  saliva: { en: 'Saliva', es: 'Saliva' },
  stool: { en: 'Stool', es: 'Heces' },
  csf: { en: 'Spinal fluid', es: 'Líquido cefalorraquídeo' },
  other: { en: 'Other sample', es: 'Otra muestra' },
};

/** Above any count a lab prints (red cells a litre are 5e12), and safe to convert and draw. */
const LARGEST_RESULT = 1e15;
const EARLIEST_DATE = '1900-01-01';

const orNull = <T extends z.ZodType>(schema: T) => schema.nullable().default(null);
export const resultSchema = z.number().min(-LARGEST_RESULT).max(LARGEST_RESULT);
const line = (max: number) => z.string().trim().max(max);
const optionalLine = (max: number) =>
  line(max)
    .nullish()
    .transform((text) => text ?? '');
const comparator = z
  .enum([...COMPARATORS, '≤', '≥'])
  .transform((sign) => (sign === '≤' ? '<=' : sign === '≥' ? '>=' : sign));

const words = (max: number) =>
  line(max)
    .nullish()
    .transform((text) => text || null);
const strict = z.boolean().nullable().default(false);

/** Printed forms last only while they agree with the numbers. */
function inAgreement(printed: StudyValue): StudyValue {
  const { value, digits, refText, category } = printed;
  return {
    ...printed,
    ...(refText && !category && reconcileRange(refText, printed)),
    digits: digits && /^-?\d+(\.\d+)?$/.test(digits) && Number(digits) === value ? digits : null,
  };
}

/** One result as printed: a number in `value`, or words such as "Negative" in `text`. */
export const studyValueInputSchema = z
  .object({
    name: line(200).min(1),
    value: orNull(resultSchema),
    digits: words(40),
    text: orNull(line(200)),
    comparator: orNull(comparator),
    unit: optionalLine(40),
    refLow: orNull(resultSchema),
    refHigh: orNull(resultSchema),
    refLowStrict: strict,
    refHighStrict: strict,
    refText: words(200),
    mark: words(40),
    category: words(200),
    code: words(20),
    specimen: orNull(z.enum(SPECIMENS)),
  })
  .overwrite(inAgreement)
  .refine(({ value, text }) => value !== null || Boolean(text), {
    path: ['value'],
    message: 'Give a number in value, or the result in words in text.',
  })
  .refine(({ refLow, refHigh }) => refLow === null || refHigh === null || refLow <= refHigh, {
    path: ['refHigh'],
    message: 'The range ends below its start.',
  });
export type StudyValueInput = z.input<typeof studyValueInputSchema>;

export const daySchema = z.iso
  .date()
  .refine((date) => date >= EARLIEST_DATE, 'The date is before 1900.');

const fileKeys = z.array(z.string().max(100)).max(LIMITS.studyPages);
const studyContentSchema = z.object({
  date: daySchema,
  lab: optionalLine(200),
  values: z.array(studyValueInputSchema).min(1).max(LIMITS.studyValues),
});

/** The client makes the id, so a retry returns the first result. */
export const studyInputSchema = studyContentSchema.extend({
  id: z.uuid(),
  patientId: patientIdSchema,
  fileKeys: fileKeys.default([]),
});
export type StudyInput = z.input<typeof studyInputSchema>;

export const studyCorrectionSchema = studyContentSchema.extend({
  /** Moves the study to another person; null is the account holder. Left out, it stays. */
  patientId: patientIdSchema,
  /** Left out, the study keeps its files. */
  fileKeys: fileKeys.optional(),
  /** The revision that was edited. If another phone has corrected it since, the save is refused. */
  revision: z.number().int().optional(),
});
export type StudyCorrection = z.input<typeof studyCorrectionSchema>;

export const studyValueSchema = z.object({
  name: z.string(),
  value: z.number().nullable(),
  /** `value` with every printed decimal, a decimal point and no grouping: "1.020". */
  digits: z.string().nullable(),
  text: z.string().nullable(),
  comparator: z.enum(COMPARATORS).nullable(),
  unit: z.string(),
  refLow: z.number().nullable(),
  refHigh: z.number().nullable(),
  /** True for `>50`, false for `>=50` or 50-80, and null where that was not recorded. */
  refLowStrict: z.boolean().nullable(),
  refHighStrict: z.boolean().nullable(),
  /** The range or reference in the lab's words, without the unit: "<5.7", "Non-reactive". */
  refText: z.string().nullable(),
  /** The lab's own mark, as printed: "H", "ABNORMAL", "*". */
  mark: z.string().nullable(),
  /** The tier that the result falls in, where tiers are neither good nor bad: "Immune". */
  category: z.string().nullable(),
  /** The LOINC code that a health record or a spreadsheet gave. */
  code: z.string().nullable(),
  specimen: z.enum(SPECIMENS).nullable(),
});
export type StudyValue = z.infer<typeof studyValueSchema>;

/** What releases up to 0.2.0 did not keep of a result. */
export const UNRECORDED = {
  digits: null,
  refLowStrict: null,
  refHighStrict: null,
  refText: null,
  mark: null,
  category: null,
  code: null,
} satisfies Partial<StudyValue>;

export const studySchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** Null for the account holder's own. */
  patientId: z.string().nullable(),
  date: z.string(),
  lab: z.string(),
  /** The first of `fileKeys`. */
  fileKey: z.string().nullable(),
  fileKeys: z.array(z.string()),
  values: z.array(studyValueSchema),
  /** The series of each of `values`, in order. */
  seriesKeys: z.array(z.string()),
  /** The positions in `values` of those that repeat another, such as in a second unit. */
  repeats: z.array(z.number()),
  /** Neither counts a repeat. */
  valueCount: z.number(),
  outOfRange: z.number(),
  /** Starts at 1 and grows with each correction, so a reading can tell that it is outdated. */
  revision: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Study = z.infer<typeof studySchema>;

export const studySummarySchema = studySchema.pick({
  id: true,
  date: true,
  lab: true,
  valueCount: true,
  outOfRange: true,
});
export type StudySummary = z.infer<typeof studySummarySchema>;
