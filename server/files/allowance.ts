import { LIMITS, MB } from '@govproc/core/limits';
import { sql } from 'kysely';
import type { Caller } from '../access';
import { holdAccount } from '../accounts';
import { ApiError, HOUR, lock, networkOf, spend, type Context } from '../platform';
import { isDraftHold } from './tables';

export type Uploader = Pick<Caller, 'personId' | 'userId'> & { address: string };

/** In kilobytes. A new guest costs nothing and has a new allowance, so an address has one too. */
const GUEST_UPLOADS = { name: 'guest-uploads', max: 2 * 1024 * 1024, windowMs: HOUR };

/** More than the largest form takes. Every upload adds them up, however small they are. */
export const MOST_UNSENT_FILES = 10_000;

/** What an agency has not yet been sent: files attached to nothing, and those of drafts. */
async function unsentOf(tx: Context, personId: string) {
  // Each half starts from an index of unsent files, so what was submitted is never read.
  const { rows } = await sql<{ count: number; bytes: number }>`
    select count(*) as count, coalesce(sum("sizeBytes"), 0) as bytes from (
      select "sizeBytes" from files where "ownerId" = ${personId} and "looseSince" is not null
      union all
      select (select "sizeBytes" from files where "fileKey" = held."fileKey" and "ownerId" = ${personId})
      from (select distinct "fileKey" from file_holds where "personId" = ${personId} and ${isDraftHold}) as held
    ) as unsent`.execute(tx.db);
  return rows[0] ?? { count: 0, bytes: 0 };
}

/** Refuses a file that the uploader has no room for. Their other uploads wait for the transaction. */
export async function checkAllowance(tx: Context, uploader: Uploader, sizeBytes: number) {
  const { personId, userId, address } = uploader;
  if (userId) await holdAccount(tx, userId);
  else await spend(tx, GUEST_UPLOADS, networkOf(address), Math.ceil(sizeBytes / 1024));
  await lock(tx, `uploads ${personId}`);
  const { count, bytes } = await unsentOf(tx, personId);
  if (count < MOST_UNSENT_FILES && bytes + sizeBytes <= LIMITS.looseUploadsMB * MB) return;
  const most =
    count < MOST_UNSENT_FILES ? `take ${LIMITS.looseUploadsMB} MB` : `number ${MOST_UNSENT_FILES}`;
  throw new ApiError(413, 'too_large', `Files not yet submitted may ${most} at most`);
}
