import { isDeepStrictEqual } from 'node:util';
import type { Study, studyCorrectionSchema, StudyValue } from '@govproc/core/studies';
import type { z } from 'zod';
import { ApiError, type Context, runHooks, timestamp } from '../platform';
import { checkDate } from './check-date';
import { checkRoom } from './check-room';
import { forgetMoves } from './erase-studies';
import { fileKeysOf, ownStudy, ownStudyRow } from './find-studies';
import { changeProfile, personOf, readChoices, writeChoices } from './profile';
import { sortResults } from './sort-results';
import { resultsOf } from './stored-results';
import { replaceStudyFiles } from './study-files';
import type { StudyRow } from './tables';

declare module '../platform/hooks' {
  interface Hooks {
    /** A study is about to pass to another person. Given its id. */
    studyMoved: string;
  }
}

const resultOf = ({ value, text }: StudyValue) => value ?? text ?? '';

const FACTS = ['patientId', 'date', 'lab', 'fileKeys'] as const;

/** A move names its result by value, and a corrected result must not fall back into its old chart. */
async function followMoves(tx: Context, row: StudyRow, values: StudyValue[]) {
  const choices = await readChoices(tx, row);
  const before = resultsOf(row).values;
  const edits = choices.edits.map((edit) => {
    if (edit.kind !== 'move' || edit.studyId !== row.id) return edit;
    const resultsIn = (all: StudyValue[]) =>
      all.filter(({ name }) => name === edit.name).map(resultOf);
    const [was, now] = [resultsIn(before), resultsIn(values)];
    if (now.includes(edit.result)) return edit;
    const corrected =
      was.length === now.length
        ? now[was.indexOf(edit.result)]
        : now.find((one) => !was.includes(one));
    return { ...edit, result: corrected ?? edit.result };
  });
  if (!isDeepStrictEqual(edits, choices.edits)) await writeChoices(tx, row, { ...choices, edits });
}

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
    } else await followMoves(tx, row, values);
    await tx.db.updateTable('studies').set(change).where('id', '=', id).execute();
    await checkRoom(tx, userId);
    await sortResults(tx, [{ ...row, ...change }]);
    await replaceStudyFiles(tx, row, fileKeysOf(row), fileKeys);
  });
  return ownStudy(ctx, userId, id);
}
