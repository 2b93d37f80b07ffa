import type { Domain } from '../platform';
import { identifyAgency } from './identify';
import { routes } from './routes';
import { migrations } from './tables';

export { findAgency, getAgency, listAgencies, presentAgency, saveAgency } from './directory';
export { agencyOf, requestLanguage } from './identify';
export { issueKey } from './keys';
export type { AgencyKey } from './routes';
export type { AgencyRow } from './tables';

export const agencies: Domain = {
  name: 'agencies',
  migrations,
  routes,
  hooks: { identify: identifyAgency },
};
