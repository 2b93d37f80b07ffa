import type { Deletion } from '@govproc/core/deletion';
import { getUser, updateUser } from '../accounts';
import { files } from '../files';
import { health } from '../health';
import { labs } from '../labs';
import { randomToken, timestamp, type Account, type Context } from '../platform';
import { reports } from '../reports';
import { advanceDeletion, lockDeletion } from './advance-deletion';

/** Health data and unattached uploads are the person's alone, so no agency has a say in them. */
const ERASED_AT_ONCE = [reports, labs, health, files];

/** Asking again adds no second request, and erases any health data that was added since. */
export function requestDeletion(ctx: Context, { userId }: Account): Promise<Deletion> {
  return ctx.transaction(async (tx) => {
    await lockDeletion(tx, userId);
    if (!(await getUser(tx, userId)).deletionRequestedAt) {
      const deletionRequestedAt = timestamp(tx);
      await updateUser(tx, userId, { deletionRequestedAt });
      await tx.insert('deletions', {
        receipt: randomToken(),
        userId,
        deletionRequestedAt,
        accountErasedAt: null,
      });
    }
    for (const domain of ERASED_AT_ONCE) await domain.erasePerson?.(tx, userId);
    return advanceDeletion(tx, userId);
  });
}
