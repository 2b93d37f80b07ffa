import type { CaseStatus } from '@govproc/core/cases';
import { z } from 'zod';
import { pageOf, readCursor, type Context, type pageQuery } from '../platform';
import { presentCase, SHOWN } from './present-case';
import type { CaseRow } from './tables';

interface Filter {
  agencyId: string;
  personId?: string;
  status?: CaseStatus;
  number?: string;
  procedureId?: string;
}

const positionSchema = z.tuple([z.string(), z.string()]);
export const positionOf = ({ updatedAt, id }: Pick<CaseRow, 'updatedAt' | 'id'>) => [updatedAt, id];

/** Submitted cases after a cursor, the latest update first. */
export function casesWhere(ctx: Context, filter: Filter, cursor?: string) {
  const query = ctx.db
    .selectFrom('cases')
    .where(({ and }) => and(filter))
    .where('status', '!=', 'draft')
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc');
  const after = readCursor(cursor, positionSchema);
  if (!after) return query;
  return query.where((eb) => eb(eb.refTuple('updatedAt', 'id'), '<', eb.tuple(...after)));
}

export async function listCases(
  ctx: Context,
  filter: Filter,
  { cursor, limit }: z.output<typeof pageQuery>,
) {
  const rows = await casesWhere(ctx, filter, cursor)
    .select(SHOWN)
    .limit(limit + 1)
    .execute();
  return pageOf(rows.map(presentCase), limit, positionOf);
}
