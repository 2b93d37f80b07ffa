import { randomUUID } from 'node:crypto';
import type { AccessScene, AccessTable } from '../../testing';

async function queued({ owner }: AccessScene) {
  const body = { id: randomUUID(), fileKeys: [(await owner.upload()).fileKey] };
  await owner.post('/extractions', body);
  const path = `/extractions/${body.id}`;
  return { body, path, anyAgency: true, unharmed: () => owner.get(path) };
}

const byId =
  (rest = '', body?: object) =>
  async (scene: AccessScene) => {
    const request = await queued(scene);
    return { ...request, path: request.path + rest, body };
  };

export const access: AccessTable = {
  // To anyone else the owner's upload is missing, which is a 422.
  async 'POST /extractions'(scene) {
    const request = await queued(scene);
    return { ...request, path: undefined, reveals: [request.body.id] };
  },
  'GET /extractions/:id': byId(),
  'POST /extractions/:id/retry': byId('/retry', { password: 'a guess' }),
  'DELETE /extractions/:id': byId(),
};
