import type { AgencyDeletion, Deletion } from '@govproc/core/deletion';
import type { Generated } from 'kysely';
import { primaryKey, required, serialKey, type Migration } from '../platform';

declare module '../platform/db' {
  interface Tables {
    /** About an account or a guest's case. Once that has gone, nothing here names the person. */
    deletions: Omit<Deletion, 'agencies'> & {
      userId: string | null;
      caseId: string | null;
      /** The hash of an erased account's id, by which its other phones learn of it. */
      accountHash: string | null;
    };
    agency_deletions: Omit<AgencyDeletion, 'agencyName'> & {
      seq: Generated<number>;
      receipt: string;
    };
  }
}

export const migrations: Migration[] = [
  async ({ schema }, dialect) => {
    await schema
      .createTable('deletions')
      .addColumn('receipt', 'text', primaryKey)
      .addColumn('userId', 'text', (column) => column.unique())
      .addColumn('deletionRequestedAt', 'text', required)
      .addColumn('accountErasedAt', 'text')
      .execute();
    await schema
      .createTable('agency_deletions')
      .$call(serialKey('seq', dialect))
      .addColumn('id', 'text', (column) => column.notNull().unique())
      .addColumn('receipt', 'text', (column) =>
        column.notNull().references('deletions.receipt').onDelete('cascade'),
      )
      .addColumn('agencyId', 'text', required)
      .addColumn('outcome', 'text', required)
      .addColumn('reason', 'text')
      .addColumn('requestedAt', 'text', required)
      .addColumn('answeredAt', 'text')
      .execute();
    for (const column of ['receipt', 'agencyId']) {
      await schema
        .createIndex(`agency_deletions_by_${column}`)
        .on('agency_deletions')
        .columns([column, 'seq'])
        .execute();
    }
  },
  async ({ schema }) => {
    for (const column of ['caseId', 'accountHash']) {
      await schema.alterTable('deletions').addColumn(column, 'text').execute();
      await schema
        .createIndex(`deletions_by_${column}`)
        .unique()
        .on('deletions')
        .column(column)
        .execute();
    }
  },
];
