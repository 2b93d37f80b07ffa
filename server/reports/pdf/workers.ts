import { saveFile } from '../../files';
import { type Context, MINUTE } from '../../platform';
import { createWorkerPool } from '../../platform/workers';
import type tasks from './report.worker';

export const drawers = createWorkerPool<typeof tasks>({
  file: new URL('./report.worker', import.meta.url),
  timeLimitMs: 2 * MINUTE,
});

/** Stores a PDF for its owner alone, and returns its key. */
export async function savePdf(ctx: Context, ownerId: string, name: string, bytes: Uint8Array) {
  const file = { ownerId, agencyId: null, name: `${name}.pdf`, mime: 'application/pdf', bytes };
  return (await saveFile(ctx, file)).fileKey;
}
