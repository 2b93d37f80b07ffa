import { notFound, type Context } from '../../platform';
import { decrypt } from '../../vault';
import type { ListKey } from '../pki/types';
import { signingWorkers } from '../workers';
import { fingerprintOf, operatorAuthority } from './authorities';

async function findListKey(ctx: Context, fingerprint: string) {
  const row = await ctx.db
    .selectFrom('signing_authorities')
    .selectAll()
    .where('fingerprint', '=', fingerprint)
    .executeTakeFirst();
  const stored = row?.encryptedKeys ?? row?.encryptedListKey;
  const operator = operatorAuthority(ctx);
  const key: ListKey | undefined =
    stored && row?.agencyId
      ? JSON.parse(decrypt(ctx, stored, row.agencyId))
      : operator && fingerprintOf(operator) === fingerprint
        ? operator
        : undefined;
  if (!row || !key) throw notFound('Revocation list');
  return { key, distrustedFrom: row.distrustedFrom };
}

/** The seals of revoked documents under one root, and all that it signed once it was distrusted. */
export async function revocationList(ctx: Context, fingerprint: string): Promise<Uint8Array> {
  const { key, distrustedFrom } = await findListKey(ctx, fingerprint);
  const rows = await ctx.db
    .selectFrom('verification_codes')
    .select(['certificateSerial', 'signedAt', 'endedAt'])
    .where('authority', '=', fingerprint)
    .where((eb) =>
      eb.or([
        eb('state', '=', 'revoked'),
        ...(distrustedFrom ? [eb('signedAt', '>=', distrustedFrom)] : []),
      ]),
    )
    .execute();
  const revoked = rows.flatMap(({ certificateSerial: serial, signedAt, endedAt }) => {
    if (!serial) return [];
    return distrustedFrom && signedAt >= distrustedFrom
      ? { serial, at: distrustedFrom, reason: 'keyCompromise' as const }
      : { serial, at: endedAt ?? signedAt, reason: 'privilegeWithdrawn' as const };
  });
  return signingWorkers.run('writeRevocationList', { key, revoked });
}
