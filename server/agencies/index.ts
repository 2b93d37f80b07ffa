import type { Domain } from '../platform';
import { routes } from './routes';
import { migrations } from './tables';

export { listAgencies, saveAgency } from './directory';
export { issueKey } from './keys';
export { saveLogo } from './logos';
export type { AgencyKey } from './routes';
export type { AgencyRow } from './tables';

export const agencies: Domain = { name: 'agencies', migrations, routes };
