import { expect, test } from 'vitest';
import { readTyped } from '../testing/typed';

/** Each study as `date: value value…`, with marks. */
const studiesIn = (...pages) =>
  readTyped(...pages).studies.map(({ date, values }) =>
    [`${date}:`, ...values.map(({ value, text, mark }) => `${value ?? text}${mark ?? ''}`)].join(
      ' ',
    ),
  );

const ROWS = (glucose) =>
  `Glucose    ${glucose}   mg/dL   70 - 99\nFerritin   40   ng/mL   15 - 150`;

test.each([
  ['on one page', [`Collected: 15 Jan 2025\n${ROWS(88)}\nCollected: 18 Jul 2025\n${ROWS(131)}`]],
  [
    'under the results',
    [`${ROWS(88)}\nCollected: 15 Jan 2025`, `${ROWS(131)}\nCollected: 18 Jul 2025`],
  ],
  [
    'labelled in two ways',
    [`Collected: 15 Jan 2025\n${ROWS(88)}`, `Fecha: 18 Jul 2025\n${ROWS(131)}`],
  ],
  [
    'as bare headings',
    [`Printed: 1 Oct 2025\n\nJuly 18, 2025\n${ROWS(131)}\n\nJanuary 15, 2025\n${ROWS(88)}`],
  ],
])('two visits are two studies, with their dates %s', (_, pages) => {
  expect(studiesIn(...pages)).toEqual(['2025-01-15: 88 40', '2025-07-18: 131 40']);
  expect(readTyped(...pages)).toMatchObject({ date: '2025-07-18', values: [{ value: 131 }, {}] });
});

test('every column of a cumulative report is read, also where its date wraps', () => {
  expect(
    studiesIn(`
Collected       18-Feb-     21 Aug 2025   16 Mar 2026
                2025
Reported        19 Feb 2025 22 Aug 2025   17 Mar 2026
Test                                                     Units    Reference
Potassium       4.1         5.6 H         4.4            mmol/L   3.5-5.2
Ferritin        22          <5 L                         ug/L     30-300`),
  ).toEqual(['2025-02-18: 4.1 22', '2025-08-21: 5.6H 5L', '2026-03-16: 4.4']);
});

test('a previous result is taken with its date, and is counted as left out without one', () => {
  const table = `
Collected: 02/25/2026
Test       Current Result and Flag   Previous Result and Date   Units    Reference Interval
eGFR       59     Low                72      08/14/2025         mL/min   >59
TSH                                  2.2     01/20/2024         uIU/mL   0.45-4.50
BUN        12                        15                         mg/dL    6-24`;
  const blocks = `
Fecha de toma: 25/02/2026
Glucosa: 104 mg/dL (anterior: 97, 14/08/2025)
Urea: 30 mg/dL
Resultado anterior: 41 mg/dL
Sodio: 140 mEq/L
Valores previos: 14/08/2025:
138`;
  expect(studiesIn(table)).toEqual(['2024-01-20: 2.2', '2025-08-14: 72', '2026-02-25: 59Low 12']);
  expect(studiesIn(blocks)).toEqual(['2025-08-14: 97 138', '2026-02-25: 104 30 140']);
  expect([table, blocks].map((page) => readTyped(page).leftOut.undated)).toEqual([1, 1]);
});

test('numbered columns of earlier visits, a column of changes, and a range with no title', () => {
  expect(
    studiesIn(`
Test       Current       Previous      Previous      Change
           11 Jan 2020   1             2
                         19 Oct 2019   21 Nov 2018
Glucose    82            96            107 H         -14       mg/dL   70 - 99`),
  ).toEqual(['2018-11-21: 107H', '2019-10-19: 96', '2020-01-11: 82']);
  const { studies } = readTyped(`
Sample date   19 Oct 2019   11 Jan 2020
Cholesterol   210           190           mg/dL   (<200)`);
  expect(studies.map(({ values }) => values[0].refHigh)).toEqual([200, 200]);
});

