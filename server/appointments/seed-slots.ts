import type { SlotInput } from '@govproc/core/appointments';
import type { Procedure } from '@govproc/core/catalog';
import { findProcedure } from '../catalog';
import type { DemoScene } from '../demo';
import { DAY, timestamp, type Context } from '../platform';
import { listSlots } from './find-slots';
import { publishSlots } from './publish-slots';

const DAYS_AHEAD = 35;
const TIMES = ['09:00', '10:30', '12:00', '14:30'];

function weekdaySlots(ctx: Context, { id, offices }: Procedure, agencyName: string): SlotInput[] {
  return Array.from({ length: DAYS_AHEAD }, (_, day) =>
    timestamp(ctx, (day + 1) * DAY).slice(0, 10),
  )
    .filter((date) => ![0, 6].includes(new Date(date).getUTCDay()))
    .flatMap((date) =>
      TIMES.map((time, turn) => ({
        procedureId: id,
        startsAt: `${date}T${time}`,
        office: offices?.[turn % offices.length]?.name ?? agencyName,
        capacity: turn + 1,
      })),
    );
}

/** Gives five weeks of slots to each demo procedure that needs a visit and has none left. */
export async function seedSlots(ctx: Context, { agencies }: DemoScene): Promise<void> {
  const { demoAgencies } = await import('../demo');
  for (const agency of agencies) {
    const procedures = demoAgencies.find(({ id }) => id === agency.id)?.procedures ?? [];
    for (const { id } of procedures.filter(({ needsAppointment }) => needsAppointment)) {
      const procedure = await findProcedure(ctx, agency, id);
      const { items } = await listSlots(ctx, agency, 'all', { procedureId: id, limit: 1 });
      if (procedure && items.length === 0)
        await publishSlots(ctx, agency, weekdaySlots(ctx, procedure, agency.name));
    }
  }
}
