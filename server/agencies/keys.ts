import { notFound, randomCode, randomToken, sha256, timestamp, type Context } from '../platform';

/** Only the key's hash is stored, so this is the one time that it can be shown. */
export async function issueKey(ctx: Context, agencyId: string, label: string, demoKey?: string) {
  const key = demoKey ?? `gpk_${randomToken()}`;
  const issued = { id: randomCode(10), label, createdAt: timestamp(ctx), revokedAt: null };
  await ctx.db
    .insertInto('agency_keys')
    .values({ ...issued, agencyId, hash: sha256(key), demo: demoKey ? 1 : 0 })
    .onConflict((conflict) => conflict.column('hash').doUpdateSet({ revokedAt: null }))
    .execute();
  return { ...issued, key };
}

export function findAgencyByKey(ctx: Context, key: string) {
  return ctx.db
    .selectFrom('agency_keys')
    .innerJoin('agencies', 'agencies.id', 'agency_keys.agencyId')
    .selectAll('agencies')
    .select('agency_keys.id as keyId')
    .where('agency_keys.hash', '=', sha256(key))
    .where('agency_keys.revokedAt', 'is', null)
    .$if(!ctx.config.demo, (query) => query.where('agency_keys.demo', '=', 0))
    .executeTakeFirst();
}

export function listKeys(ctx: Context, agencyId: string) {
  return ctx.db
    .selectFrom('agency_keys')
    .select(['id', 'label', 'createdAt', 'revokedAt'])
    .where('agencyId', '=', agencyId)
    .orderBy('createdAt')
    .execute();
}

export async function revokeKey(ctx: Context, agencyId: string, id: string): Promise<void> {
  const { numUpdatedRows } = await ctx.db
    .updateTable('agency_keys')
    .set(({ fn, val }) => ({ revokedAt: fn.coalesce('revokedAt', val(timestamp(ctx))) }))
    .where('agencyId', '=', agencyId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!numUpdatedRows) throw notFound('Key');
}
