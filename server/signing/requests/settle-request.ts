import type { Decline, SignatureRecord } from '@govproc/core/signing';
import {
  attachFiles,
  listEvents,
  lockCase,
  recordCitizenAct,
  requestOf,
  settleAttachments,
  type CaseRow,
} from '../../cases';
import { recordOfficeEvent } from '../../feed';
import { type Context } from '../../platform';
import { shareOffers, withdrawOffers } from '../offer-store';
import { nothingToSign } from '../refusals';

/** Ends the wait for a signature. */
async function settle(
  tx: Context,
  row: CaseRow,
  act: { kind: 'signed' | 'declined'; id?: string; note?: string },
) {
  await settleAttachments(tx, row.id, act.kind);
  await recordCitizenAct(tx, row, {
    ...act,
    request: { signFileKey: null },
  });
}

export async function attachRequested(tx: Context, row: CaseRow, record: SignatureRecord) {
  const { caseId, requestId, fileKey, verificationCode } = record;
  await attachFiles(tx, row, 'signed', [{ docKey: 'signed', fileKey }]);
  await settle(tx, row, { kind: 'signed' });
  await shareOffers(tx, caseId);
  await recordOfficeEvent(tx, {
    agencyId: row.agencyId,
    type: 'case.signed',
    caseId,
    data: { requestId, fileKey, verificationCode },
  });
}

/** The timeline's event takes the request's id, so a retry is recorded once. */
export function declineRequest(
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
    await settle(tx, row, { kind: 'declined', id: requestId, note: reason });
    await withdrawOffers(tx, caseId);
    await recordOfficeEvent(tx, {
      agencyId,
      type: 'case.signature_declined',
      caseId,
      data: { requestId },
    });
  });
}
