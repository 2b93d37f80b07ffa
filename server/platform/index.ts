export { publish } from './bus';
export { readSettings, type Config } from './config';
export { perServer, type Context } from './context';
export type { Tables } from './db';
export { lock, lockingRows } from './db/locks';
export { serialKey, type Migration } from './db/migrate';
export { scrubSoon } from './db/scrub';
export type { Domain } from './domain';
export {
  ApiError,
  errorCode,
  invalid,
  isDuplicate,
  notFound,
  OperatorError,
  OutageError,
} from './errors';
export { runHooks } from './hooks';
export { idParams, listOf, noContent, pageOf, pageQuery, readCursor } from './http/lists';
export type { Api } from './http/server';
export { wakeJob, type Job } from './jobs';
export { fillFrom, inBatches } from './piecemeal';
export { limitFailures, networkOf, spend, type RateLimit } from './rate-limits';
export { fairShare, onBehalfOf, WorkerError } from './scheduler';
export { randomCode, randomToken, sha256 } from './secrets';
export { primaryKey, required } from './tables';
export { DAY, HOUR, MINUTE, SECOND, timestamp } from './time';
export { takingTurns } from '@govproc/core/turns';
