import { z } from 'zod';
import { MIN_PASSWORD_LENGTH } from './rules';

export * from './rules';

export * from './id-number';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(200);
export const passwordSchema = z.string().min(1).max(200);

const codeSchema = z.string().trim().min(1).max(40);

export const profileSchema = z.object({
  fullName: z.string().trim().min(1).max(200),
  nationalId: z.string().trim().min(1).max(40),
  phone: z.string().trim().max(40).optional(),
});
export const registrationSchema = profileSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
  /** From `/auth/reset-request`. It takes the address from an account that never confirmed it. */
  code: codeSchema.optional(),
});
export const emailChangeSchema = registrationSchema
  .pick({ email: true, code: true })
  .extend({ password: passwordSchema });
export const emailConfirmationSchema = z.object({ code: codeSchema });
export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
  /** Needed while the address is unconfirmed. */
  nationalId: z.string().trim().max(40).optional(),
});
export const passwordChangeSchema = z.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** `lost`: someone else has proved the address, so the account needs another. */
  emailStatus: z.enum(['unconfirmed', 'confirmed', 'lost']),
  fullName: z.string(),
  nationalId: z.string(),
  phone: z.string().nullable(),
  createdAt: z.string(),
  deletionRequestedAt: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

/** A guest's credentials have no user. */
export const credentialsSchema = z.object({
  token: z.string(),
  user: userSchema.optional(),
  expiresInSeconds: z.number().optional(),
});
export type Credentials = z.infer<typeof credentialsSchema>;
