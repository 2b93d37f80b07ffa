import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../platform';
import {
  PERMIT,
  startTestServer,
  type TestAgency,
  type TestCitizen,
  type TestServer,
} from '../testing';
import { publishSlot } from './testing/slots';

let server: TestServer;
let agency: TestAgency;
let citizen: TestCitizen;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set(new Date());
  await server.ctx.db.deleteFrom('rate_limits').execute();
  agency = await server.agency({ procedures: [PERMIT, { ...PERMIT, id: 'other' }] });
  citizen = await server.citizen(agency);
});
afterAll(() => server.stop());

const inTime = (ms: number) => new Date(Date.now() + ms).toISOString();
const offered = async () =>
  (await citizen.get('/slots?procedureId=permit')).items.map(({ id }) => id);
const seatsTaken = async () =>
  (await agency.get('/office/slots')).items.map(({ booked }) => booked);
const booking = (caseId: string, slot: { id: string }) =>
  citizen.outcome('POST', '/appointments', { caseId, slotId: slot.id });

async function book(slot: { id: string }, who = citizen) {
  return who.post('/appointments', { caseId: (await who.fileCase()).id, slotId: slot.id });
}

test('200 people booking 5 seats at once get exactly 5', { timeout: 180_000 }, async () => {
  const slot = await publishSlot(agency, { capacity: 5 });
  const people = [];
  while (people.length < 200) {
    // One address may make only 120 guests a minute.
    server.clock.advance(MINUTE);
    const guests = await Promise.all(Array.from({ length: 50 }, () => server.guest(agency)));
    people.push(
      ...(await Promise.all(
        guests.map(async (guest) => ({ guest, caseId: (await guest.fileCase()).id })),
      )),
    );
  }
  const replies = await Promise.all(
    people.map(({ guest, caseId }) =>
      guest.send('POST', '/appointments', { caseId, slotId: slot.id }),
    ),
  );

  const refused = replies.filter(({ status }) => status !== 200);
  expect(refused.map(({ status, body }) => `${status} ${body.error.message}`)).toEqual(
    Array(195).fill('409 Slot no longer available'),
  );
  expect((await agency.get('/office/appointments')).items).toHaveLength(5);
  expect([await seatsTaken(), await offered()]).toEqual([[5], []]);
});

test('a case holds one booking, and a retry returns it', async () => {
  const slots = [await publishSlot(agency), await publishSlot(agency), await publishSlot(agency)];
  const { id } = await citizen.fileCase();
  const outcomes = await Promise.all(slots.map((slot) => booking(id, slot)));
  expect(outcomes.sort()).toEqual(['200', '409 already_booked', '409 already_booked']);

  const [held] = (await citizen.get('/appointments')).items;
  expect(await citizen.post('/appointments', { caseId: id, slotId: held.slotId })).toEqual(held);
  expect((await seatsTaken()).sort()).toEqual([0, 0, 1]);
});

test('booking and cancelling close two hours ahead', async () => {
  const tooSoon = await publishSlot(agency, { startsAt: inTime(2 * HOUR) });
  const soon = await publishSlot(agency, { startsAt: inTime(2 * HOUR + 5 * MINUTE) });
  expect(await offered()).toEqual([soon.id]);
  expect(await booking((await citizen.fileCase()).id, tooSoon)).toBe('409 slot_unavailable');

  const first = await book(soon);
  expect(first.reminderAt).toBeNull();
  expect(await citizen.outcome('DELETE', `/appointments/${first.id}`)).toBe('200');
  const second = await book(soon);
  server.clock.advance(6 * MINUTE);
  expect(await citizen.outcome('DELETE', `/appointments/${second.id}`)).toBe(
    '409 too_late_to_cancel',
  );
});

test('a slot is only for a filed, live case of its own procedure and agency', async () => {
  const slot = await publishSlot(agency);
  const { id } = await citizen.fileCase();
  expect(await booking(id, await publishSlot(agency, { procedureId: 'other' }))).toBe(
    '422 invalid',
  );
  expect(await booking(id, await publishSlot(await server.agency()))).toBe('404 not_found');
  expect(await booking((await citizen.fileCase({ draft: true })).id, slot)).toBe(
    '409 status_conflict',
  );
  await citizen.post(`/cases/${id}/cancel`);
  expect(await booking(id, slot)).toBe('409 status_conflict');
});

