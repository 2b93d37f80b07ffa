import type { Agency, AgencyInput } from '@govproc/core/agencies';
import type { FastifyRequest } from 'fastify';
import { notFound, type Context } from '../platform';
import type { AgencyRow } from './tables';

export function presentAgency(ctx: Context, request: FastifyRequest, row: AgencyRow): Agency {
  // Unless it is set, the server's address is whichever one this caller reached it by.
  const ownBase = `${ctx.config.PUBLIC_URL ?? `${request.protocol}://${request.host}`}/api`;
  return {
    ...row,
    apiBase: row.apiBase ?? ownBase,
    logoUrl: row.logoVersion && `${ownBase}/agencies/${row.id}/logo?v=${row.logoVersion}`,
    active: row.active === 1,
  };
}

export const findAgency = (ctx: Context, id: string): Promise<AgencyRow | undefined> =>
  ctx.db.selectFrom('agencies').selectAll().where('id', '=', id).executeTakeFirst();

export async function getAgency(ctx: Context, id: string): Promise<AgencyRow> {
  const row = await findAgency(ctx, id);
  if (!row) throw notFound('Agency');
  return row;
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
  const first = { privacyNotice: input.privacyNotice ?? '', helpContact: input.helpContact ?? '' };
  return ctx.db
    .insertInto('agencies')
    .values({ ...values, ...first, id, demo: Number(demo), catalogVersion: '' })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .returningAll()
    .executeTakeFirstOrThrow();
}
