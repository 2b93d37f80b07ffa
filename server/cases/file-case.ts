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

/** A case dates from its submission, not from its first draft. */
async function stateOf(ctx: Context, { caller }: Omit<Citizen, 'language'>, { draft }: Filing) {
  const now = timestamp(ctx);
  return {
    status: draft ? 'draft' : 'submitted',
    trackingCode: draft ? null : randomCode(TRACKING_CODE_LENGTH),
    ...(await applicantColumns(ctx.db, draft ? null : caller.userId)),
    createdAt: now,
    updatedAt: now,
  } as const;
}

async function submit(tx: Context, filing: CaseFiling) {
  await runHooks(tx, 'checkSubmission', filing);
  const { agency, row } = filing;
  await recordMove(tx, 'draft', { agency, row, by: 'citizen', change: { to: 'submitted' } });
}

async function create(
  ctx: Context,
  { agency, caller }: Citizen,
  filing: Filing,
  checked: CheckedFiling,
) {
  const row: CaseRow = {
    id: filing.id,
    // Drawn before the transaction, or an agency's submissions would queue for its counter.
    number: filing.draft ? draftNumber(filing.id) : await nextCaseNumber(ctx, agency),
    agencyId: agency.id,
    personId: caller.personId,
    userId: caller.userId,
    guestEmail: null,
    request: null,
    outcome: null,
    ...checked.content,
    ...(await stateOf(ctx, { agency, caller }, filing)),
  };
  await ctx.transaction(async (tx) => {
    if (row.userId) await holdAccount(tx, row.userId);
    await tx.db.insertInto('cases').values(row).execute();
    await attachFiles(tx, row, 'filed', checked.attachments);
    if (!filing.draft) await submit(tx, { agency, row, procedure: checked.procedure });
  });
  return row;
}

async function replaceDraft(tx: Context, citizen: Citizen, filing: Filing, checked: CheckedFiling) {
  if (citizen.caller.userId) await holdAccount(tx, citizen.caller.userId);
  const draft = await lockCase(tx, filing.id);
  if (draft.status !== 'draft') return replay(tx, citizen, filing, draft);
  const changes = { ...checked.content, ...(await stateOf(tx, citizen, filing)) };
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
