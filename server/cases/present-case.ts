import { userSchema } from '@govproc/core/accounts';
import { caseDetailSchema, type Case, type CaseDetail } from '@govproc/core/cases';
import { officeConfirmationSchema } from '@govproc/core/identity';
import type { z } from 'zod';
import { getUser } from '../accounts';
import { procedureVersion } from '../catalog';
import { applicantIdentity } from '../identity';
import type { Context } from '../platform';
import { listAttachments } from './attachments';
import type { CaseRow } from './tables';
import { listEvents, requestOf } from './timeline';

export const applicantSchema = userSchema.pick({
  fullName: true,
  nationalId: true,
  email: true,
  phone: true,
});

/** A case as its agency sees it. A guest's has no applicant. */
export const officeCaseSchema = caseDetailSchema.extend({
  applicant: applicantSchema.nullable(),
  identity: officeConfirmationSchema.nullable(),
});
export type OfficeCase = z.infer<typeof officeCaseSchema>;

export function presentCase(row: Pick<CaseRow, keyof Case>): Case {
  return {
    ...row,
    answers: JSON.parse(row.answers) as Case['answers'],
    fee: JSON.parse(row.fee ?? 'null') as Case['fee'],
    location: JSON.parse(row.location ?? 'null') as Case['location'],
  };
}

export async function caseDetail(ctx: Context, row: CaseRow): Promise<CaseDetail> {
  const [procedure, events, attachments] = await Promise.all([
    procedureVersion(ctx, row.procedureVersion),
    listEvents(ctx, row.id),
    listAttachments(ctx, row.id),
  ]);
  const filed = presentCase(row);
  // A case from before 0.3.0 has no fee of its own, and its procedure has only one.
  const fee = filed.fee ?? procedure.fee ?? null;
  return { ...filed, fee, procedure, events, attachments, request: requestOf(row) };
}

export async function officeCase(ctx: Context, row: CaseRow): Promise<OfficeCase> {
  const applicant = row.userId
    ? applicantSchema.parse(await getUser(ctx, row.userId))
    : (JSON.parse(row.erasedApplicant ?? 'null') as OfficeCase['applicant']);
  return {
    ...(await caseDetail(ctx, row)),
    applicant,
    identity: await applicantIdentity(ctx, row),
  };
}
