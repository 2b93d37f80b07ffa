import type { Message } from '@govproc/core/chat';
import type { Page } from '@/services/api';
import { pagedQuery } from '@/state/pages';
import { queryClient } from '@/state/queries';
import { refresh } from '@/state/refresh';
import type { Chat } from './outbox';

/** A chat's pages, the newest message first. */
export const historyQuery = ({ api, caseId }: Chat) =>
  pagedQuery<Page<Message>>(api, {
    key: ['messages', caseId],
    path: `/cases/${caseId}/messages`,
    offline: true,
  });

export const refreshHistory = (chat: Chat) => refresh(historyQuery(chat).queryKey);

/** Shows a message from the socket at once. The read that follows renews the offline copy. */
export function addToHistory(chat: Chat, message: Message): void {
  const { queryKey } = historyQuery(chat);
  const history = queryClient.getQueryData(queryKey);
  if (history?.pages.some(({ items }) => items.some(({ id }) => id === message.id))) return;
  void refresh(queryKey);
  if (!history) return;
  const pages = history.pages.map((page, index) =>
    index === 0 ? { ...page, items: [message, ...page.items] } : page,
  );
  queryClient.setQueryData(queryKey, { ...history, pages });
}
