import { randomUUID } from 'node:crypto';
import { isSameIdNumber, plainIdNumber } from '@govproc/core/accounts';
import type { Confirmation, ProvenPerson } from '@govproc/core/identity';
import type { UserRow } from '../accounts';
import { recordOfficeEvent } from '../feed';
import { ApiError, timestamp, type Context } from '../platform';
import type { Holder } from './holder';

export type Proof = ProvenPerson & Pick<Confirmation, 'method' | 'confirmedBy'>;
type Ending = NonNullable<Confirmation['endedBy']>;

/** Ends the confirmations in force that match, tells each one's agency, and returns their holders. */
export async function endConfirmations(
  tx: Context,
  which: Partial<Holder & { id: string }>,
  endedBy: Ending,
  endReason: string | null = null,
): Promise<Holder[]> {
  const ended = await tx.db
    .updateTable('identities')
    .set({ endedAt: timestamp(tx), endedBy, endReason })
    .where(({ and }) => and(which))
    .where('endedAt', 'is', null)
    .returning(['id', 'agencyId', 'userId'])
    .execute();
  for (const { id: identityId, agencyId } of ended) {
    await recordOfficeEvent(tx, {
      agencyId,
      type: 'identity.ended',
      data: { identityId, endedBy },
    });
  }
  return ended;
}

/** The account may have changed hands or names, so a confirmation that was under way ends too. */
export async function endIdentity(tx: Context, userId: string, endedBy: Ending): Promise<void> {
  await endConfirmations(tx, { userId }, endedBy);
  for (const table of ['identity_codes', 'identity_attempts'] as const) {
    await tx.db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

/** `user` must be locked, so that no edit or reset passes between the comparison and the record. */
export async function confirm(tx: Context, agencyId: string, user: UserRow, proof: Proof) {
  if (!isSameIdNumber(user.nationalId, proof.nationalId)) {
    const message = 'This ID number is not the account’s';
    throw new ApiError(422, 'id_mismatch', message, { fields: { nationalId: message } });
  }
  const holder = { agencyId, userId: user.id };
  await endConfirmations(tx, holder, 'replacement');
  const row = await tx.db
    .insertInto('identities')
    .values({
      ...holder,
      ...proof,
      id: randomUUID(),
      plainId: plainIdNumber(proof.nationalId),
      confirmedAt: timestamp(tx),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordOfficeEvent(tx, {
    agencyId,
    type: 'identity.confirmed',
    data: { identityId: row.id, method: row.method },
  });
  return row;
}
