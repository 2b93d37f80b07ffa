import { deepEqual } from 'node:assert/strict';
import type { AccessTable } from '../../testing';

export const access: AccessTable = {
  'GET /office/events': ({ filed }) => ({ reveals: [filed.id] }),
  async 'POST /office/events/ack'({ agency }) {
    const before = await agency.get('/office/events');
    return {
      body: { ids: [before.items[0].id] },
      reveals: ['"acknowledged":1'],
      unharmed: async () => deepEqual(await agency.get('/office/events'), before),
    };
  },
};
