import { heightOf, intersect, isEmpty, toBox, transform, widthOf } from './geometry';
import type { Box, Matrix } from './geometry';
import type { PdfFile } from './syntax/pdf-file';
import { MalformedPdf, Ref, type Dict, type Value } from './syntax/values';

export interface Page {
  index: number;
  ref: Ref;
  dict: Dict;
  resources: Value;
  /** Clockwise degrees by which readers turn it. */
  rotation: number;
  /** From the page's own coordinates to the view: upright, with the origin at its lower left. */
  toView: Matrix;
  width: number;
  height: number;
}

const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];
const HIDDEN_FLAGS = 2 | 32;
/** What readers assume when a page gives no size. */
const LETTER: Box = [0, 0, 612, 792];

function viewOf(file: PdfFile, attributes: Dict) {
  const declared = toBox(file.numbers(attributes, 'MediaBox'));
  const media = isEmpty(declared) ? LETTER : declared;
  const cropped = intersect(media, toBox(file.numbers(attributes, 'CropBox')));
  const box = isEmpty(cropped) ? media : cropped;
  const [left, bottom, right, top] = box;
  const turns = Math.trunc((file.number(attributes, 'Rotate') ?? 0) / 90) & 3;
  const turned: Record<number, Matrix> = {
    1: [0, -1, 1, 0, -bottom, right],
    2: [-1, 0, 0, -1, right, top],
    3: [0, 1, -1, 0, top, -left],
  };
  const toView = turned[turns] ?? [1, 0, 0, 1, -left, -bottom];
  const view = transform(box, toView);
  return { rotation: turns * 90, toView, width: widthOf(view), height: heightOf(view) };
}

/** The pages in order. Stops early once there are more than `limit`. */
export function readPages(file: PdfFile, limit = Infinity): Page[] {
  const pages: Page[] = [];
  const seen = new Set<Dict>();
  const waiting = [{ ref: file.catalog.get('Pages'), inherited: new Map() as Dict }];
  for (let next = waiting.pop(); next && pages.length <= limit; next = waiting.pop()) {
    const { ref } = next;
    const dict = file.dict(ref);
    if (!dict || seen.has(dict)) throw new MalformedPdf('A page is missing or listed twice');
    seen.add(dict);
    const inherited = new Map(next.inherited);
    for (const key of INHERITED) inherited.set(key, dict.get(key) ?? inherited.get(key) ?? null);

    if (dict.has('Kids') && file.get(dict, 'Type') !== 'Page') {
      for (const kid of file.array(dict, 'Kids').toReversed())
        waiting.push({ ref: kid, inherited });
    } else if (ref instanceof Ref) {
      const resources = inherited.get('Resources') ?? null;
      pages.push({ index: pages.length, ref, dict, resources, ...viewOf(file, inherited) });
    } else {
      throw new MalformedPdf('A page is not an object of its own');
    }
  }
  return pages;
}

export const viewBox = ({ width, height }: Page): Box => [0, 0, width, height];

export const isHidden = (file: PdfFile, annotation: Value) =>
  ((file.number(annotation, 'F') ?? 0) & HIDDEN_FLAGS) !== 0;

/** Where an annotation is in the page's view. */
export const annotationBox = (file: PdfFile, page: Page, annotation: Value) =>
  transform(toBox(file.numbers(annotation, 'Rect')), page.toView);

/**
 * The page's units in one point of a mark. A mark keeps its printed size on small pages, and on
 * large ones the share of the page that it has on a letter.
 */
export function markScale(file: PdfFile, { dict, width, height }: Page): number {
  const pointsPerUnit = Math.max(file.number(dict, 'UserUnit') ?? 1, 1);
  return Math.max(1 / pointsPerUnit, Math.min(width, height) / 612, Math.max(width, height) / 4000);
}
