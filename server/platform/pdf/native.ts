import type { PDFiumDocument } from '@hyzyla/pdfium';

/** The parts of PDFium's C interface that its wrapper builds but does not offer. */
export type Native = Record<
  | '_FPDF_ClosePage'
  | '_FPDF_GetPageSizeByIndexF'
  | '_FPDF_LoadPage'
  | '_FPDFText_LoadPage'
  | '_FPDFText_ClosePage'
  | '_FPDFText_CountChars'
  | '_FPDFText_GetUnicode'
  | '_FPDFText_GetLooseCharBox'
  | '_FPDFText_GetFontWeight'
  | '_FPDFText_GetCharAngle'
  | '_FPDFText_HasUnicodeMapError'
  | '_FORM_OnAfterLoadPage'
  | '_FORM_OnBeforeClosePage'
  | '_FPDFPage_Flatten'
  | '_FPDFPage_GetAnnotCount'
  | '_FPDFPage_GetAnnot'
  | '_FPDFPage_CloseAnnot'
  | '_FPDFPage_RemoveAnnot'
  | '_FPDFAnnot_GetFlags'
  | '_FPDFAnnot_IsChecked'
  | '_FPDFAnnot_GetFormFieldType'
  | '_FPDFAnnot_GetFormFieldName'
  | '_FPDFAnnot_GetFormFieldAlternateName'
  | '_FPDFAnnot_GetFormFieldValue',
  (...handles: number[]) => number
> & {
  HEAPU8: Uint8Array;
  wasmExports: { malloc(bytes: number): number; free(pointer: number): void };
};

export const nativeOf = (document: PDFiumDocument): Native => document['module'];

/** Lends PDFium `size` bytes to write to, and returns a copy of them. */
export function receive(native: Native, size: number, write: (pointer: number) => void): Buffer {
  const pointer = native.wasmExports.malloc(size);
  try {
    native.HEAPU8.fill(0, pointer, pointer + size);
    write(pointer);
    return Buffer.from(native.HEAPU8.subarray(pointer, pointer + size));
  } finally {
    native.wasmExports.free(pointer);
  }
}
