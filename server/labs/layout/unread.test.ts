import { convert, identify } from '@govproc/core/analytes';
import { expect, test } from 'vitest';
import { readTyped } from '../testing/typed';

const HEAD = 'Lakeside Laboratory\nCollected: 2026-02-17\n';

test.each([
  [
    'numbers left over on the row of a test',
    `Test         Result   Units    Range      Spring   Autumn
Glucose      92       mg/dL    70 - 99    104      88
Creatinine   0.9      mg/dL    0.6 - 1.2`,
    ['Glucose (104 88)'],
  ],
  [
    'a cell that wrapped under its row',
    `Test         Result   Units    Range
Glucose      92       mg/dL    70 - 99
                      H
Creatinine   0.9      mg/dL    0.6 - 1.2`,
    ['Glucose (H)'],
  ],
  [
    'dated rows that have no test',
    `Glucose      92       mg/dL    70 - 99



Trend:
Date         Result
2024-03-15   4.4
2025-04-16   5.9 H`,
    ['2024-03-15 4.4', '2025-04-16 5.9 H'],
  ],
])('%s is reported', (_, page, unread) => {
  expect(readTyped(HEAD + page).unreadTests).toEqual(unread);
});

test('codes, changes, limits, tiers and notes are not taken for lost results', () => {
  const { values, unreadTests } = readTyped(`${HEAD}
Test           Result    Change   Units    Min    Max    Lab
Glucose        104 H     12       mg/dL    70     99     12
Creatinine     0.9       -0.1     mg/dL    0.6    1.2    01

Test           Result    Units    Range
Cholesterol    180       mg/dL    <200 Desirable
                                  >=240 High
Notes:
1. Values <0.03 mg/dL need to be repeated.
Page    1    of    2`);
  expect(values).toHaveLength(3);
  expect(unreadTests).toEqual([]);
});

test.each([
  ['Blood smear      Red cells are small and pale, with some pencil forms.', 'Blood smear'],
  ['Hair analysis    Nothing was found in the amounts that were sought', 'Hair analysis'],
  ['Urocultivo: se aísla Escherichia coli, más de 100.000 UFC/mL', 'Urocultivo'],
  ['COPROCULTIVO\nMuestra: heces\nGermen aislado: Shigella sonnei', 'COPROCULTIVO'],
  ['THROAT CULTURE\nUsual flora of the mouth, after two days of growth.', 'THROAT CULTURE'],
  [
    'Frotis de sangre periférica\nSe observan hematíes pequeños y pálidos.',
    'Frotis de sangre periférica',
  ],
])('a result that is a sentence is named as not read: %s', (lines, name) => {
  const { values, unreadTests } = readTyped(`${HEAD}
Test             Result and flag of today                                  Units    Range
Hemoglobin       10.2                                                      g/dL     12 - 16
Platelets        250                                                       K/uL     150 - 400

${lines}`);
  expect(values.map((value) => value.name)).toEqual(['Hemoglobin', 'Platelets']);
  expect(unreadTests).toEqual([name]);
});

test('a count that names what grew is asked about', () => {
  const { values } = readTyped(`${HEAD}
Test             Result                               Range
Urine culture    50000 CFU/mL Proteus mirabilis       < 10000`);
  expect(values).toMatchObject([{ value: 50000, doubts: ['leftover_text'] }]);
});

const TABLE = `${HEAD}
Test                        Result      Units    Range
Hemoglobin                  10.2        g/dL     12 - 16
Platelets                   250         K/uL     150 - 400
`;

test('the parts of a smear are named with it', () => {
  const { unreadTests } = readTyped(
    TABLE,
    `Blood film
Erythrocytes     Mostly round and evenly filled
Platelets        Some large forms`,
  );
  expect(unreadTests).toEqual(['Blood film (Erythrocytes Platelets)']);
});

test('a culture whose name runs into its result is read, or else named', () => {
  const { values, unreadTests } = readTyped(`${TABLE}
Culture for yeasts and moulds POSITIVE

Culture for group B streptococci Negative`);
  expect(values[2]).toMatchObject({ name: 'Culture for yeasts and moulds', text: 'POSITIVE' });
  expect(unreadTests).toEqual(['Culture for group B streptococci Negative']);
});

test.each(['Diastolic pressure          76          mmHg', 'Spare tube                  Stored'])(
  'what may be no lab result is asked about: %s',
  (row) => {
    expect(readTyped(TABLE + row).values[2].doubts).toEqual(['unsure_layout']);
  },
);

test('an index with no unit or range is kept in a list, with a question', () => {
  const { values } = readTyped(`${HEAD}
Glucosa 90 mg/dL 70 - 100
Índice aterogénico plasmático 2.4
Urea 31 mg/dL`);
  expect(values[1]).toMatchObject({ value: 2.4, doubts: ['unsure_layout'] });
});

test('the year and pages of an article are no result and range', () => {
  const { values } = readTyped(`${TABLE}Annals of Marrow            2009;41(2):118-126`);
  expect(values).toHaveLength(2);
});

test.each([
  ['1025', '1005 - 1030', { value: 1025, unit: 'g/L', refHigh: 1030, doubts: [] }],
  ['1025', '', { value: 1025, unit: 'g/L', doubts: [] }],
  ['1025', '1.005 - 1.030', { unit: '', doubts: ['implausible'] }],
  ['1250', '', { unit: '', doubts: ['implausible'] }],
])('a urine density of %s beside "%s"', (printed, range, expected) => {
  const { values } = readTyped(`${HEAD}
URINALYSIS
Test          Result     Range
Density       ${printed}       ${range}
pH            6.0        5.0 - 8.0`);
  expect(values[0]).toMatchObject(expected);
  expect(convert(identify(values[0]), 1025, 'g/L', '')).toBe(1.025);
});
