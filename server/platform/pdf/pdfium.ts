import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import { nativeOf, receive } from './native';

export interface Bitmap {
  width: number;
  height: number;
  /** Rows from the top: one byte a pixel if grey, else RGBA. */
  data: Uint8Array;
}

/** A very long page is drawn narrower than asked, so that it cannot exhaust memory. */
const MAX_PIXELS = 12_000_000;
const MAX_SIDE = 16_000;

let library: Promise<PDFiumLibrary> | undefined;

/** PDFium blocks its thread: call this in a worker. Throws if the file cannot be opened. */
export async function withDocument<T>(
  pdf: Uint8Array,
  read: (document: PDFiumDocument) => T | Promise<T>,
  password?: string,
): Promise<T> {
  const document = await (await (library ??= PDFiumLibrary.init())).loadDocument(pdf, password);
  try {
    // Without this, PDFium leaves out filled fields and signature marks.
    document.initializeFormFields();
    return await read(document);
  } finally {
    document.destroy();
  }
}

/** A page as a reader shows it: rotated, cropped, and with its fields and annotations. */
export function drawPage(
  document: PDFiumDocument,
  index: number,
  { width, grey = false }: { width: number; grey?: boolean },
): Promise<Bitmap> {
  const page = document.getPage(index);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const ratio = originalHeight / originalWidth;
  if (!(ratio > 0 && Number.isFinite(ratio))) throw new Error(`Page ${index + 1} cannot be read.`);
  const fitted = Math.min(width, Math.sqrt(MAX_PIXELS / ratio), MAX_SIDE / ratio);
  return page.render({
    width: Math.max(1, Math.round(fitted)),
    height: Math.max(1, Math.round(fitted * ratio)),
    colorSpace: grey ? 'Gray' : 'BGRA',
    render: 'bitmap',
    renderFormFields: true,
  });
}

/** In points, without reading what is on the pages. One that cannot be read has the size zero. */
export function pageSizes(document: PDFiumDocument) {
  const native = nativeOf(document);
  return Array.from({ length: document.getPageCount() }, (_, index) => {
    const size = receive(native, 8, (pointer) =>
      native._FPDF_GetPageSizeByIndexF(document['documentIdx'], index, pointer),
    );
    return { width: size.readFloatLE(0), height: size.readFloatLE(4) };
  });
}
