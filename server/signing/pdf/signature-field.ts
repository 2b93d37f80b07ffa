import type { FormBox } from './boxes';
import { makeReadOnly } from './fill/settle-form';
import { invert, rounded, transform, type Box } from './geometry';
import type { SignableDocument } from './open-signable';
import type { Page } from './pages';
import type { Revision } from './syntax/revision';
import { dict, readText, Ref, textString, type Dict, type Entries } from './syntax/values';

export interface Placement {
  page: Page;
  /** In the page's view. Absent when the signature can have no mark. */
  box?: Box;
  /** The form's own box there: a signature field to fill, or a text box to lie over. */
  over?: FormBox;
  /** In blank space, where the mark needs a border of its own. */
  isFramed?: boolean;
}

const PRINTED = 4;
const LOCKED = 128;
const SIGNED_AND_APPEND_ONLY = 3;

function unusedName(taken: string[]): string {
  const roots = new Set(taken.map((name) => name.split('.')[0]));
  let number = 1;
  while (roots.has(`Signature${number}`)) number++;
  return `Signature${number}`;
}

/** Strict validators take a new visible field for a breach of a certification or a lock. */
export const takesNewMarks = ({ restrictions, fields }: SignableDocument) =>
  !restrictions.isCertified && !restrictions.locks(unusedName(fields.map(({ name }) => name)));

function addAnnotation(revision: Revision, pages: Page[], page: Page, annotation: Ref) {
  const { file } = revision;
  const edited = revision.edit(page.ref);
  const annotations = file.array(page.dict, 'Annots');
  // Adding to a list that several pages share would show the mark on all of them.
  const isShared =
    edited.get('Annots') instanceof Ref &&
    pages.some((other) => other !== page && file.get(other.dict, 'Annots') === annotations);
  if (isShared) edited.set('Annots', annotations);
  revision.append(edited, 'Annots', [annotation]);
}

/** The form's own signature field at the placement, or else a new one, to be edited in place. */
export function signatureFieldAt(
  revision: Revision,
  { fields, pages, signatures }: SignableDocument,
  { page, box, over }: Placement,
  description: string,
): Dict {
  if (over?.kind === 'signature') return revision.edit(over.ref);
  if (over && signatures === 0) makeReadOnly(revision, over);
  const form = revision.editCatalogEntry('AcroForm');
  const listed = revision.file
    .array(revision.current(form.get('Fields')))
    .map((entry) => readText(revision.file.get(revision.current(entry), 'T')));
  const field = dict({
    Type: 'Annot',
    Subtype: 'Widget',
    FT: 'Sig',
    F: PRINTED | LOCKED,
    P: page.ref,
    Rect: box ? transform(box, invert(page.toView)).map(rounded) : [0, 0, 0, 0],
    T: textString(unusedName([...listed, ...fields.map(({ name }) => name)])),
    TU: textString(description),
  });
  const ref = revision.add(field);
  revision.append(form, 'Fields', [ref]);
  addAnnotation(revision, pages, page, ref);
  return field;
}

interface FieldContent {
  signature: Ref;
  /** Absent for a signature without a mark. */
  appearance?: Ref;
  /** What a screen reader says for the mark. */
  description: string;
  lock?: Dict;
}

export function fillSignatureField(
  revision: Revision,
  document: SignableDocument,
  placement: Placement,
  { signature, appearance, description, lock }: FieldContent,
) {
  const form = revision.editCatalogEntry('AcroForm');
  const field = signatureFieldAt(revision, document, placement, description).set('V', signature);
  // Validators hold any needless change against the signatures that are already there.
  if (document.signatures === 0) {
    form.set('SigFlags', SIGNED_AND_APPEND_ONLY);
    if (lock) field.set('Lock', revision.add(lock));
  }
  if (!appearance) return;
  const { over } = placement;
  const widget = over?.kind === 'signature' ? revision.edit(over.widgets[0].ref) : field;
  const entries: Entries = {
    AP: dict({ N: appearance }),
    F: (revision.file.number(widget, 'F') ?? 0) | PRINTED,
    // Poppler looks for the signature on the widget, also when that is not the field itself.
    V: signature,
  };
  dict(entries).forEach((value, key) => widget.set(key, value));
}
