import { expect, test } from 'vitest';
import { readTyped, resultsIn } from '../testing/typed';

const GLUCOSE = 'Glucose      92     mg/dL    70 - 99';

test('a result in words is asked about after a heading that may have ended the urine', () => {
  const { values } = readTyped(`
Prueba            Resultado     Referencia
EXAMEN DE ORINA
Densidad          1.015         1.005 - 1.030
ELEMENTOS FORMES
Bacterias         Escasas       Ausentes
AGLUTINACIONES
Rosa de Bengala   Negativo      Negativo`);
  expect(values.map(({ doubts }) => doubts.includes('unsure_specimen'))).toEqual([
    false,
    false,
    true,
  ]);
});

test('"UR" ends a heading of urine', () => {
  const { values } = readTyped('CHEMISTRY, SPOT UR\nChloride      88     mmol/L    20 - 250');
  expect(values).toMatchObject([{ specimen: 'urine', doubts: [] }]);
});

test('a result with another unit in brackets keeps both its mark and its range', () => {
  const { values } = readTyped(`
Test         Result                      Ind.   Range
Calcium      11.2 mg/dL (2.80 mmol/L)    H      8.5 - 10.2 mg/dL
Sodium       140 mmol/L                         135 - 145`);
  expect(values[0]).toMatchObject({ value: 11.2, mark: 'H', refHigh: 10.2 });
  expect(values).toHaveLength(2);
});

test('"Reactivo" on a line of its own is a tier', () => {
  const { values } = readTyped(`
Rubéola IgG      52     UI/ml    No reactivo: menor a 5
                                 Dudoso: 5 a 9
                                 Reactivo: mayor o igual a 10`);
  expect(values).toMatchObject([{ category: 'Reactivo' }]);
});

test("a portal's panels are dated by their headings", () => {
  const report = readTyped(`Printed on 20 May 2026
Sugar - Final result (14 January 2025 8:10 AM)
${GLUCOSE}
Sugar - Final result (18 July 2025 7:40 AM)
${GLUCOSE}`);
  expect(resultsIn(report).map((result) => result.slice(0, 10))).toEqual([
    '2025-01-14',
    '2025-07-18',
  ]);
});

test('joined reports that only say when they were issued are each asked for their date', () => {
  const { studies } = readTyped(
    `Reported: 2025-01-14\n${GLUCOSE}`,
    `Reported: 2025-07-18\n${GLUCOSE}`,
  );
  expect(studies).toMatchObject([
    { date: null, dateChoices: ['2025-01-14'] },
    { date: null, dateChoices: ['2025-07-18'] },
  ]);
});

test.each([
  ['Patient: Ida Brandt, born May 4, 1970', 'Ida Brandt'],
  ['Trends for patient: Ida Brandt', 'Ida Brandt'],
  ['BRANDT, IDA K\nDOB: 05/14/1970', 'BRANDT, IDA K'],
  ['Preparación del paciente: Ayuno completo', null],
])('%j names %s', (head, name) => {
  expect(readTyped(`${head}\n\n${GLUCOSE}`).patient.name).toBe(name);
});

test('the label of a range under a test at the top of a column is no part of its name', () => {
  const report = readTyped(`
Date           Ferritin              Calcium
               Normal Range:         Ref. range 8.5 - 10.2 mg/dL
               15 - 150 ng/mL
2025-03-14     9 L                   9.1`);
  expect(resultsIn(report)).toEqual([
    '2025-03-14 Ferritin = 9 ng/mL [15..150] L',
    '2025-03-14 Calcium = 9.1 mg/dL [8.5..10.2]',
  ]);
});

test('"10 IU/mL or greater" is a tier that includes its end, and no result', () => {
  const { values } = readTyped(`
                        Sex: Female
Measles IgG      10 IU/mL
                        INTERPRETIVE DATA:
                        Less than 10 IU/mL ..... Not immune
                        10 IU/mL or greater .... Immune
${GLUCOSE}`);
  expect(values).toMatchObject([{ category: 'Immune', doubts: [] }, { name: 'Glucose' }]);
});

test('a result in words keeps its amount in brackets, and a unit ends before its mark', () => {
  const { values } = readTyped(`
URINALYSIS
Test          Result                     Reference
Glucose       Present 2+ (250 mg/dL)     Negative
Red cells     6-8 per hpf *              0-2`);
  expect(values).toMatchObject([
    { text: 'Present 2+ (250 mg/dL)', unit: '' },
    { text: '6-8', unit: 'per hpf', mark: '*' },
  ]);
});

test('a marked result that is repeated in another unit is read once, with nothing left', () => {
  const { values, unreadTests } = readTyped(`
Prueba          Resultado    Unidades    Referencia
Calcio          * 11,2       mg/dL       8,5 - 10,2
                * 2,80       mmol/L      2,12 - 2,55`);
  expect(values).toMatchObject([{ value: 11.2, mark: '*' }]);
  expect(unreadTests).toEqual([]);
});

test.each(['H=Above the limit', '(*) Resultado confirmado'])('"%s" raises no doubt', (legend) => {
  expect(readTyped(`${GLUCOSE}\n${legend}`).values).toMatchObject([{ doubts: [] }]);
});

test.each(['Mrs Edith Crane', 'Sr. PABLO RUIZ SANZ'])('"%s" needs no label', (name) => {
  expect(readTyped(`North Lab\n${name}       Ref 4471\n\n${GLUCOSE}`).patient.name).toBe(name);
});
