import { caseSchema } from '@govproc/core/cases';
import {
  agencyDeletionSchema,
  type AgencyDeletion,
  type DeletionAnswer,
} from '@govproc/core/deletion';
import { z } from 'zod';
import { getUser } from '../accounts';
import { applicantSchema, eraseCase, lockCase } from '../cases';
import { notify } from '../notifications';
import { ApiError, pageOf, readCursor, timestamp, type Context } from '../platform';
import { advanceDeletion, lockDeletion } from './advance-deletion';
import { agencyDeletions, filedCases, noSuchRequest } from './find-deletions';

/** A request as its agency sees it. It names the person and their cases only until it is answered. */
export const officeDeletionSchema = agencyDeletionSchema.extend({
  applicant: applicantSchema.nullable(),
  cases: z.array(caseSchema.pick({ id: true, number: true, status: true })),
});
export type OfficeDeletion = z.infer<typeof officeDeletionSchema>;

interface DeletionSearch {
  agencyId: string;
  outcome?: AgencyDeletion['outcome'];
  cursor?: string;
  limit: number;
}

const casesAt = (ctx: Context, agencyId: string, userId: string) =>
  filedCases(ctx, userId).where('agencyId', '=', agencyId).execute();

const getRequest = (ctx: Context, agencyId: string, id: string) =>
  agencyDeletions(ctx)
    .where('agencyId', '=', agencyId)
    .where('agency_deletions.id', '=', id)
    .executeTakeFirstOrThrow(noSuchRequest);

async function present(
  ctx: Context,
  row: AgencyDeletion & { userId: string | null },
): Promise<OfficeDeletion> {
  const { userId, agencyId, answeredAt } = row;
  if (!userId || answeredAt) return { ...row, applicant: null, cases: [] };
  return {
    ...row,
    applicant: await getUser(ctx, userId),
    cases: await casesAt(ctx, agencyId, userId),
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
  agencyId: string,
  id: string,
  { outcome, reason }: DeletionAnswer,
) {
  const { userId } = await getRequest(ctx, agencyId, id);
  return ctx.transaction(async (tx) => {
    if (userId) await lockDeletion(tx, userId);
    const request = await getRequest(tx, agencyId, id);
    if (request.outcome === outcome) return present(tx, request);
    if (!userId || request.answeredAt) {
      throw new ApiError(
        409,
        'already_answered',
        `The answer was already given: ${request.outcome}`,
      );
    }

    const answer = { outcome, reason: reason || null, answeredAt: timestamp(tx) };
    await tx.db.updateTable('agency_deletions').set(answer).where('id', '=', id).execute();
    if (outcome === 'erased') {
      for (const filed of await casesAt(tx, agencyId, userId)) {
        await lockCase(tx, filed.id);
        await eraseCase(tx, filed.id);
      }
    }
    await notify(tx, 'deletion_answered', { userId, agencyId });
    await advanceDeletion(tx, userId);
    return present(tx, { ...request, ...answer });
  });
}
