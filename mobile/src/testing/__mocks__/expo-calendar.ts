import { device } from '../device';

export const requestCalendarPermissionsAsync = async () => device.permissions.calendar;

export async function createEventInCalendarAsync(event) {
  device.calendarEvents.push(event);
  return { action: 'done', id: null };
}
