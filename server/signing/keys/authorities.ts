import { readFile } from 'node:fs/promises';
import {
  ApiError,
  lock,
  OperatorError,
  perServer,
  sha256,
  timestamp,
  type Context,
} from '../../platform';
import { decrypt, encrypt } from '../../vault';
import type { Authority, ListKey, SigningAgency } from '../pki/types';
import { settingsOf } from '../settings';
import { signingWorkers } from '../workers';

const operators = perServer((): { authority?: Authority } => ({}));

const rootOf = ({ chain }: Authority) => `${chain.at(-1)?.trim()}\n`;

export const fingerprintOf = (authority: Authority) => sha256(rootOf(authority));

const rootRow = (ctx: Context, authority: Authority) => ({
  fingerprint: fingerprintOf(authority),
  rootPem: rootOf(authority),
  createdAt: timestamp(ctx),
});

export const operatorAuthority = (ctx: Context) => operators(ctx).authority;

/** Its root is kept for good, so that files still verify after the operator changes authority. */
export async function adoptOperatorAuthority(ctx: Context): Promise<void> {
  const { SIGNING_CERT_FILE, SIGNING_KEY_FILE, SIGNING_KEY_PASSPHRASE } = settingsOf(ctx);
  if (!SIGNING_CERT_FILE || !SIGNING_KEY_FILE) return;
  const { loadAuthority } = await import('../pki/load-authority');
  const authority = await loadAuthority({
    certificates: await readFile(SIGNING_CERT_FILE, 'utf8'),
    privateKey: await readFile(SIGNING_KEY_FILE, 'utf8'),
    passphrase: SIGNING_KEY_PASSPHRASE,
  }).catch((error: Error) => {
    throw new OperatorError(`SIGNING_CERT_FILE, SIGNING_KEY_FILE: ${error.message}`);
  });
  await ctx.db
    .insertInto('signing_authorities')
    .values(rootRow(ctx, authority))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  operators(ctx).authority = authority;
}

async function findAuthority(ctx: Context, agencyId: string) {
  const row = await ctx.db
    .selectFrom('signing_authorities')
    .select('encryptedKeys')
    .where('agencyId', '=', agencyId)
    .where('encryptedKeys', 'is not', null)
    .executeTakeFirst();
  if (!row?.encryptedKeys) return undefined;
  return JSON.parse(decrypt(ctx, row.encryptedKeys, agencyId)) as Authority;
}

async function makeAuthority(ctx: Context, { id, name }: SigningAgency, { replace = false } = {}) {
  const authority = await signingWorkers.run('createAuthority', { id, name });
  return ctx.transaction(async (tx) => {
    await lock(tx, `signing authority ${id}`);
    const present = await findAuthority(tx, id);
    if (present && !replace) return present;
    if (present) {
      const kept: ListKey = { privateKey: present.privateKey, chain: present.chain };
      await tx.db
        .updateTable('signing_authorities')
        .set({ encryptedKeys: null, encryptedListKey: encrypt(tx, JSON.stringify(kept), id) })
        .where('fingerprint', '=', fingerprintOf(present))
        .execute();
    }
    await tx.db
      .insertInto('signing_authorities')
      .values({
        ...rootRow(tx, authority),
        agencyId: id,
        encryptedKeys: encrypt(tx, JSON.stringify(authority), id),
      })
      .execute();
    return authority;
  });
}

/** The keys that an agency signs with now, made on first use. */
export async function currentAuthority(ctx: Context, agency: SigningAgency): Promise<Authority> {
  return (
    operators(ctx).authority ?? (await findAuthority(ctx, agency.id)) ?? makeAuthority(ctx, agency)
  );
}

/** Gives an agency new keys. The old root stays trusted, and its key signs only revocation lists. */
export async function rotateAuthority(ctx: Context, agency: SigningAgency) {
  if (operators(ctx).authority) {
    const message = 'This server signs with SIGNING_CERT_FILE. Replace that authority instead.';
    throw new ApiError(409, 'operator_authority', message);
  }
  return rootRow(ctx, await makeAuthority(ctx, agency, { replace: true }));
}

/** The roots that this server has signed under, for one agency or for all. Newest first. */
export async function listAuthorities(ctx: Context, agency?: SigningAgency) {
  let query = ctx.db
    .selectFrom('signing_authorities')
    .select(['fingerprint', 'rootPem', 'agencyId', 'createdAt', 'distrustedFrom'])
    .orderBy('createdAt', 'desc');
  if (agency) {
    // An agency may want to hand out its root before anyone has signed.
    await currentAuthority(ctx, agency);
    query = query.where((eb) => eb('agencyId', '=', agency.id).or('agencyId', 'is', null));
  }
  return query.execute();
}

/** The roots to trust without asking this server about each file. */
export async function listRoots(ctx: Context, agency?: SigningAgency): Promise<string[]> {
  const authorities = await listAuthorities(ctx, agency);
  return authorities.filter(({ distrustedFrom }) => !distrustedFrom).map(({ rootPem }) => rootPem);
}
