import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { erasePerson } from '../accounts';
import { ADMIN_KEY, SMALL_PDF, startTestServer } from '../testing';
import { MOST_RESULTS } from './check-room';
import { deletePatient } from './patients';
import { withAccounts } from './testing/account';
import { addStudy, glucose, newStudy } from './testing/studies';

const scene = withAccounts();

test('a study is stored as printed, and once however often it is sent', async () => {
  const { ana } = scene;
  const input = newStudy({
    values: [
      { name: 'PCR', value: 5, comparator: '≤', unit: 'mg/l' },
      { name: 'Nitritos', text: 'Negativo', specimen: 'urine' },
    ],
  });
  const [saved, ...retries] = await Promise.all([1, 2, 3].map(() => ana.post('/studies', input)));

  expect(saved).toMatchObject({
    id: input.id,
    userId: ana.user.id,
    fileKey: null,
    revision: 1,
    seriesKeys: ['crp', expect.stringMatching(/^words-/)],
  });
  expect(saved.values).toMatchObject([
    { name: 'PCR', value: 5, comparator: '<=', unit: 'mg/l' },
    { value: null, text: 'Negativo' },
  ]);
  expect(retries).toEqual([saved, saved]);
  expect(await ana.get('/studies')).toEqual({ items: [saved] });
  expect(await ana.outcome('POST', '/studies', { ...input, lab: 'Other' })).toBe(
    '409 study_exists',
  );
});

test('a study is dated today at the latest, wherever on Earth that is', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  server.clock.set('2031-05-01T09:59:00Z');
  const ana = await server.citizen(await server.agency());
  const input = newStudy({ date: '2031-05-02' });
  const path = `/studies/${input.id}`;
  expect(await ana.outcome('POST', '/studies', input)).toBe('422 invalid');

  server.clock.set('2031-05-01T10:00:00Z');
  await ana.post('/studies', input);
  expect(await ana.outcome('PUT', path, { ...input, date: '2031-05-03' })).toBe('422 invalid');

  // One that was stored with a future date can still be retried and corrected.
  server.clock.set('2031-05-01T09:59:00Z');
  await ana.post('/studies', input);
  expect(await ana.put(path, { ...input, lab: 'Other' })).toMatchObject({ date: '2031-05-02' });
});

test('a study that makes no sense is refused and leaves nothing', async () => {
  const faults = [
    { date: '2023-02-29' },
    { date: '03/04/2025' },
    { date: '0024-03-10' },
    { values: [] },
    { values: [{ name: 'Glucose', unit: 'mg/dL' }] },
    { values: [glucose('92')] },
    { values: [glucose(1e300)] },
    { values: [glucose(92, { name: ' ' })] },
    { values: [glucose(92, { refLow: 120 })] },
    { values: Array(501).fill(glucose(92)) },
  ];
  for (const fault of faults)
    expect(await scene.ana.outcome('POST', '/studies', newStudy(fault))).toBe('422 invalid');
  expect(await scene.ana.get('/studies/overview')).toMatchObject({
    version: 0,
    studyCount: 0,
    series: [],
  });
});

test('an account that is full refuses more results', async () => {
  const { id } = await addStudy(scene.ana);
  await scene.server.ctx.db
    .updateTable('studies')
    .set({ resultCount: MOST_RESULTS })
    .where('id', '=', id)
    .execute();
  expect(await scene.ana.outcome('POST', '/studies', newStudy())).toBe('413 too_large');
});

