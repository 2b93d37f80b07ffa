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
import { identityAt, isSamePerson, type Identity } from '../signer-identity';

const FIRST_EDITION = 'application';

/** A version of a case's application that is not filed yet: the draft, or a correction. */
export interface Edition {
  id: string;
  /** The request that a correction answers. */
  requestId: string | null;
  /** Changes whenever anything that a signature covers does. */
  basis: string;
  procedure: Procedure;
  applicant: Identity;
  /** Who the account names now, if that is no longer the applicant as filed. */
  signsAs?: Identity;
  answers: Answers;
  attachments: Awaited<ReturnType<typeof listAttachments>>;
  /** Who must sign after the applicant. */
  signers: ProcedureSigner[];
}

/** A correction names the applicant as filed, also if the account has another name by now. */
async function applicantIn(
  ctx: Context,
  row: CaseRow,
  userId: string,
): Promise<Pick<Edition, 'applicant' | 'signsAs'>> {
  const filed = row.status === 'draft' ? null : applicantOf(row);
  const now = await identityAt(ctx, row.agencyId, userId);
  return filed && !isSamePerson(filed, await getUser(ctx, userId))
    ? { applicant: { ...filed, confirmedBy: null, confirmedAt: null }, signsAs: now }
    : { applicant: now };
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
  const { applicant, signsAs } = await applicantIn(ctx, row, row.userId);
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
    ...(signsAs ? [[signsAs.fullName, signsAs.nationalId]] : []),
  ];
  return {
    id: request ? `correction:${request.id}` : FIRST_EDITION,
    requestId: request?.id ?? null,
    basis: sha256(JSON.stringify(covered)),
    procedure,
    applicant,
    signsAs,
    answers,
    attachments,
    signers,
  };
}

/** The subject of the applicant's signature, or of another signer's. */
export const subjectOf = ({ id }: Edition, signer?: { key: string }) =>
  signer ? `${id}/${signer.key}` : id;
