import { syncAllReminders } from '@/features/appointments';
import { catchUp } from '@/features/notifications';
import { defineBackgroundCheck } from '@/services/background';
import { accountApis } from '@/state/accounts';
import { openLocalData } from '@/state/local-data';
import { useSession } from '@/state/session';

defineBackgroundCheck(async () => {
  // Opening it again would sign a running app out for a moment.
  if (!useSession.getState().agency) await openLocalData();
  // The system may stop the app when this ends, so one server that is down must not end it early.
  await Promise.allSettled([...accountApis().map(catchUp), syncAllReminders()]);
});
