import type { EarlierFile, HeldDocument } from '@govproc/core/signing';
import type { AgencyRow } from '../../agencies';
import type { Context } from '../../platform';
import type { CodeRow } from '../tables';
import { standingOf } from './codes';

const FILE = ['files.fileKey', 'files.name', 'files.mime', 'files.sizeBytes'] as const;
const CODE = [
  'codes.code as verificationCode',
  'codes.document',
  'codes.state',
  'codes.signedAt',
  'codes.validUntil',
  'codes.endedAt',
  'codes.reason',
  'distrustedFrom',
] as const;

type Listed = Omit<HeldDocument, 'document' | 'standing' | 'at'> &
  Pick<CodeRow, 'document' | 'state'> & {
    signedAt: string | null;
    distrustedFrom: string | null;
    createdAt: string;
  };

function present(ctx: Context, { timeZone }: AgencyRow, rows: Listed[]): HeldDocument[] {
  return rows
    .map((row) => ({
      ...row,
      document: row.document ?? 'issued',
      standing: standingOf(ctx, row, timeZone),
      at: row.signedAt ?? row.createdAt,
    }))
    .sort((a, b) => b.at.localeCompare(a.at));
}

const attached = (ctx: Context, agency: AgencyRow) =>
  ctx.db
    .selectFrom('cases')
    .innerJoin('case_attachments', 'case_attachments.caseId', 'cases.id')
    .innerJoin('files', 'files.fileKey', 'case_attachments.fileKey')
    .select(FILE)
    .where('cases.agencyId', '=', agency.id);

const attachedWithCodes = (ctx: Context, agency: AgencyRow) =>
  attached(ctx, agency)
    .leftJoin('verification_codes as codes', 'codes.sha256', 'files.sha256')
    .leftJoin('signing_authorities', 'fingerprint', 'authority')
    .select([...CODE, 'files.createdAt', 'cases.id as caseId', 'role'])
    .select(({ fn }) =>
      fn.coalesce('codes.procedureName', 'cases.procedureName').as('procedureName'),
    );

/** What was issued in a case, and each of its files that this server signed or sealed. */
export async function caseDocuments(ctx: Context, agency: AgencyRow, caseId: string) {
  const rows = await attachedWithCodes(ctx, agency).where('cases.id', '=', caseId).execute();
  const documents = rows
    .filter(({ role, verificationCode }) => role === 'result' || verificationCode)
    // Anyone can attach a copy of another's permit, but only its holder is told why it was revoked.
    .map((row) => (row.role === 'result' ? row : { ...row, reason: null }));
  return present(ctx, agency, documents);
}

/** All that an agency issued to a person, and all that they signed there. Newest first. */
export async function personDocuments(ctx: Context, agency: AgencyRow, personId: string) {
  const issued = await attachedWithCodes(ctx, agency)
    .where((eb) => eb.and({ 'cases.personId': personId, role: 'result' }))
    .execute();
  const signed = await ctx.db
    .selectFrom('verification_codes as codes')
    .innerJoin('files', 'files.fileKey', 'codes.copyKey')
    .innerJoin('cases', 'cases.id', 'codes.caseId')
    .leftJoin('signing_authorities', 'fingerprint', 'authority')
    .select([...FILE, ...CODE, 'files.createdAt', 'cases.procedureName', 'cases.id', 'personId'])
    .where((eb) => eb.and({ 'codes.signerId': personId, 'codes.agencyId': agency.id }))
    .execute();
  return present(ctx, agency, [
    ...issued,
    ...signed.map((row) => ({ ...row, caseId: row.personId === personId ? row.id : null })),
  ]);
}

/** The files that a person has sent to an agency, each once. Newest first. */
export async function earlierFiles(
  ctx: Context,
  agency: AgencyRow,
  personId: string,
): Promise<EarlierFile[]> {
  const rows = await attached(ctx, agency)
    .select(['label', 'number as caseNumber', 'files.createdAt as at', 'files.sha256'])
    .where((eb) => eb.and({ 'cases.personId': personId, 'files.signed': 0 }))
    .where('status', '!=', 'draft')
    .where('role', 'in', ['filed', 'response'])
    .orderBy('case_attachments.seq')
    .execute();
  return [...new Map(rows.map((row) => [row.sha256, row])).values()].reverse();
}
