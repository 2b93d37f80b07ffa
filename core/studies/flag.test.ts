import { expect, test } from 'vitest';
import { flagOf } from '.';

test.each([
  [null, 70, 70, 100, 'within'],
  [null, 100, 70, 100, 'within'],
  [null, 69.9, 70, 100, 'low'],
  [null, 201, null, 200, 'high'],
  [null, -3, -2, 2, 'low'],
  [null, 1, null, 0, 'high'],
  [null, 5, null, null, 'unknown'],
  [null, null, 1, 2, 'unknown'],
  ['<', 5, null, 5, 'within'],
  ['<', 5, 0, 10, 'within'],
  ['<', 5, 2, 10, 'unknown'],
  ['<', 5, null, 3, 'unknown'],
  ['<', 5, 5, 10, 'low'],
  ['<=', 5, 5, 10, 'unknown'],
  ['>', 60, 60, null, 'within'],
  ['>', 60, 90, null, 'unknown'],
  ['>', 90, 60, 120, 'unknown'],
  ['>', 10, 0, 10, 'high'],
  ['>=', 10, 0, 10, 'unknown'],
])('%s %s against %s to %s is %s', (comparator, value, refLow, refHigh, flag) => {
  expect(flagOf({ comparator, value, refLow, refHigh })).toBe(flag);
});
