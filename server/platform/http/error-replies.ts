import { MB } from '@govproc/core/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, errorCode, invalid, OutageError } from '../errors';
import { WorkerError } from '../scheduler';

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.number().optional(),
  }),
});

const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
/** Network errors, SQLite's I/O errors, and PostgreSQL's connection, rollback and resource classes. */
const OUTAGE =
  /^(E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)|SQLITE_(BUSY|IOERR|CANTOPEN)\w*|(08|40|53|57)\w{3})$/;
/** node-postgres gives these no code. */
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded when|Client has encountered)/;
const POSTGRES_NUL_IN_TEXT = '22021';

const unavailable = (cause: string) =>
  new ApiError(503, 'unavailable', `${cause}. Try again in a moment.`);

const tooHeavy = (what: string) =>
  new ApiError(
    422,
    'too_heavy',
    `This needs more ${what} than one request may take. Try a smaller or simpler file.`,
  );

const UNFINISHED: Record<WorkerError['code'], () => ApiError> = {
  worker_busy: () =>
    new ApiError(429, 'rate_limited', 'Your earlier requests are still waiting for their turn', {
      retryAfterSeconds: 5,
    }),
  // Nobody hears this one. The status is what nginx logs for it.
  worker_dropped: () => new ApiError(499, 'caller_gone', 'The connection was closed'),
  worker_timeout: () => tooHeavy('time'),
  worker_memory: () => tooHeavy('memory'),
  worker_crashed: () => unavailable('The server could not finish the work'),
};

function explain(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, code = '', message, cause } = error;
  if (statusCode === 413) {
    const limit = request.routeOptions.bodyLimit / MB;
    return new ApiError(413, 'too_large', `The request is larger than ${limit} MB`);
  }
  if (statusCode === 415) return invalid('Send JSON, with Content-Type: application/json');
  if (statusCode < 500) return invalid(message);
  if (code === POSTGRES_NUL_IN_TEXT) return invalid('Text cannot hold the NUL character');
  if (DISK_FULL.test(errorCode(cause) ?? code)) return unavailable('The server’s storage is full');
  if (OUTAGE.test(code) || LOST_CONNECTION.test(message)) {
    return unavailable('The service is unavailable');
  }
  if (error instanceof WorkerError) return UNFINISHED[error.code]();
  if (error instanceof OutageError) return unavailable(message);
  return new ApiError(500, 'internal', 'Something went wrong on the server');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, details } = explain(error, request);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  void reply
    .code(status)
    .type('application/json')
    .send(JSON.stringify({ error: { code, message, ...details } }));
}
