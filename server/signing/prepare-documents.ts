import type { StatusChange } from '@govproc/core/cases';
import type { StatusRequest } from '../cases';
import { getFile, readFileBytes } from '../files';
import type { Context } from '../platform';
import { signFile, unsignable } from './sign-file';
import { signingWorkers } from './workers';

async function checkSignable(ctx: Context, { row }: StatusRequest, fileKey: string) {
  if (!row.userId)
    throw unsignable({ message: 'This case has no account, and guests cannot sign.' });
  const pdf = await readFileBytes(ctx, fileKey);
  const inspected = await signingWorkers.run('inspectPdf', pdf);
  if (!inspected.ok) throw unsignable(inspected);
}

/** The key of the sealed copy, or of the file itself if it cannot take a seal or has ours. */
async function seal(ctx: Context, request: StatusRequest, fileKey: string): Promise<string> {
  const { mime, signed } = await getFile(ctx, fileKey);
  if (mime !== 'application/pdf' || signed) return fileKey;
  const copy = await signFile(ctx, request, fileKey, { kind: 'agency' });
  if (!copy.ok) return fileKey;
  await ctx.db.insertInto('verification_codes').values(copy.code).execute();
  return copy.file.fileKey;
}

/** Refuses a PDF that the citizen could not sign, and seals the documents that the agency issues. */
export async function prepareDocuments(
  ctx: Context,
  request: StatusRequest,
): Promise<StatusChange> {
  const { change } = request;
  if (change.signFileKey) await checkSignable(ctx, request, change.signFileKey);
  if (!change.resultFileKeys) return change;
  const resultFileKeys: string[] = [];
  for (const fileKey of change.resultFileKeys)
    resultFileKeys.push(await seal(ctx, request, fileKey));
  return { ...change, resultFileKeys };
}
