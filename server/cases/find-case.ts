import type { Caller } from '../access';
import type { AgencyRow } from '../agencies';
import { lockingRows, notFound, type Context } from '../platform';
import type { CaseRow } from './tables';

type AgencyRef = Pick<AgencyRow, 'id'>;
type Person = Pick<Caller, 'personId'>;

/** A case by its id, with no check of who asks. */
export const findCase = (ctx: Context, id: string): Promise<CaseRow | undefined> =>
  ctx.db.selectFrom('cases').selectAll().where('id', '=', id).executeTakeFirst();

export function asOwnCase(row: CaseRow | undefined, agency: AgencyRef, caller: Person): CaseRow {
  if (row?.agencyId !== agency.id || row.personId !== caller.personId) throw notFound('Case');
  return row;
}

/** A citizen's case or draft at one agency. Anyone else's is a 404. */
export async function ownCase(ctx: Context, agency: AgencyRef, caller: Person, id: string) {
  return asOwnCase(await findCase(ctx, id), agency, caller);
}

/** A case that was submitted to the agency. A draft, or another agency's case, is a 404. */
export async function agencyCase(ctx: Context, agency: AgencyRef, id: string): Promise<CaseRow> {
  const row = await findCase(ctx, id);
  if (row?.agencyId !== agency.id || row.status === 'draft') throw notFound('Case');
  return row;
}

/** The case as it is now, kept from other writers until the transaction ends. */
export function lockCase(tx: Context, id: string): Promise<CaseRow> {
  return tx.db
    .selectFrom('cases')
    .selectAll()
    .where('id', '=', id)
    .$call(lockingRows(tx))
    .executeTakeFirstOrThrow(() => notFound('Case'));
}
