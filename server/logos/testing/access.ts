import { fileForm, type AccessTable } from '../../testing';

export const LOGO =
  '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><circle r="8"/></svg>';

export const access: AccessTable = {
  'GET /agencies/:id/logo': 'Logos are public.',
  'PUT /admin/agencies/:id/logo': ({ agency }) => ({
    path: `/admin/agencies/${agency.id}/logo`,
    body: fileForm(LOGO),
  }),
};
