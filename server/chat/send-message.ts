import { storedFileSchema, type Party } from '@govproc/core/cases';
import { takesMessages, type Message, type MessageInput } from '@govproc/core/chat';
import { caseHold, lockCase, type CaseRow } from '../cases';
import { recordOfficeEvent } from '../feed';
import { agencyFiles, holdFiles, ownFiles } from '../files';
import { notify } from '../notifications';
import { ApiError, invalid, MINUTE, publish, spend, timestamp, type Context } from '../platform';
import { findMessage, presentMessage } from './find-messages';

declare module '../platform/bus' {
  interface Topics {
    'chat.message': { caseId: string; id: string };
  }
}

const MESSAGES = { name: 'messages', max: 1000, windowMs: MINUTE };

function checkOpen({ status, userId }: CaseRow) {
  if (!takesMessages(status))
    throw new ApiError(409, 'chat_closed', `A case that is ${status} takes no messages`);
  if (!userId) {
    throw new ApiError(
      409,
      'no_account',
      'Nobody would read this: the case has no account. Use a status note or a request.',
    );
  }
}

async function attach(tx: Context, row: CaseRow, sender: Party, fileKey: string) {
  const [file] = await (sender === 'agency'
    ? agencyFiles(tx, row.agencyId, [fileKey])
    : ownFiles(tx, row, [fileKey], row.agencyId));
  await holdFiles(tx, caseHold(row), [fileKey]);
  return JSON.stringify(storedFileSchema.parse(file));
}

/** Stores a message once, however often it is sent. Check first that the case is the sender's. */
export async function sendMessage(
  ctx: Context,
  caseId: string,
  sender: Party,
  input: MessageInput,
): Promise<Message> {
  const { id, attachmentKey = null } = input;
  // As the database will hold it, or a retry with half an emoji would pass for other content.
  const text = Buffer.from(input.text).toString();
  if (!text && !attachmentKey) throw invalid('A message needs text or an attachment');

  return ctx.transaction(async (tx) => {
    // The lock makes a chat's order the order of its commits.
    const row = await lockCase(tx, caseId);
    const first = await findMessage(tx, caseId, id);
    if (first?.sender === sender && first.text === text && first.attachmentKey === attachmentKey)
      return first;
    if (first) throw new ApiError(409, 'message_conflict', 'Another message has this id');

    checkOpen(row);
    if (sender === 'citizen') await spend(tx, MESSAGES, row.personId);
    const attachment = attachmentKey && (await attach(tx, row, sender, attachmentKey));
    const message = { id, caseId, sender, text, attachment, sentAt: timestamp(tx) };
    await tx.db.insertInto('chat_messages').values(message).execute();
    if (sender === 'agency') await notify(tx, 'message', row);
    else
      await recordOfficeEvent(tx, {
        agencyId: row.agencyId,
        type: 'message.received',
        caseId,
        data: { messageId: id },
      });
    publish(tx, 'chat.message', { caseId, id });
    return presentMessage(message);
  });
}
