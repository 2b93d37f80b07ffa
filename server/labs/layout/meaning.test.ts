import { flagOf, studyValueInputSchema } from '@govproc/core/studies';
import { expect, test } from 'vitest';
import { readTyped } from '../testing/typed';

/** Each value as the server would store it, with its flag. */
const judged = (page) =>
  readTyped(page).values.map((value) => ({
    ...value,
    flag: flagOf(studyValueInputSchema.parse(value)),
  }));
const flagsIn = (page) => judged(page).map(({ name, flag }) => `${name}: ${flag}`);

test('a limit is strict or not as it is worded, and the digits, range and mark are kept', () => {
  expect(
    judged(`
Test              Result   Flag   Units    Reference
Hemoglobin A1c    5.7             %        <5.7
HDL cholesterol   50              mg/dL    mayor a 50
LDL cholesterol   100             mg/dL    Up to 100
eGFR              60              mL/min   >=60
Vitamin D         100             ng/mL    30 - <100
Specific gravity  1.020                    1.005-1.030
Ferritin          410      H      ng/mL`),
  ).toMatchObject([
    { flag: 'high', refText: '<5.7', refHighStrict: true },
    { flag: 'low', refText: 'mayor a 50', refLowStrict: true },
    { flag: 'within', refText: 'Up to 100' },
    { flag: 'within' },
    { flag: 'high', refLow: 30, refLowStrict: false, refHighStrict: true },
    { flag: 'within', digits: '1.020' },
    { flag: 'high', mark: 'H', refHigh: null },
  ]);
});

test('a mark goes with its own result, and a tier’s name or a site’s code is none', () => {
  const { studies } = readTyped(`
Collected: 20 May 2025
Test          Result        Previous 14/02/2024   Units    Range          Site
Glucose       92            131 H                 mg/dL    70 - 99        L
Potassium     5.9 Critical  4.0                   mmol/L   3.5 - 5.1      A
Cholesterol   180           170                   mg/dL    High: >240
                                                           Normal: <200`);
  expect(studies.map(({ values }) => values.map(({ mark }) => mark))).toEqual([
    ['H', null, null],
    [null, 'Critical', null],
  ]);
});

test('results in words keep their references, units and marks', () => {
  const page = `
Prueba             Resultado      Alerta    Unidad    Referencia
Antígeno HBs       REACTIVO       ANORMAL             No reactivo
Anticuerpos VHC    No reactivo                        No reactivo
ANA                1:320                              <1:80
EXAMEN DE ORINA
Proteínas          2+ *                               Negativo
Leucocitos         15-20                    /campo    0-5
Hematíes           0-2                                0-3
Cilindros          1-2                      /lpf      Ausentes`;
  expect(judged(page)).toMatchObject([
    { text: 'REACTIVO', refText: 'No reactivo', mark: 'ANORMAL', flag: 'abnormal' },
    { flag: 'within' },
    { text: '1:320', refText: '<1:80', flag: 'abnormal' },
    { text: '2+', mark: '*', flag: 'abnormal' },
    { text: '15-20', unit: '/campo', refHigh: 5, flag: 'abnormal' },
    { text: '0-2', flag: 'within' },
    { name: 'Cilindros', unit: '/lpf', refText: 'Ausentes' },
  ]);
  expect(flagsIn('Nitrite: Positive (negative)\nHIV: Negative\nReference range: Negative')).toEqual(
    ['Nitrite: abnormal', 'HIV: within'],
  );
});

test('tiers give a category, or the desirable range, or a question', () => {
  expect(
    judged(`
Test               Result   Units    Reference
Anti-HBs           180      mIU/mL   Non-immune: <10
                                     Immune: >=10
Measles IgG        4        AU/mL    Negative: <13.5
                                     Positive: >=16.5
Rheumatoid factor  45       IU/mL    Negative: <14
                                     Positive: >=14
eGFR               52       mL/min   G2: 60-89
                                     G1: >=90
Yellow fever Ab    30       U/mL     Negative: <9
                                     Positive: >11
HDL cholesterol    35       mg/dL    Low: <40
                                     High: >=60`),
  ).toMatchObject([
    { category: 'Immune', flag: 'unknown', doubts: [] },
    { category: 'Negative', flag: 'unknown', doubts: [] },
    { category: null, flag: 'high', doubts: [] },
    { refLow: 90, flag: 'low' },
    { doubts: ['several_ranges'], rangeChoices: [{ refHigh: 9 }, { category: 'Positive' }] },
    {
      flag: 'unknown',
      doubts: ['several_ranges'],
      rangeChoices: [{ refLow: 40, refHigh: 60 }, { category: 'Low' }],
    },
  ]);
});

test('a specimen holds under its heading and no further, and is asked about where it is open', () => {
  const { values } = readTyped(`
Test                Result   Units    Range
MICROALBUMINURIA EN ORINA
Albúmina            14       mg/L     < 20
Creatinina          95       mg/dL    20 - 275
CONTROL ANUAL
Glucosa             90       mg/dL    70 - 99
URINALYSIS
pH                  6.0               5.0 - 8.0
ADDED ON
Sodium              140      mmol/L
TSH                 2.0      mIU/L    0.4 - 4.0
Serum
Potassium           4.0      mmol/L   3.5 - 5.1
Creatinine          120      mg/dL    28 - 217`);
  expect(values.map(({ specimen, doubts }) => [specimen === 'urine', ...doubts])).toEqual([
    [true],
    [true],
    [false],
    [true],
    [true, 'unsure_specimen'],
    [false],
    [false],
    [false, 'unsure_specimen'],
  ]);
});

