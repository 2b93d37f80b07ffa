import type { ExtractionInput } from '@govproc/core/extraction';
import { LIMITS } from '@govproc/core/limits';
import { ownFiles } from '../files';
import { ApiError, lock, timestamp, wakeJob, type Context } from '../platform';
import { encrypt } from '../vault';
import { ownExtraction } from './find-extraction';
import { READING_JOB } from './work-queue';

export const WAITING = { perPerson: 3, inAll: 200 };
/** Ended readings that one person may leave unsaved. Older ones give way. */
const KEPT = LIMITS.importFiles + 20;

const queued = (ctx: Context) =>
  ({
    status: 'queued',
    failure: null,
    attempts: 0,
    pagesRead: 0,
    queuedAt: timestamp(ctx),
  }) as const;

/** Runs `change` with the queue locked, and undoes it if it overfills the queue. */
function joinQueue(ctx: Context, userId: string, change: (tx: Context) => Promise<unknown>) {
  return ctx.transaction(async (tx) => {
    await lock(tx, 'extraction queue');
    await change(tx);
    const waiting = await tx.db
      .selectFrom('extractions')
      .select('userId')
      .where('status', 'in', ['queued', 'reading'])
      .execute();
    const details = { retryAfterSeconds: 30 };
    if (waiting.filter((row) => row.userId === userId).length > WAITING.perPerson)
      throw new ApiError(
        429,
        'too_many_readings',
        'Your earlier reports are still being read',
        details,
      );
    if (waiting.length > WAITING.inAll)
      throw new ApiError(
        503,
        'reading_queue_full',
        'Too many reports are waiting to be read',
        details,
      );
    wakeJob(tx, READING_JOB);
  });
}

export async function startExtraction(ctx: Context, userId: string, input: ExtractionInput) {
  await ownFiles(ctx, { personId: userId }, input.fileKeys);
  const fileKeys = JSON.stringify(input.fileKeys);
  await joinQueue(ctx, userId, async (tx) => {
    const theirs = tx.db.selectFrom('extractions').select('id').where('userId', '=', userId);
    await tx.db
      .deleteFrom('extractions')
      .where('userId', '=', userId)
      .where('id', 'not in', theirs.orderBy('queuedAt', 'desc').limit(KEPT))
      .execute();
    await tx.db
      .insertInto('extractions')
      .values({ id: input.id, userId, fileKey: input.fileKeys[0] ?? '', fileKeys, ...queued(tx) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  const extraction = await ownExtraction(ctx, userId, input.id);
  if (JSON.stringify(extraction.fileKeys) === fileKeys) return extraction;
  throw new ApiError(409, 'id_conflict', 'This id was already used for other files');
}

/** Reads a failed report again, as when its password is now known. */
export async function retryExtraction(ctx: Context, userId: string, id: string, password?: string) {
  await joinQueue(ctx, userId, (tx) =>
    tx.db
      .updateTable('extractions')
      .set({ ...queued(tx), password: password === undefined ? null : encrypt(tx, password, id) })
      .where('id', '=', id)
      .where('userId', '=', userId)
      .where('status', '=', 'failed')
      .execute(),
  );
  return ownExtraction(ctx, userId, id);
}
