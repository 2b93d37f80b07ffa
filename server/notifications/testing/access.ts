import { deepEqual, equal } from 'node:assert/strict';
import type { AccessTable } from '../../testing';

export const access: AccessTable = {
  'GET /notifications': ({ filed }) => ({ reveals: [filed.id] }),
  async 'POST /notifications/read'({ owner, agency, filed }) {
    await agency.move(filed.id, 'in_review');
    const newest = async () => (await owner.get('/notifications')).items[0];
    return {
      body: { ids: [(await newest()).id] },
      reveals: [],
      unharmed: async () => equal((await newest()).readAt, null),
    };
  },
  async 'GET /notifications/settings'({ owner }) {
    await owner.put('/notifications/settings', { email: false });
    return { reveals: ['false'], anyAgency: true };
  },
  async 'PUT /notifications/settings'({ owner }) {
    const chosen = await owner.put('/notifications/settings', { email: false });
    return {
      body: { email: true },
      reveals: [],
      anyAgency: true,
      unharmed: async () => deepEqual(await owner.get('/notifications/settings'), chosen),
    };
  },
  'GET /push': 'A socket signs in by itself: see sockets.test.ts.',
};
