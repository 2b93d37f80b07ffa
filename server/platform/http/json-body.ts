import type { FastifyInstance } from 'fastify';
import { invalid } from '../errors';

export const MAX_DEPTH = 32;
const [QUOTE, BACKSLASH, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\[]{}');

/** Checked on the bytes, so that no recursive code ever meets such a value. */
export function nestsTooDeep(json: Buffer): boolean {
  let depth = 0;
  let inText = false;
  for (let at = 0; at < json.length && depth <= MAX_DEPTH; at++) {
    const byte = json[at];
    if (byte === QUOTE) inText = !inText;
    else if (inText) at += byte === BACKSLASH ? 1 : 0;
    else if (byte === OPEN_ARRAY || byte === OPEN_OBJECT) depth++;
    else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) depth--;
  }
  return depth > MAX_DEPTH;
}

/** Fastify's JSON parser, with a limit on nesting and an empty body read as `{}`. */
export function parseJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'ignore');
  app.removeContentTypeParser(['application/json', 'text/plain']);
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (body.length === 0) done(null, {});
      else if (nestsTooDeep(body)) done(invalid(`JSON may nest ${MAX_DEPTH} levels at most`));
      else void parse(request, body.toString(), done);
    },
  );
}
