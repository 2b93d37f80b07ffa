import type { ColumnDefinitionBuilder } from 'kysely';
import { serialKey, type Migration } from './db/migrate';

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const primaryKey = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();

export interface PlatformTables {
  schema_versions: { domain: string; version: number };
  rate_limits: { key: string; count: number; resetsAt: string };
}

/** The first was released with two tables that are now `mail`'s and `feed`'s, so it keeps them. */
export const migrations: Migration[] = [
  async ({ schema }, dialect) => {
    await schema
      .createTable('rate_limits')
      .addColumn('key', 'text', primaryKey)
      .addColumn('count', 'integer', required)
      .addColumn('resetsAt', 'text', required)
      .execute();
    await schema
      .createTable('mail_outbox')
      .addColumn('id', 'text', primaryKey)
      .addColumn('recipient', 'text', required)
      .addColumn('subject', 'text', required)
      .addColumn('text', 'text', required)
      .addColumn('personId', 'text')
      .addColumn('caseId', 'text')
      .addColumn('attempts', 'integer', required)
      .addColumn('dueAt', 'text', required)
      .addColumn('expiresAt', 'text', required)
      .execute();
    await schema.createIndex('mail_outbox_due').on('mail_outbox').column('dueAt').execute();
    await schema
      .createTable('office_events')
      .$call(serialKey('seq', dialect))
      .addColumn('id', 'text', (column) => column.notNull().unique())
      .addColumn('agencyId', 'text', required)
      .addColumn('type', 'text', required)
      .addColumn('caseId', 'text')
      .addColumn('data', 'text', required)
      .addColumn('at', 'text', required)
      .execute();
    await schema
      .createIndex('office_events_feed')
      .on('office_events')
      .columns(['agencyId', 'seq'])
      .execute();
    await schema.createIndex('office_events_case').on('office_events').column('caseId').execute();
  },
];
