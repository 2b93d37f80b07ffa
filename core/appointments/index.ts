export {
  addressOf,
  CLOSES_BEFORE_MS,
  isUpcoming,
  mayBook,
  mayCancel,
  reminderTime,
  slotsByDay,
  weeksOf,
} from './rules';
export {
  appointmentSchema,
  bookingSchema,
  slotInputSchema,
  slotSchema,
  type Appointment,
  type Booking,
  type Slot,
  type SlotInput,
} from './slot';
