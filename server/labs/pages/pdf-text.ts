import { createRequire } from 'node:module';
import { dirname, join, sep } from 'node:path';
import { LIMITS } from '@govproc/core/limits';
import { getDocument, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFPageProxy } from 'pdfjs-dist/types/src/display/api';
import { unreadable } from '../unreadable';
import { best, type Word } from './word';

export interface TextPage {
  /** In points, as the page is shown. */
  width: number;
  words: Word[];
}

const PDFJS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
/** Ten times a page of small print. */
const MOST_WORDS = 20_000;

export function openPdf(bytes: Uint8Array, password?: string) {
  return getDocument({
    // pdf.js takes over the buffer that it is given.
    data: new Uint8Array(bytes),
    password,
    isEvalSupported: false,
    verbosity: 0,
    cMapUrl: join(PDFJS, 'cmaps') + sep,
  });
}

export async function readPdfText(bytes: Uint8Array, password?: string): Promise<TextPage[]> {
  const task = openPdf(bytes, password);
  const pages: TextPage[] = [];
  try {
    const document = await task.promise;
    if (document.numPages <= LIMITS.studyPages)
      for (let number = 1; number <= document.numPages; number++)
        pages.push(await readPage(await document.getPage(number)));
  } catch (error) {
    const isLocked = error instanceof Error && error.name === 'PasswordException';
    throw unreadable(isLocked ? (password ? 'wrong_password' : 'password_needed') : 'unreadable');
  } finally {
    await task.destroy();
  }
  if (pages.length === 0) throw unreadable('too_many_pages');
  if (pages.some(({ words }) => words.length > MOST_WORDS)) throw unreadable('not_a_report');
  return pages;
}

async function readPage(page: PDFPageProxy): Promise<TextPage> {
  const viewport = page.getViewport({ scale: 1 });
  // Normalising would turn 10³ into 103.
  const { items } = await page.getTextContent({ disableNormalization: true });
  const lengths = new Map<number, number>();
  const runs = items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const matrix: number[] = Util.transform(viewport.transform, item.transform);
    const [a = 1, b = 0, c = 0, d = 1, x = 0, y = 0] = matrix;
    const degrees = (Math.round((Math.atan2(b, a) * 18) / Math.PI) * 10 + 360) % 360;
    lengths.set(degrees, (lengths.get(degrees) ?? 0) + item.str.length);
    return { item, x, y, degrees, size: Math.abs(a * d - b * c) / Math.hypot(a, b) };
  });

  // Text that runs another way than the rest is a watermark or a note in the margin.
  const main = best(lengths, ([, length]) => length)?.[0] ?? 0;
  const [cos, sin] = [Math.cos((main * Math.PI) / 180), Math.sin((main * Math.PI) / 180)];
  const seen = (x: number, y: number) => ({ x: x * cos - y * sin, y: x * sin + y * cos });
  const words: Word[] = [];
  for (const { item, degrees, size, ...origin } of runs) {
    if (degrees !== main || !(size > 0)) continue;
    const start = origin.x * cos + origin.y * sin;
    const y = origin.y * cos - origin.x * sin - 0.35 * size;
    const pitch = item.width / item.str.length;
    for (const { 0: printed, index } of item.str.matchAll(/\S+/g)) {
      const [left, right] = [start + pitch * index, start + pitch * (index + printed.length)];
      const text = /[^ -~]/.test(printed) ? tidy(printed) : printed;
      words.push({
        text,
        left,
        right,
        y,
        size,
        font: item.fontName,
        seenAt: [seen(left, y), seen(right, y)],
      });
    }
  }
  return { width: viewport.width, words };
}

const tidy = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[ﬀ-ﬆ！-～]/g, (joined) => joined.normalize('NFKC'))
    .replaceAll('\u00ad', '-')
    .replace(/\p{Cc}/gu, '\ufffd');
