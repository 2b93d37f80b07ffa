import { createHash } from 'node:crypto';
import type { Revision } from './syntax/revision';
import { dict, LongNumber, type Entries, type Ref } from './syntax/values';

/** Room for four offsets, which are known only once the revision is written. */
const RANGE_WIDTH = 36;

/** Adds a signature dictionary that keeps `size` bytes free for the signature itself. */
export function reserveSignature(revision: Revision, size: number, entries: Entries): Ref {
  return revision.add(
    dict({
      Type: 'Sig',
      Filter: 'Adobe.PPKLite',
      SubFilter: 'ETSI.CAdES.detached',
      ByteRange: [new LongNumber('0'.repeat(RANGE_WIDTH))],
      Contents: Buffer.alloc(size),
      ...entries,
    }),
  );
}

/** How a signature fills the `width` characters between its angle brackets. */
export const signatureHex = (signature: Buffer, width: number) =>
  signature.toString('hex').padEnd(width, '0');

/** Appends the revision, and signs every byte of the result but the signature's own. */
export async function embedSignature(
  revision: Revision,
  reserved: Ref,
  sign: (sha256: Buffer) => Promise<Buffer>,
): Promise<{ pdf: Buffer; sha256: string }> {
  const { bytes: tail, starts } = revision.write();
  const original = revision.file.bytes;
  const rangeAt = tail.indexOf('[', starts.get(reserved.number)) + 1;
  const gapStart = tail.indexOf('<', rangeAt);
  const gapEnd = tail.indexOf('>', gapStart) + 1;
  const range = [0, original.length + gapStart, original.length + gapEnd, tail.length - gapEnd];
  tail.write(`${range.join(' ')}]`.padEnd(RANGE_WIDTH + 1), rangeAt, 'latin1');

  // The signed digest and the file's own hash differ only from the gap on.
  const hash = createHash('sha256').update(original).update(tail.subarray(0, gapStart));
  const signature = await sign(hash.copy().update(tail.subarray(gapEnd)).digest());
  const width = gapEnd - gapStart - 2;
  if (signature.length * 2 > width) throw new Error('The signature outgrew the room kept for it.');
  tail.write(signatureHex(signature, width), gapStart + 1, 'latin1');
  return {
    pdf: Buffer.concat([original, tail]),
    sha256: hash.update(tail.subarray(gapStart)).digest('hex'),
  };
}
