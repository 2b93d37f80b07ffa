import assert from 'node:assert/strict';
import { PERMIT, type AccessTable } from '../../testing';

export const access: AccessTable = {
  'GET /procedures': 'Catalogs are public.',
  'GET /blank-forms/:fileKey': 'It serves only what a public catalog offers for download.',
  'GET /office/procedures': ({ agency }) => ({ reveals: [agency.id] }),
  'GET /office/catalog': async ({ agency }) => ({
    reveals: [(await agency.get('/office/catalog')).revision],
  }),
  'PUT /office/procedures': ({ owner }) => ({
    body: { items: [PERMIT, { ...PERMIT, id: 'second' }] },
    reveals: [],
    unharmed: async () => assert.equal((await owner.get('/procedures')).items.length, 1),
  }),
};
