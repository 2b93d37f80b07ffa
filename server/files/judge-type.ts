import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../platform';
import type { Upload } from './receive-upload';

const PROGRAM = /^(exe|elf|macho|apk|jar|class|wasm|swf|lnk|dmg|deb|rpm|crx|chm|reg)$/;
/** Readers accept a PDF whose header comes this far in, as some portals and scanners write it. */
const HEAD_BYTES = 1024;
const TAB = 9;
const CARRIAGE_RETURN = 13;
const SPACE = 32;

const isPrintable = (byte: number) => byte >= SPACE || (byte >= TAB && byte <= CARRIAGE_RETURN);

/** The type of a file by its content. The name only tells one kind of plain text from another. */
export async function judgeType({ name, bytes }: Upload): Promise<string> {
  const text = /\.csv$/i.test(name) ? 'text/csv' : 'text/plain';
  // Excel saves "Unicode text" as UTF-16, whose first bytes also begin an MPEG frame.
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return text;
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (type && !PROGRAM.test(type.ext)) return type.mime;
  const head = bytes.subarray(0, HEAD_BYTES);
  if (!type && head.includes('%PDF-')) return 'application/pdf';
  if (!type && head.every(isPrintable)) return text;
  throw new ApiError(422, 'unsupported_type', 'This kind of file is not accepted');
}
