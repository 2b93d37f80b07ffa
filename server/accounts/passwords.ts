import type { Account } from '../access';
import { ApiError, limitFailures, MINUTE, networkOf, type Context } from '../platform';
import { hashPassword, matchesPassword } from './password-hash';
import { endSessionsOf, wrongCredentials } from './sessions';
import type { UserRow } from './tables';
import { findUserByEmail, getUser, updateUser } from './users';

const WRONG_PASSWORDS = { name: 'password', max: 10, windowMs: 15 * MINUTE };

function tryPassword(
  ctx: Context,
  { email, passwordHash }: { email: string; passwordHash?: string },
  password: string,
  address: string,
) {
  return limitFailures(ctx, WRONG_PASSWORDS, `${email} ${networkOf(address)}`, () =>
    matchesPassword(passwordHash, password),
  );
}

export async function checkSignIn(
  ctx: Context,
  { email, password }: { email: string; password: string },
  address: string,
): Promise<UserRow> {
  const user = await findUserByEmail(ctx, email);
  const right = await tryPassword(ctx, user ?? { email }, password, address);
  if (!user || !right) throw wrongCredentials();
  return user;
}

/**
 * Checks the password that confirms an action, under the same limit as signing in. Call it
 * outside a transaction, with `request.ip` as the address.
 */
export async function confirmPassword(
  ctx: Context,
  { userId }: Account,
  password: string,
  address: string,
): Promise<UserRow> {
  const user = await getUser(ctx, userId);
  if (await tryPassword(ctx, user, password, address)) return user;
  throw new ApiError(403, 'wrong_password', 'Wrong password');
}

/** Sets a new password and signs every other phone out. */
export async function changePassword(ctx: Context, account: Account, password: string) {
  const passwordHash = await hashPassword(password);
  await ctx.transaction(async (tx) => {
    await updateUser(tx, account.userId, { passwordHash });
    await endSessionsOf(tx, account.userId, account.sessionId);
  });
}
