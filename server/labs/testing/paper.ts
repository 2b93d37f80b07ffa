import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { drawPage, withDocument } from '../../platform/pdf/pdfium';

export interface Style {
  size?: number;
  font?: string;
  align?: 'right' | 'center';
}
export type Sheet = ReturnType<typeof newSheet>;

/** An A4 PDF that is written by position. */
export function newSheet(options: PDFKit.PDFDocumentOptions = {}, base: Style = {}) {
  const document = new PDFDocument({ size: 'A4', margin: 0, ...options });
  const sheet = {
    document,
    y: 40,
    /** Returns where the text ends. */
    write(text: string, x: number, style: Style = {}, drop = 0) {
      const { size = 9.5, font = 'Helvetica', align } = { ...base, ...style };
      const width = document.font(font).fontSize(size).widthOfString(text);
      const left = x - (align === 'right' ? width : align === 'center' ? width / 2 : 0);
      document.text(text, left, sheet.y + drop, { lineBreak: false, baseline: 'alphabetic' });
      return left + width;
    },
    rule(drop = 5) {
      document
        .moveTo(36, sheet.y + drop)
        .lineTo(560, sheet.y + drop)
        .lineWidth(0.4)
        .stroke('gray');
    },
    down(points: number) {
      sheet.y += points;
    },
    /** Goes down, to a new page if this one is nearly full. */
    next(points: number) {
      sheet.y += points;
      if (sheet.y < 740) return;
      document.addPage();
      sheet.y = 60;
    },
    finish() {
      document.end();
      return buffer(document);
    },
  };
  return sheet;
}

/** Numbers between 0 and 1 that depend only on the seed. */
export function seeded(seed: number) {
  let state = Math.imul(seed + 1, 2654435761);
  return () => ((state = Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** A PDF's first page as a phone sees it on a table: turned, in perspective, shaded and noisy. */
export async function photograph(
  pdf: Uint8Array,
  { seed = 1, width = 1400, quarterTurns = 0 } = {},
) {
  const page = await withDocument(pdf, (opened) =>
    drawPage(opened, 0, { width: 2 * width, grey: true }),
  );
  const random = seeded(seed);
  const [turn, leanX, leanY] = [0.12, 0.08, 0.1].map((most) => (random() - 0.5) * most);
  const data = new Uint8ClampedArray(page.data.length);
  for (let at = 0; at < data.length; at++) {
    const x = (at % page.width) / page.width - 0.5;
    const y = (Math.floor(at / page.width) - page.height / 2) / page.width;
    const zoom = (1.12 * page.width) / (1 + leanX * x + leanY * y);
    const column = Math.round((x + turn * y) * zoom + page.width / 2);
    const row = Math.round((y - turn * x) * zoom + page.height / 2);
    const shade =
      column < 0 || column >= page.width ? 50 : (page.data[row * page.width + column] ?? 50);
    data[at] = (25 + 0.85 * shade) * (0.8 - 0.25 * y - 0.15 * x) + 40 * (random() - 0.5);
  }
  return sharp(data, { raw: { width: page.width, height: page.height, channels: 1 } })
    .resize(width)
    .blur(0.7)
    .rotate(90 * quarterTurns)
    .jpeg({ quality: 70 })
    .toBuffer();
}
