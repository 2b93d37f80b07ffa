import { HOUR, type Domain } from '../platform';
import { routes } from './routes';
import { forgetExpired, identifyCaller } from './sessions';
import { migrations } from './tables';

export { erasePerson } from './erase-person';
export { hashPassword, matchesPassword } from './password-hash';
export { confirmPassword } from './passwords';
export { findCaller } from './sessions';
export type { UserRow } from './tables';
export { createUser, findUserByEmail, getUser, lockUser, updateUser } from './users';

export const accounts: Domain = {
  name: 'accounts',
  migrations,
  routes,
  jobs: [{ name: 'expired-sessions', everyMs: HOUR, run: forgetExpired }],
  hooks: { identify: identifyCaller },
};
