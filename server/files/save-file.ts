import { createHash, randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { PictureType } from '@govproc/core/cases';
import { MB } from '@govproc/core/limits';
import { timestamp, type Context } from '../platform';
import { checkAllowance, type Uploader } from './allowance';
import { discardFiles, trashBytes } from './discard-files';
import { fileMissing } from './find-files';
import { findFlaw } from './find-flaw';
import { cleanPhoto } from './images';
import { judgeType } from './judge-type';
import type { Upload } from './receive-upload';
import type { FileRow } from './tables';

type Owner = { ownerId: string; agencyId: string | null } | { ownerId: null; agencyId: string };
type NewFile = Owner & {
  name: string;
  mime: string;
  bytes: Uint8Array;
  /** Given by a caller that has it already. */
  sha256?: string;
  signed?: boolean;
};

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
  } catch (error) {
    await discardFiles(ctx, [row]);
    throw error;
  }
  // Its owner may have had their data erased meanwhile, which found no bytes yet.
  const kept = ctx.db.selectFrom('files').select('fileKey').where('fileKey', '=', row.fileKey);
  if (await kept.executeTakeFirst()) return row;
  await ctx.transaction((tx) => trashBytes(tx, [{ fileKey: row.fileKey }]));
  throw fileMissing();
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

/** Stores what someone sent, judged by its content and, if a photo, cleaned. */
export async function saveUpload(
  ctx: Context,
  owner: Owner,
  upload: Upload & { as?: PictureType },
  citizen?: Uploader,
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
    if (citizen) await checkAllowance(tx, citizen, row.sizeBytes);
    await tx.db.insertInto('files').values(row).execute();
  });
  return storeBytes(ctx, row, bytes);
}
