export class Ref {
  constructor(
    readonly number: number,
    readonly generation = 0,
  ) {}
}

/** A number with more digits than a double keeps, so that writing it again changes nothing. */
export class LongNumber {
  constructor(readonly text: string) {}
}

export class Stream {
  constructor(
    readonly dict: Dict,
    /** As stored: still compressed and, in an encrypted file, still encrypted. */
    readonly data: Buffer,
    /** The object that it was read from, on which its encryption key depends. */
    readonly source?: Ref,
  ) {}
}

/** A PDF name is a string here, one character a byte, and a PDF string is a Buffer. */
export type Value =
  null | boolean | number | string | Buffer | LongNumber | Ref | Stream | Value[] | Dict;
export type Dict = Map<string, Value>;
export type Entries = Record<string, Value | undefined>;

/** The file breaks the PDF format in a way that cannot be read past. */
export class MalformedPdf extends Error {}

/** Reading the file would take more memory than any real document does. */
export class TooComplexPdf extends Error {}

export const isDict = (value: Value | undefined): value is Dict => value instanceof Map;

export function dict(entries: Entries = {}): Dict {
  const result: Dict = new Map();
  for (const [key, value] of Object.entries(entries)) {
    if (value !== undefined) result.set(key, value);
  }
  return result;
}

export const asBuffer = (bytes: Uint8Array) =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const utf16be = (text: string) => Buffer.from(text, 'utf16le').swap16();

export const textString = (text: string) =>
  /^[ -~]*$/.test(text) ? Buffer.from(text, 'latin1') : utf16be(`\ufeff${text}`);

/** PDFDocEncoding from 0x80 to 0xa0, where it differs from Latin-1. */
const DOC_ENCODING = '•†‡…—–ƒ⁄‹›−‰„“”‘’‚™ﬁﬂŁŒŠŸŽıłœšž\ufffd€';

const UTF_16 = new TextDecoder('utf-16be');

export function readText(value: Value): string {
  if (!Buffer.isBuffer(value)) return '';
  if (value[0] === 0xfe && value[1] === 0xff) return UTF_16.decode(value);
  if (value[0] === 0xef && value[1] === 0xbb && value[2] === 0xbf) return value.toString('utf8', 3);
  return value
    .toString('latin1')
    .replace(/[\x80-\xa0]/g, (byte) => DOC_ENCODING.charAt(byte.charCodeAt(0) - 0x80));
}

export const dateString = (time: Date) =>
  textString(`D:${time.toISOString().replace(/\D/g, '').slice(0, 14)}+00'00'`);

export function readDate(value: Value): Date | undefined {
  const parts = /^D:(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(?:([+-]\d\d)'?(\d\d)?)?/.exec(
    readText(value),
  );
  if (!parts) return undefined;
  const [, year, month, day, hour, minute, second, zoneHour = '+00', zoneMinute = '00'] = parts;
  const time = new Date(
    `${year}-${month}-${day}T${hour}:${minute}:${second}${zoneHour}:${zoneMinute}`,
  );
  return Number.isNaN(time.getTime()) ? undefined : time;
}

/** Copies a value with each string converted. A signature's own bytes are never encrypted. */
export function mapStrings(value: Value, convert: (text: Buffer) => Buffer): Value {
  const mapDict = (entries: Dict): Dict =>
    new Map(
      Array.from(entries, ([key, item]) => [
        key,
        key === 'Contents' && entries.has('ByteRange') ? item : mapStrings(item, convert),
      ]),
    );
  if (Buffer.isBuffer(value)) return convert(value);
  if (Array.isArray(value)) return value.map((item) => mapStrings(item, convert));
  if (value instanceof Stream) return new Stream(mapDict(value.dict), value.data, value.source);
  return isDict(value) ? mapDict(value) : value;
}

/** What `read` gives, or undefined if it meets malformed PDF. */
export function unlessMalformed<Result>(read: () => Result): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof MalformedPdf) return undefined;
    throw error;
  }
}
