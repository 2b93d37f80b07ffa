import { randomUUID } from 'node:crypto';
import { MB } from '@govproc/core/limits';
import { ApiError, type Context } from '../platform';
import { invalidFields } from '../platform/errors';
import { createWorkerPool } from '../platform/workers';
import { inBatches } from './batches';
import { readListing } from './listing';
import {
  readPublication,
  withVersions,
  type Publication,
  type VersionedPublication,
} from './publication';
import type tasks from './publication.worker';

/** A smaller body is checked in less time than a worker takes to start. */
const WORKER_FROM_BYTES = MB / 2;

const workers = createWorkerPool<typeof tasks>({
  file: new URL('./publication.worker', import.meta.url),
  timeLimitMs: 120_000,
  size: 1,
});

async function publish(
  ctx: Context,
  agencyId: string,
  { procedures, synonyms, basedOn }: VersionedPublication,
) {
  // Nobody sees a version until it is listed, so these writes need not hold a transaction open.
  const { versions } = await readListing(ctx, agencyId);
  const fresh = procedures.filter(({ id, version }) => versions.get(id) !== version);
  for await (const batch of inBatches(fresh)) {
    await ctx.db
      .insertInto('procedure_versions')
      .values(
        batch
          .map(({ version, content }) => ({ version, agencyId, content }))
          // In one order, so that two publications cannot deadlock on PostgreSQL.
          .sort((a, b) => (a.version < b.version ? -1 : 1)),
      )
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  const change = {
    listing: JSON.stringify(procedures.map(({ id, version }) => [id, version])),
    ...(synonyms && { synonyms: JSON.stringify(synonyms) }),
  };
  await ctx.transaction(async ({ db }) => {
    const agency = db
      .updateTable('agencies')
      .set({ catalogVersion: randomUUID() })
      .where('id', '=', agencyId);
    const expected = basedOn === undefined ? agency : agency.where('catalogVersion', '=', basedOn);
    const { numUpdatedRows } = await expected.executeTakeFirstOrThrow();
    if (!numUpdatedRows) {
      throw new ApiError(
        409,
        'catalog_changed',
        'Somebody else has just published. Start again from their catalog',
      );
    }
    await db
      .insertInto('catalogs')
      .values({ agencyId, synonyms: '[]', ...change })
      .onConflict((conflict) => conflict.column('agencyId').doUpdateSet(change))
      .execute();
  });
}

/** Replaces an agency's catalog, all or nothing. */
export const publishCatalog = (ctx: Context, agencyId: string, publication: Publication) =>
  publish(ctx, agencyId, withVersions(agencyId, publication));

/** The same from a request's unchecked body. Returns how many procedures it published. */
export async function publishBody(
  ctx: Context,
  agencyId: string,
  body: Uint8Array,
): Promise<number> {
  const publication =
    body.length < WORKER_FROM_BYTES
      ? readPublication({ agencyId, body })
      : await workers.run('read', { agencyId, body });
  if ('problems' in publication) throw invalidFields(publication.problems);
  await publish(ctx, agencyId, publication);
  return publication.procedures.length;
}
