import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MINUTE } from '../platform';
import { startTestServer, type TestAgency, type TestServer } from '../testing';

let server: TestServer;
let agency: TestAgency;

beforeAll(async () => {
  server = await startTestServer();
  agency = await server.agency();
});
afterAll(() => server.stop());

const newDevice = (headers = {}) =>
  server.anonymous.with({ 'x-device-id': randomUUID(), ...headers });

test('a code as people type it shows the status and dates, and nothing personal', async () => {
  const guest = await server.guest(agency);
  const { id, trackingCode } = await guest.fileCase({ answers: { reason: 'Private' } });
  await agency.move(id, 'action_required', { note: 'Private' });
  await guest.post(`/cases/${id}/responses`, { id: randomUUID(), text: 'Private' });
  expect(trackingCode).toMatch(/^[A-HJ-NP-Z2-9]{10}$/);

  const code = ` ${trackingCode.slice(0, 5).toLowerCase()} - ${trackingCode.slice(5)}`;
  const underAnother = newDevice({ 'x-agency-id': (await server.agency()).id });
  expect(await underAnother.post('/tracking/lookup', { code })).toEqual({
    agencyName: 'Riverside Council',
    outcome: null,
    awaits: null,
    procedureName: 'Street permit',
    status: 'action_required',
    events: [
      { from: 'draft', to: 'submitted', at: expect.any(String) },
      { from: 'submitted', to: 'action_required', at: expect.any(String) },
    ],
  });
  expect((await guest.post('/tracking/lookup', { code })).own).toEqual({
    agencyId: agency.id,
    caseId: id,
  });
  expect(
    (await (await server.guest(agency)).post('/tracking/lookup', { code })).own,
  ).toBeUndefined();
});

test('the sixth lookup in a minute says how long to wait', async () => {
  const device = newDevice();
  const lookUp = () => device.send('POST', '/tracking/lookup', { code: 'AAAAAAAAAA' });
  for (let attempt = 1; attempt <= 5; attempt++) expect((await lookUp()).status).toBe(404);
  const { status, headers, body } = await lookUp();
  const wait = body.error.retryAfterSeconds;
  expect([status, headers.get('retry-after')]).toEqual([429, String(wait)]);
  expect(wait).toBeLessThanOrEqual(60);
  server.clock.advance(wait * 1000);
  expect((await lookUp()).status).toBe(404);
});

test('new device ids and forwarded addresses give one address no more than 60 guesses', async () => {
  server.clock.advance(MINUTE);
  const outcomes = await Promise.all(
    Array.from({ length: 64 }, (_, n) =>
      newDevice({ 'x-forwarded-for': `203.0.113.${n}` }).outcome('POST', '/tracking/lookup', {
        code: 'BBBBBBBBBB',
      }),
    ),
  );
  expect(outcomes.filter((outcome) => outcome === '429 rate_limited')).toHaveLength(4);
});
