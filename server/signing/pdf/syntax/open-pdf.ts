import { openEncryption } from './encryption';
import { Parser } from './parser';
import { PdfFile } from './pdf-file';
import { scanObjects } from './scan-objects';
import { asBuffer, isDict, MalformedPdf, unlessMalformed, type Value } from './values';
import { readSections } from './xref';

export class NotAPdf extends MalformedPdf {}

const HEADER_WINDOW = 1024;
const ENCRYPTION_DEPTH = 3;

/** A file that was cut short may open and yet lack pages or its latest changes. */
export function isCutShort(bytes: Buffer): boolean {
  const end = Math.max(bytes.lastIndexOf('startxref'), bytes.lastIndexOf('%%EOF'));
  return end < 0 || /\d\s\d+\sobj/.test(bytes.toString('latin1', end, end + 1024));
}

function inlined(file: PdfFile, from: Value, depth: number): Value {
  const value = file.get(from);
  if (!isDict(value) || depth === 0) return value;
  return new Map(Array.from(value, ([key, item]) => [key, inlined(file, item, depth - 1)]));
}

async function unlock(file: PdfFile) {
  const settings = file.dict(file.trailer, 'Encrypt');
  if (!settings) return;
  const id = file.get(file.array(file.trailer, 'ID')[0]);
  file.encryption = await openEncryption(
    inlined(file, settings, ENCRYPTION_DEPTH),
    Buffer.isBuffer(id) ? id : Buffer.alloc(0),
  );
}

/** Looks for the objects that are not where the cross-references say. */
function correctOffsets(file: PdfFile) {
  const misplaced = new Set<number>();
  const parser = new Parser(file.bytes);
  file.locations.forEach((location, number) => {
    if (!location || !('offset' in location)) return;
    parser.position = location.offset;
    const found = parser.header();
    if (found?.number !== number || found.generation !== location.generation) misplaced.add(number);
  });
  if (misplaced.size === 0) return;
  file.repaired = true;
  for (const number of misplaced) file.locations.set(number, null);
  for (const { ref, offset } of scanObjects(file).objects) {
    if (!misplaced.has(ref.number)) continue;
    file.locations.set(ref.number, { offset, generation: ref.generation });
  }
}

async function byCrossReferences(file: PdfFile): Promise<PdfFile | undefined> {
  const { bytes, base, strictFrom, budget } = file;
  const decode = file.decode.bind(file);
  file.sections =
    unlessMalformed(() => readSections(bytes, { base, strictFrom, decode, budget })) ?? [];
  const [newest] = file.sections;
  if (!newest) return undefined;
  file.trailer = newest.trailer;
  for (const section of file.sections.toReversed()) {
    section.locations.forEach((location, number) => file.locations.set(number, location));
  }
  correctOffsets(file);
  await unlock(file);
  return file.dict(file.trailer, 'Root', 'Pages') && file;
}

async function byScanning(file: PdfFile): Promise<PdfFile> {
  const { objects, trailer } = scanObjects(file);
  const newest = new Map(objects.map((object) => [object.ref.number, object]));
  for (const [number, { ref, offset }] of newest) {
    file.locations.set(number, { offset, generation: ref.generation });
  }
  file.trailer = trailer;
  file.repaired = true;
  await unlock(file);

  for (const object of objects) {
    const container = object.ref.number;
    if (!object.isContainer || newest.get(container) !== object) continue;
    unlessMalformed(() => file.container(container))?.members.forEach(({ index }, number) => {
      const replacedLater = (newest.get(number)?.offset ?? 0) >= object.offset;
      if (!replacedLater) file.locations.set(number, { container, index });
    });
  }
  return file;
}

/**
 * Opens a PDF, repairing its cross-references in memory if need be. Nothing is forgiven in the
 * cross-references and object streams from byte `strictFrom` on.
 */
export async function openPdf(pdf: Uint8Array, strictFrom = Infinity): Promise<PdfFile> {
  const bytes = asBuffer(pdf);
  const base = bytes.subarray(0, HEADER_WINDOW).indexOf('%PDF-');
  if (base < 0) throw new NotAPdf();
  const fresh = () => new PdfFile(bytes, base, strictFrom);
  return (await byCrossReferences(fresh())) ?? byScanning(fresh());
}
