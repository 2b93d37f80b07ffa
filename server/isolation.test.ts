import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  ADMIN_KEY,
  loadAccessTable,
  setScene,
  startTestServer,
  type TestAgency,
  type TestCitizen,
  type TestServer,
} from './testing';

const table = await loadAccessTable();

let server: TestServer;
let elsewhere: TestAgency;
let neighbour: TestCitizen | undefined;

beforeAll(async () => {
  server = await startTestServer();
  elsewhere = await server.agency();
});
afterAll(() => server.stop());

/** Made again only when a route, such as signing out, has ended the last one's session. */
async function anotherCitizen() {
  if (!neighbour || (await neighbour.outcome('GET', '/users/me')) !== '200') {
    neighbour = await server.citizen(elsewhere, { password: 'the neighbour’s password' });
  }
  return neighbour;
}

test('every route has a row in its domain’s testing/access.ts', () => {
  expect(Object.keys(table).sort()).toEqual([...server.routes.keys()].sort());
});

test('only a public route is excused from the table', () => {
  const excused = Object.keys(table).filter((route) => typeof table[route] === 'string');
  expect(excused.filter((route) => server.routes.get(route) !== 'public')).toEqual([]);
});

for (const [route, row] of Object.entries(table)) {
  if (typeof row === 'string') continue;

  test(`${route} serves only its rightful caller`, async () => {
    const scene = await setScene(server, await server.agency());
    const { agency, owner, filed, fileKey } = scene;
    const [method, pattern] = route.split(' ');
    const { path = pattern, reveals, anyAgency, unharmed, ...request } = await row(scene);
    const body = request.body ?? (method === 'POST' ? {} : undefined);
    const holding = (token: string) => owner.with({ authorization: `Bearer ${token}` });
    const callers = {
      citizen: request.caller ?? owner,
      office: holding(agency.key),
      admin: holding(ADMIN_KEY),
      nobody: server.anonymous.with({ 'x-agency-id': agency.id }),
      'another citizen': holding((await anotherCitizen()).token),
      'a guest': await server.guest(agency),
      'another agency’s key': holding(elsewhere.key),
      ...(!anyAgency && {
        'the owner under another agency': owner.with({ 'x-agency-id': elsewhere.id }),
      }),
    };
    const access = server.routes.get(route);
    const rightful = access === 'office' || access === 'admin' ? access : 'citizen';
    const secrets = [filed.id, filed.trackingCode, filed.answers.reason, fileKey, owner.email];
    const before = await agency.get(`/office/cases/${filed.id}`);

    for (const [who, intruder] of Object.entries(callers)) {
      if (who === rightful) continue;
      const { status, bytes } = await intruder.send(method, path, body);
      expect(status, who).toBeLessThan(500);
      if (!reveals || who === 'nobody') expect([401, 403, 404], who).toContain(status);
      for (const secret of [...secrets, ...(reveals ?? [])])
        expect(bytes.toString(), who).not.toContain(secret);
    }
    expect(await agency.get(`/office/cases/${filed.id}`)).toEqual(before);
    await unharmed?.();

    const { status, bytes } = await callers[rightful].send(method, path, body);
    expect(status, bytes.toString()).toBeLessThan(300);
    for (const secret of reveals ?? []) expect(bytes.toString()).toContain(secret);
  });
}
