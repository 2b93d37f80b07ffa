import fc from 'fast-check';
import { encode } from 'uqr';
import { describe, expect, it } from 'vitest';
import { difference, markWords, modulesIn, picture } from '../testing/look';
import { makeForm, makePdf, stream, text } from '../testing/make-pdf';
import { inspect, addField, requestFor, sign, signedByStranger, verify } from '../testing/sign';

const rows = (count: number, draw: (y: number) => string) =>
  Array.from({ length: count }, (_, row) => draw(row * 12)).join('');
const FULL_PAGE = rows(66, (y) => text('Wm'.repeat(40), 0, y, 12));

async function markOf(pdf: Uint8Array, width?: number) {
  const signed = await sign(pdf);
  const after = await picture(signed.pdf, signed.markPage!, width);
  return { after, ...difference(await picture(pdf, signed.markPage!, width), after) };
}

describe('what the mark says', () => {
  it('gives the declared name, the local time and the code', async () => {
    const { pdf, signedAt } = await sign(makePdf());
    const local = new Date(Date.parse(signedAt) - 6 * 3_600_000).toISOString();
    expect(await markWords(pdf)).toBe(
      `Digitally signed by (self-declared name) María Ñáñez ${local.slice(0, 10)} ${local.slice(11, 19)} UTC-06:00 Verification code: K7M2-9QXD-4HTB`,
    );
  });

  it('names the agency on a seal, in its language', async () => {
    const { pdf } = await sign(makePdf(), { signer: { kind: 'agency' }, language: 'es' });
    expect(await markWords(pdf)).toMatch(
      /^Sello electrónico del organismo Municipalidad de Cobán .*Código/,
    );
  });

  it.each(['Nguyễn Thị Hương', 'Ольга Παπαδάκη', '王小明', '김민준'])('writes %s', async (name) => {
    const { pdf } = await sign(makePdf(), { signer: { kind: 'citizen', name } });
    expect(await markWords(pdf)).toContain(name);
    expect((await verify(pdf)).signatures[0]?.signerName).toBe(name);
  });

  it('spells out a character that no font has, and cuts no long name', async () => {
    const name = `${'María de los Ángeles '.repeat(8)}🦜`;
    const { pdf } = await sign(makePdf(), { signer: { kind: 'citizen', name } });
    expect(await markWords(pdf)).toContain(name.replace('🦜', '[U+1F99C]'));
  });

  it('adds nothing that PDF/A-1 forbids', async () => {
    const claim = stream('<x xmlns:pdfaid="http://www.aiim.org/pdfa/ns/id/" pdfaid:part="1"/>');
    const pdf = makePdf({ catalog: '/Metadata 10 0 R', objects: { 10: claim } });
    const added = (await sign(pdf)).pdf.toString('latin1', pdf.length);
    const count = (word: string) => added.split(word).length - 1;
    expect(['/FontFile2', '/CIDSet', '/ToUnicode', '/Type0'].map(count)).toEqual([2, 2, 2, 2]);
    expect(added).toMatch(/\/F 132 .*trailer.*\/ID \[/s);
    expect(added).not.toMatch(/\/Device(RGB|Gray|CMYK)|\/SMask|\/Transparency|\/XRef|\/ObjStm/);
  });
});

describe('where the mark goes', () => {
  it.each([0, 90, 180, 270, -90])(
    'is upright, with its QR, on a cropped page turned %i°',
    async (turn) => {
      const inherited = `/MediaBox [-50 -50 900 900] /CropBox [40 300 540 760] /Rotate ${turn}`;
      const { after, left, top, bottom } = await markOf(makePdf({ inherited }), 1800);
      const { data, size } = encode(requestFor(Buffer.of()).verifyUrl, {
        boostEcc: true,
        maskPattern: 2,
        border: 4,
      });
      expect(modulesIn(after, left, top, bottom - top + 1, size)).toEqual(data);
    },
  );

  it('covers nothing, whatever the page holds', async () => {
    const [x, y] = [fc.integer({ min: 0, max: 600 }), fc.integer({ min: 0, max: 250 })];
    const item = fc
      .tuple(x, y, fc.nat(6))
      .map(
        ([x, y, kind]) =>
          [
            text('Total due', x, y, 18),
            `BT /F1 9 Tf 12 TL 30 Tc ${x} ${y} Td [(a) -9000 (b)] TJ (next) ' ET`,
            `q 0 1 -1 0 ${x} ${y} cm ${text('Sideways', 0, 0)} Q`,
            `${x} ${y} 90 30 re f`,
            `6 w ${x} ${y} m 300 40 l S`,
            `q 1 0 0 1 ${x} ${y} cm /Logo Do Q`,
            `q 40 0 0 40 ${x} ${y} cm BI /W 1 /H 1 /BPC 8 /CS /G ID \0 EI Q`,
          ][kind],
      );
    const objects = {
      3: '<</Font <</F1 4 0 R>> /XObject <</Logo 10 0 R>>>>',
      10: stream('0 0 20 20 re f', '/Subtype /Form /BBox [0 0 20 20] /Matrix [3 0 0 3 0 0]'),
    };
    await fc.assert(
      fc.asyncProperty(fc.array(item, { minLength: 3 }), fc.nat(3), async (items, turns) => {
        const pages = [{ content: items.join('\n'), entries: `/Rotate ${turns * 90}` }];
        const mark = await markOf(makePdf({ pages, objects }));
        expect(mark.right - mark.left).toBeGreaterThan(40);
        expect(mark.inkCovered).toBe(0);
      }),
      { seed: 4, numRuns: 30 },
    );
  });

  it('finds the blank part of a scan on tinted paper', async () => {
    const lines = Array.from({ length: 40 }, (_, row) => (row > 12 && row % 2 ? '\x20' : '\xe0'));
    const scan = stream(
      lines.join(''),
      '/Subtype /Image /Width 1 /Height 40 /BitsPerComponent 8 /ColorSpace /DeviceGray',
    );
    const objects = { 3: '<</XObject <</Scan 10 0 R>>>>', 10: scan };
    const mark = await markOf(
      makePdf({ pages: [{ content: '612 0 0 792 0 0 cm /Scan Do' }], objects }),
    );
    expect(mark.inkCovered).toBe(0);
    expect(mark.bottom).toBeLessThan(260);
  });

  it('fills the empty signature field, and avoids any other field', async () => {
    const inField = await markOf(makeForm(['/FT /Sig /Rect [72 400 300 460]']), 612);
    expect(inField.left).toBeGreaterThanOrEqual(72);
    expect(inField.right).toBeLessThanOrEqual(300);
    expect([inField.top, inField.bottom].every((y) => y >= 332 && y <= 392)).toBe(true);
    expect((await markOf(makeForm(['/FT /Tx /Rect [0 0 612 200]']), 612)).bottom).toBeLessThan(592);
  });

  it('keeps its share of a poster, however the poster gives its size', async () => {
    for (const inherited of ['/MediaBox [0 0 2448 3168]', '/MediaBox [0 0 153 198]']) {
      const mark = await markOf(makePdf({ inherited, pages: [{ entries: '/UserUnit 16' }] }), 612);
      expect(mark.right - mark.left).toBeCloseTo(228, -1);
    }
  });

  it('goes to an earlier page when the last is full, and to that page only', async () => {
    const shared = { entries: '/Annots 10 0 R' };
    const pdf = makePdf({
      pages: [shared, { ...shared, content: FULL_PAGE }],
      objects: { 10: '[]' },
    });
    const signed = await sign(pdf);
    expect(signed.markPage).toBe(1);
    expect(difference(await picture(pdf, 2), await picture(signed.pdf, 2)).right).toBe(-1);
  });

  it('gets a page of its own when there is no room, unless that would void a signature', async () => {
    const full = makePdf({ pages: [{ content: FULL_PAGE }] });
    const first = await sign(full);
    expect(first.markPage).toBe(2);
    expect(await inspect(first.pdf)).toMatchObject({ ok: true, pages: 2, signatures: 1 });

    const later = await sign(
      await signedByStranger(full, (revision, V) => addField(revision, '').set('V', V)),
    );
    expect(later.markPage).toBeNull();
    expect((await verify(later.pdf)).signatures[0]?.status).toBe('unknown_signer');
  });
});
