import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { ANALYTES } from '@govproc/core/analytes';
import { buildOneSeries, buildSeries, type Choices, type StudyResults } from '@govproc/core/series';
import { type Overview, OVERVIEW_POINTS } from '@govproc/core/studies';
import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';
import { type Context, notFound, sha256, takingTurns } from '../platform';
import { version as release } from '../platform/package-root';
import { allStudies } from './find-studies';
import { lockProfile, readProfile } from './profile';

type ViewName = 'overview' | 'all' | `series ${string}`;

/** A release may recognise more tests, so it never serves the views that another one made. */
const RULES = sha256(release + JSON.stringify(ANALYTES)).slice(0, 16);

const inTurn = takingTurns();

function bodyOf(name: ViewName, studies: StudyResults[], choices: Choices) {
  if (name === 'all') return { items: buildSeries(studies, choices) };
  if (name !== 'overview') return buildOneSeries(studies, choices, name.replace('series ', ''));
  return {
    studyCount: studies.length,
    series: buildSeries(studies, choices, OVERVIEW_POINTS),
  } satisfies Overview;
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

async function buildView(ctx: Context, userId: string, name: ViewName) {
  const { version, choices } = await readProfile(ctx, userId);
  const body = bodyOf(name, await allStudies(ctx, userId), choices);
  if (!body) return undefined;

  const bytes = await promisify(gzip)(JSON.stringify(body));
  const view = { rules: RULES, gzip: bytes.toString('base64') };
  await ctx.transaction(async (tx) => {
    await lockProfile(tx, userId);
    // After a change in the meantime, this view may still answer this request but no later one.
    if (version === 0 || (await readProfile(tx, userId)).version !== version) return;
    await tx.db
      .insertInto('health_views')
      .values({ userId, name, ...view })
      .onConflict((conflict) => conflict.columns(['userId', 'name']).doUpdateSet(view))
      .execute();
  });
  return view.gzip;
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
