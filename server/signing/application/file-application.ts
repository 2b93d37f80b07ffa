import type { AgencyRow } from '../../agencies';
import {
  applyCorrection,
  attachFiles,
  caseHold,
  detachFiles,
  settleAttachments,
  type CaseFiling,
  type CaseRow,
} from '../../cases';
import { holdFiles } from '../../files';
import { findConfirmation } from '../../identity';
import { ApiError, timestamp, type Context } from '../../platform';
import { editionSignatures, listSignatures } from '../find-signatures';
import { privateHold, shareOffers, withdrawOffers } from '../offer-store';
import { signatureRequired } from '../refusals';
import { shareWithSigners } from '../signers/invitation-store';
import type { SignatureRow } from '../tables';
import { subjectOf, type Edition } from './edition';
import { reviewEdition } from './void-application';

const missingSigners = (edition: Edition, signatures: SignatureRow[]) =>
  edition.signers.filter((signer) =>
    signatures.every(({ subject }) => subject !== subjectOf(edition, signer)),
  );

const pendingCodes = (tx: Context, caseId: string) =>
  tx.db.updateTable('verification_codes').where((eb) => eb.and({ caseId, state: 'not_submitted' }));

async function markFiled(tx: Context, row: CaseRow, signatures: SignatureRow[]) {
  await pendingCodes(tx, row.id).set({ state: 'current' }).execute();
  await shareOffers(tx, row.id);
  await holdFiles(
    tx,
    caseHold(row),
    signatures.map(({ fileKey }) => fileKey),
  );
}

/** What follows a signature on the application. The last one on a correction files it. */
export async function attachApplication(
  tx: Context,
  row: CaseRow,
  edition: Edition,
  fileKey: string,
) {
  await holdFiles(tx, privateHold(row), [fileKey]);
  await shareWithSigners(tx, row, edition.id, fileKey);
  await pendingCodes(tx, row.id).set({ copyKey: fileKey }).execute();
  if (row.status === 'draft') {
    // The agency hears of a draft's signatures only when it is submitted.
    await detachFiles(tx, row.id, 'signed');
  } else {
    const signatures = await editionSignatures(tx, row.id, edition.id);
    if (missingSigners(edition, signatures).length > 0) return;
    await applyCorrection(tx, row);
    await markFiled(tx, row, signatures);
  }
  await attachFiles(tx, row, 'signed', [{ docKey: 'signed', fileKey }]);
}

/** A case's answers were corrected, so the application that it was filed with no longer counts. */
export async function replaceApplication(tx: Context, caseId: string): Promise<void> {
  await tx.db
    .updateTable('verification_codes')
    .set({ state: 'replaced', endedAt: timestamp(tx) })
    .where((eb) => eb.and({ caseId, document: 'application', state: 'current' }))
    .execute();
  const fileKeys = (await listSignatures(tx, caseId))
    .filter(({ document }) => document === 'application')
    .map(({ fileKey }) => fileKey);
  await settleAttachments(tx, caseId, 'replaced', fileKeys);
}

async function requireConfirmedSigners(tx: Context, agency: AgencyRow, signatures: SignatureRow[]) {
  for (const { signerId, signerLabel } of signatures) {
    if (!signerLabel || (signerId && (await findConfirmation(tx, agency.id, signerId)))) continue;
    const message = `The agency no longer has a confirmed identity for "${signerLabel}"`;
    throw new ApiError(422, 'signer_unconfirmed', message, { fields: { signature: message } });
  }
}

const reviewDraft = (tx: Context, { agency, row }: CaseFiling) =>
  reviewEdition(tx, agency, { ...row, status: 'draft' });

/** A draft was saved again or submitted. Signatures survive only if they cover it as it now is. */
export async function followDraft(tx: Context, filing: CaseFiling): Promise<void> {
  const { row } = filing;
  const { signatures = [] } = (await reviewDraft(tx, filing)) ?? {};
  if (row.status === 'draft') return;
  await (signatures.length > 0 ? markFiled(tx, row, signatures) : withdrawOffers(tx, row.id));
}

export async function requireSignatures(tx: Context, filing: CaseFiling): Promise<void> {
  if (!filing.procedure.needsSignature) return;
  const reviewed = await reviewDraft(tx, filing);
  if (!reviewed?.signatures.length)
    throw signatureRequired('Sign the application, as it now stands, before submitting it');
  const missing = missingSigners(reviewed.edition, reviewed.signatures);
  if (missing.length > 0)
    throw signatureRequired(`Still to sign: ${missing.map(({ label }) => label).join(', ')}`);
  if (filing.procedure.needsIdentity)
    await requireConfirmedSigners(tx, filing.agency, reviewed.signatures);
}
