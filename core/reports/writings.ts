import { z } from 'zod';

export const writingRequestSchema = z.object({
  /** Decides the language, and how numbers and dates look. By default, Accept-Language does. */
  locale: z
    .string()
    .regex(/^e[ns](-[A-Z]{2})?$/, 'Use en or es, with or without a country, such as es-MX')
    .optional(),
});

export const reportRequestSchema = writingRequestSchema.extend({
  /** With false, the text comes without waiting for a PDF to be drawn. */
  pdf: z.boolean().default(true),
});

const writingSchema = z.object({
  studyId: z.string(),
  /** Markdown: headings, paragraphs, lists and emphasis. */
  text: z.string(),
  locale: z.string(),
  educational: z.literal(true),
  /** The study, or an earlier result that the text compares it with, has changed since. */
  outdated: z.boolean(),
  createdAt: z.string(),
});
export type Writing = z.infer<typeof writingSchema>;

export const readingSchema = writingSchema.extend({ writtenBy: z.enum(['model', 'reference']) });
export type Reading = z.infer<typeof readingSchema>;

export const reportSchema = writingSchema.extend({
  id: z.string(),
  userId: z.string(),
  sources: z.array(z.object({ title: z.string(), url: z.string() })).min(1),
  pdfKey: z.string().optional(),
});
export type Report = z.infer<typeof reportSchema>;
export type ReportSource = Report['sources'][number];
