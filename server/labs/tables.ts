import type { Extraction } from '@govproc/core/extraction';
import { type Migration, primaryKey, required } from '../platform';

export interface ExtractionRow extends Pick<
  Extraction,
  'id' | 'status' | 'pagesRead' | 'pageCount' | 'failure'
> {
  userId: string;
  /** The first file. What was read from a file must not outlive it. */
  fileKey: string;
  /** JSON, as is `report`. */
  fileKeys: string;
  report: string | null;
  /** Encrypted, and kept only until the reading ends. */
  password: string | null;
  /** Readings begun and not ended. A file that kills its reader must not be tried for ever. */
  attempts: number;
  /** Names the reading in progress, which must renew `claimedUntil` or lose the row to another. */
  claim: string | null;
  claimedUntil: string | null;
  queuedAt: string;
}

declare module '../platform/db' {
  interface Tables {
    extractions: ExtractionRow;
  }
}

export const fileKeysOf = (row: Pick<ExtractionRow, 'fileKeys'>): string[] =>
  JSON.parse(row.fileKeys);

export const migrations: Migration[] = [
  async ({ schema }) => {
    await schema
      .createTable('extractions')
      .addColumn('id', 'text', primaryKey)
      .addColumn('userId', 'text', (column) => column.notNull().references('users.id'))
      .addColumn('status', 'text', required)
      .addColumn('fileKey', 'text', (column) =>
        column.notNull().references('files.fileKey').onDelete('cascade'),
      )
      .addColumn('fileKeys', 'text', required)
      .addColumn('pagesRead', 'integer', required)
      .addColumn('pageCount', 'integer')
      .addColumn('failure', 'text')
      .addColumn('password', 'text')
      .addColumn('attempts', 'integer', required)
      .addColumn('claim', 'text')
      .addColumn('claimedUntil', 'text')
      .addColumn('queuedAt', 'text', required)
      .addColumn('report', 'text')
      .execute();
    await schema.createIndex('extractions_file').on('extractions').column('fileKey').execute();
    await schema.createIndex('extractions_user').on('extractions').column('userId').execute();
    await schema
      .createIndex('extractions_queue')
      .on('extractions')
      .columns(['status', 'queuedAt'])
      .execute();
  },
];
