import { z } from 'zod';

export const patientChangeSchema = z.object({
  name: z.string().trim().min(1).max(200),
  birthDate: z.iso.date().nullable().default(null),
});

/** Someone whose results an account keeps. The client makes the id, so a retry adds nobody. */
export const patientInputSchema = patientChangeSchema.extend({ id: z.uuid() });
export type PatientInput = z.input<typeof patientInputSchema>;

export const patientSchema = z.object({
  id: z.string(),
  name: z.string(),
  birthDate: z.string().nullable(),
});
export type Patient = z.infer<typeof patientSchema>;

/** Left out or null, it stands for the account holder. */
export const patientIdSchema = z.string().max(100).nullish();
