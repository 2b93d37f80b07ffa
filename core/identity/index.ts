import { z } from 'zod';
import { profileSchema } from '../accounts';
import { LIMITS } from '../limits';

export const IDENTITY_CODE_MINUTES = 10;

/** The app's screen that a government sign-in returns to. */
export const IDENTITY_RETURN_PATH = '/identity';
export const APP_RETURN_URL = `govproc:/${IDENTITY_RETURN_PATH}`;

/** A name and ID number as a document or a government sign-in gives them. */
export const provenPersonSchema = profileSchema.pick({ fullName: true, nationalId: true });
export type ProvenPerson = z.infer<typeof provenPersonSchema>;

export const deskConfirmationSchema = provenPersonSchema.extend({
  code: z.string().trim().min(1).max(40),
  clerk: z.string().trim().max(200).optional(),
});
export type DeskConfirmation = z.infer<typeof deskConfirmationSchema>;

export const withdrawalSchema = z.object({
  reason: z.string().trim().min(1).max(LIMITS.messageChars),
});

/** One agency's finding that an account belongs to a named person. */
export const confirmationSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  nationalId: z.string(),
  method: z.enum(['desk', 'oidc']),
  /** The clerk and the agency's key, or the sign-in service's issuer. */
  confirmedBy: z.string(),
  confirmedAt: z.string(),
  endedAt: z.string().nullable(),
  endedBy: z.enum(['profile_edit', 'password_reset', 'withdrawal', 'replacement']).nullable(),
  /** The agency's words, for a withdrawal. */
  endReason: z.string().nullable(),
});
export type Confirmation = z.infer<typeof confirmationSchema>;

export const officeConfirmationSchema = confirmationSchema.extend({
  /** The agency's confirmations in force of other accounts with this ID number. */
  sameNumber: z.array(confirmationSchema.pick({ id: true, fullName: true, confirmedAt: true })),
});
export type OfficeConfirmation = z.infer<typeof officeConfirmationSchema>;

/** What a citizen sees of their identity at one agency. */
export const identitySchema = z.object({
  /** The latest, which may have ended. */
  confirmation: confirmationSchema.omit({ confirmedBy: true }).nullable(),
  /** The name of the government sign-in that the agency accepts. */
  signInName: z.string().nullable(),
  /** Every agency at which a confirmation is in force, and which an edit would therefore end. */
  agencies: z.array(z.object({ agencyId: z.string(), agencyName: z.string() })),
});
export type Identity = z.infer<typeof identitySchema>;

export const identityCodeSchema = z.object({ code: z.string(), expiresAt: z.string() });
export type IdentityCode = z.infer<typeof identityCodeSchema>;

/** Why a government sign-in came back without a result. */
export const SIGN_IN_FAILURES = ['declined', 'expired', 'incomplete', 'failed'] as const;
export type SignInFailure = (typeof SIGN_IN_FAILURES)[number];

const claimNames = z.array(z.string().trim().min(1).max(200)).min(1).max(5);
const httpUrl = z.url({ protocol: /^https?$/ }).max(500);

/** An agency's OpenID Connect provider. */
export const signInSettingsSchema = z.strictObject({
  name: z.string().trim().min(1).max(60),
  issuer: httpUrl,
  clientId: z.string().min(1).max(500),
  clientSecret: z.string().min(1).max(2000).optional(),
  scope: z
    .string()
    .max(500)
    .regex(/(^| )openid( |$)/, 'Include openid')
    .default('openid profile'),
  /** Their values are joined, as for `given_name` and `family_name`. */
  nameClaims: claimNames.default(['name']),
  idClaims: claimNames,
  /** Where citizens open the web app, if another server serves it. */
  webAppUrl: httpUrl.optional(),
});
export type SignInSettings = z.infer<typeof signInSettingsSchema>;
