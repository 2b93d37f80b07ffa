import { normalizeCode } from '@govproc/core/cases';
import {
  IDENTITY_CODE_MINUTES,
  type DeskConfirmation,
  type IdentityCode,
} from '@govproc/core/identity';
import { lockUser } from '../accounts';
import { ApiError, MINUTE, randomCode, sha256, timestamp, type Context } from '../platform';
import { confirm } from './confirm';
import type { Holder } from './holder';

const CODE_LENGTH = 8;

const hashOf = (agencyId: string, code: string) => sha256(`${agencyId} ${normalizeCode(code)}`);

const noSuchCode = () =>
  new ApiError(404, 'not_found', 'The code is wrong, used, expired or for another agency');

/** A new code replaces the account's last one at that agency. */
export async function issueDeskCode(ctx: Context, holder: Holder): Promise<IdentityCode> {
  const code = randomCode(CODE_LENGTH);
  const expiresAt = timestamp(ctx, IDENTITY_CODE_MINUTES * MINUTE);
  const stored = { hash: hashOf(holder.agencyId, code), expiresAt };
  await ctx.db
    .insertInto('identity_codes')
    .values({ ...holder, ...stored })
    .onConflict((conflict) => conflict.columns(['userId', 'agencyId']).doUpdateSet(stored))
    .execute();
  return { code, expiresAt };
}

/** A refused ID number leaves the code good, since the clerk may have mistyped. */
export function confirmAtDesk(
  ctx: Context,
  { agencyId, keyId }: { agencyId: string; keyId?: string },
  { code, clerk, ...person }: DeskConfirmation,
) {
  const hash = hashOf(agencyId, code);
  return ctx.transaction(async (tx) => {
    const { userId } = await tx.db
      .selectFrom('identity_codes')
      .select('userId')
      .where('hash', '=', hash)
      .where('expiresAt', '>', timestamp(tx))
      .executeTakeFirstOrThrow(noSuchCode);
    const user = await lockUser(tx, userId);
    await tx.db
      .deleteFrom('identity_codes')
      .where('hash', '=', hash)
      .returning('hash')
      .executeTakeFirstOrThrow(noSuchCode);
    const confirmedBy = clerk ? `${clerk}, key ${keyId}` : `key ${keyId}`;
    return confirm(tx, agencyId, user, { ...person, method: 'desk', confirmedBy });
  });
}
