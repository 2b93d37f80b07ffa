import { mayBook, mayCancel, type Appointment } from '@govproc/core/appointments';
import type { Caller } from '../access';
import type { AgencyRow } from '../agencies';
import { agencyCase, type StatusMove } from '../cases';
import { recordOfficeEvent } from '../feed';
import { mailNews, notify, nudge } from '../notifications';
import { ApiError, lock, notFound, timestamp, type Context } from '../platform';
import { appointmentsWhere, findBooking, getAppointment } from './find-appointments';

type Ending = NonNullable<Appointment['cancelReason']> | 'attended';

/** Cancelling a slot and cancelling one of its bookings write the same rows in opposite orders. */
const lockSlot = (tx: Context, agencyId: string, id: string) => lock(tx, `slot:${agencyId}:${id}`);

/** Does nothing to an appointment that is no longer booked. Returns it as it now is. */
function endBooking(ctx: Context, { id, agencyId, caseId, slotId }: Appointment, ending: Ending) {
  return ctx.transaction(async (tx) => {
    await lockSlot(tx, agencyId, slotId);
    const current = await getAppointment(tx, { id });
    if (current.status !== 'booked') return current;

    const cancelReason = ending === 'attended' ? null : ending;
    const changes = {
      status: cancelReason ? 'cancelled' : 'attended',
      cancelReason,
      reminderAt: null,
    } as const;
    await tx.db.updateTable('appointments').set(changes).where('id', '=', id).execute();
    if (cancelReason) {
      await tx.db
        .updateTable('slots')
        .set((eb) => ({ booked: eb('booked', '-', 1) }))
        .where(({ and }) => and({ agencyId, id: slotId }))
        .execute();
      const data = { appointmentId: id, slotId, cancelReason };
      await recordOfficeEvent(tx, { agencyId, type: 'appointment.cancelled', caseId, data });
    }
    nudge(tx, current.userId);
    return { ...current, ...changes };
  });
}

function expectStatus(appointment: Appointment, status: Appointment['status']) {
  if (appointment.status === status) return appointment;
  throw new ApiError(409, 'appointment_ended', `The appointment is already ${appointment.status}`);
}

/** Cancelling twice is the same as once, so that a lost reply can be retried. */
export async function cancelBooking(
  ctx: Context,
  agency: AgencyRow,
  { personId }: Caller,
  id: string,
) {
  const booking = await getAppointment(ctx, { id, agencyId: agency.id, personId });
  if (booking.status === 'booked' && !mayCancel(booking.startsAt, ctx.now().getTime())) {
    throw new ApiError(
      409,
      'too_late_to_cancel',
      'An appointment can be cancelled up to 2 hours before it starts',
    );
  }
  return expectStatus(await endBooking(ctx, booking, 'citizen'), 'cancelled');
}

/** A missed appointment counts as cancelled, which lets the citizen book another. */
export async function markAttendance(
  ctx: Context,
  agency: AgencyRow,
  id: string,
  attended: boolean,
) {
  const booking = await getAppointment(ctx, { id, agencyId: agency.id });
  const ended = await endBooking(ctx, booking, attended ? 'attended' : 'missed');
  return expectStatus(ended, attended ? 'attended' : 'cancelled');
}

/** Withdraws a slot and tells everyone who had booked it. Returns how many they were. */
export function cancelSlot(ctx: Context, agency: AgencyRow, id: string): Promise<number> {
  const agencyId = agency.id;
  return ctx.transaction(async (tx) => {
    await lockSlot(tx, agencyId, id);
    await tx.db
      .updateTable('slots')
      .set({ cancelledAt: timestamp(tx) })
      .where(({ and }) => and({ agencyId, id }))
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('Slot'));
    const bookings = await appointmentsWhere(tx, {
      agencyId,
      slotId: id,
      status: 'booked',
    }).execute();
    for (const booking of bookings) {
      await endBooking(tx, booking, 'slot_cancelled');
      const row = await agencyCase(tx, agency, booking.caseId);
      await notify(tx, 'appointment_cancelled', row);
      await mailNews(tx, 'appointment_cancelled', agency, row);
    }
    return bookings.length;
  });
}

/** A booking whose time has passed stays, for the agency to mark its attendance. */
export async function freeSeatOf(tx: Context, caseId: string): Promise<void> {
  const booking = await findBooking(tx, caseId);
  if (booking && booking.startsAt > timestamp(tx)) await endBooking(tx, booking, 'case_ended');
}

export async function releaseWhenCaseEnds(tx: Context, { row }: StatusMove): Promise<void> {
  if (!mayBook(row.status)) await freeSeatOf(tx, row.id);
}
