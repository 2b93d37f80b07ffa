import type { AgencyRow } from '../agencies';
import { perServer, type Context } from '../platform';
import { CachedBody } from '../platform/http/cached-body';

const bodies = perServer(() => new Map<string, { version: string; body: Promise<CachedBody> }>());

async function assemble({ db }: Context, agencyId: string) {
  const rows = await db
    .selectFrom('procedures')
    .innerJoin('procedure_versions', 'procedure_versions.version', 'procedures.version')
    .select('content')
    .where('procedures.agencyId', '=', agencyId)
    .orderBy('position')
    .execute();
  const catalog = await db
    .selectFrom('catalogs')
    .select('synonyms')
    .where('agencyId', '=', agencyId)
    .executeTakeFirst();
  const items = rows.map(({ content }) => content).join(',');
  const json = `{"items":[${items}],"synonyms":${catalog?.synonyms ?? '[]'}}`;
  return new CachedBody(Buffer.from(json), 'application/json; charset=utf-8');
}

/** The published catalog as bytes, put together once for each publication. */
export function readCatalog(ctx: Context, { id, catalogVersion }: AgencyRow): Promise<CachedBody> {
  const cache = bodies(ctx);
  const cached = cache.get(id);
  if (cached?.version === catalogVersion) return cached.body;
  const body = assemble(ctx, id);
  cache.set(id, { version: catalogVersion, body });
  body.catch(() => cache.delete(id));
  return body;
}
