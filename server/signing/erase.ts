import { findAgency } from '../agencies';
import { lockCase } from '../cases';
import { eraseFiles } from '../files';
import type { Context } from '../platform';
import { pendingEdition } from './application/edition';
import { voidUnfiled } from './application/void-application';
import { revokeAllDevices } from './devices';
import { withdrawOffers } from './offer-store';
import { invitationHolder, invitationsOf, listInvitations } from './signers/invitation-store';
import { anonymizeCodes } from './standing/codes';

/** The other signers' copies hold the applicant's data, so they go too. Rows go with the case's. */
export async function eraseSigningOfCase(tx: Context, caseId: string): Promise<void> {
  await withdrawOffers(tx, caseId);
  for (const { id } of await listInvitations(tx, caseId))
    await eraseFiles(tx, invitationHolder(id));
  await anonymizeCodes(tx, 'caseId', caseId);
}

/**
 * Takes a person out of the applications that others invited them to. One that is not filed yet
 * is voided. A filed one is the agency's, which has by now answered their deletion request.
 */
export async function eraseSigner(tx: Context, userId: string): Promise<void> {
  for (const { id, caseId, edition } of await invitationsOf(tx, userId)) {
    const row = await lockCase(tx, caseId);
    const agency = await findAgency(tx, row.agencyId);
    // Its state is read under the case's lock, since a signature may have been under way.
    const removed = await tx.db
      .deleteFrom('invitations')
      .where('id', '=', id)
      .returning('state')
      .executeTakeFirst();
    await eraseFiles(tx, invitationHolder(id));
    if (removed?.state !== 'signed' || !agency) continue;
    if ((await pendingEdition(tx, agency, row))?.id === edition) await voidUnfiled(tx, agency, row);
  }
  await tx.db
    .updateTable('signatures')
    .set({ signerId: null })
    .where('signerId', '=', userId)
    .execute();
  await anonymizeCodes(tx, 'signerId', userId);
  await revokeAllDevices(tx, userId);
}
