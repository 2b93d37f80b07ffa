import type { Field } from './fields';
import { invert, rounded, transform } from './geometry';
import type { Placement } from './mark/place-mark';
import type { SignableDocument } from './open-signable';
import { viewBox, type Page } from './pages';
import type { Revision } from './syntax/revision';
import { dict, Ref, textString } from './syntax/values';

interface FieldContent {
  signature: Ref;
  /** Absent for a signature without a mark. */
  appearance?: Ref;
  /** What a screen reader says for the mark. */
  description: string;
}

const PRINTED = 4;
const LOCKED = 128;
const SIGNED_AND_APPEND_ONLY = 3;

export function unusedFieldName(fields: Field[]): string {
  const taken = new Set(fields.map(({ name }) => name.split('.')[0]));
  let number = 1;
  while (taken.has(`Signature${number}`)) number++;
  return `Signature${number}`;
}

/** Adds an empty, upright page as large as the last one. */
export function appendPage(revision: Revision, last: Page): Page {
  const Parent = revision.file.catalog.get('Pages');
  const box = viewBox(last).map(rounded);
  const page = dict({
    Type: 'Page',
    Parent,
    MediaBox: box,
    CropBox: box,
    Rotate: 0,
    UserUnit: last.dict.get('UserUnit'),
    Resources: dict(),
  });
  const ref = revision.add(page);
  const index = last.index + 1;
  revision.append(revision.edit(Parent).set('Count', index + 1), 'Kids', [ref]);
  return { ...last, index, ref, dict: page, rotation: 0, toView: [1, 0, 0, 1, 0, 0] };
}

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

/** Puts the signature in the placement's empty field, or else in a new one. */
export function fillSignatureField(
  revision: Revision,
  { fields, pages, signatures }: SignableDocument,
  { page, box, existing }: Placement,
  { signature, appearance, description }: FieldContent,
) {
  const { file } = revision;
  const AP = appearance && dict({ N: appearance });
  const form = revision.editCatalogEntry('AcroForm');
  // Validators hold any needless change against the signatures that are already there.
  if (signatures === 0) form.set('SigFlags', SIGNED_AND_APPEND_ONLY);
  const Rect = box ? transform(box, invert(page.toView)).map(rounded) : [0, 0, 0, 0];
  const annotation = { Type: 'Annot', F: PRINTED | LOCKED, P: page.ref, Rect, AP };
  // Asked to redraw a form's fields, some readers blank the mark; a stamp under it stays.
  if (AP && signatures === 0 && file.get(form, 'NeedAppearances') === true) {
    const stamp = dict({ ...annotation, Subtype: 'Stamp', Contents: textString(description) });
    addAnnotation(revision, pages, page, revision.add(stamp));
  }
  if (existing) {
    revision.edit(existing.field).set('V', signature);
    const flags = (file.number(existing.widget, 'F') ?? 0) | PRINTED;
    // Poppler looks for the signature on the widget, also when that is not the field itself.
    if (AP) revision.edit(existing.widget).set('AP', AP).set('F', flags).set('V', signature);
    return;
  }
  const field = revision.add(
    dict({
      ...annotation,
      Subtype: 'Widget',
      FT: 'Sig',
      T: textString(unusedFieldName(fields)),
      TU: textString(description),
      V: signature,
    }),
  );
  revision.append(form, 'Fields', [field]);
  addAnnotation(revision, pages, page, field);
}

/** A field can say which others its signature locks; the signature has to repeat that. */
export function lockReferences({ file }: SignableDocument, field: Ref | undefined) {
  const lock = file.dict(field, 'Lock');
  if (!lock) return undefined;
  const TransformParams = new Map(lock).set('Type', 'TransformParams').set('V', '1.2');
  const Data = file.trailer.get('Root');
  return [dict({ Type: 'SigRef', TransformMethod: 'FieldMDP', TransformParams, Data })];
}
