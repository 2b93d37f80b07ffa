import { LIMITS } from '@govproc/core/limits';
import { dropOfficeEvents } from '../feed';
import { eraseFiles } from '../files';
import { dropMail } from '../mail';
import { DAY, lockingRows, runHooks, scrubSoon, timestamp, type Context } from '../platform';
import { caseHolder } from './attachments';
import { lockCase } from './find-case';

/** Erases a case's rows and files in every domain. */
export function eraseCase(ctx: Context, caseId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await runHooks(tx, 'eraseCase', caseId);
    await tx.db.deleteFrom('cases').where('id', '=', caseId).execute();
    await eraseFiles(tx, caseHolder(caseId));
    await dropMail(tx, { caseId });
    await dropOfficeEvents(tx, caseId);
    scrubSoon(tx);
  });
}

/** Drafts go with the person. A case that an agency keeps still says who filed it. */
export async function detachPerson(tx: Context, personId: string): Promise<void> {
  const drafts = await tx.db
    .selectFrom('cases')
    .select('id')
    .where('personId', '=', personId)
    .where('status', '=', 'draft')
    .$call(lockingRows(tx))
    .execute();
  for (const { id } of drafts) await eraseCase(tx, id);
  await tx.db.updateTable('cases').set({ userId: null }).where('personId', '=', personId).execute();
}

/** A draft is kept no longer than a loose upload. The phone has its own copy to send again. */
export async function sweepDrafts(ctx: Context, stopping: AbortSignal): Promise<void> {
  const cutoff = timestamp(ctx, -LIMITS.looseUploadDays * DAY);
  const abandoned = await ctx.db
    .selectFrom('cases')
    .select('id')
    // Naming every agency lets the query use the index of the back-office's lists.
    .where('agencyId', 'in', ctx.db.selectFrom('agencies').select('id'))
    .where('status', '=', 'draft')
    .where('updatedAt', '<', cutoff)
    .limit(1000)
    .execute();
  for (const { id } of abandoned) {
    if (stopping.aborted) return;
    await ctx.transaction(async (tx) => {
      if ((await lockCase(tx, id)).updatedAt < cutoff) await eraseCase(tx, id);
    });
  }
}
