import { FLAG, type FormBox } from '../boxes';
import type { SignableDocument } from '../open-signable';
import type { Revision } from '../syntax/revision';

const OTHER_COPIES = {
  AcroForm: ['NeedAppearances', 'XFA', 'CO'],
  Names: ['JavaScript'],
  Perms: ['UR', 'UR3'],
};

/** A script that runs when the file or a page opens can put other values in its fields. */
function dropOpeningScripts(revision: Revision, { file, pages }: SignableDocument) {
  const root = file.trailer.get('Root');
  if (file.get(root, 'OpenAction', 'JS')) revision.edit(root).delete('OpenAction');
  for (const ref of [root, ...pages.map((page) => page.ref)])
    if (file.get(ref, 'AA')) revision.edit(ref).delete('AA');
}

/**
 * Removes from a form that nobody has signed yet what would let a reader show other values than
 * the drawn ones: the request to draw them again, the XFA copy, calculations and scripts. Usage
 * rights break with any change, so they go too.
 */
export function settleForm(revision: Revision, document: SignableDocument) {
  const { file } = revision;
  for (const [owner, keys] of Object.entries(OTHER_COPIES)) {
    if (!keys.some((key) => file.dict(file.catalog, owner)?.has(key))) continue;
    const entries = revision.editCatalogEntry(owner);
    for (const key of keys) entries.delete(key);
    if (entries.size === 0) revision.edit(file.trailer.get('Root')).delete(owner);
  }
  if (document.boxes.length > 0) dropOpeningScripts(revision, document);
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
