import { isUpcoming, mayBook, mayCancel, type Appointment } from '@govproc/core/appointments';
import type { Caller } from '../access';
import { getAgency, type AgencyRow } from '../agencies';
import { agencyCase, recordEvent, type StatusMove } from '../cases';
import { recordOfficeEvent } from '../feed';
import { mailNews, notify, nudge, type MailedKind } from '../notifications';
import { ApiError, lock, notFound, timestamp, type Context } from '../platform';
import { appointmentsWhere, findBooking, getAppointment } from './find-appointments';

type Ending = NonNullable<Appointment['cancelReason']> | 'attended';

async function tell(tx: Context, kind: MailedKind, { agencyId, caseId }: Appointment) {
  const agency = await getAgency(tx, agencyId);
  const row = await agencyCase(tx, agency, caseId);
  await notify(tx, kind, row);
  await mailNews(tx, kind, agency, row);
}

/** Cancelling a slot and cancelling one of its bookings write the same rows in opposite orders. */
const lockSlot = (tx: Context, agencyId: string, id: string) => lock(tx, `slot:${agencyId}:${id}`);

/**
 * Does nothing to an appointment that is no longer booked. Returns it as it now is. `news` tells
 * the citizen of an ending that they did not bring about.
 */
function endBooking(
  ctx: Context,
  { id, agencyId, caseId, slotId }: Appointment,
  ending: Ending,
  news?: MailedKind,
) {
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
    if (news) await tell(tx, news, current);
    nudge(tx, current.userId);
    return { ...current, ...changes };
  });
}

function expectStatus(appointment: Appointment, status: Appointment['status']) {
  if (appointment.status === status) return appointment;
  throw new ApiError(409, 'appointment_ended', `The appointment is already ${appointment.status}`);
}

function checkInTime(ctx: Context, { startsAt }: Appointment) {
  if (mayCancel(startsAt, ctx.now().getTime())) return;
  const message = 'An appointment can be moved or cancelled up to 2 hours before it starts';
  throw new ApiError(409, 'too_late_to_cancel', message);
}

/** Gives up a seat in the transaction that takes the next one, so a refusal leaves it booked. */
export async function leaveForSlot(tx: Context, booking: Appointment, nextSlotId: string) {
  checkInTime(tx, booking);
  // In a fixed order, since two people may be swapping.
  for (const id of [booking.slotId, nextSlotId].sort()) await lockSlot(tx, booking.agencyId, id);
  await endBooking(tx, booking, 'moved');
}

/** Cancelling twice is the same as once, so that a lost reply can be retried. */
export async function cancelBooking(
  ctx: Context,
  agency: AgencyRow,
  { personId }: Caller,
  id: string,
) {
  const booking = await getAppointment(ctx, { id, agencyId: agency.id, personId });
  if (booking.status === 'booked') checkInTime(ctx, booking);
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
  if (attended) return expectStatus(await endBooking(ctx, booking, 'attended'), 'attended');
  if (isUpcoming(booking, ctx.now().getTime())) {
    throw new ApiError(409, 'appointment_not_due', 'The appointment is still to come');
  }
  return expectStatus(await endBooking(ctx, booking, 'missed', 'appointment_missed'), 'cancelled');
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
    for (const booking of bookings)
      await endBooking(tx, booking, 'slot_cancelled', 'appointment_cancelled');
    return bookings.length;
  });
}

/** A booking whose time has passed stays, for the agency to mark its attendance. */
export async function freeSeatOf(tx: Context, caseId: string): Promise<void> {
  const booking = await findBooking(tx, caseId);
  if (booking) await endBooking(tx, booking, 'case_ended');
}

export async function releaseWhenCaseEnds(tx: Context, { row, by }: StatusMove): Promise<void> {
  const booking = mayBook(row.status) ? undefined : await findBooking(tx, row.id);
  if (!booking) return;
  await endBooking(
    tx,
    booking,
    'case_ended',
    by === 'agency' ? 'appointment_cancelled' : undefined,
  );
  await recordEvent(tx, row, { kind: 'visit_cancelled' });
}
