import type { Deletion } from '@govproc/core/deletion';
import type { Account } from '../access';
import { getUser, updateUser } from '../accounts';
import { randomToken, runHooks, timestamp, type Context } from '../platform';
import { advanceDeletion, lockDeletion } from './advance-deletion';

/** Asking again adds no second request, and erases any health data that was added since. */
export function requestDeletion(ctx: Context, { userId }: Account): Promise<Deletion> {
  return ctx.transaction(async (tx) => {
    await lockDeletion(tx, userId);
    if (!(await getUser(tx, userId)).deletionRequestedAt) {
      const deletionRequestedAt = timestamp(tx);
      await updateUser(tx, userId, { deletionRequestedAt });
      await tx.db
        .insertInto('deletions')
        .values({
          receipt: randomToken(),
          userId,
          deletionRequestedAt,
          accountErasedAt: null,
        })
        .execute();
    }
    await runHooks(tx, 'erasePrivateData', userId);
    return advanceDeletion(tx, userId);
  });
}
