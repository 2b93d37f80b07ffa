import type { AccessTable } from '../../testing';

export const access: AccessTable = {
  'POST /tracking/lookup': 'The code is the key; tracking.test.ts pins all that it reveals.',
};
