import type { Budget } from './budget';
import { Parser } from './parser';
import { isDict, MalformedPdf, Stream, unlessMalformed, type Dict, type Ref } from './values';

export interface ScannedObject {
  ref: Ref;
  offset: number;
  isContainer: boolean;
}

// Each failure may have read to the end of the file.
const MAX_FAILURES = 50;

/** Finds the objects and the trailer by reading the whole file, as readers do to repair one. */
export function scanObjects({ bytes, budget }: { bytes: Buffer; budget: Budget }) {
  const text = bytes.toString('latin1');
  const opening = /(?<!\d)\d{1,9}\s{1,9}\d{1,5}\s{0,9}obj|trailer(?=\s{0,9}<<)/g;
  const objects: ScannedObject[] = [];
  const trailer: Dict = new Map();
  const addToTrailer = (entries: Dict) => entries.forEach((item, key) => trailer.set(key, item));
  let catalog: Ref | undefined;
  let failures = 0;

  const readAt = (offset: number) => {
    const parser = new Parser(bytes, offset).within(budget);
    if (parser.take('trailer')) {
      const entries = parser.value();
      if (isDict(entries)) addToTrailer(entries);
      return parser.position;
    }
    const { ref, value } = parser.object();
    const streamType = value instanceof Stream && value.dict.get('Type');
    objects.push({ ref, offset, isContainer: streamType === 'ObjStm' });
    if (value instanceof Stream && streamType === 'XRef') addToTrailer(value.dict);
    if (isDict(value) && value.get('Type') === 'Catalog') catalog = ref;
    return parser.position;
  };

  for (let match = opening.exec(text); match; match = opening.exec(text)) {
    const { index } = match;
    const end = unlessMalformed(() => readAt(index));
    if (end !== undefined) opening.lastIndex = end;
    else if (++failures > MAX_FAILURES) throw new MalformedPdf('Too many broken objects');
  }
  if (catalog && !trailer.has('Root')) trailer.set('Root', catalog);
  return { objects, trailer };
}
