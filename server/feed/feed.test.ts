import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestAgency, type TestServer } from '../testing';
import { recordOfficeEvent } from '.';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** One turn of a back-office's loop. */
async function collect(agency: TestAgency, limit = 200) {
  const { items } = await agency.get(`/office/events?limit=${limit}`);
  await agency.post('/office/events/ack', { ids: items.map(({ id }) => id) });
  return items;
}

test('an event stays, across restarts, until it is acknowledged', async () => {
  const agency = await server.agency();
  const guest = await server.guest(agency);
  await guest.fileCase({ draft: true });
  const { id, number } = await guest.fileCase();
  await guest.post(`/cases/${id}/cancel`);

  const { items } = await agency.get('/office/events');
  expect(items).toMatchObject([
    { type: 'case.submitted', caseId: id, caseNumber: number },
    { type: 'case.cancelled' },
  ]);
  const { nextCursor } = await agency.get('/office/events?limit=1');
  expect(await agency.get(`/office/events?cursor=${nextCursor}`)).toEqual({ items: [items[1]] });

  const ids = [items[1].id, 'unknown'];
  expect(await agency.post('/office/events/ack', { ids })).toEqual({ acknowledged: 1 });
  expect(await agency.post('/office/events/ack', { ids })).toEqual({ acknowledged: 0 });
  await server.restart();
  expect(await collect(agency)).toEqual([items[0]]);
  expect(await collect(agency)).toEqual([]);
});

test('a reader that works while cases pour in gets each exactly once', async () => {
  const agency = await server.agency();
  const guest = await server.guest(agency);
  const filing = Promise.all(Array.from({ length: 40 }, () => guest.fileCase()));
  const read = [];
  while (read.length < 40) read.push(...(await collect(agency, 7)));
  expect(read.map(({ caseId }) => caseId).sort()).toEqual(
    (await filing).map(({ id }) => id).sort(),
  );
});

// SQLite runs one transaction at a time, so none can overtake another.
test.skipIf(!process.env.TEST_DATABASE_URL)(
  'an event that commits after a later one is not missed',
  async () => {
    const agency = await server.agency();
    const guest = await server.guest(agency);
    await server.ctx.transaction(async (tx) => {
      await recordOfficeEvent(tx, { agencyId: agency.id, type: 'overtaken' });
      // Inserts wait for the transaction's next query.
      await tx.db.selectFrom('office_events').select('seq').execute();
      await guest.fileCase();
      expect(await collect(agency)).toMatchObject([{ type: 'case.submitted' }]);
    });
    expect(await collect(agency)).toMatchObject([{ type: 'overtaken' }]);
  },
);
