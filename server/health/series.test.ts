import { randomUUID } from 'node:crypto';
import { addPeriod } from '@govproc/core/forms';
import { overviewSchema, studyInputSchema } from '@govproc/core/studies';
import { expect, test } from 'vitest';
import { createStudies, deleteStudies } from '.';
import { withAccounts } from './testing/account';
import { addStudy, glucose, newStudy } from './testing/studies';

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
  expect((await valuesBySeries()).sort()).toEqual([[null], [15], [3], [30], [60], [75], [90]]);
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
    version: 15,
    words: [],
    notes: [],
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
      { earlier: { text: 'Positive' }, later: { text: 'Negative' } },
    ],
  });
});

test('a test done in units that do not convert, or once in words, still compares', async () => {
  const lpa = (value, unit) => ({ name: 'Lp(a)', value, unit });
  const a = await add('2024-01-15', lpa(30, 'mg/dL'), {
    name: 'Potassium',
    value: 4,
    unit: 'mmol/L',
  });
  const b = await add('2025-01-15', lpa(75, 'nmol/L'), { name: 'Potassium', text: 'Hemolyzed' });
  expect((await scene.ana.get(`/studies/comparison?a=${a.id}&b=${b.id}`)).rows).toMatchObject([
    {
      earlier: { value: 30, unit: 'mg/dL' },
      later: { value: 75, unit: 'nmol/L' },
      comparable: false,
    },
    { earlier: { value: 4 }, later: { text: 'Hemolyzed' }, comparable: false },
  ]);
});

test('a study counts a result in two units once, and keeps the copy that the lab marked', async () => {
  const study = await add('2024-01-15', glucose(110, { refHigh: 110 }), {
    ...IN_MMOL,
    value: 6.1,
    mark: 'H',
  });
  expect(study).toMatchObject({ valueCount: 1, outOfRange: 1, repeats: [0] });
  expect((await series())[0].points).toMatchObject([{ flag: 'high', mark: 'H' }]);
});

test('results in words have a dated history, apart from the numbers', async () => {
  const protein = (name, text) => ({ name, text, refText: 'Negative', specimen: 'urine' });
  await add('2024-01-15', protein('Proteínas', 'Negativo'), glucose(90));
  const { seriesKeys, outOfRange } = await add('2025-01-15', protein('Protein', '3+'));
  expect(outOfRange).toBe(1);
  const history = await scene.ana.get(`/studies/series/${seriesKeys[0]}`);
  expect(history.points).toMatchObject([
    { date: '2024-01-15', text: 'Negativo', flag: 'within' },
    { date: '2025-01-15', text: '3+', flag: 'abnormal', refText: 'Negative' },
  ]);
  expect(await scene.ana.get('/studies/overview')).toMatchObject({
    series: [{ key: 'glucose' }],
    words: [history],
  });
  expect(await series()).toMatchObject([{ key: 'glucose' }, history]);
});

test('a day’s result out of range leads a visit, though another study of that day came later', async () => {
  await add('2025-01-15', glucose(180));
  await add('2025-01-15', glucose(90));
  const { text } = await scene.ana.post('/studies/summary', { keys: ['glucose'], pdf: false });
  expect(text).toMatch(/180 mg\/dL, above/);
  expect(text).not.toMatch(/Unchanged/);
});

test('one result moves out, though nothing but its number tells it apart, and goes with its study', async () => {
  const { ana, server } = scene;
  const creatinine = (value) => ({ name: 'Creatinine', value, unit: 'mg/dL' });
  await add('2024-01-15', creatinine(0.8));
  const { id } = await add('2025-01-15', creatinine(0.9), creatinine(110.25));
  const move = { id: randomUUID(), kind: 'move', from: 'creatinine', studyId: id, result: 110.25 };
  expect(await ana.outcome('POST', '/studies/series-edits', { ...move, result: 7 })).toBe(
    '422 nothing_to_split',
  );
  const { key } = await ana.post('/studies/series-edits', move);
  expect((await ana.get('/studies/overview')).series).toMatchObject([
    { key: 'creatinine', pointCount: 2 },
    { key, points: [{ value: 110.25 }] },
  ]);
  expect((await ana.get(`/studies/${id}`)).seriesKeys).toEqual(['creatinine', key]);
  const corrected = { date: '2025-01-15', values: [creatinine(1), creatinine(101.25)] };
  expect((await ana.put(`/studies/${id}`, corrected)).seriesKeys).toEqual(['creatinine', key]);
  await ana.delete(`/studies/${id}`);
  expect(
    JSON.stringify(await server.ctx.db.selectFrom('health_profiles').selectAll().execute()),
  ).not.toContain('101.25');
});

test('a target follows the unit and changes no flag, and a merge hands it on with the pin', async () => {
  const { ana } = scene;
  const { seriesKeys } = await add('2024-01-15', glucose(95), { ...IN_MMOL, name: 'Meter' });
  const path = `/studies/series/${seriesKeys[1]}`;
  for (const [target, refusal] of [
    [{ high: 5, unit: 'U/L' }, '422 units_differ'],
    [{ low: 6, high: 5, unit: 'mmol/L' }, '422 invalid'],
    [{ unit: 'mmol/L' }, '422 invalid'],
  ])
    expect(await ana.outcome('PUT', `${path}/target`, { target })).toBe(refusal);
  await ana.put(`${path}/target`, { target: { high: 5, unit: 'mmol/L' } });
  await ana.put(`${path}/pin`, { pinned: true });
  await ana.post('/studies/series-edits', {
    id: randomUUID(),
    kind: 'merge',
    from: seriesKeys[1],
    into: 'glucose',
  });
  expect(await series()).toMatchObject([
    {
      pinned: true,
      unit: 'mg/dL',
      target: { low: null, high: near(90.08) },
      points: [{ flag: 'within' }, { flag: 'high' }],
    },
  ]);
  await ana.put('/studies/series/glucose/target', { target: null });
  expect((await series())[0].target).toBeNull();
});

test('a history too large for the main thread gives the same series, through any changes', async () => {
  const { ana, server } = scene;
  const studyAt = (day) =>
    studyInputSchema.parse(
      newStudy({
        date: addPeriod('2000-01-01', `${day}d`),
        values: Array.from({ length: 100 }, (_, test) =>
          glucose(day + test, { name: `Marker ${test}` }),
        ),
      }),
    );
  const studies = Array.from({ length: 102 }, (_, day) => studyAt(day));
  await createStudies(server.ctx, ana.user.id, studies);
  await ana.get('/studies/overview');
  await ana.put(`/studies/${studies[0].id}`, studyAt(500));
  await deleteStudies(server.ctx, ana.user.id, [studies[101].id, randomUUID()]);

  const whole = await series();
  const byKey = (all) => Object.fromEntries(all.map((one) => [one.key, one]));
  expect(whole.map(({ pointCount }) => pointCount)).toEqual(Array(100).fill(101));
  expect(byKey((await ana.get('/studies/overview')).series)).toEqual(
    byKey(whole.map((one) => ({ ...one, points: one.points.slice(-12) }))),
  );
  expect((await ana.get('/studies/export?format=fhir')).entry).toHaveLength(1 + 101 * 101);
  const csv = Buffer.from((await ana.send('GET', '/studies/export?format=csv')).bytes).toString();
  expect(csv.match(/^20\d\d-/gm)).toHaveLength(101 * 100);
  const page = await ana.get('/studies?limit=200');
  const rest = await ana.get(`/studies?limit=200&cursor=${page.nextCursor}`);
  expect([page.items.length, rest.items.length]).toEqual([100, 1]);
});
