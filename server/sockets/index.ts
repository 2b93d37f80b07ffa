import { HEARTBEAT_MS } from '@govproc/core/sockets';
import type { Domain } from '../platform';
import { checkLinks, watchBus } from './links';

export { broadcast, isOccupied } from './links';
export { serveSocket } from './serve-socket';

export const sockets: Domain = {
  name: 'sockets',
  start: watchBus,
  jobs: [{ name: 'sockets', everyMs: HEARTBEAT_MS, run: checkLinks }],
};
