import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { signPdf } from './sign-pdf';
import { openPdf } from './syntax/open-pdf';
import { AWKWARD_PDFS } from './testing/awkward-pdfs';
import { difference, markWords, picture } from './testing/look';
import {
  CIPHER_VERSIONS,
  makeEncrypted,
  makeForm,
  makePdf,
  replaced,
  stream,
} from './testing/make-pdf';
import { certified, inspect, requestFor, sign, verify } from './testing/sign';

const FIELD = '/FT /Sig /Rect [72 100 300 160]';
const OTHER_FIELD = '/FT /Sig /Rect [72 300 300 360]';
const statuses = async (pdf: Uint8Array) =>
  (await verify(pdf)).signatures.map(({ status }) => status);

describe('signing', () => {
  it('reports the signature that the verifier then finds', async () => {
    const signed = await sign(makePdf());
    expect(signed.sha256).toBe(createHash('sha256').update(signed.pdf).digest('hex'));
    expect(await verify(signed.pdf)).toEqual({
      valid: true,
      verdict: 'intact',
      signatures: [
        {
          status: 'intact',
          kind: 'citizen',
          signerName: 'María Ñáñez',
          nameDeclared: true,
          confirmedBy: null,
          agencyId: 'coban',
          agencyName: 'Municipalidad de Cobán',
          issuerName: 'Municipalidad de Cobán signing authority',
          signedAt: signed.signedAt,
          timestamped: true,
          verificationCode: 'K7M2-9QXD-4HTB',
          certificateSerial: signed.certificateSerial,
          sha256: signed.sha256,
          problem: null,
        },
      ],
    });
  });

  it.each(Object.entries(AWKWARD_PDFS))('signs and then seals a file with %s', async (_, pdf) => {
    expect(await inspect(pdf)).toMatchObject({ ok: true, signatures: 0 });
    const first = await sign(pdf);
    const second = await sign(first.pdf, { signer: { kind: 'agency' } });
    expect(first.pdf.subarray(0, pdf.length).equals(pdf)).toBe(true);
    expect(second.certificateSerial).not.toBe(first.certificateSerial);
    expect((await openPdf(second.pdf)).repaired).toBe(false);
    expect((await verify(second.pdf)).signatures).toMatchObject([
      { status: 'intact', kind: 'citizen', sha256: first.sha256 },
      { status: 'intact', kind: 'agency', nameDeclared: false },
    ]);
  });

  it.each(CIPHER_VERSIONS)('signs a PDF %s with an owner password, twice', async (pdfVersion) => {
    const first = await sign(await makeEncrypted({ pdfVersion }));
    const { pdf } = await sign(first.pdf);
    expect(await statuses(pdf)).toEqual(['intact', 'intact']);
    expect((await openPdf(pdf)).encryption).toBeDefined();
    expect(await markWords(pdf)).toContain('María Ñáñez');
  });

  it.each([2, 3])(
    'signs a file certified at level %i, marking only its own field',
    async (level) => {
      const withField = await sign(await certified(makeForm([FIELD]), level));
      const without = await sign(await certified(makePdf(), level));
      expect([withField.markPage, without.markPage]).toEqual([1, null]);
      expect(await statuses(withField.pdf)).toEqual(['unknown_signer', 'intact']);
      expect(await statuses(without.pdf)).toEqual(['unknown_signer', 'intact']);
    },
  );

  it('leaves alone an empty field that an earlier signature locked', async () => {
    const lock = '/Lock <</Action /Include /Fields [(field1)]>>';
    const first = await sign(makeForm([`${FIELD} ${lock}`, OTHER_FIELD]), { signField: 'field0' });
    const second = await sign(first.pdf);
    expect(first.pdf.includes('/FieldMDP')).toBe(true);
    expect(difference(await picture(first.pdf), await picture(second.pdf)).left).toBeGreaterThan(
      300,
    );
  });
});

describe('refusals', async () => {
  const pages = (count: number) => makePdf({ pages: Array(count).fill({}) });
  const finalLock = `${FIELD} /Lock <</Action /All /P 1>>`;
  const xfa = {
    form: '/XFA 20 0 R',
    catalog: '/NeedsRendering true',
    objects: { 20: stream('<xdp/>') },
  };

  it.each([
    ['an empty file', 'not_a_pdf', Buffer.alloc(0)],
    ['a web page', 'not_a_pdf', Buffer.from('<html>Not found</html>')],
    ['a header alone', 'damaged', Buffer.from('%PDF-1.7\nnothing\n%%EOF')],
    ['half a file', 'damaged', pages(9).subarray(0, 1200)],
    ['half an update', 'damaged', (await sign(makePdf())).pdf.subarray(0, -2000)],
    ['a lost page', 'damaged', replaced(pages(2), '102 0 obj', 'xxxxxxxxx')],
    ['lost content', 'damaged', replaced(pages(2), '103 0 obj', 'xxxxxxxxx')],
    ['a looping page tree', 'damaged', replaced(pages(1), '[100 0 R]', '[  2 0 R]')],
    ['an open password', 'password_required', await makeEncrypted({ userPassword: 'secret' })],
    ['no permission', 'permissions_forbid_signing', await makeEncrypted({ permissions: {} })],
    ['a strict certification', 'certified_no_changes', await certified(makePdf(), 1)],
    ['a final signature', 'certified_no_changes', (await sign(makeForm([finalLock]))).pdf],
    ['a dynamic form', 'dynamic_form', makeForm([], xfa)],
    ['501 pages', 'too_many_pages', pages(501)],
  ])('refuses %s as %s', async (_, cause, pdf) => {
    expect(await inspect(pdf)).toMatchObject({ ok: false, cause });
    expect(await signPdf(requestFor(pdf))).toMatchObject({ ok: false, cause });
  });

  it('accepts 500 pages', async () => {
    expect((await sign(pages(500))).markPage).toBe(500);
  });

  it('either refuses a corrupted file or signs it validly', async () => {
    const slips = fc.array(fc.tuple(fc.nat(900), fc.constantFrom(...'<>[]()/ 09R\0')), {
      maxLength: 4,
    });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.values(AWKWARD_PDFS)),
        slips,
        async (sound, edits) => {
          const pdf = Buffer.from(sound);
          for (const [at, character] of edits) pdf.write(character, at);
          const result = await signPdf(requestFor(pdf));
          if (result.ok) expect((await verify(result.pdf)).verdict).toBe('intact');
          else expect(['damaged', 'not_a_pdf']).toContain(result.cause);
        },
      ),
      { seed: 4, numRuns: 40 },
    );
  });
});
