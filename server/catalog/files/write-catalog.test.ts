import { procedureSchema } from '@govproc/core/catalog';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { demoAgencies } from '../../demo/agencies';
import { errorsOf, read } from '../testing/files';
import { FORMATS, templateCatalog, writeCatalog } from '.';

const AWKWARD = [
  '=1+1',
  "'=A1",
  '="7"',
  '-',
  'N/A',
  'None',
  'Total',
  'Free',
  '<b>x</b>',
  '&amp;',
  '1. a',
  'a; b',
  '{"id":"x"}',
  '["',
  '1,250',
  '007',
  '5 days',
  '\r\n',
  '\n',
  '\t',
  '\0',
  '"',
  '_x000D_',
  '\ud800',
  '\uffff',
  '\ufeff',
  '😀',
  'e\u0301',
  '  ',
];
const text = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 4 })), {
    minLength: 1,
    maxLength: 3,
  })
  .map((parts) => parts.join(''))
  .filter((value) => value.trim() !== '');
const few = (item) => fc.array(item, { maxLength: 2 });
const keyed = (item) => fc.uniqueArray(item, { maxLength: 2, selector: ({ key }) => key });
const procedure = fc.record(
  {
    id: text,
    name: text,
    mode: fc.constantFrom('online', 'in_person', 'both'),
    description: text,
    durationDays: fc.nat(5000),
    durationMinDays: fc.nat(9),
    businessDays: fc.boolean(),
    durationText: text,
    needsChat: fc.boolean(),
    requirements: few(text),
    steps: few(text),
    keywords: few(text),
    requiredDocs: keyed(fc.record({ key: text, label: text, required: fc.boolean() })),
    fields: keyed(fc.record({ key: text, label: text, type: fc.constant('date') })),
    fee: fc.record(
      {
        amount: fc.nat(9999).map((n) => n / 1000),
        currency: fc.constantFrom('USD', '$', 'Q'),
        text,
      },
      { requiredKeys: [] },
    ),
    offices: few(fc.record({ name: text, phone: text }, { requiredKeys: ['name'] })),
  },
  { requiredKeys: ['id', 'name', 'mode'] },
);

const write = (inputs, format, language = 'en') =>
  writeCatalog(
    { items: inputs.map((input) => procedureSchema.parse(input)), synonyms: [] },
    format,
    language,
  );

describe.each(FORMATS)('%s imports back unchanged', (format) => {
  async function expectRoundTrip(inputs, language, locale) {
    const file = await read(await write(inputs, format, language), { locale });
    expect(errorsOf(file)).toEqual([]);
    expect(file.procedures).toEqual(inputs.map((input) => procedureSchema.parse(input)));
  }

  test('the demo’s catalogs', async () => {
    for (const { procedures } of demoAgencies) await expectRoundTrip(procedures, 'es', 'es');
  });

  test('text too long for one cell of a workbook', () =>
    expectRoundTrip(
      [{ id: 'a', name: 'Long', mode: 'online', description: 'ab 😀\n'.repeat(15_000) }],
      'en',
      'en',
    ));

  test('any content, whatever the locale that reads it', () =>
    fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(procedure, { minLength: 1, selector: ({ id }) => id.trim() }),
        fc.constantFrom('en', 'es'),
        fc.constantFrom('en', 'es', 'es-AR'),
        expectRoundTrip,
      ),
      { seed: 1, numRuns: 25 },
    ));
});

test('no exported cell is a formula', async () => {
  const items = ['=SUM(A1)', '+1', '-1+2', '@cmd'].map((name) => ({
    id: name,
    name,
    mode: 'online',
  }));
  const { data } = Papa.parse(String(await write(items, 'csv')));
  expect(data[1].slice(0, 2)).toEqual(["'=SUM(A1)", "'=SUM(A1)"]);
  expect(data.flat().filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  const sheet = strFromU8(unzipSync(await write(items, 'xlsx'))['xl/worksheets/sheet1.xml']);
  expect(sheet).not.toMatch(/<f[ >]/);
});

test.each(['en', 'es'])('the %s template is plain words, and has no problems', async (language) => {
  const csv = await writeCatalog(templateCatalog(language), 'csv', language);
  expect(String(csv)).not.toContain('{');
  expect(await read(csv, { locale: language })).toMatchObject({
    procedures: templateCatalog(language).items,
    problems: [],
  });
});
