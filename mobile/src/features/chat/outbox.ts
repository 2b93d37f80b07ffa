import type { Refusal } from '@govproc/core/chat';
import { randomUUID } from 'expo-crypto';
import type { Api } from '@/services/api';
import { removeFile, type LocalFile } from '@/services/file-store';
import { readStored, store, UNSENT, useStored, useStoredUnder } from '@/services/storage';
import { atAgency } from '@/state/accounts';

/** One case's chat, for the account and agency of `api`. */
export interface Chat {
  api: Api;
  caseId: string;
}

export interface Draft {
  text: string;
  file?: LocalFile;
}

export interface QueuedMessage extends Draft {
  id: string;
  writtenAt: string;
  /** Kept once the file is uploaded, so that sending again is sending the same message. */
  attachmentKey?: string;
  failure?: Refusal;
}

interface Queue {
  agencyId: string | null;
  caseId: string;
  messages: QueuedMessage[];
}

const queuesKey = (api: Api) => [...atAgency(api, null).scope, UNSENT, 'chat'];
const queueKey = ({ api, caseId }: Chat) => [...queuesKey(api), api.scope[2], caseId];

export const isPending = ({ failure }: QueuedMessage) => !failure;

/** An account's queues, at every agency on its server. */
export const useQueues = (account: Api) => useStoredUnder<Queue>(queuesKey(account));

/** The messages that the server has not stored, the oldest first. */
export const useQueue = (chat: Chat) => useStored<Queue>(queueKey(chat))?.messages ?? [];

const readQueue = (chat: Chat) => readStored<Queue>(queueKey(chat))?.messages ?? [];

function writeQueue(chat: Chat, messages: QueuedMessage[]) {
  const queue: Queue = { agencyId: chat.api.agencyId, caseId: chat.caseId, messages };
  return store(queueKey(chat), messages.length > 0 ? queue : undefined);
}

export function enqueue(chat: Chat, { text, file }: Draft) {
  const message = {
    id: randomUUID(),
    text: text.trim(),
    file,
    writtenAt: new Date().toISOString(),
  };
  return writeQueue(chat, [...readQueue(chat), message]);
}

export function amend(chat: Chat, id: string, change: Partial<QueuedMessage>) {
  return writeQueue(
    chat,
    readQueue(chat).map((message) => (message.id === id ? { ...message, ...change } : message)),
  );
}

/** The file goes up again, since the refusal may have been that the server no longer had it. */
export const retry = (chat: Chat, id: string) =>
  amend(chat, id, { failure: undefined, attachmentKey: undefined });

export function failAll(chat: Chat, failure: Refusal) {
  return writeQueue(
    chat,
    readQueue(chat).map((message) => ({ ...message, failure })),
  );
}

export async function dequeue(chat: Chat, id: string): Promise<void> {
  const queue = readQueue(chat);
  await writeQueue(
    chat,
    queue.filter((message) => message.id !== id),
  );
  const file = queue.find((message) => message.id === id)?.file;
  if (file) await removeFile(file.id);
}
