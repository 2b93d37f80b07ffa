import { sql } from 'kysely';
import type { AgencyRow } from '../agencies';
import type { Context } from '../platform';
import type { Dialect } from '../platform/db';
import { batched } from '../platform/db/batch';

const yearFormats = new Map<string, Intl.DateTimeFormat>();

function yearIn(timeZone: string, time: Date) {
  const format =
    yearFormats.get(timeZone) ?? new Intl.DateTimeFormat('en', { timeZone, year: 'numeric' });
  yearFormats.set(timeZone, format);
  return format.format(time);
}

// Outside the case's transaction, or an agency's submissions would queue on its counter's row.
const drawing = (dialect: Dialect) =>
  batched<string, number>(async (db, wanted) => {
    const counts = new Map<string, number>();
    // Sorted, so that two processes lock the counters in the same order.
    for (const series of wanted.toSorted()) counts.set(series, (counts.get(series) ?? 0) + 1);
    const counters = await db
      .insertInto('case_numbers')
      .values([...counts].map(([series, last]) => ({ series, last })))
      .onConflict((conflict) =>
        conflict
          .column('series')
          .doUpdateSet((eb) => ({ last: eb('case_numbers.last', '+', eb.ref('excluded.last')) })),
      )
      .returning(['series', 'last'])
      // PostgreSQL syncs its log in order, so the case's own commit makes its number durable too.
      .$if(dialect === 'postgres', (query) =>
        query.returning(sql`set_config('synchronous_commit', 'off', true)`.as('unsynced')),
      )
      .execute();
    const given = new Map(
      counters.map(({ series, last }) => [series, last - (counts.get(series) ?? 0)]),
    );
    return (series) => {
      const next = (given.get(series) ?? 0) + 1;
      given.set(series, next);
      return next;
    };
  });

const draw = { sqlite: drawing('sqlite'), postgres: drawing('postgres') };

/** The agency's next number in its own calendar year, such as `2027-000042`. */
export async function nextCaseNumber(ctx: Context, { id, timeZone }: AgencyRow): Promise<string> {
  const year = yearIn(timeZone, ctx.now());
  return `${year}-${String(await draw[ctx.dialect](ctx.db, `${id} ${year}`)).padStart(6, '0')}`;
}
