import type { Decline } from '@govproc/core/signing';
import { listEvents, lockCase, recordCitizenAct, requestOf, type CaseRow } from '../cases';
import { recordOfficeEvent } from '../feed';
import type { Context } from '../platform';
import { nothingToSign, settledRequest } from './awaited';

/** The timeline's event takes the request's id, so a retry is recorded once. */
export function declineSigning(
  ctx: Context,
  { id: caseId, agencyId }: CaseRow,
  { requestId, reason }: Decline,
) {
  return ctx.transaction(async (tx) => {
    const row = await lockCase(tx, caseId);
    const events = await listEvents(tx, caseId);
    if (events.some(({ id, kind }) => id === requestId && kind === 'declined')) return;
    const request = requestOf(row);
    if (request?.id !== requestId || !request.signFileKey) throw nothingToSign();
    await recordCitizenAct(tx, row, {
      kind: 'declined',
      id: requestId,
      note: reason,
      request: settledRequest(tx, row),
    });
    await recordOfficeEvent(tx, {
      agencyId,
      type: 'case.signature_declined',
      caseId,
      data: { requestId },
    });
  });
}
