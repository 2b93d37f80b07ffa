import { randomUUID } from 'node:crypto';
import { type ImportPreview, overlapsIn } from '@govproc/core/imports';
import type { StudyValue } from '@govproc/core/studies';
import { createStudies, lockProfile, type NewStudy, studiesOnDays } from '../health';
import type { Context } from '../platform';

type Sent = Omit<NewStudy, 'id'>[];

async function overlapsAmong(ctx: Context, userId: string, studies: Sent, exceptId?: string) {
  const stored = [];
  for (const patientId of new Set(studies.map((study) => study.patientId))) {
    const dates = studies.filter((study) => study.patientId === patientId).map(({ date }) => date);
    stored.push(await studiesOnDays(ctx, userId, patientId, dates));
  }
  return overlapsIn(
    studies,
    stored.flat().filter(({ id }) => id !== exceptId),
  );
}

export async function previewImport(
  ctx: Context,
  userId: string,
  { studies, exceptStudyId }: { studies: Sent; exceptStudyId?: string },
): Promise<ImportPreview> {
  const { repeats, rivals } = await overlapsAmong(ctx, userId, studies, exceptStudyId);
  const placesOf = (found: Set<StudyValue>) =>
    studies.map(({ values }) => values.flatMap((value, at) => (found.has(value) ? at : [])));
  return { repeats: placesOf(repeats), rivals: placesOf(rivals) };
}

/** Adds the results that the account does not have yet, so a retry adds nothing. */
export function addToImport(ctx: Context, userId: string, importId: string, studies: Sent) {
  return ctx.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const { repeats } = await overlapsAmong(tx, userId, studies);
    const fresh = studies
      .map((study) => ({
        ...study,
        id: randomUUID(),
        values: study.values.filter((value) => !repeats.has(value)),
      }))
      .filter(({ values }) => values.length > 0);
    if (fresh.length > 0) {
      await createStudies(tx, userId, fresh);
      const rows = fresh.map(({ id }) => ({ studyId: id, importId }));
      await tx.db.insertInto('imported_studies').values(rows).execute();
    }
    const added = fresh.reduce((sum, { values }) => sum + values.length, 0);
    return { added, alreadyThere: repeats.size };
  });
}
