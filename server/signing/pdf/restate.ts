import { STATE_KEY, type FormBox } from './boxes';
import { takeFieldEntries } from './field-tree';
import type { Field } from './fields';
import type { SignableDocument } from './open-signable';
import type { Revision } from './syntax/revision';
import { dict, Ref, Stream, unlessMalformed, type Dict, type Value } from './syntax/values';

/** A locked field counts as changed unless its drawing was written with the signature. */
export function rewriteDrawings(revision: Revision, field: Ref) {
  const { file } = revision;
  for (const entry of file.dict(revision.current(field), 'AP')?.values() ?? []) {
    if (!(entry instanceof Ref) || revision.has(entry)) continue;
    const drawing = file.get(entry);
    const isStream = drawing instanceof Stream;
    revision.replace(entry, isStream ? new Stream(drawing.dict, file.decrypt(drawing)) : drawing);
  }
}

/** Puts objects in the place of others in the lists that hold them, going over each list once. */
class Substitutes {
  private readonly lists = new Map<Dict, { key: string; by: Map<number, Ref> }>();

  constructor(private readonly revision: Revision) {}

  inList(owner: Dict, key: string, from: Ref, to: Ref) {
    const list = this.lists.get(owner) ?? { key, by: new Map() };
    this.lists.set(owner, list);
    list.by.set(from.number, to);
  }

  inForm(parent: Value | undefined, from: Ref, to: Ref) {
    const { revision } = this;
    if (parent) this.inList(revision.edit(parent), 'Kids', from, to);
    else this.inList(revision.editCatalogEntry('AcroForm'), 'Fields', from, to);
  }

  apply() {
    const { revision } = this;
    for (const [owner, { key, by }] of this.lists) {
      const entries = revision.file.array(revision.current(owner.get(key)));
      owner.set(
        key,
        entries.map((entry) => (entry instanceof Ref && by.get(entry.number)) || entry),
      );
    }
  }
}

/** Poppler needs a tick box's drawings listed in place, which pyHanko reads only on a separate widget. */
function separateWidget(revision: Revision, substitutes: Substitutes, ref: Ref) {
  const widget = revision.edit(ref);
  const field = takeFieldEntries(widget).set('Kids', [ref]);
  const added = revision.add(field);
  widget.set('Parent', added);
  substitutes.inForm(field.get('Parent'), ref, added);
}

/**
 * A field can be filled or signed later only if it is one object with its widget, which nothing
 * but the form and its page refers to. So it becomes a new object, and leaves its tags behind.
 */
function renewField(revision: Revision, substitutes: Substitutes, box: FormBox): Dict {
  const { file } = revision;
  const [{ ref, page }] = box.widgets;
  const [field = dict(), widget = dict()] = [box.ref, ref].map((part) =>
    file.dict(revision.current(part)),
  );
  const renewed = new Map([...field, ...[...widget].filter(([key]) => key !== 'Parent')]);
  for (const key of ['Kids', 'StructParent']) renewed.delete(key);
  const drawings = file.dict(renewed, 'AP');
  if (drawings) renewed.set('AP', drawings);
  const added = revision.add(renewed);
  substitutes.inForm(field.get('Parent'), box.ref, added);
  substitutes.inList(revision.edit(page.ref), 'Annots', ref, added);
  return renewed;
}

/**
 * Writes parts of some fields again with the same meaning. Without this, pyHanko takes the next
 * signature on an ordinary form for a forbidden change.
 */
export function restateFields(
  revision: Revision,
  { file, boxes }: SignableDocument,
  fields: Field[],
  locks: (name: string) => boolean,
) {
  const substitutes = new Substitutes(revision);
  const open = new Map(boxes.flatMap((box) => (locks(box.name) ? [] : [[box.field, box]])));
  for (const field of fields) {
    const { entry, widgets, isSignature } = field;
    if (!(entry instanceof Ref) || widgets.length > 1) continue;
    const widget = file.dict(revision.current(widgets[0]?.entry));
    const drawings = file.dict(widget, 'AP');
    const states = isSignature ? undefined : file.dict(revision.current(drawings?.get('N')));
    const on = [...(states?.keys() ?? [])].find((state) => state !== 'Off');
    // An open tick box gives up its drawings, if readers would draw it the same without them.
    const isPlain = on && (!states?.has('Off') || file.array(widget, 'MK', 'BC').length > 0);
    const box = open.get(field);
    if (box && !states) renewField(revision, substitutes, box);
    else if (box && isPlain) renewField(revision, substitutes, box).set(STATE_KEY, on).delete('AP');
    else if (widgets[0]?.entry !== entry) continue;
    else if (states) separateWidget(revision, substitutes, entry);
    else if (drawings) {
      if (widget?.get('AP') instanceof Ref) revision.edit(entry).set('AP', drawings);
      rewriteDrawings(revision, entry);
    }
  }
  substitutes.apply();
}

/** pyHanko rejects every later signature unless the file's metadata is XMP of today's form. */
export function restateMetadata(revision: Revision) {
  const { file } = revision;
  if (!file.catalog.has('Metadata')) return;
  const stored = file.get(file.catalog, 'Metadata');
  const data = stored instanceof Stream ? unlessMalformed(() => file.decode(stored)) : undefined;
  if (data?.includes(':xmpmeta') && !data.includes(0)) return;
  const root = revision.edit(file.trailer.get('Root'));
  const [from = -1, to = -1] = [data?.indexOf('<rdf:RDF'), data?.lastIndexOf('</rdf:RDF>')];
  if (from < 0 || to < from) return void root.delete('Metadata');
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${data?.toString('utf8', from, to)}</rdf:RDF></x:xmpmeta>`;
  const entries = dict({ Type: 'Metadata', Subtype: 'XML' });
  root.set('Metadata', revision.add(new Stream(entries, Buffer.from(xmp))));
}
