import { randomUUID } from 'node:crypto';
import type { AccessTable } from '../../testing';

export const access: AccessTable = {
  'POST /cases': ({ filed: { id, procedureId, answers }, fileKey }) => ({
    body: { id, procedureId, answers, attachments: [{ docKey: 'proof', fileKey }] },
  }),
  'GET /cases': ({ filed }) => ({ reveals: [filed.id] }),
  'GET /cases/:id': ({ filed }) => ({ path: `/cases/${filed.id}` }),
  'POST /cases/:id/cancel': ({ filed }) => ({ path: `/cases/${filed.id}/cancel` }),
  'POST /cases/:id/email-code': ({ filed }) => ({
    path: `/cases/${filed.id}/email-code`,
    body: { email: 'someone@example.org' },
  }),
  async 'POST /cases/:id/responses'({ agency, filed }) {
    await agency.move(filed.id, 'action_required');
    return { path: `/cases/${filed.id}/responses`, body: { id: randomUUID(), text: 'Here it is' } };
  },
  'GET /office/cases': ({ filed }) => ({ reveals: [filed.id] }),
  'GET /office/cases/:id': ({ filed }) => ({ path: `/office/cases/${filed.id}` }),
  'POST /office/cases/:id/status': ({ filed }) => ({
    path: `/office/cases/${filed.id}/status`,
    body: { to: 'in_review' },
  }),
};
