import { syncAllReminders } from '@/features/appointments';
import { catchUp } from '@/features/notifications';
import { defineBackgroundCheck } from '@/services/background';
import { accountApis } from '@/state/accounts';
import { localDataOpened } from './start-up';

defineBackgroundCheck(async () => {
  await localDataOpened();
  // The system may stop the app when this ends, so one server that is down must not end it early.
  await Promise.allSettled([...accountApis().map(catchUp), syncAllReminders()]);
});
