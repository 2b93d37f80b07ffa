import type { FastifyInstance, FastifyRequest } from 'fastify';
import { invalid } from '../errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Lifts the limit on the values in a JSON body. */
    manyValues?: boolean;
  }
}

export const MAX_DEPTH = 32;
/** A megabyte of tiny values stalls the server for a fifth of a second. */
const MAX_VALUES = 20_000;
const [QUOTE, BACKSLASH, COMMA, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

/** Works on the bytes, so that nothing is built and no recursive code meets a deep value. */
function measure(json: Buffer) {
  let [depth, deepest, values] = [0, 0, 1];
  let inText = false;
  for (let at = 0; at < json.length && depth <= MAX_DEPTH; at++) {
    const byte = json[at];
    if (byte === QUOTE) inText = !inText;
    else if (inText) at += byte === BACKSLASH ? 1 : 0;
    else if (byte === COMMA) values++;
    else if (byte === OPEN_ARRAY || byte === OPEN_OBJECT) deepest = Math.max(deepest, ++depth);
    else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) depth--;
  }
  return { deepest, values };
}

export const nestsTooDeep = (json: Buffer) => measure(json).deepest > MAX_DEPTH;

function refusalOf(request: FastifyRequest, json: Buffer) {
  const { deepest, values } = measure(json);
  if (deepest > MAX_DEPTH) return invalid(`JSON may nest ${MAX_DEPTH} levels at most`);
  if (values > MAX_VALUES && !request.routeOptions.config.manyValues) {
    return invalid(`JSON may hold ${MAX_VALUES} values at most`);
  }
  return undefined;
}

/** Fastify's JSON parser, with limits on nesting and values, and an empty body read as `{}`. */
export function parseJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'ignore');
  app.removeContentTypeParser(['application/json', 'text/plain']);
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      const refusal = refusalOf(request, body);
      if (refusal) done(refusal);
      else if (body.length === 0) done(null, {});
      else void parse(request, body.toString(), done);
    },
  );
}
