import type { PDFiumDocument } from '@hyzyla/pdfium';
import { nativeOf, receive } from './native';

export interface Character {
  text: string;
  /** Left, bottom, right and top of its line of type, in the page's own coordinates. */
  box: [number, number, number, number];
  isBold: boolean;
  /** In radians. */
  angle: number;
  /** The file names no character for the glyph, so `text` is only the glyph's number. */
  isUnnamed: boolean;
}

const RECT_BYTES = 16;
const BOLD = 600;
const MAX_CHARACTERS = 100_000;

/** A page's characters in PDFium's order, with the spaces and line ends that it infers. */
export function readCharacters(document: PDFiumDocument, index: number): Character[] {
  const native = nativeOf(document);
  const page = native._FPDF_LoadPage(document['documentIdx'], index);
  const text = native._FPDFText_LoadPage(page);
  try {
    const count = Math.min(Math.max(native._FPDFText_CountChars(text), 0), MAX_CHARACTERS);
    const rects = receive(native, count * RECT_BYTES + 1, (pointer) => {
      for (let at = 0; at < count; at++)
        native._FPDFText_GetLooseCharBox(text, at, pointer + at * RECT_BYTES);
    });
    return Array.from({ length: count }, (_, at) => {
      const side = (place: number) => rects.readFloatLE(at * RECT_BYTES + place * 4);
      const code = native._FPDFText_GetUnicode(text, at) >>> 0;
      return {
        text: code > 0x10ffff ? '\ufffd' : String.fromCodePoint(code),
        box: [side(0), side(3), side(2), side(1)],
        isBold: native._FPDFText_GetFontWeight(text, at) >= BOLD,
        angle: native._FPDFText_GetCharAngle(text, at),
        isUnnamed: native._FPDFText_HasUnicodeMapError(text, at) === 1,
      };
    });
  } finally {
    native._FPDFText_ClosePage(text);
    native._FPDF_ClosePage(page);
  }
}
