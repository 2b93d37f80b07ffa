import type { Message } from '@govproc/core/chat';
import { connect } from '../client';
import { printList, printRecord } from '../output';
import { casePath, clockTime, readList, upload, type NewCommand, type Options } from './shared';

/** The oldest message first. */
export async function readChat(options: Options, path: string): Promise<Message[]> {
  return (await readList<Message>(options, `${path}/messages`)).reverse();
}

async function chat(
  reference: string,
  text: string | undefined,
  options: Options & { attach?: string },
) {
  const path = await casePath(options, reference);
  if (text === undefined && !options.attach) {
    return printList(options, await readChat(options, path), {
      SENT: ({ sentAt }) => clockTime(sentAt),
      FROM: ({ sender }) => sender,
      FILE: ({ attachment }) => attachment?.name,
      TEXT: (message) => message.text,
    });
  }
  const attachmentKey = options.attach && (await upload(options, options.attach));
  const sent = await connect(options).post<Message>(`${path}/messages`, { text, attachmentKey });
  printRecord(options, sent, { Sent: clockTime(sent.sentAt) });
}

export function defineChat(command: NewCommand): void {
  command('chat <case> [text]', 'Read a case’s chat, or write in it')
    .option('--attach <file>', 'a file to send')
    .action(chat);
}
