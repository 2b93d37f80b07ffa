import { LIMITS } from '@govproc/core/limits';
import { drawPage, withDocument, type Bitmap } from '../../../platform/pdf/pdfium';
import { multiply, transform, type Box, type Matrix } from '../geometry';
import { markScale, type Page } from '../pages';
import type { PdfFile } from '../syntax/pdf-file';
import { MalformedPdf } from '../syntax/values';
import type { Picture } from './content-bounds';

/** How far from the paper's tone a pixel may be and still be paper, as scanned paper varies. */
const GRAIN = 24;
/** With less of the page in one tone it is a picture, whose even parts are content too. */
const MIN_PAPER_SHARE = 0.4;
/** In points of a mark: fine enough that a pen's stroke still darkens its pixel. */
const SCAN_PIXEL = 1.5;
const MAX_SCAN_WIDTH = 2000;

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
  return inkRuns(bitmap, [page.width, 0, 0, page.height, 0, 0]);
}

/** `matrix` takes the bitmap, as a unit square, to the page's view. */
function inkRuns(bitmap: Bitmap, matrix: Matrix): Box[] {
  const paper = paperTone(bitmap);
  if (paper === undefined) return [transform([0, 0, 1, 1], matrix)];
  const { width, height, data } = bitmap;
  const toView = multiply([1 / width, 0, 0, -1 / height, 0, 1], matrix);
  const runs: Box[] = [];
  for (let row = 0; row < height; row++) {
    for (let column = 0, start = -1; column <= width; column++) {
      const isInk = column < width && Math.abs((data[row * width + column] ?? 0) - paper) > GRAIN;
      if (isInk && start < 0) start = column;
      if (isInk || start < 0) continue;
      runs.push(transform([start, row, column, row + 1], toView));
      start = -1;
    }
  }
  return runs;
}

/**
 * The ink of a scan that is a plain JPEG, which can be decoded at a quarter of its size several
 * times faster than its page can be drawn. Undefined for any other picture.
 */
export async function scanInk(file: PdfFile, page: Page, { image, matrix }: Picture) {
  const isPlain =
    String(file.get(image, 'Filter')) === 'DCTDecode' &&
    !['SMask', 'Mask', 'Decode'].some((key) => image.dict.has(key));
  const [across, down] = [Math.hypot(matrix[0], matrix[1]), Math.hypot(matrix[2], matrix[3])];
  if (!isPlain || !(across * down > (page.width * page.height) / 4)) return undefined;
  const { default: sharp } = await import('sharp');
  const width = Math.min(Math.round(across / markScale(file, page) / SCAN_PIXEL), MAX_SCAN_WIDTH);
  const decoded = await sharp(file.decrypt(image), {
    limitInputPixels: LIMITS.imagePixels,
    ignoreIcc: true,
  })
    .resize({
      width,
      height: MAX_SCAN_WIDTH,
      fit: 'inside',
      withoutEnlargement: true,
      kernel: 'linear',
    })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => undefined);
  return decoded?.info.channels === 1
    ? inkRuns({ ...decoded.info, data: decoded.data }, matrix)
    : undefined;
}
