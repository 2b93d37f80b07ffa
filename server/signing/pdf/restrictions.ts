import type { Field } from './fields';
import type { PdfFile } from './syntax/pdf-file';
import { readText, type Dict, type Value } from './syntax/values';

/** What the signatures already in a file allow of the next one (ISO 32000-2, 12.8.2). */
export interface Restrictions {
  forbidsChanges: boolean;
  isCertified: boolean;
  locks(fieldName: string): boolean;
}

const NO_CHANGES = 1;

/** The parameters of a signature's transforms of one kind. */
export function transformsOf(file: PdfFile, signature: Value | undefined, method: RegExp): Dict[] {
  return file
    .array(signature, 'Reference')
    .filter((reference) => method.test(String(file.get(reference, 'TransformMethod'))))
    .map((reference) => file.dict(reference, 'TransformParams') ?? new Map());
}

/** A lock lists fields by name, and a name stands for its descendants too. */
export function lockTest(file: PdfFile, lock: Value) {
  const action = file.get(lock, 'Action');
  const listed = new Set(file.array(lock, 'Fields').map((name) => readText(file.get(name))));
  return (name: string) => {
    const isListed = name
      .split('.')
      .some((_, at, parts) => listed.has(parts.slice(0, at + 1).join('.')));
    return action === 'All' || action === (isListed ? 'Include' : 'Exclude');
  };
}

export function readRestrictions(file: PdfFile, fields: Field[]): Restrictions {
  const signed = fields.filter((field) => field.signature);
  const certifications = [
    file.get(file.catalog, 'Perms', 'DocMDP'),
    ...signed.map((field) => field.signature),
  ].flatMap((signature) => transformsOf(file, signature, /^DocMDP$/));
  const locks = signed.flatMap(({ dict, signature }) => [
    ...transformsOf(file, signature, /^FieldMDP$/),
    file.get(dict, 'Lock'),
  ]);

  const tests = locks.map((lock) => lockTest(file, lock));
  return {
    forbidsChanges: [...certifications, ...locks].some(
      (rule) => file.get(rule, 'P') === NO_CHANGES,
    ),
    isCertified: certifications.length > 0,
    locks: (name) => tests.some((covers) => covers(name)),
  };
}
