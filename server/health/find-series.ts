import { OVERVIEW_POINTS, type Series, type Study } from '@govproc/core/studies';
import { type Context, inBatches } from '../platform';
import { ownStudyRow } from './find-studies';
import { type Person, readChoices } from './profile';
import { finishSorting } from './sort-results';
import type { StoredResults } from './stored-results';
import type { StudyRow } from './tables';
import { compute } from './workers';

const KEYS_A_QUERY = 200;
const QUERIES_A_TURN = 20;

/** Which results of a series to read: the `most` newest studies of a period. */
export interface Span {
  most?: number;
  from?: string | null;
  to?: string | null;
  upTo?: Pick<StudyRow, 'date' | 'position'>;
}

const sorted = (ctx: Context, { userId, patientId }: Person) =>
  ctx.db
    .selectFrom('series_results')
    .where('userId', '=', userId)
    .where('patientId', '=', patientId);

const COLUMNS = ['studyId as id', 'date', 'lab', 'results'] as const;

async function readKeys(ctx: Context, person: Person, keys: string[], span: Span) {
  const { most, from, to, upTo } = span;
  const found: StoredResults[][] = [];
  for await (const some of inBatches(keys, QUERIES_A_TURN)) {
    for (const key of some) {
      let query = sorted(ctx, person).select(COLUMNS).where('key', '=', key);
      if (from) query = query.where('date', '>=', from);
      if (to) query = query.where('date', '<=', to);
      if (upTo)
        query = query.where((row) =>
          row(row.refTuple('date', 'position'), '<=', row.tuple(upTo.date, upTo.position)),
        );
      if (most) query = query.limit(most);
      found.push(
        (await query.orderBy('date', 'desc').orderBy('position', 'desc').execute()).reverse(),
      );
    }
  }
  return found.flat();
}

/** The results of some series, each oldest first. No other result is read. */
export async function resultsOfSeries(
  ctx: Context,
  person: Person,
  keys: string[],
  span: Span = {},
) {
  await finishSorting(ctx, person.userId);
  return readKeys(ctx, person, [...new Set(keys)], span);
}

/** The newest results of each of a person's series, and how many each of the longer ones has. */
export async function newestResults(ctx: Context, person: Person, most: number) {
  await finishSorting(ctx, person.userId);
  const counts = await sorted(ctx, person)
    .select(({ fn }) => ['key', fn.sum<number>('pointCount').as('points')])
    .groupBy('key')
    .orderBy('key')
    .execute();
  const long = new Map(
    counts.filter(({ points }) => points > most).map(({ key, points }) => [key, points]),
  );
  const others = counts.map(({ key }) => key).filter((key) => !long.has(key));

  const found = [await readKeys(ctx, person, [...long.keys()], { most })];
  for await (const keys of inBatches(others, KEYS_A_QUERY)) {
    const whole = sorted(ctx, person).select(COLUMNS).where('key', 'in', keys);
    found.push(await whole.orderBy('key').orderBy('date').orderBy('position').execute());
  }
  return { rows: found.flat(), counts: long };
}

/** Those of the named series that have results in the span, with its `most` newest points. */
export async function findSeries(
  ctx: Context,
  person: Person,
  keys: string[],
  span: Span,
): Promise<Series[]> {
  const choices = await readChoices(ctx, person);
  const rows = await resultsOfSeries(ctx, person, keys, span);
  return compute('series', { rows, choices, most: span.most });
}

/** The series of a study's results, each with the newest points up to that study's own. */
export async function seriesUpTo(ctx: Context, study: Study): Promise<Series[]> {
  const row = await ownStudyRow(ctx, study.userId, study.id);
  return findSeries(ctx, row, study.seriesKeys, { upTo: row, most: OVERVIEW_POINTS });
}
