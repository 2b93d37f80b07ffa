import { appendBlankPage } from '../add-pages';
import { isEmpty, type Box } from '../geometry';
import type { SignableDocument } from '../open-signable';
import { annotationBox, markScale, viewBox, type Page } from '../pages';
import { takesNewMarks, type Placement } from '../signature-field';
import type { PdfFile } from '../syntax/pdf-file';
import type { Revision } from '../syntax/revision';
import { contentBounds } from './content-bounds';
import { findFreeSpace, type Shape } from './free-space';
import { pageInk, scanInk } from './page-ink';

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
const PAGES_TRIED = 4;

async function freeSpaceOn(file: PdfFile, page: Page): Promise<Box | undefined> {
  // Empty form fields and links draw nothing, yet must stay within reach.
  const annotations = file
    .array(page.dict, 'Annots')
    .filter((annotation) => file.get(annotation, 'Subtype') !== 'Popup')
    .map((annotation) => annotationBox(file, page, annotation))
    .filter((box) => !isEmpty(box));
  const beside = (content: Box[], shapes: Shape[]) =>
    findFreeSpace(page, markScale(file, page), [...annotations, ...content], shapes);

  // Drawing a page takes far longer than reading it, so that is kept for last.
  const content = contentBounds(file, page);
  const [scan, ...others] = content?.pictures ?? [];
  let found = content && beside(content.boxes, USUAL_SHAPES);
  if (!found && content && scan && others.length === 0) {
    const ink = await scanInk(file, page, scan);
    found =
      ink && beside([...ink, ...content.boxes.filter((box) => box !== scan.bounds)], USUAL_SHAPES);
  }
  return found ?? beside(await pageInk(file, page), [...USUAL_SHAPES, ...TIGHT_SHAPES]);
}

/** Finds blank space for a mark. That may be a page added to `revision`. */
export async function placeInBlankSpace(
  document: SignableDocument,
  revision: Revision,
): Promise<Placement> {
  const { file, pages, lastPage } = document;
  if (!takesNewMarks(document)) return { page: lastPage };

  for (const page of pages.slice(-PAGES_TRIED).reverse()) {
    const box = await freeSpaceOn(file, page);
    if (box) return { page, box, isFramed: true };
  }

  // Another page would void earlier signatures, and a mark never covers what was signed.
  if (document.signatures > 0 || file.encryption?.allowsNewPages === false) {
    return { page: lastPage };
  }
  const page = appendBlankPage(revision, lastPage);
  const [left, bottom, right, top] =
    findFreeSpace(page, markScale(file, page), [], USUAL_SHAPES) ?? viewBox(page);
  // Alone on its page, the mark goes to the opposite corner, where reading starts.
  return {
    page,
    isFramed: true,
    box: [page.width - right, page.height - top, page.width - left, page.height - bottom],
  };
}
