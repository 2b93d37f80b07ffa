import {
  signedWording,
  whatApplies,
  type Procedure,
  type ProcedureSigner,
} from '@govproc/core/catalog';
import { dayIn, type Answers } from '@govproc/core/forms';
import { getUser } from '../../accounts';
import type { AgencyRow } from '../../agencies';
import { applicantOf, listAttachments, presentCase, requestOf, type CaseRow } from '../../cases';
import { procedureVersion } from '../../catalog';
import { sha256, type Context } from '../../platform';
import { identityAt, type Identity } from '../signer-identity';

export const FIRST_EDITION = 'application';

/** A version of a case's application that is not filed yet: the draft, or a correction. */
export interface Edition {
  id: string;
  /** The request that a correction answers. */
  requestId: string | null;
  /** Changes whenever anything that a signature covers does. */
  basis: string;
  procedure: Procedure;
  applicant: Identity;
  answers: Answers;
  attachments: Awaited<ReturnType<typeof listAttachments>>;
  /** Who must sign after the applicant. */
  signers: ProcedureSigner[];
}

/** A correction names the applicant as filed, also if the account has another name by now. */
async function applicantIn(ctx: Context, row: CaseRow, userId: string): Promise<Identity> {
  const filed = row.status === 'draft' ? null : applicantOf(row);
  const { fullName, nationalId } = await getUser(ctx, userId);
  return filed && (filed.fullName !== fullName || filed.nationalId !== nationalId)
    ? { ...filed, confirmedBy: null, confirmedAt: null }
    : identityAt(ctx, row.agencyId, userId);
}

/** Call it with the case locked, so that answers and files belong together. */
export async function pendingEdition(
  ctx: Context,
  agency: AgencyRow,
  row: CaseRow,
): Promise<Edition | undefined> {
  const request = requestOf(row);
  const correction = request?.correction;
  if (!row.userId || (row.status !== 'draft' && !correction)) return undefined;

  const procedure = await procedureVersion(ctx, row.procedureVersion);
  const applicant = await applicantIn(ctx, row, row.userId);
  const { answers } = correction ?? presentCase(row);
  const { signers } = whatApplies(procedure, answers, dayIn(agency.timeZone, ctx.now()));
  // A corrected answer may call for another of the procedure's documents.
  const attachments = (await listAttachments(ctx, row.id)).filter(
    ({ role, docKey }) =>
      role === 'filed' ||
      (role === 'response' && procedure.requiredDocs.some(({ key }) => key === docKey)),
  );
  const files = attachments.map(({ docKey, fileKey }) => [docKey, fileKey]);
  const { fullName, nationalId, email, phone } = applicant;
  const covered = [
    [row.procedureId, answers, files, row.location, signers],
    [signedWording(procedure), procedure.needsIdentity],
    // Only an agency's own form prints how to reach the applicant.
    [fullName, nationalId, procedure.template && [email, phone]],
  ];
  return {
    id: request ? `correction:${request.id}` : FIRST_EDITION,
    requestId: request?.id ?? null,
    basis: sha256(JSON.stringify(covered)),
    procedure,
    applicant,
    answers,
    attachments,
    signers,
  };
}

/** The subject of the applicant's signature, or of another signer's. */
export const subjectOf = ({ id }: Edition, signer?: { key: string }) =>
  signer ? `${id}/${signer.key}` : id;
