import { z } from 'zod';
import { confirmationSchema } from '../identity';
import { LIMITS } from '../limits';

/** The largest upload can be signed, and each signature and seal adds to it. */
export const VERIFIED_MB = LIMITS.uploadMB + 10;

/** Whether a document still holds, from best to worst. */
export const STANDINGS = ['current', 'not_submitted', 'expired', 'replaced', 'revoked'] as const;
export type Standing = (typeof STANDINGS)[number];

/** It was once good, and no longer is. */
export const hasEnded = (standing: Standing | null) =>
  standing === 'expired' || standing === 'replaced' || standing === 'revoked';

export const DOCUMENT_KINDS = ['application', 'requested', 'issued'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** All that a verification code reveals. */
export const codeRecordSchema = z.object({
  code: z.string(),
  kind: z.enum(['citizen', 'agency']),
  /** Null, as is the standing, for a case that was erased before either was recorded. */
  document: z.enum(DOCUMENT_KINDS).nullable(),
  standing: z.enum(STANDINGS).nullable(),
  valid: z.boolean(),
  agencyName: z.string(),
  /** What an issued document is. Null beside a citizen's initials, where it would say too much. */
  procedureName: z.string().nullable(),
  signedAt: z.string(),
  /** An issued document's last day, in its agency's zone. */
  validUntil: z.string().nullable(),
  /** When it was revoked or replaced. */
  endedAt: z.string().nullable(),
  /** Null for an agency's seal, and once the signer's case is erased. */
  initials: z.string().nullable(),
  nameDeclared: z.boolean(),
  sha256: z.string(),
});
export type CodeRecord = z.infer<typeof codeRecordSchema>;

const SIGNATURE_STATUSES = ['intact', 'changed', 'unknown_signer'] as const;

export const verificationSchema = z.object({
  valid: z.boolean(),
  /** Null when this server has no record of the file: the signatures then decide. */
  standing: z.enum(STANDINGS).nullable(),
  /** What the server knows of the signature that gives the file its standing. */
  record: codeRecordSchema.nullable(),
  verdict: z.enum([...SIGNATURE_STATUSES, 'unsigned', 'damaged', 'unreadable']),
  signatures: z.array(
    z.object({
      status: z.enum(SIGNATURE_STATUSES),
      kind: z.enum(['citizen', 'agency', 'timestamp', 'other']),
      signerName: z.string(),
      nameDeclared: z.boolean(),
      confirmedBy: confirmationSchema.shape.method.nullable(),
      agencyId: z.string().nullable(),
      agencyName: z.string().nullable(),
      issuerName: z.string(),
      signedAt: z.string().nullable(),
      timestamped: z.boolean(),
      verificationCode: z.string().nullable(),
      certificateSerial: z.string().nullable(),
      sha256: z.string().nullable(),
      problem: z.string().nullable(),
    }),
  ),
});
export type Verification = z.infer<typeof verificationSchema>;
