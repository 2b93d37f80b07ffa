import { createStore, del, get, keys, set } from 'idb-keyval';
import { AppError } from './errors';
import type { LocalFile } from './file-store';

const files = createStore('govproc-files-v1', 'files');
const uris = new Map<string, string>();

const blobAt = async (uri: string) => (await fetch(uri)).blob();

async function keptBlob({ id, mime }: LocalFile): Promise<Blob> {
  const bytes = await get<ArrayBuffer>(id, files);
  if (!bytes) throw new AppError('file_lost');
  return new Blob([bytes], { type: mime });
}

export async function peekFile(uri: string, length: number) {
  const blob = await blobAt(uri);
  return { sizeBytes: blob.size, head: new Uint8Array(await blob.slice(0, length).arrayBuffer()) };
}

export async function keepFile(id: string, uri: string): Promise<void> {
  // The bytes themselves: a picked Blob may only point at the user's own file.
  await set(id, await (await blobAt(uri)).arrayBuffer(), files);
}

export const releaseFile = (uri: string): void => URL.revokeObjectURL(uri);

export async function fileUri(file: LocalFile): Promise<string> {
  const uri = uris.get(file.id) ?? URL.createObjectURL(await keptBlob(file));
  uris.set(file.id, uri);
  return uri;
}

export async function appendFile(form: FormData, file: LocalFile): Promise<void> {
  form.append('file', await keptBlob(file), file.name);
}

export const keptFileIds = (): Promise<string[]> => keys<string>(files);

export function removeFile(id: string): Promise<void> {
  releaseFile(uris.get(id) ?? '');
  uris.delete(id);
  return del(id, files);
}
