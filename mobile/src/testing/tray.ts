import { device } from './device';

export const definedTasks = new Map();

/** What the system does now and then, whether or not the app is on screen. */
export const runBackgroundTasks = () =>
  Promise.all([...device.backgroundTasks].map((name) => definedTasks.get(name)()));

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
