import { randomUUID } from 'node:crypto';
import type { AccessScene, AccessTable } from '../../testing';

async function imported({ owner }: AccessScene) {
  const { id: patientId } = await owner.post('/patients', { id: randomUUID(), name: 'Rosa' });
  const values = [{ name: 'Glucose', value: 92, unit: 'mg/dL' }];
  const body = { id: randomUUID(), studies: [{ date: '2024-03-14', patientId, values }] };
  await owner.post('/imports', body);
  const path = `/imports/${body.id}`;
  return { body, path, anyAgency: true, unharmed: () => owner.get(path) };
}

const sending = async (scene: AccessScene) => ({ ...(await imported(scene)), path: undefined });
const byId = async (scene: AccessScene) => ({ ...(await imported(scene)), body: undefined });

export const access: AccessTable = {
  'POST /imports': sending,
  'POST /imports/preview': sending,
  async 'GET /imports'(scene) {
    const { body, anyAgency } = await imported(scene);
    return { anyAgency, reveals: [body.id] };
  },
  'GET /imports/:id': byId,
  'DELETE /imports/:id': byId,
};
