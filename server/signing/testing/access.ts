import { PERMIT, type AccessScene, type AccessTable } from '../../testing';
import {
  consentTo,
  enrolPhone,
  HOUSING,
  inviteSpouse,
  issuePermit,
  newDeviceKey,
  requestSignature,
} from './scenes';

async function invitedBy({ agency }: AccessScene, applicant: AccessScene['owner']) {
  await agency.publish([PERMIT, HOUSING]);
  return inviteSpouse(applicant);
}

/** An invitation from someone else, which the owner has opened. */
async function openedInvitation(scene: AccessScene) {
  const { code } = await invitedBy(scene, await scene.server.citizen(scene.agency));
  const { sha256 } = await scene.owner.post(`/invitations/${code}/signing`);
  return { at: `/invitations/${code}`, sha256 };
}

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
  'DELETE /cases/:id/signatures': async (scene) => ({
    path: `/cases/${(await invitedBy(scene, scene.owner)).id}/signatures`,
  }),
  'GET /office/cases/:id/signatures': ({ filed }) => ({
    path: `/office/cases/${filed.id}/signatures`,
  }),
  'GET /cases/:id/signers': async (scene) => ({
    path: `/cases/${(await invitedBy(scene, scene.owner)).id}/signers`,
  }),
  'POST /cases/:id/invitations': async (scene) => ({
    path: `/cases/${(await invitedBy(scene, scene.owner)).id}/invitations`,
    body: { signer: 'spouse' },
  }),
  'DELETE /cases/:id/invitations': async (scene) => ({
    path: `/cases/${(await invitedBy(scene, scene.owner)).id}/invitations?signer=spouse`,
  }),
  'POST /invitations/:id/signing': async (scene) => ({
    path: `${(await openedInvitation(scene)).at}/signing`,
  }),
  async 'POST /invitations/:id/sign'(scene) {
    const { at, sha256 } = await openedInvitation(scene);
    return { path: `${at}/sign`, body: { sha256, password: scene.owner.password } };
  },
  'POST /invitations/:id/decline': async (scene) => ({
    path: `${(await openedInvitation(scene)).at}/decline`,
  }),
  'GET /documents': async ({ agency, owner }) => ({
    reveals: [(await issuePermit(agency, owner)).verificationCode],
  }),
  'GET /earlier-files': ({ fileKey }) => ({ reveals: [fileKey] }),
  'GET /cases/:id/documents': ({ filed }) => ({ path: `/cases/${filed.id}/documents` }),
  'GET /office/cases/:id/documents': ({ filed }) => ({
    path: `/office/cases/${filed.id}/documents`,
  }),
  'POST /office/documents/:id/revoke': async ({ agency, owner }) => ({
    path: `/office/documents/${(await issuePermit(agency, owner)).verificationCode}/revoke`,
    body: { reason: 'Issued in error' },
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
  'POST /verify': 'It tells what is in the file that was sent, and what its codes reveal.',
  'POST /verify/code':
    'Whoever holds the code may see the agency, dates, standing, initials and hash.',
  'GET /certificates': 'Root certificates are public.',
  'GET /revocation-lists/:id': 'It holds only serial numbers and dates.',
  'GET /admin/agencies/:id/authorities': ({ agency }) => ({
    path: `/admin/agencies/${agency.id}/authorities`,
  }),
  'POST /admin/agencies/:id/distrust': ({ agency }) => ({
    path: `/admin/agencies/${agency.id}/distrust`,
    body: { from: '2026-01-01' },
  }),
  'POST /admin/agencies/:id/authority': ({ agency }) => ({
    path: `/admin/agencies/${agency.id}/authority`,
  }),
};
