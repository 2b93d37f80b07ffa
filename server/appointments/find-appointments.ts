import type { Appointment } from '@govproc/core/appointments';
import { z } from 'zod';
import { notFound, pageOf, readCursor, type Context } from '../platform';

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
    .select(['startsAt', 'office', 'timeZone', 'cases.userId'])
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

export function findBooking(ctx: Context, caseId: string) {
  return appointmentsWhere(ctx, { caseId, status: 'booked' }).executeTakeFirst();
}

/** All that a case has had, the latest booking first. */
export function caseAppointments(ctx: Context, caseId: string): Promise<Appointment[]> {
  return appointmentsWhere(ctx, { caseId }).orderBy('seq', 'desc').execute();
}

/** Found first, or SQLite reads all of an agency's appointments to sort one person's. */
async function idsOfPerson(ctx: Context, { personId, agencyId }: Filter) {
  const cases = ctx.db
    .selectFrom('cases')
    .select('id')
    .where(({ and }) => and({ personId, agencyId }));
  const rows = await ctx.db
    .selectFrom('appointments')
    .select('id')
    .where('caseId', 'in', cases)
    .execute();
  return rows.map(({ id }) => id);
}

/** One page in the order that they start, from the time `from`. */
export async function listAppointments(
  ctx: Context,
  {
    cursor,
    limit,
    from = '',
    ...filter
  }: Filter & { from?: string; cursor?: string; limit: number },
) {
  const [startsAt, seq] = readCursor(cursor, positionSchema) ?? [from, 0];
  const ids = filter.personId ? await idsOfPerson(ctx, filter) : undefined;
  if (ids?.length === 0) return { items: [] };
  const candidates = ids
    ? appointmentsWhere(ctx, { status: filter.status }).where('appointments.id', 'in', ids)
    : appointmentsWhere(ctx, filter);
  const rows = await candidates
    .where((eb) => eb(eb.refTuple('startsAt', 'seq'), '>', eb.tuple(startsAt, seq)))
    .orderBy('startsAt')
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, (row) => [row.startsAt, row.seq]);
}
