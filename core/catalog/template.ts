import { z } from 'zod';

/** What a form can print besides answers. */
export const TEMPLATE_VALUES = [
  'fullName',
  'nationalId',
  'email',
  'phone',
  'signingDate',
  'caseNumber',
] as const;

const MAX_BOXES = 5000;

/** The full name of one of the PDF's fields. */
export const boxNameSchema = z.string().min(1).max(1000);
const key = z.string().min(1).max(100);

const fillSchema = z
  .strictObject({
    /** Several boxes share the value in order: a date by its parts, other text by what fits. */
    into: z.union([boxNameSchema, z.array(boxNameSchema).min(1).max(100)]),
    answer: key.optional(),
    /** For an answer in a group: which entry, from 1. */
    entry: z.int().min(1).optional(),
    /** Ticks the box when the answer is, or includes, this option. */
    option: z.string().trim().min(1).max(500).optional(),
    /** Which of a radio field's buttons `option` stands for. */
    state: z.string().max(500).optional(),
    value: z.enum(TEMPLATE_VALUES).optional(),
    /** Makes `value` that of one of the procedure's signers, filled in when they sign. */
    signer: key.optional(),
    /** A number over several boxes is right-aligned, with this many digits after its point. */
    decimals: z.int().min(0).max(6).optional(),
    dateFormat: z
      .string()
      .regex(/^(?:(?:YYYY|YY|MM|DD)[-/. ]?){1,3}$/, 'Use a format such as DD/MM/YYYY')
      .optional(),
  })
  .refine(({ answer, value }) => !answer !== !value, 'Give either an answer or a value')
  .refine(({ signer, value }) => !signer || value, 'A signer’s box takes a value, not an answer');
export type Fill = z.infer<typeof fillSchema>;

/** An agency's own PDF form, and what goes into each of its boxes. */
export const templateSchema = z.strictObject({
  fileKey: z.string().min(1).max(1000),
  signField: boxNameSchema.optional(),
  sealField: boxNameSchema.optional(),
  fills: z.array(fillSchema).max(MAX_BOXES).default([]),
  /** Boxes of `fills` that someone else may still fill if the applicant leaves them blank. */
  openBoxes: z.array(boxNameSchema).max(MAX_BOXES).optional(),
});
export type Template = z.infer<typeof templateSchema>;

interface Templated {
  template?: Template;
  fields: { key: string; options?: string[]; group?: string }[];
  signers?: { key: string }[];
}

/** The fills that name something which the procedure lacks. */
export function templateProblems({ template, fields, signers = [] }: Templated) {
  const byKey = new Map(fields.map((field) => [field.key, field]));
  const faultOf = ({ answer, option, entry, signer }: Fill) => {
    if (signer && !signers.some(({ key }) => key === signer))
      return `There is no signer "${signer}"`;
    if (!answer) return undefined;
    const field = byKey.get(answer);
    if (!field) return `There is no field "${answer}"`;
    if (option && !field.options?.includes(option)) return `"${answer}" has no option "${option}"`;
    if (entry && !field.group) return `"${answer}" is in no group, so it has no entries`;
    return undefined;
  };
  return (template?.fills ?? []).flatMap((fill, at) => {
    const message = faultOf(fill);
    return message ? { path: ['template', 'fills', at], message } : [];
  });
}
