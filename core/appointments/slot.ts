import { z } from 'zod';

const id = z.string().trim().min(1).max(200);
const TIME = { offset: true, local: true };

export const slotInputSchema = z.object({
  /** With an id of the agency's own, publishing again changes the capacity and adds no slot. */
  id: id.optional(),
  procedureId: id,
  /** Without an offset, it is a time on the agency's clock. */
  startsAt: z.union(
    [z.iso.datetime(TIME), z.iso.datetime({ ...TIME, precision: -1 })],
    'Use a time such as 2031-05-06T09:30',
  ),
  office: z.string().trim().min(1).max(500),
  /** Left out, it is that of the procedure's office of the same name. */
  address: z.string().trim().max(500).nullish(),
  capacity: z.int().min(1).max(100_000),
});
export type SlotInput = z.infer<typeof slotInputSchema>;

export const slotSchema = z.object({
  id: z.string(),
  agencyId: z.string(),
  procedureId: z.string(),
  startsAt: z.string(),
  timeZone: z.string(),
  office: z.string(),
  address: z.string().nullable(),
  capacity: z.number(),
  booked: z.number(),
});
export type Slot = z.infer<typeof slotSchema>;

export const bookingSchema = z.object({
  caseId: id,
  slotId: id,
  /** The appointment to move. It stays if the new seat cannot be had. */
  replaces: id.optional(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const appointmentSchema = slotSchema
  .pick({ agencyId: true, startsAt: true, timeZone: true, office: true, address: true })
  .extend({
    id: z.string(),
    caseId: z.string(),
    caseNumber: z.string(),
    slotId: z.string(),
    agencyName: z.string(),
    status: z.enum(['booked', 'cancelled', 'attended']),
    cancelReason: z.enum(['citizen', 'moved', 'slot_cancelled', 'case_ended', 'missed']).nullable(),
    /** Null when it was booked less than a day ahead, and once it is no longer booked. */
    reminderAt: z.string().nullable(),
  });
export type Appointment = z.infer<typeof appointmentSchema>;
