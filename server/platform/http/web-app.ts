import { readFile, stat } from 'node:fs/promises';
import { extname, join, posix } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { contentType } from 'mime-types';
import type { Config } from '../config';
import { notFound } from '../errors';
import { packageRoot } from '../package-root';
import { CachedBody, IMMUTABLE } from './cached-body';

/** Expo puts a hash of the content in the name of every bundle and asset. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;
const NOT_A_SCREEN = /^\/(api|_expo|assets)(\/|$)/;

// An agency's apiBase, and so its logo and sockets, may be on any other server.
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

/** Serves the web build from memory. Any path that is not a file is one of the app's screens. */
export function serveWebApp(app: FastifyInstance, config: Config): void {
  const root = config.WEB_DIR ?? join(packageRoot, 'dist', 'web');
  const cache = new Map<string, { modifiedMs: number; body: CachedBody }>();

  async function load(path: string) {
    const file = join(root, path);
    const found = await stat(file).catch(() => undefined);
    if (!found?.isFile()) return undefined;
    if (cache.get(file)?.modifiedMs !== found.mtimeMs) {
      const type = contentType(extname(file)) || 'application/octet-stream';
      cache.set(file, {
        modifiedMs: found.mtimeMs,
        body: new CachedBody(await readFile(file), type),
      });
    }
    return cache.get(file)?.body;
  }

  app.get<{ Params: { '*': string } }>('/*', async (request, reply) => {
    // Normalising from the root leaves no `..` to climb out with.
    const path = posix.normalize(`/${request.params['*'].replaceAll('\\', '/')}`);
    const file = await load(path);
    if (!file && NOT_A_SCREEN.test(path)) throw notFound('Route');
    const body = file ?? (await load('index.html'));
    if (!body) throw notFound('Web build');
    reply.header('content-security-policy', PAGE_POLICY);
    return body.send(reply, file && HASHED.test(path) ? IMMUTABLE : 'no-cache');
  });
}
