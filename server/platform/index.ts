export { publish } from './bus';
export { readSettings, type Config } from './config';
export { perServer, type Context } from './context';
export type { Tables } from './db';
export { lock, lockingRows } from './db/locks';
export { serialKey, type Migration } from './db/migrate';
export type { CaseFiling, DemoScene, Domain, StatusMove, StatusRequest } from './domain';
export { eraseCase, erasePerson } from './erase';
export { accountRequired, ApiError, invalid, notFound, OperatorError, OutageError } from './errors';
export { runHooks } from './hooks';
export type { Api } from './http/api';
export {
  ACCOUNT,
  accountOf,
  agencyOf,
  callerOf,
  findAgency,
  findCaller,
  PUBLIC,
  requestLanguage,
  type Account,
  type Caller,
} from './http/callers';
export { idParams, listOf, noContent, pageOf, pageQuery, readCursor } from './http/lists';
export { wakeJob, type Job } from './jobs';
export { allowRequestedMail, queueMail } from './mail/outbox';
export { recordOfficeEvent } from './office-events';
export { fillFrom, inBatches } from './piecemeal';
export { limitFailures, networkOf, spend, type RateLimit } from './rate-limits';
export { randomCode, randomToken, sha256 } from './secrets';
export { primaryKey, required } from './tables';
export { DAY, HOUR, MINUTE, SECOND, timestamp } from './time';
export { takingTurns } from './turns';
export { decrypt, encrypt } from './vault';
