import type { Deletion } from '@govproc/core/deletion';
import { DAY, notFound, sha256, timestamp, type Context } from '../platform';

const RECEIPT_DAYS = 365;

export const noSuchRequest = () => notFound('Deletion request');

export const agencyDeletions = (ctx: Context) =>
  ctx.db
    .selectFrom('agency_deletions')
    .innerJoin('deletions', 'deletions.receipt', 'agency_deletions.receipt')
    .innerJoin('agencies', 'agencies.id', 'agency_deletions.agencyId')
    .selectAll('agency_deletions')
    .select(['deletions.userId', 'deletions.caseId', 'agencies.name as agencyName'])
    .orderBy('seq');

/** The cases that agencies have of an account, or a guest's one case. Drafts never reached them. */
export const filedCases = (ctx: Context, of: { userId: string } | { caseId: string }) =>
  ctx.db
    .selectFrom('cases')
    .select(['id', 'number', 'status', 'agencyId', 'createdAt', 'guestEmail'])
    .where(({ and }) => and('userId' in of ? { personId: of.userId } : { id: of.caseId }))
    .where('status', '!=', 'draft')
    .orderBy('createdAt');

type Key = { userId: string } | { caseId: string } | { receipt: string };

export const findDeletion = (ctx: Context, by: Key) =>
  ctx.db
    .selectFrom('deletions')
    .selectAll()
    .where(({ and }) => and(by))
    .executeTakeFirst();

export async function getDeletion(ctx: Context, by: Key): Promise<Deletion> {
  const row = await findDeletion(ctx, by);
  if (!row) throw noSuchRequest();
  const agencies = await agencyDeletions(ctx)
    .where('deletions.receipt', '=', row.receipt)
    .execute();
  return { ...row, agencies };
}

/** Agencies know an account's id, so it tells only that the account has gone, and no answers. */
export function getErasure(ctx: Context, userId: string) {
  return ctx.db
    .selectFrom('deletions')
    .select('accountErasedAt')
    .where('accountHash', '=', sha256(userId))
    .executeTakeFirstOrThrow(noSuchRequest);
}

/** A request is kept while it waits, and for a year after its last answer. */
export async function forgetOldReceipts(ctx: Context): Promise<void> {
  const cutoff = timestamp(ctx, -RECEIPT_DAYS * DAY);
  const live = ctx.db
    .selectFrom('agency_deletions')
    .select('receipt')
    .where((eb) => eb('answeredAt', 'is', null).or('answeredAt', '>=', cutoff));
  await ctx.db
    .deleteFrom('deletions')
    .where('deletionRequestedAt', '<', cutoff)
    .where('receipt', 'not in', live)
    .execute();
}
