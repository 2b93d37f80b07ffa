import type { Caller } from '../access';
import { ApiError, notFound, type Context } from '../platform';
import type { FileRow } from './tables';

type Person = Pick<Caller, 'personId'>;

/** A file's record, with no check of who asks. */
export function getFile(ctx: Context, fileKey: string): Promise<FileRow> {
  return ctx.db
    .selectFrom('files')
    .selectAll()
    .where('fileKey', '=', fileKey)
    .executeTakeFirstOrThrow(() => notFound('File'));
}

/** A file's bytes, with no check of who asks: take the key from a record, never from a request. */
export function readFileBytes(ctx: Context, fileKey: string): Promise<Buffer> {
  return ctx.store.read(fileKey);
}

const holdsOn = (ctx: Context, fileKey: string) =>
  ctx.db.selectFrom('file_holds').selectAll().where('fileKey', '=', fileKey);

/** A file that a citizen may read under an agency: their own upload, or one held for them. */
export async function fileForCitizen(
  ctx: Context,
  { personId }: Person,
  agencyId: string | null,
  fileKey: string,
) {
  const file = await getFile(ctx, fileKey);
  const grants =
    file.looseSince && file.ownerId === personId
      ? [file]
      : await holdsOn(ctx, fileKey).where('personId', '=', personId).execute();
  if (grants.some((grant) => grant.agencyId === null || grant.agencyId === agencyId)) return file;
  throw notFound('File');
}

/** A file that a back-office may read: its own upload, or one shared with it. */
export async function fileForAgency(ctx: Context, agencyId: string, fileKey: string) {
  const file = await getFile(ctx, fileKey);
  if (file.ownerId === null && file.agencyId === agencyId) return file;
  await holdsOn(ctx, fileKey)
    .where('agencyId', '=', agencyId)
    .where('shared', '=', 1)
    .limit(1)
    .executeTakeFirstOrThrow(() => notFound('File'));
  return file;
}

export const fileMissing = (fields?: Record<string, string>) =>
  new ApiError(422, 'file_missing', 'A file is not on the server. Upload it again.', { fields });

/** Those of the files that one owner uploaded, by key. Given an agency, only under that one. */
export async function findUploads(
  ctx: Context,
  ownerId: string | null,
  fileKeys: string[],
  agencyId?: string,
) {
  const query = ctx.db.selectFrom('files').selectAll();
  const files = fileKeys.length > 0 ? await query.where('fileKey', 'in', fileKeys).execute() : [];
  const usable = files.filter(
    (file) => file.ownerId === ownerId && (!agencyId || (file.agencyId ?? agencyId) === agencyId),
  );
  return new Map(usable.map((file) => [file.fileKey, file]));
}

/** Those of the files that a citizen uploaded, or that the agency already keeps for them, by key. */
export async function findAttachable(
  ctx: Context,
  { personId }: Person,
  fileKeys: string[],
  agencyId: string,
) {
  const found = await findUploads(ctx, personId, fileKeys, agencyId);
  const others = fileKeys.filter((fileKey) => !found.has(fileKey));
  if (others.length === 0) return found;
  const kept = await ctx.db
    .selectFrom('files')
    .innerJoin('file_holds as holds', 'holds.fileKey', 'files.fileKey')
    .selectAll('files')
    .where('files.fileKey', 'in', others)
    .where((eb) => eb.and({ 'holds.personId': personId, 'holds.agencyId': agencyId }))
    .execute();
  for (const file of kept) found.set(file.fileKey, file);
  return found;
}

function inOrder(found: Map<string, FileRow>, fileKeys: string[]) {
  return fileKeys.map((fileKey) => {
    const file = found.get(fileKey);
    if (!file) throw fileMissing();
    return file;
  });
}

/** The files that a request names, in order, if all are the citizen's own uploads. */
export async function ownFiles(
  ctx: Context,
  { personId }: Person,
  fileKeys: string[],
  agencyId?: string,
) {
  return inOrder(await findUploads(ctx, personId, fileKeys, agencyId), fileKeys);
}

/** The files that a request names, in order, if all are the agency's own uploads. */
export async function agencyFiles(ctx: Context, agencyId: string, fileKeys: string[]) {
  return inOrder(await findUploads(ctx, null, fileKeys, agencyId), fileKeys);
}
