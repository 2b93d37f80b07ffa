import { HOUR, type Domain } from '../platform';
import { routes } from './routes';
import { endSessionsOf, forgetExpired } from './sessions';
import { migrations } from './tables';

export { hashPassword, matchesPassword } from './password-hash';
export { confirmPassword } from './passwords';
export type { UserRow } from './tables';
export { createUser, findUserByEmail, getUser, updateUser } from './users';

export const accounts: Domain = {
  name: 'accounts',
  migrations,
  routes,
  jobs: [{ name: 'expired-sessions', everyMs: HOUR, run: forgetExpired }],
  async erasePerson(tx, personId) {
    await endSessionsOf(tx, personId);
    await tx.db.deleteFrom('users').where('id', '=', personId).execute();
  },
};
