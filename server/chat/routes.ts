import { randomUUID } from 'node:crypto';
import { messageInputSchema, messageSchema } from '@govproc/core/chat';
import { z } from 'zod';
import { ACCOUNT, accountOf, PUBLIC } from '../access';
import { agencyOf } from '../agencies';
import { agencyCase, ownCase } from '../cases';
import { idParams, listOf, pageQuery, type Api, type Context } from '../platform';
import { serveSocket } from '../sockets';
import { listMessages } from './find-messages';
import { joinChat } from './join-chat';
import { sendMessage } from './send-message';

const history = {
  summary: 'List a case’s messages, the newest first',
  params: idParams,
  querystring: pageQuery,
  response: { 200: listOf(messageSchema) },
};

export function routes(api: Api, ctx: Context): void {
  api.get(
    '/chat',
    {
      websocket: true,
      config: PUBLIC,
      schema: {
        summary: 'WebSocket for a case’s chat: message.send, message.ack and message.new',
        querystring: z.object({ caseId: z.string().max(200) }),
      },
    },
    (socket, request) =>
      serveSocket(ctx, socket, request, (account) =>
        joinChat(ctx, agencyOf(request), account, request.query.caseId),
      ),
  );

  api.get('/cases/:id/messages', { config: ACCOUNT, schema: history }, async (request) => {
    const { id } = await ownCase(ctx, agencyOf(request), accountOf(request), request.params.id);
    return listMessages(ctx, id, request.query);
  });

  api.get('/office/cases/:id/messages', { schema: history }, async (request) => {
    const { id } = await agencyCase(ctx, agencyOf(request), request.params.id);
    return listMessages(ctx, id, request.query);
  });

  api.post(
    '/office/cases/:id/messages',
    {
      schema: {
        summary: 'Write to the citizen',
        params: idParams,
        body: messageInputSchema.partial({ id: true }),
        response: { 200: messageSchema },
      },
    },
    async (request) => {
      const { id } = await agencyCase(ctx, agencyOf(request), request.params.id);
      return sendMessage(ctx, id, 'agency', {
        ...request.body,
        id: request.body.id ?? randomUUID(),
      });
    },
  );
}
