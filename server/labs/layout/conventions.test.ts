import { identify } from '@govproc/core/analytes';
import { flagOf } from '@govproc/core/studies';
import { expect, test } from 'vitest';
import { readTyped, resultsIn, valuesIn } from '../testing/typed';

const each = (page, describe) => readTyped(page).values.map(describe);
const chartsIn = (page) =>
  each(page, (value) => [identify(value)?.key ?? value.name, ...value.doubts].join(' '));
const flagsIn = (page) => each(page, (value) => `${value.mark} ${flagOf(value)}`);

test('a row may give its own specimen, in a cell, a note under it or its name', () => {
  expect(
    chartsIn(`
Test             Specimen    Result    Units
Sodium           Urine       95        mmol/L
Potassium                    45        mmol/L
 Sample: Urine
Calcium                      9.1       mg/dL
Creatinine (U)               9.1       mmol/L`),
  ).toEqual(['urine_sodium', 'urine_potassium', 'calcium', 'urine_creatinine']);
});

test('a urine section opens under its short names, and ends at a liver enzyme', () => {
  expect(
    chartsIn(`
Bilirubin        1      mg/dL     Negative
Microalb/Creat Ratio
Creatinine       95     mg/dL     20-275
Sodium           140    mmol/L    135-145
ALT              31     U/L       <36`),
  ).toEqual([
    'bilirubin unsure_specimen',
    'urine_creatinine',
    'urine_sodium unsure_specimen',
    'alt',
  ]);
});

test('a row that only names a part takes the test that heads it', () => {
  expect(
    each(
      `
BILIRUBIN
  Total        0.9    mg/dL    0.2-1.2
  Direct       0.2    mg/dL    0-0.3
GLUCOSE TOLERANCE
  2 hours      141    mg/dL    <140`,
      ({ name }) => name,
    ),
  ).toEqual(['BILIRUBIN Total', 'BILIRUBIN Direct', 'GLUCOSE TOLERANCE 2 hours']);
});

test('codes and ranges beside a name are no part of it, and a small letter goes on with it', () => {
  expect(
    valuesIn(`
Haemoglobin (LOINC: 718-7):    11.8 g/dL [Ref: 13.5-17.5]
903841 Glucosa                 99   mg/dL   70-100
Ferritin (30-165) ug/L         11
Testosterone                   12   pg/mL   9-30
free`),
  ).toEqual([
    'Haemoglobin = 11.8 g/dL [13.5..17.5]',
    'Glucosa = 99 mg/dL [70..100]',
    'Ferritin = 11 ug/L [30..165]',
    'Testosterone free = 12 pg/mL [9..30]',
  ]);
});

test('marks are kept wherever they stand, and however they are worded', () => {
  expect(
    flagsIn(`
H  Glucose     99       mg/dL    70-99
Potassium      6.8 CH   mmol/L
Bilirubin      1.3 H*   mg/dL
HDL            38       mg/dL    40-60    H/L
Ferritina      8        ng/mL    Por debajo del rango
AST            55       U/L      Mildly elevated
Calcium: 9.2 mg/dL (Normal)
Leucocitos * 10.5 x10^3/µL 4 - 10.5`),
  ).toEqual([
    'H high',
    'CH high',
    'H* high',
    'H/L low',
    'Por debajo del rango low',
    'Mildly elevated high',
    'Normal within',
    '* abnormal',
  ]);
});

test('tiers on one line, denied limits and an unknown unit are read as meant', () => {
  expect(
    valuesIn(`
Test          Result   Units      Reference
LDL           142      mg/dL      Optimal <100, Borderline 130-159
HbA1c         5.7      %          No mayor a 5.7
Folate        3        ng/mL      Not less than 3
Omega-3       4.6      % by wt    >5.4
Hematíes      1        /campo     Ausentes ó 1 - 2
eGFR          109      mL/min     Normal or high: >= 90
                                  Mildly decreased: 60-89`),
  ).toEqual([
    'LDL = 142 mg/dL [..100]',
    'HbA1c = 5.7 % [..5.7]',
    'Folate = 3 ng/mL [3..]',
    'Omega-3 = 4.6 % by wt [5.4..]',
    'Hematíes = 1 /campo [0..2]',
    'eGFR = 109 mL/min [90..]',
  ]);
});

