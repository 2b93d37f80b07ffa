import type { Slot, SlotInput } from '@govproc/core/appointments';
import { DAY } from '../../platform';
import { PERMIT, type TestAgency } from '../../testing';

/** Publishes one slot: by default, a single seat for `PERMIT` three days from now. */
export async function publishSlot(
  agency: TestAgency,
  given: Partial<SlotInput> = {},
): Promise<Slot> {
  const startsAt = new Date(Date.now() + 3 * DAY).toISOString();
  const slot = { procedureId: PERMIT.id, startsAt, office: 'Town hall', capacity: 1, ...given };
  return (await agency.post('/office/slots', { items: [slot] })).items[0];
}
