import { randomBytes } from 'node:crypto';
import type { PdfFile } from './pdf-file';
import { serialize } from './serialize';
import { dict, isDict, MalformedPdf, mapStrings, Ref, Stream } from './values';
import type { Dict, Value } from './values';
import { xrefStream, xrefTable } from './write-xref';
import type { Locations } from './xref';

/** ISO 32000-1, annex C. */
const MAX_OBJECT_NUMBER = 8_388_607;

/** Changes to a PDF, to be appended to it so that none of its bytes is touched. */
export class Revision {
  private readonly objects = new Map<number, { ref: Ref; value: Value }>();
  private size = 1;

  /** Whether it lists every object itself, so that no reader consults the older sections. */
  private readonly standsAlone: boolean;

  constructor(
    readonly file: PdfFile,
    { isFirstSignature = false } = {},
  ) {
    const declared = file.number(file.trailer, 'Size') ?? 1;
    if (Number.isInteger(declared) && declared < MAX_OBJECT_NUMBER) this.size = declared;
    for (const number of file.locations.keys()) this.size = Math.max(this.size, number + 1);
    if (this.size > MAX_OBJECT_NUMBER) throw new MalformedPdf('An object number is too high');
    const isIrregular =
      declared !== this.size || file.sections.some((section) => section.isIrregular);
    // Validators reach earlier signatures through the older sections, so those then stay linked.
    this.standsAlone = file.repaired || (isIrregular && isFirstSignature);
  }

  add(value: Value): Ref {
    const ref = new Ref(this.size++);
    this.replace(ref, value);
    return ref;
  }

  replace(ref: Ref, value: Value) {
    this.objects.set(ref.number, { ref, value });
  }

  has = ({ number }: Ref) => this.objects.has(number);

  /** This revision's copy of a dictionary object, to be changed in place. */
  edit(ref: Value | undefined): Dict {
    const current = this.current(ref);
    if (!(ref instanceof Ref) || !isDict(current)) throw new MalformedPdf('An object is missing');
    if (this.objects.has(ref.number)) return current;
    const copy = new Map(current);
    this.replace(ref, copy);
    return copy;
  }

  /** Like `edit`, for an entry of the catalog, which is made if absent. */
  editCatalogEntry(key: string): Dict {
    const root = this.file.trailer.get('Root');
    const entry = this.file.dict(this.current(root))?.get(key);
    if (entry instanceof Ref && isDict(this.current(entry))) return this.edit(entry);
    if (isDict(entry) && entry !== this.file.catalog.get(key)) return entry;
    const copy: Dict = new Map(isDict(entry) ? entry : []);
    this.edit(root).set(key, isDict(entry) ? copy : this.add(copy));
    return copy;
  }

  /** Adds to an array of an edited dictionary, where that array is stored. */
  append(owner: Dict, key: string, items: Value[]) {
    const entry = owner.get(key);
    const current = this.current(entry);
    if (!Array.isArray(current)) owner.set(key, items);
    else if (entry instanceof Ref) this.replace(entry, [...current, ...items]);
    else owner.set(key, [...current, ...items]);
  }

  /** The bytes to append, and where in them each object starts. */
  write(): { bytes: Buffer; starts: Map<number, number> } {
    const { file } = this;
    const origin = file.bytes.length - file.base;
    const locations: Locations = this.standsAlone ? this.earlierLocations() : new Map();
    const starts = new Map<number, number>();
    const chunks: Buffer[] = [];
    let length = 0;
    const put = (...parts: (string | Buffer)[]) => {
      for (const part of parts) {
        chunks.push(typeof part === 'string' ? Buffer.from(part, 'latin1') : part);
        length += part.length;
      }
    };
    const open = ({ number, generation }: Ref) => {
      starts.set(number, length);
      locations.set(number, { offset: origin + length, generation });
      put(`${number} ${generation} obj\n`);
    };

    put('\n');
    for (const { ref, value } of this.objects.values()) {
      open(ref);
      put(...objectBody(this.encrypted(value, ref)));
    }
    const xrefOffset = origin + length;
    // Some readers reject a table that follows a stream, and PDF/A-1 forbids the streams.
    const needsStream =
      file.sections[0]?.form === 'stream' ||
      [...locations.values()].some((location) => location && 'container' in location);
    if (needsStream) {
      open(new Ref(this.size));
      put(...objectBody(xrefStream(locations, this.trailer(this.size + 1))));
    } else {
      put(xrefTable(locations, this.trailer(this.size)));
    }
    put(`startxref\n${xrefOffset}\n%%EOF\n`);
    return { bytes: Buffer.concat(chunks), starts };
  }

  /** The file with this revision appended. */
  apply(): Buffer {
    return Buffer.concat([this.file.bytes, this.write().bytes]);
  }

  /** A value as this revision leaves it. */
  current(value: Value | undefined): Value {
    const edited = value instanceof Ref ? this.objects.get(value.number) : undefined;
    return edited ? edited.value : this.file.get(value);
  }

  private earlierLocations(): Locations {
    const { locations, base } = this.file;
    const all: Locations = new Map([[0, null]]);
    for (let number = 1; number < this.size; number++) {
      const at = locations.get(number) ?? null;
      all.set(number, at && 'offset' in at ? { ...at, offset: at.offset - base } : at);
    }
    return all;
  }

  private encrypted(value: Value, ref: Ref): Value {
    const { encryption } = this.file;
    if (!encryption) return value;
    const hidden = mapStrings(value, (text) => encryption.encryptString(text, ref));
    if (!(hidden instanceof Stream)) return hidden;
    return new Stream(hidden.dict, encryption.encryptStream(hidden.data, ref));
  }

  private trailer(size: number): Dict {
    const { file } = this;
    const [previous] = this.standsAlone ? [] : file.sections;
    const version = randomBytes(16);
    // The encryption key depends on the first identifier, even on its absence.
    const identity =
      file.get(file.array(file.trailer, 'ID')[0]) ?? (file.encryption ? Buffer.alloc(0) : version);
    return dict({
      Size: size,
      Root: file.trailer.get('Root'),
      Info: file.dict(file.trailer, 'Info') && file.trailer.get('Info'),
      Encrypt: file.encryption && file.trailer.get('Encrypt'),
      ID: [identity, version],
      Prev: previous && previous.offset - file.base,
    });
  }
}

function objectBody(value: Value): (string | Buffer)[] {
  if (!(value instanceof Stream)) return [`${serialize(value)}\nendobj\n`];
  const entries = new Map(value.dict).set('Length', value.data.length);
  return [`${serialize(entries)}\nstream\n`, value.data, '\nendstream\nendobj\n'];
}
