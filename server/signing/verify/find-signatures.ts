import { readFields } from '../pdf/fields';
import { transformsOf } from '../pdf/restrictions';
import { Parser } from '../pdf/syntax/parser';
import type { PdfFile } from '../pdf/syntax/pdf-file';
import { readDate, unlessMalformed, type Dict, type Value } from '../pdf/syntax/values';

export interface FoundSignature {
  /** Its byte range, which tells it from the others in any revision of the file. */
  id: string;
  /** Where in the file it says that it is. */
  offset: number;
  /** Where the revision that it signed ends. */
  end: number;
  contents: Buffer;
  format: Value;
  claimedTime?: Date;
  /** Absent unless the range is the start of the file with only the signature itself left out. */
  covered?: { parts: [Buffer, Buffer]; hex: string };
}

/** Each one means hashing the file and comparing its objects again. */
export const MAX_SIGNATURES = 100;

export const signatureId = (file: PdfFile, signature: Dict) =>
  file.numbers(signature, 'ByteRange').join(' ');

function describe(file: PdfFile, signature: Dict): FoundSignature {
  const { bytes } = file;
  const range = file.numbers(signature, 'ByteRange');
  const [start, gapStart = 0, gapEnd = 0, rest = 0] = range;
  const end = gapEnd + rest;
  const stored = file.get(signature, 'Contents');
  const contents = Buffer.isBuffer(stored) ? stored : Buffer.alloc(0);

  const isInFile = range.every((offset) => Number.isInteger(offset) && offset >= 0);
  const isWhole = range.length === 4 && start === 0 && isInFile && end <= bytes.length;
  const gap = isWhole ? bytes.toString('latin1', gapStart, gapEnd) : '';
  const isTight = gap.replace(/\s/g, '').toLowerCase() === `<${contents.toString('hex')}>`;
  const parts: [Buffer, Buffer] = [bytes.subarray(0, gapStart), bytes.subarray(gapEnd, end)];
  return {
    id: signatureId(file, signature),
    offset: gapStart,
    end,
    contents,
    format: file.get(signature, 'SubFilter'),
    claimedTime: readDate(file.get(signature, 'M')),
    covered: isTight ? { parts, hex: gap.slice(1, -1) } : undefined,
  };
}

function* signaturesInBytes(file: PdfFile): Generator<Dict> {
  const { bytes } = file;
  let at = bytes.indexOf('/ByteRange');
  for (let count = 0; at >= 0 && count < MAX_SIGNATURES * 2; count++) {
    const parser = new Parser(bytes, bytes.lastIndexOf(' obj', at) + ' obj'.length);
    const object = file.dict(unlessMalformed(() => parser.within(file.budget).value()));
    const signature = object?.has('ByteRange') ? object : file.dict(object, 'V');
    // Adobe's usage rights are stored like a signature, but say nothing about the content.
    if (signature && transformsOf(file, signature, /^UR/).length === 0) yield signature;
    at = bytes.indexOf('/ByteRange', at + 1);
  }
}

/**
 * The file's signatures, oldest first. Its bytes are searched as well as its form, so a signature
 * is still found after a later revision has dropped it or damage has made the form unreadable.
 */
export function findSignatures(file: PdfFile): FoundSignature[] {
  const loose = Array.from(signaturesInBytes(file), (signature) => describe(file, signature));
  const listed = (unlessMalformed(() => readFields(file)) ?? []).flatMap(({ signature }) =>
    signature ? describe(file, signature) : [],
  );
  // One that covers nothing and that no field lists belongs to an attached or merged file.
  const all = [...loose.filter(({ covered }) => covered), ...listed];
  const distinct = new Map(all.map((one) => [one.id + one.contents.toString('hex'), one]));
  return [...distinct.values()].sort((a, b) => a.offset - b.offset);
}
