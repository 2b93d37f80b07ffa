import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Platform } from 'react-native';
import { PermissionError } from './errors';

export interface CalendarEvent {
  id: string;
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string;
  notes: string;
}

/** Opens the system's own form with the event filled in, so the app never reads the calendar. */
export async function addToCalendar({ id, ...event }: CalendarEvent): Promise<void> {
  // Only iOS before 17 wants permission for that form.
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) {
    const { granted, canAskAgain } = await requestCalendarPermissionsAsync();
    if (!granted) throw new PermissionError('calendar_denied', !canAskAgain);
  }
  await createEventInCalendarAsync(event);
}
