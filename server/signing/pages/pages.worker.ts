import type { PDFiumDocument } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { readPageText } from '../../platform/pdf/page-text';
import { drawPage, pageSizes, withDocument } from '../../platform/pdf/pdfium';
import { defineTasks } from '../../platform/workers';

interface PageTask {
  pdf: Uint8Array;
  index: number;
}

/** Resolves to null for a page past the end. */
function withPage<Result>(
  { pdf, index }: PageTask,
  read: (document: PDFiumDocument) => Result | Promise<Result>,
) {
  return withDocument<Result | null>(pdf, (document) =>
    index < document.getPageCount() ? read(document) : null,
  );
}

export default defineTasks({
  measure: (pdf: Uint8Array) => withDocument(pdf, pageSizes),

  read: (task: PageTask) => withPage(task, (document) => readPageText(document, task.index)),

  draw: (task: PageTask & { width: number }) =>
    withPage<Uint8Array>(task, async (document) => {
      const { data, width, height } = await drawPage(document, task.index, task);
      return sharp(data, { raw: { width, height, channels: 4 } })
        .removeAlpha()
        .webp({ quality: 75, effort: 0 })
        .toBuffer();
    }),
});
