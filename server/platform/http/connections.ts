import type { IncomingMessage } from 'node:http';
import { LIMITS, MB } from '@govproc/core/limits';
import type { FastifyInstance } from 'fastify';
import { SECOND } from '../time';

const LINGER_MS = 5 * SECOND;
const LINGER_BYTES = 2 * LIMITS.uploadMB * MB;

/**
 * Many clients read a reply only once their request is sent, so closing on a refused upload would
 * hide the refusal from them. The rest of it is thrown away instead, up to a point.
 */
function discardRest(request: IncomingMessage) {
  const { socket } = request;
  const timer = setTimeout(() => request.complete || socket.destroy(), LINGER_MS).unref();
  let bytes = 0;
  request.unpipe().removeAllListeners('data');
  request.on('data', (chunk: Buffer) => (bytes += chunk.length) > LINGER_BYTES && request.pause());
  request.once('end', () => clearTimeout(timer)).resume();
}

export function manageConnections(app: FastifyInstance): void {
  app.addHook('onError', (request, reply, _error, done) => {
    if (!request.raw.complete) {
      reply.removeHeader('connection');
      discardRest(request.raw);
    }
    done();
  });

  // Node closes only the connections that are idle as the stop begins, and would wait for the rest.
  app.addHook('preClose', (done) => {
    const timer = setInterval(() => app.server.closeIdleConnections(), 20).unref();
    app.server.once('close', () => clearInterval(timer));
    done();
  });
}
