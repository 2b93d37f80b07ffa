import { APP_RETURN_URL } from '@govproc/core/identity';
import type { AccessScene, AccessTable } from '../../testing';
import { confirmAtDesk } from './desk';
import { secretIn, signInAs, startProvider } from './provider';

const confirmed = ({ agency, owner }: AccessScene) => confirmAtDesk(agency, owner);

async function signInSettings({ server, agency }: AccessScene) {
  const { settings } = await startProvider(server, agency);
  return { path: `/admin/agencies/${agency.id}/sign-in`, settings };
}

export const access: AccessTable = {
  'GET /users/me/identity': async (scene) => ({
    reveals: [(await confirmed(scene)).id],
  }),
  'POST /users/me/identity-code': () => ({ reveals: [] }),
  async 'POST /users/me/identity-sign-in'(scene) {
    await signInSettings(scene);
    return { body: { returnTo: APP_RETURN_URL }, reveals: [] };
  },
  'GET /agencies/:id/sign-in-callback': 'A browser brings it, and its one-use state is the key.',
  async 'POST /users/me/identity'(scene) {
    await signInSettings(scene);
    return { body: { secret: secretIn(await signInAs(scene.owner)) } };
  },
  async 'POST /office/identities'({ owner }) {
    const { code } = await owner.post('/users/me/identity-code');
    return { body: { code, fullName: owner.user.fullName, nationalId: owner.user.nationalId } };
  },
  'GET /office/identities': async (scene) => ({ reveals: [(await confirmed(scene)).id] }),
  'GET /office/identities/:id': async (scene) => ({
    path: `/office/identities/${(await confirmed(scene)).id}`,
  }),
  'POST /office/identities/:id/withdraw': async (scene) => ({
    path: `/office/identities/${(await confirmed(scene)).id}/withdraw`,
    body: { reason: 'The document was forged.' },
  }),
  async 'PUT /admin/agencies/:id/sign-in'(scene) {
    const { path, settings } = await signInSettings(scene);
    return { path, body: settings };
  },
  'GET /admin/agencies/:id/sign-in': signInSettings,
  'DELETE /admin/agencies/:id/sign-in': signInSettings,
};
