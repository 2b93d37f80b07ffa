import { DAY, type Domain } from '../platform';
import { forgetOldReceipts } from './find-deletions';
import { unlinkCase } from './guest-deletion';
import { refuseWhileDeleting } from './request-deletion';
import { routes } from './routes';
import { migrations } from './tables';

export type { OfficeDeletion } from './office-deletions';

export const deletion: Domain = {
  name: 'deletion',
  migrations,
  routes,
  jobs: [{ name: 'deletion-receipts', everyMs: DAY, run: forgetOldReceipts }],
  hooks: { checkSubmission: refuseWhileDeleting, eraseCase: unlinkCase },
};
