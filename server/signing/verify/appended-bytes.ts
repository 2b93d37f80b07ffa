import { Parser } from '../pdf/syntax/parser';
import type { PdfFile } from '../pdf/syntax/pdf-file';
import { Stream } from '../pdf/syntax/values';
import type { Location } from '../pdf/syntax/xref';

/** The last definition of each object in the appended bytes, in the order in which they lie. */
function readAppended(file: PdfFile, from: number): Map<number, Location> {
  const parser = new Parser(file.bytes, from, true).within(file.budget);
  const sections = new Set(file.sections.map(({ offset }) => offset));
  const definitions = new Map<number, Location>();
  while (parser.peek()) {
    const offset = parser.position;
    if (parser.take('startxref')) {
      parser.integer();
    } else if (sections.has(offset) && parser.take('xref')) {
      while (!parser.take('trailer')) if (!parser.word()) parser.fail('A broken table');
      parser.value();
    } else {
      const { ref, value } = parser.object((length) => file.get(length));
      const type = value instanceof Stream ? file.get(value, 'Type') : null;
      if (type === 'XRef' && file.get(value, 'Root') !== file.catalog) parser.fail('Another root');
      definitions.set(ref.number, { offset, generation: ref.generation });
      if (type !== 'ObjStm') continue;
      if (!isAt(file, ref.number, { offset, generation: 0 })) parser.fail('An unlisted stream');
      file.container(ref.number).members.forEach(({ index }, member) => {
        definitions.set(member, { container: ref.number, index });
      });
    }
  }
  return definitions;
}

function isAt(file: PdfFile, number: number, actual: Location): boolean {
  const listed = file.locations.get(number);
  if (!listed) return false;
  if ('container' in listed) {
    return (
      'container' in actual &&
      listed.container === actual.container &&
      listed.index === actual.index
    );
  }
  const parser = new Parser(file.bytes, listed.offset);
  parser.peek();
  return 'offset' in actual && parser.position === actual.offset;
}

/**
 * Whether every PDF reader finds the same objects in what was appended to `signed`. Readers
 * repair a broken file each in their own way, so here one that needs repair counts as changed.
 */
export function isCleanlyAppended(signed: PdfFile, final: PdfFile): boolean {
  const from = signed.bytes.length;
  const added = final.sections.filter(({ offset }) => offset >= from);
  const size = final.number(final.trailer, 'Size') ?? 0;
  const ending = final.bytes.toString('latin1', final.bytes.lastIndexOf('startxref'));
  const isInOrder = added.every(({ offset }, index) => offset > (added[index + 1]?.offset ?? 0));
  const isHybrid = added.some(
    ({ trailer }) => final.base + (final.number(trailer, 'XRefStm') ?? 0) >= from,
  );
  if (final.repaired || isHybrid || added[0] !== final.sections[0] || !isInOrder) return false;
  if (!/^startxref\s+\d+\s+%%EOF[\s\0]*$/.test(ending)) return false;

  // Some readers ignore the objects whose number is not below the trailer's size.
  for (const [number, location] of final.locations) {
    const isSection = location && 'offset' in location && location.offset === added[0]?.offset;
    if (location && number >= size && !isSection) return false;
  }
  for (const [number, location] of readAppended(final, from)) {
    const isSection =
      'offset' in location && added.some(({ offset }) => offset === location.offset);
    if (!isSection && !isAt(final, number, location)) return false;
  }
  return true;
}
