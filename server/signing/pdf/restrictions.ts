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

  const covers = (lock: Value, name: string) => {
    const action = file.get(lock, 'Action');
    const isListed = file
      .array(lock, 'Fields')
      .some((listed) => `${name}.`.startsWith(`${readText(file.get(listed))}.`));
    return action === 'All' || action === (isListed ? 'Include' : 'Exclude');
  };
  return {
    forbidsChanges: [...certifications, ...locks].some(
      (rule) => file.get(rule, 'P') === NO_CHANGES,
    ),
    isCertified: certifications.length > 0,
    locks: (name) => locks.some((lock) => covers(lock, name)),
  };
}
