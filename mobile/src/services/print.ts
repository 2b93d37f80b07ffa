import { printAsync } from 'expo-print';
import { type OutgoingFile, stageFile } from './sharing';

export async function printPdf(file: OutgoingFile): Promise<void> {
  try {
    await printAsync({ uri: stageFile(file) });
  } catch (error) {
    // iOS rejects when its print dialog is closed without printing, which is no failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
