import { hasEnded } from '@govproc/core/signing';
import { readFileBytes } from '../../files';
import type { Context } from '../../platform';
import { verifyFile } from './verify-file';

/**
 * Why a new signature or seal on a PDF would not hold, or not until `lastDay`: a file keeps the
 * worst standing of those that it already has.
 */
export async function whyEnded(ctx: Context, fileKey: string, lastDay?: string) {
  const pdf = await readFileBytes(ctx, fileKey);
  if (!pdf.includes('/ByteRange')) return undefined;
  const { record } = await verifyFile(ctx, pdf);
  if (!record) return undefined;
  const { code, standing, validUntil } = record;
  const endsSooner = lastDay && validUntil && validUntil < lastDay;
  if (!hasEnded(standing) && !endsSooner) return undefined;
  const state = hasEnded(standing) ? `is ${standing}` : `ends on ${validUntil}`;
  const message = `It is the document ${code}, which ${state}. Start from an unsigned PDF.`;
  return { ok: false, message } as const;
}
