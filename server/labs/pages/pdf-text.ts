import { createRequire } from 'node:module';
import { dirname, join, sep } from 'node:path';
import { LIMITS } from '@govproc/core/limits';
import type { PDFPageProxy, TextItem } from 'pdfjs-dist/types/src/display/api';
import { unreadable } from '../unreadable';
import { getDocument, Util } from './pdfjs';
import { best, type Point, type Word } from './word';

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
    if (document.numPages <= LIMITS.reportPages)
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

/** A stretch of text that pdf.js gives as one, placed on the page as it is shown. */
interface Run extends Point {
  item: TextItem;
  degrees: number;
  size: number;
}

function runOf(item: TextItem, view: number[]): Run {
  const matrix: number[] = Util.transform(view, item.transform);
  const { 0: a = 1, 1: b = 0, 2: c = 0, 3: d = 1, 4: x = 0, 5: y = 0 } = matrix;
  const degrees = (Math.round((Math.atan2(b, a) * 18) / Math.PI) * 10 + 360) % 360;
  return { item, x, y, degrees, size: Math.abs(a * d - b * c) / Math.hypot(a, b) };
}

const turned = (x: number, y: number, cos: number, sin: number): Point => ({
  x: x * cos - y * sin,
  y: x * sin + y * cos,
});

function addWords(words: Word[], run: Run): void {
  const { item, degrees, size } = run;
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  const start = run.x * cos + run.y * sin;
  const y = run.y * cos - run.x * sin - 0.35 * size;
  const pitch = item.width / item.str.length;
  let index = 0;
  for (const printed of item.str.split(/\s/)) {
    const left = start + pitch * index;
    const right = left + pitch * printed.length;
    index += printed.length + 1;
    if (printed === '') continue;
    words.push({
      text: /[^ -~]/.test(printed) ? tidy(printed) : printed,
      left,
      right,
      y,
      size,
      font: item.fontName,
      seenAt: [turned(left, y, cos, sin), turned(right, y, cos, sin)],
    });
  }
}

async function readPage(page: PDFPageProxy): Promise<TextPage> {
  const viewport = page.getViewport({ scale: 1 });
  // Normalising would turn 10³ into 103.
  const { items } = await page.getTextContent({ disableNormalization: true });
  const runs = items
    .filter((item): item is TextItem => 'str' in item && item.str.trim() !== '')
    .map((item) => runOf(item, viewport.transform));
  const lengths = new Map<number, number>();
  for (const { degrees, item } of runs)
    lengths.set(degrees, (lengths.get(degrees) ?? 0) + item.str.length);

  // Text that runs another way than the rest is a watermark or a note in the margin.
  const main = best(lengths, ([, length]) => length)?.[0];
  const words: Word[] = [];
  for (const run of runs) if (run.degrees === main && run.size > 0) addWords(words, run);
  return { width: viewport.width, words };
}

const tidy = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[ﬀ-ﬆ！-～]/g, (joined) => joined.normalize('NFKC'))
    .replaceAll('\u00ad', '-')
    .replace(/\p{Cc}/gu, '\ufffd');
