import type { StatusRequest } from '../../cases';
import type { Context } from '../../platform';
import { unlessRefused, unsignable } from '../refusals';
import { whyEnded } from '../standing/why-ended';
import { fillFile, inspectFile } from '../stored-pdf';

/** Refuses a PDF that the citizen could not sign. Writes in the agency's values, and fixes the box. */
export async function prepareRequest(ctx: Context, request: StatusRequest): Promise<void> {
  const { agency, row, change } = request;
  const { signFileKey: sent, signField, signValues: values } = change;
  if (!sent) return;
  if (!row.userId)
    throw unsignable({ message: 'This case has no account, and guests cannot sign.' });
  const ended = await whyEnded(ctx, sent);
  if (ended) throw unsignable(ended);
  const signFileKey = values
    ? (await fillFile(ctx, agency, sent, { ownerId: null, values })).fileKey
    : sent;
  const { box } = unlessRefused(await inspectFile(ctx, agency, signFileKey, signField));
  request.change = { ...change, signFileKey, signField: box.signField };
}
