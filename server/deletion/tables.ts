import type { AgencyDeletion, Deletion } from '@govproc/core/deletion';
import type { Generated } from 'kysely';
import { primaryKey, required, serialKey, type Migration } from '../platform';

declare module '../platform/db' {
  interface Tables {
    /** `userId` is null once the account has gone, which leaves nothing that names the person. */
    deletions: Omit<Deletion, 'agencies'> & { userId: string | null };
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
];
