import { applicantOf, type CaseRow } from '../cases';
import type { Context } from '../platform';
import { isSamePerson } from './signer-identity';
import type { SignatureRow } from './tables';

const ofCase = (ctx: Context, caseId: string) =>
  ctx.db.selectFrom('signatures').selectAll().where('caseId', '=', caseId).orderBy('seq');

/** A case's audit records, oldest first. */
export const listSignatures = (ctx: Context, caseId: string) => ofCase(ctx, caseId).execute();

/** Those that the agency has received, which leaves out a correction that some have yet to sign. */
export const filedSignatures = (ctx: Context, caseId: string) =>
  ofCase(ctx, caseId)
    .where('verificationCode', 'not in', (eb) =>
      eb
        .selectFrom('verification_codes')
        .select('code')
        .where((codes) => codes.and({ caseId, state: 'not_submitted' })),
    )
    .execute();

/** The signatures on one version of the application, the applicant's first. */
export const editionSignatures = (ctx: Context, caseId: string, edition: string) =>
  ofCase(ctx, caseId).where('edition', '=', edition).execute();

/** A case keeps its applicant as filed, so a signature of theirs under another name says so. */
export function withFiledName(row: CaseRow, record: SignatureRow) {
  const filedAs = row.status === 'draft' || record.signerLabel ? null : applicantOf(row);
  const signer = { fullName: record.signerName, nationalId: record.signerNationalId };
  return filedAs && !isSamePerson(filedAs, signer) ? { ...record, filedAs } : record;
}
