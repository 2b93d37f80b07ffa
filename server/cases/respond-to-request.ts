import {
  otherDocuments,
  responseSlots,
  type AgencyRequest,
  type caseResponseSchema,
} from '@govproc/core/cases';
import type { z } from 'zod';
import { recordOfficeEvent } from '../feed';
import { ApiError, invalid, sha256, type Context } from '../platform';
import { attachFiles, listAttachments } from './attachments';
import { checkDocuments, type Citizen } from './check-documents';
import { applyCorrection, checkCorrection } from './correct-answers';
import { asOwnCase, lockCase } from './find-case';
import type { CaseRow } from './tables';
import { TEXT } from './text';
import { listEvents, recordCitizenAct, requestOf } from './timeline';

type Response = z.output<typeof caseResponseSchema>;

const digestOf = ({ text, answers, attachments }: Response) =>
  sha256(JSON.stringify([text, answers, attachments]));

async function isRetry(tx: Context, caseId: string, response: Response): Promise<boolean> {
  const earlier = (await listEvents(tx, caseId)).find(({ id }) => id === response.id);
  if (!earlier) return false;
  const { note, digest = digestOf(response) } = earlier;
  if (digest === digestOf(response) && (note ?? '') === response.text) return true;
  throw new ApiError(409, 'response_conflict', 'Another answer was already sent with this id');
}

function openRequest(row: CaseRow, { requestId }: Response): AgencyRequest {
  const request = requestOf(row);
  if (!request) throw new ApiError(409, 'status_conflict', 'The agency is not asking for anything');
  if (!requestId || requestId === request.id) return request;
  throw new ApiError(409, 'request_replaced', 'The agency has replaced this request');
}

async function checkResponse(
  tx: Context,
  citizen: Citizen,
  row: CaseRow,
  request: AgencyRequest,
  { text, answers, attachments: files }: Response,
) {
  const words = TEXT[citizen.language];
  const corrected = answers && (await checkCorrection(tx, citizen, row, request, answers));
  const onFile = corrected ? await listAttachments(tx, row.id) : [];
  const other = otherDocuments(words.otherDocuments);
  const slots = responseSlots(request, corrected?.documents ?? [], onFile, other);
  const sent = files.map((file) =>
    slots.some(({ key }) => key === file.docKey) ? file : { ...file, docKey: other.key },
  );
  const { attachments, problems } = await checkDocuments(tx, citizen, slots, sent);
  // Sending the filed answers again takes back a correction that is not signed yet.
  const changesAnswers = corrected || (answers && request.correction);
  if (!text && !changesAnswers && sent.length === 0) problems.text ??= words.emptyResponse;
  const [first] = Object.values(problems);
  if (first) throw invalid(first, problems);
  return { attachments, corrected };
}

/** Records a citizen's answer and hands it to the agency, which alone moves the case on. */
export function respondToRequest(
  ctx: Context,
  citizen: Citizen,
  caseId: string,
  response: Response,
) {
  return ctx.transaction(async (tx) => {
    const row = asOwnCase(await lockCase(tx, caseId), citizen.agency, citizen.caller);
    if (await isRetry(tx, caseId, response)) return row;
    const request = openRequest(row, response);
    const { attachments, corrected } = await checkResponse(tx, citizen, row, request, response);

    await attachFiles(tx, row, 'response', attachments);
    const sentDocs = [...(request.sentDocs ?? []), ...attachments.map(({ docKey }) => docKey)];
    const answered = await recordCitizenAct(tx, row, {
      kind: 'response',
      id: response.id,
      note: response.text,
      digest: digestOf(response),
      request: {
        sentDocs: [...new Set(sentDocs)],
        ...(response.answers && { correction: corrected && { answers: corrected.answers } }),
      },
    });
    await recordOfficeEvent(tx, {
      agencyId: row.agencyId,
      type: 'case.responded',
      caseId,
      data: { eventId: response.id },
    });
    // A signed case never holds answers that nobody signed, so its correction waits.
    return corrected?.needsSignature === false ? applyCorrection(tx, answered) : answered;
  });
}
