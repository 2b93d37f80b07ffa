import { z } from 'zod';
import { fieldDefSchema, groupSchema, keySchema, ruleSchema, type FieldDef } from '../forms';
import { LANGUAGES } from '../language';
import { LIMITS } from '../limits';
import { checkRules } from './check-rules';
import { DEFAULT_MIME_TYPES } from './rules';
import { boxNameSchema, templateSchema } from './template';

export const STARTS = ['app', 'link', 'none'] as const;
export const MODES = ['online', 'in_person', 'both'] as const;
export type Mode = (typeof MODES)[number];

const id = z.string().trim().min(1).max(200);
const line = z.string().trim().min(1).max(20_000);
const prose = z.string().trim().max(100_000);
const webAddress = z.url({ protocol: /^https?$/ });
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
  key: keySchema,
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
  /** How many files it takes, such as two payslips. */
  minFiles: z.int().min(1).max(LIMITS.filesPerDocument).optional(),
  maxFiles: z.int().min(1).max(LIMITS.filesPerDocument).optional(),
});

/** A procedure's document. An unknown key is refused, since it may be a misspelt `when`. */
const procedureDocSchema = z
  .strictObject({ ...docRequirementSchema.shape, when: ruleSchema.optional() })
  .refine(({ minFiles = 0, maxFiles = Infinity }) => minFiles <= maxFiles, {
    path: ['minFiles'],
    message: 'minFiles is above maxFiles',
  });
export type DocRequirement = z.infer<typeof procedureDocSchema>;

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

const noticeSchema = z.strictObject({
  text: line,
  when: ruleSchema.optional(),
  stops: z.boolean().optional(),
  /** The id of the procedure that suits this person. */
  useInstead: id.optional(),
  /** The key of the field or group that it follows; by default the last that its rule names. */
  after: keySchema.optional(),
});
export type ProcedureNotice = z.infer<typeof noticeSchema>;

/** Someone who signs the application besides the applicant. */
const signerSchema = z.strictObject({
  key: keySchema,
  label: z.string().trim().min(1).max(200),
  when: ruleSchema.optional(),
  signField: boxNameSchema.optional(),
});
export type ProcedureSigner = z.infer<typeof signerSchema>;

const blankFormSchema = z
  .strictObject({
    label: line,
    fileKey: z.string().max(1000).optional(),
    url: webAddress.optional(),
  })
  .refine(({ fileKey, url }) => !fileKey !== !url, 'Give either a fileKey or a url');
export type BlankForm = z.infer<typeof blankFormSchema>;

const contentSchema = z.object({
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
    .array(procedureDocSchema)
    .max(LIMITS.procedureDocuments)
    .superRefine(refuseRepeatedKeys)
    .default([]),
  fields: z
    .array(fieldDefSchema as z.ZodType<FieldDef, z.input<typeof fieldDefSchema>>)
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
  url: webAddress.optional(),
  updatedOn: z.iso.date().optional(),
  relatedIds: z.array(id).max(50).optional(),
  // What follows has no defaults, so that a procedure stored by 0.2.0 keeps its version.
  groups: z.array(groupSchema).max(100).superRefine(refuseRepeatedKeys).optional(),
  notices: z.array(noticeSchema).max(300).optional(),
  /** The first whose rule holds replaces `fee`. */
  fees: z
    .array(z.strictObject({ when: ruleSchema, fee: z.strictObject(feeSchema.shape) }))
    .max(300)
    .optional(),
  /** Where it is started: in the app (the default), at `url`, or nowhere, as it only informs. */
  start: z.enum(STARTS).optional(),
  opensOn: z.iso.date().optional(),
  closesOn: z.iso.date().optional(),
  /** What to do after filing, such as how to pay. */
  nextSteps: prose.optional(),
  blankForms: z.array(blankFormSchema).max(20).optional(),
  declaration: prose.optional(),
  template: templateSchema.optional(),
  signers: z.array(signerSchema).max(10).superRefine(refuseRepeatedKeys).optional(),
  needsIdentity: z.boolean().optional(),
  /** For each language, a published text and its translation. */
  translations: z
    .partialRecord(z.enum(LANGUAGES), z.record(z.string().trim(), prose.min(1)))
    .optional(),
});

export const procedureSchema = contentSchema
  .superRefine((procedure, context) => {
    // A malformed rule cannot be followed.
    if (context.issues.length > 0) return;
    checkRules(procedure, (path, message) => context.addIssue({ code: 'custom', path, message }));
  })
  // Others sign only what the applicant has signed, and a form is filled in only to be signed.
  .overwrite((procedure) =>
    procedure.signers?.length || procedure.template
      ? { ...procedure, needsSignature: true }
      : procedure,
  );
export type ProcedureInput = z.input<typeof procedureSchema>;
/** A procedure as its agency wrote it, with the defaults filled in. */
export type ProcedureContent = z.infer<typeof contentSchema>;

export const publishedProcedureSchema = contentSchema.extend({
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