test.each([
  ['citizen', ({ id }) => Promise.all([1, 2, 3].map(() => citizen.delete(`/appointments/${id}`)))],
  ['case_ended', ({ caseId }) => citizen.post(`/cases/${caseId}/cancel`)],
  [
    'case_ended',
    ({ caseId }) => agency.move(caseId, 'in_review').then(() => agency.move(caseId, 'rejected')),
  ],
])(
  'ending %#, for the reason %s, frees the seat and removes the reminder',
  async (cancelReason, end) => {
    const appointment = await book(await publishSlot(agency));
    await end(appointment);

    expect(await seatsTaken()).toEqual([0]);
    expect((await citizen.get('/appointments')).items).toEqual([]);
    expect((await citizen.get(`/cases/${appointment.caseId}/appointments`)).items).toMatchObject([
      { status: 'cancelled', cancelReason, reminderAt: null },
    ]);
    const events = (await agency.get('/office/events')).items.map(({ type }) => type);
    expect(events.filter((type) => type.startsWith('appointment'))).toEqual([
      'appointment.booked',
      'appointment.cancelled',
    ]);
  },
);

test('a visit that ends with its case is told to citizen and clerk', async () => {
  const { caseId, caseNumber } = await book(await publishSlot(agency));
  for (const to of ['in_review', 'approved']) await agency.move(caseId, to);
  expect((await agency.move(caseId, 'closed')).events.at(-1).kind).toBe('visit_cancelled');
  expect((await citizen.get('/notifications')).items).toContainEqual(
    expect.objectContaining({ kind: 'appointment_cancelled', readAt: null }),
  );
  expect((await server.sentMail(citizen.email)).map(({ subject }) => subject)).toContain(
    `The appointment for your case ${caseNumber} was cancelled`,
  );
});

test('a past visit leaves the case free to book, and only a past one can be missed', async () => {
  const { id, caseId } = await book(await publishSlot(agency));
  const later = await publishSlot(agency, { startsAt: inTime(9 * DAY) });
  const miss = () =>
    agency.outcome('POST', `/office/appointments/${id}/attendance`, { attended: false });
  expect(await miss()).toBe('409 appointment_not_due');
  server.clock.advance(4 * DAY);
  expect(await booking(caseId, later)).toBe('200');
  expect([await miss(), await miss()]).toEqual(['200', '200']);
  expect((await citizen.get('/notifications')).items.map(({ kind }) => kind)).toEqual([
    'appointment_missed',
    'status',
  ]);
  expect((await citizen.get(`/cases/${caseId}/appointments`)).items).toMatchObject([
    { status: 'booked' },
    { status: 'cancelled', cancelReason: 'missed' },
  ]);
});

test('a booking moves in one step: a full slot leaves it as it was, and two people can swap', async () => {
  const at = (days, capacity) =>
    publishSlot(agency, { startsAt: inTime(days * DAY), capacity, address: '1 Main St' });
  const [early, late, full] = [await at(3, 2), await at(4, 2), await at(5, 1)];
  const [first, second] = [await book(early), await book(late), await book(full)];
  const move = ({ id, caseId }, slot) =>
    citizen.outcome('POST', '/appointments', { caseId, slotId: slot.id, replaces: id });

  expect(await move(first, full)).toBe('409 slot_unavailable');
  expect((await citizen.get(`/cases/${first.caseId}/appointments`)).items).toEqual([first]);
  expect(await Promise.all([move(first, late), move(first, late), move(second, early)])).toEqual([
    '200',
    '200',
    '200',
  ]);
  expect(await move(first, early)).toBe('409 already_booked');
  expect(await seatsTaken()).toEqual([1, 1, 1]);
  expect((await citizen.get(`/cases/${first.caseId}/appointments`)).items).toMatchObject([
    { status: 'booked', slotId: late.id, address: '1 Main St' },
    { cancelReason: 'moved', reminderAt: null },
  ]);
});

test('cancelling a slot tells those who booked it, and they can book another', async () => {
  const slot = await publishSlot(agency, { capacity: 3 });
  const { caseId, caseNumber } = await book(slot);
  expect(await agency.delete(`/office/slots/${slot.id}`)).toEqual({ cancelledAppointments: 1 });
  expect(await agency.delete(`/office/slots/${slot.id}`)).toEqual({ cancelledAppointments: 0 });

  expect((await citizen.get('/notifications')).items.map(({ kind }) => kind)).toEqual([
    'appointment_cancelled',
    'status',
  ]);
  expect(await server.sentMail(citizen.email)).toMatchObject([
    { subject: `The appointment for your case ${caseNumber} was cancelled` },
  ]);
  expect(await offered()).toEqual([]);
  expect(await booking(caseId, slot)).toBe('409 slot_unavailable');
  expect(await booking(caseId, await publishSlot(agency))).toBe('200');
});

test('a slot cancelled amid bookings and cancellations keeps none of them', async () => {
  const slot = await publishSlot(agency, { capacity: 20 });
  const held = await Promise.all(Array.from({ length: 6 }, () => book(slot)));
  const waiting = await Promise.all(Array.from({ length: 6 }, () => citizen.fileCase()));
  const outcomes = await Promise.all(
    held.flatMap(({ id }, index) => [
      citizen.outcome('DELETE', `/appointments/${id}`),
      booking(waiting[index].id, slot),
      ...(index === 2 ? [agency.outcome('DELETE', `/office/slots/${slot.id}`)] : []),
    ]),
  );
  expect(outcomes.filter((outcome) => !['200', '409 slot_unavailable'].includes(outcome))).toEqual(
    [],
  );
  expect((await citizen.get('/appointments')).items).toEqual([]);
  expect((await publishSlot(agency, slot)).booked).toBe(0);
});

