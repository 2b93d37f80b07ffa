import type { PdfFile } from './syntax/pdf-file';
import { MalformedPdf, readText, Stream, type Dict, type Value } from './syntax/values';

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

export const MAX_DEPTH = 50;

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

  const visit = (node: Listed, path: string[], inheritedType: Value, depth: number) => {
    const own = file.get(node.dict, 'T');
    const names = own === null ? path : [...path, readText(own)];
    const type = file.get(node.dict, 'FT') ?? inheritedType;
    const kids = depth < MAX_DEPTH ? listed(file.array(node.dict, 'Kids')) : [];
    if (kids.some(({ dict }) => dict.has('T'))) {
      for (const kid of kids) visit(kid, names, type, depth + 1);
      return;
    }
    const value = type === 'Sig' ? file.dict(node.dict, 'V') : undefined;
    fields.push({
      ...node,
      name: names.join('.'),
      type,
      isSignature: type === 'Sig',
      signature: value?.has('Contents') ? value : undefined,
      widgets: kids.length > 0 ? kids : [node],
    });
  };
  for (const node of listed(roots)) visit(node, [], null, 1);
  return fields;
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
