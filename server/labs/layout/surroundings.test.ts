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
