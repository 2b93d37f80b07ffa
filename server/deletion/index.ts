import type { Domain } from '../platform';

export const deletion: Domain = { name: 'deletion' };
