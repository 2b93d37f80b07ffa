import { z } from 'zod';
import { LIMITS } from '../limits';
import { isDayBound } from './days';
import { patternFault } from './pattern';
import { ruleSchema } from './rule';

export const FIELD_TYPES = ['text', 'number', 'date', 'choice', 'idnumber'] as const;
export const FIELD_FORMATS = ['email', 'phone', 'integer', 'money'] as const;
export const PREFILLS = ['fullName', 'nationalId', 'email', 'phone'] as const;

type FieldType = (typeof FIELD_TYPES)[number];

/** The types of field that take each setting or format. */
const SUITS: Record<string, FieldType[]> = {
  multiple: ['choice'],
  multiline: ['text'],
  earliest: ['date'],
  latest: ['date'],
  prefill: ['text', 'idnumber'],
  email: ['text'],
  phone: ['text'],
  integer: ['number'],
  money: ['number'],
};

export const keySchema = z
  .string()
  .min(1)
  .max(100)
  .refine((key) => key !== '__proto__', 'This key is reserved');
const label = z.string().trim().min(1).max(2000);
const hint = z.string().max(10_000).optional();
const day = z
  .string()
  .refine(isDayBound, 'Give a date such as "2027-03-31", "today", "today+14d" or "today-18y"')
  .optional();

// What was added after 0.2.0 has no default, since a procedure's version is the hash of its JSON.
export const fieldDefSchema = z
  .strictObject({
    key: keySchema,
    label,
    type: z.enum(FIELD_TYPES),
    required: z.boolean().default(false),
    options: z.array(label).max(1000).optional(),
    pattern: z.string().max(500).optional(),
    /** Bounds a number's value, the length of a text or an ID number, or the options chosen. */
    min: z.number().optional(),
    max: z.number().optional(),
    hint,
    /** Consecutive fields with the same section share a step of the wizard. */
    section: z.string().max(200).optional(),
    when: ruleSchema.optional(),
    /** Replaces `required`. */
    requiredWhen: ruleSchema.optional(),
    /** Answers that the agency does not take, and why. These rules may name the field itself. */
    refuse: z
      .array(z.strictObject({ when: ruleSchema, text: label }))
      .max(20)
      .optional(),
    /** The key of the repeating group that asks this in each entry. */
    group: keySchema.optional(),
    multiple: z.boolean().optional(),
    multiline: z.boolean().optional(),
    format: z.enum(FIELD_FORMATS).optional(),
    earliest: day,
    latest: day,
    prefill: z.enum(PREFILLS).optional(),
  })
  .superRefine((field, context) => {
    const { type, options, pattern, min, max, format, earliest = '', latest = '' } = field;
    const refuse = (path: string, message: string) =>
      context.addIssue({ code: 'custom', path: [path], message });
    const fault = pattern && patternFault(pattern);
    if (fault) refuse('pattern', `This pattern cannot be used: ${fault}`);
    if (type === 'choice' && !options?.length) refuse('options', 'A choice needs options');
    if (min !== undefined && max !== undefined && min > max) refuse('min', 'min is above max');
    if (field.multiple && options && (min ?? 0) > options.length) {
      refuse('min', 'min is above the number of options');
    }
    if (/^\d/.test(earliest) && /^\d/.test(latest) && earliest > latest) {
      refuse('earliest', 'earliest is after latest');
    }
    for (const [setting, value] of Object.entries(field)) {
      const name = setting === 'format' ? String(format) : setting;
      const types = SUITS[name];
      if (value && types && !types.includes(type)) {
        refuse(setting, `"${name}" is for a field of type ${types.join(' or ')}, not ${type}`);
      }
    }
  });

export type FieldDef = z.infer<typeof fieldDefSchema> & {
  /** In a translated procedure, what to show for each of `options`, which stay as published. */
  optionLabels?: string[];
};

export const groupSchema = z
  .strictObject({
    key: keySchema,
    label,
    min: z.int().min(0).max(LIMITS.groupEntries).default(0),
    max: z.int().min(1).default(LIMITS.groupEntries),
    when: ruleSchema.optional(),
    hint,
  })
  .refine(({ min, max }) => min <= max, { path: ['min'], message: 'min is above max' });
export type Group = z.infer<typeof groupSchema>;

/** The questions of a procedure, or of a PDF. */
export interface Form {
  fields: FieldDef[];
  groups?: Group[];
}

const answerSchema = z.union([z.string(), z.number(), z.array(z.string())]);
const entrySchema = z.record(z.string(), answerSchema);
export const answersSchema = z.record(z.string(), z.union([answerSchema, z.array(entrySchema)]));

/** A number, a date as `YYYY-MM-DD`, a text, or the options of a multiple choice. */
export type Answer = z.infer<typeof answerSchema>;
/** One child or vehicle of a repeating group, keyed by field key. */
export type Entry = z.infer<typeof entrySchema>;
/** Keyed by the key of a field, or of a group for its entries. */
export type Answers = z.infer<typeof answersSchema>;

export const isTickBox = ({ type, options }: FieldDef) =>
  type === 'choice' && options?.length === 1;

export const optionLabel = ({ options = [], optionLabels }: FieldDef, option: string) =>
  optionLabels?.[options.indexOf(option)] ?? option;

export const mostEntries = ({ max }: Group) => Math.min(max, LIMITS.groupEntries);
