import type { Domain } from '../platform';

export const feed: Domain = { name: 'feed' };
