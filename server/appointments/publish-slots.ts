import { randomUUID } from 'node:crypto';
import type { Slot, SlotInput } from '@govproc/core/appointments';
import type { AgencyRow } from '../agencies';
import { findProcedure } from '../catalog';
import { ApiError, type Context, type Tables } from '../platform';
import { invalidFields } from '../platform/errors';

type SlotRow = Tables['slots'];

const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;
const ROWS_A_STATEMENT = 1000;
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
  for (const [index, { id = randomUUID(), ...item }] of items.entries()) {
    if (problems.length === MOST_PROBLEMS) break;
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
      rows.set(id, { ...item, id, agencyId: agency.id, startsAt, booked: 0, cancelledAt: null });
    }
  }
  if (problems.length > 0) throw invalidFields(problems);
  return [...rows.values()];
}

/** Returns the rows it saved. People have planned around a slot, so only its capacity may change. */
function saveSlots(tx: Context, rows: SlotRow[]) {
  return tx.db
    .insertInto('slots')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['agencyId', 'id'])
        .doUpdateSet(({ ref }) => ({ capacity: ref('excluded.capacity'), cancelledAt: null }))
        .whereRef('slots.procedureId', '=', 'excluded.procedureId')
        .whereRef('slots.startsAt', '=', 'excluded.startsAt')
        .whereRef('slots.office', '=', 'excluded.office')
        .whereRef('slots.booked', '<=', 'excluded.capacity'),
    )
    .returningAll()
    .execute();
}

/** Publishes all of the slots or none, and returns them in the order given. */
export async function publishSlots(
  ctx: Context,
  agency: AgencyRow,
  items: SlotInput[],
): Promise<Slot[]> {
  const rows = await checkSlots(ctx, agency, items);
  return ctx.transaction(async (tx) => {
    const saved = new Map<string, SlotRow>();
    for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
      const batch = await saveSlots(tx, rows.slice(start, start + ROWS_A_STATEMENT));
      for (const slot of batch) saved.set(slot.id, slot);
    }
    return rows.map(({ id }) => {
      const slot = saved.get(id);
      if (slot) return { ...slot, timeZone: agency.timeZone };
      throw new ApiError(
        409,
        'slot_conflict',
        `Slot ${id} exists. Only its capacity can change, and not to less than is booked.`,
      );
    });
  });
}
