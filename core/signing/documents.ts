import { z } from 'zod';
import { storedFileSchema } from '../cases';
import { LIMITS } from '../limits';
import { DOCUMENT_KINDS, STANDINGS } from './verification';

/** A file that an agency issued to a person, or that they signed. */
export const documentSchema = storedFileSchema.extend({
  document: z.enum(DOCUMENT_KINDS),
  /** Null where the person signed in someone else's case. */
  caseId: z.string().nullable(),
  procedureName: z.string(),
  at: z.string(),
  /** Null, as is the standing, for a file that was issued without a seal. */
  verificationCode: z.string().nullable(),
  standing: z.enum(STANDINGS).nullable(),
  validUntil: z.string().nullable(),
  endedAt: z.string().nullable(),
  /** Why the agency revoked it. */
  reason: z.string().nullable(),
});
export type HeldDocument = z.infer<typeof documentSchema>;

/** A file that a person sent in an earlier case, and may attach again. */
export const earlierFileSchema = storedFileSchema.extend({
  label: z.string().nullable(),
  caseNumber: z.string(),
  at: z.string(),
});
export type EarlierFile = z.infer<typeof earlierFileSchema>;

export const revocationSchema = z.object({
  reason: z.string().trim().min(1).max(LIMITS.messageChars),
});
