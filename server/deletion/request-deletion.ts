import type { Deletion } from '@govproc/core/deletion';
import type { Account } from '../access';
import { holdAccount, lockUser, updateUser } from '../accounts';
import type { CaseFiling } from '../cases';
import { recordOfficeEvent } from '../feed';
import { nudge } from '../notifications';
import { ApiError, runHooks, timestamp, type Context } from '../platform';
import { advanceDeletion } from './advance-deletion';
import { findDeletion } from './find-deletions';
import { lockDeletion, openDeletion } from './requests';

/** Asking again adds no second request, and erases any health data that was added since. */
export async function requestDeletion(ctx: Context, { userId }: Account): Promise<Deletion> {
  // Most of it goes first, or a long history would keep the transaction open for as long.
  await runHooks(ctx, 'erasePrivateData', userId);
  return ctx.transaction(async (tx) => {
    await lockDeletion(tx, userId);
    if (!(await lockUser(tx, userId)).deletionRequestedAt) {
      const deletionRequestedAt = timestamp(tx);
      await updateUser(tx, userId, { deletionRequestedAt });
      await openDeletion(tx, { userId }, deletionRequestedAt);
    }
    await runHooks(tx, 'erasePrivateData', userId);
    // The person's other phones then drop their copies.
    nudge(tx, userId);
    return advanceDeletion(tx, userId);
  });
}

/** A case filed now would be erased along with the rest, or outlive the account. */
export async function refuseWhileDeleting(tx: Context, { row }: CaseFiling): Promise<void> {
  if (row.userId && (await holdAccount(tx, row.userId)).deletionRequestedAt)
    throw new ApiError(409, 'deletion_pending', 'Withdraw your deletion request to file a case');
}

/** Keeps the account, so that it can file again. What was erased stays erased. */
export function withdrawDeletion(ctx: Context, { userId }: Account) {
  return ctx.transaction(async (tx) => {
    await lockDeletion(tx, userId);
    const user = await updateUser(tx, userId, { deletionRequestedAt: null });
    const receipt = (await findDeletion(tx, { userId }))?.receipt;
    if (!receipt) return user;
    await tx.db
      .updateTable('deletions')
      .set({ userId: null })
      .where('userId', '=', userId)
      .execute();
    const unanswered = await tx.db
      .updateTable('agency_deletions')
      .set({ outcome: 'withdrawn', answeredAt: timestamp(tx) })
      .where(({ and }) => and({ receipt, outcome: 'pending' }))
      .returning(['id', 'agencyId'])
      .execute();
    for (const { id: deletionId, agencyId } of unanswered)
      await recordOfficeEvent(tx, { agencyId, type: 'deletion.withdrawn', data: { deletionId } });
    nudge(tx, userId);
    return user;
  });
}
