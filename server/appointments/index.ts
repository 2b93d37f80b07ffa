import type { Domain } from '../platform';

export const appointments: Domain = { name: 'appointments' };
