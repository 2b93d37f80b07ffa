import type { Domain } from '../platform';
import { routes } from './routes';

export {
  accountOf,
  accountRequired,
  callerOf,
  unauthorized,
  type Account,
  type Caller,
  type Credentials,
} from './callers';
export { listRoutes } from './routes';
export { ACCOUNT, PUBLIC } from './rules';

export const access: Domain = { name: 'access', routes };
