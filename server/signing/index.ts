import type { Domain } from '../platform';

export const signing: Domain = { name: 'signing' };
