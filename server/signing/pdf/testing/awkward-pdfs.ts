import { makeForm, makePdf, replaced, stream } from './make-pdf';

const shifted = (pdf: Buffer) =>
  replaced(pdf, '%PDF-1.7\n', '%PDF-1.7\n% added by a mail filter\n');

/** Ways in which ordinary files differ, all of which readers open without complaint. */
export const AWKWARD_PDFS: Record<string, Buffer> = {
  'a cross-reference table': makePdf(),
  'object streams': makePdf({ xref: 'stream' }),
  'hybrid cross-references': makePdf({ xref: 'hybrid' }),
  'every offset wrong': shifted(makePdf()),
  'every offset wrong, and object streams': shifted(makePdf({ xref: 'stream' })),
  'one offset wrong': replaced(makePdf(), '0000000015 00000 n', '0000000019 00000 n'),
  'a table numbered from 1': replaced(makePdf(), 'xref\n0 ', 'xref\n1 '),
  'an impossible generation': replaced(makePdf(), '65535 f', '65536 f'),
  'too small a size': replaced(makePdf(), '/Size 102', '/Size 101'),
  'a wrong stream length': replaced(makePdf(), /\/Length \d\d/, '/Length 10'),
  'junk before the header': Buffer.concat([Buffer.from('\ufeff\r\n'), makePdf()]),
  'junk after the end': Buffer.concat([makePdf(), Buffer.alloc(2000), Buffer.from('</html>')]),
  'no final line break': makePdf().subarray(0, -1),
  'unusual names and numbers': makePdf({
    pages: [{ entries: '/MediaBox [0 0 595.27559055118115 841.8] /#82l#20x (a\\051\\\nb)' }],
  }),
  'a static XFA form': makeForm(['/FT /Tx /V (Ana) /Rect [72 600 300 620]'], {
    form: '/XFA 20 0 R',
    objects: { 20: stream('<xdp/>') },
  }),
  'fields that readers must draw': makeForm(['/FT /Tx /Rect [72 600 300 620]'], {
    form: '/NeedAppearances true',
  }),
  'a signature field apart from its widget': makePdf({
    pages: [{ entries: '/Annots 14 0 R' }],
    catalog: '/AcroForm 12 0 R',
    objects: {
      10: '<</FT /Sig /T (applicant) /Kids [11 0 R]>>',
      11: '<</Type /Annot /Subtype /Widget /Parent 10 0 R /Rect [300 160 72 100]>>',
      12: '<</Fields 13 0 R>>',
      13: '[10 0 R]',
      14: '[11 0 R]',
    },
  }),
  'a signature field and an answer': makeForm([
    '/FT /Sig /Rect [72 90 290 150]',
    '/FT /Tx /V (Ana) /Rect [320 90 540 150]',
  ]),
};
