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
