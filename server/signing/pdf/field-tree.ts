import { inherited, MAX_DEPTH, readFields, valuesOf, type Field } from './fields';
import type { Page } from './pages';
import type { PdfFile } from './syntax/pdf-file';
import { Revision } from './syntax/revision';
import { dict, MalformedPdf, readText, Ref, Stream, textString } from './syntax/values';
import type { Dict, Value } from './syntax/values';

/** The entries of a field, as against those of the widget that shows it. */
const FIELD_KEYS = ['Parent', 'FT', 'T', 'TU', 'TM', 'Ff', 'V', 'DV', 'Opt'];
const INHERITED_KEYS = ['FT', 'Ff', 'V', 'DV', 'Opt', 'MaxLen', 'DA', 'Q'];

/** Takes a field's entries off a dictionary that was both field and widget. */
export function takeFieldEntries(widget: Dict): Dict {
  const field = new Map([...widget].filter(([key]) => FIELD_KEYS.includes(key)));
  for (const key of field.keys()) widget.delete(key);
  return field;
}

/** The fields of widgets that are on a page but not in the form, as Apple's Preview leaves them. */
function findStrays(file: PdfFile, annotations: Value[], fields: Field[]): Field[] {
  const known = new Set(fields.flatMap(({ widgets }) => widgets.map(({ dict }) => dict)));
  const roots = annotations.flatMap((annotation) => {
    const widget = file.dict(annotation);
    if (!widget || known.has(widget) || file.get(widget, 'Subtype') !== 'Widget') return [];
    let root = annotation;
    for (let depth = 0; depth < MAX_DEPTH && file.dict(root, 'Parent'); depth++)
      root = file.dict(root)?.get('Parent') ?? null;
    return root instanceof Ref ? root : [];
  });
  return readFields(file, roots).filter(
    ({ name, type, signature, widgets }) =>
      name && type && !signature && !widgets.some(({ dict }) => known.has(dict)),
  );
}

/** Whether each field is an object of its own with a type, and a name with no dot and no twin. */
function isRegular(file: PdfFile, entries: Value[], seen: Set<Dict>, above: Value[]): boolean {
  const names = new Set<string>();
  return entries.every((entry) => {
    const node = file.dict(entry);
    if (!node || !(entry instanceof Ref) || seen.has(node)) return false;
    seen.add(node);
    if (!node.has('T')) return above.length > 0 && !node.has('Kids');
    const name = readText(node.get('T') ?? null);
    if (name.includes('.') || names.has(name) || above.length >= MAX_DEPTH) return false;
    names.add(name);
    const types = [...above, file.get(node, 'FT')];
    const kids = file.array(node, 'Kids');
    return kids.length > 0 ? isRegular(file, kids, seen, types) : types.some(Boolean);
  });
}

function ancestorsOf(name: string): string[] {
  const parts = name.split('.');
  if (parts.length >= MAX_DEPTH) throw new MalformedPdf('A field is nested too deeply');
  return parts.slice(1).map((_, at) => parts.slice(0, at + 1).join('.'));
}

/** Namesakes are one field to a reader, unless they differ: then each needs a name of its own. */
function byName(file: PdfFile, fields: Field[]): Map<string, [Field, ...Field[]]> {
  const branches = new Set(fields.flatMap(({ name }) => ancestorsOf(name)));
  const given = new Set([...branches, ...fields.map(({ name }) => name)]);
  const named = new Map<string, [Field, ...Field[]]>();
  const kindOf = (field: Field) =>
    [field.type, field.type === 'Btn' || valuesOf(file, field)].join();
  fields.forEach((field, at) => {
    let { name } = field;
    const namesakes = named.get(name);
    if (namesakes && !field.isSignature && kindOf(namesakes[0]) === kindOf(field))
      return namesakes.push(field);
    if (!name || namesakes || branches.has(name)) {
      name = `${name || 'Field'}_${at + 1}`;
      while (given.has(name)) name += '_';
    }
    named.set(name, [field]);
  });
  return named;
}

/** One field in place of some namesakes, with what its ancestors gave it. */
function joined(revision: Revision, namesakes: [Field, ...Field[]]): Ref {
  const { file } = revision;
  const head = namesakes.find((field) => valuesOf(file, field).length > 0) ?? namesakes[0];
  const isWhole = namesakes.length === 1 && head.entry instanceof Ref;
  const ref = isWhole ? (head.entry as Ref) : revision.add(takeFieldEntries(new Map(head.dict)));
  const field = revision.edit(ref);
  for (const key of INHERITED_KEYS) {
    const value = field.has(key) ? null : inherited(file, head.dict, key);
    if (value !== null && !(value instanceof Stream)) field.set(key, value);
  }
  if (isWhole) return ref;
  const kids = namesakes
    .flatMap(({ widgets }) => widgets)
    .flatMap(({ entry }) => (entry instanceof Ref ? entry : []));
  for (const widget of kids.map((kid) => revision.edit(kid))) {
    takeFieldEntries(widget);
    widget.set('Parent', ref);
  }
  field.set('Kids', kids);
  return ref;
}

/**
 * The file with its fields listed again under the same full names, if their tree breaks the rules.
 * Readers mend such a tree each in their own way, and pyHanko then judges no second signature.
 */
export function withRegularFields(file: PdfFile, pages: Page[], listed: Field[]) {
  const annotations = pages.flatMap(({ dict }) => file.array(dict, 'Annots'));
  const strays = findStrays(file, annotations, listed);
  const roots = file.array(file.catalog, 'AcroForm', 'Fields');
  if (strays.length === 0 && isRegular(file, roots, new Set(), [])) return undefined;

  const onPages = new Set(annotations.map((entry) => file.dict(entry)));
  const isShown = ({ widgets }: Field) => widgets.some(({ dict }) => onPages.has(dict));
  const fields = [...listed, ...strays].filter(({ type }) => type);
  const shown = new Set(fields.filter(isShown).map(({ name }) => name));
  const kept = fields.filter((field) => isShown(field) || !shown.has(field.name));

  const revision = new Revision(file, { isFirstSignature: true });
  const top: Value[] = [];
  const branches = new Map<string, { ref: Ref; kids: Value[] }>();
  function list(ref: Ref, parts: string[]) {
    const node = revision.edit(ref).set('T', textString(parts.at(-1) ?? ''));
    node.delete('Parent');
    if (parts.length === 1) return top.push(ref);
    const path = parts.slice(0, -1);
    let branch = branches.get(path.join('.'));
    if (!branch) {
      const kids: Value[] = [];
      branch = { ref: revision.add(dict({ Kids: kids })), kids };
      branches.set(path.join('.'), branch);
      list(branch.ref, path);
    }
    node.set('Parent', branch.ref);
    branch.kids.push(ref);
  }
  for (const [name, namesakes] of byName(file, kept))
    list(joined(revision, namesakes), name.split('.'));
  revision.editCatalogEntry('AcroForm').set('Fields', top);
  return revision.apply();
}
