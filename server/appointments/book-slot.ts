import { randomUUID } from 'node:crypto';
import { mayBook, reminderTime, type Appointment, type Booking } from '@govproc/core/appointments';
import type { Caller } from '../access';
import type { AgencyRow } from '../agencies';
import { lockCase, ownCase } from '../cases';
import { recordOfficeEvent } from '../feed';
import { nudge } from '../notifications';
import { ApiError, invalid, notFound, type Context } from '../platform';
import { leaveForSlot } from './end-booking';
import { findBooking, getAppointment } from './find-appointments';
import { firstBookableTime, hasFreeSeat } from './find-slots';

/** Checking and counting in one statement is what keeps two people from sharing the last seat. */
async function takeSeat(tx: Context, agencyId: string, id: string) {
  const { numUpdatedRows } = await tx.db
    .updateTable('slots')
    .set((eb) => ({ booked: eb('booked', '+', 1) }))
    .where(({ and }) => and({ agencyId, id }))
    .where(hasFreeSeat)
    .where('startsAt', '>=', firstBookableTime(tx))
    .executeTakeFirst();
  if (!numUpdatedRows) throw new ApiError(409, 'slot_unavailable', 'Slot no longer available');
}

/** Booking the slot that the case already holds returns that booking, so a retry is safe. */
export async function bookSlot(
  ctx: Context,
  agency: AgencyRow,
  caller: Caller,
  { caseId, slotId, replaces }: Booking,
): Promise<Appointment> {
  const { agencyId, procedureId } = await ownCase(ctx, agency, caller, caseId);
  const slot = await ctx.db
    .selectFrom('slots')
    .select(['procedureId', 'startsAt'])
    .where(({ and }) => and({ agencyId, id: slotId }))
    .executeTakeFirstOrThrow(() => notFound('Slot'));
  if (slot.procedureId !== procedureId) {
    throw invalid('The slot is for another procedure', { slotId: `Use a slot of ${procedureId}` });
  }

  return ctx.transaction(async (tx) => {
    const { status } = await lockCase(tx, caseId);
    const held = await findBooking(tx, caseId);
    if (held?.slotId === slotId) return held;
    if (held && held.id !== replaces)
      throw new ApiError(409, 'already_booked', 'This case has an appointment. Move or cancel it.');
    if (!mayBook(status))
      throw new ApiError(409, 'status_conflict', `A case that is ${status} takes no appointment`);

    if (held) await leaveForSlot(tx, held, slotId);
    await takeSeat(tx, agencyId, slotId);
    const id = randomUUID();
    const reminderAt = reminderTime(slot.startsAt, tx.now().getTime());
    await tx.db
      .insertInto('appointments')
      .values({
        id,
        agencyId,
        caseId,
        slotId,
        startsAt: slot.startsAt,
        status: 'booked',
        cancelReason: null,
        reminderAt,
      })
      .execute();
    await recordOfficeEvent(tx, {
      agencyId,
      type: 'appointment.booked',
      caseId,
      data: { appointmentId: id, slotId },
    });
    nudge(tx, caller.userId);
    return getAppointment(tx, { id });
  });
}
