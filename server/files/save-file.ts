import { createHash, randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { PictureType } from '@govproc/core/cases';
import { LIMITS, MB } from '@govproc/core/limits';
import { holdAccount } from '../accounts';
import { ApiError, HOUR, lock, networkOf, spend, timestamp, type Context } from '../platform';
import { discardFiles } from './discard-files';
import { findFlaw } from './find-flaw';
import { cleanPhoto } from './images';
import { judgeType } from './judge-type';
import type { Upload } from './receive-upload';
import { isDraftHold, type FileRow } from './tables';

type Owner = { ownerId: string; agencyId: string | null } | { ownerId: null; agencyId: string };
type NewFile = Owner & {
  name: string;
  mime: string;
  bytes: Uint8Array;
  /** Given by a caller that has it already. */
  sha256?: string;
  signed?: boolean;
};

/** In kilobytes. A new guest costs nothing and has a new allowance, so an address has one too. */
const GUEST_UPLOADS = { name: 'guest-uploads', max: 2 * 1024 * 1024, windowMs: HOUR };

/** A megabyte at a time, so that other requests get their turn. */
async function digest(bytes: Uint8Array) {
  const hash = createHash('sha256');
  for (let at = 0; at < bytes.length; at += MB) {
    if (at > 0) await nextTurn();
    hash.update(bytes.subarray(at, at + MB));
  }
  return hash.digest('hex');
}

async function describe(
  ctx: Context,
  { bytes, signed = false, ...file }: NewFile,
): Promise<FileRow> {
  return {
    ...file,
    fileKey: randomUUID(),
    sizeBytes: bytes.length,
    receivedBytes: bytes.length,
    sha256: file.sha256 ?? (await digest(bytes)),
    signed: Number(signed),
    flaw: null,
    createdAt: timestamp(ctx),
    looseSince: timestamp(ctx),
  };
}

// The row goes in before the bytes, so that a crash cannot leave bytes that no sweep knows of.
async function storeBytes(ctx: Context, row: FileRow, bytes: Uint8Array) {
  try {
    await ctx.store.put(row.fileKey, bytes);
    return row;
  } catch (error) {
    await discardFiles(ctx, [row]);
    throw error;
  }
}

/**
 * Stores a file that the server made. Call it outside a transaction, then hold the file in one:
 * until then it is loose, and is swept like an abandoned upload.
 */
export async function saveFile(ctx: Context, file: NewFile): Promise<FileRow> {
  const row = await describe(ctx, file);
  await ctx.db.insertInto('files').values(row).execute();
  return storeBytes(ctx, row, file.bytes);
}

/** What an agency has not yet been sent counts: files attached to nothing, and those of drafts. */
async function checkRoom(tx: Context, ownerId: string, sizeBytes: number) {
  await lock(tx, `uploads ${ownerId}`);
  const inDrafts = tx.db
    .selectFrom('file_holds')
    .select('fileKey')
    .where('personId', '=', ownerId)
    .where(isDraftHold);
  const sizes = tx.db.selectFrom('files').select('sizeBytes').where('ownerId', '=', ownerId);
  const unsent = sizes
    .where('looseSince', 'is not', null)
    .unionAll(sizes.where('fileKey', 'in', inDrafts));
  const { used } = await tx.db
    .selectFrom(unsent.as('unsent'))
    .select(({ fn }) => fn.sum<number | null>('sizeBytes').as('used'))
    .executeTakeFirstOrThrow();
  if ((used ?? 0) + sizeBytes <= LIMITS.looseUploadsMB * MB) return;
  const message = `Files not yet submitted may take ${LIMITS.looseUploadsMB} MB at most`;
  throw new ApiError(413, 'too_large', message);
}

/** Stores what someone sent, judged by its content and, if a photo, cleaned. */
export async function saveUpload(
  ctx: Context,
  owner: Owner,
  upload: Upload & { as?: PictureType },
  citizen?: { userId: string | null; address: string },
): Promise<FileRow> {
  const { mime, bytes } = await cleanPhoto(await judgeType(upload), upload.bytes, upload.as);
  const described = await describe(ctx, { ...owner, name: upload.name, mime, bytes });
  const row = {
    ...described,
    // A picture sent for conversion counts as what the phone would have made of it.
    receivedBytes: (upload.as ? bytes : upload.bytes).length,
    flaw: await findFlaw(mime, bytes),
  };
  await ctx.transaction(async (tx) => {
    if (citizen?.userId) await holdAccount(tx, citizen.userId);
    else if (citizen)
      await spend(tx, GUEST_UPLOADS, networkOf(citizen.address), Math.ceil(row.sizeBytes / 1024));
    if (row.ownerId) await checkRoom(tx, row.ownerId, row.sizeBytes);
    await tx.db.insertInto('files').values(row).execute();
  });
  return storeBytes(ctx, row, bytes);
}
