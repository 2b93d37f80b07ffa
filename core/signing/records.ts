import { z } from 'zod';
import { passwordSchema } from '../accounts';
import { LIMITS } from '../limits';

/** The audit record of one signature. It is written once, with the signature. */
export const signatureRecordSchema = z.object({
  verificationCode: z.string(),
  caseId: z.string(),
  /** The agency's request that it answers; null for the application. */
  requestId: z.string().nullable(),
  fileKey: z.string(),
  fileName: z.string(),
  /** Name and ID number as the signer had declared them then. Nobody has checked either. */
  signerName: z.string(),
  signerNationalId: z.string(),
  method: z.enum(['password', 'device']),
  deviceName: z.string().nullable(),
  consentText: z.string(),
  shownAt: z.string(),
  consentedAt: z.string(),
  signedAt: z.string(),
  documentSha256: z.string(),
  signedSha256: z.string(),
  certificateSerial: z.string(),
});
export type SignatureRecord = z.infer<typeof signatureRecordSchema>;

/** The document that awaits a signature. */
export const signingOfferSchema = z.object({
  fileKey: z.string(),
  sha256: z.string(),
  challenge: z.string(),
  /** Set for a draft that is already signed as it stands. */
  signature: signatureRecordSchema.nullable(),
});
export type SigningOffer = z.infer<typeof signingOfferSchema>;

const deviceProofSchema = z.object({
  keyId: z.string().max(100),
  challenge: z.string().max(200),
  signature: z.string().max(500).describe('ECDSA P-256 with SHA-256: r and s in hex'),
});
export type DeviceProof = z.infer<typeof deviceProofSchema>;

export const signInputSchema = z
  .object({
    sha256: z
      .string()
      .toLowerCase()
      .regex(/^[0-9a-f]{64}$/, 'Use the document’s SHA-256 in hex'),
    password: passwordSchema.optional(),
    device: deviceProofSchema.optional(),
  })
  .refine(({ password, device }) => !password !== !device, {
    path: ['password'],
    message: 'Confirm with either the password or a device',
  });
export type SignInput = z.infer<typeof signInputSchema>;

export const declineSchema = z.object({
  requestId: z.string().max(100),
  reason: z.string().trim().min(1).max(LIMITS.messageChars),
});
export type Decline = z.infer<typeof declineSchema>;

export const MAX_DEVICE_NAME_LENGTH = 100;

export const enrolmentSchema = z.object({
  password: passwordSchema,
  name: z.string().trim().min(1).max(MAX_DEVICE_NAME_LENGTH),
  publicKey: z.string().regex(/^04[0-9a-f]{128}$/, 'Use an uncompressed P-256 point in hex'),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

export const signingDeviceSchema = z.object({
  keyId: z.string(),
  name: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});
export type SigningDevice = z.infer<typeof signingDeviceSchema>;

export const documentOutlineSchema = z.object({
  name: z.string(),
  sizeBytes: z.number(),
  /** In points, as each page is shown. */
  pages: z.array(z.object({ width: z.number(), height: z.number() })),
});
export type DocumentOutline = z.infer<typeof documentOutlineSchema>;

export const pageTextSchema = z.object({ paragraphs: z.array(z.string()) });
export type PageText = z.infer<typeof pageTextSchema>;

/** All that a verification code reveals. */
export const codeRecordSchema = z.object({
  code: z.string(),
  kind: z.enum(['citizen', 'agency']),
  agencyName: z.string(),
  signedAt: z.string(),
  /** Null for an agency's seal, and once the signer's case is erased. */
  initials: z.string().nullable(),
  sha256: z.string(),
});
export type CodeRecord = z.infer<typeof codeRecordSchema>;

const SIGNATURE_STATUSES = ['intact', 'changed', 'unknown_signer'] as const;

export const verificationSchema = z.object({
  valid: z.boolean(),
  verdict: z.enum([...SIGNATURE_STATUSES, 'unsigned', 'unreadable']),
  signatures: z.array(
    z.object({
      status: z.enum(SIGNATURE_STATUSES),
      kind: z.enum(['citizen', 'agency', 'timestamp', 'other']),
      signerName: z.string(),
      nameDeclared: z.boolean(),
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
