import { z } from 'zod';
import { LIMITS } from '../limits';
import { studyValueSchema } from '../studies';

/** Why the user should look at a value before saving it. */
export const DOUBTS = [
  'ambiguous_number',
  'implausible',
  'far_from_range',
  'hard_to_read',
  'mark_disagrees',
  'unsure_layout',
  'several_ranges',
] as const;
export type DoubtReason = (typeof DOUBTS)[number];

export const EXTRACTION_FAILURES = [
  'password_needed',
  'wrong_password',
  'unreadable',
  'not_a_report',
  'too_many_pages',
  'too_many_values',
  'interrupted',
] as const;
export type ExtractionFailure = (typeof EXTRACTION_FAILURES)[number];

const rangeChoiceSchema = studyValueSchema
  .pick({ refLow: true, refHigh: true })
  .extend({ label: z.string() });
export type RangeChoice = z.infer<typeof rangeChoiceSchema>;

const extractedValueSchema = studyValueSchema.extend({
  doubts: z.array(z.enum(DOUBTS)),
  /** Both readings of a number such as 1.250, when the report does not settle it. */
  valueChoices: z.array(z.number()),
  /** The printed ranges, when the report does not say which one is the patient's. */
  rangeChoices: z.array(rangeChoiceSchema),
  /** The heading that the value stands under. */
  section: z.string().nullable(),
  /** Counted from 1, through all the files. */
  page: z.number(),
  /** The piece of the page that the value was read from, as a data URI. */
  strip: z.object({ uri: z.string(), width: z.number(), height: z.number() }).nullable(),
});
export type ExtractedValue = z.infer<typeof extractedValueSchema>;
export type Strip = NonNullable<ExtractedValue['strip']>;

export const extractedReportSchema = z.object({
  /** The day the sample was taken. Null when it is missing or can be read in two ways. */
  date: z.string().nullable(),
  /** What a null date may be. */
  dateChoices: z.array(z.string()),
  lab: z.string().nullable(),
  values: z.array(extractedValueSchema),
  /** Photos and scanned pages on which nothing could be read. */
  unreadPages: z.array(z.number()),
  /** Tests whose row OCR found, but not their result. */
  unreadTests: z.array(z.string()),
});
export type ExtractedReport = z.infer<typeof extractedReportSchema>;

/** The client makes the id, so a retry returns the first result. */
export const extractionInputSchema = z.object({
  id: z.uuid(),
  fileKeys: z.array(z.string().max(100)).min(1).max(LIMITS.studyPages),
});
export type ExtractionInput = z.infer<typeof extractionInputSchema>;

export const extractionRetrySchema = z.object({ password: z.string().min(1).max(200).optional() });

export const extractionSchema = z.object({
  id: z.string(),
  status: z.enum(['queued', 'reading', 'done', 'failed']),
  fileKeys: z.array(z.string()),
  /** Reports ahead of this one in the queue. */
  ahead: z.number(),
  pagesRead: z.number(),
  /** Null until the files have been opened. */
  pageCount: z.number().nullable(),
  failure: z.enum(EXTRACTION_FAILURES).nullable(),
  report: extractedReportSchema.nullable(),
});
export type Extraction = z.infer<typeof extractionSchema>;
