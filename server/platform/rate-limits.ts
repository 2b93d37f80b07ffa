import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { perServer, type Context } from './context';
import { ApiError } from './errors';
import { sha256 } from './secrets';
import { SECOND, timestamp } from './time';
import { takingTurns } from '@govproc/core/turns';

/** At most `max` in the `windowMs` after the first. Counts are in the database, so shared. */
export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** What counts as one address. An IPv6 subscriber has a whole /64 to choose from. */
export function networkOf(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

// Subjects are addresses and e-mails, which the table has no need to hold.
const keyOf = ({ name }: RateLimit, subject: string) => sha256(`${name}:${subject}`);

function refusal(ctx: Context, resetsAt: string) {
  const wait = Math.max(1, Math.ceil((Date.parse(resetsAt) - ctx.now().getTime()) / SECOND));
  return new ApiError(429, 'rate_limited', `Too many attempts. Try again in ${wait} seconds.`, {
    retryAfterSeconds: wait,
  });
}

function count(ctx: Context, limit: RateLimit, key: string, amount = 1) {
  const resetsAt = timestamp(ctx, limit.windowMs);
  const running = sql`rate_limits."resetsAt" > ${timestamp(ctx)}`;
  return ctx.db
    .insertInto('rate_limits')
    .values({ key, count: amount, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${running} then rate_limits.count + ${amount} else ${amount} end`,
        resetsAt: sql`case when ${running} then rate_limits."resetsAt" else ${resetsAt} end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

/** Counts a use, and throws a 429 past the limit. In a transaction, a rollback takes the count back. */
export async function spend(
  ctx: Context,
  limit: RateLimit,
  subject: string,
  amount = 1,
): Promise<void> {
  const used = await count(ctx, limit, keyOf(limit, subject), amount);
  if (used.count > limit.max) throw refusal(ctx, used.resetsAt);
}

const attempts = perServer(takingTurns);

/**
 * Runs `attempt` unless the subject has failed too often; a falsy result counts as a failure.
 * Attempts take turns, so that a burst of guesses cannot all pass the check before one is counted.
 */
export function limitFailures<Result>(
  ctx: Context,
  limit: RateLimit,
  subject: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const key = keyOf(limit, subject);
  return attempts(ctx)(key, async () => {
    const blocked = await ctx.db
      .selectFrom('rate_limits')
      .select('resetsAt')
      .where('key', '=', key)
      .where('count', '>=', limit.max)
      .where('resetsAt', '>', timestamp(ctx))
      .executeTakeFirst();
    if (blocked) throw refusal(ctx, blocked.resetsAt);
    const result = await attempt();
    if (!result) await count(ctx, limit, key);
    return result;
  });
}

export async function forgetOldCounts(ctx: Context): Promise<void> {
  await ctx.db.deleteFrom('rate_limits').where('resetsAt', '<=', timestamp(ctx)).execute();
}
