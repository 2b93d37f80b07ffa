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

type Reader<T> = (document: PDFiumDocument) => T | Promise<T>;

async function readOnce<T>(pdf: Uint8Array, read: Reader<T>, password?: string): Promise<T> {
  const document = await (await (library ??= PDFiumLibrary.init())).loadDocument(pdf, password);
  // This build can corrupt its heap on a JPEG 2000 image, so no later file may share that heap.
  if (Buffer.from(pdf.buffer, pdf.byteOffset, pdf.length).includes('JPXDecode'))
    library = undefined;
  try {
    // Without this, PDFium leaves out filled fields and signature marks.
    document.initializeFormFields();
    return await read(document);
  } finally {
    document.destroy();
  }
}

/**
 * PDFium blocks its thread: call this in a worker. Throws if the file cannot be opened. `read` may
 * run twice, since a crash of PDFium can be the doing of an earlier file.
 */
export async function withDocument<T>(
  pdf: Uint8Array,
  read: Reader<T>,
  password?: string,
): Promise<T> {
  for (let retries = 1; ; retries--) {
    try {
      return await readOnce(pdf, read, password);
    } catch (error) {
      const crashed = error instanceof WebAssembly.RuntimeError;
      if (crashed) library = undefined;
      if (!crashed || retries === 0) throw error;
    }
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
  if (!(ratio > 0 && Number.isFinite(ratio))) {
    nativeOf(document)._FPDF_ClosePage(page['pageIdx']);
    throw new Error(`Page ${index + 1} cannot be read.`);
  }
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
