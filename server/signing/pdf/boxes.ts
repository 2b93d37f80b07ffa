import { inherited, valuesOf, type Field } from './fields';
import { heightOf, intersect, widthOf, type Box } from './geometry';
import { annotationBox, isHidden, viewBox, type Page } from './pages';
import { ROLE_KEY } from './roles';
import type { PdfFile } from './syntax/pdf-file';
import { readText, Ref, type Dict, type Value } from './syntax/values';

/** One place where a field shows. */
export interface Widget {
  ref: Ref;
  dict: Dict;
  page: Page;
  /** In the page's view. */
  box: Box;
  /** What a button's field holds while this one is ticked. */
  state: string;
}

/** A field that shows on a page. */
export interface FormBox {
  field: Field;
  ref: Ref;
  name: string;
  kind: 'text' | 'button' | 'list' | 'signature';
  flags: number;
  description: string;
  role?: string;
  maxLength?: number;
  options: { value: string; label: string }[];
  values: string[];
  widgets: [Widget, ...Widget[]];
}

/** ISO 32000-1, tables 221, 226, 228 and 230. */
export const FLAG = {
  readOnly: 1,
  required: 1 << 1,
  multiline: 1 << 12,
  password: 1 << 13,
  pushButton: 1 << 16,
  editable: 1 << 18,
  multiSelect: 1 << 21,
  comb: 1 << 24,
  richText: 1 << 25,
} as const;

export const hasFlag = ({ flags }: FormBox, flag: keyof typeof FLAG) => (flags & FLAG[flag]) !== 0;

/** The entry that keeps a tick box's state once its drawings, which name it, are gone. */
export const STATE_KEY = 'GOVP_State';

const KINDS = new Map<Value, FormBox['kind']>([
  ['Tx', 'text'],
  ['Btn', 'button'],
  ['Ch', 'list'],
  ['Sig', 'signature'],
]);
const SMALLEST = { signature: [24, 8], other: [2, 2] } as const;

function optionsOf(file: PdfFile, list: Value): FormBox['options'] {
  return file.array(list).map((entry) => {
    const [value = '', label = value] = [file.get(entry)]
      .flat()
      .map((part) => readText(file.get(part)));
    return { value, label: label.trim() };
  });
}

function stateOf(file: PdfFile, widget: Dict): string | undefined {
  const states = ['N', 'D'].flatMap((key) => [...(file.dict(widget, 'AP', key)?.keys() ?? [])]);
  const kept = file.get(widget, STATE_KEY);
  return typeof kept === 'string' ? kept : states.find((state) => state !== 'Off');
}

/** The fields that a reader can see and fill or sign, in the form's own order. */
export function readBoxes(file: PdfFile, pages: Page[], fields: Field[]): FormBox[] {
  if (fields.length === 0) return [];
  const pageOf = new Map(
    pages.flatMap((page) =>
      file.array(page.dict, 'Annots').map((entry) => [file.dict(entry), page] as const),
    ),
  );

  function widgetsOf({ widgets, type, isSignature }: Field): Widget[] {
    const [width, height] = SMALLEST[isSignature ? 'signature' : 'other'];
    return widgets.flatMap(({ entry: ref, dict }, index) => {
      const page = pageOf.get(dict);
      if (!page || !(ref instanceof Ref) || isHidden(file, dict)) return [];
      const box = annotationBox(file, page, dict);
      const shown = intersect(box, viewBox(page));
      if (widthOf(shown) < width || heightOf(shown) < height) return [];
      const drawn = type === 'Btn' ? stateOf(file, dict) : undefined;
      const state = drawn ?? (widgets.length > 1 ? String(index) : 'Yes');
      return { ref, dict, page, box, state };
    });
  }

  return fields.flatMap((field) => {
    const { entry: ref, name } = field;
    const read = (key: string) => inherited(file, field.dict, key);
    const kind = KINDS.get(field.type);
    const flags = file.number(read('Ff')) ?? 0;
    const [first, ...others] = widgetsOf(field);
    if (!kind || !first || !(ref instanceof Ref)) return [];
    if (kind === 'button' && flags & FLAG.pushButton) return [];
    const maxLength = Math.trunc(file.number(read('MaxLen')) ?? 0);
    return {
      field,
      ref,
      name,
      kind,
      flags,
      description: readText(file.get(field.dict, 'TU') ?? file.get(first.dict, 'TU')),
      role: readText(file.get(field.dict, ROLE_KEY)) || undefined,
      maxLength: maxLength > 0 ? maxLength : undefined,
      options: optionsOf(file, read('Opt')),
      values: valuesOf(file, field),
      widgets: [first, ...others],
    };
  });
}
