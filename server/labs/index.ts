import type { Domain } from '../platform';

export const labs: Domain = { name: 'labs' };
