import type { ExtractedReport, Strip } from '@govproc/core/extraction';
import { LIMITS } from '@govproc/core/limits';
import { fileTypeFromBuffer } from 'file-type';
import type { ReadValue } from './layout/values';
import { isGarbled } from './pages/garbled';
import type { PageSource } from './pages/open-picture';
import type { Word } from './pages/word';
import type { Steps } from './steps';
import { unreadable } from './unreadable';

type Load = () => Promise<Uint8Array>;

interface Options {
  password?: string;
  withStrips?: boolean;
  /** Called before each slow step. It may throw to stop the reading. */
  onProgress?: (pagesRead: number, pageCount: number) => Promise<void>;
}

interface Page {
  /** Files are loaded for each step, so that thirty photos are never in memory together. */
  source(): Promise<PageSource>;
  words: Word[];
  needsOcr: boolean;
}

/** A scan may carry a line of real text, such as a fax header or a page number. */
const A_STAMP = 25;
const A_LETTERHEAD = 150;

async function pagesOf(load: Load, steps: Steps, password?: string): Promise<Page[]> {
  const bytes = await load();
  const sourceOf = (index: number, pdf?: PageSource['pdf']) => async () => ({
    bytes: await load(),
    index,
    pdf,
  });
  if (!Buffer.from(bytes.subarray(0, 1024)).includes('%PDF-')) {
    if (!(await fileTypeFromBuffer(bytes))?.mime.startsWith('image/'))
      throw unreadable('unreadable');
    const length = await steps.countPages(bytes);
    return Array.from({ length }, (_, index) => ({
      source: sourceOf(index),
      words: [],
      needsOcr: true,
    }));
  }
  const pages: Page[] = [];
  for (const { words, width } of await steps.readText({ bytes, password })) {
    const source = sourceOf(pages.length, { width, password });
    const isScan = words.length < A_STAMP && (await steps.hasArtwork(await source()));
    pages.push({ source, words, needsOcr: isScan || isGarbled(words) });
  }
  return pages;
}

async function stripsOf(pages: Page[], values: ReadValue[], steps: Steps) {
  const strips = new Map<ReadValue, Strip | undefined>();
  for (const [index, page] of pages.entries()) {
    const own = values.filter((value) => value.page === index + 1);
    if (own.length === 0) continue;
    const rows = own.map(({ source }) => source);
    // pdf.js reads some damaged files that PDFium cannot draw. Their values are still worth having.
    const drawn = await steps.drawStrips({ source: await page.source(), rows }).catch(() => []);
    own.forEach((value, at) => strips.set(value, drawn[at]));
  }
  return strips;
}

/** Reads one report from its files. Throws an error that `failureOf` explains. */
export async function readReport(
  files: Load[],
  steps: Steps,
  { password, withStrips, onProgress }: Options = {},
): Promise<ExtractedReport> {
  const pages: Page[] = [];
  for (const load of files) {
    pages.push(...(await pagesOf(load, steps, password)));
    if (pages.length > LIMITS.studyPages) throw unreadable('too_many_pages');
  }

  async function readWithOcrOf(scans: Page[]) {
    for (const [done, page] of scans.entries()) {
      await onProgress?.(pages.length - scans.length + done, pages.length);
      page.words = await steps.recognise(await page.source());
    }
    await onProgress?.(pages.length, pages.length);
    return steps.readLayout(pages.map(({ words }) => words));
  }

  let report = await readWithOcrOf(pages.filter(({ needsOcr }) => needsOcr));
  if (report.values.length === 0) {
    // The results may be a picture pasted under a typed letterhead.
    const pasted: Page[] = [];
    for (const page of pages.filter(
      ({ needsOcr, words }) => !needsOcr && words.length < A_LETTERHEAD,
    ))
      if (await steps.hasArtwork(await page.source())) pasted.push(page);
    if (pasted.length > 0) report = await readWithOcrOf(pasted);
  }

  const { values } = report;
  if (values.length > LIMITS.studyValues) throw unreadable('too_many_values');
  if (values.length === 0)
    throw unreadable(pages.some(({ words }) => words.length > 2) ? 'not_a_report' : 'unreadable');

  const strips = withStrips ? await stripsOf(pages, values, steps) : undefined;
  return {
    ...report,
    values: values.map((value) => {
      const { source, ...rest } = value;
      return Object.assign(rest, { strip: strips?.get(value) ?? null });
    }),
    unreadPages: pages.flatMap(({ needsOcr }, index) =>
      needsOcr && !values.some(({ page }) => page === index + 1) ? index + 1 : [],
    ),
  };
}
