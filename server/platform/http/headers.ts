import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** The `Cache-Control` of a reply whose address changes with its content. */
export const IMMUTABLE = 'public, max-age=31536000, immutable';

// Fastify's plugin for helmet would work these out again for every request.
const protect = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"], sandbox: [] },
  },
  // Helmet would send it over plain HTTP too, which RFC 6797 forbids.
  strictTransportSecurity: false,
  // The web app opens windows that answer it, and shows pictures from other servers.
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
});

/** Nothing runs as a page, or is kept by a cache, unless its route says otherwise. */
export async function addCommonHeaders(app: FastifyInstance): Promise<void> {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    if (request.protocol === 'https') reply.header('strict-transport-security', 'max-age=31536000');
    protect(request.raw, reply.raw, () => done());
  });
  // Another server's web app may call this one. No cookie is used, so an origin gains nothing.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After', 'Content-Disposition'],
    maxAge: 86_400,
  });
}