test('any words are a result among other results, but notes and footers are not', () => {
  expect(
    valuesIn(
      `
Test                 Result             Reference
Occult blood         Weakly positive    Negative
VDRL                 Reactivo 4 dils    No reactivo
ANA pattern          Speckled
Blood group          A
PSA                  0.3 ng/mL          0-4
   PSA value 0.2 ng/mL or greater after surgery
   Annals of Urology 2014;75(4):563-573`,
      'Expert collection    Triple checked     Friendly advice',
    ),
  ).toEqual([
    'Occult blood = Weakly positive',
    'VDRL = Reactivo 4 dils',
    'ANA pattern = Speckled',
    'Blood group = A',
    'PSA = 0.3 ng/mL [0..4]',
  ]);
});

test('a result in two units on one row is one, with its own range', () => {
  expect(
    valuesIn(`
Prolactin       12 ng/mL      4-23      254 mIU/L     85-490
Vitamin D       24 ng/mL = 60 nmol/L    30 - 100 ng/mL`),
  ).toEqual(['Prolactin = 12 ng/mL [4..23]', 'Vitamin D = 24 ng/mL [30..100]']);
});

test.each([
  [
    'one title spans their columns',
    `
Fecha de toma: 21-04-2025
Examen      Resultado   Unidad    Resultados históricos
                                  15-10-2024   17-03-2024
Glucosa     104         mg/dL     98           101`,
    ['2024-03-17 101', '2024-10-15 98', '2025-04-21 104'],
  ],
  [
    'a missing one is a dash between two',
    `
Test       2023-01-15   2023-07-19   2024-02-22   2024-08-30   Unit
Glucose    92           -            105          n/a          mg/dL`,
    ['2023-01-15 92', '2024-02-22 105'],
  ],
  [
    'they are listed under the test',
    `
Collected: 03/14/2025
TSH            2.0      mIU/L    0.4-4.0
   09/20/2024  5.1 H
Ferritin       22       ng/mL    30-400
   (was 41 on 01/17/2024)`,
    ['2024-01-17 41', '2024-09-20 5.1', '2025-03-14 2', '2025-03-14 22'],
  ],
  [
    'each has the number of its sample beside it',
    `
Test        14/07/2025 Nº 7712044   17/06/2024 Nº 6620118   22/05/2023 Nº 5510932
Glucose                       112                      99`,
    ['2024-06-17 99', '2025-07-14 112'],
  ],
  [
    'visits are numbered',
    `
Visit 1 - January 15, 2025
Glucose     88     mg/dL    70-99
Visit 2 - July 18, 2025
Glucose     131    mg/dL    70-99`,
    ['2025-01-15 88', '2025-07-18 131'],
  ],
  [
    'they run down beside tests that the table lacks',
    `
Visit   Date                  Tacrolimus (ng/mL)    Anti-HCV
1       2023-01-15 8:10 EST   8.1                   Negative`,
    ['2023-01-15 8.1', '2023-01-15 Negative'],
  ],
])('results keep their dates when %s', (_, page, expected) => {
  const results = resultsIn(readTyped(page));
  expect(results.map((result) => result.replace(/ .* = (\S+).*/, ' $1'))).toEqual(expected);
});

test('the patient may be named before the birth date, and a note names no lab', () => {
  expect(
    readTyped(`
ROE, JANE        DOB: 21/04/1962
Glucose          92     mg/dL    70-99

Sodium           140    mmol/L   135-145
clotting disorders and other medical conditions`),
  ).toMatchObject({ patient: { name: 'ROE, JANE' }, lab: null });
});

test('a column of groups names no test, and gives the specimen', () => {
  expect(
    chartsIn(`
Group              Test          Result    Unit
Chemistry          Sodium        140       mmol/L
Midstream urine    Creatinine    95        mg/dL
                   Sodium        80        mmol/L`),
  ).toEqual(['sodium', 'urine_creatinine', 'urine_sodium']);
});

test('a limit under a result is its range, and a star that opens a note is no mark', () => {
  expect(
    flagsIn(`
Test             Result      Unit      Range
Triglycerides    180         mg/dL
                 < 150 mg/dL (ATP III)
Mentzer index    20.6                  *See note
Average glucose  97          mg/dL
                 90 - 120 mg/dL : Good control
                 151 - 180 mg/dL : Unsatisfactory control`),
  ).toEqual(['null high', 'null unknown', 'null within']);
});

test('a row that the end of a page cuts in two keeps its name and its range', () => {
  const header = 'Test                        Result    Unit';
  expect(
    valuesIn(
      `${header}\nProstate specific antigen   0.7       ng/mL`,
      `${header}\nfree\nFerritin                    61        ng/mL`,
      `${header}\n30 - 400\nVitamin B12                 450       pg/mL`,
    ),
  ).toEqual([
    'Prostate specific antigen free = 0.7 ng/mL',
    'Ferritin = 61 ng/mL [30..400]',
    'Vitamin B12 = 450 pg/mL',
  ]);
});
