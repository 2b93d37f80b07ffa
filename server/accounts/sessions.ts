import { randomUUID } from 'node:crypto';
import type { Caller, Credentials } from '../access';
import {
  ApiError,
  DAY,
  lockingRows,
  publish,
  randomToken,
  sha256,
  timestamp,
  type Context,
} from '../platform';
import type { UserRow } from './tables';

declare module '../platform/bus' {
  interface Topics {
    'sessions.ended': { sessionIds: string[] };
  }
}

/** A guest cannot sign in again, so their token has to outlast their cases. */
const GUEST_DAYS = 730;

export const wrongCredentials = () =>
  new ApiError(401, 'wrong_credentials', 'Wrong e-mail or password');

/** Refuses what a password allowed if that password was replaced while it was being checked. */
export function holdPassword(tx: Context, { id, passwordHash }: UserRow) {
  return tx.db
    .selectFrom('users')
    .select('id')
    .where(({ and }) => and({ id, passwordHash }))
    .$call(lockingRows(tx))
    .executeTakeFirstOrThrow(wrongCredentials);
}

/** Starts a session for an account, or for a new guest, and returns its token. */
export async function startSession(ctx: Context, user?: UserRow): Promise<string> {
  const token = randomToken();
  await ctx.transaction(async (tx) => {
    if (user) await holdPassword(tx, user);
    await tx.db
      .insertInto('sessions')
      .values({
        id: sha256(token),
        personId: user?.id ?? randomUUID(),
        userId: user?.id ?? null,
        demo: user?.demo ?? 0,
        expiresAt: timestamp(ctx, (user ? ctx.config.SESSION_DAYS : GUEST_DAYS) * DAY),
      })
      .execute();
  });
  return token;
}

/** Read afresh for every request, so that a sign-out holds at once in every process. */
export function findCaller(ctx: Context, token: string): Promise<Caller | undefined> {
  return ctx.db
    .selectFrom('sessions')
    .select(['id as sessionId', 'personId', 'userId', 'expiresAt'])
    .where('id', '=', sha256(token))
    .where('expiresAt', '>', timestamp(ctx))
    .$if(!ctx.config.demo, (query) => query.where('demo', '=', 0))
    .executeTakeFirst();
}

export async function identifyCaller(ctx: Context, { request, access, token }: Credentials) {
  if (token && access !== 'office') request.caller = await findCaller(ctx, token);
}

export async function endSession(ctx: Context, id: string): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('id', '=', id).execute();
  publish(ctx, 'sessions.ended', { sessionIds: [id] });
}

/** With a new password, call it after that is written. */
export async function endSessionsOf(ctx: Context, userId: string, exceptId = ''): Promise<void> {
  const ended = await ctx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', exceptId)
    .returning('id')
    .execute();
  for (const { id } of ended) publish(ctx, 'sessions.ended', { sessionIds: [id] });
}

export async function forgetExpired(ctx: Context): Promise<void> {
  for (const table of ['sessions', 'email_codes'] as const) {
    await ctx.db.deleteFrom(table).where('expiresAt', '<=', timestamp(ctx)).execute();
  }
}
