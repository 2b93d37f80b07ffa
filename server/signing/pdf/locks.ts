import type { FormBox } from './boxes';
import type { SignableDocument } from './open-signable';
import { restateFields, rewriteDrawings } from './restate';
import { lockTest } from './restrictions';
import type { Revision } from './syntax/revision';
import { dict, readText, textString, type Dict, type Value } from './syntax/values';

export const lockOn = (names: Iterable<string>) =>
  dict({ Type: 'SigFieldLock', Action: 'Include', Fields: Array.from(new Set(names), textString) });

/** Tells the boxes that no signature covers yet. */
function unsignedTest({ file, fields }: SignableDocument) {
  const ends = fields.map(({ signature }) => file.numbers(signature, 'ByteRange').at(2) ?? 0);
  const signedUpTo = ends.reduce((last, end) => Math.max(last, end), 0);
  return ({ ref }: FormBox) => {
    const location = file.locations.get(ref.number);
    return signedUpTo === 0 || (location && 'offset' in location && location.offset > signedUpTo);
  };
}

/** What a signature in the box `over` locks: what that box asks for, and all that is newly filled. */
export function lockFields(
  revision: Revision,
  document: SignableDocument,
  over: FormBox | undefined,
  filledNow: FormBox[],
): Dict | undefined {
  const { file, boxes, fields, signatures } = document;
  const own = file.dict(over?.ref, 'Lock');
  const isUnsigned = unsignedTest(document);
  const covered = boxes.filter(
    (box) => box.kind !== 'signature' && (box.values.length > 0 || box === over) && isUnsigned(box),
  );
  const names = [
    ...file.array(own, 'Fields').map((name) => readText(file.get(name))),
    ...[...covered, ...filledNow].map(({ name }) => name),
  ];
  const isList = (file.get(own, 'Action') ?? 'Include') === 'Include';
  const lock = isList && names.length > 0 ? new Map([...(own ?? []), ...lockOn(names)]) : own;

  const locks = lockTest(file, lock ?? null);
  if (signatures === 0)
    restateFields(
      revision,
      document,
      fields.filter((field) => !field.isSignature || field !== over?.field),
      locks,
    );
  else for (const { ref } of covered) rewriteDrawings(revision, ref);
  return lock;
}

/** The signature has to repeat its field's lock. */
export function lockReferences({ file, fields }: SignableDocument, lock: Dict) {
  // pyHanko fails on a list of encrypted names, so there the field's own lock has to do.
  if (file.encryption && lock.has('Fields')) return undefined;
  const TransformParams = new Map(lock).set('Type', 'TransformParams').set('V', '1.2');
  if (file.get(lock, 'Action') === 'Include') {
    // To pyHanko a listed "Date" also locks "Date2", so such a name is left to the field's lock.
    const locks = lockTest(file, lock);
    const open = [...fields.map(({ name }) => name), 'Signature1'].filter((name) => !locks(name));
    const isSafe = (listed: Value) =>
      !open.some((name) => name.startsWith(readText(file.get(listed))));
    TransformParams.set('Fields', file.array(lock, 'Fields').filter(isSafe));
  }
  const Data = file.trailer.get('Root');
  return [dict({ Type: 'SigRef', TransformMethod: 'FieldMDP', TransformParams, Data })];
}
