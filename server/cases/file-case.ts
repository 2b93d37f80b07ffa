import { TRACKING_CODE_LENGTH } from '@govproc/core/cases';
import { holdAccount } from '../accounts';
import { procedureVersion } from '../catalog';
import { shareFiles } from '../files';
import {
  ApiError,
  perServer,
  randomCode,
  runHooks,
  takingTurns,
  timestamp,
  type Context,
} from '../platform';
import { isDuplicate } from '../platform/errors';
import { applicantColumns } from './applicant';
import { attachFiles, caseHolder, detachFiles } from './attachments';
import { draftNumber, nextCaseNumber, numberCase } from './case-number';
import type { Citizen } from './check-documents';
import { checkFiling, readFiling, type CheckedFiling, type Filing } from './check-filing';
import { asOwnCase, findCase, lockCase } from './find-case';
import type { CaseFiling } from './hooks';
import type { CaseRow } from './tables';
import { recordMove } from './timeline';

const filings = perServer(takingTurns);

/**
 * Call it first in the transaction, since it holds the citizen's account. A case dates from its
 * submission, not from its first draft.
 */
async function stateOf(tx: Context, { caller }: Citizen, { draft }: Filing) {
  const user = caller.userId ? await holdAccount(tx, caller.userId) : undefined;
  const now = timestamp(tx);
  return {
    status: draft ? 'draft' : 'submitted',
    trackingCode: draft ? null : randomCode(TRACKING_CODE_LENGTH),
    ...applicantColumns(draft ? undefined : user),
    createdAt: now,
    updatedAt: now,
  } as const;
}

async function submit(tx: Context, filing: CaseFiling) {
  await runHooks(tx, 'checkSubmission', filing);
  const { agency, row } = filing;
  await recordMove(tx, 'draft', { agency, row, by: 'citizen', change: { to: 'submitted' } });
}

async function create(ctx: Context, citizen: Citizen, filing: Filing, checked: CheckedFiling) {
  const { agency, caller } = citizen;
  const draw = (on: Context) =>
    filing.draft ? draftNumber(filing.id) : nextCaseNumber(on, agency);
  // Drawn inside, an agency's submissions would queue for its counter. On SQLite they queue anyway.
  const drawn = ctx.dialect === 'postgres' ? await draw(ctx) : undefined;
  return ctx.transaction(async (tx) => {
    const row: CaseRow = {
      ...(await stateOf(tx, citizen, filing)),
      id: filing.id,
      number: drawn ?? (await draw(tx)),
      agencyId: agency.id,
      personId: caller.personId,
      userId: caller.userId,
      guestEmail: null,
      request: null,
      outcome: null,
      ...checked.content,
    };
    await tx.db.insertInto('cases').values(row).execute();
    await attachFiles(tx, row, 'filed', checked.attachments);
    if (!filing.draft) await submit(tx, { agency, row, procedure: checked.procedure });
    return row;
  });
}

async function replaceDraft(tx: Context, citizen: Citizen, filing: Filing, checked: CheckedFiling) {
  const changes = { ...checked.content, ...(await stateOf(tx, citizen, filing)) };
  const draft = await lockCase(tx, filing.id);
  if (draft.status !== 'draft') return replay(tx, citizen, filing, draft);
  const row = {
    ...(filing.draft ? draft : await numberCase(tx, citizen.agency, draft)),
    ...changes,
  };
  const saved = { agency: citizen.agency, row, procedure: checked.procedure };
  await tx.db.updateTable('cases').set(changes).where('id', '=', row.id).execute();
  if (row.contentHash !== draft.contentHash) {
    await detachFiles(tx, row.id, 'filed');
    await attachFiles(tx, row, 'filed', checked.attachments);
  }
  await runHooks(tx, 'draftSaved', saved);
  if (!filing.draft) {
    await shareFiles(tx, caseHolder(row.id));
    await submit(tx, saved);
  }
  return row;
}

/** A retry is judged by the procedure that the case was filed under, whatever came since. */
async function replay(ctx: Context, citizen: Citizen, filing: Filing, row: CaseRow) {
  const { content, problems } = readFiling(
    citizen,
    await procedureVersion(ctx, row.procedureVersion),
    filing,
    new Date(row.createdAt),
  );
  const same =
    filing.procedureId === row.procedureId &&
    content.contentHash === row.contentHash &&
    (filing.draft || content.location === row.location) &&
    problems.size === 0;
  if (same) return row;
  throw new ApiError(409, 'case_conflict', 'This case was already submitted with other content');
}

async function attempt(ctx: Context, citizen: Citizen, filing: Filing): Promise<CaseRow> {
  const found = await findCase(ctx, filing.id);
  const existing = found && asOwnCase(found, citizen.agency, citizen.caller);
  if (existing && existing.status !== 'draft') return replay(ctx, citizen, filing, existing);
  const checked = await checkFiling(ctx, citizen, filing);
  if (!existing) return create(ctx, citizen, filing, checked);
  return ctx.transaction((tx) => replaceDraft(tx, citizen, filing, checked));
}

/** Saves a draft or submits a case. The client makes the id, so a retry gets the first result. */
export function fileCase(ctx: Context, citizen: Citizen, filing: Filing): Promise<CaseRow> {
  return filings(ctx)(filing.id, () =>
    attempt(ctx, citizen, filing).catch((error: unknown) => {
      // Another process has just created this case or, very rarely, drawn the same tracking code.
      if (isDuplicate(error)) return attempt(ctx, citizen, filing);
      throw error;
    }),
  );
}
