import { plainIdNumber } from '@govproc/core/accounts';
import type { OfficeConfirmation } from '@govproc/core/identity';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import { notFound, pageOf, readCursor, runHooks, type Context, type Tables } from '../platform';
import { endConfirmations } from './confirm';
import { confirmationsOf } from './find-confirmations';
import type { Holder } from './holder';

declare module '../platform/hooks' {
  interface Hooks {
    /** An agency withdrew its confirmation of an account. */
    identityWithdrawn: Holder;
  }
}

type Row = Selectable<Tables['identities']>;

interface IdentitySearch {
  nationalId?: string;
  cursor?: string;
  limit: number;
}

const MOST_LISTED = 20;

const confirmationsAt = (ctx: Context, agencyId: string) =>
  ctx.db
    .selectFrom('identities')
    .selectAll()
    .where('agencyId', '=', agencyId)
    .orderBy('seq', 'desc');

export async function presentToOffice(ctx: Context, row: Row): Promise<OfficeConfirmation> {
  const sameNumber = await confirmationsAt(ctx, row.agencyId)
    .where('plainId', '=', row.plainId)
    .where('userId', '!=', row.userId)
    .where('endedAt', 'is', null)
    .limit(MOST_LISTED)
    .execute();
  return { ...row, sameNumber };
}

export async function getConfirmation(ctx: Context, agencyId: string, id: string) {
  const row = await confirmationsAt(ctx, agencyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Confirmation'));
  return presentToOffice(ctx, row);
}

export async function listConfirmations(ctx: Context, agencyId: string, search: IdentitySearch) {
  const { nationalId, cursor, limit } = search;
  const before = readCursor(cursor, z.int());
  let query = confirmationsAt(ctx, agencyId).limit(limit + 1);
  if (nationalId !== undefined) query = query.where('plainId', '=', plainIdNumber(nationalId));
  if (before !== undefined) query = query.where('seq', '<', before);
  const { items, nextCursor } = pageOf(await query.execute(), limit, ({ seq }) => seq);
  return { items: await Promise.all(items.map((row) => presentToOffice(ctx, row))), nextCursor };
}

/** One that has already ended stays as it is. */
export function withdrawConfirmation(ctx: Context, agencyId: string, id: string, reason: string) {
  return ctx.transaction(async (tx) => {
    const [ended] = await endConfirmations(tx, { agencyId, id }, 'withdrawal', reason);
    if (ended) await runHooks(tx, 'identityWithdrawn', { agencyId, userId: ended.userId });
    return getConfirmation(tx, agencyId, id);
  });
}

/**
 * The account's latest confirmation of the ID number that a case was filed under, unless it had
 * ended by then. One of another number says nothing about that case's applicant.
 */
export async function applicantIdentity(
  ctx: Context,
  { agencyId, userId, createdAt }: { agencyId: string; userId: string | null; createdAt: string },
  applicant: { nationalId: string } | null,
): Promise<OfficeConfirmation | null> {
  if (!userId || !applicant) return null;
  const row = await confirmationsOf(ctx, { agencyId, userId })
    .where('plainId', '=', plainIdNumber(applicant.nationalId))
    .executeTakeFirst();
  if (!row || (row.endedAt && row.endedAt < createdAt)) return null;
  return presentToOffice(ctx, row);
}
