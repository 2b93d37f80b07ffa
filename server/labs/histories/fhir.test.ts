import { identify } from '@govproc/core/analytes';
import { expect, test } from 'vitest';
import { readReport } from '../read-report';
import { steps } from '../steps';
import { resultsIn } from '../testing/typed';

const read = (text) => readReport([async () => Buffer.from(text)], steps);
const coded = (code, text?) => ({ text, coding: [{ system: 'http://loinc.org', code }] });
const observation = (id, fields) => ({
  resourceType: 'Observation',
  id,
  status: 'final',
  ...fields,
});
const LAB = { category: [{ coding: [{ code: 'laboratory' }] }] };

const RESOURCES = [
  {
    resourceType: 'Patient',
    id: 'p',
    name: [{ given: ['Rosa'], family: 'Vega' }],
    birthDate: '1951-05-14',
  },
  {
    resourceType: 'DiagnosticReport',
    subject: { reference: 'Patient/p' },
    effectiveDateTime: '2021-12-31T21:40:00-08:00',
    issued: '2022-01-03T10:00:00Z',
    performer: [{ reference: 'Organization/o', display: 'Marsh Lane' }],
    result: [{ reference: 'Observation/panel' }],
  },
  observation('panel', {
    code: { text: 'Panel' },
    hasMember: ['a', 'b', 'c', 'd', 'e', 'f'].map((id) => ({ reference: `Observation/${id}` })),
  }),
  observation('a', {
    code: coded('2345-7', 'GLU-X'),
    valueQuantity: { value: 104, unit: 'mg/dL' },
    interpretation: [{ coding: [{ code: 'H' }] }],
    referenceRange: [{ low: { value: 70 }, high: { value: 99 } }],
  }),
  observation('b', {
    ...LAB,
    code: { text: 'Lipids' },
    component: [
      { code: { text: 'HDL' }, valueString: '40 mg/dL', referenceRange: [{ text: '>40' }] },
      { code: { text: 'CRP' }, valueQuantity: { value: 3, comparator: '<', code: 'mg/L' } },
    ],
  }),
  observation('c', {
    code: { text: 'Urine specific gravity' },
    valueQuantity: { value: 'DIGITS' },
  }),
  observation('d', {
    ...LAB,
    status: 'entered-in-error',
    code: { text: 'Potassium' },
    valueInteger: 8,
  }),
  observation('e', {
    category: { coding: [{ code: 'vital-signs' }] },
    code: { text: 'Glucose' },
    valueInteger: 9,
  }),
  observation('f', { code: { text: 'Body weight' }, valueQuantity: { value: 70, unit: 'kg' } }),
];
const written = (json) => JSON.stringify(json).replace('"DIGITS"', '1.020');

test.each([
  [
    'a bundle',
    written({ resourceType: 'Bundle', entry: RESOURCES.map((resource) => ({ resource })) }),
  ],
  ['NDJSON', `\ufeff${RESOURCES.map(written).join('\r\n')}\r\n`],
])('%s gives its lab results, on the day and for the person of their report', async (_, text) => {
  const report = await read(text);
  expect(resultsIn(report)).toEqual([
    '2021-12-31 GLU-X = 104 mg/dL [70..99] H',
    '2021-12-31 HDL = 40 mg/dL [40..]',
    '2021-12-31 CRP = <3 mg/L',
    '2021-12-31 Urine specific gravity = 1.02',
  ]);
  expect(report).toMatchObject({
    lab: 'Marsh Lane',
    patient: { name: 'Rosa Vega', birthDate: '1951-05-14' },
    values: [{}, { refLowStrict: true }, {}, { digits: '1.020' }],
    leftOut: { notLab: 2, inError: 1 },
  });
  expect(identify(report.values[0]).key).toBe('glucose');
});

test.each([
  ['unreadable', '{"resourceType": "Bundle", "entry": ['],
  ['not_a_report', '{"resourceType": "Patient"}'],
  ['no_lab_results', JSON.stringify(RESOURCES.at(-1))],
])('JSON is refused as %s', async (code, text) => {
  await expect(read(text)).rejects.toMatchObject({ code });
});

test('a range follows its result’s unit, and a verdict on words raises no question', async () => {
  const verdict = (text, valueString, code) => ({
    code: { text },
    valueString,
    interpretation: [{ coding: [{ code }] }],
  });
  const lines = [
    {
      code: { text: 'Glucose' },
      valueQuantity: { value: 6.5, unit: 'mmol/L' },
      referenceRange: [{ high: { value: 99, unit: 'mg/dL' } }],
    },
    verdict('HBsAg', 'Reactive', 'POS'),
    verdict('HCV Ab', 'Nonreactive', 'NR'),
    verdict('Rubella IgG', 'Positive', 'POS'),
  ].map((fields, id) =>
    observation(`${id}`, { ...LAB, effectiveDateTime: '2024-03-01', ...fields }),
  );
  const { values } = await read(lines.map((line) => JSON.stringify(line)).join('\n'));
  expect(values).toMatchObject([
    { refHigh: expect.closeTo(5.5, 1), doubts: [] },
    { mark: 'Positive', doubts: [] },
    { mark: null, doubts: [] },
    { mark: null, category: 'Positive', doubts: [] },
  ]);
});
