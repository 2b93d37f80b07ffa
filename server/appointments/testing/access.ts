import { deepEqual } from 'node:assert/strict';
import { PERMIT, type AccessScene, type AccessTable } from '../../testing';
import { publishSlot } from './slots';

async function book({ agency, owner, filed }: AccessScene) {
  const slot = await publishSlot(agency, { capacity: 2 });
  const booking = await owner.post('/appointments', { caseId: filed.id, slotId: slot.id });
  const unharmed = async () => deepEqual((await owner.get('/appointments')).items, [booking]);
  return { slot, booking, unharmed };
}

const listed = async (scene: AccessScene) => ({ reveals: [(await book(scene)).slot.id] });

export const access: AccessTable = {
  // Every citizen of the agency sees its slots, but not who booked them.
  async 'GET /slots'(scene) {
    await book(scene);
    return { path: `/slots?procedureId=${PERMIT.id}`, reveals: [] };
  },
  'POST /appointments': async ({ agency, filed }) => ({
    body: { caseId: filed.id, slotId: (await publishSlot(agency)).id },
  }),
  'GET /appointments': listed,
  'GET /cases/:id/appointments': ({ filed }) => ({ path: `/cases/${filed.id}/appointments` }),
  async 'DELETE /appointments/:id'(scene) {
    const { booking, unharmed } = await book(scene);
    return { path: `/appointments/${booking.id}`, unharmed };
  },
  async 'POST /office/slots'({ agency }) {
    const slot = await publishSlot(agency);
    return {
      body: { items: [{ ...slot, capacity: 9 }] },
      reveals: [agency.id],
      unharmed: async () => deepEqual((await agency.get('/office/slots')).items, [slot]),
    };
  },
  'GET /office/slots': listed,
  async 'DELETE /office/slots/:id'(scene) {
    const { slot, unharmed } = await book(scene);
    return { path: `/office/slots/${slot.id}`, unharmed };
  },
  'GET /office/appointments': listed,
  async 'POST /office/appointments/:id/attendance'(scene) {
    const { booking, unharmed } = await book(scene);
    return {
      path: `/office/appointments/${booking.id}/attendance`,
      body: { attended: true },
      unharmed,
    };
  },
};
