import type { Box } from '../../pdf/geometry';
import type { Page } from '../../pdf/pages';
import { calmed, shortened } from './describe';
import { onOneRow, standsOut, type Caption } from './print';
import type { Sheet } from './sheet';
import { HEADING, OFFICE_USE } from './words';

export interface Heading {
  title: string;
  page: Page;
  box: Box;
}

const NUMBERED_CAPITALS = /^(\d{1,2}|[A-Z]|[IVX]+)[.)] [^\p{Ll}]{8,}(\(|$)/u;
const MAX_TITLE = 70;
/** In points: how far under "For office use" its boxes are taken to reach. */
const OFFICE_DEPTH = 120;

function headingOf(
  { page, captions }: Sheet,
  { text, box, isBold }: Caption,
  labels: Set<Caption | undefined>,
): Heading {
  // "Part II" often stands in a black square, apart from its title, which is beside or under it.
  const isBeside = (other: Box) =>
    onOneRow(other, box) && other[0] > box[2] && other[0] < box[2] + 60;
  const isUnder = (other: Box) =>
    Math.abs(other[0] - box[0]) < 2 && other[3] < box[1] + 2 && other[3] > box[1] - 8;
  const rest =
    text.replace(HEADING, '').length < 3 &&
    captions.find((other) =>
      isBeside(other.firstLine)
        ? other.isBold ||
          (other.box === other.firstLine && !labels.has(other) && !other.text.endsWith(':'))
        : isBold && other.isBold && isUnder(other.box),
    );
  const whole = rest ? `${text} ${rest.text}` : text;
  const title = calmed(whole.replace(/\s*\((continued|continuaci[oó]n)\).*|[.:]$/i, ''));
  return {
    title: shortened(title.split(/(?<=\p{L}{5})(?:\. | [–—] )/u)[0] ?? title, MAX_TITLE),
    page,
    box,
  };
}

function likelyHeadings(sheet: Sheet): Caption[] {
  return sheet.captions.filter(
    (caption) =>
      (standsOut(caption, sheet.print) || NUMBERED_CAPITALS.test(caption.text)) &&
      /^(\p{Lu}.{3,60}|\d{1,2}\b.{3,120})[^.?,]$/u.test(caption.text) &&
      /\p{L}{4}/u.test(caption.text) &&
      !/^(instruc|not[ei]|privacy|important|aviso|nota)/i.test(caption.text) &&
      caption.box[0] < sheet.page.width * 0.55 &&
      !sheet.hasBoxBeside(caption.box),
  );
}

/** The form's numbered parts, or else the short lines that stand out and label no box. */
export function findHeadings(sheets: Sheet[], labels: Set<Caption | undefined>): Heading[] {
  const numbered = sheets.flatMap((sheet) =>
    sheet.captions
      .filter(
        ({ text, box }) =>
          HEADING.test(text) && !/^\S+ \S+,? \p{Ll}/u.test(text) && !sheet.hasBoxBeside(box),
      )
      .map((caption) => headingOf(sheet, caption, labels)),
  );
  const wordOf = (heading?: Heading) => heading?.title.split(' ')[0]?.toLowerCase();
  const parts = numbered.filter((heading) => wordOf(heading) === wordOf(numbered[0]));
  if (parts.length > 1) return parts;
  return sheets.flatMap((sheet) =>
    likelyHeadings(sheet)
      .filter((caption) => !labels.has(caption))
      .map((caption) => headingOf(sheet, caption, labels)),
  );
}

/** Whether a box lies under a note that keeps it for the office. */
export function isUnderOfficeNote({ captions, page, hasBoxBeside }: Sheet, box: Box): boolean {
  return captions.some(({ text, box: note, lastLine }) => {
    const drop = lastLine[3] - box[3];
    if (drop < -5 || drop > OFFICE_DEPTH || !OFFICE_USE.test(text.slice(-50))) return false;
    // A note at the head of a page is a corner for a stamp, with the citizen's boxes right under it.
    const isCorner =
      note[1] > page.height * 0.8 || note[0] > page.width * 0.6 || hasBoxBeside(note);
    return !isCorner || (drop < 40 && box[0] > note[0] - 20 && box[0] < note[2]);
  });
}
