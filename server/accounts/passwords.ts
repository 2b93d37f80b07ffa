import type { Account } from '../access';
import { ApiError, limitFailures, MINUTE, networkOf, type Context } from '../platform';
import { hashPassword, matchesPassword } from './password-hash';
import { endSessionsOf, holdPassword, wrongCredentials } from './sessions';
import type { UserRow } from './tables';
import { getUser, updateUser, usersAt } from './users';

const WRONG_PASSWORDS = { name: 'password', max: 10, windowMs: 15 * MINUTE };
const FAILED_SIGN_INS = { name: 'sign-in', max: 100, windowMs: 15 * MINUTE };

/** The first of the accounts at an address that a password opens. */
function tryPassword(ctx: Context, email: string, users: UserRow[], password: string, ip: string) {
  return limitFailures(ctx, WRONG_PASSWORDS, `${email} ${networkOf(ip)}`, async () => {
    for (const user of users.length > 0 ? users : [undefined])
      if (await matchesPassword(user?.passwordHash, password)) return user;
    return undefined;
  });
}

export async function checkSignIn(
  ctx: Context,
  { email, password }: { email: string; password: string },
  ip: string,
): Promise<UserRow> {
  const user = await limitFailures(ctx, FAILED_SIGN_INS, networkOf(ip), async () =>
    tryPassword(ctx, email, await usersAt(ctx, email), password, ip),
  );
  if (!user) throw wrongCredentials();
  return user;
}

/**
 * Checks the password that confirms an action, under the same limit as signing in. Call it
 * outside a transaction, with `request.ip`.
 */
export async function confirmPassword(
  ctx: Context,
  { userId }: Account,
  password: string,
  ip: string,
): Promise<UserRow> {
  const user = await getUser(ctx, userId);
  if (await tryPassword(ctx, user.email, [user], password, ip)) return user;
  throw new ApiError(403, 'wrong_password', 'Wrong password');
}

/** Signs every other phone out. `user` is as it was when its old password was checked. */
export async function changePassword(
  ctx: Context,
  user: UserRow,
  password: string,
  sessionId: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await ctx.transaction(async (tx) => {
    await holdPassword(tx, user);
    await updateUser(tx, user.id, { passwordHash });
    await endSessionsOf(tx, user.id, sessionId);
  });
}
