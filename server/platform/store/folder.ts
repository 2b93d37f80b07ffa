import { closeSync, existsSync, fsync, openSync } from 'node:fs';
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { takingTurns } from '@govproc/core/turns';
import type { FileStore } from '.';
import { errorCode, notFound } from '../errors';
import { outage } from './outage';

async function syncFolder(path: string) {
  // Windows cannot open a folder, and journals its entries anyway.
  if (process.platform === 'win32') return;
  // It was just written to, so opening it costs less than handing that to another thread.
  const folder = openSync(path, 'r');
  await promisify(fsync)(folder).finally(() => closeSync(folder));
}

/** Makes a private folder, and any above it, that survive a power cut once this resolves. */
export async function makeFolder(path: string): Promise<void> {
  const folder = resolve(path);
  const highest = await mkdir(folder, { recursive: true, mode: 0o700 });
  for (let made = folder; highest && made.length >= highest.length; made = dirname(made))
    await syncFolder(dirname(made));
}

/** Writes a private file, in a folder that exists, that survives a power cut once this resolves. */
export async function writeDurably(path: string, content: Uint8Array | string): Promise<void> {
  await writeFile(path, content, { mode: 0o600, flush: true });
  await syncFolder(dirname(path));
}

function missingOrOutage(error: unknown): never {
  if (errorCode(error) === 'ENOENT') throw notFound('File');
  outage(error);
}

export function folderStore(root: string): FileStore {
  const folderOf = (key: string) => join(root, key.slice(0, 2));
  const pathOf = (key: string) => join(folderOf(key), key);
  // A folder that exists may be another upload's, which has yet to sync it.
  const inTurn = takingTurns();
  const durable = new Set<string>();

  async function put(key: string, bytes: Uint8Array) {
    const folder = folderOf(key);
    if (!durable.has(folder)) await inTurn(root, () => makeFolder(folder));
    durable.add(folder);
    await writeDurably(pathOf(key), bytes);
  }

  async function remove(key: string) {
    await rm(pathOf(key), { force: true });
    // A power cut must not bring back a file that no record knows of.
    if (existsSync(folderOf(key))) await syncFolder(folderOf(key));
  }

  return {
    put: (key, bytes) =>
      put(key, bytes).catch((error: unknown) => {
        durable.clear();
        outage(error);
      }),
    open: async (key) => (await open(pathOf(key)).catch(missingOrOutage)).createReadStream(),
    read: (key) => readFile(pathOf(key)).catch(missingOrOutage),
    delete: (key) => remove(key).catch(outage),
  };
}
