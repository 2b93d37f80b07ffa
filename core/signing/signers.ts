import { z } from 'zod';
import { emailSchema } from '../accounts';
import { LIMITS } from '../limits';
import { signatureRecordSchema } from './records';

export const invitationInputSchema = z.object({
  signer: z.string().max(100).describe('The key of one of the procedure’s signers'),
  email: emailSchema.optional().describe('Also sends the link to this address'),
});
export type InvitationInput = z.infer<typeof invitationInputSchema>;

export const invitationSchema = z.object({
  code: z.string(),
  link: z.string(),
  email: z.string().nullable(),
  expiresAt: z.string(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationDeclineSchema = z.object({
  reason: z.string().trim().max(LIMITS.messageChars).optional(),
});

/** Someone besides the applicant who must sign an application. */
export const coSignerSchema = z.object({
  key: z.string(),
  label: z.string(),
  state: z.enum(['uninvited', 'invited', 'opened', 'signed', 'declined', 'expired']),
  /** Of the account that opened the invitation. */
  name: z.string().nullable(),
  /** Why they declined. */
  reason: z.string().nullable(),
  /** Set while it can be used. */
  invitation: invitationSchema.nullable(),
});
export type CoSigner = z.infer<typeof coSignerSchema>;

export const signersSchema = z.object({
  /** The applicant's signature, if they have signed the application as it now stands. */
  applicant: signatureRecordSchema.nullable(),
  items: z.array(coSignerSchema),
});
export type Signers = z.infer<typeof signersSchema>;

export const allHaveSigned = ({ applicant, items }: Signers) =>
  applicant !== null && items.every(({ state }) => state === 'signed');
