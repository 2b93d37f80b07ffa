import type { Procedure, ProcedureSigner } from '@govproc/core/catalog';
import { holdAccount } from '../accounts';
import type { AgencyRow } from '../agencies';
import { findCase, lockCase, requestOf, type CaseRow } from '../cases';
import { procedureVersion } from '../catalog';
import type { Hold } from '../files';
import { ApiError, type Context } from '../platform';
import { subjectOf, type Edition } from './application/edition';
import { reviewEdition } from './application/void-application';
import { listSignatures } from './find-signatures';
import { privateHold } from './offer-store';
import { signerBox } from './pdf/roles';
import { invitationEnded } from './refusals';
import { getInvitation, invitationHold, isUsable } from './signers/invitation-store';
import type { SignatureRow } from './tables';

/** Who comes to sign in a case: its citizen, or someone with an invitation. */
export interface Party {
  agency: AgencyRow;
  caseId: string;
  userId: string;
  invitationId?: string;
}

/** What a case needs signed by one party. */
export interface Awaited {
  row: CaseRow;
  procedure: Procedure;
  subject: string;
  /** Identifies all that the signature would cover. */
  basis: string;
  requestId: string | null;
  /** Lets the party read the document. */
  hold: Hold;
  /** For an application, as is `signer` for someone invited to it. */
  edition?: Edition;
  signer?: ProcedureSigner;
  /** The PDF to sign. An application has none until it is written. */
  source?: { fileKey: string; signField?: string };
  /** Set once the party has signed it. */
  signature?: SignatureRow;
}

async function awaitedRequest(tx: Context, row: CaseRow): Promise<Awaited | undefined> {
  const { id, signFileKey, signField } = requestOf(row) ?? {};
  if (!id || !signFileKey) return undefined;
  return {
    row,
    procedure: await procedureVersion(tx, row.procedureVersion),
    subject: id,
    basis: id,
    requestId: id,
    hold: privateHold(row),
    source: { fileKey: signFileKey, signField: signField ?? undefined },
  };
}

/** A signature adds to the data of its signer and of the applicant, so neither may be erased meanwhile. */
async function holdAccounts(tx: Context, { caseId, userId, invitationId }: Party) {
  await holdAccount(tx, userId);
  const applicantId = invitationId && (await findCase(tx, caseId))?.userId;
  if (!applicantId) return;
  await holdAccount(tx, applicantId).catch((error: unknown) => {
    throw error instanceof ApiError ? invitationEnded() : error;
  });
}

/** Locks the case, and voids what a change has outdated. */
export async function findAwaited(tx: Context, party: Party): Promise<Awaited | undefined> {
  await holdAccounts(tx, party);
  const row = await lockCase(tx, party.caseId);
  const reviewed = await reviewEdition(tx, party.agency, row);
  if (!reviewed) return party.invitationId ? undefined : awaitedRequest(tx, row);

  const { edition, signatures } = reviewed;
  const { procedure, basis, requestId } = edition;
  const inCapacity = (signer?: ProcedureSigner) => {
    const subject = subjectOf(edition, signer);
    const signature = signatures.find((each) => each.subject === subject);
    return { row, procedure, basis, requestId, edition, signer, subject, signature };
  };
  if (!party.invitationId) return { ...inCapacity(), hold: privateHold(row) };

  const invitation = await getInvitation(tx, party.invitationId);
  const signer = edition.signers.find(({ key }) => key === invitation.signer);
  const latest = signatures.at(-1);
  const serves = invitation.state === 'signed' || isUsable(tx, invitation);
  if (!serves || invitation.edition !== edition.id || !signer || !latest) return undefined;
  return {
    ...inCapacity(signer),
    hold: invitationHold(invitation.id, row, party.userId),
    source: { fileKey: latest.fileKey, signField: signerBox(signer.key) },
  };
}

/** The signature that an attempt repeats. The same PDF in a new request is signed anew. */
export async function findRepeated(ctx: Context, party: Party, sha256: string, awaited?: Awaited) {
  const candidates = awaited ? [awaited.signature] : await listSignatures(ctx, party.caseId);
  return candidates.findLast(
    (each) => each?.signerId === party.userId && each.documentSha256 === sha256,
  );
}
