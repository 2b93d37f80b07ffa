import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { HISTORY_POINTS, OVERVIEW_POINTS } from '@govproc/core/studies';
import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';
import { type Context, notFound, perServer, takingTurns } from '../platform';
import { newestResults, resultsOfSeries } from './find-series';
import { allStudyRows, studiesAbout } from './find-studies';
import { notesOf } from './notes';
import { lockProfile, type Person, readChoices, readProfile } from './profile';
import { RULES } from './rules';
import { compute } from './workers';

type ViewName = 'overview' | 'all' | 'trends' | `series ${string}`;

const turns = perServer(takingTurns);

const storedName = ({ patientId }: Person, name: ViewName) => JSON.stringify([patientId, name]);

async function render(ctx: Context, person: Person, name: ViewName, version: number) {
  const choices = await readChoices(ctx, person);
  if (name === 'all')
    return compute('listView', { choices, rows: await allStudyRows(ctx, person) });
  if (name === 'trends') {
    const { rows } = await newestResults(ctx, person, HISTORY_POINTS);
    return compute('trendsView', { choices, rows });
  }
  if (name !== 'overview') {
    const key = name.replace('series ', '');
    return compute('seriesView', { choices, key, rows: await resultsOfSeries(ctx, person, [key]) });
  }
  const { studyCount } = await studiesAbout(ctx, person)
    .select(({ fn }) => fn.countAll<number>().as('studyCount'))
    .executeTakeFirstOrThrow();
  const notes = await notesOf(ctx, person);
  return compute('overviewView', {
    version,
    studyCount,
    notes,
    choices,
    ...(await newestResults(ctx, person, OVERVIEW_POINTS)),
  });
}

async function findView(ctx: Context, person: Person, name: ViewName) {
  const row = await ctx.db
    .selectFrom('health_views')
    .select('gzip')
    .where('userId', '=', person.userId)
    .where('name', '=', storedName(person, name))
    .where('rules', '=', RULES)
    .executeTakeFirst();
  return row?.gzip;
}

async function buildView(ctx: Context, person: Person, name: ViewName) {
  const { userId } = person;
  const { version } = await readProfile(ctx, userId);
  const gzip = await render(ctx, person, name, version);
  if (gzip === undefined) return undefined;

  const view = { rules: RULES, gzip };
  await ctx.transaction(async (tx) => {
    await lockProfile(tx, userId);
    // After a change in the meantime, this view may still answer this request but no later one.
    if (version === 0 || (await readProfile(tx, userId)).version !== version) return;
    await tx.db
      .insertInto('health_views')
      .values({ userId, name: storedName(person, name), ...view })
      .onConflict((conflict) => conflict.columns(['userId', 'name']).doUpdateSet(view))
      .execute();
  });
  return gzip;
}

/**
 * Sends a reply that is built on the first read after a change and then stored, so that opening
 * the dashboard or a chart reads one row however many studies there are.
 */
export async function sendView(ctx: Context, reply: FastifyReply, person: Person, name: ViewName) {
  const view =
    (await findView(ctx, person, name)) ??
    (await turns(ctx)(
      person.userId,
      async () => (await findView(ctx, person, name)) ?? buildView(ctx, person, name),
    ));
  if (view === undefined) throw notFound('Series');

  const bytes = Buffer.from(view, 'base64');
  reply.type('application/json; charset=utf-8').header('vary', 'Accept-Encoding');
  return new Negotiator(reply.request).encoding(['gzip'])
    ? reply.header('content-encoding', 'gzip').send(bytes)
    : reply.send(await promisify(gunzip)(bytes));
}
