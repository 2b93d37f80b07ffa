import { z } from 'zod';
import { fieldDefSchema } from '../forms';
import { LIMITS } from '../limits';
import { DEFAULT_MIME_TYPES } from './rules';
export const MODES = ['online', 'in_person', 'both'] as const;
export type Mode = (typeof MODES)[number];

const id = z.string().trim().min(1).max(200);
const line = z.string().trim().min(1).max(20_000);
const prose = z.string().trim().max(100_000);
const flag = z.boolean().default(false);

/** Answers and files are stored by key, so a repeated key would mix two of them up. */
function refuseRepeatedKeys(items: { key: string }[], context: z.RefinementCtx) {
  const seen = new Set<string>();
  items.forEach(({ key }, at) => {
    const message = `Duplicate key: "${key}" is already used in this list`;
    if (seen.has(key)) context.addIssue({ code: 'custom', path: [at, 'key'], message });
    seen.add(key);
  });
}

export const docRequirementSchema = z.object({
  key: z.string().min(1).max(100),
  label: line,
  mimeTypes: z
    .array(z.string().trim().toLowerCase().max(100))
    .min(1)
    .max(30)
    .default(DEFAULT_MIME_TYPES),
  maxMB: z.number().positive().max(LIMITS.uploadMB).default(LIMITS.defaultUploadMB),
  required: z.boolean().default(true),
  hint: prose.optional(),
  /** The id of the procedure that issues this document. */
  issuedBy: id.optional(),
});
export type DocRequirement = z.infer<typeof docRequirementSchema>;

/** An amount of 0 is free. `text` keeps the agency's words where no one amount says it all. */
export const feeSchema = z.object({
  amount: z.number().nonnegative().optional(),
  currency: z.string().trim().max(10).optional(),
  text: prose.optional(),
});
export type Fee = z.infer<typeof feeSchema>;

export const officeSchema = z.object({
  name: line,
  address: prose.optional(),
  hours: prose.optional(),
  phone: z.string().trim().max(100).optional(),
});
export type Office = z.infer<typeof officeSchema>;

export const procedureSchema = z.object({
  id,
  name: z.string().trim().min(1).max(1000),
  description: prose.default(''),
  category: z.string().trim().max(300).default(''),
  mode: z.enum(MODES),
  /** Null when unknown, 0 for the same day; the longer end of a range. */
  durationDays: z.int().nonnegative().nullable().default(null),
  /** The shorter end, when the duration is a range. */
  durationMinDays: z.int().nonnegative().optional(),
  businessDays: z.boolean().optional(),
  /** The agency's own words, where they are not clearly a number of days. */
  durationText: prose.optional(),
  guestAllowed: flag,
  needsSignature: flag,
  needsAppointment: flag,
  needsLocation: flag,
  needsChat: flag,
  requiredDocs: z
    .array(docRequirementSchema)
    .max(LIMITS.procedureDocuments)
    .superRefine(refuseRepeatedKeys)
    .default([]),
  fields: z
    .array(fieldDefSchema)
    .max(LIMITS.procedureFields)
    .superRefine(refuseRepeatedKeys)
    .default([]),
  keywords: z.array(z.string().trim().min(1).max(300)).max(500).default([]),
  /** Free-text lines: documents mixed with headings and conditions. */
  requirements: z.array(line).max(2000).default([]),
  department: z.string().trim().max(500).optional(),
  eligibility: prose.optional(),
  steps: z.array(line).max(2000).optional(),
  fee: feeSchema.optional(),
  outcome: prose.optional(),
  offices: z.array(officeSchema).max(500).optional(),
  legalBasis: prose.optional(),
  url: z.url({ protocol: /^https?$/ }).optional(),
  updatedOn: z.iso.date().optional(),
  relatedIds: z.array(id).max(50).optional(),
});
export type ProcedureInput = z.input<typeof procedureSchema>;
/** A procedure as its agency wrote it, with the defaults filled in. */
export type ProcedureContent = z.infer<typeof procedureSchema>;

export const publishedProcedureSchema = procedureSchema.extend({
  agencyId: z.string(),
  /** Changes whenever the content does. */
  version: z.string(),
});
export type Procedure = z.infer<typeof publishedProcedureSchema>;

/** Groups of words or phrases that mean the same at one agency. */
export const synonymsSchema = z
  .array(z.array(z.string().trim().min(1).max(200)).min(2).max(50))
  .max(5000);

export const catalogSchema = z.object({
  items: z.array(publishedProcedureSchema),
  synonyms: synonymsSchema,
});
export type Catalog = z.infer<typeof catalogSchema>;
