import type { Inbox, Notification } from '@govproc/core/notifications';
import { useIsFocused } from '@react-navigation/native';
import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQueries,
  useQuery,
} from '@tanstack/react-query';
import type { Api } from '@/services/api';
import { atAgency, useAccountApis } from '@/state/accounts';
import { pagedQuery } from '@/state/pages';
import { refresh } from '@/state/refresh';
import { useSession } from '@/state/session';
import { pathOf } from './describe';

/** Android shows no more than this many of one app's notifications. */
export const RECENT = 50;

const KEY = 'notifications';
const listKey = (api: Api) => [...api.scope, KEY];

/** An account's latest notifications, from every agency on its server. */
export const fetchRecent = (account: Api) =>
  account.get<Inbox>('/notifications', { query: { limit: RECENT } });

/** The socket says when to read it again, so a screen that shows it need not. */
export const recentQuery = (account: Api) =>
  queryOptions({
    queryKey: listKey(account),
    queryFn: () => fetchRecent(account),
    refetchOnMount: false,
  });

export function refreshInbox(account: Api) {
  const shown = atAgency(account, useSession.getState().agency?.id ?? null);
  return Promise.all([refresh(listKey(account)), refresh(listKey(shown))]);
}

/** How many are unread at each agency where this phone has an account. */
export function useUnread(): Inbox['unread'] {
  // The listener does the fetching.
  const queries = useAccountApis().map((account) => ({ ...recentQuery(account), enabled: false }));
  return useQueries({ queries }).flatMap(({ data }) => data?.unread ?? []);
}

/** The unread notifications that lead to one screen. */
export function useUnreadAt(api: Api, path: string): Notification[] {
  const { data } = useQuery(recentQuery(atAgency(api, null)));
  return (
    data?.items.filter(
      (item) => !item.readAt && item.agencyId === api.agencyId && pathOf(item) === path,
    ) ?? []
  );
}

export function useNotifications(api: Api) {
  return useInfiniteQuery({
    ...pagedQuery<Inbox>(api, { key: [KEY], path: '/notifications', offline: true }),
    subscribed: useIsFocused(),
  });
}

/** Without ids, marks all of the agency's. */
export function useMarkRead(api: Api) {
  return useMutation({
    mutationFn: (ids?: string[]) => api.post('/notifications/read', { ids }),
    onSuccess: () => refreshInbox(atAgency(api, null)),
  });
}
