import { HOUR, type Domain } from '../platform';
import { entryRoutes } from './entry-routes';
import { profileRoutes } from './profile-routes';
import { forgetExpired, identifyCaller } from './sessions';
import { migrations } from './tables';

export { addressOf } from './addresses';
export { erasePerson } from './erase-person';
export { hashPassword, matchesPassword } from './password-hash';
export { confirmPassword } from './passwords';
export { findCaller } from './sessions';
export type { UserRow } from './tables';
export { createUser, findUserByEmail, getUser, holdAccount, lockUser, updateUser } from './users';

export const accounts: Domain = {
  name: 'accounts',
  migrations,
  routes(api, ctx) {
    entryRoutes(api, ctx);
    profileRoutes(api, ctx);
  },
  jobs: [{ name: 'expired-sessions', everyMs: HOUR, run: forgetExpired }],
  hooks: { identify: identifyCaller },
};
