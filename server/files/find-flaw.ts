import { setImmediate as nextTurn } from 'node:timers/promises';
import type { PdfFlaw } from '@govproc/core/cases';
import { MB } from '@govproc/core/limits';
import { workers } from './workers';

const END_MARKS = ['%%EOF', 'startxref'];

/** The last place of any of the marks, or -1. A megabyte at a time, so that others get their turn. */
async function findLast(pdf: Buffer, marks: string[]) {
  for (let start = pdf.length - (pdf.length % MB); start >= 0; start -= MB) {
    const places = marks.map((mark) =>
      pdf.subarray(start, start + MB + mark.length).lastIndexOf(mark),
    );
    if (Math.max(...places) >= 0) return start + Math.max(...places);
    if (start > 0) await nextTurn();
  }
  return -1;
}

/** A PDF, and each revision added to it, closes with an end mark. Padding may follow; objects not. */
async function isCutShort(pdf: Buffer) {
  const end = await findLast(pdf, END_MARKS);
  return end < 0 || /\d \d+ obj\b/.test(pdf.toString('latin1', end, end + 1024));
}

/** What would keep an agency from opening an upload. Pictures are judged as they are cleaned. */
export async function findFlaw(mime: string, bytes: Uint8Array): Promise<PdfFlaw | null> {
  if (mime !== 'application/pdf') return null;
  const pdf = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (await isCutShort(pdf)) return 'cut_short';
  // Many encrypted files only restrict printing or copying, and open with no password.
  const isEncrypted = (await findLast(pdf, ['/Encrypt'])) >= 0;
  return isEncrypted && (await workers.run('isLocked', bytes)) ? 'locked' : null;
}
