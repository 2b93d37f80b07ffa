import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { runCli, SMALL_PDF } from '../testing';
import { readReport } from './read-report';
import { steps } from './steps';
import { newSheet, photograph } from './testing/paper';
import { slip } from './testing/slips';

const OCR = { timeout: 180_000 };
const SLIP = {
  date: '2024-03-14',
  lab: 'Alder Creek Diagnostics',
  values: [
    { name: 'Glucose, fasting', value: 92, unit: 'mg/dL', refLow: 70, refHigh: 99 },
    { name: 'Potassium', value: 4.2, unit: 'mmol/L', refLow: 3.5, refHigh: 5.1 },
  ],
};

const read = (bytes, options?) => readReport([async () => bytes], steps, options);

function pdfOf(draw, options?) {
  const sheet = newSheet(options);
  draw(sheet);
  return sheet.finish();
}

test('a sideways scan inside a PDF is read by OCR', OCR, async () => {
  const scan = await photograph(await slip(), { width: 800, quarterTurns: 3 });
  const pdf = await pdfOf(({ document }) => document.image(scan, 0, 0, { height: 300 }), {
    size: [595, 300],
  });
  expect(await read(pdf)).toMatchObject(SLIP);
});

test('a page whose font hides its letters is read by OCR', OCR, async () => {
  // Every code is said to stand for a private-use character, as in PDFs from some print drivers.
  const map =
    'begincmap 1 begincodespacerange <00> <ff> endcodespacerange 1 beginbfrange <21> <7e> <e021> endbfrange endcmap';
  const garbled = (await slip())
    .toString('latin1')
    .replaceAll('/Encoding /WinAnsiEncoding', '/ToUnicode 99 0 R')
    .replace('xref', `99 0 obj <</Length ${map.length}>> stream\n${map}\nendstream endobj\nxref`);
  const bytes = Buffer.from(garbled, 'latin1');
  expect(JSON.stringify(await steps.readText({ bytes }))).not.toContain('Potassium');
  expect(await read(bytes)).toMatchObject(SLIP);
});

test('a strip shows its own row and no other', OCR, async () => {
  const { values } = await read(await slip(), { withStrips: true });
  const strip = Buffer.from(values[1].strip.uri.split(',')[1], 'base64');
  const framed = await sharp(strip).extend({ top: 40, bottom: 40, background: 'white' }).toBuffer();
  expect((await read(framed)).values).toMatchObject([SLIP.values[1]]);
});

test.each([
  ['bold', (isMarked) => ({ font: isMarked ? 'Helvetica-Bold' : 'Helvetica' }), ['Ferritin']],
  ['red', (isMarked) => ({ colour: isMarked ? 'red' : 'black' }), ['Ferritin']],
  ['bold, as all are,', () => ({ font: 'Helvetica-Bold' }), []],
])('a result in %s is asked about only if it stands out', async (_, styleOf, asked) => {
  const rows = [
    ['Glucose', '92', 'mg/dL', '70 - 99'],
    ['Sodium', '141', 'mmol/L', '135 - 145'],
    ['Calcium', '9.1', 'mg/dL', '8.5 - 10.2'],
    ['Potassium', '5.9', 'mmol/L', '3.5 - 5.1'],
    ['Ferritin', '611', 'ng/mL'],
  ];
  const pdf = await pdfOf(({ write, down, document }) =>
    rows.forEach((cells, row) => {
      cells.forEach((text, column) => {
        const { colour = 'black', ...style } = column === 1 ? styleOf(row > 2) : {};
        document.fillColor(colour);
        write(text, 40 + 110 * column, style);
      });
      down(16);
    }),
  );
  const { values } = await read(pdf, { withStrips: true });
  const doubted = values.filter(({ doubts }) => doubts.includes('stands_out'));
  expect(doubted.map(({ name }) => name)).toEqual(asked);
});

test('watermarks, doubled bold type and raised exponents do not disturb a row', async () => {
  const pdf = await pdfOf(({ write, document }) => {
    for (const x of [40, 40.3]) write('Platelets', x);
    write('250', 200);
    write('/L', write('9', write('x10', 260), { size: 6 }, -3.5));
    document.rotate(-40, { origin: [150, 45] });
    write('COPY 1', 150);
  });
  expect((await read(pdf)).values).toMatchObject([
    { name: 'Platelets', value: 250, unit: 'x10⁹/L' },
  ]);
});

test.each([
  ['not_a_report', () => Buffer.from('Glucose is fine')],
  ['other_format', () => Buffer.from('d0cf11e0a1b11ae100000000', 'hex')],
  ['unreadable', () => Buffer.alloc(0)],
  ['unreadable', () => SMALL_PDF],
  ['unreadable', async () => (await slip()).subarray(0, 300)],
  ['unreadable', async () => (await photograph(await slip(), { width: 200 })).subarray(0, 700)],
  ['password_needed', () => slip({ password: 'secret' })],
  ['not_a_report', () => slip({ rows: [['Parking fine', '60', 'EUR']] })],
  [
    'too_many_pages',
    () => pdfOf(({ document }) => Array.from({ length: 500 }, () => document.addPage())),
  ],
  [
    'too_many_values',
    () =>
      slip({ rows: Array.from({ length: 501 }, (_, index) => ['Glucose', `${index}`, 'mg/dL']) }),
  ],
])('a file is refused as %s (%#)', async (code, make) => {
  await expect(read(await make())).rejects.toMatchObject({ code });
});

test('govproc labs extract prints a line for each file, also after a bad one', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'govproc-labs-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'análisis 1.pdf'), await slip({ password: 'secret' }));
  const args = ['labs', 'extract', 'missing.pdf', 'análisis 1.pdf', '--json'];
  const { status, stdout, stderr } = await runCli(args, { PDF_PASSWORD: 'secret' }, folder);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { file: 'missing.pdf', values: [], error: { code: 'ENOENT' } },
    {
      file: 'análisis 1.pdf',
      ...SLIP,
      values: SLIP.values.map((value) => ({ ...value, comparator: null, doubtful: false })),
    },
  ]);
  expect([status, stderr]).toEqual([1, expect.stringContaining('missing.pdf')]);
});