test('a date that wraps under a previous result is not taken for the report’s own', () => {
  expect(
    studiesIn(`
Drawn: 22 Apr 2019
Test          Prior value     Result    Unit     Range
Glucose       102             78        mg/dL    70 - 99
              (15 Jan 2018)
Creatinine    0.9             1.4       mg/dL    0.6 - 1.2
              (15 Jan 2018)   Hi`),
  ).toEqual(['2018-01-15: 102 0.9', '2019-04-22: 78 1.4Hi']);
});

test('dates down the side: with tests across, with one test, and once for several rows', () => {
  const across = `
Date          Glucose     Total          Zonulin
              (mg/dL)     cholesterol    (ng/mL)
                          (mg/dL)
Range         70-99       <200           10-48
14 Feb 2024   97          210 H          31
20 May 2024
18 Aug 2025               180            29`;
  expect(studiesIn(across)).toEqual(['2024-02-14: 97 210H 31', '2025-08-18: 180 29']);
  expect(readTyped(across).values[0]).toMatchObject({
    name: 'Total cholesterol',
    unit: 'mg/dL',
    refHigh: 200,
  });
  expect(
    studiesIn(`
Ferritin
Date          Value        Normal range
14 Feb 2024   12 ng/mL     15 - 150
18 Aug 2025   48 ng/mL     15 - 150`),
  ).toEqual(['2024-02-14: 12', '2025-08-18: 48']);
  expect(
    studiesIn(`
Fecha        Prueba     Resultado   Unidad
14/02/2024   Glucosa    97          mg/dL
             Urea       30          mg/dL
18/08/2025   Glucosa    104         mg/dL
             Urea       33          mg/dL`),
  ).toEqual(['2024-02-14: 97 30', '2025-08-18: 104 33']);
});

test('where day and month cannot be told apart, one answer settles every column', () => {
  const { studies } = readTyped('Test      03/04/2021   11/02/2022\nSodium    139          141');
  expect(studies).toMatchObject([
    { date: null, dateDoubt: 'order', dateChoices: ['2021-04-03', '2021-03-04'] },
    { date: null, dateDoubt: 'order', dateChoices: ['2022-02-11', '2022-11-02'] },
  ]);
});

test.each([
  ['Patient: Rosa M. Vega Sex: F DOB: 14 May 1951', 'Rosa M. Vega', '1951-05-14'],
  ['Médico: Dr. Soto\nPaciente : VEGA, ROSA    F. Nac.: 14/05/1951', 'VEGA, ROSA', '1951-05-14'],
  ['Apellidos: Vega Luna    Nombre: Rosa', 'Vega Luna Rosa', null],
  ['Patient name      Date of birth\nRosa Vega         03/04/1951', 'Rosa Vega', null],
  ['Rosa Vega\nAge: 73 years', 'Rosa Vega', null],
  ['Patient ID: 77123\nTest name: Glucose', null, null],
])('the patient in %j', (heading, name, birthDate) => {
  expect(readTyped(`${heading}\n\n${ROWS(92)}`).patient).toEqual({ name, birthDate });
});

test('the reports of two people in one file stay apart', () => {
  const page = (name) => `Patient: ${name}\nCollected: 15 Jan 2025\n${ROWS(88)}`;
  const { studies } = readTyped(page('Rosa Vega'), page('Ana Vega'));
  expect(studies.map(({ patient, values }) => [patient.name, values.length])).toEqual([
    ['Rosa Vega', 2],
    ['Ana Vega', 2],
  ]);
});

test('one test’s history keeps its name and its range over the end of a page', () => {
  const { studies } = readTyped(
    'Ferritin\nReference range: 15 - 150',
    'Date          Result     Flag\n14 Feb 2023   12 ng/mL   L\n20 May 2024   30 ng/mL',
    '18 Aug 2025   48 ng/mL',
  );
  expect(studies.map(({ values: [{ name, refHigh }] }) => `${name} ${refHigh}`)).toEqual(
    Array(3).fill('Ferritin 150'),
  );
});
