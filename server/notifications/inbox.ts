import type { Inbox } from '@govproc/core/notifications';
import { z } from 'zod';
import { pageOf, readCursor, timestamp, type Context } from '../platform';
import { nudge } from './nudge';

/** An account, at one agency or at all on this server. */
export interface Reader {
  userId: string;
  agencyId?: string;
}

const positionSchema = z.tuple([z.string(), z.int()]);

/** One page, the newest first, and how many are unread at each agency. */
export async function readInbox(
  ctx: Context,
  reader: Reader,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Inbox> {
  const after = readCursor(cursor, positionSchema);
  const theirs = ctx.db
    .selectFrom('notifications')
    .innerJoin('agencies', 'agencies.id', 'notifications.agencyId')
    .select('agencies.name as agencyName')
    .where(({ and }) => and(reader));
  const [rows, unread] = await Promise.all([
    theirs
      .selectAll('notifications')
      .$call((query) =>
        after ? query.where((eb) => eb(eb.refTuple('at', 'seq'), '<', eb.tuple(...after))) : query,
      )
      .orderBy('at', 'desc')
      .orderBy('seq', 'desc')
      .limit(limit + 1)
      .execute(),
    theirs
      .select(({ fn }) => ['agencyId', fn.countAll<number>().as('count')])
      .where('readAt', 'is', null)
      .groupBy(['agencyId', 'agencies.name'])
      .orderBy('agencyId')
      .execute(),
  ]);
  return { ...pageOf(rows, limit, ({ at, seq }) => [at, seq]), unread };
}

/** Without `ids`, marks them all. */
export async function markRead(ctx: Context, reader: Reader, ids?: string[]): Promise<void> {
  const { numUpdatedRows } = await ctx.db
    .updateTable('notifications')
    .set({ readAt: timestamp(ctx) })
    .where(({ and }) => and(reader))
    .where('readAt', 'is', null)
    .$call((query) => (ids ? query.where('id', 'in', ids) : query))
    .executeTakeFirst();
  if (numUpdatedRows) nudge(ctx, reader.userId);
}

export async function eraseCaseNotifications({ db }: Context, caseId: string): Promise<void> {
  const owner = db.selectFrom('cases').select('personId').where('id', '=', caseId);
  await db
    .deleteFrom('notifications')
    .where('userId', '=', owner)
    .where('caseId', '=', caseId)
    .execute();
}

export async function eraseInbox({ db }: Context, userId: string): Promise<void> {
  await db.deleteFrom('notifications').where('userId', '=', userId).execute();
  await db.deleteFrom('notification_settings').where('userId', '=', userId).execute();
}
