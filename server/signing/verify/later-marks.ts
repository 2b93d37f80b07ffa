import { grow, heightOf, intersect, isEmpty, widthOf, type Box } from '../pdf/geometry';
import { pageInk } from '../pdf/mark/page-ink';
import { annotationBox, markScale, viewBox, type Page } from '../pdf/pages';
import type { PdfFile } from '../pdf/syntax/pdf-file';
import { Stream, type Dict } from '../pdf/syntax/values';
import type { CheckedSignature } from './check-signature';

/** A signature field's widget that was not on the page when it was signed. */
export interface LaterMark {
  /** The page in the signed revision. */
  page: Page;
  widget: Dict;
  /** Absent while the field is empty. */
  signature?: CheckedSignature;
}

/** In square points of a mark: about an eighth of a letter page. */
const LARGEST_MARK = 60_000;
const SHORTEST_RULE = 48;
const MAX_RULE_ROWS = 8;
const NO_ZOOM_OR_ROTATE = 8 | 16;

function drawsNothing(file: PdfFile, widget: Dict): boolean {
  const drawings = [...(file.dict(widget, 'AP')?.values() ?? [])].map((item) => file.get(item));
  const isBlank = (content: string) => !content.replace(/%.*/g, '').trim();
  return (
    !file.dict(widget, 'MK')?.size &&
    drawings.every(
      (item) => item instanceof Stream && isBlank(file.decode(item).toString('latin1')),
    )
  );
}

/** People sign on ruled lines, so a few long, thin ones do not count as content. */
function coversContent(box: Box, ink: Box[], scale: number): boolean {
  const inside = grow(box, -Math.min(scale, widthOf(box) / 4, heightOf(box) / 4));
  const covered = ink.filter((run) => !isEmpty(intersect(run, inside)));
  return (
    covered.length > MAX_RULE_ROWS || covered.some((run) => widthOf(run) < SHORTEST_RULE * scale)
  );
}

/**
 * Anyone can append a signature, and its mark can show anything. So a later mark is accepted only
 * if it is of a mark's size and lies where the signed page was blank.
 */
export async function areOnlyMarks(signed: PdfFile, final: PdfFile, marks: LaterMark[]) {
  const inks = new Map<Page, Box[]>();
  const areas = new Map<Page, Map<CheckedSignature, number>>();
  for (const { page, widget, signature } of marks) {
    const declared = annotationBox(final, page, widget);
    if (isEmpty(declared) || drawsNothing(final, widget)) continue;
    // These flags make a reader draw the mark somewhere other than in its rectangle.
    if (!signature || (final.number(widget, 'F') ?? 0) & NO_ZOOM_OR_ROTATE) return false;
    const box = intersect(declared, viewBox(page));
    if (isEmpty(box)) continue;

    const scale = markScale(signed, page);
    const used = areas.get(page) ?? new Map<CheckedSignature, number>();
    const area = (used.get(signature) ?? 0) + (widthOf(box) * heightOf(box)) / scale ** 2;
    areas.set(page, used.set(signature, area));
    if (area > LARGEST_MARK) return false;

    const ink = inks.get(page) ?? (await pageInk(signed, page));
    inks.set(page, ink);
    if (coversContent(box, ink, scale)) return false;
  }
  return true;
}
