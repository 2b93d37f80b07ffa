import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readFields } from '../pdf/fields';
import type { Revision } from '../pdf/syntax/revision';
import { Ref } from '../pdf/syntax/values';
import { makeForm, makePdf, replaced, stream, text } from '../pdf/testing/make-pdf';
import { addField, agency, appended, authority, impostor, parsed } from '../pdf/testing/sign';
import { sign, signedByStranger, streamOf, verify } from '../pdf/testing/sign';

const [CATALOG, PAGES, FONT, FIELD, PAGE, CONTENT] = [1, 2, 4, 10, 100, 101].map((n) => new Ref(n));
const FORGED = text('I owe 999 dollars.');
const OVER_TEXT = '/Rect [105 696 140 714]';
const IN_BLANK = '/Rect [72 300 272 360]';
const WHITE_OUT = '1 g 0 0 1 1 re f';

const original = makeForm(['/FT /Tx /V (Ana) /Rect [72 600 300 620]'], {
  catalog: '/OCProperties 30 0 R',
});
const { pdf: signed } = await sign(original);

async function outcome(pdf: Uint8Array) {
  const { valid, verdict, signatures } = await verify(pdf);
  expect(valid).toBe(verdict === 'intact');
  return `${verdict}: ${signatures.map(({ status }) => status).join(' ')}`;
}

const addValidationData = (revision: Revision, item = revision.add(streamOf('0\0'))) =>
  revision.append(revision.editCatalogEntry('DSS'), 'OCSPs', [item]);
const secondField = (revision: Revision) => revision.edit(readFields(revision.file)[1]?.entry);
const countersigned = (pdf: Uint8Array, entries: string, drawing?: string) =>
  signedByStranger(pdf, (revision, V) => addField(revision, entries, drawing).set('V', V));

const EDITS: Record<string, (revision: Revision) => unknown> = {
  'new page content': (r) => r.replace(CONTENT, streamOf(FORGED)),
  'more page content': (r) => r.edit(PAGE).set('Contents', [CONTENT, r.add(streamOf(FORGED))]),
  'another font': (r) => r.edit(FONT).set('BaseFont', 'Symbol'),
  'an inherited crop': (r) => r.edit(PAGES).set('CropBox', [0, 0, 612, 400]),
  'another page': (r) => r.append(r.edit(PAGES), 'Kids', [r.add(parsed('<</Type /Page>>'))]),
  'a comment': (r) =>
    r.append(r.edit(PAGE), 'Annots', [parsed(`<</Subtype /FreeText ${IN_BLANK}>>`)]),
  'another answer': (r) => r.edit(FIELD).set('V', Buffer.from('Eve')),
  'a field under another name': (r) =>
    r.editCatalogEntry('AcroForm').set('Fields', [
      r.add(parsed('<</T (spouse) /Kids [10 0 R]>>')),
      ...readFields(r.file)
        .slice(1)
        .map(({ entry }) => entry),
    ]),
  'a new text field': (r) => addField(r, `/T (Note) /FT /Tx ${IN_BLANK}`),
  'a script': (r) => r.edit(CATALOG).set('OpenAction', parsed('<</S /JavaScript /JS (1)>>')),
  'an XFA form': (r) => r.editCatalogEntry('AcroForm').set('XFA', r.add(streamOf('<xdp/>'))),
  'an object that was missing': (r) => r.replace(new Ref(30), parsed('<</D <</BaseState /OFF>>>>')),
  'the mark moved': (r) => secondField(r).set('Rect', [72, 680, 300, 740]),
  'the signature dropped': (r) => secondField(r).delete('V'),
  'a mark with no signature': (r) => addField(r, '/T (Empty) /Rect [200 696 220 714]', WHITE_OUT),
  'content listed as validation data': (r) => {
    r.replace(CONTENT, streamOf(FORGED));
    addValidationData(r, CONTENT);
  },
};

