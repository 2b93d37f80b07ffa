import { remembered } from '@govproc/core/remembered';

/**
 * Writes ASN.1 DER. A signature needs a certificate, a revocation list and two signed messages,
 * and building those with an ASN.1 object library takes longer than all the rest of signing.
 */
export function tagged(tag: number, ...parts: Uint8Array[]): Buffer {
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  const lengthBytes = digitsOf(length, 256);
  const header = length < 0x80 ? [tag, length] : [tag, 0x80 | lengthBytes.length, ...lengthBytes];
  return Buffer.concat([Buffer.from(header), ...parts]);
}

function digitsOf(value: number, radix: number): number[] {
  return value < radix ? [value] : [...digitsOf(Math.floor(value / radix), radix), value % radix];
}

export const TRUE = tagged(0x01, Buffer.of(0xff));
export const NULL = tagged(0x05);

export const sequence = (...parts: Uint8Array[]) => tagged(0x30, ...parts);
export const sorted = (parts: Uint8Array[]) => parts.toSorted(Buffer.compare);
export const set = (...parts: Uint8Array[]) => tagged(0x31, ...sorted(parts));
/** A constructed value under the context tag `[number]`. */
export const context = (number: number, ...parts: Uint8Array[]) => tagged(0xa0 | number, ...parts);
export const octets = (bytes: Uint8Array) => tagged(0x04, bytes);
export const bits = (bytes: Uint8Array, unused = 0) => tagged(0x03, Buffer.of(unused), bytes);
export const utf8 = (text: string) => tagged(0x0c, Buffer.from(text));

/** A number that is not negative; as bytes, it must have no leading zero. */
export function integer(value: number | Uint8Array): Buffer {
  const bytes = typeof value === 'number' ? Buffer.from(digitsOf(value, 256)) : value;
  return tagged(0x02, Buffer.alloc((bytes[0] ?? 0) >= 0x80 ? 1 : 0), bytes);
}

function encodeOid(dotted: string): Buffer {
  const [first = 0, second = 0, ...rest] = dotted.split('.').map(Number);
  const bytes = [first * 40 + second, ...rest].flatMap((arc) =>
    digitsOf(arc, 128).map((digit, index, all) => (index < all.length - 1 ? digit | 0x80 : digit)),
  );
  return tagged(0x06, Buffer.from(bytes));
}

export const oid = remembered(100, encodeOid, String);

const timeDigits = (time: Date) => `${time.toISOString().replace(/\D/g, '').slice(0, 14)}Z`;

export const generalizedTime = (time: Date) => tagged(0x18, Buffer.from(timeDigits(time)));

/** RFC 5280 writes years before 2050 with two digits. */
export const x509Time = (time: Date) =>
  time.getUTCFullYear() < 2050
    ? tagged(0x17, Buffer.from(timeDigits(time).slice(2)))
    : generalizedTime(time);
