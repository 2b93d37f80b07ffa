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
  async 'DELETE /users/deletion'(scene) {
    const { receipt } = await ask(scene);
    return {
      reveals: [scene.owner.email],
      anyAgency: true,
      unharmed: async () => equal((await scene.owner.get('/users/deletion')).receipt, receipt),
    };
  },
  async 'POST /cases/:id/deletion'({ server, agency }) {
    const guest = await server.guest(agency);
    return { path: `/cases/${(await guest.fileCase()).id}/deletion`, caller: guest };
  },
  'POST /deletions/account': 'It tells only that an account with this random id has gone.',
  'POST /deletions/lookup': 'The receipt is the key, since the account may have gone.',
  'GET /office/deletions': async (scene) => ({
    reveals: [(await ask(scene)).agencies[0].id, scene.owner.email],
  }),
  'POST /office/deletions/:id/answer': async (scene) => ({
    path: `/office/deletions/${(await ask(scene)).agencies[0].id}/answer`,
    body: { outcome: 'erased' },
  }),
};
