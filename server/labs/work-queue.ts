import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileBytes } from '../files';
import { onBehalfOf, SECOND, timestamp, type Context, type Job } from '../platform';
import { errorCode } from '../platform/errors';
import { decrypt } from '../vault';
import { fileKeysOf, type ExtractionRow } from './tables';
import { failureOf, unreadable } from './unreadable';
import { stepsInWorkers } from './workers';

export const READING_JOB = 'read-lab-reports';
export const CLAIM_MS = 20 * SECOND;
/** Several times what one person may have waiting. */
const AT_ONCE = 12;
const MOST_ATTEMPTS = 3;

/** Takes the oldest report that waits, or whose reader has died. */
async function claimNext(ctx: Context): Promise<ExtractionRow | undefined> {
  for (;;) {
    const next = await ctx.db
      .selectFrom('extractions')
      .select(['id', 'status', 'attempts'])
      .where('status', 'in', ['queued', 'reading'])
      .where((row) => row('status', '=', 'queued').or('claimedUntil', '<', timestamp(ctx)))
      .orderBy('queuedAt')
      .limit(1)
      .executeTakeFirst();
    if (!next) return undefined;
    const claimed = await ctx.db
      .updateTable('extractions')
      .set({
        status: 'reading',
        attempts: next.attempts + 1,
        claim: randomUUID(),
        claimedUntil: timestamp(ctx, CLAIM_MS),
      })
      .where((row) => row.and(next))
      .returningAll()
      .executeTakeFirst();
    if (claimed) return claimed;
  }
}

async function readClaimed(ctx: Context, row: ExtractionRow, stopping: AbortSignal) {
  /** False once the row is erased, or another process has taken it over. */
  async function update(changes: Partial<ExtractionRow> = {}) {
    const { numUpdatedRows } = await ctx.db
      .updateTable('extractions')
      .set({ claimedUntil: timestamp(ctx, CLAIM_MS), ...changes })
      .where('id', '=', row.id)
      .where('claim', '=', row.claim)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }
  const end = (changes: Partial<ExtractionRow>) =>
    update({ ...changes, claim: null, password: null });
  const putBack = (attempts: number) => update({ status: 'queued', claim: null, attempts });

  async function read() {
    if (row.attempts > MOST_ATTEMPTS) throw unreadable('interrupted');
    const files = fileKeysOf(row).map((fileKey) => () => {
      stopping.throwIfAborted();
      return readFileBytes(ctx, fileKey);
    });
    const { readReport } = await import('./read-report');
    return readReport(files, stepsInWorkers, {
      password: row.password === null ? undefined : decrypt(ctx, row.password, row.id),
      withStrips: true,
      async onProgress(pagesRead, pageCount) {
        stopping.throwIfAborted();
        if (!(await update({ pagesRead, pageCount }))) throw unreadable('interrupted');
      },
    });
  }

  // A renewal that fails is made up for by the next, or the claim lapses as it should.
  const renewal = setInterval(() => update().catch(() => {}), CLAIM_MS / 4);
  const ended = new AbortController();
  try {
    const interruption = once(stopping, 'abort', { signal: ended.signal });
    const report = await Promise.race([read(), interruption]);
    stopping.throwIfAborted();
    await end({ status: 'done', report: JSON.stringify(report) });
  } catch (err) {
    // However a stop ends the reading, the file is not to blame.
    if (stopping.aborted) return await putBack(row.attempts - 1);
    const isTooHeavy = /^worker_(timeout|memory)$/.test(errorCode(err) ?? '');
    const failure = isTooHeavy ? 'interrupted' : failureOf(err);
    // Its owner may delete a report while it is being read.
    if (!failure && errorCode(err) !== 'not_found')
      ctx.log.error({ err }, 'reading a lab report failed');
    await (failure ? end({ status: 'failed', failure }) : putBack(row.attempts));
  } finally {
    clearInterval(renewal);
    ended.abort();
  }
}

async function workQueue(ctx: Context, stopping: AbortSignal) {
  while (!stopping.aborted) {
    const row = await claimNext(ctx);
    if (!row) return;
    await onBehalfOf({ id: row.userId }, () => readClaimed(ctx, row, stopping));
  }
}

/** Several reports are in hand at once and share the workers by page, so none blocks the rest. */
export const readingJobs: Job[] = Array.from({ length: AT_ONCE }, () => ({
  name: READING_JOB,
  everyMs: CLAIM_MS / 2,
  run: workQueue,
}));
