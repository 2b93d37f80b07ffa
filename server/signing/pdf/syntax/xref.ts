import { COST, type Budget } from './budget';
import { Parser } from './parser';
import { isDict, MalformedPdf, Stream, type Dict, type Value } from './values';

/** Where an object is: at a byte of the file, inside an object stream, or (null) deleted. */
export type Location =
  { offset: number; generation: number } | { container: number; index: number };
export type Locations = Map<number, Location | null>;

/** One cross-reference table or stream. */
export interface Section {
  offset: number;
  form: 'table' | 'stream';
  locations: Locations;
  trailer: Dict;
  /** Readable, but of a kind that strict validators refuse. */
  isIrregular: boolean;
}

const LAST_GENERATION = 65535;
const ENTRY_BYTES = 20;

const integers = (value: Value | undefined) =>
  Array.isArray(value) ? value.filter((item) => typeof item === 'number') : undefined;

type Add = (number: number, location: Location | null) => void;

function readTable(parser: Parser, base: number, add: Add) {
  let isIrregular = false;
  while (!parser.take('trailer')) {
    let first = parser.integer() ?? parser.fail('A broken cross-reference table');
    const count = parser.integer() ?? 0;
    for (let index = 0; index < count; index++) {
      const previousEnd = parser.position;
      const offset = parser.integer() ?? parser.fail('A short cross-reference table');
      const generation = parser.integer() ?? 0;
      const used = parser.take('n');
      if (!used && !parser.take('f')) parser.fail('A broken cross-reference entry');
      // Some scanners number the table from 1 although it opens with the entry of object 0.
      const opensList = index === 0 && !used && generation === LAST_GENERATION;
      if (first === 1 && opensList && count > 1) {
        first = 0;
        isIrregular = true;
      }
      isIrregular ||=
        generation > LAST_GENERATION ||
        (index > 0 && parser.position - previousEnd !== ENTRY_BYTES);
      add(first + index, used && offset > 0 ? { offset: base + offset, generation } : null);
    }
  }
  if (isIrregular) parser.forgive('An irregular cross-reference table');
  const trailer = parser.value();
  return isDict(trailer) ? { trailer, isIrregular } : parser.fail('No trailer');
}

function readRows(entries: Dict, rows: Buffer, base: number, add: Add) {
  const [typeWidth = 0, placeWidth = 0, detailWidth = 0] = integers(entries.get('W')) ?? [];
  const runs = integers(entries.get('Index') ?? [0, entries.get('Size') ?? 0]) ?? [];
  let position = 0;
  const field = (width: number) => {
    if (position + width > rows.length) throw new MalformedPdf('A short cross-reference stream');
    let value = 0;
    for (let left = width; left > 0; left--) value = value * 256 + (rows[position++] ?? 0);
    return value;
  };
  for (let run = 0; run < runs.length; run += 2) {
    const [first = 0, count = 0] = runs.slice(run, run + 2);
    for (let number = first; number < first + count; number++) {
      const type = typeWidth ? field(typeWidth) : 1;
      const place = field(placeWidth);
      const detail = field(detailWidth);
      if (type === 1 && place > 0) add(number, { offset: base + place, generation: detail });
      else add(number, type === 2 ? { container: place, index: detail } : null);
    }
  }
}

interface ChainOptions {
  /** Where `%PDF-` is. Offsets count from there. */
  base: number;
  /** Sections from this byte on are read strictly. */
  strictFrom: number;
  decode: (stream: Stream) => Buffer;
  budget: Budget;
}

/** The file's cross-reference sections, newest first. */
export function readSections(bytes: Buffer, options: ChainOptions): Section[] {
  const { base, strictFrom, decode, budget } = options;
  const readSection = (offset: number): Section => {
    const parser = new Parser(bytes, offset, offset >= strictFrom).within(budget);
    const locations: Locations = new Map();
    const add: Add = (number, location) => {
      budget.spend(COST.entry);
      if (number > 0 && locations.has(number)) parser.forgive('An object listed twice');
      locations.set(number, location);
    };
    parser.peek();
    const start = parser.position;
    if (parser.take('xref')) {
      return { offset: start, form: 'table', locations, ...readTable(parser, base, add) };
    }
    const { value } = parser.object();
    if (!(value instanceof Stream) || value.dict.get('Type') !== 'XRef') {
      return parser.fail('No cross-reference section');
    }
    readRows(value.dict, decode(value), base, add);
    return { offset: start, form: 'stream', locations, trailer: value.dict, isIrregular: false };
  };

  const pointer = bytes.lastIndexOf('startxref');
  let next: Value | undefined =
    pointer < 0 ? undefined : new Parser(bytes, pointer + 'startxref'.length).integer();
  const sections: Section[] = [];
  const seen = new Set<number>();
  while (typeof next === 'number' && next > 0) {
    if (seen.has(next)) throw new MalformedPdf('The cross-reference sections form a loop');
    seen.add(next);
    const section = readSection(base + next);
    const hybrid = section.trailer.get('XRefStm');
    if (typeof hybrid === 'number') {
      section.isIrregular = true;
      for (const [number, location] of readSection(base + hybrid).locations) {
        // Readers disagree on whether a table that lists an object as deleted has the last word.
        const isSettled = section.offset >= strictFrom && section.locations.has(number);
        if (!isSettled && !section.locations.get(number)) section.locations.set(number, location);
      }
    }
    // Acrobat deletes objects in a way that pyHanko allows only in a file's first section.
    const deletes = [...section.locations].some(([number, location]) => number > 0 && !location);
    section.isIrregular ||= deletes && section.trailer.has('Prev');
    sections.push(section);
    next = section.trailer.get('Prev');
    if (next !== undefined && typeof next !== 'number') throw new MalformedPdf('A broken trailer');
  }
  return sections;
}
