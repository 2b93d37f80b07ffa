import { caseDetailSchema, whatIsAwaited, type Case, type CaseDetail } from '@govproc/core/cases';
import { officeConfirmationSchema } from '@govproc/core/identity';
import type { z } from 'zod';
import { procedureVersion } from '../catalog';
import { applicantIdentity } from '../identity';
import type { Context } from '../platform';
import { applicantOf, applicantSchema } from './applicant';
import { listAttachments } from './attachments';
import type { CaseRow } from './tables';
import { listEvents, requestOf } from './timeline';

/** A case as its agency sees it. A guest's has no applicant. */
export const officeCaseSchema = caseDetailSchema.extend({
  applicant: applicantSchema.nullable(),
  identity: officeConfirmationSchema.nullable(),
});
export type OfficeCase = z.infer<typeof officeCaseSchema>;

export function presentCase(row: CaseRow): Case {
  const request = requestOf(row);
  const awaits = whatIsAwaited(request);
  return {
    ...row,
    awaits,
    dueOn: (awaits && request?.dueOn) ?? null,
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
  return { ...presentCase(row), procedure, events, attachments, request: requestOf(row) };
}

export async function officeCase(ctx: Context, row: CaseRow): Promise<OfficeCase> {
  const applicant = applicantOf(row);
  return {
    ...(await caseDetail(ctx, row)),
    applicant,
    identity: await applicantIdentity(ctx, row, applicant),
  };
}
