import { deepEqual } from 'node:assert/strict';
import type { AccessScene, AccessTable } from '../../testing';

const history =
  (prefix: string) =>
  async ({ agency, filed }: AccessScene) => {
    await agency.post(`/office/cases/${filed.id}/messages`, { text: 'About your case' });
    return { path: `${prefix}/cases/${filed.id}/messages` };
  };

export const access: AccessTable = {
  'GET /chat': 'A socket signs in by itself: see chat.test.ts.',
  'GET /cases/:id/messages': history(''),
  'GET /office/cases/:id/messages': history('/office'),
  'POST /office/cases/:id/messages'({ agency, filed }) {
    const path = `/office/cases/${filed.id}/messages`;
    return {
      path,
      body: { text: 'About your case' },
      unharmed: async () => deepEqual((await agency.get(path)).items, []),
    };
  },
};
