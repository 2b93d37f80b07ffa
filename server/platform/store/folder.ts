import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from '.';
import { errorCode, notFound } from '../errors';
import { outage } from './outage';

async function syncFolder(path: string) {
  // Windows cannot open a folder, and journals its entries anyway.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Writes a private file that survives a power cut once this resolves. */
export async function writeDurably(path: string, content: Uint8Array | string): Promise<void> {
  const created = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(path, content, { mode: 0o600, flush: true });
  await syncFolder(dirname(path));
  if (created) await syncFolder(dirname(created));
}

function missingOrOutage(error: unknown): never {
  if (errorCode(error) === 'ENOENT') throw notFound('File');
  outage(error);
}

export function folderStore(root: string): FileStore {
  const pathOf = (key: string) => join(root, key.slice(0, 2), key);
  return {
    put: (key, bytes) => writeDurably(pathOf(key), bytes).catch(outage),
    open: async (key) => (await open(pathOf(key)).catch(missingOrOutage)).createReadStream(),
    read: (key) => readFile(pathOf(key)).catch(missingOrOutage),
    delete: (key) => rm(pathOf(key), { force: true }).catch(outage),
  };
}
