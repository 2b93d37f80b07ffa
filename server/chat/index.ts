import type { Domain } from '../platform';

export const chat: Domain = { name: 'chat' };
