import { deleteStudies, lockProfile } from '../health';
import { type Context, notFound } from '../platform';
import { importedBy } from './find-imports';

/** Deletes every study that an import added, with its files and whatever was made from it. */
export function undoImport(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const rows = await importedBy(tx, userId)
      .where('importId', '=', id)
      .select('studyId')
      .execute();
    if (rows.length === 0) throw notFound('Import');
    await deleteStudies(
      tx,
      userId,
      rows.map(({ studyId }) => studyId),
    );
  });
}
