import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fillPdf } from '../forms/fill-pdf';
import { lastSignature } from '../pki/testing/workbench';
import { fitText } from './fill/fit-text';
import { signPdf } from './sign-pdf';
import { openPdf } from './syntax/open-pdf';
import { difference, picture } from './testing/look';
import { makeForm, makePdf, replaced, stream, text } from './testing/make-pdf';
import {
  appended,
  authority,
  certified,
  inspect,
  requestFor,
  sign,
  signedByStranger,
  addField,
  verify,
} from './testing/sign';
import { boxesOf, inkIn, valuesIn } from './testing/values';

const OFFICER = '/FT /Sig /Rect [72 570 300 640] /TU (Signature of the approving officer)';
const APPLICANT = '/FT /Sig /Rect [72 170 300 240] /TU (Signature of the applicant)';
const TOWN = '/FT /Tx /Rect [72 400 200 416] /TU (Town)';
const SEAL = { signer: { kind: 'agency' } } as const;
const attempt = (pdf, changes) => signPdf(requestFor(pdf, { roots: authority.chain, ...changes }));
const fill = (pdf, values) => fillPdf({ pdf, locale: 'en', values });
const markOn = async (pdf, changes?) =>
  difference(await picture(pdf, 1, 612), await picture((await sign(pdf, changes)).pdf, 1, 612));

describe('which box the mark takes', () => {
  it('is refused with the list unless one box is clearly the signer’s', async () => {
    const pdf = makeForm([OFFICER, APPLICANT]);
    expect(await inspect(pdf)).toMatchObject({
      cause: 'several_boxes',
      message: expect.stringMatching(/field0.*officer.*field1.*applicant/),
    });
    expect(await inspect(makeForm([OFFICER]))).toMatchObject({ cause: 'several_boxes' });
    expect(await inspect(pdf, 'other')).toMatchObject({ cause: 'unknown_box' });
    expect((await inspect(pdf, 'field1')).box).toEqual({
      signField: 'field1',
      label: 'Signature of the applicant',
      page: 1,
      rect: { left: 0.118, top: 0.697, width: 0.373, height: 0.088 },
    });
  });

  it.each([
    ['a named box', { signField: 'field1' }, 792 - 240],
    ['a text box', { signField: 'field2' }, 792 - 416],
    ['a given place', { signField: 'at:1,320,40,200,50' }, 40],
    ['blank space', { signField: 'none' }, 702],
    ['blank space for a seal', SEAL, 702],
    ['a seal’s named box', { ...SEAL, signField: 'field0' }, 792 - 640],
  ])('can be %s', async (_, changes, top) => {
    expect(
      Math.abs((await markOn(makeForm([OFFICER, APPLICANT, TOWN]), changes)).top - top),
    ).toBeLessThan(12);
  });

  it('is never off the page, or one that is signed already', async () => {
    const { pdf } = await sign(makeForm([TOWN]), { signField: 'field0' });
    for (const signField of ['field0', 'at:2,0,0,200,50', 'at:1,500,0,200,50'])
      expect(await inspect(pdf, signField)).toMatchObject({ cause: 'unknown_box' });
  });

  const lined = (...captions: string[]) =>
    makePdf({
      pages: [
        {
          content: captions
            .map(
              (caption, at) =>
                `${72 + 250 * at} 300 200 0.6 re f ${text(caption, 72 + 250 * at, 288, 9)}`,
            )
            .join(''),
        },
      ],
    });

  it.each([
    [
      'a ruled line over its caption',
      lined('Signature of the officer', 'Firma del solicitante'),
      322,
    ],
    [
      'underscores after it',
      makePdf({ pages: [{ content: text(`Signature: ${'_'.repeat(30)}`, 72, 302, 11) }] }),
      125,
    ],
  ])('is the signer’s printed line: %s', async (_, pdf, left) => {
    const mark = await markOn(pdf);
    expect(mark.inkCovered).toBe(0);
    expect(Math.abs(mark.left - left)).toBeLessThan(12);
    expect(Math.abs(mark.bottom - 490)).toBeLessThan(10);
  });

  it('is blank space when two lines could be the signer’s', async () => {
    expect((await inspect(lined('Signature', 'Signature'))).box.signField).toBe('none');
    const pages = [text('Sign here'), `72 300 200 0.6 re f ${text('Signature', 72, 288, 9)}`];
    const pdf = makePdf({ pages: pages.map((content) => ({ content })) });
    expect((await inspect(pdf)).box.signField).toBe('none');
  });
});

