import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { DAY } from '../platform';
import { asCitizen, PASSWORD, startTestServer, type TestAgency, type TestServer } from '../testing';
import { codeSentTo, resetCodeFor } from './testing/codes';

const STRANGER = { fullName: 'Omar Haddad', nationalId: '77', password: 'the stranger’s own' };

let server: TestServer;
let agency: TestAgency;

beforeAll(async () => {
  server = await startTestServer();
  agency = await server.agency();
});
afterAll(() => server.stop());

const attempt = (path, body) => server.anonymous.outcome('POST', `/auth/${path}`, body);
const signIn = async (email, password) =>
  (await server.anonymous.post('/auth/sign-in', { email, password })).user;
const confirm = async (citizen, code) =>
  citizen.outcome('POST', '/users/me/email-confirmation', {
    code: code ?? (await codeSentTo(server, citizen.email)),
  });

test('an unconfirmed address resets a password only with the account’s ID number', async () => {
  const { email, user } = await server.citizen(agency, { nationalId: 'X-123 456' });
  expect(user.emailStatus).toBe('unconfirmed');
  const reset = (code, nationalId) =>
    attempt('reset', { email, code, nationalId, password: 'a new password' });

  expect(await reset('AAAAAAAAAA')).toBe('422 wrong_code');
  expect(await reset(await codeSentTo(server, email))).toBe('422 id_number_required');
  const code = await resetCodeFor(server, email);
  for (const guess of '12345') expect(await reset(code, guess)).toBe('422 id_mismatch');
  expect(await reset(code, 'x123456')).toBe('429 rate_limited');
  expect((await signIn(email, PASSWORD)).id).toBe(user.id);

  server.clock.advance(DAY);
  expect(await reset(await resetCodeFor(server, email), 'x123456')).toBe('200');
  expect(await reset(await resetCodeFor(server, email))).toBe('200');
});

test('a mistyped address is corrected with the password, and then confirmed by its own code', async () => {
  const citizen = await server.citizen(agency);
  const neighbour = await server.citizen(agency);
  const mistyped = await resetCodeFor(server, citizen.email);
  const change = (email, password = PASSWORD) =>
    citizen.outcome('PUT', '/users/me/email', { email, password });
  const email = `right-${citizen.email}`;
  expect(await change(email, 'a guess')).toBe('403 wrong_password');
  expect(await change(neighbour.email)).toBe('409 email_taken');
  expect(await change(email)).toBe('200');

  expect(await attempt('reset', { ...citizen.user, code: mistyped, password: PASSWORD })).toBe(
    '422 wrong_code',
  );
  expect(await confirm(citizen, mistyped)).toBe('422 wrong_code');
  await citizen.post('/users/me/email-code');
  expect(await confirm({ ...citizen, email })).toBe('200');
  expect(await change(email)).toBe('200');
  expect(await signIn(email, PASSWORD)).toMatchObject({ emailStatus: 'confirmed' });
  expect(await attempt('register', { ...STRANGER, email: citizen.email })).toBe('200');
});

test('someone else who proves the address gets an empty account, and the earlier one keeps its own', async () => {
  const earlier = await server.citizen(agency);
  const { email } = earlier;
  const filed = await earlier.fileCase();
  expect(await attempt('register', { ...STRANGER, email })).toBe('409 email_taken');
  expect(await attempt('register', { ...STRANGER, email, code: 'guess' })).toBe('422 wrong_code');
  const code = await resetCodeFor(server, email);
  expect(await attempt('register', { ...STRANGER, email, code, password: PASSWORD })).toBe(
    '409 email_taken',
  );
  const { token, user } = await server.anonymous.post('/auth/register', {
    ...STRANGER,
    email,
    code,
  });
  expect(user.emailStatus).toBe('confirmed');
  expect((await asCitizen(server.url, agency.id, token).get('/cases')).items).toEqual([]);

  expect((await signIn(email, STRANGER.password)).id).toBe(user.id);
  expect(await signIn(email, PASSWORD)).toMatchObject({ id: earlier.user.id, emailStatus: 'lost' });
  expect((await earlier.get('/cases')).items).toMatchObject([{ id: filed.id }]);
  const mailBefore = await server.sentMail(email);
  await agency.move(filed.id, 'in_review');
  const { id } = await earlier.fileCase();
  expect((await agency.get(`/office/cases/${id}`)).applicant.email).toBe('');
  expect(await earlier.outcome('POST', '/users/me/email-code', {})).toBe('409 nothing_to_confirm');
  expect(await server.sentMail(email)).toEqual(mailBefore);

  const again = await resetCodeFor(server, email);
  expect(await confirm(earlier, again)).toBe('422 wrong_code');
  const reset = { ...earlier.user, code: again, password: 'a new password' };
  expect((await server.anonymous.post('/auth/reset', reset)).user.id).toBe(user.id);
  await earlier.put('/users/me/email', { email: `own-${email}`, password: PASSWORD });
  expect(await attempt('sign-in', { email, password: PASSWORD })).toBe('401 wrong_credentials');
});

test('an existing account can prove an address too, but nobody takes a confirmed one', async () => {
  const [squatter, owner] = [await server.citizen(agency), await server.citizen(agency, STRANGER)];
  const { email } = squatter;
  const claim = { email, password: owner.password, code: await resetCodeFor(server, email) };
  expect(await owner.put('/users/me/email', claim)).toMatchObject({ emailStatus: 'confirmed' });
  const code = await resetCodeFor(server, email);
  expect(await attempt('register', { ...STRANGER, email, code, password: 'a third one' })).toBe(
    '409 email_taken',
  );
});

test('an address that 0.2.0 stored counts as unconfirmed', async () => {
  const DATA_DIR = join(server.dataDir, 'upgraded');
  const recorded = join(import.meta.dirname, '../operations/testing/releases/0.2.0/data');
  await cp(recorded, DATA_DIR, { recursive: true });
  const upgraded = await startTestServer({ env: { DATA_DIR, DATABASE_URL: '', KEYS_SECRET: '' } });
  onTestFinished(upgraded.stop);
  const [{ email, nationalId }] = await upgraded.ctx.db.selectFrom('users').selectAll().execute();
  const reset = { email, code: await resetCodeFor(upgraded, email), password: 'a new password' };
  const outcome = (body) => upgraded.anonymous.outcome('POST', '/auth/reset', body);
  expect(await outcome(reset)).toBe('422 id_number_required');
  expect(await outcome({ ...reset, nationalId })).toBe('200');
});

test('registration works at once on a server with no mail', async () => {
  await server.restart({ env: { MAIL_DIR: '' } });
  const citizen = await server.citizen(agency);
  expect(await citizen.outcome('GET', '/cases')).toBe('200');
  expect(await citizen.outcome('POST', '/users/me/email-code', {})).toBe('503 mail_unavailable');
});
