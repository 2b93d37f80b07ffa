import { randomUUID } from 'node:crypto';
import { recordOfficeEvent } from '../feed';
import { lock, randomToken, timestamp, type Context } from '../platform';

/**
 * Takes an account's id, or the id of a guest's case. Without turns, two agencies that answer at
 * once would each leave the account to the other.
 */
export const lockDeletion = (tx: Context, id: string) => lock(tx, `deletion:${id}`);

/** Records a request, and returns its receipt. */
export async function openDeletion(
  tx: Context,
  subject: { userId: string } | { caseId: string },
  deletionRequestedAt = timestamp(tx),
): Promise<string> {
  const receipt = randomToken();
  await tx.db
    .insertInto('deletions')
    .values({ ...subject, receipt, deletionRequestedAt })
    .execute();
  return receipt;
}

export async function askAgency(tx: Context, receipt: string, agencyId: string): Promise<void> {
  const id = randomUUID();
  await tx.db
    .insertInto('agency_deletions')
    .values({ id, receipt, agencyId, outcome: 'pending', requestedAt: timestamp(tx) })
    .execute();
  await recordOfficeEvent(tx, { agencyId, type: 'deletion.requested', data: { deletionId: id } });
}
