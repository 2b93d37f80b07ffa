import { messageInputSchema, type ChatFrame } from '@govproc/core/chat';
import { z } from 'zod';
import type { Account } from '../access';
import type { AgencyRow } from '../agencies';
import { ownCase } from '../cases';
import { ApiError, invalid, perServer, takingTurns, type Context } from '../platform';
import { broadcast, isOccupied } from '../sockets';
import { findMessage } from './find-messages';
import { sendMessage } from './send-message';

const envelopeSchema = z.object({ type: z.literal('message.send'), id: z.string().max(100) });
const chatRoom = (caseId: string) => `chat:${caseId}`;
const relays = perServer(takingTurns);

async function acknowledge(ctx: Context, caseId: string, frame: unknown): Promise<ChatFrame> {
  const id = envelopeSchema.safeParse(frame).data?.id;
  if (id === undefined) throw invalid('Send a message.send frame with an id');
  try {
    const { data, error } = messageInputSchema.safeParse(frame);
    if (error) throw invalid(error.issues.map(({ message }) => message).join('; '));
    return { type: 'message.ack', id, message: await sendMessage(ctx, caseId, 'citizen', data) };
  } catch (error) {
    // An outage is no refusal: it closes the socket, and the phone sends the message again.
    if (!(error instanceof ApiError)) throw error;
    const { status, code, message } = error;
    return { type: 'message.ack', id, error: { status, code, message } };
  }
}

export async function joinChat(ctx: Context, agency: AgencyRow, account: Account, caseId: string) {
  await ownCase(ctx, agency, account, caseId);
  return { room: chatRoom(caseId), answer: (frame: unknown) => acknowledge(ctx, caseId, frame) };
}

/** Hands each new message, whichever process stored it, to the sockets on its chat, in order. */
export function relayMessages(ctx: Context): void {
  ctx.bus.subscribe('chat.message', async ({ caseId, id }) => {
    const room = chatRoom(caseId);
    if (!isOccupied(ctx, room)) return;
    await relays(ctx)(room, async () => {
      const message = await findMessage(ctx, caseId, id);
      if (message) broadcast(ctx, room, { type: 'message.new', message } satisfies ChatFrame);
    });
  });
}
