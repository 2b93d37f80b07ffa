import type { ExtractedReport, Strip } from '@govproc/core/extraction';
import { LIMITS } from '@govproc/core/limits';
import { fileTypeFromBuffer } from 'file-type';
import type { ReadValue } from './layout/values';
import { isGarbled } from './pages/garbled';
import type { PageSource } from './pages/open-picture';
import type { Word } from './pages/word';
import { standingOut } from './standing-out';
import type { Steps } from './steps';
import { type Contents, reportOf } from './studies';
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

const isPdf = (bytes: Uint8Array) => Buffer.from(bytes.subarray(0, 1024)).includes('%PDF-');
const isImage = async (bytes: Uint8Array) =>
  (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime.startsWith('image/');

function checkLength(pages: Page[]): void {
  const scans = pages.filter(({ needsOcr }) => needsOcr);
  if (pages.length > LIMITS.reportPages || scans.length > LIMITS.studyPages)
    throw unreadable('too_many_pages');
}

async function pagesOf(load: Load, steps: Steps, password?: string): Promise<Page[]> {
  const bytes = await load();
  const sourceOf = (index: number, pdf?: PageSource['pdf']) => async () => ({
    bytes: await load(),
    index,
    pdf,
  });
  if (!isPdf(bytes)) {
    if (!(await isImage(bytes))) throw unreadable('unreadable');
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
    checkLength(pages);
  }
  return pages;
}

async function stripsOf(pages: Page[], values: ReadValue[], steps: Steps) {
  const strips = new Map<ReadValue, Strip>();
  const inks = new Map<ReadValue, number>();
  for (const [index, page] of pages.entries()) {
    const own = values.filter((value) => value.page === index + 1);
    if (own.length === 0) continue;
    const rows = own.map(({ source }) => source);
    // pdf.js reads some damaged files that PDFium cannot draw. Their values are still worth having.
    const drawn = await steps.drawStrips({ source: await page.source(), rows }).catch(() => []);
    own.forEach((value, at) => {
      if (!drawn[at]) return;
      strips.set(value, drawn[at].strip);
      inks.set(value, drawn[at].ink);
    });
  }
  return { strips, inks };
}

const valuesOf = <Value>({ studies }: Contents<Value>) => studies.flatMap(({ values }) => values);

async function readPages(files: Load[], steps: Steps, options: Options): Promise<Contents> {
  const { password, withStrips, onProgress } = options;
  const pages: Page[] = [];
  for (const load of files) {
    pages.push(...(await pagesOf(load, steps, password)));
    checkLength(pages);
  }

  async function readWithOcrOf(scans: Page[]) {
    for (const [done, page] of scans.entries()) {
      await onProgress?.(pages.length - scans.length + done, pages.length);
      page.words = await steps.recognise(await page.source());
    }
    await onProgress?.(pages.length, pages.length);
    return steps.readLayout(pages.map(({ words }) => words));
  }

  let contents = await readWithOcrOf(pages.filter(({ needsOcr }) => needsOcr));
  if (contents.studies.length === 0 && pages.length <= LIMITS.studyPages) {
    // The results may be a picture pasted under a typed letterhead.
    const pasted: Page[] = [];
    for (const page of pages.filter(
      ({ needsOcr, words }) => !needsOcr && words.length < A_LETTERHEAD,
    ))
      if (await steps.hasArtwork(await page.source())) pasted.push(page);
    if (pasted.length > 0) contents = await readWithOcrOf(pasted);
  }
  if (!pages.some(({ words }) => words.length > 2)) throw unreadable('unreadable');
  checkContents(contents);

  const values = valuesOf(contents);
  // A long history is not checked value by value.
  const shown = values.filter(
    ({ doubts }) => values.length <= LIMITS.studyValues || doubts.length > 0,
  );
  const { strips, inks } = await stripsOf(
    pages,
    withStrips ? shown.slice(0, LIMITS.studyValues) : [],
    steps,
  );
  for (const study of contents.studies)
    for (const { doubts } of standingOut(study.values, inks)) doubts.push('stands_out');
  const withStrip = (value: ReadValue) => {
    const { source, ...rest } = value;
    return Object.assign(rest, { strip: strips.get(value) ?? null });
  };
  return {
    ...contents,
    studies: contents.studies.map((study) => ({ ...study, values: study.values.map(withStrip) })),
    unreadPages: pages.flatMap(({ needsOcr }, index) =>
      needsOcr && !values.some(({ page }) => page === index + 1) ? index + 1 : [],
    ),
  };
}

function checkContents<Value>(contents: Contents<Value>): Contents<Value> {
  const { studies, leftOut } = contents;
  if (studies.length === 0)
    throw unreadable(Object.values(leftOut).some(Boolean) ? 'no_lab_results' : 'not_a_report');
  if (studies.some(({ values }) => values.length > LIMITS.studyValues))
    throw unreadable('too_many_values');
  if (valuesOf(contents).length > LIMITS.importResults) throw unreadable('too_many_results');
  return contents;
}

/**
 * Reads a report from its files: a PDF, the photos of its pages, a spreadsheet or FHIR records.
 * Throws an error that `failureOf` explains.
 */
export async function readReport(
  files: Load[],
  steps: Steps,
  options: Options = {},
): Promise<ExtractedReport> {
  const bytes = files.length === 1 ? await files[0]?.() : undefined;
  const isHistory = bytes?.length && !isPdf(bytes) && !(await isImage(bytes));
  return reportOf(
    isHistory
      ? checkContents(await steps.readHistory(bytes))
      : await readPages(files, steps, options),
  );
}
