import type { Extraction } from '@govproc/core/extraction';
import { type Context, notFound } from '../platform';
import { fileKeysOf } from './tables';

export async function ownExtraction(ctx: Context, userId: string, id: string): Promise<Extraction> {
  const row = await ctx.db
    .selectFrom('extractions')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('Extraction'));
  const { status, pagesRead, pageCount, failure } = row;
  const earlier = ctx.db
    .selectFrom('extractions')
    .select('id')
    .where('status', '=', 'queued')
    .where('queuedAt', '<', row.queuedAt);
  return {
    id,
    status,
    pagesRead,
    pageCount,
    failure,
    fileKeys: fileKeysOf(row),
    ahead: status === 'queued' ? (await earlier.execute()).length : 0,
    report: row.report === null ? null : JSON.parse(row.report),
  };
}
