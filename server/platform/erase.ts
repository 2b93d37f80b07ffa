import type { Context } from './context';
import { scrubJob } from './db/scrub';
import { wakeJob } from './jobs';

// Later domains refer to earlier ones, so they let go first.

/** Erases a case's rows and files in every domain. */
export function eraseCase(ctx: Context, caseId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    for (const domain of tx.domains.toReversed()) await domain.eraseCase?.(tx, caseId);
    wakeJob(tx, scrubJob.name);
  });
}

/** Erases an account and all that is the person's alone. Cases that an agency keeps remain. */
export function erasePerson(ctx: Context, personId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    for (const domain of tx.domains.toReversed()) await domain.erasePerson?.(tx, personId);
    wakeJob(tx, scrubJob.name);
  });
}
