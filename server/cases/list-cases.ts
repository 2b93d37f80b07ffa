import { caseSchema, type CaseStatus } from '@govproc/core/cases';
import { z } from 'zod';
import { pageOf, readCursor, type Context } from '../platform';
import { presentCase } from './present-case';

interface CaseSearch {
  agencyId: string;
  personId?: string;
  status?: CaseStatus;
  number?: string;
  cursor?: string;
  limit: number;
}

const COLUMNS = caseSchema.keyof().options;
const positionSchema = z.tuple([z.string(), z.string()]);

/** One page of submitted cases, the latest update first. */
export async function listCases(ctx: Context, { cursor, limit, ...filter }: CaseSearch) {
  const after = readCursor(cursor, positionSchema);
  let query = ctx.db
    .selectFrom('cases')
    .select(COLUMNS)
    .where(({ and }) => and(filter))
    .where('status', '!=', 'draft')
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (after)
    query = query.where((eb) => eb(eb.refTuple('updatedAt', 'id'), '<', eb.tuple(...after)));
  const cases = (await query.execute()).map(presentCase);
  return pageOf(cases, limit, ({ updatedAt, id }) => [updatedAt, id]);
}
