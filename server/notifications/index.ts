import type { Domain } from '../platform';
import { eraseCaseNotifications, eraseInbox } from './inbox';
import { relayNudges } from './nudge';
import { notify, notifyOfMove } from './notify';
import { routes } from './routes';
import { seedInbox } from './seed-inbox';
import { migrations } from './tables';

export { mailNews, notify } from './notify';
export type { MailedKind } from './text';
export { nudge } from './nudge';

export const notifications: Domain = {
  name: 'notifications',
  migrations,
  routes,
  start: relayNudges,
  hooks: {
    seedDemo: seedInbox,
    statusChanged: notifyOfMove,
    identityWithdrawn: (tx, holder) => notify(tx, 'identity_withdrawn', holder),
    eraseCase: eraseCaseNotifications,
    erasePerson: eraseInbox,
  },
};
