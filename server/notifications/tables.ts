import type { Notification } from '@govproc/core/notifications';
import type { Generated } from 'kysely';
import { primaryKey, required, serialKey, type Migration } from '../platform';

declare module '../platform/db' {
  interface Tables {
    notifications: Omit<Notification, 'agencyName'> & { seq: Generated<number>; userId: string };
    /** An account without a row gets e-mail. */
    notification_settings: { userId: string; email: number };
  }
}

export const migrations: Migration[] = [
  async ({ schema }, dialect) => {
    await schema
      .createTable('notifications')
      .$call(serialKey('seq', dialect))
      .addColumn('id', 'text', required)
      .addColumn('userId', 'text', required)
      .addColumn('kind', 'text', required)
      .addColumn('agencyId', 'text', required)
      .addColumn('caseId', 'text')
      .addColumn('caseNumber', 'text')
      .addColumn('status', 'text')
      .addColumn('at', 'text', required)
      .addColumn('readAt', 'text')
      .execute();
    await schema
      .createIndex('notifications_inbox')
      .on('notifications')
      .columns(['userId', 'at', 'seq'])
      .execute();
    await schema
      .createTable('notification_settings')
      .addColumn('userId', 'text', primaryKey)
      .addColumn('email', 'integer', required)
      .execute();
  },
];
