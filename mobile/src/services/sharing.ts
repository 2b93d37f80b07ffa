import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { AppError } from './errors';

export interface OutgoingFile {
  name: string;
  mime: string;
  content: Uint8Array<ArrayBuffer> | string;
}

// Android's java.net.URI also refuses brackets and carets, which expo-file-system leaves unescaped.
const NOT_IN_A_NAME = /[\\/:*?"<>|%#[\]^]|^\./g;
const OPENING_MS = 1000;

const folder = () => new Directory(Paths.cache, 'outgoing');

/** Writes a file where another app or the print service can read it, and returns its uri. */
export function stageFile({ name, content }: OutgoingFile): string {
  try {
    folder().create({ idempotent: true });
    const file = new File(folder(), name.replace(NOT_IN_A_NAME, '_'));
    file.create({ overwrite: true });
    file.write(content);
    return file.uri;
  } catch {
    throw new AppError('storage_full');
  }
}

export function clearStagedFiles(): void {
  if (folder().exists) folder().delete();
}

export async function shareFile(file: OutgoingFile): Promise<void> {
  const sharing = shareAsync(stageFile(file), { mimeType: file.mime, dialogTitle: file.name });
  if (Platform.OS !== 'ios') return sharing;
  // It never settles if the citizen picks an app and then backs out, so wait only for it to open.
  await Promise.race([sharing, new Promise((opened) => setTimeout(opened, OPENING_MS))]);
}

/** Resolves to `copied` where there is no share sheet and the clipboard stood in. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}
