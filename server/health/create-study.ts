import type { Study, studyInputSchema } from '@govproc/core/studies';
import type { z } from 'zod';
import { ApiError, type Context, notFound, sha256, timestamp } from '../platform';
import { checkDate } from './check-date';
import { checkRoom } from './check-room';
import { fewAtATime, fileKeysOf, ownStudy } from './find-studies';
import { changeProfile, personOf, readChoices } from './profile';
import { sortLater, sortResults } from './sort-results';
import { replaceStudyFiles } from './study-files';
import type { StudyRow } from './tables';

export type NewStudy = z.output<typeof studyInputSchema>;

/** Sorting more results than this would keep the transaction open too long. */
const MOST_SORTED_AT_ONCE = 10_000;

function rowOf(userId: string, study: NewStudy, position: number, now: string): StudyRow {
  const { id, patientId, date, lab, fileKeys, values } = study;
  const person = personOf(userId, patientId);
  return {
    id,
    ...person,
    date,
    position,
    lab,
    requestHash: sha256(JSON.stringify([person.patientId, date, lab, fileKeys, values])),
    fileKeys: JSON.stringify(fileKeys),
    results: JSON.stringify(values),
    resultCount: values.length,
    revision: 1,
    createdAt: now,
    updatedAt: now,
  };
}

/** Leaves out the studies that an earlier try has saved. */
async function unsaved(tx: Context, rows: StudyRow[]): Promise<StudyRow[]> {
  const ids = rows.map(({ id }) => id);
  const saved = await tx.db
    .selectFrom('studies')
    .select(['id', 'userId', 'requestHash'])
    .where('id', 'in', ids)
    .execute();
  return rows.filter((row) => {
    const existing = saved.find(({ id }) => id === row.id);
    if (!existing) return true;
    if (existing.userId !== row.userId) throw notFound('Study');
    if (existing.requestHash === row.requestHash) return false;
    throw new ApiError(409, 'study_exists', 'This study is already saved with other content');
  });
}

/** Saves all of the studies or none. */
export function createStudies(ctx: Context, userId: string, studies: NewStudy[]): Promise<void> {
  const sized = studies.map((study, index) => ({ study, index, resultCount: study.values.length }));
  const isLarge =
    sized.reduce((sum, { resultCount }) => sum + resultCount, 0) > MOST_SORTED_AT_ONCE;

  async function save(tx: Context, firstPosition: number) {
    const now = timestamp(tx);
    for (const patientId of new Set(studies.map((study) => study.patientId)))
      await readChoices(tx, personOf(userId, patientId));
    for await (const some of fewAtATime(sized)) {
      const given = some.map(({ study, index }) =>
        rowOf(userId, study, firstPosition + index, now),
      );
      const rows = await unsaved(tx, given);
      if (rows.length === 0) continue;
      for (const { date } of rows) checkDate(tx, date);
      await tx.db.insertInto('studies').values(rows).execute();
      await checkRoom(tx, userId);
      for (const row of rows) await replaceStudyFiles(tx, row, [], fileKeysOf(row));
      if (!isLarge) await sortResults(tx, rows);
    }
    if (isLarge) await sortLater(tx, userId);
  }
  return changeProfile(ctx, userId, save, Math.max(1, studies.length));
}

export async function createStudy(ctx: Context, userId: string, input: NewStudy): Promise<Study> {
  await createStudies(ctx, userId, [input]);
  return ownStudy(ctx, userId, input.id);
}
