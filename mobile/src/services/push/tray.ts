import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { defineText } from '@/i18n';
import type { Destination, PushNotice, Tray } from './notice';

const channelId = 'cases';
const [, text] = defineText(
  'push',
  { channel: 'Cases and appointments' },
  { channel: 'Casos y citas' },
);

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel to show anything, and even to ask for permission. */
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: text('channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function post(
  { id, title, body, destination }: PushNotice,
  trigger: Notifications.NotificationTriggerInput,
) {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: destination, sound: true },
    trigger,
  });
}

export const tray: Tray = {
  show: (notice) => post(notice, Platform.OS === 'android' ? { channelId } : null),
  schedule: (reminder) =>
    post(reminder, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(reminder.at),
      channelId,
    }),
  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  shownIds: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
  async remove(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data as Destination);
    }
    const listener = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => listener.remove();
  },
  permission: () => Notifications.getPermissionsAsync(),
  askPermission: () => openChannel().then(() => Notifications.requestPermissionsAsync()),
};
