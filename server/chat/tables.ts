import type { Message } from '@govproc/core/chat';
import type { Generated } from 'kysely';
import { required, serialKey, type Migration } from '../platform';

export interface MessageRow extends Pick<Message, 'id' | 'caseId' | 'sender' | 'text' | 'sentAt'> {
  /** JSON: the file's key, name, type and size. The case holds the file itself. */
  attachment: string | null;
}

declare module '../platform/db' {
  interface Tables {
    chat_messages: MessageRow & { seq: Generated<number> };
  }
}

export const migrations: Migration[] = [
  async ({ schema }, dialect) => {
    await schema
      .createTable('chat_messages')
      .$call(serialKey('seq', dialect))
      .addColumn('id', 'text', required)
      .addColumn('caseId', 'text', (column) =>
        column.notNull().references('cases.id').onDelete('cascade'),
      )
      .addColumn('sender', 'text', required)
      .addColumn('text', 'text', required)
      .addColumn('attachment', 'text')
      .addColumn('sentAt', 'text', required)
      .addUniqueConstraint('chat_messages_once', ['caseId', 'id'])
      .execute();
    await schema
      .createIndex('chat_messages_history')
      .on('chat_messages')
      .columns(['caseId', 'seq'])
      .execute();
  },
];
