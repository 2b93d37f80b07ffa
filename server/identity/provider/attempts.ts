import type { SignInFailure } from '@govproc/core/identity';
import { lockUser } from '../../accounts';
import {
  ApiError,
  HOUR,
  MINUTE,
  randomToken,
  sha256,
  spend,
  timestamp,
  type Context,
} from '../../platform';
import { confirm, type Proof } from '../confirm';
import type { Holder } from '../holder';
import { checkReturnAddress } from './addresses';
import { authorizationUrl, redeem, type Checks } from './client';
import { callbackUrl, getSignIn } from './settings';

const ATTEMPTS = { name: 'identity-sign-in', max: 20, windowMs: HOUR };
const TIME_TO_SIGN_IN = 20 * MINUTE;
const TIME_TO_CLAIM = 5 * MINUTE;

/** Gives the provider's address, for the app to open in a browser. */
export async function beginSignIn(ctx: Context, holder: Holder, returnTo: string) {
  const settings = await getSignIn(ctx, holder.agencyId);
  checkReturnAddress(ctx, settings, returnTo);
  await spend(ctx, ATTEMPTS, holder.userId);
  const [state, nonce, codeVerifier] = [randomToken(), randomToken(), randomToken()];
  const callback = callbackUrl(ctx, holder.agencyId);
  const url = await authorizationUrl(settings, callback, { state, nonce, codeVerifier }).catch(
    (err: unknown) => {
      ctx.log.warn({ err, agencyId: holder.agencyId }, 'sign-in service not reached');
      throw new ApiError(503, 'sign_in_unavailable', 'The government sign-in is not answering');
    },
  );
  const expiresAt = timestamp(ctx, TIME_TO_SIGN_IN);
  await ctx.db
    .insertInto('identity_attempts')
    .values({ ...holder, id: sha256(state), nonce, codeVerifier, returnTo, expiresAt })
    .execute();
  return { url };
}

async function readProof(ctx: Context, agencyId: string, answer: URL, checks: Checks) {
  try {
    const settings = await getSignIn(ctx, agencyId);
    const person = await redeem(settings, answer, checks);
    if (typeof person === 'string') return person;
    return { ...person, method: 'oidc', confirmedBy: settings.issuer } satisfies Proof;
  } catch (err) {
    ctx.log.warn({ err, agencyId }, 'sign-in not accepted');
    return 'failed';
  }
}

/**
 * Takes the provider's answer, once, and gives the address that sends the browser back to the app.
 * Nothing is confirmed yet: whoever signed in may have been sent the link by someone else.
 */
export async function receiveAnswer(ctx: Context, agencyId: string, search: string) {
  const answer = new URL(callbackUrl(ctx, agencyId) + search);
  const state = answer.searchParams.get('state') ?? '';
  const update = ctx.db
    .updateTable('identity_attempts')
    .where(({ and }) => and({ agencyId, id: sha256(state) }));
  const attempt = await update
    .set({ returnedAt: timestamp(ctx) })
    .where('returnedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!attempt) return undefined;

  const proof: Proof | SignInFailure =
    attempt.expiresAt > timestamp(ctx)
      ? await readProof(ctx, agencyId, answer, { ...attempt, state })
      : 'expired';
  if (typeof proof === 'string') return `${attempt.returnTo}?failure=${proof}`;
  const secret = randomToken();
  const expiresAt = timestamp(ctx, TIME_TO_CLAIM);
  await update
    .set({ secretHash: sha256(secret), result: JSON.stringify(proof), expiresAt })
    .execute();
  return `${attempt.returnTo}?secret=${secret}`;
}

/** Only the account that began a sign-in can claim its result, and only with the redirect's secret. */
export function claimResult(ctx: Context, holder: Holder, secret: string) {
  return ctx.transaction(async (tx) => {
    const user = await lockUser(tx, holder.userId);
    const attempt = await tx.db
      .deleteFrom('identity_attempts')
      .where(({ and }) => and({ ...holder, secretHash: sha256(secret) }))
      .where('expiresAt', '>', timestamp(tx))
      .returning('result')
      .executeTakeFirst();
    if (!attempt?.result) throw new ApiError(404, 'sign_in_expired', 'Begin the sign-in again');
    return confirm(tx, holder.agencyId, user, JSON.parse(attempt.result) as Proof);
  });
}
