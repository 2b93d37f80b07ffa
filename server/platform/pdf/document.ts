import { buffer } from 'node:stream/consumers';
import type { Font } from 'fontkit';
import PDFDocument from 'pdfkit';
import type { Weight } from './fonts';
import { directionOf, paragraphsOf, splitIntoRuns, wrap, type Direction } from './runs';
import { shapeRun, widthOfRuns } from './shape';

export type Document = PDFKit.PDFDocument;

export interface TextStyle {
  size?: number;
  weight?: Weight;
  color?: string;
  /** By default the text fills the space between the margins. */
  x?: number;
  width?: number;
  /** By default the side on which the paragraph's script starts. */
  align?: 'left' | 'center' | 'right';
  link?: string;
}

export const INK = { text: '#0F172A', muted: '#475569', rule: '#CBD5E1' };
const A4 = { size: 'A4', margin: 56 };
const BODY_SIZE = 11;
const LINE_HEIGHT = 1.45;
/** Indic and Arabic letters are drawn out of order or in parts, so copied text needs the original. */
const REORDERING_SCRIPTS = /[\u0900-\u0dff\p{sc=Arabic}]/u;

/** Draw shapes with pdfkit, but all text with `writeText`, which picks fonts. */
export function createDocument(about: {
  title: string;
  language: string;
  date?: Date;
  paper?: typeof A4;
}): Document {
  return new PDFDocument({
    ...(about.paper ?? A4),
    pdfVersion: '1.7',
    bufferPages: true,
    displayTitle: true,
    lang: about.language,
    // An empty name keeps pdfkit from loading Helvetica, which it would not embed.
    font: '',
    info: { Title: about.title, CreationDate: about.date ?? new Date() },
  });
}

const marginOf = (doc: Document) => doc.page.margins.left;

function complete(doc: Document, style: TextStyle) {
  const { size = BODY_SIZE, weight = 'regular', color = INK.text, x = marginOf(doc) } = style;
  return {
    ...style,
    size,
    weight,
    color,
    x,
    width: style.width ?? doc.page.width - marginOf(doc) - x,
  };
}
type FullStyle = ReturnType<typeof complete>;

function linesOf(text: string, { weight, width, size }: FullStyle) {
  return paragraphsOf(text).flatMap((paragraph) => {
    const direction = directionOf(paragraph);
    return wrap(paragraph, weight, width / size).map((line) => ({ line, direction }));
  });
}

const shapingFonts = new WeakMap<Font, Font>();

/** The font as pdfkit gets it, which would otherwise shape each line anew, several times over. */
function withOurShaping(font: Font): Font {
  const layout = (text: string) => shapeRun({ font, text });
  const shaping = shapingFonts.get(font) ?? Object.create(font, { layout: { value: layout } });
  shapingFonts.set(font, shaping);
  return shaping;
}

function drawLine(doc: Document, line: string, direction: Direction, style: FullStyle) {
  const { size, align = direction === 'rtl' ? 'right' : 'left' } = style;
  const runs = splitIntoRuns(line, style.weight, direction);
  const widths = runs.map((run) => widthOfRuns([run]) * size);
  const width = widths.reduce((sum, part) => sum + part, 0);
  const top = doc.y;
  let x = style.x + (style.width - width) * { left: 0, center: 0.5, right: 1 }[align];

  if (style.link) doc.link(x, top, width, size * LINE_HEIGHT, style.link);
  doc.fillColor(style.color);
  runs.forEach(({ font, text }, index) => {
    // pdfkit takes an open font, which its published types do not say.
    doc.font(withOurShaping(font) as unknown as Buffer, size);
    const reordered = REORDERING_SCRIPTS.test(text);
    if (reordered) doc.markContent('Span', { actual: text });
    // With `features`, pdfkit asks for the run whole instead of word by word.
    doc.text(text, x, top + size * 1.1, { lineBreak: false, baseline: 'alphabetic', features: [] });
    if (reordered) doc.endMarkedContent();
    x += widths[index] ?? 0;
  });
  doc.x = marginOf(doc);
  doc.y = top + size * LINE_HEIGHT;
}

/** Starts a new page unless `height` still fits on this one. */
export function keepRoom(doc: Document, height: number): void {
  if (doc.y + height > doc.page.maxY() && doc.y > marginOf(doc)) doc.addPage();
}

export function heightOfText(doc: Document, text: string, style: TextStyle = {}): number {
  const full = complete(doc, style);
  return linesOf(text, full).length * full.size * LINE_HEIGHT;
}

/** Writes wrapped text from `doc.y` down, over as many pages as it takes. */
export function writeText(doc: Document, text: string, style: TextStyle = {}): void {
  const full = complete(doc, style);
  for (const { line, direction } of linesOf(text, full)) {
    keepRoom(doc, full.size * LINE_HEIGHT);
    drawLine(doc, line, direction, full);
  }
}

/** A hairline between the margins, with `gap` above and below it. */
export function drawRule(doc: Document, gap = 6): void {
  const y = doc.y + gap;
  doc.moveTo(marginOf(doc), y).lineTo(doc.page.width - marginOf(doc), y);
  doc.lineWidth(0.5).stroke(INK.rule);
  doc.y = y + gap;
}

/** Ends the document. `footer` gives the one line at the foot of each page. */
export function finishDocument(
  doc: Document,
  footer?: (page: number, pageCount: number) => string,
): Promise<Buffer> {
  const { count } = doc.bufferedPageRange();
  for (let index = 0; footer && index < count; index++) {
    doc.switchToPage(index);
    doc.y = doc.page.height - marginOf(doc) * 0.7;
    const line = footer(index + 1, count);
    const style = complete(doc, { size: 8, color: INK.muted, align: 'center' });
    drawLine(doc, line, directionOf(line), style);
  }
  doc.end();
  return buffer(doc);
}
