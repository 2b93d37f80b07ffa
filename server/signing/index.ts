import { HOUR, type Domain } from '../platform';
import { followDraft, replaceApplication, requireSignatures } from './application/file-application';
import { vetTemplate } from './application/vet-template';
import { endRequest, reviewEditionsOf } from './application/void-application';
import { forgetExpiredChallenges } from './challenges';
import { revokeAllDevices } from './devices';
import { eraseSigner, eraseSigningOfCase } from './erase';
import { adoptOperatorAuthority } from './keys/authorities';
import { prepareRequest } from './requests/prepare-request';
import { deviceRoutes } from './routes/devices';
import { invitationRoutes } from './routes/invitations';
import { pageRoutes } from './routes/pages';
import { signatureRoutes } from './routes/signatures';
import { standingRoutes } from './routes/standing';
import { trustRoutes } from './routes/trust';
import { closeExpiredInvitations } from './signers/invitation-store';
import { sealResults } from './standing/seal-results';
import { migrations } from './tables';

export { casesSignedForOthers, eraseSignerAt } from './signers/signed-for-others';

const ROUTES = [
  signatureRoutes,
  invitationRoutes,
  deviceRoutes,
  pageRoutes,
  standingRoutes,
  trustRoutes,
];

export const signing: Domain = {
  name: 'signing',
  migrations,
  routes(api, ctx) {
    for (const add of ROUTES) add(api, ctx);
  },
  jobs: [
    { name: 'expired-challenges', everyMs: HOUR, run: forgetExpiredChallenges },
    { name: 'expired-invitations', everyMs: HOUR, run: closeExpiredInvitations },
  ],
  start: adoptOperatorAuthority,
  hooks: {
    seedDemo: async (ctx, scene) => (await import('./demo/seed-request')).seedRequest(ctx, scene),
    checkTemplate: vetTemplate,
    draftSaved: followDraft,
    checkSubmission: requireSignatures,
    caseCorrected: replaceApplication,
    async prepareStatusChange(ctx, request) {
      await prepareRequest(ctx, request);
      await sealResults(ctx, request);
    },
    statusChanged: endRequest,
    nameOrIdChanged: reviewEditionsOf,
    passwordReset: revokeAllDevices,
    erasePerson: eraseSigner,
    eraseCase: eraseSigningOfCase,
  },
};
