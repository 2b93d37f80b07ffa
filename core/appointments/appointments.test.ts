import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mayCancel, reminderTime, slotsByDay, weeksOf } from '.';

test('a month’s weeks hold each of its days once, under its weekday', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2000, max: 2100 }),
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 0, max: 6 }),
      (year, number, firstWeekday) => {
        const month = `${year}-${String(number).padStart(2, '0')}`;
        const length = new Date(Date.UTC(year, number, 0)).getUTCDate();
        const weeks = weeksOf(month, firstWeekday);
        expect(weeks.flat().filter(Boolean)).toEqual(
          Array.from({ length }, (_, day) => `${month}-${String(day + 1).padStart(2, '0')}`),
        );
        expect(weeks.every((week) => week.length === 7 && week.some(Boolean))).toBe(true);
        expect(
          weeks
            .flat()
            .every(
              (date, index) => !date || new Date(date).getUTCDay() === (firstWeekday + index) % 7,
            ),
        ).toBe(true);
      },
    ),
    { seed: 6 },
  );
});

test('slots fall on the agency’s days, also on the night that its clocks change', () => {
  const slots = [
    '2021-03-14T04:30Z',
    '2021-03-14T05:00Z',
    '2021-03-15T03:59Z',
    '2021-03-15T04:00Z',
  ].map((startsAt) => ({ startsAt }));
  const counts = (zone: string) =>
    [...slotsByDay(slots, zone)].map(([day, { length }]) => `${day} ${length}`);
  expect(counts('America/New_York')).toEqual(['2021-03-13 1', '2021-03-14 2', '2021-03-15 1']);
  expect(counts('Pacific/Kiritimati')).toEqual(['2021-03-14 2', '2021-03-15 2']);
});

test('cancelling is allowed at exactly two hours, and a reminder is never in the past', () => {
  const startsAt = '2021-06-10T12:00:00.000Z';
  expect(mayCancel(startsAt, Date.parse('2021-06-10T10:00:00.000Z'))).toBe(true);
  expect(mayCancel(startsAt, Date.parse('2021-06-10T10:00:00.001Z'))).toBe(false);
  expect(reminderTime(startsAt, Date.parse('2021-06-09T11:59Z'))).toBe('2021-06-09T12:00:00.000Z');
  expect(reminderTime(startsAt, Date.parse('2021-06-09T12:00Z'))).toBeNull();
});
