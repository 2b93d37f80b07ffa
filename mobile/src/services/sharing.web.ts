import { setStringAsync } from 'expo-clipboard';
import type { OutgoingFile } from './sharing';

const staged: string[] = [];

export function stageFile({ content, mime }: OutgoingFile): string {
  const uri = URL.createObjectURL(new Blob([content], { type: mime }));
  staged.push(uri);
  return uri;
}

export function clearStagedFiles(): void {
  for (const uri of staged.splice(0)) URL.revokeObjectURL(uri);
}

/** A browser saves the file instead. */
export async function shareFile(file: OutgoingFile): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: stageFile(file),
    download: file.name,
  }).click();
}

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await setStringAsync(text);
    return 'copied';
  }
  // Closing the share sheet rejects, and is no failure.
  await navigator.share({ text }).catch(() => {});
  return 'shared';
}
