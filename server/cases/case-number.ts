import type { AgencyRow } from '../agencies';
import type { Context } from '../platform';

/** The agency's next number in its own calendar year, such as `2027-000042`. */
export async function nextCaseNumber(ctx: Context, { id, timeZone }: AgencyRow): Promise<string> {
  const year = new Intl.DateTimeFormat('en', { timeZone, year: 'numeric' }).format(ctx.now());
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
