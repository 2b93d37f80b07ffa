import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Context } from '../context';
import { accessOf, identify, type Access } from './callers';
import { describeApi } from './openapi';
import { compileValidator } from './validate';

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
  const routes: RouteList = new Map();

  async function plugin(api: FastifyInstance) {
    api.setValidatorCompiler(compileValidator);
    // Parsing drops what the schema does not name, so a row's private columns cannot slip out.
    api.setSerializerCompiler<z.ZodType>(
      ({ schema }) =>
        (data) =>
          JSON.stringify(schema.parse(data)),
    );
    api.decorateRequest('caller').decorateRequest('agency');
    api.addHook('onRequest', (request) => identify(ctx, request));
    api.addHook('onRoute', ({ method, url, config }) => {
      if (method !== 'HEAD')
        routes.set(`${method} ${url.slice(api.prefix.length)}`, accessOf(url, config));
    });
    await describeApi(api);
    for (const domain of ctx.domains) domain.routes?.(api.withTypeProvider<ZodTypeProvider>(), ctx);
  }

  await app.register(plugin, { prefix: '/api' });
  return routes;
}
