import type { Import } from '@govproc/core/imports';
import { type Context, notFound } from '../platform';

/** An import is undone soon or never. */
const LISTED = 20;

export const importedBy = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('imported_studies')
    .innerJoin('studies', 'studies.id', 'imported_studies.studyId')
    .where('userId', '=', userId);

const summaries = (ctx: Context, userId: string) =>
  importedBy(ctx, userId)
    .groupBy('importId')
    .select(({ fn }) => [
      'importId as id',
      fn.min('createdAt').as('createdAt'),
      fn.countAll<number>().as('studyCount'),
      fn.sum<number>('resultCount').as('resultCount'),
      fn.min('date').as('firstDate'),
      fn.max('date').as('lastDate'),
    ]);

/** Newest first. */
export const latestImports = (ctx: Context, userId: string): Promise<Import[]> =>
  summaries(ctx, userId)
    .orderBy(({ fn }) => fn.min('position'), 'desc')
    .limit(LISTED)
    .execute();

export const ownImport = (ctx: Context, userId: string, id: string): Promise<Import> =>
  summaries(ctx, userId)
    .where('importId', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Import'));
