import { expect, test } from 'vitest';
import { readTyped, resultsIn, typedWords, valuesIn } from '../testing/typed';
import { readLayout } from './read-layout';

test('each broken cell of a row is made whole', () => {
  expect(
    valuesIn(`
Test            Result   Units     Range       Previous
Red cells       4.6      x         4.2 -       4.4
                         10^12/L   5.4

HDL             39       mg/dL     Greater than   42
                                   40

Vitamin D (25-  18       ng/mL     Deficient:  21
OH)                                < 20
                                   Sufficient:
                                   30 - 100`),
  ).toEqual([
    'Red cells = 4.6 x 10^12/L [4.2..5.4]',
    'HDL = 39 mg/dL [40..]',
    'Vitamin D (25-OH) = 18 ng/mL [30..100]',
  ]);
});

test('a range may break around a result that is centred beside it', () => {
  const words = typedWords(`
                              150 -
Platelets     245    K/uL
                              450`).map((word) => ({ ...word, y: word.y / 2 }));
  expect(readLayout([words]).studies[0].values).toMatchObject([
    { value: 245, refLow: 150, refHigh: 450 },
  ]);
});

test('a name that ends in a minus takes nothing from the next row', () => {
  expect(
    valuesIn(`
CD3+ CD4-      31     %     15 - 40
CD3+ CD8-      48     %     30 - 60`),
  ).toEqual([expect.stringContaining('= 31 %'), expect.stringMatching(/CD8.* = 48 %/)]);
});

test('dates that wrap under their labels do not head the table below them', () => {
  const page = `
Petición        F. extracción:     F. informe:
                19/02/2024         20/02/2024
Prueba          Resultado   Unidades   Referencia
Lipasa          44          U/L        13 - 60`;
  expect(readTyped(page).date).toBe('2024-02-19');
  expect(valuesIn(page)).toEqual(['Lipasa = 44 U/L [13..60]']);
});

test('a range may stand under its result, beside the method', () => {
  expect(
    valuesIn(`
Prolactina                         18,2 ng/mL
Suero / Quimioluminiscencia        (4,8 - 23,3)`),
  ).toEqual(['Prolactina = 18.2 ng/mL [4.8..23.3]']);
});

test('a method or a unit before the result is not the name', () => {
  expect(
    valuesIn(`
Test                      Method       Result   Units   Range
TSH
                          E.C.L.I.A    2.1      mIU/L   0.4 - 4.2`),
  ).toEqual(['TSH = 2.1 mIU/L [0.4..4.2]']);
  expect(
    valuesIn(`
Examen                Unidad   Resultado   Referencia
Tiempo de reptilasa   seg.     17.1        15 - 22`),
  ).toEqual(['Tiempo de reptilasa = 17.1 seg [15..22]']);
});

test('a name wraps at an empty column, and in the last row too', () => {
  const { values } = readTyped(`
Test          Flag           Result   Units   Range
Lipase                       44       U/L     13 - 60

Hemoglobin                   5.4      %       < 6.0
A1C/Total
Hemoglobin`);
  expect(values.map(({ name }) => name)).toEqual(['Lipase', 'Hemoglobin A1C/Total Hemoglobin']);
});

test('the end of a sentence that wraps is not more of the name', () => {
  expect(
    valuesIn(`
Serum reptilase level 44 U/L [20 - 41]; Above high reference
limit`),
  ).toEqual(['Serum reptilase level = 44 U/L [20..41]']);
});

test('cards side by side may fall out of step', () => {
  expect(
    valuesIn(`
Chloride                              Lipase
Normal range: 98 - 107 mmol/L         Normal range: 13 - 60 U/L
Value                                 Value
101                                   44

CRP                                   Albumin
Normal range: 0 - 5                   Normal range: 35 - 50 g/L
mg/L                                  Value
Value                                 42
3`).sort(),
  ).toEqual([
    'Albumin = 42 g/L [35..50]',
    expect.stringMatching(/^CRP = 3 /),
    'Chloride = 101 mmol/L [98..107]',
    'Lipase = 44 U/L [13..60]',
  ]);
});

test.each([
  ['27-mar-', '2025 06:48'],
  ['27 de marzo', 'de 2025'],
  ['27 de marzo de', '2025'],
  ['27 de', 'marzo de 2025'],
])('a date that wraps after its label is whole: %s / %s', (start, rest) => {
  const page = `Fecha de toma: ${start}\n${rest}\n\n\nGlucosa     92    mg/dL    70 - 99`;
  expect(readTyped(page).date).toBe('2025-03-27');
});

test('titles stacked on two lines, and a footnote number on its own, hide no result', () => {
  const report = readTyped(`Fecha de toma: 2025-09-23

Análisis       Resultado   Resultado      Rango         Unidad
               actual      anterior       referencial
Vitamina D,    27.4        31.2           30 - 100      ng/mL
25-hidroxi                 (17/01/2025)
01`);
  expect(resultsIn(report)).toEqual([
    '2025-01-17 Vitamina D, 25-hidroxi = 31.2 ng/mL [30..100]',
    '2025-09-23 Vitamina D, 25-hidroxi = 27.4 ng/mL [30..100]',
  ]);
});
