import {
  caseDetailSchema,
  caseSchema,
  whatIsAwaited,
  type Case,
  type CaseDetail,
} from '@govproc/core/cases';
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

/** The columns that a case is shown from. */
export const SHOWN = [
  ...caseSchema.omit({ awaits: true, dueOn: true }).keyof().options,
  'request' as const,
];

export function presentCase(row: Pick<CaseRow, (typeof SHOWN)[number]>): Case {
  const request = requestOf(row);
  const awaits = whatIsAwaited(request);
  // Spelt out, since spreading a database row is slow, and a list has many.
  return {
    id: row.id,
    number: row.number,
    agencyId: row.agencyId,
    procedureId: row.procedureId,
    procedureName: row.procedureName,
    userId: row.userId,
    trackingCode: row.trackingCode,
    guestEmail: row.guestEmail,
    status: row.status,
    outcome: row.outcome,
    awaits,
    dueOn: (awaits && request?.dueOn) ?? null,
    answers: JSON.parse(row.answers) as Case['answers'],
    fee: row.fee ? (JSON.parse(row.fee) as Case['fee']) : null,
    location: row.location ? (JSON.parse(row.location) as Case['location']) : null,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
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
