import { heightOf, intersect, isEmpty, widthOf, type Box } from '../geometry';
import type { SignableDocument } from '../open-signable';
import { annotationBox, isHidden, markScale, viewBox, type Page } from '../pages';
import { appendPage, unusedFieldName } from '../signature-field';
import type { PdfFile } from '../syntax/pdf-file';
import type { Revision } from '../syntax/revision';
import { Ref } from '../syntax/values';
import { contentBounds } from './content-bounds';
import { findFreeSpace, type Shape } from './free-space';
import { pageInk } from './page-ink';

export interface Placement {
  page: Page;
  /** In the page's view. Absent when the signature can have no mark. */
  box?: Box;
  /** The empty signature field to fill. */
  existing?: { field: Ref; widget: Ref };
}

const USUAL_SHAPES: Shape[] = [
  { width: 228, height: 60, margin: 30 },
  { width: 228, height: 48, margin: 15 },
];
/** For crowded pages: small marks for a gap, a side margin, a corner and a narrow foot. */
const TIGHT_SHAPES: Shape[] = [
  { width: 156, height: 42, margin: 9 },
  { width: 60, height: 132, margin: 6 },
  { width: 108, height: 39, margin: 3 },
  { width: 156, height: 27, margin: 3 },
];
const SMALLEST_FIELD = { width: 24, height: 8 };
const PAGES_TRIED = 4;

function inEmptyField({ file, pages, fields, restrictions }: SignableDocument) {
  const empty = fields.filter(
    ({ isSignature, signature, name }) => isSignature && !signature && !restrictions.locks(name),
  );
  if (empty.length === 0) return undefined;
  const pageOf = new Map(
    pages.flatMap((page) =>
      file.array(page.dict, 'Annots').map((entry) => [file.dict(entry), page] as const),
    ),
  );
  for (const { entry: field, widgets } of empty) {
    for (const { entry: widget, dict } of widgets) {
      const page = pageOf.get(dict);
      if (!page || !(field instanceof Ref) || !(widget instanceof Ref)) continue;
      const box = annotationBox(file, page, dict);
      const shown = intersect(box, viewBox(page));
      const isUsable =
        !isHidden(file, dict) &&
        widthOf(shown) >= SMALLEST_FIELD.width &&
        heightOf(shown) >= SMALLEST_FIELD.height;
      if (isUsable) return { page, box, existing: { field, widget } };
    }
  }
  return undefined;
}

async function freeSpaceOn(file: PdfFile, page: Page): Promise<Box | undefined> {
  // Empty form fields and links draw nothing, yet must stay within reach.
  const annotations = file
    .array(page.dict, 'Annots')
    .filter((annotation) => file.get(annotation, 'Subtype') !== 'Popup')
    .map((annotation) => annotationBox(file, page, annotation))
    .filter((box) => !isEmpty(box));
  const beside = (content: Box[], shapes: Shape[]) =>
    findFreeSpace(page, markScale(file, page), [...annotations, ...content], shapes);

  // Drawing a page takes far longer than reading it, so that is kept for scans and full pages.
  const bounds = contentBounds(file, page);
  return (
    (bounds && beside(bounds, USUAL_SHAPES)) ??
    beside(await pageInk(file, page), [...USUAL_SHAPES, ...TIGHT_SHAPES])
  );
}

/** Chooses where the mark goes. That may be a page added to `revision`. */
export async function placeMark(
  document: SignableDocument,
  revision: Revision,
): Promise<Placement> {
  const { file, pages, lastPage, fields, restrictions } = document;
  const prepared = inEmptyField(document);
  if (prepared) return prepared;
  // Strict validators take a new visible field for a breach of a certification or a lock.
  if (restrictions.isCertified || restrictions.locks(unusedFieldName(fields))) {
    return { page: lastPage };
  }

  for (const page of pages.slice(-PAGES_TRIED).reverse()) {
    const box = await freeSpaceOn(file, page);
    if (box) return { page, box };
  }

  // Another page would void earlier signatures, and a mark never covers what was signed.
  if (document.signatures > 0 || file.encryption?.allowsNewPages === false) {
    return { page: lastPage };
  }
  const page = appendPage(revision, lastPage);
  const [left, bottom, right, top] =
    findFreeSpace(page, markScale(file, page), [], USUAL_SHAPES) ?? viewBox(page);
  // Alone on its page, the mark goes to the opposite corner, where reading starts.
  return {
    page,
    box: [page.width - right, page.height - top, page.width - left, page.height - bottom],
  };
}
