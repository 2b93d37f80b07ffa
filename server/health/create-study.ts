import { createPlacer } from '@govproc/core/series';
import type { Study, studyInputSchema } from '@govproc/core/studies';
import type { z } from 'zod';
import { ApiError, type Context, notFound, sha256, timestamp } from '../platform';
import { checkDate } from './check-date';
import { checkRoom } from './check-room';
import { presentStudy } from './find-studies';
import { changeProfile } from './profile';
import { replaceStudyFiles } from './study-files';
import type { StudyRow } from './tables';

export type NewStudy = z.output<typeof studyInputSchema>;

async function insertOnce(
  tx: Context,
  userId: string,
  position: number,
  input: NewStudy,
): Promise<StudyRow> {
  const { id, date, lab, fileKeys, values } = input;
  const requestHash = sha256(JSON.stringify([date, lab, fileKeys, values]));
  const existing = await tx.db
    .selectFrom('studies')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (existing) {
    if (existing.userId !== userId) throw notFound('Study');
    if (existing.requestHash === requestHash) return existing;
    throw new ApiError(409, 'study_exists', 'This study is already saved with other content');
  }

  checkDate(tx, date);
  await checkRoom(tx, userId, values.length);
  const now = timestamp(tx);
  const row = {
    id,
    userId,
    date,
    position,
    lab,
    requestHash,
    fileKeys: JSON.stringify(fileKeys),
    results: JSON.stringify(values),
    resultCount: values.length,
    revision: 1,
    createdAt: now,
    updatedAt: now,
  };
  await tx.db.insertInto('studies').values(row).execute();
  await replaceStudyFiles(tx, row, [], fileKeys);
  return row;
}

export async function createStudy(ctx: Context, userId: string, input: NewStudy): Promise<Study> {
  const { row, choices } = await changeProfile(ctx, userId, async (tx, { version, choices }) => ({
    row: await insertOnce(tx, userId, version, input),
    choices,
  }));
  return presentStudy(row, createPlacer(choices));
}
