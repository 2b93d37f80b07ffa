import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { ANALYTES } from '@govproc/core/analytes';
import { buildSeries } from '@govproc/core/series';
import { type Overview, OVERVIEW_POINTS, type Series } from '@govproc/core/studies';
import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';
import { type Context, notFound, sha256, type Tables, takingTurns } from '../platform';
import { version as release } from '../platform/package-root';
import { allStudies } from './find-studies';
import { lockProfile, readProfile } from './profile';

type ViewName = 'overview' | 'all' | `series ${string}`;
type View = [name: ViewName, body: unknown];

/** A release may recognise more tests, so it never serves the views that another one made. */
const RULES = sha256(release + JSON.stringify(ANALYTES)).slice(0, 16);
const ROWS_AT_ONCE = 200;

const inTurn = takingTurns();

function dashboardViews(studyCount: number, all: Series[]): View[] {
  const overview: Overview = {
    studyCount,
    series: all.map((series) => ({ ...series, points: series.points.slice(-OVERVIEW_POINTS) })),
  };
  return [['overview', overview], ...all.map((series): View => [`series ${series.key}`, series])];
}

async function findView(ctx: Context, userId: string, name: ViewName) {
  const row = await ctx.db
    .selectFrom('health_views')
    .select('gzip')
    .where('userId', '=', userId)
    .where('name', '=', name)
    .where('rules', '=', RULES)
    .executeTakeFirst();
  return row?.gzip;
}

async function buildView(ctx: Context, userId: string, wanted: ViewName) {
  const { version, choices } = await readProfile(ctx, userId);
  const studies = await allStudies(ctx, userId);
  const series = buildSeries(studies, choices);
  const views: View[] =
    wanted === 'all' ? [['all', { items: series }]] : dashboardViews(studies.length, series);
  if (!views.some(([name]) => name === wanted)) return undefined;

  const rows: Tables['health_views'][] = [];
  for (const [name, body] of views) {
    const bytes = await promisify(gzip)(JSON.stringify(body));
    rows.push({ userId, name, rules: RULES, gzip: bytes.toString('base64') });
  }
  await ctx.transaction(async (tx) => {
    await lockProfile(tx, userId);
    // After a change in the meantime, these views may still answer this request but no later one.
    if (version === 0 || (await readProfile(tx, userId)).version !== version) return;
    for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
      await tx.db
        .insertInto('health_views')
        .values(rows.slice(start, start + ROWS_AT_ONCE))
        .onConflict((conflict) =>
          conflict
            .columns(['userId', 'name'])
            .doUpdateSet(({ ref }) => ({ rules: RULES, gzip: ref('excluded.gzip') })),
        )
        .execute();
    }
  });
  return rows.find(({ name }) => name === wanted)?.gzip;
}

/**
 * Sends a reply that is built on the first read after a change and then stored, so that opening
 * the dashboard or a chart reads one row however many studies there are.
 */
export async function sendView(ctx: Context, reply: FastifyReply, userId: string, name: ViewName) {
  const view =
    (await findView(ctx, userId, name)) ??
    (await inTurn(
      userId,
      async () => (await findView(ctx, userId, name)) ?? buildView(ctx, userId, name),
    ));
  if (view === undefined) throw notFound('Series');

  const bytes = Buffer.from(view, 'base64');
  reply.type('application/json; charset=utf-8').header('vary', 'Accept-Encoding');
  return new Negotiator(reply.request).encoding(['gzip'])
    ? reply.header('content-encoding', 'gzip').send(bytes)
    : reply.send(await promisify(gunzip)(bytes));
}
