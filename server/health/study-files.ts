import { eraseFiles, holdFiles, ownFiles } from '../files';
import type { Context } from '../platform';

export const HOLDER_PREFIX = 'study:';

/** Holds a study's originals for its owner alone, under no agency, and erases those it dropped. */
export async function replaceStudyFiles(
  tx: Context,
  study: { id: string; userId: string },
  before: string[],
  after: string[],
): Promise<void> {
  const holder = HOLDER_PREFIX + study.id;
  const personId = study.userId;
  await ownFiles(tx, { personId }, after);
  await holdFiles(tx, { holder, personId, agencyId: null, shared: false }, after);
  await eraseFiles(
    tx,
    holder,
    before.filter((fileKey) => !after.includes(fileKey)),
  );
}
