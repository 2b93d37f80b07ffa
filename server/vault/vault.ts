import { createCipheriv, createDecipheriv, randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { lock, OperatorError, perServer, randomToken, type Context } from '../platform';

declare module '../platform/db' {
  interface Tables {
    /**
     * One row: the key behind `encrypt`, itself encrypted under `KEYS_SECRET`. The signing
     * domain's first migration creates it.
     */
    signing_vault: { salt: string; encryptedKey: string };
  }
}

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const FORMAT = 'v1';

const vaults = perServer((): { key: Buffer } => ({ key: Buffer.alloc(0) }));

/** The secret may be a phrase that someone chose, so guessing it is made slow. */
const stretch = (secret: string, salt: string) =>
  promisify<string, string, number, Buffer>(scrypt)(secret, salt, KEY_BYTES);

function encryptWith(key: Buffer, plain: Buffer, label: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(label));
  const body = Buffer.concat([cipher.update(plain), cipher.final()]);
  const parts = [nonce, cipher.getAuthTag(), body].map((part) => part.toString('base64'));
  return [FORMAT, ...parts].join('.');
}

function decryptWith(key: Buffer, encrypted: string, label: string) {
  const [, nonce = '', tag = '', body = ''] = encrypted.split('.');
  const cipher = createDecipheriv(CIPHER, key, Buffer.from(nonce, 'base64'), { authTagLength: 16 })
    .setAAD(Buffer.from(label))
    .setAuthTag(Buffer.from(tag, 'base64'));
  return Buffer.concat([cipher.update(body, 'base64'), cipher.final()]);
}

async function wrap(key: Buffer, secret: string) {
  const salt = randomToken();
  return { salt, encryptedKey: encryptWith(await stretch(secret, salt), key, 'vault') };
}

async function unwrap({ salt, encryptedKey }: Awaited<ReturnType<typeof wrap>>, secret: string) {
  const outer = await stretch(secret, salt);
  try {
    return decryptWith(outer, encryptedKey, 'vault');
  } catch {
    return undefined;
  }
}

const findVault = (ctx: Context) =>
  ctx.db.selectFrom('signing_vault').selectAll().executeTakeFirst();

/**
 * Made at the first start, so that two processes with different secrets cannot both run. Returns
 * its key, unless another process came first.
 */
async function createVault(ctx: Context) {
  const key = randomBytes(KEY_BYTES);
  const wrapped = await wrap(key, ctx.keysSecret);
  return ctx.transaction(async (tx) => {
    await lock(tx, 'signing vault');
    if (await findVault(tx)) return undefined;
    await tx.db.insertInto('signing_vault').values(wrapped).execute();
    return key;
  });
}

async function readKey(ctx: Context): Promise<Buffer> {
  const stored = await findVault(ctx);
  if (!stored) return (await createVault(ctx)) ?? readKey(ctx);
  const current = await unwrap(stored, ctx.keysSecret);
  if (current) return current;

  const { KEYS_SECRET_PREVIOUS } = ctx.config;
  const key = KEYS_SECRET_PREVIOUS && (await unwrap(stored, KEYS_SECRET_PREVIOUS));
  if (!key) {
    throw new OperatorError(
      'KEYS_SECRET: It does not open the signing keys in this database. Use the secret that the server first started with (if none was set, the file keys-secret in DATA_DIR).',
    );
  }
  const rewrapped = await wrap(key, ctx.keysSecret);
  await ctx.db.updateTable('signing_vault').set(rewrapped).execute();
  return key;
}

/** Throws unless the server's secret, or the previous one, opens the vault. */
export async function openVault(ctx: Context): Promise<void> {
  vaults(ctx).key = await readKey(ctx);
}

/** The text opens only under the same `label`, so it cannot be moved to another row. */
export const encrypt = (ctx: Context, text: string, label: string) =>
  encryptWith(vaults(ctx).key, Buffer.from(text), label);

export const decrypt = (ctx: Context, encrypted: string, label: string) =>
  decryptWith(vaults(ctx).key, encrypted, label).toString();
