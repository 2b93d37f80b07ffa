import assert from 'node:assert/strict';
import { PERMIT, type AccessTable } from '../../testing';

export const access: AccessTable = {
  'GET /procedures': 'Catalogs are public.',
  'PUT /office/procedures': ({ owner }) => ({
    body: { items: [PERMIT, { ...PERMIT, id: 'second' }] },
    reveals: [],
    unharmed: async () => assert.equal((await owner.get('/procedures')).items.length, 1),
  }),
};
