import { MB } from '@govproc/core/limits';
import type { DocumentOutline, PageText } from '@govproc/core/signing';
import { LRUCache } from 'lru-cache';
import { downloadName, type FileRow } from '../../files';
import {
  ApiError,
  fillFrom,
  MINUTE,
  notFound,
  SECOND,
  WorkerError,
  type Context,
} from '../../platform';
import { createWorkerPool } from '../../platform/workers';
import type tasks from './pages.worker';

const workers = createWorkerPool<typeof tasks>({
  file: new URL('./pages.worker', import.meta.url),
  timeLimitMs: 40 * SECOND,
  idleMs: 5 * MINUTE,
});

/** A reader asks for page after page. */
const openFiles = new LRUCache<string, Uint8Array, { ctx: Context; size: number }>({
  maxSize: 128 * MB,
  sizeCalculation: (bytes) => bytes.length,
  ttl: MINUTE,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
  fetchMethod: async (fileKey, _stale, { context: { ctx, size } }) =>
    fillFrom(await ctx.store.open(fileKey), new Uint8Array(size)),
});

const unreadable = () =>
  new ApiError(422, 'unreadable_pdf', 'This file is not a PDF, is damaged or needs a password');

async function withPdf<Result>(
  ctx: Context,
  file: FileRow,
  work: (pdf: Uint8Array) => Promise<Result | null>,
): Promise<Result> {
  if (file.mime !== 'application/pdf') throw unreadable();
  const pdf = await openFiles.forceFetch(file.fileKey, { context: { ctx, size: file.sizeBytes } });
  const result = await work(pdf).catch((error: unknown) => {
    throw error instanceof WorkerError ? error : unreadable();
  });
  if (result === null) throw notFound('Page');
  return result;
}

export async function outlineOf(ctx: Context, file: FileRow): Promise<DocumentOutline> {
  const pages = await withPdf(ctx, file, (pdf) => workers.run('measure', pdf));
  if (pages.length === 0 || pages.some(({ width, height }) => !(width * height > 0)))
    throw unreadable();
  return { name: downloadName(file), sizeBytes: file.sizeBytes, pages };
}

/** A WebP picture of a page, counted from 1. */
export function pictureOfPage(ctx: Context, file: FileRow, page: number, width: number) {
  return withPdf(ctx, file, (pdf) => workers.run('draw', { pdf, index: page - 1, width }));
}

export async function textOfPage(ctx: Context, file: FileRow, page: number): Promise<PageText> {
  return {
    paragraphs: await withPdf(ctx, file, (pdf) => workers.run('read', { pdf, index: page - 1 })),
  };
}
