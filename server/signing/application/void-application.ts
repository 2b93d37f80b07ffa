import { findAgency, type AgencyRow } from '../../agencies';
import { detachFiles, lockCase, type CaseRow, type StatusMove } from '../../cases';
import { discardFiles } from '../../files';
import { mailNews, notify } from '../../notifications';
import { timestamp, type Context } from '../../platform';
import { editionSignatures } from '../find-signatures';
import { withdrawOffers } from '../offer-store';
import { nothingToSign } from '../refusals';
import { endInvitation, listInvitations } from '../signers/invitation-store';
import { pendingEdition } from './edition';

/** Voids every signature on an application that is not filed, and tells those who were invited. */
export async function voidUnfiled(tx: Context, agency: AgencyRow, row: CaseRow): Promise<void> {
  const voided = await tx.db
    .updateTable('verification_codes')
    .set({ state: 'replaced', endedAt: timestamp(tx) })
    .where((eb) => eb.and({ caseId: row.id, state: 'not_submitted' }))
    .returning('code')
    .execute();
  await withdrawOffers(tx, row.id);
  if (voided.length === 0) return;

  const codes = voided.map(({ code }) => code);
  const signatures = await tx.db
    .deleteFrom('signatures')
    .where('caseId', '=', row.id)
    .where('verificationCode', 'in', codes)
    .returning('edition')
    .execute();
  // The others keep what they signed. The applicant gets a new document in its place.
  await tx.db
    .updateTable('verification_codes')
    .set({ copyKey: null })
    .where('code', 'in', codes)
    .where('signerId', '=', row.personId)
    .execute();
  if (row.status === 'draft') await discardFiles(tx, await detachFiles(tx, row.id, 'signed'));

  for (const invitation of await listInvitations(tx, row.id)) {
    const { edition, state, userId } = invitation;
    if (edition !== signatures[0]?.edition || state === 'ended') continue;
    await endInvitation(tx, invitation);
    if (!userId || (state !== 'open' && state !== 'signed')) continue;
    const theirs = { ...row, userId, personId: userId };
    await notify(tx, 'signature_voided', theirs);
    await mailNews(tx, 'signature_voided', agency, theirs);
  }
}

/** A locked case's pending application and its signatures, after voiding any that are outdated. */
export async function reviewEdition(tx: Context, agency: AgencyRow, row: CaseRow) {
  const edition = await pendingEdition(tx, agency, row);
  if (!edition) return undefined;
  const signatures = await editionSignatures(tx, row.id, edition.id);
  if (signatures.every(({ basis }) => basis === edition.basis)) return { edition, signatures };
  await voidUnfiled(tx, agency, row);
  return { edition, signatures: [] };
}

/** After a change of name or ID number, the other signers should not wait to be told. */
export async function reviewEditionsOf(tx: Context, signerId: string): Promise<void> {
  const pending = await tx.db
    .selectFrom('verification_codes')
    .innerJoin('cases', 'cases.id', 'caseId')
    .select('cases.id')
    .where((eb) => eb.and({ signerId, state: 'not_submitted' }))
    .execute();
  for (const { id } of pending) {
    const row = await lockCase(tx, id);
    const agency = await findAgency(tx, row.agencyId);
    if (agency) await reviewEdition(tx, agency, row);
  }
}

/** The applicant gives a draft up, so nobody should still be asked to sign it. */
export function abandonDraft(ctx: Context, agency: AgencyRow, { id }: CaseRow): Promise<void> {
  return ctx.transaction(async (tx) => {
    const row = await lockCase(tx, id);
    if (row.status !== 'draft') throw nothingToSign();
    await voidUnfiled(tx, agency, row);
  });
}

/** An agency's move ends its request, and with it a correction that some have yet to sign. */
export async function endRequest(tx: Context, { agency, row, event }: StatusMove): Promise<void> {
  if (event.from === 'action_required') await voidUnfiled(tx, agency, row);
}
