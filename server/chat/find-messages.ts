import type { Message } from '@govproc/core/chat';
import { z } from 'zod';
import { pageOf, readCursor, type Context } from '../platform';
import type { MessageRow } from './tables';

const messagesOf = (ctx: Context, caseId: string) =>
  ctx.db.selectFrom('chat_messages').selectAll().where('caseId', '=', caseId);

export function presentMessage(row: MessageRow): Message {
  const { id, caseId, sender, text, sentAt } = row;
  const attachment = JSON.parse(row.attachment ?? 'null') as Message['attachment'];
  const attachmentKey = attachment?.fileKey ?? null;
  return { id, caseId, sender, text, attachmentKey, attachment, sentAt, state: 'sent' };
}

export async function findMessage(ctx: Context, caseId: string, id: string) {
  const row = await messagesOf(ctx, caseId).where('id', '=', id).executeTakeFirst();
  return row && presentMessage(row);
}

/** One page of a chat, the newest first. */
export async function listMessages(
  ctx: Context,
  caseId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const rows = await messagesOf(ctx, caseId)
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageOf(rows, limit, ({ seq }) => seq);
  return { items: items.map(presentMessage), nextCursor };
}
