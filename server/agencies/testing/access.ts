import { fileForm, type AccessTable } from '../../testing';

export const LOGO =
  '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><circle r="8"/></svg>';

export const access: AccessTable = {
  'GET /agencies': 'The directory is public.',
  'GET /agencies/:id/logo': 'Logos are public.',
  'GET /admin/agencies': () => ({}),
  'PUT /admin/agencies/:id': ({ agency }) => ({
    path: `/admin/agencies/${agency.id}`,
    body: { name: 'Renamed', region: '', primaryColor: '#000', locale: 'en', timeZone: 'UTC' },
  }),
  'PUT /admin/agencies/:id/logo': ({ agency }) => ({
    path: `/admin/agencies/${agency.id}/logo`,
    body: fileForm(LOGO),
  }),
  'POST /admin/agencies/:id/keys': ({ agency }) => ({ path: `/admin/agencies/${agency.id}/keys` }),
  'GET /admin/agencies/:id/keys': ({ agency }) => ({ path: `/admin/agencies/${agency.id}/keys` }),
  async 'DELETE /admin/agencies/:id/keys/:keyId'({ server, agency }) {
    const { id } = await server.admin.post(`/admin/agencies/${agency.id}/keys`);
    return { path: `/admin/agencies/${agency.id}/keys/${id}` };
  },
};
