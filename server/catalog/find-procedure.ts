import type { Procedure } from '@govproc/core/catalog';
import { MB } from '@govproc/core/limits';
import { LRUCache } from 'lru-cache';
import type { AgencyRow } from '../agencies';
import { notFound, perServer, type Context } from '../platform';

const recent = perServer(() => new LRUCache<string, Procedure>({ maxSize: 8 * MB }));

async function cached(
  ctx: Context,
  key: string,
  read: () => Promise<{ content: string } | undefined>,
) {
  const known = recent(ctx).get(key);
  if (known) return known;
  const row = await read();
  if (!row) return undefined;
  const procedure = JSON.parse(row.content) as Procedure;
  recent(ctx).set(key, procedure, { size: row.content.length });
  return procedure;
}

/** A procedure as its agency publishes it now; undefined once it is withdrawn. */
export function findProcedure(ctx: Context, agency: AgencyRow, id: string) {
  return cached(ctx, `${agency.id}/${agency.catalogVersion}/${id}`, () =>
    ctx.db
      .selectFrom('procedures')
      .innerJoin('procedure_versions', 'procedure_versions.version', 'procedures.version')
      .select('content')
      .where('procedures.agencyId', '=', agency.id)
      .where('id', '=', id)
      .executeTakeFirst(),
  );
}

/** A procedure as it was when a case was filed under it. */
export async function procedureVersion(ctx: Context, version: string): Promise<Procedure> {
  const procedure = await cached(ctx, version, () =>
    ctx.db
      .selectFrom('procedure_versions')
      .select('content')
      .where('version', '=', version)
      .executeTakeFirst(),
  );
  if (!procedure) throw notFound('Procedure');
  return procedure;
}
