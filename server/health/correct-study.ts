import { isDeepStrictEqual } from 'node:util';
import type { Study, studyCorrectionSchema } from '@govproc/core/studies';
import type { z } from 'zod';
import { ApiError, type Context, runHooks, timestamp } from '../platform';
import { checkDate } from './check-date';
import { checkRoom } from './check-room';
import { forgetMoves } from './erase-studies';
import { fileKeysOf, ownStudy, ownStudyRow } from './find-studies';
import { changeProfile, personOf } from './profile';
import { sortResults } from './sort-results';
import { resultsOf } from './stored-results';
import { replaceStudyFiles } from './study-files';

declare module '../platform/hooks' {
  interface Hooks {
    /** A study is about to pass to another person. Given its id. */
    studyMoved: string;
  }
}

const FACTS = ['patientId', 'date', 'lab', 'fileKeys'] as const;

export async function correctStudy(
  ctx: Context,
  userId: string,
  id: string,
  correction: z.output<typeof studyCorrectionSchema>,
): Promise<Study> {
  await changeProfile(ctx, userId, async (tx) => {
    const row = await ownStudyRow(tx, userId, id);
    const { date, lab, values, fileKeys = fileKeysOf(row), revision = row.revision } = correction;
    const { patientId = row.patientId } = correction;
    const facts = { ...personOf(userId, patientId), date, lab, fileKeys: JSON.stringify(fileKeys) };
    // A retry, or a save with nothing changed, must not mark the study's report as outdated.
    const sameValues = isDeepStrictEqual(values, resultsOf(row).values);
    if (sameValues && FACTS.every((column) => facts[column] === row[column])) return;
    if (revision !== row.revision) {
      throw new ApiError(409, 'study_changed', 'The study was corrected elsewhere in the meantime');
    }
    if (date !== row.date) checkDate(tx, date);
    const change = {
      ...facts,
      results: JSON.stringify(values),
      resultCount: values.length,
      revision: revision + 1,
      updatedAt: timestamp(tx),
    };
    if (facts.patientId !== row.patientId) {
      await runHooks(tx, 'studyMoved', id);
      await forgetMoves(tx, [row]);
    }
    await tx.db.updateTable('studies').set(change).where('id', '=', id).execute();
    await checkRoom(tx, userId);
    await sortResults(tx, [{ ...row, ...change }]);
    await replaceStudyFiles(tx, row, fileKeysOf(row), fileKeys);
  });
  return ownStudy(ctx, userId, id);
}
