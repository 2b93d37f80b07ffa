import { setImmediate as otherRequests } from 'node:timers/promises';
import { CASE_STATUSES, caseSchema, expectedOn, isOpen } from '@govproc/core/cases';
import { dayIn } from '@govproc/core/forms';
import { z } from 'zod';
import type { AgencyRow } from '../agencies';
import { procedureVersion } from '../catalog';
import { pageOf, pageQuery, type Context } from '../platform';
import { searchPatterns } from './applicant';
import { casesWhere, positionOf } from './list-cases';
import { filingOf, filingSchema, presentCase } from './present-case';
import type { CaseRow } from './tables';

const SCANNED_AT_ONCE = 200;

export const officeListQuery = pageQuery.extend({
  status: z.enum(CASE_STATUSES).exclude(['draft']).optional(),
  number: z.string().max(40).optional(),
  procedureId: z.string().max(200).optional(),
  applicant: z.string().max(200).optional().describe('Words of the name, or the ID number'),
  overdue: z.stringbool().optional(),
  answered: z.stringbool().optional().describe('Requests that the citizen has answered'),
});

export const listedCaseSchema = caseSchema.extend({
  ...filingSchema.shape,
  procedureVersion: z.string(),
  /** Null once it is decided or cancelled. */
  turn: z.enum(['citizen', 'agency']).nullable(),
  /** From the procedure's duration. */
  expectedOn: z.string().nullable(),
  /** Open past that day, or past the due date of what the citizen owes. */
  overdue: z.boolean(),
});
export type ListedCase = z.infer<typeof listedCaseSchema>;

async function listed(ctx: Context, agency: AgencyRow, row: CaseRow): Promise<ListedCase> {
  const filed = presentCase(row);
  const procedure = await procedureVersion(ctx, row.procedureVersion);
  const filing = filingOf(agency, row);
  const expected = expectedOn(procedure, filing.filedOn);
  const today = dayIn(agency.timeZone, ctx.now());
  const open = isOpen(row.status);
  return {
    ...filed,
    ...filing,
    procedureVersion: row.procedureVersion,
    turn: filed.awaits ? 'citizen' : open ? 'agency' : null,
    expectedOn: expected,
    overdue: open && [expected, filed.dueOn].some((day) => day !== null && day < today),
  };
}

/** One page of an agency's cases. Whether one is overdue or answered is judged row by row. */
export async function listOfficeCases(
  ctx: Context,
  agency: AgencyRow,
  { cursor, limit, applicant, overdue, answered, ...filter }: z.output<typeof officeListQuery>,
) {
  const patterns = searchPatterns(applicant ?? '');
  if (applicant && patterns.length === 0) return { items: [] };
  const wanted = (item: ListedCase) =>
    (overdue ?? item.overdue) === item.overdue &&
    (answered === undefined || answered === (item.status === 'action_required' && !item.awaits));
  const size = overdue === undefined && answered === undefined ? limit : SCANNED_AT_ONCE;
  const items: ListedCase[] = [];
  do {
    let query = casesWhere(ctx, { ...filter, agencyId: agency.id }, cursor).limit(size + 1);
    for (const pattern of patterns) query = query.where('applicantTerms', 'like', pattern);
    if (answered) query = query.where('status', '=', 'action_required');
    if (overdue) query = query.where('status', 'in', CASE_STATUSES.filter(isOpen));
    const rows = await query.selectAll().execute();
    const scanned = pageOf(rows, size, positionOf);
    for (const row of scanned.items) {
      const item = await listed(ctx, agency, row);
      if (wanted(item)) items.push(item);
    }
    cursor = scanned.nextCursor;
    await otherRequests();
  } while (cursor && items.length < limit);
  return items.length > limit ? pageOf(items, limit, positionOf) : { items, nextCursor: cursor };
}
