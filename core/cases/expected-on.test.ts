import { expect, test } from 'vitest';
import { expectedOn } from '.';

test.each([
  [null, false, '2027-01-08', null],
  [0, false, '2027-01-08', '2027-01-08'],
  [30, false, '2027-01-31', '2027-03-02'],
  [1, true, '2027-01-08', '2027-01-11'],
  [0, true, '2027-01-09', '2027-01-11'],
  [5, true, '2027-01-09', '2027-01-15'],
  [10, true, '2027-01-08', '2027-01-22'],
  [11, true, '2027-01-10', '2027-01-25'],
])('%j days (business: %j) from %s end on %s', (durationDays, businessDays, from, day) => {
  expect(expectedOn({ durationDays, businessDays }, from)).toBe(day);
});
