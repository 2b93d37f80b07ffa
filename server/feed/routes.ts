import { z } from 'zod';
import { agencyOf } from '../agencies';
import { listOf, pageQuery, type Api, type Context } from '../platform';
import { acknowledge, feedEventSchema, listFeed } from './events';

export function routes(api: Api, ctx: Context): void {
  api.get(
    '/office/events',
    {
      schema: {
        summary: 'List the events that are not yet acknowledged, the oldest first',
        querystring: pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(200) }),
        response: { 200: listOf(feedEventSchema) },
      },
    },
    (request) => listFeed(ctx, agencyOf(request).id, request.query),
  );

  api.post(
    '/office/events/ack',
    {
      schema: {
        summary: 'Take handled events off the feed',
        body: z.object({ ids: z.array(z.string().max(100)).max(10_000) }),
        response: { 200: z.object({ acknowledged: z.number() }) },
      },
    },
    (request) => acknowledge(ctx, agencyOf(request).id, request.body.ids),
  );
}
