import { device } from './device';

export const definedTasks = new Map();

export const shownNotifications = () =>
  [...device.tray.shown.values()].map(({ content }) => content.body);

export const reminderTimes = () =>
  [...device.tray.scheduled.values()].map(({ trigger }) => trigger.date.toISOString());

/** Taps the newest notification. A closed app finds the tap when it starts. */
export function tapNotification() {
  const request = [...device.tray.shown.values()].at(-1);
  const tap = { notification: { request } };
  device.tray.shown.delete(request.identifier);
  device.tray.lastTap = tap;
  device.tray.listeners.forEach((listener) => listener(tap));
}