describe('filling', () => {
  it('keeps every line inside its box, and loses no letter', () => {
    const frames = fc.record({
      width: fc.integer({ min: 20, max: 300 }),
      height: fc.integer({ min: 8, max: 80 }),
      size: fc.constantFrom(0, 8, 14),
      align: fc.constantFrom(0, 0.5, 1),
      isMultiline: fc.boolean(),
      cells: fc.constantFrom(undefined, 10),
    });
    const property = fc.property(
      fc.stringMatching(/^[A-Wa-z][A-Wa-z ]{0,60}$/),
      frames,
      (words, frame) => {
        const lines = fitText(words, frame);
        fc.pre(lines !== undefined);
        const glyphs = lines.flatMap(({ runs }) => runs.flatMap((run) => run.glyphs));
        expect(glyphs.filter(({ codePoints }) => codePoints[0] !== 32)).toHaveLength(
          words.replaceAll(' ', '').length,
        );
        for (const { runs, size, x, baseline } of lines) {
          const width = runs.reduce((sum, run) => sum + (run.advanceWidth * size) / 1000, 0);
          expect(
            Math.min(x, frame.width - x - width, baseline, frame.height - baseline - 0.72 * size),
          ).toBeGreaterThan(-0.01);
        }
      },
    );
    fc.assert(property, { seed: 3, numRuns: 60 });
  });

  it('takes a box too low to be read for one that is too small', () => {
    const frame = { width: 200, size: 0, align: 0, isMultiline: false };
    expect([7, 4].map((height) => fitText('Cobán', { ...frame, height })?.length)).toEqual([
      1,
      undefined,
    ]);
  });

  it('draws the values that a file left to the reader before it is signed', async () => {
    const { pdf } = await sign(
      makeForm([`${TOWN} /V (Coban)`, APPLICANT], { form: '/NeedAppearances true' }),
    );
    const [town] = await boxesOf(pdf);
    expect(town.widgets[0].dict.has('AP')).toBe(true);
    expect(inkIn(await picture(pdf, 1, 1224), town)).toBeGreaterThan(50);
    expect(pdf.lastIndexOf('NeedAppearances')).toBe(pdf.indexOf('NeedAppearances'));
  });

  it('draws an answer that the form came with, and leaves no script that could change it', async () => {
    const script = '<</S /JavaScript /JS (this.resetForm\\(\\))>>';
    const form = makeForm([`${TOWN} /V (Coban) /AP <</N 20 0 R>>`], {
      catalog: `/OpenAction ${script} /Names <</JavaScript <</Names [(a) ${script}]>>>>`,
      objects: { 20: stream('', '/Subtype /Form /BBox [0 0 1 1]') },
    });
    const { pdf } = await sign(form, { values: { field0: 'Coban' } });
    expect(inkIn(await picture(pdf, 1, 1224), (await boxesOf(pdf))[0])).toBeGreaterThan(50);
    const file = await openPdf(pdf);
    expect([...file.catalog.keys()].join()).not.toMatch(/OpenAction|Names/);
    expect(file.get(file.catalog, 'AcroForm', 'SigFlags')).toBe(3);
  });

  it('names an unknown field and an option that is not offered', async () => {
    const pdf = makeForm(['/FT /Ch /Rect [72 400 200 416] /Opt [(North) (South)]']);
    expect(await fill(pdf, { other: 'x' })).toMatchObject({ cause: 'unknown_box' });
    expect(await fill(pdf, { field0: 'East' })).toMatchObject({ cause: 'bad_value' });
  });

  it('leaves a certified file its XFA copy, and its certification', async () => {
    const form = await certified(
      makeForm([TOWN, APPLICANT], { form: '/XFA 20 0 R', objects: { 20: stream('<xdp/>') } }),
      2,
    );
    const { pdf } = await sign((await fill(form, { field0: 'Cobán' })).pdf);
    expect((await verify(pdf)).signatures.map(({ status }) => status)).toEqual([
      'unknown_signer',
      'intact',
    ]);
  });
});

