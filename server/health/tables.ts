import { type Migration, primaryKey, required } from '../platform';

export interface StudyRow {
  id: string;
  userId: string;
  date: string;
  /** Orders the studies of one day as they were added. */
  position: number;
  lab: string;
  /** JSON, as is `results`. */
  fileKeys: string;
  results: string;
  resultCount: number;
  revision: number;
  /** Of the request that made the study, to tell a retry from a clash even after a correction. */
  requestHash: string;
  createdAt: string;
  updatedAt: string;
}

declare module '../platform/db' {
  interface Tables {
    studies: StudyRow;
    /** `version` grows with every change to the person's studies or choices. */
    health_profiles: { userId: string; version: number; choices: string };
    /** Replies worked out from the two tables above. They may be dropped at any time. */
    health_views: { userId: string; name: string; rules: string; gzip: string };
  }
}

export const migrations: Migration[] = [
  async ({ schema }) => {
    await schema
      .createTable('health_profiles')
      .addColumn('userId', 'text', (column) => column.primaryKey().references('users.id'))
      .addColumn('version', 'integer', required)
      .addColumn('choices', 'text', required)
      .execute();
    await schema
      .createTable('studies')
      .addColumn('id', 'text', primaryKey)
      .addColumn('userId', 'text', required)
      .addColumn('date', 'text', required)
      .addColumn('position', 'integer', required)
      .addColumn('lab', 'text', required)
      .addColumn('fileKeys', 'text', required)
      .addColumn('results', 'text', required)
      .addColumn('resultCount', 'integer', required)
      .addColumn('revision', 'integer', required)
      .addColumn('requestHash', 'text', required)
      .addColumn('createdAt', 'text', required)
      .addColumn('updatedAt', 'text', required)
      .execute();
    await schema
      .createIndex('studies_by_date')
      .on('studies')
      .columns(['userId', 'date', 'position', 'resultCount'])
      .execute();
    await schema
      .createTable('health_views')
      .addColumn('userId', 'text', required)
      .addColumn('name', 'text', required)
      .addColumn('rules', 'text', required)
      .addColumn('gzip', 'text', required)
      .addPrimaryKeyConstraint('health_views_key', ['userId', 'name'])
      .execute();
  },
];
