import { randomUUID } from 'node:crypto';
import type { Deletion } from '@govproc/core/deletion';
import { erasePerson, getUser } from '../accounts';
import { lockCase } from '../cases';
import { recordOfficeEvent } from '../feed';
import { queueMail } from '../mail';
import { lock, timestamp, type Context } from '../platform';
import { filedCases, getDeletion } from './find-deletions';
import { farewellMail } from './text';

/** Without turns, two agencies that answer at once would each leave the account to the other. */
export const lockDeletion = (tx: Context, userId: string) => lock(tx, `deletion:${userId}`);

async function askAgency(tx: Context, receipt: string, agencyId: string) {
  const id = randomUUID();
  await tx.db
    .insertInto('agency_deletions')
    .values({
      id,
      receipt,
      agencyId,
      outcome: 'pending',
      reason: null,
      requestedAt: timestamp(tx),
      answeredAt: null,
    })
    .execute();
  await recordOfficeEvent(tx, { agencyId, type: 'deletion.requested', data: { deletionId: id } });
}

async function eraseAccount(tx: Context, userId: string, { agencies }: Deletion) {
  const { email, language } = await getUser(tx, userId);
  await erasePerson(tx, userId);
  await tx.db
    .updateTable('deletions')
    .set({ userId: null, accountErasedAt: timestamp(tx) })
    .where('userId', '=', userId)
    .execute();
  await queueMail(tx, { to: email, ...farewellMail(language, agencies) });
}

/**
 * Asks every agency that has a case it has not answered for, which includes one filed since the
 * request. Erases the account when no answer is outstanding. Call it under `lockDeletion`.
 */
export async function advanceDeletion(tx: Context, userId: string): Promise<Deletion> {
  const deletion = await getDeletion(tx, { userId });
  const { receipt, agencies } = deletion;
  const cases = await filedCases(tx, userId).execute();
  const unasked = cases.filter(
    (filed) =>
      !agencies.some(
        ({ agencyId, answeredAt }) =>
          agencyId === filed.agencyId && (!answeredAt || answeredAt >= filed.createdAt),
      ),
  );
  for (const agencyId of new Set(unasked.map((filed) => filed.agencyId)))
    await askAgency(tx, receipt, agencyId);
  if (unasked.length === 0 && agencies.every(({ answeredAt }) => answeredAt)) {
    // A kept case that moved just now must not leave a notification behind.
    for (const { id } of cases) await lockCase(tx, id);
    await eraseAccount(tx, userId, deletion);
  }
  return getDeletion(tx, { receipt });
}
