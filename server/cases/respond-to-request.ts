import type { caseResponseSchema } from '@govproc/core/cases';
import type { z } from 'zod';
import { recordOfficeEvent } from '../feed';
import { ApiError, invalid, timestamp, type Context } from '../platform';
import { attachFiles } from './attachments';
import { checkDocuments, type Citizen } from './check-documents';
import { asOwnCase, lockCase } from './find-case';
import { TEXT } from './text';
import { listEvents, recordCitizenAct, requestOf } from './timeline';

/** Records a citizen's answer and hands it to the agency, which alone moves the case on. */
export function respondToRequest(
  ctx: Context,
  citizen: Citizen,
  caseId: string,
  { id, text, attachments: sent }: z.output<typeof caseResponseSchema>,
) {
  return ctx.transaction(async (tx) => {
    const row = asOwnCase(await lockCase(tx, caseId), citizen.agency, citizen.caller);
    if ((await listEvents(tx, caseId)).some((event) => event.id === id)) return row;
    const request = requestOf(row);
    if (!request)
      throw new ApiError(409, 'status_conflict', 'The agency is not asking for anything');

    // A second answer adds to the first, which brought all that was required.
    const slots = request.requestedDocs.map((slot) =>
      request.answeredAt ? { ...slot, required: false } : slot,
    );
    const { attachments, problems } = await checkDocuments(tx, citizen, slots, sent);
    if (!text && sent.length === 0) problems.text ??= TEXT[citizen.language].emptyResponse;
    const [first] = Object.values(problems);
    if (first) throw invalid(first, problems);

    await attachFiles(tx, row, 'response', attachments);
    await recordCitizenAct(tx, row, {
      kind: 'response',
      id,
      note: text,
      request: { answeredAt: timestamp(tx) },
    });
    await recordOfficeEvent(tx, {
      agencyId: row.agencyId,
      type: 'case.responded',
      caseId,
      data: { eventId: id },
    });
    return lockCase(tx, caseId);
  });
}
