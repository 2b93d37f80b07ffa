import { z } from 'zod';
import { LIMITS } from '../limits';
import { patientIdSchema } from '../patients';
import { seriesKeySchema } from '../studies';
import { reportRequestSchema, reportSchema } from './writings';

export const visitRequestSchema = reportRequestSchema
  .extend({
    /** The series to include, in this order. */
    keys: z.array(seriesKeySchema).min(1).max(LIMITS.visitTests),
    patientId: patientIdSchema,
    from: z.iso.date().nullish(),
    to: z.iso.date().nullish(),
    questions: z
      .array(z.string().trim().max(LIMITS.questionChars))
      .max(LIMITS.visitQuestions)
      .default([]),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'The period ends before it starts.',
  });
export type VisitRequest = z.input<typeof visitRequestSchema>;

export const visitSummarySchema = reportSchema.pick({
  text: true,
  locale: true,
  educational: true,
  sources: true,
  pdfKey: true,
});
export type VisitSummary = z.infer<typeof visitSummarySchema>;
