import { lazyScreen } from '@/components/layout';

export { ReminderKeeper } from './ReminderKeeper';
export { syncAllReminders } from './reminders';
export { CaseAppointment } from './CaseAppointment';
export const BookScreen = lazyScreen(async () => (await import('./BookScreen')).BookScreen);
