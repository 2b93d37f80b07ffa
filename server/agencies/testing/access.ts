import type { AccessTable } from '../../testing';

export const access: AccessTable = {
  'GET /agencies': 'The directory is public.',
  'GET /admin/agencies': () => ({}),
  'PUT /admin/agencies/:id': ({ agency }) => ({
    path: `/admin/agencies/${agency.id}`,
    body: { name: 'Renamed', region: '', primaryColor: '#000', locale: 'en', timeZone: 'UTC' },
  }),
  'POST /admin/agencies/:id/keys': ({ agency }) => ({ path: `/admin/agencies/${agency.id}/keys` }),
  'GET /admin/agencies/:id/keys': ({ agency }) => ({ path: `/admin/agencies/${agency.id}/keys` }),
  async 'DELETE /admin/agencies/:id/keys/:keyId'({ server, agency }) {
    const { id } = await server.admin.post(`/admin/agencies/${agency.id}/keys`);
    return { path: `/admin/agencies/${agency.id}/keys/${id}` };
  },
};
