import type { StatusRequest } from '../../cases';
import { getFile, type FileRow } from '../../files';
import { ApiError, invalid, type Context } from '../../platform';
import { signFile } from '../sign-file';
import { whyEnded } from './why-ended';

const isPdf = ({ mime }: FileRow) => mime === 'application/pdf';

/** What the agency asked of the seal. None of it may be lost by sending a file as it is. */
const wishesIn = ({ change: { sealField, resultValues, resultValidUntil } }: StatusRequest) => ({
  forOneFile: Boolean(sealField ?? resultValues),
  any: Boolean(sealField ?? resultValues ?? resultValidUntil),
});

/** The key of the file to issue: a sealed copy, or the file itself where that is right. */
async function seal(ctx: Context, request: StatusRequest, file: FileRow): Promise<string> {
  const { row, change } = request;
  const wishes = wishesIn(request);
  if (!isPdf(file)) return file.fileKey;
  const ended = await whyEnded(ctx, file.fileKey, change.resultValidUntil);
  const hasOurSeal = file.signed === 1 && file.ownerId === null;
  if (hasOurSeal && !ended && !wishes.any) return file.fileKey;

  const copy =
    ended ??
    (await signFile(ctx, request, file.fileKey, {
      signer: { kind: 'agency' },
      signField: change.sealField,
      values: change.resultValues,
    }));
  if (!copy.ok) {
    if (change.unsealed && !wishes.any) return file.fileKey;
    const advice = wishes.any ? '' : ' To issue it without a seal, set unsealed (--unsealed).';
    const message = `${file.name} cannot be sealed. ${copy.message}${advice}`;
    throw new ApiError(422, 'unsealable', message, {
      fields: { resultFileKeys: message },
    });
  }
  await ctx.db
    .insertInto('verification_codes')
    .values({
      ...copy.code,
      document: 'issued',
      state: 'current',
      procedureName: row.procedureName,
      validUntil: change.resultValidUntil,
    })
    .execute();
  return copy.file.fileKey;
}

/** Swaps each PDF that the agency issues for a sealed copy. */
export async function sealResults(ctx: Context, request: StatusRequest): Promise<void> {
  const files = await Promise.all(
    (request.change.resultFileKeys ?? []).map((fileKey) => getFile(ctx, fileKey)),
  );
  const wishes = wishesIn(request);
  const pdfs = files.filter(isPdf).length;
  if ((wishes.any && pdfs === 0) || (wishes.forOneFile && pdfs > 1)) {
    throw invalid('A last day needs a PDF to seal; sealField and resultValues need exactly one', {
      resultFileKeys: `These hold ${pdfs} PDFs`,
    });
  }
  const resultFileKeys: string[] = [];
  for (const file of files) resultFileKeys.push(await seal(ctx, request, file));
  request.change = { ...request.change, resultFileKeys };
}
