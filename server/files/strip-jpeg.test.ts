import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { stripJpeg } from './strip-jpeg';

const picture = (width = 64) =>
  sharp({
    create: { width, height: 48, channels: 3, background: 'white', noise: { type: 'gaussian' } },
  });
const located = () =>
  picture().withExif({ IFD0: { Artist: 'Ana' }, IFD3: { GPSLatitudeRef: 'N' } });
const pixelsOf = (jpeg: Buffer) => sharp(jpeg).raw().toBuffer();

test.each([false, true])(
  'metadata goes, and pixels and colours stay (progressive: %s)',
  async (progressive) => {
    const xmp = '<x:xmpmeta xmlns:x="adobe:ns:meta/">Ana</x:xmpmeta>';
    const sent = await located().withXmp(xmp).withIccProfile('p3').jpeg({ progressive }).toBuffer();
    const stripped = stripJpeg(sent);
    const facts = await sharp(stripped).metadata();
    expect([facts.exif, facts.xmp, facts.hasProfile]).toEqual([undefined, undefined, true]);
    expect(await pixelsOf(stripped)).toEqual(await pixelsOf(sent));
  },
);

test('one that is turned, too large, cut or followed by another is left to the decoder', async () => {
  const plain = await picture().jpeg().toBuffer();
  const others = [
    await picture().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    await sharp(plain).resize(2400, 1800).jpeg().toBuffer(),
    plain.subarray(0, -50),
    Buffer.concat([plain, await located().jpeg().toBuffer()]),
  ];
  expect(stripJpeg(plain)).toBe(plain);
  expect(others.map(stripJpeg)).toEqual(others.map(() => undefined));
});

test('no damage to a header makes it throw, or lets EXIF data through', async () => {
  const sent = await located().jpeg().toBuffer();
  const harms = fc.array(fc.tuple(fc.integer({ min: 6, max: 500 }), fc.nat(255)), { maxLength: 5 });
  fc.assert(
    fc.property(harms, (changes) => {
      const harmed = Buffer.from(sent);
      for (const [at, byte] of changes) harmed[at] = byte;
      expect(stripJpeg(harmed)?.includes('Exif') ?? false).toBe(false);
    }),
    { seed: 15, numRuns: 1000 },
  );
});
