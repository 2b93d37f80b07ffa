import { randomUUID } from 'node:crypto';
import type { Generated } from 'kysely';
import { timestamp, type Context } from '../platform';

declare module '../platform/db' {
  interface Tables {
    office_events: {
      seq: Generated<number>;
      id: string;
      agencyId: string;
      type: string;
      caseId: string | null;
      /** A JSON object. */
      data: string;
      at: string;
    };
  }
}

interface OfficeEvent {
  agencyId: string;
  /** Such as `case.submitted`. */
  type: string;
  caseId?: string;
  /** The ids and facts that the back-office needs to act on it. */
  data?: Record<string, unknown>;
}

/** Adds to an agency's feed. Call it in the transaction that makes the event true. */
export async function recordOfficeEvent(tx: Context, event: OfficeEvent): Promise<void> {
  const { agencyId, type, caseId = null, data = {} } = event;
  await tx.db
    .insertInto('office_events')
    .values({
      id: randomUUID(),
      agencyId,
      type,
      caseId,
      data: JSON.stringify(data),
      at: timestamp(tx),
    })
    .execute();
}

export async function dropOfficeEvents(tx: Context, caseId: string): Promise<void> {
  await tx.db.deleteFrom('office_events').where('caseId', '=', caseId).execute();
}
