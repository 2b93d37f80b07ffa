import type { PdfFile } from './syntax/pdf-file';
import { MalformedPdf, readText, Ref, Stream, type Dict, type Value } from './syntax/values';

/** A dictionary, and the reference or value by which its parent lists it. */
interface Listed {
  entry: Value;
  dict: Dict;
}

export interface Field extends Listed {
  /** With its ancestors' names, joined by dots. */
  name: string;
  /** `Tx`, `Btn`, `Ch` or `Sig`. */
  type: Value;
  isSignature: boolean;
  /** The signature dictionary, once signed. */
  signature?: Dict;
  widgets: Listed[];
}

const MAX_DEPTH = 50;

/** An entry of a widget, or else of its nearest ancestor that has one. */
export function inherited(file: PdfFile, widget: Dict, key: string): Value {
  let node: Dict | undefined = widget;
  for (let depth = 0; node && !node.has(key) && depth < MAX_DEPTH; depth++)
    node = file.dict(node, 'Parent');
  if (node && !node.has(key)) throw new MalformedPdf('A field is its own ancestor');
  return file.get(node, key);
}

/** The form's fields that hold a value, in order. */
export function readFields(
  file: PdfFile,
  roots = file.array(file.catalog, 'AcroForm', 'Fields'),
): Field[] {
  const fields: Field[] = [];
  const seen = new Set<Dict>();
  const listed = (entries: Value[]): Listed[] =>
    entries.flatMap((entry) => {
      const dict = file.dict(entry);
      if (!dict || seen.has(dict)) return [];
      seen.add(dict);
      return { entry, dict };
    });

  const visit = (node: Listed, path: string[], inheritedType: Value) => {
    const names = [...path, readText(file.get(node.dict, 'T'))];
    const type = file.get(node.dict, 'FT') ?? inheritedType;
    const kids = names.length < MAX_DEPTH ? listed(file.array(node.dict, 'Kids')) : [];
    if (kids.some(({ dict }) => dict.has('T'))) {
      for (const kid of kids) visit(kid, names, type);
      return;
    }
    const value = type === 'Sig' ? file.dict(node.dict, 'V') : undefined;
    fields.push({
      ...node,
      name: names.filter(Boolean).join('.'),
      type,
      isSignature: type === 'Sig',
      signature: value?.has('Contents') ? value : undefined,
      widgets: kids.length > 0 ? kids : [node],
    });
  };
  for (const node of listed(roots)) visit(node, [], null);
  return fields;
}

/** The fields of widgets that are on a page but not in the form, as Apple's Preview leaves them. */
export function findStrays(file: PdfFile, annotations: Value[], fields: Field[]): Ref[] {
  const known = new Set(fields.flatMap(({ widgets }) => widgets.map(({ dict }) => dict)));
  const roots = new Set(
    file.array(file.catalog, 'AcroForm', 'Fields').map((root) => file.dict(root)),
  );
  return annotations.flatMap((annotation) => {
    const widget = file.dict(annotation);
    if (!widget || known.has(widget) || file.get(widget, 'Subtype') !== 'Widget') return [];
    let root = annotation;
    for (let depth = 0; depth < MAX_DEPTH && file.dict(root, 'Parent'); depth++)
      root = file.dict(root)?.get('Parent') ?? null;
    const isNew =
      !roots.has(file.dict(root)) && file.get(root, 'T') && !file.get(root, 'V', 'Contents');
    roots.add(file.dict(root));
    return isNew && root instanceof Ref ? root : [];
  });
}

/** What a field holds: its text, its chosen options or its button's state. None if it is blank. */
export function valuesOf(file: PdfFile, { dict, type }: Field): string[] {
  const read = (entry: Value) => {
    const value = file.get(entry);
    if (value instanceof Stream) return readText(file.decode(value));
    return typeof value === 'string' ? value : readText(value);
  };
  return [inherited(file, dict, 'V')]
    .flat()
    .map(read)
    .filter((value) => value.trim() && !(type === 'Btn' && value === 'Off'));
}
