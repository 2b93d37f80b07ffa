import { randomUUID } from 'node:crypto';
import type { AgencyRequest, CaseStatus, StatusEvent } from '@govproc/core/cases';
import { recordOfficeEvent } from '../feed';
import { runHooks, timestamp, type Context } from '../platform';
import type { StatusMove } from './hooks';
import type { CaseRow } from './tables';

/** `digest` tells a retry of a response from another one under the same id. */
type Details = Pick<StatusEvent, 'asked' | 'correction'> & { digest?: string };
type NewEvent = Details &
  Pick<StatusEvent, 'kind'> & { id?: string; from?: CaseStatus; note?: string };

export const requestOf = ({ request }: Pick<CaseRow, 'request'>) =>
  request ? (JSON.parse(request) as AgencyRequest) : null;

export async function listEvents(ctx: Context, caseId: string): Promise<(StatusEvent & Details)[]> {
  const rows = await ctx.db
    .selectFrom('case_events')
    .select(['id', 'caseId', 'kind', 'from', 'to', 'note', 'at', 'details'])
    .where('caseId', '=', caseId)
    .orderBy('seq')
    .execute();
  return rows.map(({ details, ...event }) => ({
    ...event,
    ...(JSON.parse(details ?? '{}') as Details),
  }));
}

/** Adds a line to the timeline, dated as the case's last update. */
export async function recordEvent(
  tx: Context,
  row: CaseRow,
  added: NewEvent,
): Promise<StatusEvent> {
  const { kind, id = randomUUID(), from = row.status, note, ...details } = added;
  const event = {
    id,
    caseId: row.id,
    kind,
    from,
    to: row.status,
    note: note || null,
    at: row.updatedAt,
  };
  await tx.db
    .insertInto('case_events')
    .values({ ...event, details: JSON.stringify(details) })
    .execute();
  return { ...event, ...details };
}

/** All that goes with a case's new status, which the caller has just written. */
export async function recordMove(
  tx: Context,
  from: CaseStatus,
  move: Omit<StatusMove, 'event'>,
  asked?: StatusEvent['asked'],
) {
  const { row, by, change } = move;
  const { id: caseId, agencyId, status: to } = row;
  const event = await recordEvent(tx, row, { kind: 'status', from, note: change.note, asked });
  const type = by === 'citizen' ? `case.${to}` : 'case.status_changed';
  await recordOfficeEvent(tx, { agencyId, type, caseId, data: { from, to } });
  await runHooks(tx, 'statusChanged', { event, ...move });
}

/** A request is answered once no signature is owed, and any documents have had a reply. */
function settle(request: AgencyRequest, at: string): AgencyRequest {
  const { signFileKey, correction, requestedDocs, sentDocs, answeredAt } = request;
  const replied = requestedDocs.length === 0 || sentDocs || answeredAt;
  return { ...request, answeredAt: replied && !signFileKey && !correction ? at : null };
}

/**
 * Puts on a locked case's timeline something that the citizen did without moving it. `request` is
 * what it changes in the agency's open request.
 */
export async function recordCitizenAct(
  tx: Context,
  row: CaseRow,
  { request, ...event }: NewEvent & { request?: Partial<AgencyRequest> },
): Promise<CaseRow> {
  const updatedAt = timestamp(tx);
  const open = requestOf(row);
  const changes = {
    updatedAt,
    request: open && JSON.stringify(settle({ ...open, ...request }, updatedAt)),
  };
  await tx.db.updateTable('cases').set(changes).where('id', '=', row.id).execute();
  await recordEvent(tx, { ...row, updatedAt }, event);
  return { ...row, ...changes };
}
