import { randomUUID } from 'node:crypto';
import { groupResults, type Placer, withoutRepeats } from '@govproc/core/series';
import { type Context, perServer, takingTurns } from '../platform';
import { fewAtATime, placerFor, studiesOf, wholeRows } from './find-studies';
import { lockProfile, readProfile } from './profile';
import { RULES } from './rules';
import { resultsOf } from './stored-results';
import type { SeriesResultsRow, StudyRow } from './tables';

const turns = perServer(takingTurns);

function rowsBySeries(row: StudyRow, placeOf: Placer): SeriesResultsRow[] {
  const { id: studyId, userId, patientId, date, position, lab } = row;
  return [...groupResults([resultsOf(row)], placeOf)].map(([key, { results, newest }]) => ({
    studyId,
    key,
    userId,
    patientId,
    date,
    position,
    lab,
    pointCount: withoutRepeats(results, newest.measure).length,
    results: JSON.stringify(results.map(({ printed }) => printed)),
  }));
}

/** Files the results of a few studies under their series, in place of what was filed before. */
export async function sortResults(tx: Context, studies: StudyRow[]): Promise<void> {
  if (studies.length === 0) return;
  const placers = new Map<string, Placer>();
  const rows: SeriesResultsRow[] = [];
  for (const study of studies) {
    const placeOf = placers.get(study.patientId) ?? (await placerFor(tx, study));
    placers.set(study.patientId, placeOf);
    rows.push(...rowsBySeries(study, placeOf));
  }
  const ids = studies.map(({ id }) => id);
  await tx.db.deleteFrom('series_results').where('studyId', 'in', ids).execute();
  await tx.db.insertInto('series_results').values(rows).execute();
}

/** Leaves the sorting of all an account's results to its next read, outside this transaction. */
export async function sortLater(tx: Context, userId: string): Promise<void> {
  await tx.db
    .updateTable('health_profiles')
    // Unlike any earlier value, so that a sorting that is under way does not count.
    .set({ sortedBy: randomUUID() })
    .where('userId', '=', userId)
    .execute();
}

/** Sorts an account's results again if an upgrade, an edit or a large import calls for it. */
export function finishSorting(ctx: Context, userId: string): Promise<void> {
  return turns(ctx)(userId, async () => {
    const { sortedBy } = await readProfile(ctx, userId);
    if (sortedBy === null || sortedBy === RULES) return;
    const listed = await studiesOf(ctx, userId).select(['id', 'resultCount']).execute();
    for await (const some of fewAtATime(listed)) {
      await ctx.transaction(async (tx) => {
        await lockProfile(tx, userId);
        await sortResults(tx, await wholeRows(tx, some));
      });
    }
    await ctx.db
      .updateTable('health_profiles')
      .set({ sortedBy: RULES })
      .where('userId', '=', userId)
      .where('sortedBy', '=', sortedBy)
      .execute();
  });
}
