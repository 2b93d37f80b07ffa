import { LIMITS } from '@govproc/core/limits';
import sharp from 'sharp';
import { drawPage, withDocument } from '../../platform/pdf/pdfium';
import { unreadable } from '../unreadable';
import type { Picture } from './picture';

/** One page: a photo, or a page of a PDF or TIFF. */
export interface PageSource {
  bytes: Uint8Array;
  index: number;
  /** Only a PDF has these. Its width is in points. */
  pdf?: { width: number; password?: string };
}

/** A4 at 250 dots an inch. Counted by area, so that a long screenshot keeps its width. */
const MOST_PIXELS = 6_000_000;
const PDF_WIDTH = 1800;
/** Text turned into outlines takes a path for each word or letter. */
const OUTLINED_TEXT = 40;

const openImage = (bytes: Uint8Array, page = 0) =>
  sharp(bytes, { page, autoOrient: true, limitInputPixels: LIMITS.imagePixels, failOn: 'error' });

function refuse(): never {
  throw unreadable('unreadable');
}

export async function countImagePages(bytes: Uint8Array): Promise<number> {
  const { format, pages = 1 } = await openImage(bytes).metadata().catch(refuse);
  return format === 'tiff' ? pages : 1;
}

async function decodeImage({ bytes, index }: PageSource): Promise<Picture> {
  const image = openImage(bytes, index);
  const { width, height } = (await image.metadata()).autoOrient;
  const { data, info } = await image
    .flatten({ background: 'white' })
    .resize(Math.ceil(width * Math.min(1, Math.sqrt(MOST_PIXELS / (width * height)))))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function openPicture(source: PageSource): Promise<Picture> {
  const { bytes, index, pdf } = source;
  const size = { width: PDF_WIDTH, grey: true };
  const opening = pdf
    ? withDocument(bytes, (document) => drawPage(document, index, size), pdf.password)
    : decodeImage(source);
  return opening.catch(refuse);
}

/** Whether a PDF's page draws anything that OCR could find text in. */
export function hasArtwork({ bytes, index, pdf }: PageSource): Promise<boolean> {
  return withDocument(
    bytes,
    (document) => {
      const types = [...document.getPage(index).objects()].map(({ type }) => type);
      const paths = types.filter((type) => type === 'path').length;
      return types.includes('image') || types.includes('form') || paths > OUTLINED_TEXT;
    },
    pdf?.password,
  ).catch(refuse);
}
