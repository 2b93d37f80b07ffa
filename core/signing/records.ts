import { z } from 'zod';
import { passwordSchema } from '../accounts';
import { fieldDefSchema } from '../forms';
import { confirmationSchema } from '../identity';
import { LIMITS } from '../limits';

/** The audit record of one signature. It is written once, with the signature. */
export const signatureRecordSchema = z.object({
  verificationCode: z.string(),
  caseId: z.string(),
  document: z.enum(['application', 'requested']),
  /** The agency's request that it answers; null for the application as first filed. */
  requestId: z.string().nullable(),
  /** In what capacity someone other than the applicant signed, such as "Spouse". */
  signerLabel: z.string().nullable(),
  fileKey: z.string(),
  fileName: z.string(),
  /** Name and ID number as they were then: only declared, unless `confirmedBy` is set. */
  signerName: z.string(),
  signerNationalId: z.string(),
  /** In a case's list: its applicant as filed, where they signed under another name or number. */
  filedAs: z.object({ fullName: z.string(), nationalId: z.string() }).optional(),
  /** How and when the agency confirmed the signer's identity. */
  confirmedBy: confirmationSchema.shape.method.nullable(),
  confirmedAt: z.string().nullable(),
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

/** Where the signature's mark will stand. */
export const markBoxSchema = z.object({
  /** What the document calls the box; null for blank space. */
  label: z.string().nullable(),
  page: z.number().nullable(),
  /** As shares of the page, from its top left. */
  rect: z
    .object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() })
    .nullable(),
});
export type MarkBox = z.infer<typeof markBoxSchema>;

/** The document that awaits a signature. */
export const signingOfferSchema = z.object({
  caseId: z.string(),
  fileKey: z.string(),
  sha256: z.string(),
  challenge: z.string(),
  /** The name under which it will be signed. */
  signerName: z.string(),
  /** True until the agency has confirmed the signer's identity, where the procedure needs that. */
  needsIdentity: z.boolean(),
  declaration: z.string().nullable(),
  box: markBoxSchema,
  /** The empty fields of a requested PDF, and the answers that the document now shows in them. */
  inputs: z.array(fieldDefSchema),
  answers: z.record(z.string(), z.unknown()),
  /** For someone who was invited to sign. */
  invitation: z
    .object({ label: z.string(), invitedBy: z.string(), procedureName: z.string() })
    .nullable(),
  /** Set once this person has signed it. */
  signature: signatureRecordSchema.nullable(),
});
export type SigningOffer = z.infer<typeof signingOfferSchema>;

export const offerInputSchema = z.object({
  answers: z
    .record(z.string(), z.unknown())
    .optional()
    .describe('By input key. Left out, the last ones stay.'),
});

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
