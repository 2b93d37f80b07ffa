import { randomUUID } from 'node:crypto';
import type { AgencyRequest, CaseStatus, StatusEvent } from '@govproc/core/cases';
import { recordOfficeEvent } from '../feed';
import { runHooks, timestamp, type Context } from '../platform';
import type { StatusMove } from './hooks';
import type { CaseRow } from './tables';

export const requestOf = ({ request }: CaseRow) =>
  request ? (JSON.parse(request) as AgencyRequest) : null;

export function listEvents(ctx: Context, caseId: string): Promise<StatusEvent[]> {
  return ctx.db
    .selectFrom('case_events')
    .select(['id', 'caseId', 'kind', 'from', 'to', 'note', 'at'])
    .where('caseId', '=', caseId)
    .orderBy('seq')
    .execute();
}

/** All that goes with a case's new status, which the caller has just written. */
export async function recordMove(tx: Context, from: CaseStatus, move: Omit<StatusMove, 'event'>) {
  const { row, by, change } = move;
  const { id: caseId, agencyId, status: to, updatedAt: at } = row;
  const event: StatusEvent = {
    id: randomUUID(),
    caseId,
    kind: 'status',
    from,
    to,
    note: change.note || null,
    at,
  };
  await tx.db.insertInto('case_events').values(event).execute();
  const type = by === 'citizen' ? `case.${to}` : 'case.status_changed';
  await recordOfficeEvent(tx, { agencyId, type, caseId, data: { from, to } });
  await runHooks(tx, 'statusChanged', { event, ...move });
}

interface CitizenAct {
  kind: Exclude<StatusEvent['kind'], 'status'>;
  id?: string;
  note?: string;
  /** What it changes in the agency's open request. */
  request?: Partial<AgencyRequest>;
}

/** Puts on a locked case's timeline something that the citizen did without moving it. */
export async function recordCitizenAct(tx: Context, row: CaseRow, act: CitizenAct): Promise<void> {
  const { kind, id = randomUUID(), note } = act;
  const at = timestamp(tx);
  const open = requestOf(row);
  await tx.db
    .updateTable('cases')
    .set({ updatedAt: at, request: open && JSON.stringify({ ...open, ...act.request }) })
    .where('id', '=', row.id)
    .execute();
  await tx.db
    .insertInto('case_events')
    .values({
      id,
      caseId: row.id,
      kind,
      from: row.status,
      to: row.status,
      note: note || null,
      at,
    })
    .execute();
}
