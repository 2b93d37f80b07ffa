import { drawPage, withDocument, type Bitmap } from '../../../platform/pdf/pdfium';
import type { Box } from '../geometry';
import { markScale, viewBox, type Page } from '../pages';
import type { PdfFile } from '../syntax/pdf-file';
import { MalformedPdf } from '../syntax/values';

/** How far from the paper's tone a pixel may be and still be paper, as scanned paper varies. */
const GRAIN = 24;
/** With less of the page in one tone it is a picture, whose even parts are content too. */
const MIN_PAPER_SHARE = 0.4;

function paperTone({ data }: Bitmap): number | undefined {
  const counts = new Uint32Array(256);
  for (let index = 0; index < data.length; index++) {
    const tone = data[index] ?? 0;
    counts[tone] = (counts[tone] ?? 0) + 1;
  }
  const tone = counts.indexOf(Math.max(...counts));
  const near = counts.subarray(Math.max(0, tone - GRAIN), tone + GRAIN + 1);
  const share = near.reduce((sum, count) => sum + count, 0) / data.length;
  return tone === 255 || share >= MIN_PAPER_SHARE ? tone : undefined;
}

/**
 * Draws the page, with its annotations, at one pixel for each point of a mark. Gives each run of
 * inked pixels in a row as a box in the page's view.
 */
export async function pageInk(file: PdfFile, page: Page): Promise<Box[]> {
  const bitmap = await withDocument(file.bytes, (document) =>
    drawPage(document, page.index, { width: page.width / markScale(file, page), grey: true }),
  ).catch((cause: unknown) => {
    throw new MalformedPdf('A page cannot be drawn', { cause });
  });
  const paper = paperTone(bitmap);
  if (paper === undefined) return [viewBox(page)];

  const { width, height, data } = bitmap;
  const [across, down] = [page.width / width, page.height / height];
  const runs: Box[] = [];
  for (let row = 0; row < height; row++) {
    const top = page.height - row * down;
    for (let column = 0, start = -1; column <= width; column++) {
      const isInk = column < width && Math.abs((data[row * width + column] ?? 0) - paper) > GRAIN;
      if (isInk && start < 0) start = column;
      if (isInk || start < 0) continue;
      runs.push([start * across, top - down, column * across, top]);
      start = -1;
    }
  }
  return runs;
}
