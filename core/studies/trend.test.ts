import { expect, test } from 'vitest';
import { trendOf } from '.';

const yearly = (values) =>
  values.map((value, index) => ({ date: `${2000 + index}-01-01`, value, comparator: null }));

test.each([
  [[92, 85, 77, 69], { direction: 'down', everyTest: true, count: 4 }],
  [[70, 92, 85, 77, 69], { direction: 'down', first: { value: 92 } }],
  [[5, 5.3, 5.2, 5.6, 5.8, 6, 6.3], { direction: 'up', everyTest: false, count: 7 }],
  [[208, 221, 232, 238, 228, 219, 209, 199, 191], { direction: 'down', last: { value: 191 } }],
  [
    Array.from({ length: 40 }, (_, index) => Math.round(92 - index * 0.59)),
    { first: { value: 92 }, count: 40 },
  ],
  [[75, 75, 74, 73, 73, 72, 72, 71, 70, 70, 69, 69], { direction: 'down', everyTest: false }],
  [[10, 12, 15], { direction: 'up' }],
])('%j has moved steadily', (values, trend) => {
  expect(trendOf(yearly(values))).toMatchObject(trend);
});

test.each([
  [[]],
  [[10, 20]],
  [[138, 139, 140, 141]],
  [[92, 85, 77, 88]],
  [[5, 9, 4, 8, 5, 9, 7]],
  [[0, 0, 0]],
  [[90, 160, 110, 170, 100, 125, 140]],
])('%j has not', (values) => expect(trendOf(yearly(values))).toBeNull());

test('the results of one day are no trend', () => {
  expect(
    trendOf(yearly([90, 140, 190]).map((point) => ({ ...point, date: '2020-01-01' }))),
  ).toBeNull();
});
