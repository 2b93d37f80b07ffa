import { setImmediate as otherRequests } from 'node:timers/promises';
import { holdAccount } from '../accounts';
import { type Context, runHooks } from '../platform';
import { fewAtATime, fileKeysOf, ownStudyRow, studiesOf, wholeRows } from './find-studies';
import { changeProfile, lockProfile, readChoices, writeChoices } from './profile';
import { replaceStudyFiles } from './study-files';
import type { StudyRow } from './tables';

declare module '../platform/hooks' {
  interface Hooks {
    /** Deletes what the domain made from a study, just before the study goes. Given its id. */
    eraseStudy: string;
  }
}

const STUDIES_A_STEP = 10;

/** A move out of a chart names its result, which must not outlive the study's place there. */
export async function forgetMoves(tx: Context, rows: StudyRow[]): Promise<void> {
  const ids = new Set(rows.map(({ id }) => id));
  for (const person of new Map(rows.map((row) => [row.patientId, row])).values()) {
    const choices = await readChoices(tx, person);
    const edits = choices.edits.filter((edit) => edit.kind !== 'move' || !ids.has(edit.studyId));
    if (edits.length < choices.edits.length) await writeChoices(tx, person, { ...choices, edits });
  }
}

export async function eraseStudies(tx: Context, listed: Pick<StudyRow, 'id' | 'resultCount'>[]) {
  for await (const some of fewAtATime(listed)) {
    const rows = await wholeRows(tx, some);
    await forgetMoves(tx, rows);
    for (const row of rows) {
      await runHooks(tx, 'eraseStudy', row.id);
      await replaceStudyFiles(tx, row, fileKeysOf(row), []);
    }
    const ids = some.map(({ id }) => id);
    await tx.db.deleteFrom('series_results').where('studyId', 'in', ids).execute();
    await tx.db.deleteFrom('studies').where('id', 'in', ids).execute();
  }
}

const everyStudy = (tx: Context, userId: string) =>
  studiesOf(tx, userId).select(['id', 'resultCount']).execute();

export function deleteStudy(ctx: Context, userId: string, id: string): Promise<void> {
  return changeProfile(ctx, userId, async (tx) =>
    eraseStudies(tx, [await ownStudyRow(tx, userId, id)]),
  );
}

/** Erases those of the studies that the account still has, all or none. */
export function deleteStudies(ctx: Context, userId: string, ids: string[]): Promise<void> {
  const wanted = new Set(ids);
  return changeProfile(ctx, userId, async (tx) =>
    eraseStudies(
      tx,
      (await everyStudy(tx, userId)).filter(({ id }) => wanted.has(id)),
    ),
  );
}

/**
 * Erases a long history in short transactions, since on SQLite every request waits for each. What is
 * added meanwhile may stay, so follow it with `eraseStudies`.
 */
export async function eraseInSteps(
  ctx: Context,
  userId: string,
  studies: (on: Context) => ReturnType<typeof studiesOf>,
): Promise<void> {
  const next = (on: Context) => studies(on).select(['id', 'resultCount']).limit(STUDIES_A_STEP);
  while ((await next(ctx).execute()).length === STUDIES_A_STEP) {
    await ctx.transaction(async (held) => {
      await holdAccount(held, userId);
      await changeProfile(held, userId, async (tx) => eraseStudies(tx, await next(tx).execute()));
    });
    await otherRequests();
  }
}

export async function eraseHealthData(ctx: Context, userId: string): Promise<void> {
  await eraseInSteps(ctx, userId, (on) => studiesOf(on, userId));
  await ctx.transaction(async (tx) => {
    await lockProfile(tx, userId);
    await eraseStudies(tx, await everyStudy(tx, userId));
    for (const table of ['health_notes', 'patients', 'health_views', 'health_profiles'] as const)
      await tx.db.deleteFrom(table).where('userId', '=', userId).execute();
  });
}
