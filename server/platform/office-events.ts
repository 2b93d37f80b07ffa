import { randomUUID } from 'node:crypto';
import type { Context } from './context';
import { timestamp } from './time';

interface OfficeEvent {
  agencyId: string;
  /** Such as `case.submitted`. */
  type: string;
  caseId?: string;
  /** The ids and facts that the back-office needs to act on it. */
  data?: Record<string, unknown>;
}

/** Adds to an agency's feed. Call it in the transaction that makes the event true. */
export function recordOfficeEvent(tx: Context, event: OfficeEvent): Promise<void> {
  const { agencyId, type, caseId = null, data = {} } = event;
  return tx.insert('office_events', {
    id: randomUUID(),
    agencyId,
    type,
    caseId,
    data: JSON.stringify(data),
    at: timestamp(tx),
  });
}
