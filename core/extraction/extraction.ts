import { z } from 'zod';
import { LIMITS } from '../limits';
import { extractedReportSchema } from './report';

export const EXTRACTION_FAILURES = [
  'password_needed',
  'wrong_password',
  'unreadable',
  'other_format',
  'not_a_report',
  'no_lab_results',
  'too_many_pages',
  'too_many_values',
  'too_many_results',
  'interrupted',
] as const;
export type ExtractionFailure = (typeof EXTRACTION_FAILURES)[number];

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
