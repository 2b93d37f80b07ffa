import type { Domain } from '../platform';

export const notifications: Domain = { name: 'notifications' };
