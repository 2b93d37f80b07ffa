import type { SignInSettings } from '@govproc/core/identity';
import { notFound, type Context } from '../../platform';
import { decrypt, encrypt } from '../../vault';

const labelOf = (agencyId: string) => `sign-in ${agencyId}`;

export const callbackUrl = (ctx: Context, agencyId: string) =>
  `${ctx.publicUrl()}/api/agencies/${agencyId}/sign-in-callback`;

export async function findSignIn(ctx: Context, agencyId: string) {
  const row = await ctx.db
    .selectFrom('identity_providers')
    .select('settings')
    .where('agencyId', '=', agencyId)
    .$if(!ctx.config.demo, (query) => query.where('demo', '=', 0))
    .executeTakeFirst();
  return row && (JSON.parse(decrypt(ctx, row.settings, labelOf(agencyId))) as SignInSettings);
}

export async function getSignIn(ctx: Context, agencyId: string): Promise<SignInSettings> {
  const settings = await findSignIn(ctx, agencyId);
  if (!settings) throw notFound('Government sign-in');
  return settings;
}

/** The demo's stand-in never replaces a provider that the operator has set. */
export async function saveSignIn(
  ctx: Context,
  agencyId: string,
  settings: SignInSettings,
  demo = false,
) {
  const values = {
    settings: encrypt(ctx, JSON.stringify(settings), labelOf(agencyId)),
    demo: Number(demo),
  };
  await ctx.db
    .insertInto('identity_providers')
    .values({ ...values, agencyId })
    .onConflict((conflict) =>
      conflict
        .column('agencyId')
        .doUpdateSet(values)
        .where('identity_providers.demo', '>=', values.demo),
    )
    .execute();
}

/** The confirmations that it gave stay. */
export async function removeSignIn(ctx: Context, agencyId: string): Promise<void> {
  await ctx.db.deleteFrom('identity_providers').where('agencyId', '=', agencyId).execute();
}
