import { z } from 'zod';
import { docRequirementSchema, feeSchema, publishedProcedureSchema } from '../catalog';
import { answersSchema } from '../forms';
import { LIMITS } from '../limits';
import { PDF_FLAWS } from './documents';
import { CASE_STATUSES } from './status';

const status = z.enum(CASE_STATUSES);
const outcome = status.extract(['approved', 'rejected']).nullable();
const note = z.string().trim().max(LIMITS.messageChars);

export const locationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().nonnegative(),
  at: z.iso.datetime({ offset: true }),
});
export type CaseLocation = z.infer<typeof locationSchema>;

/** A `docKey` repeats when a document has several pages. */
const attachmentRefsSchema = z
  .array(z.object({ docKey: z.string().max(100), fileKey: z.string().max(100) }))
  .max(1000)
  .default([]);

export const caseInputSchema = z.object({
  id: z.uuid(),
  procedureId: z.string().max(200),
  procedureVersion: z
    .string()
    .max(100)
    .optional()
    .describe('The version that was shown to the citizen; 409 if it is no longer the newest'),
  answers: z.record(z.string(), z.unknown()).default({}),
  attachments: attachmentRefsSchema,
  location: locationSchema.nullish(),
  draft: z.boolean().default(false),
});
export type CaseInput = z.input<typeof caseInputSchema>;

const boxName = z.string().min(1).max(1000);
/** By the name of a PDF's field. */
const boxValues = z.record(boxName, z.union([z.string().max(10_000), z.number(), z.boolean()]));

export const statusChangeSchema = z.object({
  to: status,
  note: note.optional(),
  requestedDocs: z.array(docRequirementSchema).max(LIMITS.procedureDocuments).optional(),
  signFileKey: z.string().max(100).optional(),
  /** The box of that PDF to sign in, or `none` for blank space. */
  signField: boxName.optional(),
  signValues: boxValues.optional(),
  /** The keys of the answers, or repeating groups, that the citizen is to correct. */
  correctFields: z.array(z.string().max(100)).max(LIMITS.procedureFields).optional(),
  /** The last day to answer the request. */
  dueOn: z.iso.date().optional(),
  resultFileKeys: z.array(z.string().max(100)).max(LIMITS.filesPerDocument).optional(),
  sealField: boxName.optional(),
  resultValues: boxValues.optional(),
  resultValidUntil: z.iso.date().optional(),
  /** Issues the result PDFs as they are, without the agency's seal. */
  unsealed: z.boolean().optional(),
});
export type StatusChange = z.infer<typeof statusChangeSchema>;

/** The citizen's answer to a request. The client makes the id, so a retry is recorded once. */
export const caseResponseSchema = z.object({
  id: z.uuid(),
  /** The request that it answers. If the agency has replaced that one, the answer is refused. */
  requestId: z.string().max(100).optional(),
  text: note.default(''),
  /** New values for the request's `correctFields`, and for the questions that depend on them. */
  answers: z.record(z.string(), z.unknown()).optional(),
  attachments: attachmentRefsSchema,
});
export type CaseResponse = z.input<typeof caseResponseSchema>;

export const storedFileSchema = z.object({
  fileKey: z.string(),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

/** A PDF with a `flaw` is kept, since a lab report may still be read, but no case takes it. */
export const uploadSchema = storedFileSchema.extend({ flaw: z.enum(PDF_FLAWS).optional() });
export type Upload = z.infer<typeof uploadSchema>;

export const attachmentSchema = storedFileSchema.extend({
  id: z.string(),
  caseId: z.string(),
  docKey: z.string(),
  /** The document's label when it was attached; null where the role says it all. */
  label: z.string().nullable(),
  role: z.enum(['filed', 'response', 'to_sign', 'signed', 'result']),
  /** What became of a PDF sent for signing, or `replaced` for an application that was corrected. */
  outcome: z.enum(['awaited', 'signed', 'declined', 'withdrawn', 'replaced']).nullable(),
  uploadStatus: z.literal('done'),
  signed: z.boolean(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** A line of the timeline. Only kind `status` moves the case; for the others `from` equals `to`. */
export const statusEventSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  kind: z.enum(['status', 'response', 'corrected', 'signed', 'declined', 'visit_cancelled']),
  from: status,
  to: status,
  note: z.string().nullable(),
  at: z.string(),
  /** What a request asked for besides its note: labels, and the name of the PDF to sign. */
  asked: z
    .object({
      documents: z.array(z.string()),
      corrections: z.array(z.string()),
      signature: z.string().optional(),
      dueOn: z.string().optional(),
    })
    .optional(),
  /** All the answers before and after a correction. */
  correction: z.object({ before: answersSchema, after: answersSchema }).optional(),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

/** What the agency asks for while a case is `action_required`. */
export const agencyRequestSchema = z.object({
  id: z.string(),
  note: z.string().nullable(),
  requestedDocs: z.array(docRequirementSchema),
  /** The PDF that awaits a signature; null once it is signed or declined. */
  signFileKey: z.string().nullable(),
  signField: z.string().optional(),
  correctFields: z.array(z.string()).optional(),
  /** Corrected answers that count once they are signed. */
  correction: z.object({ answers: answersSchema }).optional(),
  dueOn: z.string().optional(),
  /** The keys of the documents that have been sent. Absent until the first answer. */
  sentDocs: z.array(z.string()).optional(),
  /** Null while the citizen owes an answer or a signature. */
  answeredAt: z.string().nullable(),
});
export type AgencyRequest = z.infer<typeof agencyRequestSchema>;

export const caseSchema = z.object({
  id: z.string(),
  number: z.string(),
  agencyId: z.string(),
  procedureId: z.string(),
  procedureName: z.string(),
  userId: z.string().nullable(),
  trackingCode: z.string().nullable(),
  guestEmail: z.string().nullable(),
  status,
  /** The decision, which a closed case keeps. */
  outcome,
  /** What the agency waits for from the citizen; null when nothing. */
  awaits: z.enum(['response', 'signature']).nullable(),
  /** The last day for that. */
  dueOn: z.string().nullable(),
  answers: answersSchema,
  /** The one that applied to these answers. */
  fee: feeSchema.nullable(),
  location: locationSchema.nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Case = z.infer<typeof caseSchema>;

export const caseDetailSchema = caseSchema.extend({
  /** The version of the procedure that the case was filed under. */
  procedure: publishedProcedureSchema,
  events: z.array(statusEventSchema),
  attachments: z.array(attachmentSchema),
  request: agencyRequestSchema.nullable(),
});
export type CaseDetail = z.infer<typeof caseDetailSchema>;

/** All that a tracking code reveals: no notes, answers, files or names. */
export const trackingSchema = z.object({
  agencyName: z.string(),
  procedureName: z.string(),
  status,
  outcome,
  awaits: caseSchema.shape.awaits,
  events: z.array(statusEventSchema.pick({ from: true, to: true, at: true })),
  /** Present only when the caller's token is the one that filed the case. */
  own: z.object({ agencyId: z.string(), caseId: z.string() }).optional(),
});
export type Tracking = z.infer<typeof trackingSchema>;
