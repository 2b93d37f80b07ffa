import { useEffect, useState } from 'react';
import { create } from 'zustand';
import type { Api } from '@/services/api';
import type { Link } from '@/services/socket';
import { atAgency, useAccountApis } from '@/state/accounts';
import { connectChat, deliver } from './delivery';
import { isPending, useQueue, useQueues, type Chat } from './outbox';

const useOpenChats = create<Chat[]>(() => []);

/** Keeps a chat's socket open while its screen is. */
export function useLiveChat({ api, caseId }: Chat): void {
  useEffect(() => {
    const chat = { api, caseId };
    useOpenChats.setState((open) => [...open, chat], true);
    return () => useOpenChats.setState((open) => open.filter((other) => other !== chat), true);
  }, [api, caseId]);
}

/** Sends a message only once the one before it is answered, which keeps their order. */
function ChatLine({ api, caseId }: Chat) {
  const [link, setLink] = useState<Link>();
  const next = useQueue({ api, caseId }).find(isPending);
  useEffect(() => connectChat({ api, caseId }, setLink), [api, caseId]);
  useEffect(() => link && next && deliver({ api, caseId }, link, next), [api, caseId, link, next]);
  return null;
}

function AccountLines({ account }: { account: Api }) {
  const open = useOpenChats().filter(({ api }) => atAgency(api, null) === account);
  const waiting = useQueues(account)
    .filter(({ messages }) => messages.some(isPending))
    .map(({ agencyId, caseId }) => ({ api: atAgency(account, agencyId), caseId }));
  const chats = new Map([...open, ...waiting].map((chat) => [chat.caseId, chat]));
  return [...chats.values()].map((chat) => <ChatLine key={chat.caseId} {...chat} />);
}

/** Holds one socket for each chat that is on screen or has something to send. */
export function ChatOutbox() {
  return useAccountApis().map((account) => (
    <AccountLines key={account.scope.join()} account={account} />
  ));
}
