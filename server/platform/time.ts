import type { Context } from './context';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The server's time, or `offsetMs` from it, as stored and sent. Such texts sort by time. */
export function timestamp(ctx: Context, offsetMs = 0): string {
  return new Date(ctx.now().getTime() + offsetMs).toISOString();
}
