import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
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

  const sockets = new Set<Socket>();
  for (const event of ['connection', 'secureConnection']) {
    app.server.on(event, (socket: Socket) =>
      sockets.add(socket.once('close', () => sockets.delete(socket))),
    );
  }

  function closeUnused() {
    app.server.closeIdleConnections();
    // A browser opens connections ahead of need, and Node does not count those as idle.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  // Node closes only the connections that are idle as the stop begins, and would wait for the rest.
  app.addHook('preClose', (done) => {
    const timer = setInterval(closeUnused, 20).unref();
    app.server.once('close', () => clearInterval(timer));
    done();
  });
}
