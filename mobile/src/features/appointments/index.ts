export { ReminderKeeper } from './ReminderKeeper';
export { syncAllReminders } from './reminders';
export { CaseAppointment } from './CaseAppointment';
export { BookScreen } from './BookScreen';
export { usableZone } from './when';
