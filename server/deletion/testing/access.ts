import { equal } from 'node:assert/strict';
import type { AccessScene, AccessTable } from '../../testing';

const ask = ({ owner }: AccessScene) => owner.post('/users/deletion', { password: owner.password });

export const access: AccessTable = {
  'POST /users/deletion': ({ owner }) => ({
    body: { password: owner.password },
    anyAgency: true,
    unharmed: async () => equal((await owner.get('/users/me')).deletionRequestedAt, null),
  }),
  'GET /users/deletion': async (scene) => ({
    reveals: [(await ask(scene)).receipt],
    anyAgency: true,
  }),
  'POST /deletions/lookup': 'The receipt is the key, since the account may have gone.',
  'GET /office/deletions': async (scene) => ({
    reveals: [(await ask(scene)).agencies[0].id, scene.owner.email],
  }),
  'POST /office/deletions/:id/answer': async (scene) => ({
    path: `/office/deletions/${(await ask(scene)).agencies[0].id}/answer`,
    body: { outcome: 'erased' },
  }),
};
