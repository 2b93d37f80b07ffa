import { afterAll, beforeAll, expect, test } from 'vitest';
import { resetCodeFor } from '../accounts/testing/codes';
import { MINUTE } from '../platform';
import { PERMIT, startTestServer, type TestAgency, type TestServer } from '../testing';
import { confirmAtDesk } from './testing/desk';

let server: TestServer;
let agency: TestAgency;

beforeAll(async () => {
  server = await startTestServer();
  agency = await server.agency({ procedures: [{ ...PERMIT, needsIdentity: true }] });
});
afterAll(() => server.stop());

const codeOf = async (citizen) => (await citizen.post('/users/me/identity-code')).code;
const standing = async (citizen) => (await citizen.get('/users/me/identity')).confirmation;
const show = (code, nationalId = '0123456789', desk = agency) =>
  desk.outcome('POST', '/office/identities', { code, fullName: 'Ana Núñez Paz', nationalId });
const file = (citizen) =>
  citizen.outcome('POST', '/cases', { id: crypto.randomUUID(), procedureId: PERMIT.id });

test('a code works once, for ten minutes, at its own agency and with the account’s ID number', async () => {
  const citizen = await server.citizen(agency, { nationalId: '12.345.678-k' });
  const [replaced, code] = [await codeOf(citizen), await codeOf(citizen)];
  expect(await show(replaced, '12345678K')).toBe('404 not_found');
  expect(await show(code, '12345678K', await server.agency())).toBe('404 not_found');
  expect(await show(code, '12345679K')).toBe('422 id_mismatch');
  const typed = `${code.slice(0, 4)} ${code.slice(4).toLowerCase()}`;
  const twice = await Promise.all([show(typed, '12345678K'), show(typed, '12 345 678 K')]);
  expect(twice.sort()).toEqual(['200', '404 not_found']);

  const late = await codeOf(citizen);
  server.clock.advance(10 * MINUTE);
  expect(await show(late, '12345678K')).toBe('404 not_found');
  expect(await standing(citizen)).toMatchObject({ fullName: 'Ana Núñez Paz', endedAt: null });
  expect((await citizen.get('/users/me')).fullName).toBe(citizen.user.fullName);
});

test('a procedure that needs it is filed only where the person is confirmed', async () => {
  const citizen = await server.citizen(agency);
  await confirmAtDesk(await server.agency(), citizen);
  expect(await file(citizen)).toBe('422 identity_required');
  expect(await file(await server.guest(agency))).toBe('403 account_required');

  const { fullName, nationalId } = citizen.user;
  const code = await codeOf(citizen);
  const { id } = await agency.post('/office/identities', {
    code,
    fullName,
    nationalId,
    clerk: 'Jo',
  });
  const filed = await citizen.fileCase();
  const [key] = (await server.admin.get(`/admin/agencies/${agency.id}/keys`)).items;
  const identityOn = async (filed) => (await agency.get(`/office/cases/${filed.id}`)).identity;
  expect(await identityOn(filed)).toMatchObject({
    id,
    fullName,
    method: 'desk',
    confirmedBy: `Jo, key ${key.id}`,
    endedAt: null,
  });

  await agency.post(`/office/identities/${id}/withdraw`, { reason: 'The card was forged.' });
  expect(await file(citizen)).toBe('422 identity_required');
  const withdrawn = { endedBy: 'withdrawal', endReason: 'The card was forged.' };
  expect(await standing(citizen)).toMatchObject(withdrawn);
  expect(await identityOn(filed)).toMatchObject(withdrawn);
  await agency.post(`/office/identities/${id}/withdraw`, { reason: 'Sent twice.' });
  expect((await citizen.get('/notifications')).items).toMatchObject([
    { kind: 'identity_withdrawn', caseId: null, readAt: null },
    { status: 'submitted' },
  ]);
});

test('a case filed under one ID number does not show the confirmation of another', async () => {
  const town = await server.agency();
  const citizen = await server.citizen(town, { nationalId: '111' });
  const borrowed = await citizen.fileCase();
  const user = await citizen.patch('/users/me', { nationalId: '222' });
  const own = await citizen.fileCase();
  const { id } = await confirmAtDesk(town, { ...citizen, user });
  expect((await town.get(`/office/cases/${borrowed.id}`)).identity).toBeNull();
  expect((await town.get(`/office/cases/${own.id}`)).identity).toMatchObject({ id });
});

test('a new name or ID number ends it everywhere, with any code; other edits do not', async () => {
  const citizen = await server.citizen(agency);
  const other = await server.agency();
  for (const change of [{ fullName: 'Someone Else' }, { nationalId: '77' }]) {
    const user = await citizen.get('/users/me');
    for (const desk of [agency, other]) await confirmAtDesk(desk, { ...citizen, user });
    await citizen.patch('/users/me', { ...user, phone: '555 0100' });
    expect((await citizen.get('/users/me/identity')).agencies).toHaveLength(2);

    const code = await codeOf(citizen);
    const { nationalId } = await citizen.patch('/users/me', change);
    expect(await citizen.get('/users/me/identity')).toMatchObject({
      confirmation: { endedBy: 'profile_edit' },
      agencies: [],
    });
    expect(await show(code, nationalId)).toBe('404 not_found');
  }
  expect((await other.get('/office/events')).items.map(({ type }) => type)).toEqual([
    'identity.confirmed',
    'identity.ended',
    'identity.confirmed',
    'identity.ended',
  ]);
});

test('a password reset ends it, and a password change does not', async () => {
  const citizen = await server.citizen(agency);
  const { id } = await confirmAtDesk(agency, citizen);
  const ending = async () => (await agency.get(`/office/identities/${id}`)).endedBy;
  await citizen.post('/users/password', {
    password: citizen.password,
    newPassword: 'a second one',
  });
  expect(await ending()).toBeNull();
  const code = await resetCodeFor(server, citizen.email);
  await server.anonymous.post('/auth/reset', { ...citizen.user, code, password: 'a third one' });
  expect(await ending()).toBe('password_reset');
});

test('an agency sees another account that it confirmed with the same number', async () => {
  const [first, second, elsewhere] = await Promise.all(
    ['AB-1', 'ab 1', 'AB1'].map((nationalId) => server.citizen(agency, { nationalId })),
  );
  await confirmAtDesk(await server.agency(), elsewhere);
  await confirmAtDesk(agency, first);
  const earlier = await confirmAtDesk(agency, first);
  expect(earlier.sameNumber).toEqual([]);
  const later = await confirmAtDesk(agency, second);
  expect(later.sameNumber).toMatchObject([{ id: earlier.id }]);

  const page = await agency.get('/office/identities?nationalId=a.b.1&limit=2');
  expect(page.items).toMatchObject([{ id: later.id }, { sameNumber: [{ id: later.id }] }]);
  const rest = await agency.get(`/office/identities?nationalId=AB1&cursor=${page.nextCursor}`);
  expect(rest.items).toMatchObject([{ endedBy: 'replacement' }]);
});
