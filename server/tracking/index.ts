import { trackingSchema } from '@govproc/core/cases';
import { z } from 'zod';
import { PUBLIC } from '../access';
import { networkOf, type Domain } from '../platform';
import { lookUpCode } from './look-up-code';

const schema = {
  summary: 'Look a case up by its tracking code',
  body: z.object({ code: z.string().max(100) }),
  response: { 200: trackingSchema },
};

export const tracking: Domain = {
  name: 'tracking',
  routes(api, ctx) {
    api.post('/tracking/lookup', { config: PUBLIC, schema }, ({ ip, headers, caller, body }) => {
      const deviceId = headers['x-device-id']?.toString();
      return lookUpCode(ctx, { address: networkOf(ip), deviceId, caller }, body.code);
    });
  },
};
