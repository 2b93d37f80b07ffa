import { isSameIdNumber, type resetSchema } from '@govproc/core/accounts';
import type { Language } from '@govproc/core/language';
import type { z } from 'zod';
import { allowRequestedMail } from '../mail';
import { ApiError, DAY, limitFailures, runHooks, type Context } from '../platform';
import { checkCode, sendCode, spendCode } from './email-codes';
import { hashPassword } from './password-hash';
import { endSessionsOf } from './sessions';
import type { UserRow } from './tables';
import { findUserByEmail, updateUser } from './users';

declare module '../platform/hooks' {
  interface Hooks {
    /** A reset code was used. Given the account's id. */
    passwordReset: string;
  }
}

// Counted for the account, from anywhere: only someone who holds a code can use the tries up.
const WRONG_ID_NUMBERS = { name: 'reset-id-number', max: 5, windowMs: DAY };

/** Answers alike whether or not the address has an account. */
export async function requestReset(ctx: Context, email: string, language: Language) {
  await allowRequestedMail(ctx, email);
  const user = await findUserByEmail(ctx, email);
  if (user) await sendCode(ctx, { ...user, language }, 'reset');
}

const refuseId = (code: string, message: string) =>
  new ApiError(422, code, message, { fields: { nationalId: message } });

/** The address may have been mistyped, and then whoever reads its mail is a stranger. */
async function checkIdNumber(ctx: Context, user: UserRow, nationalId?: string) {
  if (!nationalId) {
    const message = 'This address was never confirmed, so give the account’s ID number too';
    throw refuseId('id_number_required', message);
  }
  const same = await limitFailures(ctx, WRONG_ID_NUMBERS, user.id, async () =>
    isSameIdNumber(user.nationalId, nationalId),
  );
  if (!same) throw refuseId('id_mismatch', 'This ID number is not the account’s');
}

export async function resetPassword(
  ctx: Context,
  { password, nationalId, ...proof }: z.infer<typeof resetSchema>,
  ip: string,
): Promise<UserRow> {
  const user = await checkCode(ctx, proof, ip);
  if (user.emailStatus !== 'confirmed') await checkIdNumber(ctx, user, nationalId);
  const passwordHash = await hashPassword(password);
  return ctx.transaction(async (tx) => {
    await spendCode(tx, user.id, proof);
    const updated = await updateUser(tx, user.id, { passwordHash, emailStatus: 'confirmed' });
    await endSessionsOf(tx, user.id);
    await runHooks(tx, 'passwordReset', user.id);
    return updated;
  });
}
