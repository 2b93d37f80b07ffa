import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
  RouteOptions,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { accessOf, identify, PUBLIC, type Access } from './callers';

const PREFIX = '/api';

/** Fastify under `/api`, typed by each route's zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Who may call each route, by names such as `GET /cases/:id`. */
export type RouteList = Map<string, Access>;

export async function serveApi(app: FastifyInstance, ctx: Context): Promise<RouteList> {
  const routes: RouteOptions[] = [];
  let reference: Promise<unknown> | undefined;

  async function plugin(api: FastifyInstance) {
    api.decorateRequest('caller').decorateRequest('agency');
    api.addHook('onRequest', (request) => identify(ctx, request));
    api.addHook('onRoute', (route) => void (route.method !== 'HEAD' && routes.push(route)));
    api.get('/openapi.json', { config: PUBLIC, schema: { hide: true } }, () => {
      reference ??= import('./openapi').then(({ describeApi }) => describeApi(routes));
      return reference;
    });
    for (const domain of ctx.domains) domain.routes?.(api.withTypeProvider<ZodTypeProvider>(), ctx);
  }

  await app.register(plugin, { prefix: PREFIX });
  return new Map(
    routes.map(({ method, url, config }) => [
      `${method} ${url.slice(PREFIX.length)}`,
      accessOf(url, config),
    ]),
  );
}
