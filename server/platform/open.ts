import { statSync } from 'node:fs';
import { access, constants, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Bus } from './bus';
import type { Config } from './config';
import { createContext, type Context, type Services } from './context';
import { openDatabase } from './db';
import { errorCode, OperatorError } from './errors';
import { openLog } from './log';
import { randomToken } from './secrets';
import { openStore } from './store';
import { makeFolder, writeDurably } from './store/folder';

export const keysSecretFile = ({ DATA_DIR }: Config) => join(DATA_DIR, 'keys-secret');

async function prepareDataFolder({ DATA_DIR, DATABASE_URL, S3_BUCKET, memory }: Config) {
  if (memory || (DATABASE_URL && S3_BUCKET)) return;
  try {
    await makeFolder(DATA_DIR);
    await access(DATA_DIR, constants.W_OK);
  } catch (error) {
    throw new OperatorError(`DATA_DIR: Cannot write to ${DATA_DIR} (${errorCode(error)})`);
  }
}

async function loadKeysSecret(config: Config) {
  if (config.KEYS_SECRET) return config.KEYS_SECRET;
  if (config.memory) return randomToken();
  const file = keysSecretFile(config);
  // A crash during the first start may have left it empty.
  if (!statSync(file, { throwIfNoEntry: false })?.size)
    await writeDurably(file, `${randomToken()}\n`);
  return (await readFile(file, 'utf8')).trim();
}

/** Connects to the database and the file store. */
export async function openContext(
  given: Pick<Services, 'config' | 'domains' | 'now' | 'publicUrl'>,
): Promise<Context> {
  const { config } = given;
  await prepareDataFolder(config);
  const log = openLog(config);
  const bus = new Bus(log);
  const keysSecret = await loadKeysSecret(config);
  const store = await openStore(config);
  const { db, dialect } = await openDatabase(config);
  if (dialect === 'postgres') {
    const { openRelay } = await import('./db/postgres-relay');
    bus.relay = await openRelay(config, bus);
  }
  return createContext({ ...given, db, dialect, store, bus, log, keysSecret });
}

export async function closeContext({ bus, db }: Context): Promise<void> {
  await bus.relay?.close();
  await db.destroy();
}
