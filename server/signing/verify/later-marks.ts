import { inherited } from '../pdf/fields';
import { grow, heightOf, intersect, isEmpty, widthOf, type Box } from '../pdf/geometry';
import { pageInk } from '../pdf/mark/page-ink';
import { annotationBox, isHidden, markScale, viewBox, type Page } from '../pdf/pages';
import type { PdfFile } from '../pdf/syntax/pdf-file';
import { Stream, type Dict } from '../pdf/syntax/values';
import type { CheckedSignature } from './check-signature';

/** A signature field's widget that was added or signed after the signature being checked. */
export interface LaterMark {
  /** The page in the signed revision. */
  page: Page;
  widget: Dict;
  /** Absent while the field is empty. */
  signature?: CheckedSignature;
  /** Its field waited on the signed page, came with its own signature, or came some other way. */
  origin: 'prepared' | 'own' | 'added';
}

/** In square points of a mark: about an eighth of a letter page. */
const LARGEST_MARK = 60_000;
/** Readers disagree on what a number means once it overflows. */
const LARGEST_COORDINATE = 32_767;
const SHORTEST_RULE = 48;
const MAX_RULE_ROWS = 8;
const MAX_CAPTION_SHARE = 0.05;
/** In points: how far a mark may reach into a box. */
const GRAZE = 2;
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

const areaOf = (box: Box) => widthOf(box) * heightOf(box);

/** People sign on ruled lines, and a form may print a caption inside its own signature field. */
function coversContent({ origin }: LaterMark, box: Box, ink: Box[], scale: number): boolean {
  const border = (origin === 'prepared' ? 4 : 1) * scale;
  const inside = grow(box, -Math.min(border, widthOf(box) / 4, heightOf(box) / 4));
  const covered = ink.filter((run) => !isEmpty(intersect(run, inside)));
  const lettering = covered.filter((run) => widthOf(run) < SHORTEST_RULE * scale);
  if (origin !== 'prepared') return lettering.length > 0 || covered.length > MAX_RULE_ROWS;
  return lettering.reduce((sum, run) => sum + areaOf(run), 0) > areaOf(box) * MAX_CAPTION_SHARE;
}

/** A mark over one of the form's boxes reads as its answer, also where that was left blank. */
function coversBox(signed: PdfFile, { page }: LaterMark, box: Box): boolean {
  return signed.array(page.dict, 'Annots').some((entry) => {
    const other = signed.dict(entry);
    if (!other || !['Tx', 'Ch', 'Btn'].includes(String(inherited(signed, other, 'FT'))))
      return false;
    const inside = grow(annotationBox(signed, page, other), -GRAZE);
    return !isHidden(signed, other) && !isEmpty(intersect(inside, box));
  });
}

/**
 * Anyone can append a signature, and its mark can show anything. So a later mark is accepted only
 * if it is of a mark's size and lies where the signed page was blank.
 */
export async function areOnlyMarks(signed: PdfFile, final: PdfFile, marks: LaterMark[]) {
  const inks = new Map<Page, Box[]>();
  const areas = new Map<Page, Map<CheckedSignature, number>>();
  for (const mark of marks) {
    const { page, widget, signature, origin } = mark;
    // This service drew that mark, where the form asked for it or where it found the page blank.
    if (signature?.claims && origin !== 'added') continue;
    const corners = final.array(widget, 'Rect').map((corner) => final.number(corner) ?? Infinity);
    if (corners.some((corner) => Math.abs(corner) > LARGEST_COORDINATE)) return false;
    const declared = annotationBox(final, page, widget);
    if (isEmpty(declared) || drawsNothing(final, widget)) continue;
    // These flags make a reader draw the mark somewhere other than in its rectangle.
    if (!signature || (final.number(widget, 'F') ?? 0) & NO_ZOOM_OR_ROTATE) return false;
    const box = intersect(declared, viewBox(page));
    if (isEmpty(box)) continue;
    if (origin !== 'prepared' && coversBox(signed, mark, box)) return false;

    const scale = markScale(signed, page);
    const used = areas.get(page) ?? new Map<CheckedSignature, number>();
    const area = (used.get(signature) ?? 0) + areaOf(box) / scale ** 2;
    areas.set(page, used.set(signature, area));
    if (area > LARGEST_MARK) return false;

    const ink = inks.get(page) ?? (await pageInk(signed, page));
    inks.set(page, ink);
    if (coversContent(mark, box, ink, scale)) return false;
  }
  return true;
}
