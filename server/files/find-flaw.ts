import type { PdfFlaw } from '@govproc/core/cases';
import { workers } from './workers';

const END_MARKS = ['%%EOF', 'startxref'];

/** A PDF, and each revision added to it, closes with an end mark. Padding may follow; objects not. */
function isCutShort(pdf: Buffer): boolean {
  const end = Math.max(...END_MARKS.map((mark) => pdf.lastIndexOf(mark)));
  return end < 0 || /\d \d+ obj\b/.test(pdf.toString('latin1', end, end + 1024));
}

/** What would keep an agency from opening an upload. Pictures are judged as they are cleaned. */
export async function findFlaw(mime: string, bytes: Uint8Array): Promise<PdfFlaw | null> {
  if (mime !== 'application/pdf') return null;
  const pdf = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (isCutShort(pdf)) return 'cut_short';
  // Many encrypted files only restrict printing or copying, and open with no password.
  return pdf.includes('/Encrypt') && (await workers.run('isLocked', bytes)) ? 'locked' : null;
}
