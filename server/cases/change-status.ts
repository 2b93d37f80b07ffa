import {
  mayMove,
  nextStatuses,
  type AgencyRequest,
  type CaseStatus,
  type Party,
  type StatusChange,
} from '@govproc/core/cases';
import type { Caller } from '../access';
import type { AgencyRow } from '../agencies';
import { agencyFiles, holdFiles } from '../files';
import { ApiError, runHooks, sha256, timestamp, type Context } from '../platform';
import { attachFiles, caseHold, listAttachments, settleAttachments } from './attachments';
import { agencyCase, lockCase, ownCase } from './find-case';
import { checkChange, makeRequest } from './make-request';
import type { CaseRow } from './tables';
import { recordMove, requestOf } from './timeline';

function checkMove(by: Party, from: CaseStatus, to: CaseStatus) {
  if (mayMove(by, from, to)) return;
  const allowed = nextStatuses(by, from).join(' or ');
  const message = `A case that is ${from} cannot become ${to}${allowed && `, only ${allowed}`}`;
  throw new ApiError(409, 'status_conflict', message);
}

/** A request may replace the open one, but one sent again after a lost reply must not. */
function checkIsNew(row: CaseRow, fingerprint: string) {
  const open: (AgencyRequest & { fingerprint?: string }) | null = requestOf(row);
  if (open?.fingerprint !== fingerprint || open.answeredAt) return;
  throw new ApiError(409, 'status_conflict', 'This same request is already waiting for an answer');
}

async function move(
  tx: Context,
  agency: AgencyRow,
  locked: CaseRow,
  by: Party,
  change: StatusChange,
  fingerprint?: string,
) {
  const { to, signFileKey, resultFileKeys = [] } = change;
  checkMove(by, locked.status, to);
  const made = await makeRequest(tx, locked, change);
  const changes = {
    status: to,
    outcome: to === 'approved' || to === 'rejected' ? to : locked.outcome,
    request: made ? JSON.stringify({ ...made.request, fingerprint }) : null,
    updatedAt: timestamp(tx),
  };
  const row = { ...locked, ...changes };
  await tx.db.updateTable('cases').set(changes).where('id', '=', row.id).execute();
  if (locked.request) await settleAttachments(tx, row.id, 'withdrawn');
  if (signFileKey)
    await attachFiles(tx, row, 'to_sign', [{ docKey: 'to_sign', fileKey: signFileKey }]);
  const results = resultFileKeys.map((fileKey) => ({ docKey: 'result', fileKey }));
  await attachFiles(tx, row, 'result', results);
  await recordMove(tx, locked.status, { agency, row, by, change }, made?.asked);
  return row;
}

/** An agency's move, with what it asks for or issues. */
export async function changeStatus(
  ctx: Context,
  agency: AgencyRow,
  id: string,
  asked: StatusChange,
) {
  const row = await agencyCase(ctx, agency, id);
  const { to, signFileKey, resultFileKeys = [] } = asked;
  checkMove('agency', row.status, to);
  const request = { agency, row, change: asked };
  await checkChange(ctx, request);
  // The agency may also issue a file of this case, such as the signed application.
  const own = (await listAttachments(ctx, id)).map(({ fileKey }) => fileKey);
  const named = resultFileKeys.concat(signFileKey || []);
  await agencyFiles(
    ctx,
    agency.id,
    named.filter((fileKey) => !own.includes(fileKey)),
  );
  await runHooks(ctx, 'prepareStatusChange', request);
  return ctx.transaction(async (tx) => {
    const locked = await lockCase(tx, id);
    const fingerprint = sha256(JSON.stringify(asked));
    checkIsNew(locked, fingerprint);
    const moved = await move(tx, agency, locked, 'agency', request.change, fingerprint);
    // A file may have been swapped for a filled or sealed copy; the original goes with the case too.
    await holdFiles(tx, caseHold(moved), named);
    return moved;
  });
}

/** Cancelling twice is the same as once, so that a lost reply can be retried. */
export async function cancelCase(ctx: Context, agency: AgencyRow, caller: Caller, id: string) {
  await ownCase(ctx, agency, caller, id);
  return ctx.transaction(async (tx) => {
    const row = await lockCase(tx, id);
    return row.status === 'cancelled' ? row : move(tx, agency, row, 'citizen', { to: 'cancelled' });
  });
}
