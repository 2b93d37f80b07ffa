import type { Domain } from '../platform';

export const health: Domain = { name: 'health' };
