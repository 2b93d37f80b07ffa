import { HOUR, timestamp, type Context, type Domain } from '../platform';
import { endIdentity } from './confirm';
import { requireConfirmation } from './find-confirmations';
import { signInRoutes } from './provider/routes';
import { routes } from './routes';
import { migrations } from './tables';

export { findConfirmation, requireConfirmation } from './find-confirmations';
export { applicantIdentity } from './office-identities';
export type { ShownSignIn } from './provider/routes';
export { callbackUrl, saveSignIn } from './provider/settings';

async function forgetExpired(ctx: Context) {
  for (const table of ['identity_codes', 'identity_attempts'] as const) {
    await ctx.db.deleteFrom(table).where('expiresAt', '<=', timestamp(ctx)).execute();
  }
}

export const identity: Domain = {
  name: 'identity',
  migrations,
  routes(api, ctx) {
    routes(api, ctx);
    signInRoutes(api, ctx);
  },
  jobs: [{ name: 'expired-identity-codes', everyMs: HOUR, run: forgetExpired }],
  hooks: {
    nameOrIdChanged: (tx, userId) => endIdentity(tx, userId, 'profile_edit'),
    passwordReset: (tx, userId) => endIdentity(tx, userId, 'password_reset'),
    async checkSubmission(tx, { procedure, row }) {
      if (procedure.needsIdentity) await requireConfirmation(tx, row.agencyId, row.userId);
    },
  },
};