describe('a later fill', async () => {
  const { pdf: signed } = await sign(
    makeForm([`${TOWN} /V (Coban)`, '/FT /Tx /Rect [72 300 200 316] /MaxLen 5', APPLICANT]),
  );
  const { pdf: filled } = await fill(signed, { field1: 'P-1' });

  it('verifies only under a later trusted signature', async () => {
    const stranger = await signedByStranger(filled, (revision, V) =>
      addField(revision, '').set('V', V),
    );
    const sealed = await attempt(filled, SEAL);
    const verdicts = await Promise.all(
      [filled, stranger, sealed.pdf].map(async (pdf) => (await verify(pdf)).verdict),
    );
    expect(verdicts).toEqual(['changed', 'changed', 'intact']);
    expect(await valuesIn(sealed.pdf)).toEqual({ field0: 'Coban', field1: 'P-1' });
  });

  it('is refused for what is signed, and for what does not fit', async () => {
    expect(await attempt(signed, { ...SEAL, values: { field0: 'Antigua' } })).toMatchObject({
      cause: 'locked_field',
    });
    expect(await attempt(signed, { ...SEAL, values: { field1: 'P-12345' } })).toMatchObject({
      cause: 'does_not_fit',
    });
  });

  it('cannot move its box over the text', async () => {
    const [, { ref }] = await boxesOf(filled);
    const moved = await appended(filled, (revision) =>
      revision.edit(ref).set('Rect', [72, 690, 200, 716]),
    );
    expect(await attempt(moved, SEAL)).toMatchObject({ cause: 'would_not_verify' });
  });

  it('is no way to seal a file that was changed after its signature', async () => {
    const forged = replaced(signed, 'owe 100', 'owe 900');
    expect(await attempt(forged, SEAL)).toMatchObject({ cause: 'would_not_verify' });
    expect(await inspect(forged)).toMatchObject({ cause: 'would_not_verify' });
  });
});

describe('limits', () => {
  it('stops reading a small file that unpacks to millions of objects', async () => {
    const packed = deflateSync(`30 0 [${'<<>>'.repeat(2_000_000)}]`).toString('latin1');
    const objects = { 20: stream(packed, '/Type /ObjStm /N 1 /First 5 /Filter /FlateDecode') };
    const pdf = replaced(
      makePdf({ catalog: '/AcroForm <</Fields 30 0 R>>', objects }),
      /startxref\n\d+/,
      'startxref\n0',
    );
    expect(await inspect(pdf)).toMatchObject({ cause: 'too_complex' });
    expect((await verify(pdf)).verdict).toBe('unreadable');
  });

  it('calls a file that was cut short damaged, signed or not', async () => {
    const { pdf } = await sign(makePdf());
    for (const cut of [pdf.subarray(0, -3000), makePdf().subarray(0, 500)])
      expect((await verify(cut)).verdict).toBe('damaged');
  });

  it('shortens a long name in the certificate, and nowhere else', async () => {
    const name = 'María de los Ángeles Fernández de Córdoba y Álvarez de Toledo Ñáñez';
    const { pdf } = await sign(makePdf(), { signer: { kind: 'citizen', name } });
    expect((await lastSignature(pdf)).signer.name).toBe(
      `${name.slice(0, 42)}… (self-declared name)`,
    );
    expect((await verify(pdf)).signatures[0].signerName).toBe(name);
  });
});
