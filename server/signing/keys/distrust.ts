import { ApiError, invalid, notFound, timestamp, type Context } from '../../platform';
import type { SigningAgency } from '../pki/types';
import { currentAuthority, fingerprintOf, listAuthorities, rotateAuthority } from './authorities';

/**
 * Withdraws trust from a key for all that was not recorded here before `from`. Without a
 * fingerprint it is the key in use, which is replaced first.
 */
export async function distrustAuthority(
  ctx: Context,
  agency: SigningAgency,
  { from, fingerprint: named }: { from: string; fingerprint?: string },
) {
  const distrustedFrom = new Date(from).toISOString();
  if (distrustedFrom > timestamp(ctx))
    throw invalid('The date is in the future', { from: 'The date is in the future' });
  const inUse = fingerprintOf(await currentAuthority(ctx, agency));
  const fingerprint = named ?? inUse;
  const known = await listAuthorities(ctx, agency);
  const authority = known.find((row) => row.fingerprint === fingerprint);
  if (!authority) throw notFound('Signing key');
  // A request sent twice would otherwise distrust the key that the first one made.
  if (!named && known.some((row) => row.distrustedFrom === distrustedFrom)) {
    const message = 'A key is already distrusted from that date. Name another by its fingerprint.';
    throw new ApiError(409, 'already_distrusted', message);
  }
  if (fingerprint === inUse) await rotateAuthority(ctx, agency);
  await ctx.db
    .updateTable('signing_authorities')
    .set({ distrustedFrom })
    .where('fingerprint', '=', fingerprint)
    .execute();
  return { ...authority, distrustedFrom };
}
