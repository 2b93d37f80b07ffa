import { Budget, COST } from './budget';
import type { Encryption } from './encryption';
import { decodeFilter } from './filters';
import { Parser } from './parser';
import { isDict, LongNumber, MalformedPdf, mapStrings, Ref, Stream } from './values';
import type { Dict, Value } from './values';
import type { Locations, Section } from './xref';

interface Container {
  data: Buffer;
  strict: boolean;
  members: Map<number, { offset: number; index: number }>;
}

const MAX_INDIRECTION = 32;

/** A PDF's objects, each read when first asked for. `openPdf` makes one. */
export class PdfFile {
  readonly locations: Locations = new Map();
  readonly budget = new Budget();
  sections: Section[] = [];
  trailer: Dict = new Map();
  encryption?: Encryption;
  /** True when the file's own cross-references were wrong, and `locations` corrects them. */
  repaired = false;

  private readonly objects = new Map<number, Value>();
  private readonly containers = new Map<number, Container>();
  private depth = 0;

  constructor(
    readonly bytes: Buffer,
    /** Where `%PDF-` is. */
    readonly base: number,
    readonly strictFrom: number,
  ) {}

  get catalog(): Dict {
    const catalog = this.dict(this.trailer, 'Root');
    if (!catalog) throw new MalformedPdf('No catalog');
    return catalog;
  }

  /** Follows references, and then each of `keys` in turn. Null when there is nothing there. */
  get(from: Value | undefined, ...keys: string[]): Value {
    let value = this.resolve(from);
    for (const key of keys) {
      const entries = value instanceof Stream ? value.dict : value;
      value = isDict(entries) ? this.resolve(entries.get(key)) : null;
    }
    return value;
  }

  dict(from: Value | undefined, ...keys: string[]): Dict | undefined {
    const value = this.get(from, ...keys);
    return isDict(value) ? value : undefined;
  }

  array(from: Value | undefined, ...keys: string[]): Value[] {
    const value = this.get(from, ...keys);
    return Array.isArray(value) ? value : [];
  }

  number(from: Value | undefined, ...keys: string[]): number | undefined {
    const value = this.get(from, ...keys);
    return typeof value === 'number' && Number.isFinite(value) ? value : undefined;
  }

  numbers(from: Value | undefined, ...keys: string[]): number[] {
    return this.array(from, ...keys).map((item) => this.number(item) ?? 0);
  }

  decrypt({ data, source }: Stream): Buffer {
    return source && this.encryption ? this.encryption.decryptStream(data, source) : data;
  }

  decode(stream: Stream): Buffer {
    const parameters = [this.get(stream, 'DecodeParms')].flat();
    let data = this.decrypt(stream);
    for (const [index, filter] of [this.get(stream, 'Filter') ?? []].flat().entries()) {
      data = decodeFilter(data, String(this.get(filter)), this.dict(parameters[index]));
      this.budget.spend(data.length);
    }
    return data;
  }

  /** The object stream with this number. */
  container(number: number): Container {
    const known = this.containers.get(number);
    if (known) return known;
    const stream = this.object(number);
    const location = this.locations.get(number);
    if (!(stream instanceof Stream) || !location || !('offset' in location)) {
      throw new MalformedPdf(`Object stream ${number} is missing`);
    }
    const data = this.decode(stream);
    const strict = location.offset >= this.strictFrom;
    const parser = new Parser(data, 0, strict);
    const first = this.number(stream, 'First') ?? 0;
    const count = this.number(stream, 'N') ?? 0;
    this.budget.spend(Math.max(count, 0) * COST.entry);
    const members: Container['members'] = new Map();
    for (let index = 0; index < count; index++) {
      const member = parser.integer() ?? parser.fail('A short object stream');
      if (members.has(member)) parser.forgive('An object stored twice');
      members.set(member, { offset: first + (parser.integer() ?? 0), index });
    }
    const container = { data, strict, members };
    this.containers.set(number, container);
    return container;
  }

  private resolve(start: Value | undefined): Value {
    let value = start ?? null;
    for (let hops = 0; value instanceof Ref; hops++) {
      value = hops < MAX_INDIRECTION ? this.object(value.number) : null;
    }
    return value instanceof LongNumber ? Number(value.text) : value;
  }

  private object(number: number): Value {
    const known = this.objects.get(number);
    if (known !== undefined) return known;
    if (this.depth > MAX_INDIRECTION) throw new MalformedPdf(`Object ${number} needs itself`);
    let value: Value = null;
    this.depth++;
    try {
      value = this.read(number);
    } catch (error) {
      // Readers treat a broken object as an absent one.
      if (!(error instanceof MalformedPdf)) throw error;
    } finally {
      this.depth--;
    }
    this.objects.set(number, value);
    return value;
  }

  private read(number: number): Value {
    const location = this.locations.get(number);
    if (!location) return null;
    if ('container' in location) {
      const { data, members, strict } = this.container(location.container);
      const member = members.get(number);
      return member ? new Parser(data, member.offset, strict).within(this.budget).value() : null;
    }
    const parser = new Parser(this.bytes, location.offset).within(this.budget);
    const { ref, value } = parser.object((length) => this.get(length));
    const { encryption } = this;
    return encryption ? mapStrings(value, (text) => encryption.decryptString(text, ref)) : value;
  }
}
