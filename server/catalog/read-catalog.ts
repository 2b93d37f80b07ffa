import { sha256, type Context } from '../platform';
import { CachedBody } from '../platform/http/cached-body';
import { inBatches } from './batches';
import { perPublication, readListing } from './listing';

/** Versions never change, so a publication between two batches cannot mix two catalogs. */
async function assemble(ctx: Context, agencyId: string): Promise<CachedBody> {
  const listing = await readListing(ctx, agencyId);
  const versions = [...listing.versions.values()];
  const pieces = [Buffer.from('{"items":[')];
  for await (const batch of inBatches(versions)) {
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
  return new CachedBody(Buffer.concat(pieces), 'application/json; charset=utf-8', etag);
}

/** The published catalog as bytes, put together once for each publication. */
export const readCatalog = perPublication(assemble);
