import type { Domain } from '../platform';
import { routes } from './routes';

export type { FeedEvent } from './events';
export { dropOfficeEvents, recordOfficeEvent } from './record-event';

export const feed: Domain = { name: 'feed', routes };
