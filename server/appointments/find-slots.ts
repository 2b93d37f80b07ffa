import { CLOSES_BEFORE_MS } from '@govproc/core/appointments';
import type { ExpressionBuilder } from 'kysely';
import { z } from 'zod';
import type { AgencyRow } from '../agencies';
import { pageOf, readCursor, timestamp, type Context, type Tables } from '../platform';

interface SlotSearch {
  procedureId?: string;
  cursor?: string;
  limit: number;
}

const positionSchema = z.tuple([z.string(), z.string()]);

// These two decide both which slots citizens see and whether a seat is given out.
export const firstBookableTime = (ctx: Context) => timestamp(ctx, CLOSES_BEFORE_MS + 1);
export const hasFreeSeat = (eb: ExpressionBuilder<Tables, 'slots'>) =>
  eb('cancelledAt', 'is', null).and('booked', '<', eb.ref('capacity'));

/** One page of the slots to come, the soonest first. */
export async function listSlots(
  ctx: Context,
  { id: agencyId, timeZone }: AgencyRow,
  which: 'bookable' | 'all',
  { procedureId, cursor, limit }: SlotSearch,
) {
  const earliest = which === 'all' ? timestamp(ctx) : firstBookableTime(ctx);
  const after = readCursor(cursor, positionSchema);
  // Only the later bound: given both, SQLite may start reading at the earlier.
  const [startsAt, id] = after && after[0] >= earliest ? after : [earliest, ''];
  const rows = await ctx.db
    .selectFrom('slots')
    .selectAll()
    .where(({ and }) => and({ agencyId, procedureId }))
    .where((eb) => eb(eb.refTuple('startsAt', 'id'), '>', eb.tuple(startsAt, id)))
    .where((eb) => (which === 'all' ? eb('cancelledAt', 'is', null) : hasFreeSeat(eb)))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const slots = rows.map((row) => ({ ...row, timeZone }));
  return pageOf(slots, limit, (slot) => [slot.startsAt, slot.id]);
}
