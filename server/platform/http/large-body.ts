import type { Readable } from 'node:stream';
import { errorCodes, type FastifyRequest } from 'fastify';
import { invalid } from '../errors';
import { fillFrom } from '../piecemeal';

/** A content type parser that gives the bytes, up to the route's limit, without stalling others. */
export async function readLargeBody(request: FastifyRequest, body: Readable): Promise<Buffer> {
  const { bodyLimit } = request.routeOptions;
  const size = Number(request.headers['content-length'] ?? bodyLimit);
  if (size > bodyLimit) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
  try {
    return await fillFrom(body.iterator({ destroyOnReturn: false }), Buffer.alloc(size));
  } catch (error) {
    if (error instanceof RangeError) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    throw invalid('The request ended early');
  }
}
