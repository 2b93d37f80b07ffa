import { randomUUID } from 'node:crypto';
import type { registrationSchema } from '@govproc/core/accounts';
import type { Language } from '@govproc/core/language';
import type { z } from 'zod';
import { ApiError, lockingRows, notFound, timestamp, type Context } from '../platform';
import { hashPassword } from './password-hash';
import type { UserRow } from './tables';

export function getUser(ctx: Context, id: string): Promise<UserRow> {
  return ctx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Account'));
}

/** The account as it is now, kept from other writers until the transaction ends. */
export function lockUser(tx: Context, id: string): Promise<UserRow> {
  return tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .$call(lockingRows(tx))
    .executeTakeFirstOrThrow(() => notFound('Account'));
}

export function findUserByEmail(ctx: Context, email: string): Promise<UserRow | undefined> {
  return ctx.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .$if(!ctx.config.demo, (query) => query.where('demo', '=', 0))
    .executeTakeFirst();
}

export async function createUser(
  ctx: Context,
  { password, phone, ...profile }: z.infer<typeof registrationSchema>,
  language: Language,
  demo = false,
): Promise<UserRow> {
  const passwordHash = await hashPassword(password);
  return ctx.db
    .insertInto('users')
    .values({
      ...profile,
      id: randomUUID(),
      phone: phone || null,
      passwordHash,
      language,
      demo: Number(demo),
      createdAt: timestamp(ctx),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => {
      const message = 'An account with this e-mail exists already';
      return new ApiError(409, 'email_taken', message, { fields: { email: message } });
    });
}

export function updateUser(ctx: Context, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  return ctx.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('Account'));
}
