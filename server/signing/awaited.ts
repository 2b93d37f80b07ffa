import type { AgencyRequest } from '@govproc/core/cases';
import type { UserRow } from '../accounts';
import { requestOf, type CaseRow } from '../cases';
import { ApiError, sha256, timestamp, type Context } from '../platform';

export const APPLICATION = 'application';

/** What a case needs signed. */
export interface Awaited {
  /** A case has one signature for each subject: its application, or the id of a request. */
  subject: string;
  /** Changes whenever the document would. */
  basis: string;
  /** The agency's PDF; the application has none until it is written. */
  fileKey?: string;
}

export function awaitedOf(row: CaseRow, { fullName, nationalId }: UserRow): Awaited | undefined {
  if (row.status === 'draft') {
    const content = [row.contentHash, row.procedureVersion, fullName, nationalId];
    return { subject: APPLICATION, basis: sha256(JSON.stringify(content)) };
  }
  const request = requestOf(row);
  if (!request?.signFileKey) return undefined;
  return { subject: request.id, basis: request.id, fileKey: request.signFileKey };
}

/** What signing or declining changes in the request. If it asked for nothing else, it is answered. */
export function settledRequest(ctx: Context, row: CaseRow): Partial<AgencyRequest> {
  const asksForMore = requestOf(row)?.requestedDocs.length;
  return { signFileKey: null, ...(!asksForMore && { answeredAt: timestamp(ctx) }) };
}

export const nothingToSign = () =>
  new ApiError(409, 'nothing_to_sign', 'No document of this case awaits a signature');

export const documentChanged = () =>
  new ApiError(409, 'document_changed', 'The document has changed. Read it again before signing.');
