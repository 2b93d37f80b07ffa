import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePushSettings } from '@/features/notifications';
import { useLanguage } from '@/i18n';
import { setBackgroundCheck } from '@/services/background';
import { pushChannel } from '@/services/push';
import { useAccountApis } from '@/state/accounts';
import { syncAllReminders, syncReminders, useScheduledIds } from './reminders';

const syncIf = (wanted: boolean) => wanted && void syncAllReminders();

/** Keeps reminders in step with bookings, which another phone or the agency may change. */
export function ReminderKeeper() {
  const language = useLanguage();
  const { reminders } = usePushSettings();
  const hasAccount = useAccountApis().length > 0;
  const hasReminder = useScheduledIds((ids) => ids.length > 0);
  // A guest has no inbox, but their reminder must go if the agency cancels the slot.
  const expectsNews = hasAccount || hasReminder;

  useEffect(() => void syncAllReminders(), [language, reminders, hasAccount]);
  useEffect(() => pushChannel.onReceive(syncReminders), []);
  useEffect(() => focusManager.subscribe(syncIf), []);
  useEffect(() => onlineManager.subscribe(syncIf), []);
  useEffect(() => setBackgroundCheck(expectsNews), [expectsNews]);
  return null;
}
