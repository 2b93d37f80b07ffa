import type { AccessTable } from '../../testing';
import { consentTo, enrolPhone, newDeviceKey, requestSignature } from './scenes';

export const access: AccessTable = {
  async 'POST /cases/:id/signing'({ agency, owner }) {
    return { path: `/cases/${(await requestSignature(agency, owner)).id}/signing` };
  },
  async 'POST /cases/:id/sign'({ agency, owner }) {
    const { id } = await requestSignature(agency, owner);
    return { path: `/cases/${id}/sign`, body: await consentTo(owner, id) };
  },
  async 'POST /cases/:id/decline'({ agency, owner }) {
    const { id, requestId } = await requestSignature(agency, owner);
    return { path: `/cases/${id}/decline`, body: { requestId, reason: 'The fee is wrong' } };
  },
  'GET /cases/:id/signatures': ({ filed }) => ({ path: `/cases/${filed.id}/signatures` }),
  'GET /office/cases/:id/signatures': ({ filed }) => ({
    path: `/office/cases/${filed.id}/signatures`,
  }),
  'GET /signing-devices': async ({ owner }) => ({
    reveals: [(await enrolPhone(owner)).keyId],
    anyAgency: true,
  }),
  'POST /signing-devices': ({ owner: { password } }) => ({
    body: { password, name: 'Pixel 8', publicKey: newDeviceKey().publicKey },
    anyAgency: true,
  }),
  'DELETE /signing-devices/:id': async ({ owner }) => ({
    path: `/signing-devices/${(await enrolPhone(owner)).keyId}`,
    anyAgency: true,
  }),
  'GET /files/:fileKey/pages': ({ fileKey }) => ({ path: `/files/${fileKey}/pages` }),
  'GET /files/:fileKey/pages/:page': ({ fileKey }) => ({ path: `/files/${fileKey}/pages/1` }),
  'GET /files/:fileKey/pages/:page/text': ({ fileKey }) => ({
    path: `/files/${fileKey}/pages/1/text`,
  }),
  'POST /verify': 'It tells only what is in the file that was sent.',
  'POST /verify/code': 'Whoever holds the code may see the agency, date, initials and hash.',
  'GET /certificates': 'Root certificates are public.',
  'POST /admin/agencies/:id/authority': ({ agency }) => ({
    path: `/admin/agencies/${agency.id}/authority`,
  }),
};
