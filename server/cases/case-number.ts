import type { AgencyRow } from '../agencies';
import { DAY, type Context } from '../platform';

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
