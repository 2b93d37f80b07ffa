import type { PdfFile } from '../pdf/syntax/pdf-file';
import { isDict, Ref, Stream, type Dict, type Value } from '../pdf/syntax/values';

/** A dictionary of the signed revision whose `keys` may differ in `later`, its counterpart. */
export type Allowances = Map<Dict, { later: Dict; keys: string[] }>;

/** What is stored under these keys gets drawn, so no allowance holds for it. */
const DRAWN =
  /^(Resources|XObject|Font|Pattern|Shading|ExtGState|ColorSpace|Properties|CharProcs|AP|N|DR)$/;

/** Some readers take a reference with the wrong generation for a missing object. */
function isCurrent(file: PdfFile, value: Value | undefined): boolean {
  const location = value instanceof Ref ? file.locations.get(value.number) : undefined;
  if (!(value instanceof Ref) || !location) return true;
  return value.generation === ('offset' in location ? location.generation : 0);
}

/**
 * Whether everything that can be reached from two values is the same, the allowances aside. It
 * follows references rather than object numbers, so it does not matter what an object is called
 * or what else it is listed as: only what each place in the document now leads to.
 */
export function sameObjects(
  signed: PdfFile,
  final: PdfFile,
  start: [Value, Value],
  allowances: Allowances,
): boolean {
  const waiting: [Value | undefined, Value | undefined, string][] = [[...start, '']];
  const compared = new Map<object, Set<Value>>();

  const sameData = (before: Stream, after: Stream) =>
    (before.data.byteOffset === after.data.byteOffset &&
      before.data.length === after.data.length) ||
    signed.decrypt(before).equals(final.decrypt(after));

  for (let next = waiting.pop(); next; next = waiting.pop()) {
    const [beforeEntry, afterEntry, key] = next;
    const before = signed.get(beforeEntry);
    const after = final.get(afterEntry);
    if (isCurrent(signed, beforeEntry) !== isCurrent(final, afterEntry)) return false;
    if (typeof before !== 'object' || before === null) {
      if (before !== after) return false;
      continue;
    }
    if (Buffer.isBuffer(before)) {
      if (!Buffer.isBuffer(after) || !before.equals(after)) return false;
      continue;
    }

    const allowance = isDict(before) ? allowances.get(before) : undefined;
    if (allowance && DRAWN.test(key)) return false;
    const partners = compared.get(before) ?? new Set();
    if (partners.has(after)) continue;
    compared.set(before, partners.add(after));

    if (Array.isArray(before)) {
      if (!Array.isArray(after) || before.length !== after.length) return false;
      before.forEach((item, index) => waiting.push([item, after[index], '']));
    } else if (before instanceof Stream) {
      if (!(after instanceof Stream) || !sameData(before, after)) return false;
      waiting.push([before.dict, after.dict, '']);
    } else if (isDict(before) && isDict(after)) {
      const allowed = allowance?.later === after ? allowance.keys : [];
      for (const name of new Set([...before.keys(), ...after.keys()])) {
        if (!allowed.includes(name)) waiting.push([before.get(name), after.get(name), name]);
      }
    } else {
      return false;
    }
  }
  return true;
}
