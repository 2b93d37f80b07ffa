import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createDocument, finishDocument, writeText } from './document';
import { mainFont } from './fonts';
import { joinLines, readPageText } from './page-text';
import { drawPage, withDocument } from './pdfium';
import { drawable, splitIntoRuns, wrap } from './runs';
import { shapeRun, widthOfRuns } from './shape';

const drawnOrder = (line) =>
  splitIntoRuns(line, 'regular')
    .flatMap((run) => shapeRun(run).glyphs)
    .map((glyph) => String.fromCodePoint(...glyph.codePoints))
    .join('');

function write(draw) {
  const doc = createDocument({ title: 'Test', language: 'en' });
  draw(doc);
  return finishDocument(doc);
}

describe('runs', () => {
  test('orders right-to-left words, their brackets and their numbers', () => {
    expect(drawnOrder('To שרה (לוי) 12 today')).toBe('To 12 (יול) הרש today');
    expect(drawnOrder('١٢٣')).toBe('١٢٣');
  });

  test('spells out a character that no font has', () => {
    expect(drawable('Ana 🦖\u0000')).toBe('Ana [U+1F996][U+0000]');
  });

  test('draws any text without an empty glyph', () => {
    const property = fc.property(fc.string({ unit: 'grapheme', maxLength: 6 }), (text) => {
      const glyphs = splitIntoRuns(text, 'regular').flatMap((run) => shapeRun(run).glyphs);
      expect(glyphs.map((glyph) => glyph.id)).not.toContain(0);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('wraps within the width and loses no letter', () => {
    const property = fc.property(
      fc.stringMatching(/^[a-zñ -]{0,120}$/, { size: 'max' }),
      (text) => {
        const lines = wrap(text, 'regular', 8);
        expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
        for (const line of lines)
          expect(widthOfRuns(splitIntoRuns(line, 'regular'))).toBeLessThan(8.2);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 25 });
  });

  test("uses the operator's fonts", async () => {
    const folder = mkdtempSync(join(tmpdir(), 'fonts-'));
    onTestFinished(() => {
      vi.unstubAllEnvs();
      rmSync(folder, { recursive: true });
    });
    const font = 'pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf';
    copyFileSync(createRequire(import.meta.url).resolve(font), join(folder, 'own.ttf'));
    vi.stubEnv('PDF_FONTS_DIR', folder).resetModules();
    const fresh = await import('./runs');
    expect(fresh.splitIntoRuns('♫', 'regular')[0].font.familyName).toBe('Liberation Sans');
  });
});

describe('documents', () => {
  test.each([
    'José Ñúñez',
    'Nguyễn Đức',
    'Ελένη Иван',
    '王小明',
    '김민준',
    'प्रिया',
    'สมชาย',
    'שרה',
    '≤5',
  ])('%s leaves ink and reads back', async (name) => {
    await withDocument(await write((doc) => writeText(doc, name)), async (document) => {
      const { data } = await drawPage(document, 0, { width: 600, grey: true });
      expect(data.filter((shade) => shade < 160).length).toBeGreaterThan(name.length * 6);
      expect(readPageText(document, 0)).toEqual([name]);
    });
  });

  test.each([
    'محمد علي، السلام عليكم',
    'رقم الهاتف 123 (لا يوجد) شكرا',
    'Name: سارة أحمد',
    'שלום עולם 2027',
  ])('reads %s back in the order in which it was written', async (line) => {
    const pdf = await write((doc) => ['A heading', line].forEach((text) => writeText(doc, text)));
    const text = await withDocument(pdf, (document) => readPageText(document, 0));
    expect(text).toEqual(['A heading', line]);
  });

  test('shapes a Hindi syllable once, however often it comes', async () => {
    const layout = vi.spyOn(mainFont('bold'), 'layout');
    onTestFinished(() => layout.mockRestore());
    await write((doc) => writeText(doc, 'किताब ताकि बता '.repeat(200), { weight: 'bold' }));
    expect(
      layout.mock.calls
        .map(([text]) => text)
        .filter((text) => text.trim())
        .sort(),
    ).toEqual(['कि', 'ता', 'ब']);
  });

  test('long text flows over pages and reads back as a paragraph', async () => {
    const pdf = await write((doc) => writeText(doc, 'one more word '.repeat(400)));
    const pages = await withDocument(pdf, (document) => {
      expect(document.getPageCount()).toBe(2);
      return [0, 1].map((index) => readPageText(document, index));
    });
    expect(pages[0]).toHaveLength(1);
    expect(pages.flat().join(' ')).toBe('one more word '.repeat(400).trim());
  });

  test("a page's text includes its filled fields", async () => {
    const pdf = await write((doc) => {
      doc.font('Helvetica').initForm();
      doc.formText('amount', 60, 200, 200, 20, { value: '1,500' });
      doc.formText('empty', 60, 240, 200, 20);
      writeText(doc, 'Payment');
    });
    const text = await withDocument(pdf, (document) => readPageText(document, 0));
    expect(text).toEqual(['Payment', 'amount: 1,500']);
  });

  test('after a crash of PDFium, the file is read again on a new one', async () => {
    const instances = new Set();
    const pages = await withDocument(await write(() => {}), (document) => {
      if (instances.add(document.module).size === 1) throw new WebAssembly.RuntimeError('Aborted');
      return document.getPageCount();
    });
    expect(pages).toBe(1);
  });

  test('headings and list items stay on their own lines', () => {
    const text =
      'Terms\r\nThe holder must keep the stall clean and\r\nopen, and must also do these\r\na) pay';
    expect(joinLines(text)).toEqual([
      'Terms',
      'The holder must keep the stall clean and open, and must also do these',
      'a) pay',
    ]);
  });
});
