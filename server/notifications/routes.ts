import { inboxSchema, mailSettingsSchema } from '@govproc/core/notifications';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ACCOUNT, accountOf, PUBLIC } from '../access';
import { agencyOf } from '../agencies';
import { noContent, pageQuery, type Api, type Context } from '../platform';
import { serveSocket } from '../sockets';
import { markRead, readInbox, type Reader } from './inbox';
import { readMailSettings, saveMailSettings } from './mail-settings';
import { accountRoom } from './nudge';

const readerOf = (request: FastifyRequest): Reader => ({
  userId: accountOf(request).userId,
  agencyId: request.headers['x-agency-id'] ? agencyOf(request).id : undefined,
});

export function routes(api: Api, ctx: Context): void {
  const settings = { 200: mailSettingsSchema };

  api.get(
    '/notifications',
    {
      config: ACCOUNT,
      schema: {
        summary: 'List my notifications; without X-Agency-Id, those of every agency',
        querystring: pageQuery,
        response: { 200: inboxSchema },
      },
    },
    (request) => readInbox(ctx, readerOf(request), request.query),
  );

  api.post(
    '/notifications/read',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Mark some of my notifications as read, or all',
        body: z.object({ ids: z.array(z.string().max(100)).min(1).max(200).optional() }),
        response: noContent,
      },
    },
    async (request, reply) => {
      await markRead(ctx, readerOf(request), request.body.ids);
      return reply.code(204).send();
    },
  );

  api.get(
    '/notifications/settings',
    { config: ACCOUNT, schema: { summary: 'Get my e-mail setting', response: settings } },
    (request) => readMailSettings(ctx, accountOf(request).userId),
  );

  api.put(
    '/notifications/settings',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Turn status e-mail on or off',
        body: mailSettingsSchema,
        response: settings,
      },
    },
    (request) => saveMailSettings(ctx, accountOf(request).userId, request.body),
  );

  api.get(
    '/push',
    {
      websocket: true,
      config: PUBLIC,
      schema: { summary: 'WebSocket that says when my notifications or appointments change' },
    },
    (socket, request) =>
      serveSocket(ctx, socket, request, async ({ userId }) => ({ room: accountRoom(userId) })),
  );
}
