import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { LIMITS, MB } from '@govproc/core/limits';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { Context } from '../context';
import { errorCode } from '../errors';
import { MINUTE } from '../time';
import { manageConnections } from './connections';
import { replyWithError } from './error-replies';
import { readCertificate } from './exposure';
import { addCommonHeaders } from './headers';
import { parseJsonBodies } from './json-body';
import { schemaController } from './schemas';
import { serveWebApp } from './web-app';

/** Fastify under `/api`, typed by each route's zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const SOCKET_FRAME_BYTES = 64 * 1024;

export async function buildHttpServer(ctx: Context) {
  const app: FastifyInstance = Fastify({
    https: readCertificate(ctx.config),
    loggerInstance: ctx.log as FastifyBaseLogger,
    // Fastify's own lines hold the address and the full URL.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: ctx.config.TRUSTED_PROXIES ?? false,
    bodyLimit: LIMITS.jsonBodyMB * MB,
    // Long enough for the largest upload on a poor mobile link.
    requestTimeout: 15 * MINUTE,
    routerOptions: { maxParamLength: 2000 },
    return503OnClosing: false,
    frameworkErrors: replyWithError,
    schemaController,
  });
  app.setErrorHandler(replyWithError);
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const ms = Math.round(elapsedTime);
    ctx.log.info({ method, route: routeOptions.url, status: statusCode, ms }, 'request');
    done();
  });
  manageConnections(app);
  await addCommonHeaders(app);
  parseJsonBodies(app);
  await app.register(multipart);
  await app.register(websocket, {
    options: { maxPayload: SOCKET_FRAME_BYTES },
    errorHandler(err, socket) {
      // A bad frame is the caller's fault, and ws is already closing the socket with the reason.
      if (errorCode(err)?.startsWith('WS_ERR_')) return;
      ctx.log.error({ err }, 'socket failed');
      socket.terminate();
    },
  });

  app.get('/healthz', async () => {
    await sql`select 1`.execute(ctx.db);
    return { status: 'ok' };
  });
  await app.register(
    async (api) => {
      for (const { routes } of ctx.domains) routes?.(api.withTypeProvider<ZodTypeProvider>(), ctx);
    },
    { prefix: '/api' },
  );
  await serveWebApp(app, ctx.config);
  return app;
}