describe('what may follow a signature', () => {
  it('allows validation data, an empty field and a line break', async () => {
    const extended = await appended(signed, (revision) => {
      addValidationData(revision);
      addField(revision, IN_BLANK);
    });
    expect(await outcome(extended)).toBe('intact: intact');
    expect(await outcome(Buffer.concat([signed, Buffer.from('\r\n')]))).toBe('intact: intact');
  });

  it('allows a stranger to sign unseen, in blank space or on a ruled line', async () => {
    const ruled = await sign(makePdf({ pages: [{ content: '60 310 m 300 310 l S' }] }));
    for (const pdf of [
      await countersigned(signed, ''),
      await countersigned(signed, IN_BLANK, WHITE_OUT),
      await countersigned(ruled.pdf, IN_BLANK, WHITE_OUT),
    ]) {
      expect(await outcome(pdf)).toBe('intact: intact unknown_signer');
    }
  });

  it.each(Object.entries(EDITS))('finds %s, however it is dressed up', async (_, edit) => {
    const withData = await appended(signed, (revision) => {
      edit(revision);
      addValidationData(revision);
    });
    const withSignature = await signedByStranger(signed, (revision, signature) => {
      edit(revision);
      addField(revision, '').set('V', signature);
    });
    const between = await sign(await appended(signed, edit));
    expect(await outcome(withData)).toBe('changed: changed');
    expect(await outcome(withSignature)).toBe('changed: changed unknown_signer');
    expect(await outcome(between.pdf)).toBe('changed: changed intact');
  });

  it.each([
    ['hides a number', OVER_TEXT],
    ['writes in the empty part of a box', '/Rect [200 602 290 618]'],
    ['fills the empty half of the page', '/Rect [0 120 612 560]'],
    ['hides the earlier mark', '/Rect [400 30 580 90]'],
    ['grows when the page is zoomed out', `${IN_BLANK} /F 12`],
    ['is off the page only until a number overflows', '/Rect [99999999999 696 700 714]'],
    ['runs a script', '/AA <</PO <</S /JavaScript /JS (1)>>>>'],
    ['takes the name of an answer', '/T (field0)'],
    ['is really a comment', `${IN_BLANK} /Subtype /FreeText`],
  ])('finds a sound signature whose mark %s', async (_, entries) => {
    expect(await outcome(await countersigned(signed, entries, WHITE_OUT))).toBe(
      'changed: changed unknown_signer',
    );
  });

  it.each([
    [IN_BLANK, 'intact: intact unknown_signer'],
    [OVER_TEXT, 'changed: changed unknown_signer'],
  ])('judges a stranger’s mark in the form’s own field at %s', async (place, expected) => {
    const first = await sign(makeForm(['/FT /Sig /Rect [72 90 290 150]', `/FT /Sig ${place}`]), {
      signField: 'field0',
    });
    const pdf = await signedByStranger(first.pdf, (revision, signature) => {
      const drawing = revision.add(streamOf(WHITE_OUT, '/Subtype /Form /BBox [0 0 1 1]'));
      secondField(revision)
        .set('V', signature)
        .set('AP', new Map([['N', drawing]]));
    });
    expect(await outcome(pdf)).toBe(expected);
  });

  it('lets a stranger shrink the field that they sign to nothing, but not move it', async () => {
    const first = await sign(makeForm(['/FT /Sig /Rect [72 90 290 150]', `/FT /Sig ${IN_BLANK}`]), {
      signField: 'field0',
    });
    const signedAt = (place: number[]) =>
      signedByStranger(first.pdf, (r, V) => secondField(r).set('V', V).set('Rect', place));
    expect((await verify(await signedAt([0, 0, 0, 0]))).valid).toBe(true);
    expect((await verify(await signedAt([105, 696, 140, 714]))).valid).toBe(false);
  });

  it('finds a field that was planted over the text for our own next mark to fill', async () => {
    const planted = await appended(signed, (revision) => addField(revision, OVER_TEXT));
    expect(await outcome((await sign(planted)).pdf)).toBe('changed: changed intact');
  });

  it('finds a second mark that borrows an earlier signature', async () => {
    const pdf = await appended(signed, (revision) => {
      addValidationData(revision);
      addField(revision, IN_BLANK, WHITE_OUT).set('V', secondField(revision).get('V')!);
    });
    expect(await outcome(pdf)).toBe('changed: changed');
  });

  it('finds what only a reader that repairs the file would show', async () => {
    const unlisted = Buffer.concat([signed, Buffer.from(`101 0 obj\n${stream(FORGED)}\nendobj\n`)]);
    const extended = await appended(signed, addValidationData);
    for (const pdf of [
      unlisted,
      await appended(unlisted, addValidationData),
      replaced(extended, /\d+(?=\n%%EOF\n$)/, '7'),
      replaced(extended, /\/Size \d+(?![^]*\/Size)/, '/Size 5'),
      Buffer.concat([signed, Buffer.from('% a comment')]),
    ]) {
      expect(await outcome(pdf)).toBe('changed: changed');
    }
  });
});

