import { randomUUID } from 'node:crypto';
import { LIMITS } from '@govproc/core/limits';
import { expect, test } from 'vitest';
import { withAccounts } from './testing/account';
import { addStudy, glucose, newStudy } from './testing/studies';

const scene = withAccounts();

const addRosa = () =>
  scene.ana.post('/patients', { id: randomUUID(), name: 'Rosa Díaz', birthDate: '1951-02-03' });
const valuesOf = async (query = '') =>
  (await scene.ana.get(`/studies/overview${query}`)).series.flatMap(({ points }) =>
    points.map(({ value }) => value),
  );

test('each person has their own studies, series, choices, notes and exports', async () => {
  const { ana } = scene;
  const rosa = await addRosa();
  const hers = `?patientId=${rosa.id}`;
  const own = await addStudy(ana, { values: [glucose(92)] });
  const study = await addStudy(ana, { patientId: rosa.id, values: [glucose(180.16)] });
  await ana.put(`/studies/series/glucose/unit${hers}`, { unit: 'mmol/L' });
  await ana.post('/studies/notes', {
    id: randomUUID(),
    patientId: rosa.id,
    date: '2024-01-01',
    text: 'Insulin',
  });

  expect([await valuesOf(), await valuesOf(hers)]).toEqual([[92], [expect.closeTo(10)]]);
  expect((await ana.get('/studies')).items).toEqual([own]);
  expect((await ana.get(`/studies${hers}`)).items).toEqual([study]);
  expect((await ana.get('/studies/overview')).notes).toEqual([]);
  expect((await ana.get(`/studies/overview${hers}`)).notes).toMatchObject([{ text: 'Insulin' }]);
  expect(
    (await ana.get(`/studies/export${hers}&format=fhir`)).entry.map(({ resource }) => resource),
  ).toMatchObject([
    { name: [{ text: 'Rosa Díaz' }], birthDate: '1951-02-03' },
    { resourceType: 'DiagnosticReport' },
    { valueQuantity: { value: 180.16 } },
  ]);
  expect((await ana.post('/studies/duplicates', newStudy({ patientId: rosa.id }))).items).toEqual(
    [],
  );
  expect(await ana.outcome('GET', `/studies/comparison?a=${own.id}&b=${study.id}`)).toBe(
    '422 invalid',
  );
});

test('a person is added once, and no other account can name them', async () => {
  const { ana, server, agency } = scene;
  const rosa = await addRosa();
  expect(await ana.post('/patients', rosa)).toEqual(rosa);
  expect(await ana.outcome('POST', '/patients', { ...rosa, name: 'Other' })).toBe(
    '409 patient_exists',
  );
  expect(
    await ana.outcome('PUT', `/patients/${rosa.id}`, { name: 'Rosa', birthDate: '2999-01-01' }),
  ).toBe('422 invalid');
  expect((await ana.get('/patients')).items).toEqual([rosa]);

  await addStudy(ana, { patientId: rosa.id });
  const neighbour = await server.citizen(agency);
  const { id } = await addStudy(neighbour);
  const theirs = newStudy({ patientId: rosa.id });
  for (const request of [
    ['POST', '/studies', theirs],
    ['PUT', `/studies/${id}`, theirs],
    ['POST', '/studies/summary', { keys: ['glucose'], patientId: rosa.id }],
    ...['', '/overview', '/series', '/series/glucose', '/export'].map((path) => [
      'GET',
      `/studies${path}?patientId=${rosa.id}&format=csv`,
    ]),
  ])
    expect(await neighbour.outcome(...request), request[1]).toBe('404 not_found');
});

test('an account keeps only so many people, and says that it is full', async () => {
  const add = () => scene.ana.outcome('POST', '/patients', { id: randomUUID(), name: 'Rosa' });
  for (let count = 0; count < LIMITS.patients; count++) await add();
  expect(await add()).toBe('413 no_room');
});

test('a study moves with its results, and leaves no report that quotes it behind', async () => {
  const { ana } = scene;
  const rosa = await addRosa();
  const misfiled = await addStudy(ana, { values: [glucose(240)] });
  const later = await addStudy(ana, { date: '2025-01-01' });
  await ana.post(`/studies/${later.id}/report`, { pdf: false });
  expect(await valuesOf()).toEqual([240, 92]);

  await ana.put(`/studies/${misfiled.id}`, { ...misfiled, patientId: rosa.id });
  expect(
    await ana.put(`/studies/${misfiled.id}`, newStudy({ values: [glucose(241)] })),
  ).toMatchObject({ patientId: rosa.id });
  expect([await valuesOf(), await valuesOf(`?patientId=${rosa.id}`)]).toEqual([[92], [241]]);
  expect(await ana.outcome('GET', `/studies/${later.id}/report`)).toBe('404 not_found');
});

test('deleting a person erases all that is theirs, and nothing else', async () => {
  const { ana, server } = scene;
  const { id: patientId } = await addRosa();
  const { fileKey } = await ana.upload();
  await addStudy(ana);
  await addStudy(ana, { patientId, fileKeys: [fileKey] });
  await ana.post('/studies/notes', {
    id: randomUUID(),
    patientId,
    date: '2024-01-01',
    text: 'Insulin',
  });
  await valuesOf(`?patientId=${patientId}`);
  await ana.delete(`/patients/${patientId}`);

  expect(await valuesOf()).toEqual([92]);
  expect(await ana.outcome('GET', `/files/${fileKey}`)).toBe('404 not_found');
  for (const table of ['patients', 'studies', 'series_results', 'health_notes', 'health_views'])
    expect(
      JSON.stringify(await server.ctx.db.selectFrom(table).selectAll().execute()),
    ).not.toContain(patientId);
});
