import type { emailChangeSchema, registrationSchema } from '@govproc/core/accounts';
import type { Language } from '@govproc/core/language';
import type { z } from 'zod';
import { allowRequestedMail, dropMail } from '../mail';
import { ApiError, isDuplicate, type Context } from '../platform';
import { checkCode, sendCode, spendCode, voidCodes, wrongCode } from './email-codes';
import { hashPassword, matchesPassword } from './password-hash';
import { holdPassword } from './sessions';
import type { UserRow } from './tables';
import { createUser, emailTaken, updateUser } from './users';

type Claim = z.infer<typeof emailChangeSchema>;
type Address = Pick<UserRow, 'email' | 'emailStatus'>;

/** Where an account's mail may go: nowhere, once the address is known to be someone else's. */
export const addressOf = ({ email, emailStatus }: Address) =>
  emailStatus === 'lost' ? undefined : email;

export async function sendConfirmation(ctx: Context, user: UserRow): Promise<void> {
  if (user.emailStatus !== 'unconfirmed')
    throw new ApiError(409, 'nothing_to_confirm', `The address is ${user.emailStatus}`);
  await allowRequestedMail(ctx, user.email, `confirm ${user.email}`);
  await sendCode(ctx, user, 'confirm');
}

export async function confirmAddress(ctx: Context, user: UserRow, code: string, ip: string) {
  if (user.emailStatus === 'confirmed') return user;
  const proof = { email: user.email, code };
  if ((await checkCode(ctx, proof, ip)).id !== user.id) throw wrongCode();
  return ctx.transaction(async (tx) => {
    await spendCode(tx, user.id, proof);
    return updateUser(tx, user.id, { emailStatus: 'confirmed' });
  });
}

/**
 * Saves an account under an address. With a code that proves it, the address is taken from an
 * account that never confirmed it. That one keeps its data, and still signs in by its password.
 */
async function claimAddress(
  ctx: Context,
  { email, code, password }: Claim,
  ip: string,
  save: (tx: Context, address: Address) => Promise<UserRow>,
): Promise<UserRow> {
  if (!code) {
    const user = await ctx.transaction((tx) => save(tx, { email, emailStatus: 'unconfirmed' }));
    // With no mail, or after too many codes, the account works all the same.
    await sendConfirmation(ctx, user).catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
    });
    return user;
  }
  const { id, passwordHash } = await checkCode(ctx, { email, code }, ip);
  // Sign-in could not tell the two apart.
  if (await matchesPassword(passwordHash, password)) throw emailTaken();
  return ctx.transaction(async (tx) => {
    const earlier = await spendCode(tx, id, { email, code });
    if (earlier.emailStatus === 'confirmed') throw emailTaken();
    await updateUser(tx, id, { heldEmail: id, emailStatus: 'lost' });
    await dropMail(tx, { personId: id });
    return save(tx, { email, emailStatus: 'confirmed' });
  });
}

export async function register(
  ctx: Context,
  { password, code, ...profile }: z.infer<typeof registrationSchema>,
  language: Language,
  ip: string,
): Promise<UserRow> {
  const passwordHash = await hashPassword(password);
  return claimAddress(ctx, { email: profile.email, code, password }, ip, (tx, address) =>
    createUser(tx, { ...profile, ...address, passwordHash, language }),
  );
}

/** `user` is as it was when its password was checked. */
export async function changeAddress(ctx: Context, user: UserRow, claim: Claim, ip: string) {
  if (claim.email === user.heldEmail) return user;
  return claimAddress(ctx, claim, ip, async (tx, address) => {
    await holdPassword(tx, user);
    await voidCodes(tx, user.id);
    await dropMail(tx, { personId: user.id });
    return updateUser(tx, user.id, { ...address, heldEmail: address.email }).catch(
      (error: unknown) => Promise.reject(isDuplicate(error) ? emailTaken() : error),
    );
  });
}
