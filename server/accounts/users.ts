import { randomUUID } from 'node:crypto';
import type { profileSchema } from '@govproc/core/accounts';
import type { z } from 'zod';
import { unauthorized } from '../access';
import { ApiError, lockingRows, notFound, timestamp, type Context } from '../platform';
import type { UserRow } from './tables';

export function getUser(ctx: Context, id: string): Promise<UserRow> {
  return ctx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Account'));
}

/**
 * The account as it is now, kept from other writers until the transaction ends. Lock or hold an
 * account before any case, or two transactions could each wait for the other.
 */
export function lockUser(tx: Context, id: string): Promise<UserRow> {
  return tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .$call(lockingRows(tx))
    .executeTakeFirstOrThrow(() => notFound('Account'));
}

/**
 * Call it first in a transaction that adds a person's data, so that none outlives their account.
 * Any number of transactions may hold one account at once.
 */
export function holdAccount(tx: Context, id: string): Promise<UserRow> {
  return tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .$if(tx.dialect === 'postgres', (query) => query.forShare())
    .executeTakeFirstOrThrow(unauthorized);
}

/** The accounts that sign in with an address: the one that holds it, then any that lost it. */
export function usersAt(ctx: Context, email: string): Promise<UserRow[]> {
  return ctx.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .$if(!ctx.config.demo, (query) => query.where('demo', '=', 0))
    .orderBy(({ eb }) => eb('emailStatus', '=', 'lost'))
    .execute();
}

export const findUserByEmail = async (ctx: Context, email: string) =>
  (await usersAt(ctx, email)).find(({ heldEmail }) => heldEmail === email);

export function emailTaken() {
  const message = 'An account with this e-mail exists already';
  return new ApiError(409, 'email_taken', message, { fields: { email: message } });
}

type NewUser = z.infer<typeof profileSchema> &
  Pick<UserRow, 'email' | 'emailStatus' | 'passwordHash' | 'language'>;

export function createUser(ctx: Context, user: NewUser, demo = false): Promise<UserRow> {
  return ctx.db
    .insertInto('users')
    .values({
      ...user,
      id: randomUUID(),
      heldEmail: user.email,
      phone: user.phone || null,
      demo: Number(demo),
      createdAt: timestamp(ctx),
    })
    .onConflict((conflict) => conflict.column('heldEmail').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(emailTaken);
}

export function updateUser(ctx: Context, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  return ctx.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('Account'));
}