describe('changed bytes', () => {
  const envelope = signed.indexOf('/Contents <30') + '/Contents <'.length;
  const withByte = (at: number, byte: number) => Buffer.from(signed).fill(byte, at, at + 1);

  it('calls a file changed when its text was edited or moved', async () => {
    expect(await outcome(replaced(signed, 'owe 100', 'owe 900'))).toBe('changed: changed');
    expect(await outcome(replaced(signed, 'owe 100', 'owe 1000'))).toBe('changed: changed');
  });

  it('accepts no file with one byte changed, or with its end cut off', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.nat(signed.length - 1),
        fc.integer({ min: 1, max: 255 }),
        async (at, bits) => {
          expect((await verify(withByte(at, signed[at]! ^ bits))).valid).toBe(false);
          expect((await verify(signed.subarray(0, at))).valid).toBe(false);
        },
      ),
      { seed: 4, numRuns: 30 },
    );
  });

  it('accepts no changed digit in the signature, its certificates, timestamp or padding', async () => {
    const place = fc.integer({ min: envelope, max: signed.indexOf('>', envelope) - 1 });
    await fc.assert(
      fc.asyncProperty(place, fc.constantFrom(...Buffer.from('018fA')), async (at, digit) => {
        fc.pre(signed[at] !== digit);
        expect((await verify(withByte(at, digit))).valid).toBe(false);
      }),
      { seed: 4, numRuns: 50 },
    );
  });
});

describe('who signed', () => {
  it('believes nothing that an unknown authority says, even under the agency’s name', async () => {
    const { pdf } = await sign(original, { authority: impostor, signer: { kind: 'agency' } });
    expect(await verify(pdf)).toMatchObject({
      valid: false,
      verdict: 'unknown_signer',
      signatures: [{ kind: 'other', agencyId: null, agencyName: null, verificationCode: null }],
    });
    const bothRoots = [authority.chain.join('') + impostor.chain.join('')];
    expect(await verify(pdf, bothRoots)).toMatchObject({
      valid: true,
      signatures: [{ kind: 'agency' }],
    });
  });

  it.each([
    agency.name,
    `${agency.name} (agency seal)`,
    'x:agency:coban',
    'a,OU=Agency seal\0\u202e',
  ])('never takes a citizen called %j for the agency', async (name) => {
    const { pdf } = await sign(original, { signer: { kind: 'citizen', name } });
    expect((await verify(pdf)).signatures).toMatchObject([{ kind: 'citizen', nameDeclared: true }]);
  });

  it('tells an unsigned PDF from other files', async () => {
    expect(await outcome(original)).toBe('unsigned: ');
    expect(await outcome(Buffer.from('Dear Sir'))).toBe('unreadable: ');
  });
});
