import type { Agency, AgencyInput } from '@govproc/core/agencies';
import type { Context } from '../platform';
import type { AgencyRow } from './tables';

export function presentAgency(row: AgencyRow, origin: string): Agency {
  const ownBase = `${origin}/api`;
  return {
    ...row,
    apiBase: row.apiBase ?? ownBase,
    logoUrl: row.logoVersion && `${ownBase}/agencies/${row.id}/logo?v=${row.logoVersion}`,
    active: row.active === 1,
  };
}

export async function listAgencies(ctx: Context): Promise<AgencyRow[]> {
  const rows = await ctx.db
    .selectFrom('agencies')
    .selectAll()
    .$if(!ctx.config.demo, (query) => query.where('demo', '=', 0))
    .execute();
  return rows.sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

export function saveAgency(ctx: Context, id: string, input: AgencyInput, demo = false) {
  const values = { ...input, apiBase: input.apiBase ?? null, active: Number(input.active ?? true) };
  // Saved on a real server, what began as a demo agency becomes the operator's own.
  const changes = ctx.config.demo ? values : { ...values, demo: 0 };
  return ctx.db
    .insertInto('agencies')
    .values({ ...values, id, demo: Number(demo), logoVersion: null, catalogVersion: '' })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .returningAll()
    .executeTakeFirstOrThrow();
}
