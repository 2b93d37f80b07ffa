import { setImmediate as otherRequests } from 'node:timers/promises';
import { LIMITS } from '@govproc/core/limits';
import { dropOfficeEvents } from '../feed';
import { eraseFiles } from '../files';
import { dropMail } from '../mail';
import { DAY, lockingRows, runHooks, scrubSoon, timestamp, type Context } from '../platform';
import { caseHolder } from './attachments';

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
  const abandoned = (on: Context) =>
    on.db
      .selectFrom('cases')
      .select('id')
      // Naming every agency lets the query use the index of the back-office's lists.
      .where('agencyId', 'in', on.db.selectFrom('agencies').select('id'))
      .where('status', '=', 'draft')
      .where('updatedAt', '<', cutoff);
  for (const { id } of await abandoned(ctx).execute()) {
    if (stopping.aborted) return;
    await ctx.transaction(async (tx) => {
      // It may have been saved again since, or erased by another process.
      const still = abandoned(tx).where('id', '=', id).$call(lockingRows(tx));
      if (await still.executeTakeFirst()) await eraseCase(tx, id);
    });
    await otherRequests();
  }
}
