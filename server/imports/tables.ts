import { type Migration, required } from '../platform';

declare module '../platform/db' {
  interface Tables {
    /** An import is no more than its studies, and goes with the last of them. */
    imported_studies: { studyId: string; importId: string };
  }
}

export const migrations: Migration[] = [
  async ({ schema }) => {
    await schema
      .createTable('imported_studies')
      .addColumn('studyId', 'text', (column) =>
        column.primaryKey().references('studies.id').onDelete('cascade'),
      )
      .addColumn('importId', 'text', required)
      .execute();
    await schema
      .createIndex('imported_studies_import')
      .on('imported_studies')
      .column('importId')
      .execute();
  },
];
