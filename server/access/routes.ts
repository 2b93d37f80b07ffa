import type { RouteOptions } from 'fastify';
import { onBehalfOf, perServer, type Api, type Context } from '../platform';
import { admit, requesterOf } from './callers';
import { accessOf, PUBLIC, type Access } from './rules';

const routesOf = perServer((): RouteOptions[] => []);

/** Who may call each route, by names such as `GET /cases/:id`. */
export const listRoutes = (ctx: Context): Map<string, Access> =>
  new Map(
    routesOf(ctx).map(({ method, url, config }) => [
      `${method} ${url.replace('/api', '')}`,
      accessOf(url, config),
    ]),
  );

/** Guards the routes of every domain, and serves their reference. */
export function routes(api: Api, ctx: Context): void {
  api.addHook('onRequest', (request) => admit(ctx, request));
  api.addHook('preHandler', (request, reply, done) =>
    onBehalfOf(requesterOf(request, reply), done),
  );
  api.addHook('onRoute', (route) => {
    // A back-office publishes thousands of slots in one request.
    if (accessOf(route.url) === 'office') route.config = { ...route.config, manyValues: true };
    if (route.method !== 'HEAD') routesOf(ctx).push(route);
  });

  let reference: Promise<unknown> | undefined;
  api.get('/openapi.json', { config: PUBLIC, schema: { hide: true } }, () => {
    reference ??= import('./openapi').then(({ describeApi }) => describeApi(routesOf(ctx)));
    return reference;
  });
}