test('the list runs newest first across pages, also through studies of one day', async () => {
  const ids = [];
  for (const date of ['2024-05-01', '2023-01-01', '2024-05-01', '2025-01-01'])
    ids.push((await addStudy(scene.ana, { date })).id);
  const first = await scene.ana.get('/studies?limit=2');
  const second = await scene.ana.get(`/studies?limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([
    ids[3],
    ids[2],
    ids[0],
    ids[1],
  ]);
  expect(second.nextCursor).toBeUndefined();
});

test('a correction raises the revision once, reaches the chart, and overwrites no newer one', async () => {
  const { ana } = scene;
  const { fileKey } = await ana.upload();
  const { id, date, lab } = await addStudy(ana, { fileKeys: [fileKey], values: [glucose(920)] });
  await ana.get('/studies/series/glucose');
  const correction = { date, lab, values: [glucose(92)], revision: 1 };

  expect(await ana.put(`/studies/${id}`, correction)).toMatchObject({ revision: 2, fileKey });
  expect(await ana.put(`/studies/${id}`, correction)).toMatchObject({ revision: 2 });
  expect(await ana.outcome('PUT', `/studies/${id}`, { ...correction, lab: 'Stale' })).toBe(
    '409 study_changed',
  );
  expect((await ana.get('/studies/series/glucose')).points).toMatchObject([{ value: 92 }]);
});

test('reads that race with writes leave no stale dashboard', async () => {
  const { ana } = scene;
  await Promise.all(
    Array.from({ length: 12 }, () => addStudy(ana).then(() => ana.get('/studies/overview'))),
  );
  expect(await ana.get('/studies/overview')).toMatchObject({
    studyCount: 12,
    series: [{ pointCount: 12 }],
  });
});

test('a study added twice is noticed by its results or by its file', async () => {
  const { ana } = scene;
  const values = ['Urea', 'Colesterol', 'Triglicéridos', 'Glucosa'].map((name, index) => ({
    name,
    value: 40 + index,
    unit: 'mg/dL',
  }));
  const { id } = await addStudy(ana, { values, fileKeys: [(await ana.upload()).fileKey] });
  const repeated = async (given) =>
    (await ana.post('/studies/duplicates', newStudy(given))).items.map((study) => study.id);

  expect(await repeated({ lab: '', values: [...values.slice(0, 3), glucose(48)] })).toEqual([id]);
  expect(await repeated({ date: '2024-10-03', fileKeys: [(await ana.upload()).fileKey] })).toEqual([
    id,
  ]);
  expect(await repeated({ values: [glucose(140)] })).toEqual([]);
  expect(await repeated({ date: '2024-10-03', values })).toEqual([]);
  expect(await repeated({ id, values })).toEqual([]);
});

test('an original opens for its owner under any agency, and for nobody else', async () => {
  const { ana, agency, server } = scene;
  const { fileKey } = await ana.upload();
  await addStudy(ana, { fileKeys: [fileKey] });
  const neighbour = await server.citizen(agency);
  const elsewhere = ana.with({ 'x-agency-id': (await server.agency()).id });

  expect((await elsewhere.send('GET', `/files/${fileKey}`)).bytes).toEqual(SMALL_PDF);
  expect(await neighbour.outcome('GET', `/files/${fileKey}`)).toBe('404 not_found');
  expect(await neighbour.outcome('POST', '/studies', newStudy({ fileKeys: [fileKey] }))).toBe(
    '422 file_missing',
  );
  expect(await agency.outcome('GET', `/office/files/${fileKey}`)).toBe('404 not_found');
  for (const key of [agency.key, ADMIN_KEY])
    expect(
      await ana.with({ authorization: `Bearer ${key}` }).outcome('GET', `/files/${fileKey}`),
    ).toBe('401 unauthorized');
  expect(await (await server.guest(agency)).outcome('POST', '/studies', newStudy())).toBe(
    '403 account_required',
  );
});

test('deleting a study takes its points and its files', async () => {
  const { ana } = scene;
  const { fileKey } = await ana.upload();
  const { id } = await addStudy(ana, { fileKeys: [fileKey] });
  await ana.get('/studies/series');
  await ana.delete(`/studies/${id}`);

  expect(await ana.get('/studies/series')).toEqual({ items: [] });
  for (const path of [`/studies/${id}`, `/files/${fileKey}`, '/studies/series/glucose'])
    expect(await ana.outcome('GET', path)).toBe('404 not_found');
});

test('a long history is erased in several transactions, and only that person’s', async () => {
  const { ana, server } = scene;
  const { id: patientId } = await ana.post('/patients', { id: randomUUID(), name: 'Rosa' });
  for (let at = 0; at < 21; at++) await addStudy(ana, { patientId });
  const own = await addStudy(ana);
  const studies = server.ctx.db
    .selectFrom('studies')
    .select('id')
    .where('userId', '=', ana.user.id);
  const left = [];
  async function transaction(work) {
    await server.ctx.transaction(work);
    left.push((await studies.execute()).length);
  }
  await deletePatient({ ...server.ctx, transaction }, { userId: ana.user.id, patientId });
  expect([left, await studies.execute()]).toEqual([[12, 2, 1], [{ id: own.id }]]);
});

test('erasing a person leaves none of their health data', async () => {
  const { ana, server } = scene;
  const { fileKey } = await ana.upload();
  await addStudy(ana, { fileKeys: [fileKey] });
  const { id: patientId } = await ana.post('/patients', { id: randomUUID(), name: 'Rosa' });
  await addStudy(ana, { patientId });
  await ana.post('/studies/notes', { id: randomUUID(), date: '2024-01-01', text: 'Moved' });
  await ana.post('/studies/summary', { keys: ['glucose'], patientId });
  await ana.get('/studies/overview');
  await erasePerson(server.ctx, ana.user.id);

  for (const table of [
    'studies',
    'health_views',
    'health_profiles',
    'patients',
    'health_notes',
    'series_results',
    'study_writings',
    'files',
    'file_holds',
  ]) {
    expect(
      JSON.stringify(await server.ctx.db.selectFrom(table).selectAll().execute()),
      table,
    ).not.toContain(ana.user.id);
  }
});

test('the demo account has three years from three labs, seeded once', async ({
  onTestFinished,
}) => {
  const demo = await startTestServer({ demo: true });
  onTestFinished(demo.stop);
  await demo.restart();
  const { token } = await demo.anonymous.post('/auth/sign-in', {
    email: 'demo@example.org',
    password: 'demo-password',
  });
  const { studyCount, series } = await demo.anonymous
    .with({ authorization: `Bearer ${token}` })
    .get('/studies/overview');
  const { points } = series.find(({ key }) => key === 'glucose');

  expect([studyCount, points.length, new Set(points.map(({ lab }) => lab)).size]).toEqual([
    9, 9, 3,
  ]);
  expect(Date.parse(points.at(-1).date) - Date.parse(points[0].date)).toBeGreaterThan(
    1050 * 86_400_000,
  );
  expect(series.filter(({ key, analyteKey }) => key !== analyteKey)).toEqual([]);
});
