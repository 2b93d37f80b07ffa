import { randomUUID } from 'node:crypto';
import { overviewSchema } from '@govproc/core/studies';
import { expect, test } from 'vitest';
import { withAccounts } from './testing/account';
import { addStudy, glucose } from './testing/studies';

const scene = withAccounts();
const IN_MMOL = { name: 'Glucemia', value: 6.2, unit: 'mmol/L', refLow: 3.9, refHigh: 6.1 };

const add = (date, ...values) => addStudy(scene.ana, { date, values });
const series = async () => (await scene.ana.get('/studies/series')).items;
const valuesBySeries = async () =>
  (await series()).map(({ points }) => points.map(({ value }) => value));
const near = (value) => expect.closeTo(value, 1);

test('names and units of one test become one series, in the newest study’s unit or the chosen one', async () => {
  const later = await add('2025-01-15', IN_MMOL);
  const earlier = await add('2024-01-15', glucose(100, { name: 'Glucose, fasting' }));
  expect(await series()).toMatchObject([
    {
      key: 'glucose',
      name: 'Glucose',
      unit: 'mmol/L',
      units: ['mg/dL', 'mmol/L'],
      points: [
        {
          studyId: earlier.id,
          value: 5.551,
          refLow: near(3.89),
          refHigh: 5.551,
          flag: 'within',
          printed: { value: 100, unit: 'mg/dL' },
        },
        { studyId: later.id, value: 6.2, comparator: null, flag: 'high' },
      ],
    },
  ]);

  await scene.ana.put('/studies/series/glucose/unit', { unit: 'mg/dL' });
  expect(await valuesBySeries()).toEqual([[100, near(111.7)]]);
  expect(await scene.ana.outcome('PUT', '/studies/series/glucose/unit', { unit: 'U/L' })).toBe(
    '422 units_differ',
  );
  await scene.ana.put('/studies/series/glucose/unit', { unit: null });
  expect(await valuesBySeries()).toEqual([[5.551, 6.2]]);
});

test('a result printed in two units is one point, but two results are two', async () => {
  await add(
    '2024-01-15',
    { name: 'HbA1c', value: 5.7, unit: '%' },
    { name: 'HbA1c (IFCC)', value: 39, unit: 'mmol/mol' },
    glucose(112),
    IN_MMOL,
    glucose(112),
    glucose(148),
  );
  expect(await valuesBySeries()).toEqual([[112, 148], [5.7]]);
  await scene.ana.put('/studies/series/hba1c/unit', { unit: 'mmol/mol' });
  expect((await valuesBySeries())[1]).toEqual([39]);
});

test('other specimens, units that do not convert, and words stay off a series', async () => {
  await add(
    '2024-01-15',
    glucose(90),
    glucose(15, { specimen: 'urine' }),
    glucose(60, { specimen: 'csf' }),
    glucose(3, { unit: 'crosses' }),
    { name: 'Glucose', text: 'Negative' },
    { name: 'Lp(a)', value: 30, unit: 'mg/dL' },
    { name: 'Lp(a)', value: 75, unit: 'nmol/L' },
  );
  expect((await valuesBySeries()).sort()).toEqual([[15], [3], [30], [60], [75], [90]]);
});

test('an unknown test keeps its printed name and still joins up over time', async () => {
  await add(
    '2024-01-15',
    { name: 'ACIDOHIPURICO', value: 0.4, unit: 'g/L' },
    { name: '血糖', value: 1 },
    { name: '尿酸', value: 2 },
  );
  await add('2025-01-15', { name: 'Ácido hipúrico', value: 52, unit: 'mg/dl' });
  expect(await series()).toMatchObject([
    {
      name: 'Ácido hipúrico',
      analyteKey: null,
      unit: 'mg/dl',
      points: [{ value: 40, flag: 'unknown' }, { value: 52 }],
    },
    { name: '血糖' },
    { name: '尿酸' },
  ]);
});

test('a merge converts, covers later studies, and can be undone', async () => {
  const { ana } = scene;
  const meter = { ...IN_MMOL, name: 'Pharmacy meter' };
  const {
    seriesKeys: [, meterKey],
  } = await add('2024-01-15', glucose(90), meter, { name: 'ALT', value: 20, unit: 'U/L' });
  const merge = { id: randomUUID(), kind: 'merge', from: 'glucose', into: meterKey };

  expect(await ana.outcome('POST', '/studies/series-edits', { ...merge, into: 'alt' })).toBe(
    '422 units_differ',
  );
  expect(await ana.post('/studies/series-edits', merge)).toEqual({ key: 'glucose' });
  expect(await ana.post('/studies/series-edits', merge)).toEqual({ key: 'glucose' });
  await add('2025-01-15', meter);
  expect(await valuesBySeries()).toEqual([[near(5), 6.2, 6.2], [20]]);
  expect((await series())[0].edits).toEqual([
    { id: merge.id, kind: 'merge', from: meterKey, name: 'Pharmacy meter' },
  ]);

  await ana.delete(`/studies/series-edits/${merge.id}`);
  expect(await valuesBySeries()).toEqual([[90], [20], [6.2, 6.2]]);
});

test('a split moves one lab’s spelling to a series of its own, and can be undone', async () => {
  const { ana } = scene;
  await add('2024-01-15', glucose(90));
  const { lab } = await add('2025-01-15', IN_MMOL);
  const before = await series();
  const sources = [{ name: 'Glucemia', unit: 'mmol/L', lab }];
  const split = { id: randomUUID(), kind: 'split', from: 'glucose', sources };
  const everything = { ...split, sources: [...sources, { name: 'Glucose', unit: 'mg/dL', lab }] };

  expect(await ana.outcome('POST', '/studies/series-edits', everything)).toBe(
    '422 nothing_to_split',
  );
  const { key } = await ana.post('/studies/series-edits', split);
  expect(await series()).toMatchObject([
    { key: 'glucose', pointCount: 1 },
    { key, name: 'Glucemia', analyteKey: null, pointCount: 1 },
  ]);
  await ana.delete(`/studies/series-edits/${split.id}`);
  expect(await series()).toEqual(before);
});

test('the overview carries only the newest points, with or without gzip', async () => {
  for (let year = 2001; year <= 2015; year++) await add(`${year}-01-01`, glucose(year - 1920));
  const overview = overviewSchema.parse(await scene.ana.get('/studies/overview'));
  const whole = await scene.ana
    .with({ 'accept-encoding': 'identity' })
    .get('/studies/series/glucose');
  expect(whole.points).toHaveLength(15);
  expect(overview).toEqual({
    studyCount: 15,
    series: [{ ...whole, points: whole.points.slice(3) }],
  });
});

test('two studies compare row by row in one unit, whichever is named first', async () => {
  const earlier = await add(
    '2024-01-15',
    glucose(90),
    { name: 'Urea', value: 30, unit: 'mg/dL' },
    { name: 'Nitrite', text: 'Positive' },
  );
  const later = await add('2025-01-15', IN_MMOL, { name: 'NITRITE', text: 'Negative' });
  expect(await scene.ana.get(`/studies/comparison?a=${later.id}&b=${earlier.id}`)).toMatchObject({
    earlier: { id: earlier.id, outOfRange: 0 },
    later: { id: later.id, outOfRange: 1 },
    rows: [
      {
        seriesKey: 'glucose',
        unit: 'mmol/L',
        earlier: { value: near(5), converted: true },
        later: { value: 6.2, flag: 'high' },
      },
      { seriesKey: 'urea', earlier: { value: 30 }, later: null },
      { seriesKey: null, earlier: { text: 'Positive' }, later: { text: 'Negative' } },
    ],
  });
});
