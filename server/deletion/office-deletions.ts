import { caseSchema } from '@govproc/core/cases';
import {
  agencyDeletionSchema,
  type AgencyDeletion,
  type DeletionAnswer,
} from '@govproc/core/deletion';
import { languageOf } from '@govproc/core/language';
import { z } from 'zod';
import { getUser, lockUser } from '../accounts';
import type { AgencyRow } from '../agencies';
import { applicantSchema, eraseCase, lockCase } from '../cases';
import { queueMail } from '../mail';
import { notify } from '../notifications';
import { ApiError, pageOf, readCursor, timestamp, type Context } from '../platform';
import { casesSignedForOthers, eraseSignerAt } from '../signing';
import { advanceDeletion } from './advance-deletion';
import { agencyDeletions, filedCases, noSuchRequest } from './find-deletions';
import { lockDeletion } from './requests';
import { farewellMail } from './text';

const casesSchema = z.array(caseSchema.pick({ id: true, number: true, status: true }));

/** A request as its agency sees it. It names the person and their cases only until it is answered. */
export const officeDeletionSchema = agencyDeletionSchema.extend({
  applicant: applicantSchema.nullable(),
  cases: casesSchema,
  /** Other people's cases that the person signed by invitation. */
  signedCases: casesSchema,
});
export type OfficeDeletion = z.infer<typeof officeDeletionSchema>;

interface DeletionSearch {
  agencyId: string;
  outcome?: AgencyDeletion['outcome'];
  cursor?: string;
  limit: number;
}

type Request = AgencyDeletion & { userId: string | null; caseId: string | null };

async function casesIn(ctx: Context, { agencyId, userId, caseId }: Request) {
  const subject = userId ? { userId } : caseId && { caseId };
  return subject ? filedCases(ctx, subject).where('agencyId', '=', agencyId).execute() : [];
}

const getRequest = (ctx: Context, agencyId: string, id: string) =>
  agencyDeletions(ctx)
    .where('agencyId', '=', agencyId)
    .where('agency_deletions.id', '=', id)
    .executeTakeFirstOrThrow(noSuchRequest);

async function present(ctx: Context, request: Request): Promise<OfficeDeletion> {
  const { agencyId, userId, answeredAt } = request;
  if (answeredAt) return { ...request, applicant: null, cases: [], signedCases: [] };
  const signed = userId ? await casesSignedForOthers(ctx, userId) : [];
  return {
    ...request,
    applicant: userId ? await getUser(ctx, userId) : null,
    cases: await casesIn(ctx, request),
    signedCases: signed.filter((row) => row.agencyId === agencyId),
  };
}

export async function listDeletions(ctx: Context, { cursor, limit, ...filter }: DeletionSearch) {
  const rows = await agencyDeletions(ctx)
    .where(({ and }) => and(filter))
    .where('seq', '>', readCursor(cursor, z.int()) ?? 0)
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageOf(rows, limit, ({ seq }) => seq);
  return { items: await Promise.all(items.map((row) => present(ctx, row))), nextCursor };
}

/** `erased` removes the person's cases at the agency, rows and files. An answer is final. */
export async function answerDeletion(
  ctx: Context,
  agency: AgencyRow,
  id: string,
  { outcome, reason }: DeletionAnswer,
) {
  const { userId, caseId } = await getRequest(ctx, agency.id, id);
  return ctx.transaction(async (tx) => {
    await lockDeletion(tx, userId ?? caseId ?? id);
    const request = await getRequest(tx, agency.id, id);
    if (request.outcome === outcome) return present(tx, request);
    if (request.answeredAt)
      throw new ApiError(409, 'already_answered', `The request is settled: ${request.outcome}`);
    // Waits for whatever is adding to the account, so that none of it escapes the erasure.
    if (userId) await lockUser(tx, userId);

    const answer = { outcome, reason: reason || null, answeredAt: timestamp(tx) };
    const answered = { ...request, ...answer };
    await tx.db.updateTable('agency_deletions').set(answer).where('id', '=', id).execute();
    for (const { id, guestEmail: to } of await casesIn(tx, request)) {
      await lockCase(tx, id);
      if (outcome === 'erased') await eraseCase(tx, id);
      if (to && !userId)
        await queueMail(tx, { to, ...farewellMail(languageOf(agency.locale), 'case', [answered]) });
    }
    if (userId) {
      if (outcome === 'erased') await eraseSignerAt(tx, agency.id, userId);
      await notify(tx, 'deletion_answered', { userId, agencyId: agency.id });
      await advanceDeletion(tx, userId);
    }
    return present(tx, answered);
  });
}
