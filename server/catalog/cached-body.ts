import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';
import { sha256 } from '../platform';

const COMPRESSORS: Record<string, (bytes: Buffer) => Promise<Buffer>> = {
  br: (bytes) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: promisify(gzip),
};
const ENCODINGS = Object.keys(COMPRESSORS);

/** A reply that many callers get: hashed once, and compressed once for each encoding. */
export class CachedBody {
  private readonly compressed = new Map<string, Promise<Buffer> | undefined>();

  constructor(
    private readonly bytes: Buffer,
    private readonly type: string,
    readonly version = sha256(bytes).slice(0, 32),
  ) {}

  async send(reply: FastifyReply): Promise<FastifyReply> {
    const etag = `"${this.version}"`;
    reply.headers({ etag, 'cache-control': 'no-cache', vary: 'Accept-Encoding, X-Agency-Id' });
    if (reply.request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();

    const accepted = new Negotiator(reply.request).encodings(ENCODINGS);
    const encoding = ENCODINGS.find((name) => accepted.includes(name));
    reply.type(this.type);
    if (!encoding) return reply.send(this.bytes);
    if (!this.compressed.has(encoding)) {
      this.compressed.set(encoding, COMPRESSORS[encoding]?.(this.bytes));
    }
    return reply.header('content-encoding', encoding).send(await this.compressed.get(encoding));
  }
}
