import { caseSchema, type CaseStatus } from '@govproc/core/cases';
import { z } from 'zod';
import { pageOf, readCursor, type Context, type pageQuery } from '../platform';
import { presentCase } from './present-case';

interface Filter {
  agencyId: string;
  personId?: string;
  status?: CaseStatus;
  number?: string;
}

const COLUMNS = caseSchema.keyof().options;
const positionSchema = z.tuple([z.string(), z.string()]);

/** One page of submitted cases, the latest update first. */
export async function listCases(
  ctx: Context,
  filter: Filter,
  { cursor, limit }: z.output<typeof pageQuery>,
) {
  let query = ctx.db
    .selectFrom('cases')
    .select(COLUMNS)
    .where(({ and }) => and(filter))
    .where('status', '!=', 'draft')
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  const after = readCursor(cursor, positionSchema);
  if (after)
    query = query.where((eb) => eb(eb.refTuple('updatedAt', 'id'), '<', eb.tuple(...after)));
  const rows = await query.execute();
  return pageOf(rows.map(presentCase), limit, (last) => [last.updatedAt, last.id]);
}
