import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, dirname, join, parse } from 'node:path';
import type { ProcedureContent } from '@govproc/core/catalog';
import { besideCatalog, filesOf, LOCAL_FILE, localPath, withFileKeys } from '../catalog/cli';
import type { CatalogStatus } from '../catalog/cli';
import { sha256 } from '../platform/secrets';
import type { Client } from './client';

type Kept = CatalogStatus['files'];

const keysIn = (procedures: ProcedureContent[]) =>
  new Set(procedures.flatMap(filesOf).map(({ fileKey }) => fileKey));

const replacing = (keys: Map<string, string>) => (procedure: ProcedureContent) =>
  withFileKeys(procedure, (fileKey) => keys.get(fileKey) ?? fileKey);

/** Saves the procedures' files in `NAME-files` beside the export, and names them there instead. */
export async function saveFiles(
  server: Client,
  items: ProcedureContent[],
  kept: Kept,
  path: string,
) {
  const folder = `${parse(path).name}-files`;
  const used = keysIn(items);
  const keys = new Map<string, string>();
  for (const { fileKey, name, sha256: hash } of kept.filter(({ fileKey }) => used.has(fileKey))) {
    // A folder for each content keeps namesakes apart, and overwrites nothing that differs.
    const safeName = basename(name)
      .replace(/[^\p{L}\p{N}._ -]|^\./gu, '_')
      .slice(-100);
    const local = `${folder}/${hash.slice(0, 8)}/${safeName}`;
    const target = join(dirname(path), local);
    await mkdir(dirname(target), { recursive: true });
    await writeFile(target, await server.download(`/office/files/${fileKey}`));
    keys.set(fileKey, LOCAL_FILE + local);
  }
  return items.map(replacing(keys));
}

/** Gives a local file the key that the server already keeps the same content under. */
export async function keyKnownFiles(
  procedures: ProcedureContent[],
  published: ProcedureContent[],
  kept: Kept,
  path: string,
): Promise<ProcedureContent[]> {
  const hashes = new Map<string, string>();
  for (const key of keysIn(procedures)) {
    const local = localPath(key);
    if (local) hashes.set(key, sha256(await readFile(besideCatalog(path, local))));
  }
  if (hashes.size === 0) return procedures;
  const before = new Map(published.map((procedure) => [procedure.id, keysIn([procedure])]));
  return procedures.map((procedure) =>
    withFileKeys(procedure, (key) => {
      const same = kept.filter((file) => file.sha256 === hashes.get(key));
      const own = same.find(({ fileKey }) => before.get(procedure.id)?.has(fileKey));
      return (own ?? same[0])?.fileKey ?? key;
    }),
  );
}

export async function uploadFiles(server: Client, items: ProcedureContent[], path: string) {
  const keys = new Map<string, string>();
  for (const key of keysIn(items)) {
    const local = localPath(key);
    if (!local) continue;
    const sent = await server.upload<{ fileKey: string }>(
      '/office/files',
      besideCatalog(path, local),
    );
    keys.set(key, sent.fileKey);
  }
  return items.map(replacing(keys));
}
