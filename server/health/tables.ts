import { type Migration, primaryKey, required } from '../platform';

export interface StudyRow {
  id: string;
  userId: string;
  /** Empty for the account holder, here and in the tables below. */
  patientId: string;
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

/** A copy of the results that one study adds to one series, so that a series is read alone. */
export interface SeriesResultsRow extends Pick<
  StudyRow,
  'userId' | 'patientId' | 'date' | 'position' | 'lab' | 'results'
> {
  studyId: string;
  key: string;
  pointCount: number;
}

declare module '../platform/db' {
  interface Tables {
    studies: StudyRow;
    /**
     * `version` grows with every change to the account's health data. `choices` are the holder's.
     * `sortedBy` names the rules that `series_results` follows.
     */
    health_profiles: { userId: string; version: number; choices: string; sortedBy: string };
    patients: {
      id: string;
      userId: string;
      name: string;
      birthDate: string | null;
      choices: string;
      createdAt: string;
    };
    health_notes: { userId: string; id: string; patientId: string; date: string; text: string };
    series_results: SeriesResultsRow;
    /** Replies worked out from the tables above. They may be dropped at any time. */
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
  async (db) => {
    const { schema } = db;
    await db.deleteFrom('health_views').execute();
    await schema
      .alterTable('health_profiles')
      .addColumn('sortedBy', 'text', (column) => column.notNull().defaultTo(''))
      .execute();
    await schema
      .alterTable('studies')
      .addColumn('patientId', 'text', (column) => column.notNull().defaultTo(''))
      .execute();
    await schema.dropIndex('studies_by_date').execute();
    await schema
      .createIndex('studies_by_person')
      .on('studies')
      .columns(['userId', 'patientId', 'date', 'position', 'resultCount', 'id'])
      .execute();
    await schema
      .createTable('patients')
      .addColumn('id', 'text', primaryKey)
      .addColumn('userId', 'text', required)
      .addColumn('name', 'text', required)
      .addColumn('birthDate', 'text')
      .addColumn('choices', 'text', required)
      .addColumn('createdAt', 'text', required)
      .execute();
    await schema.createIndex('patients_by_user').on('patients').column('userId').execute();
    await schema
      .createTable('health_notes')
      .addColumn('userId', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('patientId', 'text', required)
      .addColumn('date', 'text', required)
      .addColumn('text', 'text', required)
      .addPrimaryKeyConstraint('health_notes_key', ['userId', 'id'])
      .execute();
    await schema
      .createTable('series_results')
      .addColumn('studyId', 'text', required)
      .addColumn('key', 'text', required)
      .addColumn('userId', 'text', required)
      .addColumn('patientId', 'text', required)
      .addColumn('date', 'text', required)
      .addColumn('position', 'integer', required)
      .addColumn('lab', 'text', required)
      .addColumn('pointCount', 'integer', required)
      .addColumn('results', 'text', required)
      .addPrimaryKeyConstraint('series_results_key', ['studyId', 'key'])
      .execute();
    await schema
      .createIndex('series_results_by_date')
      .on('series_results')
      .columns(['userId', 'patientId', 'key', 'date', 'position', 'pointCount'])
      .execute();
  },
];
