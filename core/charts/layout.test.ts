import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layoutChart, noteMarks, notesNear, thinMarks, timeScale, touchZones } from '.';

const FRAME = { width: 320, height: 220, inset: 10 };
const dateOf = (day) => new Date(Date.UTC(2022, 0, 1 + day)).toISOString().slice(0, 10);
const point = (day, value, refLow = null, refHigh = null) => ({
  date: dateOf(day),
  value,
  refLow,
  refHigh,
});

test('points are spaced by time, not by count', () => {
  const { marks } = layoutChart([point(0, 1), point(10, 2), point(100, 3)], FRAME);
  expect(marks.map(({ x }) => x)).toEqual([10, 40, 310]);
});

test('the band steps between labs, opens on one side, and stops where no range was given', () => {
  const { bands, valueTicks } = layoutChart(
    [point(0, 90, 60, 100), point(10, 95, 60, 100), point(20, 99), point(30, 92, null, 120)],
    FRAME,
  );
  const yOf = (value) => valueTicks.find((tick) => tick.value === value).y;
  expect(bands).toMatchObject([
    { left: 0, right: 160, top: yOf(100), bottom: yOf(60) },
    { left: 260, right: 320, top: yOf(120), bottom: FRAME.height },
  ]);
});

test('one point sits in the middle, and equal values lie level away from the edges', () => {
  expect(layoutChart([point(0, 5)], FRAME).marks[0].x).toBe(160);
  const [first, second] = layoutChart([point(0, 140), point(9, 140)], FRAME).marks;
  expect(first.y).toBe(second.y);
  expect(Math.abs(first.y - 110)).toBeLessThan(40);
});

test('an extreme result gets a break in the axis instead of flattening the rest', () => {
  const values = [12, 38, 4200, 25];
  const { marks, breaks, valueTicks } = layoutChart(
    values.map((value, day) => point(day, value, 0, 40)),
    FRAME,
  );
  expect(marks[0].y - marks[1].y).toBeGreaterThan(60);
  expect(valueTicks.at(-1)).toEqual({ value: 4200, y: marks[2].y });
  expect(breaks).toHaveLength(1);
  expect(
    layoutChart(
      [90, 95, 180].map((value, day) => point(day, value, 70, 100)),
      FRAME,
    ).breaks,
  ).toEqual([]);
});

const amount = fc.oneof(
  fc.integer({ min: -20, max: 20 }),
  fc.integer({ min: -1e4, max: 1e9 }).map((thousandths) => thousandths / 1000),
);
const anyPoints = fc
  .array(fc.tuple(fc.oneof(fc.nat(3), fc.nat(9000)), amount, fc.option(amount)), {
    minLength: 1,
    maxLength: 15,
  })
  .map((rows) =>
    rows.sort((a, b) => a[0] - b[0]).map(([day, value, high]) => point(day, value, null, high)),
  );

test('any results stay in the frame, in order against the axis, each inside its own touch zone', () => {
  fc.assert(
    fc.property(anyPoints, (points) => {
      const { marks, valueTicks } = layoutChart(points, FRAME);
      const heights = [...valueTicks, ...marks.map(({ point, y }) => ({ value: point.value, y }))]
        .sort((a, b) => b.value - a.value)
        .map(({ y }) => y);
      expect(heights).toEqual(heights.toSorted((a, b) => a - b));
      expect(heights.every((y) => y > 9.99 && y < 210.01)).toBe(true);

      const zones = touchZones(marks, FRAME.width, FRAME.height);
      expect(zones.map(({ mark }) => mark)).toEqual(marks);
      expect(zones.reduce((area, { box }) => area + box.width * box.height, 0)).toBeCloseTo(
        320 * 220,
      );
      for (const {
        mark: { x, y },
        box,
      } of zones) {
        const shared = marks.filter((other) => other.x === x && other.y === y).length > 1;
        const inside =
          x >= box.left && x <= box.left + box.width && y >= box.top && y <= box.top + box.height;
        expect(box.width * box.height > 0 && (inside || shared)).toBe(true);
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('thinning a dense chart keeps its ends, its peak and its dip', () => {
  const points = Array.from({ length: 500 }, (_, day) =>
    point(day, { 123: 140, 321: 50 }[day] ?? 90 + (day % 7)),
  );
  const kept = thinMarks(layoutChart(points, FRAME).marks, 16).map((mark) => mark.point);
  expect(kept.length).toBeLessThan(45);
  expect(kept).toEqual(expect.arrayContaining([0, 123, 321, 499].map((day) => points[day])));
});

test('time ticks fall on years, months or the days themselves', () => {
  expect(timeScale('2021-06-10', '2024-03-01')).toMatchObject({
    unit: 'year',
    ticks: ['2022-01-01', '2023-01-01', '2024-01-01'],
  });
  expect(timeScale('2024-01-20', '2024-04-02')).toMatchObject({
    unit: 'month',
    ticks: ['2024-02-01', '2024-03-01', '2024-04-01'],
  });
  expect(timeScale('2024-01-20', '2024-01-23')).toMatchObject({
    unit: 'day',
    ticks: ['2024-01-20', '2024-01-23'],
  });
});

test('the axes reach a target and the notes that are near, whose numbers never overlap', () => {
  const points = ['2023-01-01', '2024-01-01'].map((date) => ({
    date,
    value: 8,
    refLow: null,
    refHigh: null,
  }));
  const notes = ['2015-01-01', '2023-06-01', '2023-06-02', '2024-06-01'].map((date) => ({ date }));
  const noteDates = notesNear(notes, points).map(({ date }) => date);
  const frame = { width: 300, height: 100, inset: 10 };
  const { targetYs, noteXs, marks } = layoutChart(points, frame, {
    noteDates,
    target: { low: null, high: 2 },
  });
  expect(targetYs[0]).toBeGreaterThan(marks[0].y);
  expect(targetYs[0]).toBeLessThanOrEqual(90);
  expect(noteXs.at(-1)).toBe(290);
  expect(noteMarks(noteXs, 20).map(({ label }) => label)).toEqual(['1+', null, '3']);
});
