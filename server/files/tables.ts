import type { PdfFlaw, StoredFile } from '@govproc/core/cases';
import { sql } from 'kysely';
import { primaryKey, required, type Migration } from '../platform';

export interface FileRow extends StoredFile {
  /** The person who uploaded it; null for an agency's file. */
  ownerId: string | null;
  /** The agency that it was uploaded under. */
  agencyId: string | null;
  sha256: string;
  /** The size before a photo was cleaned, which is what a slot's limit is about. */
  receivedBytes: number;
  /** 1 if this server signed or sealed it. */
  signed: number;
  flaw: PdfFlaw | null;
  createdAt: string;
  /** Null while some record holds the file. */
  looseSince: string | null;
}

declare module '../platform/db' {
  interface Tables {
    files: FileRow;
    file_holds: {
      fileKey: string;
      holder: string;
      personId: string;
      agencyId: string | null;
      shared: number;
    };
    /** Erased files whose bytes are still to be removed from the store. */
    file_trash: { fileKey: string };
  }
}

/** Held for an agency that may not read it yet. Written out, so that it matches its index. */
export const isDraftHold = sql<boolean>`shared = 0 and "agencyId" is not null`;

export const migrations: Migration[] = [
  async ({ schema }) => {
    await schema
      .createTable('files')
      .addColumn('fileKey', 'text', primaryKey)
      .addColumn('ownerId', 'text')
      .addColumn('agencyId', 'text')
      .addColumn('name', 'text', required)
      .addColumn('mime', 'text', required)
      .addColumn('sizeBytes', 'integer', required)
      .addColumn('receivedBytes', 'integer', required)
      .addColumn('sha256', 'text', required)
      .addColumn('signed', 'integer', required)
      .addColumn('createdAt', 'text', required)
      .addColumn('looseSince', 'text')
      .execute();
    await schema
      .createIndex('files_owner')
      .on('files')
      .columns(['ownerId', 'looseSince'])
      .execute();
    await schema
      .createIndex('files_loose')
      .on('files')
      .column('looseSince')
      .where('looseSince', 'is not', null)
      .execute();
    await schema
      .createTable('file_holds')
      .addColumn('fileKey', 'text', (column) => column.notNull().references('files.fileKey'))
      .addColumn('holder', 'text', required)
      .addColumn('personId', 'text', required)
      .addColumn('agencyId', 'text')
      .addColumn('shared', 'integer', required)
      .addPrimaryKeyConstraint('file_holds_key', ['fileKey', 'holder'])
      .execute();
    await schema.createIndex('file_holds_holder').on('file_holds').column('holder').execute();
    await schema.createTable('file_trash').addColumn('fileKey', 'text', primaryKey).execute();
  },
  ({ schema }) =>
    schema
      .createIndex('file_holds_drafts')
      .on('file_holds')
      .column('personId')
      .where(isDraftHold)
      .execute(),
  ({ schema }) => schema.alterTable('files').addColumn('flaw', 'text').execute(),
];
