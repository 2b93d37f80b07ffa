import { existsSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { notFound } from '../errors';
import { packageRoot } from '../package-root';
import { IMMUTABLE } from './headers';

/** Expo puts a hash of the content in the name of every bundle and asset. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;
const NOT_A_SCREEN = /^\/(api|_expo|assets|\.well-known)([/?]|$)/;

// The app may fetch from, and open sockets to, any other server that the directory names.
const PAGE_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "font-src 'self' data:",
  "img-src 'self' blob: data: https: http:",
  "connect-src 'self' blob: data: https: wss: http: ws:",
  'frame-src blob:',
  'object-src blob:',
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the web build. Any path that is not a file is one of the app's screens. */
export async function serveWebApp(app: FastifyInstance, { WEB_DIR }: Config): Promise<void> {
  const root = resolve(WEB_DIR ?? join(packageRoot, 'dist', 'web'));
  await app.register(serveFiles, {
    root,
    preCompressed: true,
    dotfiles: 'allow',
    suppressWarning: true,
    setHeaders(reply, path) {
      reply.header('content-security-policy', PAGE_POLICY);
      reply.header('cache-control', HASHED.test(basename(path)) ? IMMUTABLE : 'no-cache');
      // Apple asks for this name, with no ending, and this type.
      if (path.endsWith('apple-app-site-association')) reply.type('application/json');
    },
  });
  app.setNotFoundHandler(({ method, url }, reply) => {
    if (!['GET', 'HEAD'].includes(method) || NOT_A_SCREEN.test(url)) throw notFound('Route');
    if (!existsSync(join(root, 'index.html'))) throw notFound('Web build');
    return reply.sendFile('index.html');
  });
}
