import type { Domain } from '../platform';
import { routes } from './routes';

export type { FeedEvent } from './events';

export const feed: Domain = { name: 'feed', routes };
