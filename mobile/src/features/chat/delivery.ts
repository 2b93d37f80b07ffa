import type { ChatFrame, Refusal } from '@govproc/core/chat';
import { ApiError, AppError, hasCode, isPassing } from '@/services/errors';
import { keepSocket, type Link } from '@/services/socket';
import { addToHistory, refreshHistory } from './history';
import { amend, dequeue, failAll, type Chat, type QueuedMessage } from './outbox';

const ACK_MS = 10_000;

function refusalOf(error: unknown): Refusal {
  if (error instanceof ApiError)
    return { status: error.status, code: error.code, message: error.message };
  return { status: 500, code: error instanceof AppError ? error.code : 'unknown', message: '' };
}

function receive(chat: Chat, frame: ChatFrame) {
  if ('error' in frame) return void amend(chat, frame.id, { failure: frame.error });
  addToHistory(chat, frame.message);
  if (frame.type === 'message.ack') void dequeue(chat, frame.id);
}

/** Holds a chat's socket. Returns the function that ends it. */
export function connectChat(chat: Chat, onLink: (link: Link | undefined) => void): () => void {
  return keepSocket<ChatFrame>(chat.api, `/chat?caseId=${chat.caseId}`, {
    onLink(link) {
      onLink(link);
      if (link) void refreshHistory(chat);
    },
    onFrame: (frame) => receive(chat, frame),
    onRefused: (error) => void failAll(chat, refusalOf(error)),
  });
}

/** Takes a message's next step: its upload, or else its frame. Returns the function that stops it. */
export function deliver(
  chat: Chat,
  link: Link,
  { id, text, file, attachmentKey }: QueuedMessage,
): () => void {
  if (!file || attachmentKey) {
    link.send({ type: 'message.send', id, text, attachmentKey });
    const patience = setTimeout(link.drop, ACK_MS);
    return () => clearTimeout(patience);
  }
  const upload = new AbortController();
  chat.api.upload('/files', file, { signal: upload.signal }).then(
    ({ fileKey }) => amend(chat, id, { attachmentKey: fileKey }),
    (error: unknown) => {
      if (isPassing(error)) link.drop();
      else if (!hasCode(error, 'aborted', 'unauthorized'))
        void amend(chat, id, { failure: refusalOf(error) });
    },
  );
  return () => upload.abort();
}
