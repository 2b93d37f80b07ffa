import { LongNumber, MalformedPdf } from './values';

const REGULAR = 0;
const SPACE = 1;
const DELIMITER = 2;
const KINDS = new Uint8Array(256);
for (const byte of Buffer.from('\0\t\n\f\r ')) KINDS[byte] = SPACE;
for (const byte of Buffer.from('()<>[]{}/%')) KINDS[byte] = DELIMITER;

const ESCAPES: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };
const EXACT_DIGITS = 15;
/** Up to this length, joining characters is quicker than a call into Node's decoder. */
const SHORT_WORD = 10;

export const isSpace = (byte: number | undefined) => byte !== undefined && KINDS[byte] === SPACE;

/** Reads the tokens of PDF syntax (ISO 32000, 7.2 and 7.3). */
export class Lexer {
  constructor(
    readonly bytes: Buffer,
    public position = 0,
    /** Refuses the slips that PDF readers forgive, since each forgives them in its own way. */
    readonly strict = false,
  ) {}

  /** Moves past spaces and comments. Gives the next character, or '' at the end. */
  peek(): string {
    let inComment = false;
    for (; ; this.position++) {
      const byte = this.bytes[this.position];
      if (byte === undefined) return '';
      if (byte === 0x25) inComment = true;
      else if (byte === 0x0a || byte === 0x0d) inComment = false;
      else if (!inComment && KINDS[byte] !== SPACE) return String.fromCharCode(byte);
    }
  }

  /** Moves past `text` if it comes next. */
  take(text: string): boolean {
    this.peek();
    for (let index = 0; index < text.length; index++) {
      if (this.bytes[this.position + index] !== text.charCodeAt(index)) return false;
    }
    this.position += text.length;
    return true;
  }

  /** The characters up to the next space or delimiter. */
  word(): string {
    const { bytes, position: start } = this;
    while (KINDS[bytes[this.position] ?? 0] === REGULAR) this.position++;
    if (this.position - start > SHORT_WORD) return bytes.toString('latin1', start, this.position);
    let word = '';
    for (let at = start; at < this.position; at++) word += String.fromCharCode(bytes[at] ?? 0);
    return word;
  }

  /** An unsigned whole number, if one comes next. */
  integer(): number | undefined {
    this.peek();
    const start = this.position;
    const value = this.digits(0);
    return this.position > start ? value : undefined;
  }

  fail(problem: string): never {
    throw new MalformedPdf(`${problem} at byte ${this.position}`);
  }

  forgive(problem: string) {
    if (this.strict) this.fail(problem);
  }

  protected number(): number | LongNumber {
    const start = this.position;
    const negative = this.bytes[start] === 0x2d;
    if (negative || this.bytes[start] === 0x2b) this.position++;
    let value = this.digits(0);
    if (this.bytes[this.position] === 0x2e) {
      const point = ++this.position;
      value = this.digits(value) / 10 ** (this.position - point);
    }
    if (KINDS[this.bytes[this.position] ?? 0] === REGULAR) this.forgive('A malformed number');
    if (this.position - start <= EXACT_DIGITS) return negative ? -value : value;
    return new LongNumber(this.bytes.toString('latin1', start, this.position));
  }

  protected name(): string {
    this.position++;
    const name = this.word();
    if (!name.includes('#')) return name;
    return name.replace(/#([\da-f]{2})/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    );
  }

  protected hexString(): Buffer {
    const end = this.bytes.indexOf(0x3e, this.position);
    if (end < 0) this.fail('An unfinished string');
    const hex = this.bytes.toString('latin1', this.position + 1, end).replace(/[^\da-f]/gi, '');
    this.position = end + 1;
    return Buffer.from(hex.length % 2 ? `${hex}0` : hex, 'hex');
  }

  protected literalString(): Buffer {
    const start = ++this.position;
    let escaped = false;
    for (let depth = 1; depth > 0; this.position++) {
      const byte = this.bytes[this.position] ?? this.fail('An unfinished string');
      if (byte === 0x28) depth++;
      else if (byte === 0x29) depth--;
      else if (byte === 0x5c) {
        escaped = true;
        this.position++;
      }
    }
    const raw = this.bytes.subarray(start, this.position - 1);
    if (!escaped) return raw;
    const text = raw
      .toString('latin1')
      .replace(/\\(?:([0-7]{1,3})|\r\n?|\n|(.))/gs, (_, octal?: string, other: string = '') =>
        octal ? String.fromCharCode(parseInt(octal, 8) & 0xff) : (ESCAPES[other] ?? other),
      );
    return Buffer.from(text, 'latin1');
  }

  private digits(value: number): number {
    for (; ; this.position++) {
      const digit = (this.bytes[this.position] ?? 0) - 0x30;
      if (digit < 0 || digit > 9) return value;
      value = value * 10 + digit;
    }
  }
}
