import { ApiError, MINUTE, randomToken, timestamp, type Context } from '../platform';
import type { Offer } from './offer-store';

const LIFETIME_MS = 5 * MINUTE;

export async function issueChallenge(ctx: Context, { caseId, basis }: Offer): Promise<string> {
  const challenge = randomToken();
  const expiresAt = timestamp(ctx, LIFETIME_MS);
  await ctx.db
    .insertInto('signing_challenges')
    .values({ challenge, caseId, basis, expiresAt })
    .execute();
  return challenge;
}

/** Call it in the transaction that records the signature, so that a failed attempt can be retried. */
export async function spendChallenge(tx: Context, { caseId, basis }: Offer, challenge: string) {
  await tx.db
    .deleteFrom('signing_challenges')
    .where((eb) => eb.and({ challenge, caseId, basis }))
    .where('expiresAt', '>', timestamp(tx))
    .returning('challenge')
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          403,
          'challenge_refused',
          'The challenge is used, expired or for another document',
        ),
    );
}

export async function forgetExpiredChallenges(ctx: Context): Promise<void> {
  await ctx.db.deleteFrom('signing_challenges').where('expiresAt', '<=', timestamp(ctx)).execute();
}
