import { type OutgoingFile, shareFile, stageFile } from './sharing';

/** Opens the browser's own viewer, which prints. Where pop-ups are blocked, saves the file. */
export async function printPdf(file: OutgoingFile): Promise<void> {
  if (!window.open(stageFile(file))) await shareFile(file);
}
