import type { ReportSource } from '@govproc/core/reports';
import {
  createDocument,
  type Document,
  drawRule,
  heightOfText,
  INK,
  keepRoom,
  type TextStyle,
  writeText,
} from '../../platform/pdf/document';
import type { Section } from '../compose-report';
import type { Wording } from '../wording';
import { COLORS } from './colors';

export const NOTE: TextStyle = { size: 9, color: INK.muted };

export const oneLine = (text: string) => text.replace(/\s+/g, ' ');

/** A document that opens with its title, whose it is, and that it is no diagnosis. */
export function startDocument(title: string, subtitle: string, { t, locale }: Wording): Document {
  const doc = createDocument({ title, language: locale });
  writeText(doc, title, { size: 20, weight: 'bold' });
  writeText(doc, subtitle, { size: 10, color: INK.muted });
  drawRule(doc);
  writeText(doc, t.educational, { size: 10, weight: 'bold' });
  writeText(doc, t.closing, NOTE);
  return doc;
}

/** `room` keeps the heading on the same page as the start of what it heads. */
export function writeHeading(doc: Document, title: string, room = 90) {
  doc.y += 14;
  keepRoom(doc, room);
  writeText(doc, oneLine(title), { size: 13, weight: 'bold', color: COLORS.brand });
  doc.y += 4;
}

export function writeSection(doc: Document, { title, items, empty }: Section) {
  if (items.length === 0 && !empty) return;
  writeHeading(doc, title);
  if (items.length === 0) writeText(doc, empty ?? '', { size: 9.5 });
  for (const { name, text } of items) {
    const label = oneLine(name ?? '•');
    const width = name ? 140 : 6;
    const labelStyle: TextStyle = { size: 9.5, weight: 'bold', width };
    const textStyle: TextStyle = { size: 9.5, x: doc.page.margins.left + width + 8 };
    const height = Math.max(
      heightOfText(doc, label, labelStyle),
      heightOfText(doc, oneLine(text), textStyle),
    );
    keepRoom(doc, height + 1);
    const top = doc.y;
    writeText(doc, label, labelStyle);
    doc.y = top;
    writeText(doc, oneLine(text), textStyle);
    doc.y = top + height + 3;
  }
}

export function writeSources(doc: Document, sources: ReportSource[]) {
  for (const { title, url } of sources) {
    keepRoom(doc, 28);
    writeText(doc, title, { size: 9.5 });
    // Small enough for the longest address to stay on one line, and so to be copied whole.
    writeText(doc, url, { size: 8, color: COLORS.brand, link: url });
    doc.y += 3;
  }
}
