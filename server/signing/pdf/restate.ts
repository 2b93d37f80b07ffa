import { STATE_KEY } from './boxes';
import type { Field } from './fields';
import type { PdfFile } from './syntax/pdf-file';
import type { Revision } from './syntax/revision';
import { dict, Ref, Stream, type Dict, type Value } from './syntax/values';

/** By `StructParent`, the tags of a tagged PDF. */
function readTags(file: PdfFile): Map<Value, Value> {
  const tags = new Map<Value, Value>();
  const nodes = new Set([file.dict(file.catalog, 'StructTreeRoot', 'ParentTree')]);
  for (const node of nodes) {
    for (const kid of file.array(node, 'Kids')) nodes.add(file.dict(kid));
    const pairs = file.array(node, 'Nums');
    for (let at = 0; at < pairs.length; at += 2) tags.set(pairs[at] ?? null, pairs[at + 1] ?? null);
  }
  return tags;
}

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

const FIELD_KEYS = ['Parent', 'FT', 'T', 'TU', 'TM', 'Ff', 'V', 'DV', 'Opt'];

function relist(revision: Revision, parent: Value | undefined, from: Ref, to: Ref) {
  const [owner, key] = parent
    ? [revision.edit(parent), 'Kids']
    : [revision.editCatalogEntry('AcroForm'), 'Fields'];
  const siblings = revision.file.array(revision.current(owner.get(key)));
  owner.set(
    key,
    siblings.map((entry) => (entry instanceof Ref && entry.number === from.number ? to : entry)),
  );
}

/** A field can be filled or signed later only if it is one object with its widget. */
function joinWidget(revision: Revision, ref: Ref, widgetRef: Ref) {
  const field = revision.file.dict(revision.current(ref)) ?? dict();
  const widget = revision.edit(widgetRef);
  widget.delete('Parent');
  for (const [key, value] of field) if (key !== 'Kids' && !widget.has(key)) widget.set(key, value);
  relist(revision, field.get('Parent'), ref, widgetRef);
}

/** Poppler needs a tick box's drawings listed in place, which pyHanko reads only on a separate widget. */
function separateWidget(revision: Revision, ref: Ref) {
  const widget = revision.edit(ref);
  const parent = widget.get('Parent');
  const field = dict({ Kids: [ref] });
  for (const key of FIELD_KEYS.filter((name) => widget.has(name))) {
    field.set(key, widget.get(key) ?? null);
    widget.delete(key);
  }
  const added = revision.add(field);
  widget.set('Parent', added);
  relist(revision, parent, ref, added);
}

/**
 * But a separate widget cannot be ticked later. So an open box gives up its drawings instead, if
 * readers would draw it the same without them.
 */
function restateButton(revision: Revision, ref: Ref, states: Dict, isLocked: boolean) {
  const { file } = revision;
  const on = [...states.keys()].find((state) => state !== 'Off');
  const needsDrawing = states.has('Off') && file.array(ref, 'MK', 'BC').length === 0;
  if (isLocked || needsDrawing || !on) return separateWidget(revision, ref);
  revision.edit(ref).set(STATE_KEY, on).delete('AP');
}

/** Its tag must hold nothing else, and be in a list also when it is an only child. */
function restateTag(revision: Revision, tag: Value | undefined) {
  const { file } = revision;
  const [only, ...others] = file.array(tag, 'K');
  if (tag instanceof Ref && only && others.length === 0) revision.edit(tag).set('K', only);
  const parent = file.dict(tag)?.get('P');
  const child = file.dict(parent)?.get('K');
  if (parent instanceof Ref && child instanceof Ref && file.dict(child))
    revision.edit(parent).set('K', [child]);
}

/**
 * Writes parts of some fields again with the same meaning. Without this, pyHanko takes the next
 * signature on an ordinary form for a forbidden change.
 */
export function restateFields(
  revision: Revision,
  fields: Field[],
  locks: (name: string) => boolean,
) {
  const { file } = revision;
  let tags: Map<Value, Value> | undefined;
  for (const { name, entry: listed, type, widgets, isSignature } of fields) {
    const entry = widgets[0]?.entry;
    const isLocked = locks(name);
    if (!(listed instanceof Ref) || !(entry instanceof Ref) || widgets.length > 1) continue;
    if (entry !== listed && (isLocked || type === 'Btn')) continue;
    if (entry !== listed) joinWidget(revision, listed, entry);
    const field = file.dict(revision.current(entry));
    const drawings = file.dict(field, 'AP');
    const states = file.dict(revision.current(drawings?.get('N')));
    if (states && !isSignature) restateButton(revision, entry, states, isLocked);
    else if (drawings && field?.get('AP') instanceof Ref) revision.edit(entry).set('AP', drawings);
    if (isLocked && !states) rewriteDrawings(revision, entry);
    if (!isLocked && field?.has('StructParent'))
      restateTag(revision, (tags ??= readTags(file)).get(file.get(field, 'StructParent')));
  }
}
