import type { Domain } from '../platform';
import { relayMessages } from './join-chat';
import { routes } from './routes';
import { seedMessages } from './seed-messages';
import { migrations } from './tables';

export const chat: Domain = {
  name: 'chat',
  migrations,
  routes,
  start: relayMessages,
  hooks: { seedDemo: seedMessages },
};
