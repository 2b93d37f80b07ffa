import { getUser } from '../accounts';
import { findConfirmation } from '../identity';
import type { Context } from '../platform';

/** An account as an agency knows it: under the confirmed name, where it has confirmed one. */
export async function identityAt(ctx: Context, agencyId: string, userId: string) {
  const { fullName, nationalId, email, phone } = await getUser(ctx, userId);
  const confirmation = await findConfirmation(ctx, agencyId, userId);
  return {
    fullName: confirmation?.fullName ?? fullName,
    nationalId,
    email,
    phone,
    confirmedBy: confirmation?.method ?? null,
    confirmedAt: confirmation?.confirmedAt ?? null,
  };
}
export type Identity = Awaited<ReturnType<typeof identityAt>>;

type Named = Pick<Identity, 'fullName' | 'nationalId'>;

export const isSamePerson = (a: Named, b: Named) =>
  a.fullName === b.fullName && a.nationalId === b.nationalId;
