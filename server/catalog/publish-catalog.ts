import { randomUUID } from 'node:crypto';
import { MB } from '@govproc/core/limits';
import { ApiError, inBatches, type Context } from '../platform';
import { invalidFields } from '../platform/errors';
import { createWorkerPool } from '../platform/workers';
import { checkFiles, keepFiles } from './keep-files';
import { PROCEDURES_AT_ONCE, readListing } from './listing';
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
  memoryMB: 2048,
  size: 2,
});

type Fresh = { version: string; at: number }[];

/** The procedures that differ from what is published. */
async function freshVersions(ctx: Context, agencyId: string, listing: string): Promise<Fresh> {
  const { versions } = await readListing(ctx, agencyId);
  return (JSON.parse(listing) as [string, string][]).flatMap(([id, version], at) =>
    versions.get(id) === version ? [] : { version, at },
  );
}

/** Nobody sees a version until it is listed, so these writes need not hold a transaction open. */
async function storeVersions(
  ctx: Context,
  agencyId: string,
  fresh: Fresh,
  { contents, starts }: VersionedPublication,
) {
  const text = new TextDecoder();
  for await (const batch of inBatches(fresh, PROCEDURES_AT_ONCE)) {
    const rows = batch.map(({ version, at }) => ({
      version,
      agencyId,
      content: text.decode(contents.subarray(starts[at], starts[at + 1])),
    }));
    await ctx.db
      .insertInto('procedure_versions')
      // In one order, so that two publications cannot deadlock on PostgreSQL.
      .values(rows.sort((a, b) => (a.version < b.version ? -1 : 1)))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

async function publish(ctx: Context, agencyId: string, publication: VersionedPublication) {
  const { listing, synonyms, basedOn, withFiles } = publication;
  const fresh = await freshVersions(ctx, agencyId, listing);
  const fileKeys: string[] = [];
  for (const { at } of fresh) {
    const procedure = withFiles.get(at);
    if (procedure) fileKeys.push(...(await checkFiles(ctx, agencyId, procedure, at)));
  }
  await storeVersions(ctx, agencyId, fresh, publication);
  const change = { listing, ...(synonyms && { synonyms: JSON.stringify(synonyms) }) };
  await ctx.transaction(async (tx) => {
    const { db } = tx;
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
    await keepFiles(tx, agencyId, fileKeys);
  });
}

/** Replaces an agency's catalog, all or nothing. */
export const publishCatalog = (ctx: Context, agencyId: string, publication: Publication) =>
  publish(ctx, agencyId, withVersions(agencyId, publication));

/** The same from a request's unchecked body. Says how many it published, and which keys it left out. */
export async function publishBody(ctx: Context, agencyId: string, body: Uint8Array) {
  const publication =
    body.length < WORKER_FROM_BYTES
      ? readPublication({ agencyId, body })
      : await workers.run('read', { agencyId, body });
  if ('problems' in publication) throw invalidFields(publication.problems);
  await publish(ctx, agencyId, publication);
  const { starts, ignored } = publication;
  return { count: starts.length, ...(ignored.length > 0 && { ignored }) };
}
