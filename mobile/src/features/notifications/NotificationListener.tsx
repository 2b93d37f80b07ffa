import { focusManager, useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import type { Api } from '@/services/api';
import { pushChannel, type Destination } from '@/services/push';
import { useAccountApis } from '@/state/accounts';
import { useApi } from '@/state/api';
import { useUser } from '@/state/session';
import { announce, forgetNotifications, noticeId } from './announce';
import { Banner } from './Banner';
import { openDestination } from './open-destination';
import { isInFront } from './preferences';
import { recentQuery, refreshInbox, useMarkRead, useUnreadAt } from './queries';

/** Whatever the tray refuses to do, the bell and the inbox still have the news. */
const ignore = () => {};

function AccountListener({ account, path }: { account: Api; path: string }) {
  const { data } = useQuery(recentQuery(account));
  useEffect(() => {
    // Someone whose token expired here may have left reminders.
    forgetNotifications(account.server).catch(ignore);
    return pushChannel.register(account);
  }, [account]);
  useEffect(() => {
    if (data) announce(account, data, path).catch(ignore);
  }, [account, data, path]);
  return null;
}

/** What a notification is about has been read once its screen is open, however it was reached. */
function ReadOnSight({ path }: { path: string }) {
  const api = useApi();
  const { mutate: markRead } = useMarkRead(api);
  const unread = useUnreadAt(api, path)
    .map(({ id }) => id)
    .join();
  useEffect(() => {
    if (!unread) return;
    const read = () => isInFront() && markRead(unread.split(','));
    read();
    return focusManager.subscribe(read);
  }, [unread, markRead]);
  return null;
}

const open = (destination: Destination) =>
  void openDestination(destination).catch(() => router.navigate('/notifications'));

export function NotificationListener() {
  const accounts = useAccountApis();
  const user = useUser();
  const path = usePathname();
  // The start screen replaces itself, and would replace a case opened over it too.
  const started = path !== '/';

  useEffect(() => pushChannel.onReceive(refreshInbox), []);
  useEffect(() => (started ? pushChannel.onOpen(open) : undefined), [started]);

  return (
    <>
      {accounts.map((account) => (
        <AccountListener key={noticeId(account)} account={account} path={path} />
      ))}
      {user && <ReadOnSight path={path} />}
      <Banner />
    </>
  );
}
