import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { Study, StudyInput } from '@govproc/core/studies';
import type { AccessScene, AccessTable, RightfulRequest } from '../../testing';
import { addStudy, glucose, newStudy } from './studies';

const LAB = 'The owner’s own laboratory';

const PATIENT = 'The owner’s own mother';

type Scene = AccessScene & { study: Study; input: StudyInput; merge: { id: string } };

/** Gives the owner a study, and checks afterwards that the intruders left it as it was. */
function withStudy(requestOf: (scene: Scene) => RightfulRequest | Promise<RightfulRequest>) {
  return async (scene: AccessScene): Promise<RightfulRequest> => {
    const { owner } = scene;
    const values = [glucose(92), glucose(95, { name: 'Glucemia' }), glucose(99, { name: 'Meter' })];
    const input = newStudy({ lab: LAB, values, fileKeys: [(await owner.upload()).fileKey] });
    const study = await addStudy(owner, input);
    const merge = { id: randomUUID(), kind: 'merge', from: study.seriesKeys[2], into: 'glucose' };
    const request = await requestOf({ ...scene, study, input, merge });
    const before = await owner.get('/studies/series');
    const unharmed = async () => deepStrictEqual(await owner.get('/studies/series'), before);
    return { ...request, anyAgency: true, unharmed };
  };
}

const listing = (path?: string) => withStudy(() => ({ path, reveals: [LAB] }));
const oneStudy = (rest = '', body?: unknown) =>
  withStudy(({ study }) => ({ path: `/studies/${study.id}${rest}`, body }));

const withPatient = (requestOf: (id: string) => RightfulRequest) =>
  withStudy(async ({ owner }) => {
    const id = randomUUID();
    await owner.post('/patients', { id, name: PATIENT });
    return requestOf(id);
  });

const note = () => ({ id: randomUUID(), date: '2024-01-01', text: 'Started metformin' });

export const access: AccessTable = {
  'POST /studies': withStudy(({ input }) => ({ body: input })),
  'POST /studies/duplicates': withStudy(({ input }) => ({
    body: { ...input, id: randomUUID() },
    reveals: [input.id],
  })),
  'GET /studies': listing(),
  'GET /studies/:id': oneStudy(),
  'GET /studies/:id/files': oneStudy('/files'),
  'PUT /studies/:id': oneStudy('', newStudy()),
  'DELETE /studies/:id': oneStudy(),
  'GET /studies/comparison': withStudy(async ({ study, owner }) => ({
    path: `/studies/comparison?a=${study.id}&b=${(await addStudy(owner)).id}`,
  })),
  'GET /studies/export': listing('/studies/export?format=csv'),
  'GET /studies/overview': listing(),
  'GET /studies/series': listing(),
  'GET /studies/trends': withStudy(async ({ owner }) => {
    for (const step of [1, 2])
      await addStudy(owner, {
        lab: LAB,
        date: `2024-0${3 + step}-01`,
        values: [glucose(100 + 30 * step)],
      });
    return { reveals: [LAB] };
  }),
  'GET /studies/series/:key': withStudy(() => ({ path: '/studies/series/glucose' })),
  'PUT /studies/series/:key/unit': withStudy(() => ({
    path: '/studies/series/glucose/unit',
    body: { unit: 'mmol/L' },
  })),
  'PUT /studies/series/:key/pin': withStudy(() => ({
    path: '/studies/series/glucose/pin',
    body: { pinned: true },
  })),
  'PUT /studies/series/:key/target': withStudy(() => ({
    path: '/studies/series/glucose/target',
    body: { target: { high: 90, unit: 'mg/dL' } },
  })),
  'POST /patients': withPatient((id) => ({ body: { id, name: PATIENT } })),
  'GET /patients': withPatient(() => ({ reveals: [PATIENT] })),
  'PUT /patients/:id': withPatient((id) => ({ path: `/patients/${id}`, body: { name: 'Rosa' } })),
  'DELETE /patients/:id': withPatient((id) => ({ path: `/patients/${id}` })),
  'POST /studies/notes': withPatient((patientId) => ({ body: { ...note(), patientId } })),
  'DELETE /studies/notes/:id': withStudy(async ({ owner }) => {
    const { id } = await owner.post<{ id: string }>('/studies/notes', note());
    return { path: `/studies/notes/${id}` };
  }),
  'POST /studies/series-edits': withStudy(({ merge }) => ({ body: merge })),
  'DELETE /studies/series-edits/:id': withStudy(async ({ owner, merge }) => {
    await owner.post('/studies/series-edits', merge);
    return { path: `/studies/series-edits/${merge.id}` };
  }),
};
