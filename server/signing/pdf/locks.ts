import type { FormBox } from './boxes';
import type { SignableDocument } from './open-signable';
import { dict, readText, textString, type Dict } from './syntax/values';

export const lockOn = (names: Iterable<string>) =>
  dict({ Type: 'SigFieldLock', Action: 'Include', Fields: Array.from(new Set(names), textString) });

/** What a signature in the box `over` locks: all that is filled, and what that box asks for. */
export function lockFor(
  { file, boxes }: SignableDocument,
  over: FormBox | undefined,
  filledNow: FormBox[],
): Dict | undefined {
  const own = file.dict(over?.ref, 'Lock');
  if (own && file.get(own, 'Action') !== 'Include') return own;
  const covered = boxes.filter(
    (box) => box.kind !== 'signature' && (box.values.length > 0 || box === over),
  );
  const names = [
    ...file.array(own, 'Fields').map((name) => readText(file.get(name))),
    ...[...covered, ...filledNow].map(({ name }) => name),
  ];
  return names.length > 0 ? new Map([...(own ?? []), ...lockOn(names)]) : own;
}

/** The signature has to repeat its field's lock. */
export function lockReferences({ file }: SignableDocument, lock: Dict) {
  const TransformParams = new Map(lock).set('Type', 'TransformParams').set('V', '1.2');
  const Data = file.trailer.get('Root');
  return [dict({ Type: 'SigRef', TransformMethod: 'FieldMDP', TransformParams, Data })];
}
