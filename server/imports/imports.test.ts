import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { erasePerson } from '../accounts';
import { startTestServer } from '../testing';

let server, agency;
beforeAll(async () => {
  server = await startTestServer();
  agency = await server.agency();
});
afterAll(() => server.stop());

const glucose = (value, more = {}) => ({ name: 'Glucose', value, unit: 'mg/dL', ...more });
const sodium = { name: 'Sodium', value: 140, unit: 'mmol/L' };
const studiesOf = async (citizen, query = '') => (await citizen.get(`/studies${query}`)).items;

test('nothing is added twice: not in other units, nor by a retry or a double tap', async () => {
  const citizen = await server.citizen(agency);
  const { id: patientId } = await citizen.post('/patients', { id: randomUUID(), name: 'Rosa' });
  await citizen.post('/studies', { id: randomUUID(), date: '2023-01-05', values: [glucose(126)] });
  const studies = [
    { date: '2023-01-05', values: [{ name: 'Glucemia', value: 7, unit: 'mmol/L' }, sodium] },
    { date: '2024-01-05', lab: 'Quoted', values: [glucose(104)] },
    { date: '2024-01-05', lab: 'Own report', values: [glucose(104, { mark: 'H' }), glucose(180)] },
    { date: '2023-01-05', patientId, values: [glucose(126)] },
  ];
  expect(await citizen.post('/imports/preview', { studies })).toEqual({
    repeats: [[0], [0], [], []],
    rivals: [[], [], [], []],
  });

  const body = { id: randomUUID(), studies };
  const outcomes = await Promise.all([1, 2].map(() => citizen.post('/imports', body)));
  expect(outcomes.map(({ added }) => added).sort()).toEqual([0, 4]);
  expect(await studiesOf(citizen)).toMatchObject([
    { lab: 'Own report', values: [{ mark: 'H' }, { value: 180 }] },
    { values: [sodium] },
    { values: [{ value: 126 }] },
  ]);
  expect(await studiesOf(citizen, `?patientId=${patientId}`)).toHaveLength(1);
});

test('a report gives a bare number its range, as one point, until the import is undone', async () => {
  const citizen = await server.citizen(agency);
  const years = Array.from({ length: 14 }, (_, at) => `${2010 + at}-01-05`);
  const bare = years.map((date) => ({ date, values: [glucose(90)] }));
  await citizen.post('/imports', { id: randomUUID(), studies: bare });
  const id = randomUUID();
  const studies = [
    { date: years[0], values: [glucose(90, { refText: '70-99' })] },
    { date: years[13], values: [glucose(5, { unit: 'mmol/L', refText: '3.5-4.9' })] },
  ];
  const chart = async () => {
    const [newest] = (await citizen.get('/studies/overview')).series;
    const { points } = await citizen.get('/studies/series/glucose');
    expect(newest.points).toEqual(points.slice(-newest.points.length));
    return [points.length, points[0].flag, points.at(-1).flag];
  };
  expect((await citizen.post('/imports/preview', { studies })).rivals).toEqual([[], []]);
  expect(await citizen.post('/imports', { id, studies })).toMatchObject({ added: 2 });
  expect(await chart()).toEqual([14, 'within', 'high']);
  const again = { id, studies: [...studies, ...bare] };
  expect(await citizen.post('/imports', again)).toMatchObject({ added: 0 });
  await citizen.delete(`/imports/${id}`);
  expect(await chart()).toEqual([14, 'unknown', 'unknown']);
});

test('an import sent in parts is undone as a whole, with its file and nothing else', async () => {
  const citizen = await server.citizen(agency);
  const { fileKey } = await citizen.upload();
  const [id, other] = [randomUUID(), randomUUID()];
  const study = (date) => ({ date, fileKeys: [fileKey], values: [glucose(90), sodium] });
  await citizen.post('/imports', {
    id: other,
    studies: [{ date: '2019-01-05', values: [sodium] }],
  });
  await citizen.post('/imports', { id, studies: [study('2020-01-05'), study('2021-01-05')] });
  await citizen.post('/imports', { id, studies: [study('2022-01-05')] });
  const refused = { id, studies: [study('2023-01-05'), study('2999-01-05')] };
  expect(await citizen.outcome('POST', '/imports', refused)).toMatch(/^422/);
  expect((await citizen.get('/imports')).items).toMatchObject([
    { id, studyCount: 3, resultCount: 6, firstDate: '2020-01-05', lastDate: '2022-01-05' },
    { id: other },
  ]);

  await citizen.delete(`/imports/${id}`);
  expect(await studiesOf(citizen)).toMatchObject([{ date: '2019-01-05' }]);
  for (const path of [`/imports/${id}`, `/files/${fileKey}`])
    expect(await citizen.outcome('GET', path)).toBe('404 not_found');

  await erasePerson(server.ctx, citizen.user.id);
  const left = server.ctx.db
    .selectFrom('imported_studies')
    .selectAll()
    .where('importId', '=', other);
  expect(await left.execute()).toEqual([]);
});

test.each(['csv', 'fhir'])('our own %s export imports back unchanged', async (format) => {
  const [from, to] = [await server.citizen(agency), await server.citizen(agency)];
  const values = [
    {
      name: 'Specific gravity',
      value: 1.02,
      digits: '1.020',
      refLow: 1.005,
      refHigh: 1.03,
      specimen: 'urine',
    },
    {
      name: 'HbA1c',
      value: 5.7,
      unit: '%',
      refHigh: 5.7,
      refHighStrict: true,
      refText: '<5.7',
      mark: 'H',
    },
    { name: 'Anti-HBs', value: 250, unit: 'mIU/mL', category: 'Immune', refText: 'Immune: >=10' },
    { name: '=Odd; "name" (kg)', text: '+++', refText: 'Negative' },
    { name: 'Base excess', value: -1.255, comparator: '<=', unit: 'mmol/L', code: '11555-0' },
    { name: 'Weight', value: 70, unit: 'kg', refHigh: 80, refLowStrict: null, refHighStrict: null },
  ];
  await from.post('/studies', { id: randomUUID(), date: '2024-03-04', lab: 'Río, Seco', values });
  await from.post('/studies', { id: randomUUID(), date: '2024-03-04', values: [sodium] });

  const { fileKey } = await to.upload(
    (await from.send('GET', `/studies/export?format=${format}`)).bytes,
  );
  const id = randomUUID();
  await to.post('/extractions', { id, fileKeys: [fileKey] });
  await server.runJobs();
  const { studies } = (await to.get(`/extractions/${id}`)).report;
  expect(studies.flatMap(({ values }) => values.flatMap(({ doubts }) => doubts))).toEqual([]);
  await to.post('/imports', { id, studies });

  const contents = async (citizen) =>
    (await studiesOf(citizen)).map(({ date, lab, values }) => ({ date, lab, values }));
  expect(await contents(to)).toEqual(await contents(from));
  expect(await from.post('/imports', { id, studies })).toEqual({ added: 0, alreadyThere: 7 });
});
