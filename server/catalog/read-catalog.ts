import { inBatches, sha256, type Context } from '../platform';
import { CachedBody } from './cached-body';
import { perPublication, PROCEDURES_AT_ONCE, readListing } from './listing';

async function join(pieces: Buffer[]) {
  const whole = Buffer.alloc(pieces.reduce((sum, { length }) => sum + length, 0));
  let filled = 0;
  for await (const batch of inBatches(pieces, 5)) {
    for (const piece of batch) filled += piece.copy(whole, filled);
  }
  return whole;
}

/** Versions never change, so a publication between two batches cannot mix two catalogs. */
async function assemble(ctx: Context, agencyId: string): Promise<CachedBody> {
  const listing = await readListing(ctx, agencyId);
  const versions = [...listing.versions.values()];
  const pieces = [Buffer.from('{"items":[')];
  for await (const batch of inBatches(versions, PROCEDURES_AT_ONCE)) {
    const rows = await ctx.db
      .selectFrom('procedure_versions')
      .select(['version', 'content'])
      .where('version', 'in', batch)
      .execute();
    const contents = new Map(rows.map(({ version, content }) => [version, content]));
    const items = batch.map((version) => contents.get(version)).join(',');
    pieces.push(Buffer.from(pieces.length > 1 ? `,${items}` : items));
  }
  pieces.push(Buffer.from(`],"synonyms":${listing.synonyms}}`));
  const etag = sha256(versions.join() + listing.synonyms).slice(0, 32);
  return new CachedBody(await join(pieces), 'application/json; charset=utf-8', etag);
}

/** The published catalog as bytes, put together once for each publication. */
export const readCatalog = perPublication(assemble);