test('an attended appointment keeps its seat and cannot be cancelled', async () => {
  const { id } = await book(await publishSlot(agency));
  expect(
    (await agency.post(`/office/appointments/${id}/attendance`, { attended: true })).status,
  ).toBe('attended');
  expect(await citizen.outcome('DELETE', `/appointments/${id}`)).toBe('409 appointment_ended');
  expect(await seatsTaken()).toEqual([1]);
});

test('times on the agency’s clock and reminders hold across a daylight-saving change', async () => {
  server.clock.set('2021-03-10T12:00:00Z');
  const at = (startsAt: string) => publishSlot(agency, { startsAt });
  expect((await at('2021-03-13T09:00')).startsAt).toBe('2021-03-13T14:00:00.000Z');
  expect(await book(await at('2021-03-14T09:00'))).toMatchObject({
    startsAt: '2021-03-14T13:00:00.000Z',
    reminderAt: '2021-03-13T13:00:00.000Z',
    timeZone: 'America/New_York',
  });
  await expect(at('2021-03-14T02:30')).rejects.toThrow(/422.*clocks change/);
  await expect(at('2021-11-07T01:30')).rejects.toThrow(/422.*clocks change/);
  await expect(at('2021-02-30T09:00')).rejects.toThrow(/422/);
  expect((await at('2021-11-07T01:30-05:00')).startsAt).toBe('2021-11-07T06:30:00.000Z');
});

test('publishing is all or nothing, and an id makes it safe to repeat', async () => {
  const slot = await publishSlot(agency, { id: 'monday-9', capacity: 2 });
  await book(slot);
  await book(slot);
  const publishing = (change: object) =>
    agency.outcome('POST', '/office/slots', {
      items: [
        { ...slot, id: 'new' },
        { ...slot, ...change },
      ],
    });

  expect(await publishing({ capacity: 1 })).toBe('409 slot_conflict');
  expect(await publishing({ startsAt: inTime(9 * DAY) })).toBe('409 slot_conflict');
  expect(await publishing({ procedureId: 'unknown' })).toBe('422 invalid');
  expect(await publishing({ id: 'new' })).toBe('422 invalid');
  expect(await publishSlot(agency, { ...slot, capacity: 3 })).toMatchObject({
    capacity: 3,
    booked: 2,
  });
  expect(await seatsTaken()).toEqual([2]);
});

test('a long calendar is paged in order, with no slot missing or repeated', async () => {
  const start = Date.now() + DAY;
  const items = Array.from({ length: 1200 }, (_, index) => ({
    id: String(index).padStart(4, '0'),
    procedureId: 'permit',
    startsAt: new Date(start + Math.floor(index / 7) * HOUR).toISOString(),
    office: `Desk ${index % 7}`,
    capacity: 1,
  }));
  await agency.post('/office/slots', { items });
  const first = await citizen.get('/slots?procedureId=permit&limit=1000');
  const rest = await citizen.get(`/slots?procedureId=permit&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(items.map(({ id }) => id));
});

test('appointments are paged by start and then by booking, under every filter', async () => {
  const [early, late] = [inTime(2 * DAY), inTime(3 * DAY)];
  const slots = await Promise.all(
    [late, early, early].map((startsAt) => publishSlot(agency, { startsAt, capacity: 3 })),
  );
  const booked = [];
  for (const slot of [0, 1, 2, 1, 0, 2, 1]) booked.push(await book(slots[slot]));
  await citizen.delete(`/appointments/${booked[3].id}`);
  async function paged(filter: string, cursor = '') {
    const page = await agency.get(`/office/appointments?limit=2&cursor=${cursor}&${filter}`);
    const places = page.items.map((item) => booked.findIndex(({ id }) => id === item.id));
    return page.nextCursor ? [...places, ...(await paged(filter, page.nextCursor))] : places;
  }

  expect(await paged('')).toEqual([1, 2, 3, 5, 6, 0, 4]);
  expect(await paged('status=booked')).toEqual([1, 2, 5, 6, 0, 4]);
  expect(await paged(`slotId=${slots[1].id}`)).toEqual([1, 3, 6]);
  expect(await paged(`caseId=${booked[5].caseId}`)).toEqual([5]);
  expect(await paged(`caseId=${booked[5].caseId}&slotId=${slots[1].id}`)).toEqual([]);
  const stranger = await server.agency();
  expect((await stranger.get(`/office/appointments?caseId=${booked[5].caseId}`)).items).toEqual([]);
});