test('a name that wraps is whole, and what may be a part of one raises a doubt', () => {
  const { values } = readTyped(`
Test            Result   Units    Range
Bilirubin       0.9      mg/dL    0.2 - 1.2

Cholesterol     120      mg/dL    < 130
LDL, measured

Lipase          44       U/L      13 - 60`);
  expect(values.map(({ name }) => name)).toContain('Cholesterol LDL, measured');
  expect(
    readTyped(`
Test            Result   Units    Range
Testosterone    12       pg/mL    9 - 30
Free
Lipase          44       U/L      13 - 60
Calcium         9.1      mg/dL    8.6 - 10.2
Calcium         4.9      mg/dL    4.5 - 5.6
Microalbumin    12       mg/g     < 30
                         creatinine
Zonulin         31       ng       10 - 48
                         per dose`).values.map(({ unit, doubts }) => [unit, ...doubts]),
  ).toEqual([
    ['pg/mL', 'leftover_text'],
    ['U/L'],
    ['mg/dL', 'repeated_name'],
    ['mg/dL', 'repeated_name'],
    ['mg/g creatinine'],
    ['ng', 'leftover_text'],
  ]);
});

test('a result in two units counts once, and keeps the printing with the mark', () => {
  expect(
    judged(`
Test            Result   Units      Range
HbA1c           6.1      %          4.0 - 5.6
HbA1c (IFCC)    43       mmol/mol   20 - 38
Glucose         99       mg/dL      70 - 99
                5.5 H    mmol/L     3.9 - 5.4
Lymphocytes     30       %          20 - 45
Lymphocytes     2.1      10^3/uL    1.0 - 4.0`).map(({ value, flag }) => [value, flag]),
  ).toEqual([
    [6.1, 'high'],
    [5.5, 'high'],
    [30, 'within'],
    [2.1, 'within'],
  ]);
});

test('a lost unit, a letter for a zero, a broken phrase and a gauge are not passed in silence', () => {
  const { values, unreadTests } = readTyped(`
Test            Result       Units    Range
Platelets       250                   150 - 400
INR             1.0                   0.8 - 1.2
Creatinine      O.9          mg/dL    0.5 - 1.1
BUN/creatinine  NOT                   6 - 22
                APPLICABLE
Ferritin                     ng/mL    15 - 150`);
  expect(values).toMatchObject([
    { doubts: ['missing_unit'] },
    { doubts: [] },
    { value: 0.9, doubts: ['letter_in_number'] },
    { text: 'NOT APPLICABLE' },
  ]);
  expect(unreadTests).toEqual(['Ferritin']);
  expect(readTyped('Sodium\n        148 mmol/L\n  135           145').values).toMatchObject([
    { value: 148, doubts: ['several_ranges'], rangeChoices: [{ refLow: 135, refHigh: 145 }] },
  ]);
});

test('a reference of "Normal" is no mark, and an unknown heading puts the specimen in doubt', () => {
  expect(
    judged(`
Prueba           Resultado    Unidad    Referencia
Orina de 24 horas
Urobilinógeno    Aumentado              Normal

Ampliación

Sodio            140          mmol/L`),
  ).toMatchObject([{ mark: null, refText: 'Normal' }, { doubts: ['unsure_specimen'] }]);
});

test.each([
  ['Gasometría arterial', { specimen: 'blood', doubts: [] }],
  ['Equilibrio ácido base', { doubts: ['unsure_specimen'] }],
])('a pH under "%s" does not pass for that of the urine above it', (heading, expected) => {
  const page = `
Orina de 24 horas
Calcio           320          mg/24h    100 - 300
Sodio            140          mmol/24h  40 - 220

${heading}
pH               7.31                   7.35 - 7.45`;
  expect(judged(page).at(-1)).toMatchObject({ name: 'pH', ...expected });
});

test('a test that is only done on blood ends a urine section, and others after it are asked', () => {
  const page = `
Test                 Result    Units     Range
URINALYSIS
Calcium              12.1      mg/dL     2 - 17
Cortisol             21.3      mcg/dL    4 - 22
Rheumatoid factor    11        IU/mL     <14
Leptin               3.2       ng/mL     0.3 - 13
Creatinine           1.1       mg/dL`;
  expect(judged(page)).toMatchObject([
    { specimen: 'urine', doubts: [] },
    { specimen: 'urine', doubts: ['unsure_specimen'] },
    { specimen: null, doubts: [] },
    { specimen: null, doubts: [] },
    { specimen: null, doubts: ['unsure_specimen'] },
  ]);
});

test('a test that the table lacks is asked about once a heading may have ended the urine', () => {
  const page = `
URINALYSIS
Specific gravity     1.020               1.005 - 1.030

SEND-OUT TESTS
Leptin               3.2       ng/mL     0.3 - 13`;
  expect(judged(page).at(-1)).toMatchObject({ name: 'Leptin', doubts: ['unsure_specimen'] });
});
