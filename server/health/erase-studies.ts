import { runHooks, type Context } from '../platform';
import { fileKeysOf, ownStudyRow, studiesOf } from './find-studies';
import { changeProfile, lockProfile } from './profile';
import { replaceStudyFiles } from './study-files';
import type { StudyRow } from './tables';

declare module '../platform/hooks' {
  interface Hooks {
    /** Deletes what the domain made from a study, just before the study goes. Given its id. */
    eraseStudy: string;
  }
}

async function eraseStudy(tx: Context, row: StudyRow): Promise<void> {
  await runHooks(tx, 'eraseStudy', row.id);
  await tx.db.deleteFrom('studies').where('id', '=', row.id).execute();
  await replaceStudyFiles(tx, row, fileKeysOf(row), []);
}

export function deleteStudy(ctx: Context, userId: string, id: string): Promise<void> {
  return changeProfile(ctx, userId, async (tx) =>
    eraseStudy(tx, await ownStudyRow(tx, userId, id)),
  );
}

export async function eraseHealthData(tx: Context, userId: string): Promise<void> {
  await lockProfile(tx, userId);
  for (const row of await studiesOf(tx, userId).selectAll().execute()) await eraseStudy(tx, row);
  await tx.db.deleteFrom('health_views').where('userId', '=', userId).execute();
  await tx.db.deleteFrom('health_profiles').where('userId', '=', userId).execute();
}
