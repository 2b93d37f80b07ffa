import type { AccessTable } from '../../testing';
import { codeSentTo } from './codes';

const GIVES_A_TOKEN = 'It is how a caller gets a token.';

export const access: AccessTable = {
  'POST /auth/register': GIVES_A_TOKEN,
  'POST /auth/sign-in': GIVES_A_TOKEN,
  'POST /auth/guest': GIVES_A_TOKEN,
  'POST /auth/reset': GIVES_A_TOKEN,
  'POST /auth/reset-request': 'It answers everyone alike.',
  'POST /auth/sign-out': () => ({ anyAgency: true, reveals: [] }),
  'GET /users/me': ({ owner }) => ({ anyAgency: true, reveals: [owner.email] }),
  'PATCH /users/me': ({ owner }) => ({
    body: { id: owner.user.id, phone: '555 0100' },
    anyAgency: true,
    reveals: [owner.email],
  }),
  'PUT /users/me/email': ({ owner }) => ({
    body: { email: `new-${owner.email}`, password: owner.password },
    anyAgency: true,
  }),
  'POST /users/me/email-code': () => ({ anyAgency: true, reveals: [] }),
  'POST /users/me/email-confirmation': async ({ server, owner }) => ({
    body: { code: await codeSentTo(server, owner.email) },
    anyAgency: true,
    reveals: [owner.email],
  }),
  'POST /users/password': ({ owner }) => ({
    body: { password: owner.password, newPassword: 'another long password' },
    anyAgency: true,
  }),
};
