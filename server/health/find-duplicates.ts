import { isSameReport } from '@govproc/core/series';
import type { StudySummary } from '@govproc/core/studies';
import type { Context } from '../platform';
import type { NewStudy } from './create-study';
import { fewAtATime, placerFor, presentStudy, studiesAbout, wholeRows } from './find-studies';
import { personOf } from './profile';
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
  const sameFile = new Set(await idsWithSameFile(ctx, userId, study.fileKeys));
  const person = personOf(userId, study.patientId);
  const placeOf = await placerFor(ctx, person);
  const listed = await studiesAbout(ctx, person)
    .select(['id', 'date', 'resultCount'])
    .where('id', '!=', study.id)
    .orderBy('position')
    .execute();
  const candidates = listed.filter(({ id, date }) => date === study.date || sameFile.has(id));
  const repeated: StudySummary[] = [];
  for await (const some of fewAtATime(candidates)) {
    for (const row of await wholeRows(ctx, some)) {
      const saved = presentStudy(row, placeOf);
      if (sameFile.has(saved.id) || isSameReport(saved, study)) repeated.push(saved);
    }
  }
  return repeated;
}
