import { z } from 'zod';
import { patternFault } from './pattern';

export const FIELD_TYPES = ['text', 'number', 'date', 'choice', 'idnumber'] as const;

export const fieldDefSchema = z
  .object({
    key: z.string().min(1).max(100),
    label: z.string().trim().min(1).max(500),
    type: z.enum(FIELD_TYPES),
    required: z.boolean().default(false),
    options: z.array(z.string().trim().min(1).max(500)).max(1000).optional(),
    pattern: z.string().max(500).optional(),
    /** Bounds a number's value, and the length of a text or an ID number. */
    min: z.number().optional(),
    max: z.number().optional(),
    hint: z.string().max(1000).optional(),
    /** Consecutive fields with the same section share a step of the wizard. */
    section: z.string().max(200).optional(),
  })
  .superRefine(({ key, type, options, pattern, min, max }, context) => {
    const refuse = (path: string, message: string) =>
      context.addIssue({ code: 'custom', path: [path], message });
    const fault = pattern && patternFault(pattern);
    if (fault) refuse('pattern', `This pattern cannot be used: ${fault}`);
    if (key === '__proto__') refuse('key', 'This key is reserved');
    if (type === 'choice' && !options?.length) refuse('options', 'A choice needs options');
    if (min !== undefined && max !== undefined && min > max) refuse('min', 'min is above max');
  });
export type FieldDef = z.infer<typeof fieldDefSchema>;

/** Keyed by field key: numbers as numbers, dates as `YYYY-MM-DD`. */
export type Answers = Record<string, string | number>;
