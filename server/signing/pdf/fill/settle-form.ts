import { FLAG, type FormBox } from '../boxes';
import type { SignableDocument } from '../open-signable';
import type { Revision } from '../syntax/revision';
import { readText, type Value } from '../syntax/values';

const OTHER_COPIES = { AcroForm: ['NeedAppearances', 'XFA', 'CO'], Perms: ['UR', 'UR3'] };

/**
 * Removes what would let a reader show other values than the drawn ones: the request to draw them
 * again, the XFA copy, and calculations. Usage rights break with any change, so they go too.
 */
function dropOtherCopies(revision: Revision) {
  const { file } = revision;
  for (const [owner, keys] of Object.entries(OTHER_COPIES)) {
    if (!keys.some((key) => file.dict(file.catalog, owner)?.has(key))) continue;
    const entries = revision.editCatalogEntry(owner);
    for (const key of keys) entries.delete(key);
    if (entries.size === 0) revision.edit(file.trailer.get('Root')).delete(owner);
  }
}

/** Lists the fields that only a page had, in place of namesakes that no page shows. */
function adoptStrays(revision: Revision, { file, strays, boxes }: SignableDocument) {
  if (strays.length === 0) return;
  const nameOf = (entry: Value) => readText(file.get(entry, 'T'));
  const names = new Set(strays.map(nameOf));
  const shown = new Set(boxes.map(({ field }) => field.dict));
  const isTwin = (entry: Value) =>
    names.has(nameOf(entry)) &&
    !file.get(entry, 'Kids') &&
    !shown.has(file.dict(entry) ?? new Map());
  const form = revision.editCatalogEntry('AcroForm');
  form.set('Fields', [...file.array(form, 'Fields').filter((entry) => !isTwin(entry)), ...strays]);
}

/** Makes a form that nobody has signed yet the same to every reader. */
export function settleForm(revision: Revision, document: SignableDocument) {
  dropOtherCopies(revision);
  adoptStrays(revision, document);
}

/** The boxes that the file leaves to each reader to draw. */
export function boxesToRedraw({ file, boxes }: SignableDocument): FormBox[] {
  const drawsAll = file.get(file.catalog, 'AcroForm', 'NeedAppearances') === true;
  return boxes.filter(
    ({ kind, values, widgets }) =>
      kind !== 'signature' &&
      (drawsAll || (values.length > 0 && widgets.some(({ dict }) => !file.get(dict, 'AP', 'N')))),
  );
}

export function makeReadOnly(revision: Revision, { ref, flags }: FormBox) {
  if (flags & FLAG.readOnly) return;
  const field = revision.edit(ref);
  field.set('Ff', (revision.file.number(field, 'Ff') ?? flags) | FLAG.readOnly);
}
