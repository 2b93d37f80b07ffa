import { HOUR, type Domain } from '../platform';
import { requireSignature, voidApplication } from './application/guard-application';
import { forgetExpiredChallenges } from './challenges';
import { anonymizeCodes } from './codes';
import { revokeAllDevices } from './devices';
import { adoptOperatorAuthority } from './keys/authorities';
import { withdrawOffer } from './offers';
import { prepareDocuments } from './prepare-documents';
import { deviceRoutes } from './routes/devices';
import { pageRoutes } from './routes/pages';
import { signatureRoutes } from './routes/signatures';
import { trustRoutes } from './routes/trust';
import { migrations } from './tables';

export const signing: Domain = {
  name: 'signing',
  migrations,
  routes(api, ctx) {
    for (const add of [signatureRoutes, deviceRoutes, pageRoutes, trustRoutes]) add(api, ctx);
  },
  jobs: [{ name: 'expired-challenges', everyMs: HOUR, run: forgetExpiredChallenges }],
  start: adoptOperatorAuthority,
  hooks: {
    seedDemo: async (ctx, scene) => (await import('./demo/seed-request')).seedRequest(ctx, scene),
    draftChanged: voidApplication,
    checkSubmission: requireSignature,
    async prepareStatusChange(ctx, request) {
      request.change = await prepareDocuments(ctx, request);
    },
    passwordReset: revokeAllDevices,
    erasePerson: revokeAllDevices,
    // Audit records and challenges go with the case's own row.
    async eraseCase(tx, caseId) {
      await withdrawOffer(tx, caseId);
      await anonymizeCodes(tx, caseId);
    },
  },
};
