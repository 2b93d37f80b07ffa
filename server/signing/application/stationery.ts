import { drawRule, INK, keepRoom, writeText, type Document } from '../../platform/pdf/document';
import { labelOf, readWording } from '../forms/reading/describe';
import type { Overflow } from '../pdf/fill/fill-form';
import type { Box } from '../pdf/geometry';
import type { Text } from './text';

/** Most people read it on a phone, where a page of this width shows 15 points as 13 pixels. */
export const PAPER = { size: 'A5', margin: 26 };
export const BODY = { size: 15 };
export const NOTE = { size: 13.5, color: INK.muted };

const BOX_HEIGHT = 76;
const INSET = 3;

export function writeLetterhead(
  doc: Document,
  agency: { name: string; primaryColor: string },
  title: string,
): void {
  doc.rect(0, 0, doc.page.width, 10).fill(agency.primaryColor);
  writeText(doc, agency.name, { ...NOTE, weight: 'bold' });
  writeText(doc, title, { size: 22, weight: 'bold' });
}

/** `room` is what must still fit under the heading, so that it never ends a page. */
export function writeHeading(doc: Document, title: string, room = 48): void {
  doc.y += 12;
  keepRoom(doc, 36 + room);
  writeText(doc, title, { size: 17, weight: 'bold' });
  drawRule(doc, 4);
}

export function writeFact(doc: Document, label: string, value: string, color?: string): void {
  keepRoom(doc, 44);
  writeText(doc, label, NOTE);
  writeText(doc, value, { ...BODY, color, align: 'left' });
  doc.y += 6;
}

/** The texts that their boxes could not hold, under the numbers that those boxes show. */
export function writeContinuations(
  doc: Document,
  text: Text,
  overflows: Overflow[],
  labelFor: (boxName: string) => string | undefined,
) {
  if (overflows.length > 0) writeHeading(doc, text.continued);
  overflows.forEach(({ box, text: whole }, at) => {
    const label = labelFor(box.name) ?? (labelOf(readWording(box.description)).label || box.name);
    writeFact(doc, `[${at + 1}] ${label} (${text.onPage(box.widgets[0].page.index + 1)})`, whole);
  });
}

/** A labelled frame for a mark. Gives its page, from 0, and the room inside it. */
export function writeSignatureBox(doc: Document, label: string): { pageIndex: number; box: Box } {
  doc.y += 6;
  keepRoom(doc, BOX_HEIGHT + 34);
  writeText(doc, label, NOTE);
  keepRoom(doc, BOX_HEIGHT + 10);
  const { x, page } = doc;
  const y = doc.y + 4;
  const width = page.width - 2 * x;
  doc.roundedRect(x, y, width, BOX_HEIGHT, 6).dash(3, { space: 3 }).stroke(INK.rule).undash();
  doc.y = y + BOX_HEIGHT;
  return {
    pageIndex: doc.bufferedPageRange().count - 1,
    box: [x + INSET, page.height - doc.y + INSET, x + width - INSET, page.height - y - INSET],
  };
}

/** Ends a document that is sent for signing with a printed line, where the mark will go. */
export function writeSignatureSection(doc: Document, caption: string, note: string): void {
  doc.y += 14;
  keepRoom(doc, BOX_HEIGHT + 60);
  writeText(doc, note, NOTE);
  doc.y += BOX_HEIGHT;
  doc
    .moveTo(doc.x, doc.y)
    .lineTo(doc.x + 260, doc.y)
    .lineWidth(1)
    .stroke(INK.text);
  writeText(doc, caption, NOTE);
}
