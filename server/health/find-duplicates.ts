import { isSameReport } from '@govproc/core/series';
import { type StudySummary, summarise } from '@govproc/core/studies';
import type { Context } from '../platform';
import type { NewStudy } from './create-study';
import { resultsOf, studiesOf } from './find-studies';
import { HOLDER_PREFIX } from './study-files';

async function idsWithSameFile(
  ctx: Context,
  userId: string,
  fileKeys: string[],
): Promise<string[]> {
  if (fileKeys.length === 0) return [];
  const hashes = ctx.db
    .selectFrom('files')
    .select('sha256')
    .where('ownerId', '=', userId)
    .where('fileKey', 'in', fileKeys);
  const holds = await ctx.db
    .selectFrom('files')
    .innerJoin('file_holds', 'file_holds.fileKey', 'files.fileKey')
    .select('holder')
    .where('ownerId', '=', userId)
    .where('sha256', 'in', hashes)
    .where('holder', 'like', `${HOLDER_PREFIX}%`)
    .execute();
  return holds.map(({ holder }) => holder.slice(HOLDER_PREFIX.length));
}

/** The saved studies that a new one seems to repeat. Whether to keep both is the user's call. */
export async function findDuplicates(
  ctx: Context,
  userId: string,
  study: NewStudy,
): Promise<StudySummary[]> {
  const sameFile = await idsWithSameFile(ctx, userId, study.fileKeys);
  const rows = await studiesOf(ctx, userId)
    .selectAll()
    .where('id', '!=', study.id)
    .where((row) =>
      row.or([row('date', '=', study.date), ...sameFile.map((id) => row('id', '=', id))]),
    )
    .orderBy('position')
    .execute();
  return rows
    .map(resultsOf)
    .filter((saved) => sameFile.includes(saved.id) || isSameReport(saved, study))
    .map(summarise);
}
