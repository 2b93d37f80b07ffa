import { randomUUID } from 'node:crypto';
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
import { ApiError, invalid, runHooks, timestamp, type Context } from '../platform';
import { attachFiles, caseHold } from './attachments';
import { agencyCase, lockCase, ownCase } from './find-case';
import type { CaseRow } from './tables';
import { recordMove } from './timeline';

function checkMove(by: Party, from: CaseStatus, to: CaseStatus) {
  if (mayMove(by, from, to)) return;
  const allowed = nextStatuses(by, from).join(' or ');
  const message = `A case that is ${from} cannot become ${to}${allowed && `, only ${allowed}`}`;
  throw new ApiError(409, 'status_conflict', message);
}

function requestIn({ to, note, requestedDocs = [], signFileKey }: StatusChange) {
  if (to !== 'action_required') return null;
  const request: AgencyRequest = {
    id: randomUUID(),
    note: note || null,
    requestedDocs,
    signFileKey: signFileKey || null,
    answeredAt: null,
  };
  return JSON.stringify(request);
}

async function move(
  tx: Context,
  agency: AgencyRow,
  locked: CaseRow,
  by: Party,
  change: StatusChange,
) {
  const { to, signFileKey, resultFileKeys = [] } = change;
  checkMove(by, locked.status, to);
  const changes = { status: to, request: requestIn(change), updatedAt: timestamp(tx) };
  const row = { ...locked, ...changes };
  await tx.db.updateTable('cases').set(changes).where('id', '=', row.id).execute();
  if (signFileKey)
    await attachFiles(tx, row, 'to_sign', [{ docKey: 'to_sign', fileKey: signFileKey }]);
  const results = resultFileKeys.map((fileKey) => ({ docKey: 'result', fileKey }));
  await attachFiles(tx, row, 'result', results);
  await recordMove(tx, locked.status, { agency, row, by, change });
  return row;
}

function checkRequest({ to, requestedDocs = [], signFileKey }: StatusChange) {
  if (to !== 'action_required' && (signFileKey || requestedDocs.length > 0)) {
    throw invalid('Documents and signatures are requested with action_required', {
      to: 'Use action_required',
    });
  }
  if (new Set(requestedDocs.map(({ key }) => key)).size < requestedDocs.length) {
    throw invalid('Two requested documents have the same key', {
      requestedDocs: 'Give each its own key',
    });
  }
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
  checkRequest(asked);
  await agencyFiles(ctx, agency.id, resultFileKeys.concat(signFileKey || []));
  const request = { agency, row, change: asked };
  await runHooks(ctx, 'prepareStatusChange', request);
  return ctx.transaction(async (tx) => {
    const moved = await move(tx, agency, await lockCase(tx, id), 'agency', request.change);
    // A result may have been swapped for its sealed copy; the original must go with the case too.
    await holdFiles(tx, caseHold(moved), resultFileKeys);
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
