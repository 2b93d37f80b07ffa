import { expect, test } from 'vitest';
import { readTyped, resultsIn, valuesIn } from '../testing/typed';

const HEAD = 'Lakeside Laboratory\nCollected: 2026-02-17\n';

test('a dated column of results is read beside an undated one', () => {
  const report = readTyped(`${HEAD}
                                             Resultados    Anteriores
Examen      Resultado   Unidad   Rango       2025-05-20    2024-09-16
Urea        31          mg/dL    15 - 45     28            35
Sodio       140         mEq/L    135 - 145   138`);
  expect(resultsIn(report)).toEqual([
    '2024-09-16 Urea = 35 mg/dL [15..45]',
    '2025-05-20 Urea = 28 mg/dL [15..45]',
    '2025-05-20 Sodio = 138 mEq/L [135..145]',
    '2026-02-17 Urea = 31 mg/dL [15..45]',
    '2026-02-17 Sodio = 140 mEq/L [135..145]',
  ]);
  expect(report.unreadTests).toEqual([]);
});

test('a limit in a note that runs across a table is no result', () => {
  expect(
    valuesIn(`${HEAD}
Test            Result    Units     Range
Triglycerides   1.2       mmol/L    <1.7
  Cardiac screening: < 2.0 mmol/L Normal
  2.0 - 5.6 mmol/L Elevated
Sodium          140       mmol/L    135 - 145`),
  ).toEqual(['Triglycerides = 1.2 mmol/L [..1.7]', 'Sodium = 140 mmol/L [135..145]']);
});

test.each(['VIH 1-2 Ag/Ac', 'HIV 1-2 Ag/Ab', 'Herpes 1-2 IgG/IgM'])('%s is all name', (name) => {
  expect(
    valuesIn(`${HEAD}
Test                    Result      Units    Range
${name.padEnd(24)}Negative`),
  ).toEqual([`${name} = Negative`]);
});

test('a name keeps the wrapped end that leaves it the same test', () => {
  const { values } = readTyped(`${HEAD}
Test                Result   Units    Range
Sodium              140      mmol/L   135 - 145
Albumin/Globulin    1.6               1.2 - 2.2
Ratio
Potassium           4.1      mmol/L   3.5 - 5.1`);
  expect(values[1]).toMatchObject({ name: 'Albumin/Globulin Ratio', value: 1.6, doubts: [] });
});

test('a name keeps its short form in square brackets', () => {
  const { values } = readTyped(`${HEAD}
Test                        Result   Units    Range
Sodium                      140      mmol/L   135 - 145

Alanine Aminotransferase    22       U/L      0 - 35
[ALT]

Potassium                   4.1      mmol/L   3.5 - 5.1

Chloride                    101      mmol/L   98 - 107`);
  expect(values[1].name).toBe('Alanine Aminotransferase [ALT]');
});

test.each([
  ['CLINICAL MICROSCOPY', { specimen: 'urine', doubts: [] }],
  ['ROUTINE SCREEN', { doubts: ['unsure_specimen'] }],
])('a strip’s glucose under %s is not taken for blood glucose', (heading, expected) => {
  const { values } = readTyped(`${HEAD}
Test        Result     Units    Range
Urea        31         mg/dL    15 - 45

${heading}
Glucose     Trace               Negative`);
  expect(values[1]).toMatchObject(expected);
});
