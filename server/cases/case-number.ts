import { sql } from 'kysely';
import type { AgencyRow } from '../agencies';
import { DAY, type Context } from '../platform';
import { batched } from '../platform/db/batch';
import { prepared } from '../platform/db/prepared';

const yearFormats = new Map<string, Intl.DateTimeFormat>();

function yearIn(timeZone: string, time: Date) {
  // Except around New Year it is the same everywhere, and asking the zone is slow.
  const yearAfter = (ms: number) => new Date(time.getTime() + ms).getUTCFullYear();
  if (yearAfter(-DAY) === yearAfter(DAY)) return yearAfter(0);
  const format =
    yearFormats.get(timeZone) ?? new Intl.DateTimeFormat('en', { timeZone, year: 'numeric' });
  yearFormats.set(timeZone, format);
  return Number(format.format(time));
}

const advance = prepared(({ db, dialect }, { series, by }: { series: string; by: number }) =>
  db
    .insertInto('case_numbers')
    .values({ series, last: by })
    .onConflict((conflict) =>
      conflict
        .column('series')
        .doUpdateSet((eb) => ({ last: eb('case_numbers.last', '+', eb.ref('excluded.last')) })),
    )
    .returning('last')
    // PostgreSQL syncs its log in order, so the case's own commit makes its number durable too.
    .$if(dialect === 'postgres', (query) =>
      query.returning(sql`set_config('synchronous_commit', 'off', true)`.as('unsynced')),
    ),
);

// Outside the case's transaction, or an agency's submissions would queue on its counter's row.
const draw = batched<string, number>(async (database, wanted) => {
  const counts = new Map<string, number>();
  for (const series of wanted) counts.set(series, (counts.get(series) ?? 0) + 1);
  const given = new Map<string, number>();
  await Promise.all(
    Array.from(counts, async ([series, by]) => {
      for (const { last } of await advance(database, { series, by })) given.set(series, last - by);
    }),
  );
  return (series) => {
    const next = (given.get(series) ?? 0) + 1;
    given.set(series, next);
    return next;
  };
});

/** The agency's next number in its own calendar year, such as `2027-000042`. */
export async function nextCaseNumber(ctx: Context, { id, timeZone }: AgencyRow): Promise<string> {
  const year = yearIn(timeZone, ctx.now());
  return `${year}-${String(await draw(ctx, `${id} ${year}`)).padStart(6, '0')}`;
}
