import { lockingRows, timestamp, type Context } from '../platform';
import { discardFiles } from './discard-files';
import { fileMissing } from './find-files';

/** A record's claim on files: it keeps them from the sweep and says who may read them. */
export interface Hold {
  /** Names the record, such as `study:ID`. */
  holder: string;
  personId: string;
  /** The person reads the files only under this agency; null means under any. */
  agencyId: string | null;
  /** Whether that agency's back-office may read them too. */
  shared: boolean;
}

/** Check first that the files are the caller's to use, with `ownFiles` or `agencyFiles`. */
export async function holdFiles(tx: Context, hold: Hold, fileKeys: string[]): Promise<void> {
  if (fileKeys.length === 0) return;
  const { numUpdatedRows } = await tx.db
    .updateTable('files')
    .set({ looseSince: null })
    .where('fileKey', 'in', fileKeys)
    .executeTakeFirst();
  // One was erased, or expired, since it was checked.
  if (numUpdatedRows < new Set(fileKeys).size) throw fileMissing();
  await tx.db
    .insertInto('file_holds')
    .values(fileKeys.map((fileKey) => ({ ...hold, fileKey, shared: Number(hold.shared) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function shareFiles(tx: Context, holder: string): Promise<void> {
  await tx.db.updateTable('file_holds').set({ shared: 1 }).where('holder', '=', holder).execute();
}

/** Lets go of a holder's files, or of `only` these. Returns those that nothing holds any more. */
export async function releaseFiles(tx: Context, holder: string, only?: string[]) {
  if (only?.length === 0) return [];
  const released = await tx.db
    .deleteFrom('file_holds')
    .where('holder', '=', holder)
    .$call((query) => (only ? query.where('fileKey', 'in', only) : query))
    .returning('fileKey')
    .execute();
  if (released.length === 0) return [];
  const fileKeys = released.map(({ fileKey }) => fileKey);
  // Two holders that let go at once would each see the other's hold, and the file would stay.
  await tx.db
    .selectFrom('files')
    .select('fileKey')
    .where('fileKey', 'in', fileKeys)
    .orderBy('fileKey')
    .$call(lockingRows(tx))
    .execute();
  const stillHeld = tx.db
    .selectFrom('file_holds')
    .select('fileKey')
    .where('fileKey', 'in', fileKeys);
  return tx.db
    .updateTable('files')
    .set({ looseSince: timestamp(tx) })
    .where('fileKey', 'in', fileKeys)
    .where('fileKey', 'not in', stillHeld)
    .returning('fileKey')
    .execute();
}

/** Releases files and erases, rows and bytes, those that no other record holds. */
export async function eraseFiles(tx: Context, holder: string, only?: string[]): Promise<void> {
  await discardFiles(tx, await releaseFiles(tx, holder, only));
}
