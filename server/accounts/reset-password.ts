import type { resetSchema } from '@govproc/core/accounts';
import { normalizeCode } from '@govproc/core/cases';
import type { Language } from '@govproc/core/language';
import type { z } from 'zod';
import { allowRequestedMail, queueMail } from '../mail';
import {
  ApiError,
  limitFailures,
  MINUTE,
  networkOf,
  randomCode,
  runHooks,
  sha256,
  timestamp,
  type Context,
} from '../platform';
import { hashPassword } from './password-hash';
import { endSessionsOf } from './sessions';
import { findUserByEmail, updateUser } from './users';

declare module '../platform/hooks' {
  interface Hooks {
    /** A reset code was used. Given the account's id. */
    passwordReset: string;
  }
}

const CODE_LENGTH = 10;
const CODE_MINUTES = 30;
const WRONG_CODES = { name: 'reset-code', max: 10, windowMs: 15 * MINUTE };

const MAIL: Record<Language, (code: string) => { subject: string; text: string }> = {
  en: (code) => ({
    subject: 'Your password reset code',
    text: `Type this code in the app to choose a new password:\n\n${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
  }),
  es: (code) => ({
    subject: 'Su código para restablecer la contraseña',
    text: `Escriba este código en la aplicación para elegir una contraseña nueva:\n\n${code}\n\nSirve una sola vez, durante ${CODE_MINUTES} minutos. Si no lo pidió, ignore este mensaje.\n`,
  }),
};

const hashOf = (email: string, code: string) => sha256(`${email} ${normalizeCode(code)}`);

/** Answers alike whether or not the address has an account. */
export async function requestReset(ctx: Context, email: string, language: Language) {
  await allowRequestedMail(ctx, email);
  const user = await findUserByEmail(ctx, email);
  if (!user) return;
  const code = randomCode(CODE_LENGTH);
  const lifetimeMs = CODE_MINUTES * MINUTE;
  await ctx.transaction(async (tx) => {
    const expiresAt = timestamp(tx, lifetimeMs);
    await tx.db
      .insertInto('reset_codes')
      .values({ hash: hashOf(email, code), userId: user.id, expiresAt })
      .execute();
    await queueMail(tx, { ...MAIL[language](code), to: email, personId: user.id, lifetimeMs });
  });
}

async function redeem(tx: Context, email: string, code: string, passwordHash: string) {
  const user = await findUserByEmail(tx, email);
  const { numDeletedRows } = await tx.db
    .deleteFrom('reset_codes')
    .where('hash', '=', hashOf(email, code))
    .where('expiresAt', '>', timestamp(tx))
    .executeTakeFirst();
  if (!user || !numDeletedRows) return undefined;
  await tx.db.deleteFrom('reset_codes').where('userId', '=', user.id).execute();
  const updated = await updateUser(tx, user.id, { passwordHash });
  await endSessionsOf(tx, user.id);
  await runHooks(tx, 'passwordReset', user.id);
  return updated;
}

export async function resetPassword(
  ctx: Context,
  { email, code, password }: z.infer<typeof resetSchema>,
  address: string,
) {
  const user = await limitFailures(ctx, WRONG_CODES, `${email} ${networkOf(address)}`, async () => {
    const passwordHash = await hashPassword(password);
    return ctx.transaction((tx) => redeem(tx, email, code, passwordHash));
  });
  if (user) return user;
  const message = 'The code is wrong, used or expired';
  throw new ApiError(422, 'wrong_code', message, { fields: { code: message } });
}
