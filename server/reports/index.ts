import type { Domain } from '../platform';

export const reports: Domain = { name: 'reports' };
