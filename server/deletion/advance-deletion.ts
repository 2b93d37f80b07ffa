import type { Deletion } from '@govproc/core/deletion';
import { addressOf, erasePerson, getUser } from '../accounts';
import { freeSeatOf } from '../appointments';
import { lockCase } from '../cases';
import { queueMail } from '../mail';
import { sha256, timestamp, type Context } from '../platform';
import { casesSignedForOthers } from '../signing';
import { filedCases, getDeletion } from './find-deletions';
import { askAgency } from './requests';
import { farewellMail } from './text';

async function eraseAccount(tx: Context, userId: string, { agencies }: Deletion) {
  const user = await getUser(tx, userId);
  for (const kept of await filedCases(tx, { userId }).execute()) {
    // A case that moved just now must not leave a notification behind.
    await lockCase(tx, kept.id);
    await freeSeatOf(tx, kept.id);
  }
  await erasePerson(tx, userId);
  await tx.db
    .updateTable('deletions')
    .set({ userId: null, accountHash: sha256(userId), accountErasedAt: timestamp(tx) })
    .where('userId', '=', userId)
    .execute();
  const to = addressOf(user);
  // An agency's own words may name the person, and an unconfirmed address may be a stranger's.
  const answers =
    user.emailStatus === 'confirmed' ? agencies : agencies.map((one) => ({ ...one, reason: null }));
  if (to) await queueMail(tx, { to, ...farewellMail(user.language, 'account', answers) });
}

/**
 * Asks every agency that has a case, or a signature in another's case, that it has not answered for.
 * Erases the account when no answer is outstanding. Call it under `lockDeletion`.
 */
export async function advanceDeletion(tx: Context, userId: string): Promise<Deletion> {
  const deletion = await getDeletion(tx, { userId });
  const { receipt, agencies } = deletion;
  const cases = [
    ...(await filedCases(tx, { userId }).execute()),
    ...(await casesSignedForOthers(tx, userId)),
  ];
  const unasked = cases.filter(
    (filed) =>
      !agencies.some(
        ({ agencyId, answeredAt }) =>
          agencyId === filed.agencyId && (!answeredAt || answeredAt >= filed.createdAt),
      ),
  );
  for (const agencyId of new Set(unasked.map((filed) => filed.agencyId)))
    await askAgency(tx, receipt, agencyId);
  if (unasked.length === 0 && agencies.every(({ answeredAt }) => answeredAt))
    await eraseAccount(tx, userId, deletion);
  return getDeletion(tx, { receipt });
}
