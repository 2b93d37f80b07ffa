import { ApiError, type Context } from '../platform';
import { studiesOf } from './find-studies';

/** A full panel every week for forty years. It bounds the time to build one person's series. */
export const MOST_RESULTS = 100_000;

/** Undoes a transaction that has left the account with too many results. */
export async function checkRoom(tx: Context, userId: string): Promise<void> {
  const { stored } = await studiesOf(tx, userId)
    .select(({ fn }) => fn.sum<number | null>('resultCount').as('stored'))
    .executeTakeFirstOrThrow();
  if ((stored ?? 0) <= MOST_RESULTS) return;
  throw new ApiError(413, 'too_large', `An account holds ${MOST_RESULTS} lab results at most`);
}
