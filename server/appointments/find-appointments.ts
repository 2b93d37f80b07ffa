import type { Appointment } from '@govproc/core/appointments';
import { z } from 'zod';
import { notFound, pageOf, readCursor, timestamp, type Context } from '../platform';

interface Filter extends Partial<
  Pick<Appointment, 'id' | 'agencyId' | 'caseId' | 'slotId' | 'status'>
> {
  personId?: string;
}

const positionSchema = z.tuple([z.string(), z.int()]);

export function appointmentsWhere(ctx: Context, { id, agencyId, status, ...others }: Filter) {
  return ctx.db
    .selectFrom('appointments')
    .innerJoin('slots', (join) =>
      join
        .onRef('slots.agencyId', '=', 'appointments.agencyId')
        .onRef('slots.id', '=', 'appointments.slotId'),
    )
    .innerJoin('cases', 'cases.id', 'appointments.caseId')
    .innerJoin('agencies', 'agencies.id', 'appointments.agencyId')
    .selectAll('appointments')
    .select(['office', 'slots.address', 'timeZone', 'cases.userId'])
    .select(['cases.number as caseNumber', 'agencies.name as agencyName'])
    .where(({ and }) =>
      and({
        ...others,
        'appointments.id': id,
        'appointments.agencyId': agencyId,
        'appointments.status': status,
      }),
    );
}

export function getAppointment(ctx: Context, filter: Filter & { id: string }) {
  return appointmentsWhere(ctx, filter).executeTakeFirstOrThrow(() => notFound('Appointment'));
}

/** The visit that is still to come. */
export function findBooking(ctx: Context, caseId: string) {
  return appointmentsWhere(ctx, { caseId, status: 'booked' })
    .where('appointments.startsAt', '>', timestamp(ctx))
    .executeTakeFirst();
}

/** All that a case has had, the latest booking first. */
export function caseAppointments(ctx: Context, caseId: string): Promise<Appointment[]> {
  return appointmentsWhere(ctx, { caseId }).orderBy('seq', 'desc').execute();
}

/** Found first, or SQLite reads all of an agency's appointments in order, to pick out these few. */
async function idsOfCases(ctx: Context, { personId, caseId, agencyId }: Filter) {
  const cases = ctx.db
    .selectFrom('cases')
    .select('id')
    .where(({ and }) => and({ id: caseId, personId, agencyId }));
  const rows = await ctx.db
    .selectFrom('appointments')
    .select('id')
    .where('caseId', 'in', cases)
    .execute();
  return rows.map(({ id }) => id);
}

/** One page in the order that they start, and then were booked, from the time `from`. */
export async function listAppointments(
  ctx: Context,
  {
    cursor,
    limit,
    from = '',
    ...filter
  }: Filter & { from?: string; cursor?: string; limit: number },
) {
  const [startsAt, seq] = readCursor(cursor, positionSchema) ?? [from];
  const { personId, caseId, slotId, status } = filter;
  const ids = personId || caseId ? await idsOfCases(ctx, filter) : undefined;
  if (ids?.length === 0) return { items: [] };
  const candidates = ids
    ? appointmentsWhere(ctx, { slotId, status }).where('appointments.id', 'in', ids)
    : appointmentsWhere(ctx, filter);
  const starting = (comparison: '=' | '>' | '>=') =>
    candidates
      .where('appointments.startsAt', comparison, startsAt)
      .orderBy('appointments.startsAt')
      .orderBy('seq')
      .limit(limit + 1);
  // Asked for a pair that ends in a serial key, SQLite would read through all that start together.
  const parts =
    seq === undefined ? [starting('>=')] : [starting('=').where('seq', '>', seq), starting('>')];
  const rows = await Promise.all(parts.map((part) => part.execute()));
  return pageOf(rows.flat(), limit, (row) => [row.startsAt, row.seq]);
}
