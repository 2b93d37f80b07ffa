import { LongNumber, MalformedPdf, Ref, Stream, type Value } from './values';

const NEEDS_CODE = /[^!-~]|[#%()/<>[\]{}]/;
const code = (byte: string) => `#${Buffer.from(byte, 'latin1').toString('hex')}`;
const name = (text: string) =>
  `/${NEEDS_CODE.test(text) ? text.replace(new RegExp(NEEDS_CODE, 'g'), code) : text}`;

/** PDF has no exponents. */
function number(value: number): string {
  const text = String(value);
  return text.includes('e') ? value.toFixed(15) : text;
}

function string(bytes: Buffer): string {
  const text = bytes.toString('latin1');
  return /[^ -~]|[()\\]/.test(text) ? `<${bytes.toString('hex')}>` : `(${text})`;
}

/** A value in PDF syntax, which is always ASCII. */
export function serialize(value: Value): string {
  if (value === null || typeof value === 'boolean') return String(value);
  if (typeof value === 'number') return number(value);
  if (typeof value === 'string') return name(value);
  if (value instanceof LongNumber) return value.text;
  if (value instanceof Ref) return `${value.number} ${value.generation} R`;
  if (Buffer.isBuffer(value)) return string(value);
  if (Array.isArray(value)) return `[${value.map(serialize).join(' ')}]`;
  if (value instanceof Stream) throw new MalformedPdf('A stream inside another object');
  let entries = '';
  for (const [key, item] of value) entries += ` ${name(key)} ${serialize(item)}`;
  return `<<${entries.slice(1)}>>`;
}
