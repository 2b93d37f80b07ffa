import { drawPage, withDocument, type Bitmap } from '../../../platform/pdf/pdfium';
import { readPageText } from '../../../platform/pdf/page-text';
import { readFields } from '../fields';
import { readPages } from '../pages';
import { dict } from '../syntax/values';
import { appended, streamOf } from './sign';

export const picture = (pdf: Uint8Array, page = 1, width = 600) =>
  withDocument(pdf, (document) => drawPage(document, page - 1, { width, grey: true }));

/** Where two pictures of a page differ, in pixels from the top left, and the ink that was there. */
export function difference(before: Bitmap, after: Bitmap) {
  const { width } = before;
  const box = { left: Infinity, top: Infinity, right: -1, bottom: -1 };
  for (let index = 0; index < before.data.length; index++) {
    if (before.data[index] === after.data[index]) continue;
    box.left = Math.min(box.left, index % width);
    box.right = Math.max(box.right, index % width);
    box.top = Math.min(box.top, Math.floor(index / width));
    box.bottom = Math.floor(index / width);
  }
  let inkCovered = 0;
  for (let row = box.top; row <= box.bottom; row++) {
    const pixels = before.data.subarray(row * width + box.left, row * width + box.right + 1);
    inkCovered += pixels.filter((tone) => tone < 200).length;
  }
  return { ...box, inkCovered };
}

/** Samples a QR code of `size` modules, quiet zone included, that fills a square of the picture. */
export function modulesIn(
  { data, width }: Bitmap,
  left: number,
  top: number,
  side: number,
  size: number,
) {
  const centre = (start: number, index: number) =>
    Math.floor(start + ((index + 0.5) * side) / size);
  return Array.from({ length: size }, (_, row) =>
    Array.from(
      { length: size },
      (_, column) => data[centre(top, row) * width + centre(left, column)]! < 128,
    ),
  );
}

/** The newest mark's text as PDFium extracts it, once the mark is made the content of a page. */
export async function markWords(pdf: Uint8Array): Promise<string> {
  const flattened = await appended(pdf, (revision) => {
    const { file } = revision;
    const field = readFields(file).findLast(({ signature }) => signature);
    const Mark = file.dict(field?.widgets[0]?.dict, 'AP')?.get('N');
    revision
      .edit(readPages(file)[0]?.ref)
      .set('Annots', [])
      .set('Resources', dict({ XObject: dict({ Mark }) }))
      .set('Contents', revision.add(streamOf('/Mark Do')));
  });
  return withDocument(flattened, (document) => readPageText(document, 0).join(' '));
}
