import { pino, type Logger } from 'pino';
import type { Config } from './config';
import { loggable } from './errors';

/** JSON lines on standard error. Log an error as `{ err }`, which leaves its message out. */
export function openLog({ demo, LOG_LEVEL = demo ? 'warn' : 'info' }: Config): Logger {
  return pino({ level: LOG_LEVEL, serializers: { err: loggable } }, process.stderr);
}
