import { z } from 'zod';
import { pageOf, readCursor, type Context } from '../platform';

export const feedEventSchema = z.object({
  id: z.string(),
  type: z.string(),
  caseId: z.string().optional(),
  caseNumber: z.string().optional(),
  data: z.record(z.string(), z.unknown()),
  at: z.string(),
});
export type FeedEvent = z.infer<typeof feedEventSchema>;

/**
 * The oldest events that are not acknowledged. The reader keeps no position, so an event whose
 * transaction commits after a later one's is simply in the next read.
 */
export async function listFeed(
  ctx: Context,
  agencyId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const rows = await ctx.db
    .selectFrom('office_events')
    .leftJoin('cases', 'cases.id', 'office_events.caseId')
    .selectAll('office_events')
    .select('cases.number')
    .where('office_events.agencyId', '=', agencyId)
    .where('seq', '>', readCursor(cursor, z.int()) ?? 0)
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  const events = rows.map((row) => ({
    ...row,
    caseId: row.caseId ?? undefined,
    caseNumber: row.number ?? undefined,
    data: JSON.parse(row.data) as FeedEvent['data'],
  }));
  return pageOf(events, limit, ({ seq }) => seq);
}

export async function acknowledge(ctx: Context, agencyId: string, ids: string[]) {
  if (ids.length === 0) return { acknowledged: 0 };
  const { numDeletedRows } = await ctx.db
    .deleteFrom('office_events')
    .where('agencyId', '=', agencyId)
    .where('id', 'in', ids)
    .executeTakeFirst();
  return { acknowledged: Number(numDeletedRows) };
}
