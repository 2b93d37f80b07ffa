import { z } from 'zod';

/** Intl alone would take `spanish` for a language, and `CST` for Chicago with its summer time. */
const acceptedBy = (shape: RegExp, construct: (value: string) => unknown) => (value: string) => {
  try {
    construct(value);
    return shape.test(value);
  } catch {
    return false;
  }
};

export const agencyIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9_-]{0,63}$/, 'Use lower-case letters, digits and dashes');

export const agencyInputSchema = z.object({
  name: z.string().trim().min(1).max(200),
  region: z.string().trim().max(200),
  primaryColor: z.string().regex(/^#([0-9a-fA-F]{3}){1,2}$/, 'Use a colour such as #176B87'),
  locale: z.string().refine(
    acceptedBy(/^[a-z]{2,3}(-|$)/i, (locale) => new Intl.DateTimeFormat(locale)),
    'Use a locale such as en or es-GT',
  ),
  timeZone: z.string().refine(
    acceptedBy(/^(?!.ST$)/i, (timeZone) => new Intl.DateTimeFormat('en', { timeZone })),
    'Use a time zone such as America/Guatemala',
  ),
  apiBase: z
    .url({ protocol: /^https?$/ })
    .endsWith('/api')
    .optional(),
  active: z.boolean().default(true),
  /** These two stay as they are when left out, and are removed by an empty text. */
  privacyNotice: z.string().trim().max(4000).optional(),
  helpContact: z.string().trim().max(500).optional(),
});
export type AgencyInput = z.input<typeof agencyInputSchema>;

export const agencySchema = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string(),
  logoUrl: z.string().nullable(),
  primaryColor: z.string(),
  locale: z.string(),
  timeZone: z.string(),
  apiBase: z.string(),
  active: z.boolean(),
  privacyNotice: z.string(),
  helpContact: z.string(),
});
export type Agency = z.infer<typeof agencySchema>;
