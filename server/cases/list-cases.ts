import { caseSchema, type CaseStatus } from '@govproc/core/cases';
import { sql } from 'kysely';
import { z } from 'zod';
import { pageOf, readCursor, type Context, type pageQuery } from '../platform';
import type { Database } from '../platform/db';
import { prepared } from '../platform/db/prepared';
import { presentCase } from './present-case';

interface Filter {
  agencyId: string;
  personId?: string;
  status?: CaseStatus;
  number?: string;
}

interface Page extends Filter {
  /** With `id`, the last case of the page before. */
  updatedAt?: string;
  id?: string;
  rows: number;
}

const COLUMNS = caseSchema.keyof().options;
const positionSchema = z.tuple([z.string(), z.string()]);

function selectPage({ db }: Database, { updatedAt, id, rows, ...filter }: Page) {
  const query = db
    .selectFrom('cases')
    .select(COLUMNS)
    .where(({ and }) => and(filter))
    // As a parameter it might exclude every row, and PostgreSQL would not keep its plan.
    .where('status', '!=', sql.lit<CaseStatus>('draft'))
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rows);
  if (updatedAt === undefined || id === undefined) return query;
  return query.where((eb) => eb(eb.refTuple('updatedAt', 'id'), '<', eb.tuple(updatedAt, id)));
}

// An agency's list is planned anew each time, since the best index depends on the status.
const pageOfPerson = prepared(selectPage);

/** One page of submitted cases, the latest update first. */
export async function listCases(
  ctx: Context,
  filter: Filter,
  { cursor, limit }: z.output<typeof pageQuery>,
) {
  const [updatedAt, id] = readCursor(cursor, positionSchema) ?? [];
  const page = { updatedAt, id, rows: limit + 1, ...filter };
  const rows = await (filter.personId ? pageOfPerson(ctx, page) : selectPage(ctx, page).execute());
  return pageOf(rows.map(presentCase), limit, (last) => [last.updatedAt, last.id]);
}
