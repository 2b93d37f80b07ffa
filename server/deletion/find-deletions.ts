import type { Deletion } from '@govproc/core/deletion';
import { DAY, notFound, timestamp, type Context } from '../platform';

const RECEIPT_DAYS = 365;

export const noSuchRequest = () => notFound('Deletion request');

export const agencyDeletions = (ctx: Context) =>
  ctx.db
    .selectFrom('agency_deletions')
    .innerJoin('deletions', 'deletions.receipt', 'agency_deletions.receipt')
    .innerJoin('agencies', 'agencies.id', 'agency_deletions.agencyId')
    .selectAll('agency_deletions')
    .select(['deletions.userId', 'agencies.name as agencyName'])
    .orderBy('seq');

/** The cases that agencies have of a person. Drafts never reached them. */
export const filedCases = (ctx: Context, personId: string) =>
  ctx.db
    .selectFrom('cases')
    .select(['id', 'number', 'status', 'agencyId', 'createdAt'])
    .where('personId', '=', personId)
    .where('status', '!=', 'draft')
    .orderBy('createdAt');

export async function getDeletion(
  ctx: Context,
  by: { userId: string } | { receipt: string },
): Promise<Deletion> {
  const row = await ctx.db
    .selectFrom('deletions')
    .selectAll()
    .where(({ and }) => and(by))
    .executeTakeFirstOrThrow(noSuchRequest);
  const agencies = await agencyDeletions(ctx)
    .where('deletions.receipt', '=', row.receipt)
    .execute();
  return { ...row, agencies };
}

export async function forgetOldReceipts(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom('deletions')
    .where('accountErasedAt', '<', timestamp(ctx, -RECEIPT_DAYS * DAY))
    .execute();
}
