import { Platform } from 'react-native';
import { device } from '../device';

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export function setNotificationHandler() {}
export const setNotificationChannelAsync = async (id) => void device.tray.channels.add(id);
export const getPermissionsAsync = async () => device.permissions.notifications;
export const requestPermissionsAsync = jest.fn(getPermissionsAsync);

export async function scheduleNotificationAsync(request) {
  const { identifier, trigger } = request;
  if (Platform.OS === 'android' && !device.tray.channels.has(trigger?.channelId))
    throw new Error('No such channel');
  if (trigger?.date <= Date.now()) throw new Error('The date has passed');
  if (trigger?.type === 'date') device.tray.scheduled.set(identifier, request);
  else if (device.permissions.notifications.granted) device.tray.shown.set(identifier, request);
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...device.tray.scheduled.values()];
export const getPresentedNotificationsAsync = async () =>
  [...device.tray.shown.values()].map((request) => ({ request }));
export const cancelScheduledNotificationAsync = async (id) => void device.tray.scheduled.delete(id);
export const dismissNotificationAsync = async (id) => void device.tray.shown.delete(id);

export const getLastNotificationResponse = () => device.tray.lastTap;
export const clearLastNotificationResponse = () => void (device.tray.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  const { listeners } = device.tray;
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
