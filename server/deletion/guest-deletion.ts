import type { Deletion } from '@govproc/core/deletion';
import type { Caller } from '../access';
import type { AgencyRow } from '../agencies';
import { lockCase, ownCase } from '../cases';
import { ApiError, notFound, type Context } from '../platform';
import { findDeletion, getDeletion } from './find-deletions';
import { askAgency, lockDeletion, openDeletion } from './requests';

/** A guest has no password: the token of the phone that filed the case is the proof. */
export async function requestCaseDeletion(
  ctx: Context,
  agency: AgencyRow,
  caller: Caller,
  id: string,
): Promise<Deletion> {
  const { id: caseId, userId, status } = await ownCase(ctx, agency, caller, id);
  if (status === 'draft') throw notFound('Case');
  if (userId) throw new ApiError(409, 'not_a_guest', 'An account asks with POST /users/deletion');
  return ctx.transaction(async (tx) => {
    await lockDeletion(tx, caseId);
    await lockCase(tx, caseId);
    if (!(await findDeletion(tx, { caseId })))
      await askAgency(tx, await openDeletion(tx, { caseId }), agency.id);
    return getDeletion(tx, { caseId });
  });
}

/** The receipt outlasts the case, and must not point to it. */
export async function unlinkCase(tx: Context, caseId: string): Promise<void> {
  await tx.db.updateTable('deletions').set({ caseId: null }).where('caseId', '=', caseId).execute();
}
