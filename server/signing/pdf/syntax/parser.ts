import { COST, type Budget } from './budget';
import { isSpace, Lexer } from './lexer';
import { isDict, Ref, Stream, type Dict, type Value } from './values';

const MAX_DEPTH = 200;

export const startsNumber = (next: string) =>
  (next >= '0' && next <= '9') || next === '-' || next === '.' || next === '+';

/** Reads PDF objects. */
export class Parser extends Lexer {
  private budget?: Budget;

  /** Charges all that it reads from now on. */
  within(budget: Budget): this {
    this.budget = budget;
    return this;
  }

  value(depth = 0): Value {
    this.budget?.spend(COST.value);
    if (!startsNumber(this.peek())) return this.operand(depth);
    const number = this.number();
    const end = this.position;
    const generation = this.integer();
    if (typeof number === 'number' && generation !== undefined && this.take('R')) {
      return new Ref(number, generation);
    }
    this.position = end;
    return number;
  }

  /** A value that is not a reference, as in a page's content. */
  operand(depth = 0): Value {
    if (depth > MAX_DEPTH) this.fail('Objects nested too deeply');
    const next = this.peek();
    if (startsNumber(next)) return this.number();
    if (next === '/') return this.name();
    if (next === '(') return this.literalString();
    if (next === '<') return this.take('<<') ? this.dict(depth) : this.hexString();
    if (this.take('[')) {
      const items: Value[] = [];
      while (!this.take(']')) items.push(this.value(depth + 1));
      return items;
    }
    const word = this.word();
    if (word === 'true' || word === 'false') return word === 'true';
    if (word === '' || word === 'endobj') this.fail('An unfinished object');
    if (word !== 'null') this.forgive('An unknown word');
    return null;
  }

  /** The `12 0 obj` that opens an object, if it comes next. */
  header(): Ref | undefined {
    const number = this.integer();
    const generation = this.integer();
    if (number === undefined || generation === undefined || !this.take('obj')) return undefined;
    return new Ref(number, generation);
  }

  /** `resolve` looks up a stream's length when that is an object of its own. */
  object(resolve = (length: Value) => length): { ref: Ref; value: Value } {
    const ref = this.header() ?? this.fail('No object');
    if (this.take('endobj')) return { ref, value: null };
    let value = this.value();
    if (isDict(value) && this.take('stream')) {
      value = new Stream(value, this.streamData(resolve(value.get('Length') ?? null)), ref);
    }
    if (!this.take('endobj')) this.forgive('An unclosed object');
    return { ref, value };
  }

  private dict(depth: number): Dict {
    this.budget?.spend(COST.dictionary);
    const entries: Dict = new Map();
    while (!this.take('>>')) {
      const key = this.operand(depth + 1);
      if (typeof key !== 'string' || this.peek() === '>') {
        this.forgive('An incomplete entry');
        continue;
      }
      if (entries.has(key)) this.forgive('A repeated key');
      entries.set(key, this.value(depth + 1));
    }
    return entries;
  }

  private streamData(length: Value): Buffer {
    const { bytes } = this;
    let start = this.position;
    while (bytes[start] === 0x20) start++;
    if (bytes[start] === 0x0d) start++;
    if (bytes[start] === 0x0a) start++;

    if (typeof length === 'number' && Number.isInteger(length) && length >= 0) {
      let after = start + length;
      while (isSpace(bytes[after])) after++;
      this.position = after + 'endstream'.length;
      if (bytes.toString('latin1', after, this.position) === 'endstream') {
        return bytes.subarray(start, start + length);
      }
    }
    this.forgive('A stream of the wrong length');
    let end = bytes.indexOf('endstream', start);
    if (end < 0) this.fail('An unfinished stream');
    this.position = end + 'endstream'.length;
    if (bytes[end - 1] === 0x0a) end--;
    if (bytes[end - 1] === 0x0d) end--;
    return bytes.subarray(start, end);
  }
}
