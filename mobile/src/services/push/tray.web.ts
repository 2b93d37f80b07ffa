import { create } from 'zustand';
import { readStored, store } from '../storage';
import type { Destination, LocalReminder, PushNotice, Tray } from './notice';

// A closed page can be woken only through a browser vendor's push service. So here the tray is a
// banner in the app, and a reminder shows when the app is open on the day that it is due.
const REMINDERS = ['reminders'];
const CHECK_MS = 30_000;
const DAY_MS = 86_400_000;

export const useBanners = create<PushNotice[]>(() => []);

const handlers = new Set<(destination: Destination) => void>();
const reminders = () => readStored<LocalReminder[]>(REMINDERS) ?? [];
const without = <Item extends PushNotice>(items: Item[], id: string) =>
  items.filter((item) => item.id !== id);
const granted = async () => ({ granted: true, canAskAgain: true });

export const closeBanners = () => useBanners.setState([], true);

export function openBanner({ destination }: PushNotice): void {
  closeBanners();
  handlers.forEach((handler) => handler(destination));
}

function showDueReminders() {
  for (const reminder of reminders()) {
    const lateMs = Date.now() - Date.parse(reminder.at);
    if (lateMs < 0) continue;
    void tray.remove(reminder.id);
    if (lateMs < DAY_MS) void tray.show(reminder);
  }
}

export const tray: Tray = {
  show: async (notice) =>
    useBanners.setState((shown) => [...without(shown, notice.id), notice], true),
  schedule: (reminder) => store(REMINDERS, [...without(reminders(), reminder.id), reminder]),
  scheduledIds: async () => reminders().map(({ id }) => id),
  shownIds: async () => useBanners.getState().map(({ id }) => id),
  remove(id) {
    useBanners.setState((shown) => without(shown, id), true);
    return store(REMINDERS, without(reminders(), id));
  },
  onOpen(handler) {
    handlers.add(handler);
    showDueReminders();
    const timer = setInterval(showDueReminders, CHECK_MS);
    return () => {
      handlers.delete(handler);
      clearInterval(timer);
    };
  },
  permission: granted,
  askPermission: granted,
};
