import { randomUUID } from 'node:crypto';
import type { Slot, SlotInput } from '@govproc/core/appointments';
import type { AgencyRow } from '../agencies';
import { findProcedure } from '../catalog';
import { ApiError, inBatches, type Context, type Tables } from '../platform';
import { invalidFields } from '../platform/errors';

type SlotRow = Tables['slots'];

const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;
const SLOTS_AT_ONCE = 250;
const MOST_PROBLEMS = 20;

/** Reads times as instants. One that the zone's clocks skip or pass twice gives undefined. */
async function clockOf(timeZone: string) {
  const { Temporal } = await import('temporal-polyfill');
  return (time: string): string | undefined => {
    if (HAS_OFFSET.test(time)) return new Date(time).toISOString();
    try {
      const zoned = Temporal.PlainDateTime.from(time).toZonedDateTime(timeZone, {
        disambiguation: 'reject',
      });
      return new Date(zoned.epochMilliseconds).toISOString();
    } catch {
      return undefined;
    }
  };
}

async function checkSlots(ctx: Context, agency: AgencyRow, items: SlotInput[]) {
  const instantOf = await clockOf(agency.timeZone);
  const rows = new Map<string, SlotRow>();
  const problems: [string, string][] = [];

  async function check(index: number, { id = randomUUID(), ...given }: SlotInput) {
    const item = { ...given, address: given.address || null };
    const refuse = (field: string, why: string) => problems.push([`items.${index}.${field}`, why]);
    const startsAt = instantOf(item.startsAt);
    if (!(await findProcedure(ctx, agency, item.procedureId))) {
      refuse('procedureId', `The catalog has no procedure ${item.procedureId}`);
    } else if (!startsAt) {
      refuse(
        'startsAt',
        `The clocks change at ${item.startsAt} in ${agency.timeZone}: add the offset`,
      );
    } else if (rows.has(id)) {
      refuse('id', 'This slot is listed twice');
    } else {
      rows.set(id, { id, ...item, agencyId: agency.id, startsAt, booked: 0, cancelledAt: null });
    }
  }

  for await (const batch of inBatches([...items.entries()], SLOTS_AT_ONCE)) {
    for (const entry of batch) if (problems.length < MOST_PROBLEMS) await check(...entry);
  }
  if (problems.length > 0) throw invalidFields(problems);
  return [...rows.values()];
}

/** Returns the slots it saves. People have planned around one, so its time and office stay. */
function statementToSave({ db }: Context, rows: SlotRow[]) {
  return db
    .insertInto('slots')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['agencyId', 'id'])
        .doUpdateSet(({ ref, fn }) => ({
          capacity: ref('excluded.capacity'),
          address: fn.coalesce('excluded.address', 'slots.address'),
          cancelledAt: null,
        }))
        .whereRef('slots.procedureId', '=', 'excluded.procedureId')
        .whereRef('slots.startsAt', '=', 'excluded.startsAt')
        .whereRef('slots.office', '=', 'excluded.office')
        .whereRef('slots.booked', '<=', 'excluded.capacity'),
    )
    .returning(['id', 'booked'])
    .compile();
}

/** Publishes all of the slots or none, and returns them in the order given. */
export async function publishSlots(
  ctx: Context,
  agency: AgencyRow,
  items: SlotInput[],
): Promise<Slot[]> {
  const rows = await checkSlots(ctx, agency, items);
  // Built beforehand, since on SQLite every other request waits for the transaction.
  const statements: ReturnType<typeof statementToSave>[] = [];
  for await (const batch of inBatches(rows, SLOTS_AT_ONCE)) {
    statements.push(statementToSave(ctx, batch));
  }
  return ctx.transaction(async ({ db }) => {
    const seatsTaken = new Map<string, number>();
    for (const statement of statements) {
      for (const { id, booked } of (await db.executeQuery(statement)).rows) {
        seatsTaken.set(id, booked);
      }
    }
    return rows.map((row) => {
      const booked = seatsTaken.get(row.id);
      if (booked !== undefined) return { timeZone: agency.timeZone, ...row, booked };
      throw new ApiError(
        409,
        'slot_conflict',
        `Slot ${row.id} exists. Only its address and its capacity can change, and not to fewer seats than are booked.`,
      );
    });
  });
}
