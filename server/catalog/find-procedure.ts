import type { Procedure } from '@govproc/core/catalog';
import { MB } from '@govproc/core/limits';
import { LRUCache } from 'lru-cache';
import type { AgencyRow } from '../agencies';
import { notFound, perServer, type Context } from '../platform';
import { perPublication, readListing } from './listing';

const recent = perServer(() => new LRUCache<string, Procedure>({ maxSize: 8 * MB }));
const listingOf = perPublication(readListing);

/** A procedure as its agency publishes it now; undefined once it is withdrawn. */
export async function findProcedure(ctx: Context, agency: AgencyRow, id: string) {
  const version = (await listingOf(ctx, agency)).versions.get(id);
  return version === undefined ? undefined : procedureVersion(ctx, version);
}

/** A procedure as it was when a case was filed under it. */
export async function procedureVersion(ctx: Context, version: string): Promise<Procedure> {
  const known = recent(ctx).get(version);
  if (known) return known;
  const row = await ctx.db
    .selectFrom('procedure_versions')
    .select('content')
    .where('version', '=', version)
    .executeTakeFirst();
  if (!row) throw notFound('Procedure');
  const procedure = JSON.parse(row.content) as Procedure;
  recent(ctx).set(version, procedure, { size: row.content.length });
  return procedure;
}
