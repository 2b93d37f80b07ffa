import { caseDetailSchema, whatIsAwaited, type Case, type CaseDetail } from '@govproc/core/cases';
import { dayIn } from '@govproc/core/forms';
import { officeConfirmationSchema } from '@govproc/core/identity';
import { z } from 'zod';
import type { AgencyRow } from '../agencies';
import { procedureVersion } from '../catalog';
import { applicantIdentity } from '../identity';
import type { Context } from '../platform';
import { applicantOf, applicantSchema } from './applicant';
import { listAttachments } from './attachments';
import type { CaseRow } from './tables';
import { listEvents, requestOf } from './timeline';

/** What an agency sees of a case besides what its citizen does. */
export const filingSchema = z.object({
  /** A guest's case has none. */
  applicant: applicantSchema.nullable(),
  /** The day in the agency's zone, from which the form's date rules count. */
  filedOn: z.string(),
});

export const filingOf = ({ timeZone }: AgencyRow, row: CaseRow) => ({
  applicant: applicantOf(row),
  filedOn: dayIn(timeZone, new Date(row.createdAt)),
});

export const officeCaseSchema = caseDetailSchema.extend({
  ...filingSchema.shape,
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

export async function officeCase(
  ctx: Context,
  agency: AgencyRow,
  row: CaseRow,
): Promise<OfficeCase> {
  const filing = filingOf(agency, row);
  return {
    ...(await caseDetail(ctx, row)),
    ...filing,
    identity: await applicantIdentity(ctx, row, filing.applicant),
  };
}
