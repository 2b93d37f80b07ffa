import { addStudy } from '../../health/testing/studies';
import type { AccessScene, AccessTable } from '../../testing';

const written =
  (kind: string, body?: object) =>
  async ({ owner }: AccessScene) => {
    const path = `/studies/${(await addStudy(owner)).id}/${kind}`;
    await owner.post(path);
    return { path, body, anyAgency: true };
  };

export const access: AccessTable = {
  'POST /studies/:id/reading': written('reading', {}),
  'GET /studies/:id/reading': written('reading'),
  'POST /studies/:id/report': written('report', {}),
  'GET /studies/:id/report': written('report'),
  async 'POST /studies/summary'({ owner }) {
    await addStudy(owner);
    return { body: { keys: ['glucose'] }, anyAgency: true };
  },
};
