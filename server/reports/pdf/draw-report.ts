import { isOutOfRange } from '@govproc/core/studies';
import {
  createDocument,
  type Document,
  drawRule,
  finishDocument,
  heightOfText,
  INK,
  keepRoom,
  type TextStyle,
  writeText,
} from '../../platform/pdf/document';
import type { ReportContent, Section } from '../compose-report';
import type { Finding } from '../findings';
import { wordingFor } from '../wording';
import { COLORS } from './colors';
import { drawCharts } from './draw-charts';
import { drawTable } from './draw-table';

interface Printable extends ReportContent {
  findings: Finding[];
  subtitle: string;
  locale: string;
}

const NOTE: TextStyle = { size: 9, color: INK.muted };

/** `room` keeps the heading on the same page as the start of what it heads. */
function writeHeading(doc: Document, title: string, room = 90) {
  doc.y += 14;
  keepRoom(doc, room);
  writeText(doc, title, { size: 13, weight: 'bold', color: COLORS.brand });
  doc.y += 4;
}

function writeSection(doc: Document, { title, items, empty = '' }: Section) {
  writeHeading(doc, title);
  if (items.length === 0) writeText(doc, empty, { size: 9.5 });
  for (const { name, text } of items) {
    const label = name?.replace(/\s+/g, ' ') ?? '•';
    const width = name ? 140 : 6;
    const labelStyle: TextStyle = { size: 9.5, weight: 'bold', width };
    const textStyle: TextStyle = { size: 9.5, x: doc.page.margins.left + width + 8 };
    const height = Math.max(
      heightOfText(doc, label, labelStyle),
      heightOfText(doc, text, textStyle),
    );
    keepRoom(doc, height + 1);
    const top = doc.y;
    writeText(doc, label, labelStyle);
    doc.y = top;
    writeText(doc, text, textStyle);
    doc.y = top + height + 3;
  }
}

export function drawReport({
  sections,
  sources,
  findings,
  subtitle,
  locale,
}: Printable): Promise<Buffer> {
  const say = wordingFor(locale);
  const { t } = say;
  const doc = createDocument({ title: t.title, language: locale });

  writeText(doc, t.title, { size: 20, weight: 'bold' });
  writeText(doc, subtitle, { size: 10, color: INK.muted });
  drawRule(doc);
  writeText(doc, t.educational, { size: 10, weight: 'bold' });
  writeText(doc, t.closing, NOTE);

  writeSection(doc, sections.outOfRange);
  const charted = findings.filter(({ flag, history }) => isOutOfRange(flag) && history.length > 0);
  if (charted.length > 0) {
    writeHeading(doc, t.charts, 185);
    writeText(doc, t.legend, NOTE);
    doc.y += 6;
    drawCharts(doc, charted, say);
  }
  writeSection(doc, sections.questions);
  writeHeading(doc, t.table);
  drawTable(doc, findings, say);
  writeSection(doc, sections.changes);

  writeHeading(doc, t.sources);
  for (const { title, url } of sources) {
    keepRoom(doc, 28);
    writeText(doc, title, { size: 9.5 });
    // Small enough for the longest address to stay on one line, and so to be copied whole.
    writeText(doc, url, { size: 8, color: COLORS.brand, link: url });
    doc.y += 3;
  }
  return finishDocument(doc, t.footer);
}
