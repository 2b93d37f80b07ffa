import type { AgencyRow } from '../agencies';
import { DAY, type Context } from '../platform';
import { lockCase } from './find-case';
import type { CaseRow } from './tables';

function yearIn(timeZone: string, time: Date) {
  // Except around New Year it is the same everywhere, and asking the zone is slow.
  const yearAfter = (ms: number) => new Date(time.getTime() + ms).getUTCFullYear();
  if (yearAfter(-DAY) === yearAfter(DAY)) return yearAfter(0);
  return Number(time.toLocaleDateString('en', { timeZone, year: 'numeric' }));
}

/** The agency's next number in its own calendar year, such as `2027-000042`. */
export async function nextCaseNumber(ctx: Context, { id, timeZone }: AgencyRow): Promise<string> {
  const year = yearIn(timeZone, ctx.now());
  const { last } = await ctx.db
    .insertInto('case_numbers')
    .values({ series: `${id} ${year}`, last: 1 })
    .onConflict((conflict) =>
      conflict.column('series').doUpdateSet((eb) => ({ last: eb('case_numbers.last', '+', 1) })),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return `${year}-${String(last).padStart(6, '0')}`;
}

/** What a draft has in place of a number. Most are never submitted, and would leave gaps. */
export const draftNumber = (caseId: string) => `draft-${caseId.replaceAll('-', '')}`;

/** The case with its number. A draft gets one as it is submitted, or written out for signing. */
export function numberCase(ctx: Context, agency: AgencyRow, row: CaseRow): Promise<CaseRow> {
  return ctx.transaction(async (tx) => {
    let { number } = await lockCase(tx, row.id);
    if (number === draftNumber(row.id)) {
      number = await nextCaseNumber(tx, agency);
      await tx.db.updateTable('cases').set({ number }).where('id', '=', row.id).execute();
    }
    return { ...row, number };
  });
}
