import type { PictureType } from '@govproc/core/cases';
import { Directory, File, Paths } from 'expo-file-system';
import { AppError } from './errors';

/** A file in the app's own folder. It has an id and no path, since iOS moves that folder. */
export interface LocalFile {
  id: string;
  name: string;
  mime: string;
  sizeBytes: number;
  /** For a picture that the phone could not convert: the server does, as it is uploaded. */
  convertTo?: PictureType;
}

const folder = () => new Directory(Paths.document, 'files');
const kept = (id: string) => new File(folder(), id);

/** The size and first bytes of a file that a picker returned. */
export async function peekFile(uri: string, length: number) {
  const file = new File(uri);
  if (file.size === 0) return { sizeBytes: 0, head: new Uint8Array() };
  const handle = file.open();
  try {
    return { sizeBytes: file.size, head: handle.readBytes(Math.min(length, file.size)) };
  } finally {
    handle.close();
  }
}

/** Copies a picked file out of the cache, which the system may empty at any time. */
export async function keepFile(id: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  new File(uri).copy(kept(id));
}

/** Deletes a picker's temporary copy, which may still hold a photo's location. */
export function releaseFile(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

export async function fileUri({ id }: LocalFile): Promise<string> {
  if (!kept(id).exists) throw new AppError('file_lost');
  return kept(id).uri;
}

export async function appendFile(form: FormData, file: LocalFile): Promise<void> {
  // React Native streams a part from its uri, and percent-encodes the name.
  const part = { uri: await fileUri(file), name: file.name, type: file.mime };
  form.append('file', part as unknown as Blob);
}

export async function keptFileIds(): Promise<string[]> {
  return folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : [];
}

export async function removeFile(id: string): Promise<void> {
  if (kept(id).exists) kept(id).delete();
}
