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

/** The one condition for both listing a slot to citizens and giving out its seats. */
export const isBookable = (ctx: Context) => (eb: ExpressionBuilder<Tables, 'slots'>) =>
  eb.and([
    eb('cancelledAt', 'is', null),
    eb('booked', '<', eb.ref('capacity')),
    eb('startsAt', '>', timestamp(ctx, CLOSES_BEFORE_MS)),
  ]);

/** One page of the slots to come, the soonest first. */
export async function listSlots(
  ctx: Context,
  { id: agencyId, timeZone }: AgencyRow,
  which: 'bookable' | 'all',
  { procedureId, cursor, limit }: SlotSearch,
) {
  const [startsAt, id] = readCursor(cursor, positionSchema) ?? [timestamp(ctx), ''];
  const rows = await ctx.db
    .selectFrom('slots')
    .selectAll()
    .where(({ and }) => and({ agencyId, procedureId }))
    .where((eb) => (which === 'all' ? eb('cancelledAt', 'is', null) : isBookable(ctx)(eb)))
    .where((eb) => eb(eb.refTuple('startsAt', 'id'), '>', eb.tuple(startsAt, id)))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const slots = rows.map((row) => ({ ...row, timeZone }));
  return pageOf(slots, limit, (slot) => [slot.startsAt, slot.id]);
}
