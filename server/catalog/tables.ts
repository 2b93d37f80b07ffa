import { primaryKey, required, type Migration } from '../platform';

declare module '../platform/db' {
  interface Tables {
    /** Every version ever published, as the JSON that is served. Cases refer to these. */
    procedure_versions: { version: string; agencyId: string; content: string };
    /** What each agency publishes now. `listing` is a JSON list of `[id, version]`. */
    catalogs: { agencyId: string; listing: string; synonyms: string };
  }
}

export const migrations: Migration[] = [
  async ({ schema }) => {
    await schema
      .createTable('procedure_versions')
      .addColumn('version', 'text', primaryKey)
      .addColumn('agencyId', 'text', required)
      .addColumn('content', 'text', required)
      .execute();
    await schema
      .createTable('catalogs')
      .addColumn('agencyId', 'text', (column) => primaryKey(column).references('agencies.id'))
      .addColumn('listing', 'text', required)
      .addColumn('synonyms', 'text', required)
      .execute();
  },
];
