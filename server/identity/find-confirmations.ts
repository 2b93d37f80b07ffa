import type { Confirmation, Identity } from '@govproc/core/identity';
import { ApiError, type Context } from '../platform';
import { findSignIn } from './provider/settings';
import type { Holder } from './holder';

export const confirmationsOf = (ctx: Context, holder: Holder) =>
  ctx.db
    .selectFrom('identities')
    .selectAll()
    .where(({ and }) => and(holder))
    .orderBy('seq', 'desc');

/** The confirmation in force for an account at an agency. */
export function findConfirmation(
  ctx: Context,
  agencyId: string,
  userId: string,
): Promise<Confirmation | undefined> {
  return confirmationsOf(ctx, { agencyId, userId }).where('endedAt', 'is', null).executeTakeFirst();
}

/** The same, for what may not be done without one. A guest never has one. */
export async function requireConfirmation(ctx: Context, agencyId: string, userId: string | null) {
  const confirmation = userId && (await findConfirmation(ctx, agencyId, userId));
  if (confirmation) return confirmation;
  throw new ApiError(422, 'identity_required', 'The agency must confirm your identity first');
}

export async function getIdentity(ctx: Context, holder: Holder): Promise<Identity> {
  const [confirmation = null, signIn, agencies] = await Promise.all([
    confirmationsOf(ctx, holder).limit(1).executeTakeFirst(),
    findSignIn(ctx, holder.agencyId),
    ctx.db
      .selectFrom('identities')
      .innerJoin('agencies', 'agencies.id', 'identities.agencyId')
      .select(['agencyId', 'agencies.name as agencyName'])
      .where('userId', '=', holder.userId)
      .where('endedAt', 'is', null)
      .orderBy('seq')
      .execute(),
  ]);
  return { confirmation, signInName: signIn?.name ?? null, agencies };
}
