import { type Migration, primaryKey, required } from '../platform';

/** A study's reading or report in one language, or the PDF for a visit. */
export interface WritingRow {
  /** `KIND:STUDY:LANGUAGE` or `visit:TIME:PDF`, which also names it as the holder of its PDF. */
  key: string;
  userId: string;
  /** The ids of its own study and of the earlier ones that it quotes, separated by spaces. */
  studyIds: string;
  fingerprint: string;
  /** JSON: the reply. */
  body: string;
}

declare module '../platform/db' {
  interface Tables {
    study_writings: WritingRow;
  }
}

export const migrations: Migration[] = [
  async ({ schema }) => {
    await schema
      .createTable('study_writings')
      .addColumn('key', 'text', primaryKey)
      .addColumn('userId', 'text', required)
      .addColumn('studyIds', 'text', required)
      .addColumn('fingerprint', 'text', required)
      .addColumn('body', 'text', required)
      .execute();
    await schema
      .createIndex('study_writings_by_user')
      .on('study_writings')
      .column('userId')
      .execute();
  },
];
