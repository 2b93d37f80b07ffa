import { expect, it } from 'vitest';
import { readPageText } from '../../platform/pdf/page-text';
import { withDocument } from '../../platform/pdf/pdfium';
import { makePdf, stream } from '../pdf/testing/make-pdf';

it('reads an Arabic word that is put whole on one of its glyphs, with nothing for the others', async () => {
  const map = '3 beginbfchar <03f2> <> <0392> <> <03a3> <0633064406270645> endbfchar';
  const pdf = makePdf({
    pages: [
      {
        content: 'BT /A 14 Tf 72 700 Td <03f2039203a3> Tj ET',
        entries: '/Resources <</Font <</A 20 0 R>>>>',
      },
    ],
    objects: {
      20: '<</Subtype /Type0 /BaseFont /A /Encoding /Identity-H /DescendantFonts [21 0 R] /ToUnicode 22 0 R>>',
      21: '<</Subtype /CIDFontType2 /BaseFont /A /DW 500>>',
      22: stream(map),
    },
  });
  expect(await withDocument(pdf, (document) => readPageText(document, 0))).toEqual(['سلام']);
});
