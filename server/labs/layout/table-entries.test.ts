import { expect, test } from 'vitest';
import { readTyped, valuesIn } from '../testing/typed';

test('codes and row numbers before the names are not results', () => {
  expect(
    valuesIn(`
Code    Test                      Result    Units     Range
2210    5 Nucleotidase            7         U/L       0 - 15
2214    A : G Ratio               1.4                 1.0 - 2.1`),
  ).toEqual(['5 Nucleotidase = 7 U/L [0..15]', 'A : G Ratio = 1.4 [1..2.1]']);
});

test('results may stand before their names', () => {
  expect(
    valuesIn(`
Result    Units     Test          Range
101       mmol/L    Chloride      98 - 107
44        U/L       Lipase        13 - 60`),
  ).toEqual(['Chloride = 101 mmol/L [98..107]', 'Lipase = 44 U/L [13..60]']);
});

test('cards side by side give their values under a label', () => {
  expect(
    valuesIn(`
Chloride                              Lipase
Normal range: 98 - 107 mmol/L         Normal range: 13 - 60 U/L
Value                                 Value
101                                   44

CRP                                   Albumin
Normal range: 0 - 5 mg/L              Normal range: 35 - 50 g/L
Value                                 Value
<1                                    42`).sort(),
  ).toEqual([
    'Albumin = 42 g/L [35..50]',
    'CRP = <1 mg/L [0..5]',
    'Chloride = 101 mmol/L [98..107]',
    'Lipase = 44 U/L [13..60]',
  ]);
});

test('a date takes its meaning from the title of a padded column', () => {
  const page = `
Born            Collected       Printed



2011-05-04      2024-02-19      2024-03-08

Lipase          44 U/L          13 - 60`;
  expect(readTyped(page).date).toBe('2024-02-19');
});
