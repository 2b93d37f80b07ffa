import type { Study, studyCorrectionSchema } from '@govproc/core/studies';
import type { z } from 'zod';
import { ApiError, type Context, timestamp } from '../platform';
import { checkDate } from './check-date';
import { checkRoom } from './check-room';
import { fileKeysOf, ownStudy, ownStudyRow } from './find-studies';
import { changeProfile } from './profile';
import { replaceStudyFiles } from './study-files';

const CONTENT = ['date', 'lab', 'fileKeys', 'results'] as const;

export async function correctStudy(
  ctx: Context,
  userId: string,
  id: string,
  correction: z.output<typeof studyCorrectionSchema>,
): Promise<Study> {
  await changeProfile(ctx, userId, async (tx) => {
    const row = await ownStudyRow(tx, userId, id);
    const { date, lab, values, fileKeys = fileKeysOf(row), revision = row.revision } = correction;
    const content = {
      date,
      lab,
      fileKeys: JSON.stringify(fileKeys),
      results: JSON.stringify(values),
    };
    // A retry, or a save with nothing changed, must not mark the study's report as outdated.
    if (CONTENT.every((column) => content[column] === row[column])) return;
    if (revision !== row.revision) {
      throw new ApiError(409, 'study_changed', 'The study was corrected elsewhere in the meantime');
    }
    if (date !== row.date) checkDate(tx, date);
    await checkRoom(tx, userId, values.length - row.resultCount);
    await tx.db
      .updateTable('studies')
      .set({
        ...content,
        resultCount: values.length,
        revision: revision + 1,
        updatedAt: timestamp(tx),
      })
      .where('id', '=', id)
      .execute();
    await replaceStudyFiles(tx, row, fileKeysOf(row), fileKeys);
  });
  return ownStudy(ctx, userId, id);
}
