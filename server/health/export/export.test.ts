import Papa from 'papaparse';
import { beforeEach, expect, test } from 'vitest';
import { withAccounts } from '../testing/account';
import { addStudy } from '../testing/studies';

const scene = withAccounts();

beforeEach(async () => {
  await addStudy(scene.ana, {
    lab: 'Núñez, "Centro"',
    values: [
      { name: 'Glucemia', value: 6.2, unit: 'mmol/l', refLow: 3.9, refHigh: 6.1 },
      { name: 'PCR', value: 5, comparator: '<', unit: 'mg/L', refHigh: 10 },
      { name: 'Base excess', value: -2.5, unit: 'mEq/L' },
    ],
  });
  await addStudy(scene.ana, {
    date: '2025-01-01',
    lab: '',
    values: [
      { name: '=SUM(A1)', text: '+++' },
      { name: 'Index;=1+1', value: 0 },
    ],
  });
});

test('the CSV has every result as printed, and nothing a spreadsheet would run', async () => {
  const { bytes, headers } = await scene.ana.send('GET', '/studies/export?format=csv');
  expect(headers.get('content-type')).toContain('text/csv');
  const text = Buffer.from(bytes).toString();
  expect(text).toMatch(/^\ufeffdate,lab,.*\r\n/);
  expect(text).toContain(',"Index;=1+1",');
  expect(Papa.parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
    {
      date: '2024-03-10',
      lab: 'Núñez, "Centro"',
      name: 'Glucemia',
      value: '6.2',
      unit: 'mmol/l',
      flag: 'high',
      test: 'Glucose',
      loinc: '14749-6',
    },
    { comparator: '<', value: '5', refLow: '', refHigh: '10' },
    { value: '-2.5', flag: 'unknown' },
    { name: "'=SUM(A1)", value: '', text: "'+++" },
    { value: '0' },
  ]);
});

test('the FHIR bundle is whole: coded where we are sure, linked, with no empty element', async () => {
  const bundle = await scene.ana.get('/studies/export?format=fhir');
  const ucum = (value, code) => ({ value, code, system: 'http://unitsofmeasure.org' });
  expect(bundle.entry.map(({ resource }) => resource)).toMatchObject([
    { resourceType: 'Patient', name: [{ text: scene.ana.user.fullName }] },
    {
      resourceType: 'DiagnosticReport',
      status: 'final',
      effectiveDateTime: '2024-03-10',
      result: { length: 3 },
    },
    {
      resourceType: 'Observation',
      code: { text: 'Glucemia', coding: [{ code: '14749-6' }] },
      valueQuantity: ucum(6.2, 'mmol/L'),
      interpretation: [{ coding: [{ code: 'H' }] }],
    },
    { valueQuantity: { comparator: '<' }, referenceRange: [{ high: ucum(10, 'mg/L') }] },
    { valueQuantity: ucum(-2.5, 'meq/L') },
    { resourceType: 'DiagnosticReport' },
    { code: { text: '=SUM(A1)' }, valueString: '+++' },
    { valueQuantity: { value: 0 } },
  ]);

  const json = JSON.stringify(bundle);
  const urls = bundle.entry.map(({ fullUrl }) => fullUrl);
  const references = [...json.matchAll(/"reference":"(.+?)"/g)].map(([, url]) => url);
  expect(urls).toEqual(expect.arrayContaining(references));
  expect(json).not.toMatch(/:(null|""|\[\]|\{\})[,}]/);
});
