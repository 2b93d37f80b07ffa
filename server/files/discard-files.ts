import { LIMITS } from '@govproc/core/limits';
import { DAY, timestamp, type Context } from '../platform';

type Keyed = { fileKey: string };

const AT_ONCE = 200;

async function removeBytes(ctx: Context, files: Keyed[]) {
  for (const { fileKey } of files) await ctx.store.delete(fileKey);
  const fileKeys = files.map(({ fileKey }) => fileKey);
  await ctx.db.deleteFrom('file_trash').where('fileKey', 'in', fileKeys).execute();
}

/**
 * Removes the bytes of files that have no row, after the commit. If the store is down or the process
 * dies first, the trash remembers them for the sweep.
 */
export async function trashBytes(tx: Context, files: Keyed[]): Promise<void> {
  await tx.db
    .insertInto('file_trash')
    .values(files)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  tx.afterCommit((committed) => removeBytes(committed, files));
}

/** Erases those of the files that nothing holds. */
export async function discardFiles(ctx: Context, files: Keyed[]): Promise<void> {
  for (let start = 0; start < files.length; start += AT_ONCE) {
    const fileKeys = files.slice(start, start + AT_ONCE).map(({ fileKey }) => fileKey);
    await ctx.transaction(async (tx) => {
      const gone = await tx.db
        .deleteFrom('files')
        .where('fileKey', 'in', fileKeys)
        .where('looseSince', 'is not', null)
        .returning('fileKey')
        .execute();
      if (gone.length > 0) await trashBytes(tx, gone);
    });
  }
}

export async function discardUploadsOf(tx: Context, personId: string): Promise<void> {
  const owned = tx.db.selectFrom('files').select('fileKey').where('ownerId', '=', personId);
  await discardFiles(tx, await owned.execute());
}

export async function sweepFiles(ctx: Context, stopping: AbortSignal): Promise<void> {
  const abandoned = ctx.db
    .selectFrom('files')
    .select('fileKey')
    .where('looseSince', '<', timestamp(ctx, -LIMITS.looseUploadDays * DAY))
    .limit(AT_ONCE);
  const trash = ctx.db.selectFrom('file_trash').select('fileKey').limit(AT_ONCE);
  while (!stopping.aborted) {
    const [old, trashed] = [await abandoned.execute(), await trash.execute()];
    if (old.length + trashed.length === 0) return;
    if (trashed.length > 0) await removeBytes(ctx, trashed);
    await discardFiles(ctx, old);
  }
}
