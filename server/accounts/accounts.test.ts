import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, spend } from '../platform';
import { asCitizen, PASSWORD, startTestServer, type TestAgency, type TestServer } from '../testing';
import { changePassword, checkSignIn } from './passwords';
import { startSession } from './sessions';
import { resetCodeFor } from './testing/codes';

let server: TestServer;
let agency: TestAgency;

beforeAll(async () => {
  server = await startTestServer({ env: { TRUSTED_PROXIES: '127.0.0.1' } });
  agency = await server.agency();
});
afterAll(() => server.stop());

const from = (address: string) => server.anonymous.with({ 'x-forwarded-for': address });
const signIn = (email: string, password: string, client = server.anonymous) =>
  client.outcome('POST', '/auth/sign-in', { email, password });

const reset = (email: string, code: string) =>
  server.anonymous.outcome('POST', '/auth/reset', {
    email,
    code,
    password: 'a new password',
    nationalId: '0123456789',
  });

test('an account signs in however its e-mail and accents are typed, at any agency', async () => {
  const { user } = await server.citizen(agency, {
    email: ' Ines@Example.org',
    password: 'contraseña',
  });
  const credentials = await server.anonymous.post('/auth/sign-in', {
    email: 'INES@example.org ',
    password: 'contraseña'.normalize('NFD'),
  });
  expect(Object.keys(credentials.user).sort().join()).toBe(
    'createdAt,deletionRequestedAt,email,emailStatus,fullName,id,nationalId,phone',
  );
  const elsewhere = asCitizen(server.url, (await server.agency()).id, credentials.token);
  expect((await elsewhere.fileCase()).userId).toBe(user.id);
  const again = { ...user, phone: undefined, password: PASSWORD };
  expect(await server.anonymous.outcome('POST', '/auth/register', again)).toBe('409 email_taken');
});

test('a bad registration names each field at fault', async () => {
  const { status, body } = await server.anonymous.send('POST', '/auth/register', {
    email: 'nobody',
    password: 'short',
    fullName: ' ',
    nationalId: '1',
  });
  expect([status, Object.keys(body.error.fields).sort()]).toEqual([
    422,
    ['email', 'fullName', 'password'],
  ]);
});

test('ten wrong passwords lock one account at one address for 15 minutes', async () => {
  const { email } = await server.citizen(agency);
  expect(await signIn('unknown@example.org', PASSWORD)).toBe('401 wrong_credentials');
  const guesses = await Promise.all(Array.from({ length: 14 }, () => signIn(email, 'a guess')));
  expect(guesses.filter((outcome) => outcome === '401 wrong_credentials')).toHaveLength(10);
  expect(await signIn(email, PASSWORD)).toBe('429 rate_limited');
  expect(await signIn(email, PASSWORD, from('203.0.113.7'))).toBe('200');
  server.clock.advance(15 * MINUTE);
  expect(await signIn(email, PASSWORD)).toBe('200');
});

test('an address gets a hundred failed sign-ins and reset requests, whatever the e-mails', async () => {
  const { email } = await server.citizen(agency);
  const [ip, limit] = ['203.0.113.9', { max: 100, windowMs: MINUTE }];
  for (const name of ['sign-in', 'reset-requests'])
    for (let used = 0; used < 99; used++) await spend(server.ctx, { ...limit, name }, ip);
  expect(await signIn(email, PASSWORD, from(ip))).toBe('200');
  expect(await signIn('nobody@example.org', PASSWORD, from(ip))).toBe('401 wrong_credentials');
  expect(await signIn(email, PASSWORD, from(ip))).toBe('429 rate_limited');
  const ask = (email) => from(ip).outcome('POST', '/auth/reset-request', { email });
  expect([await ask('a@example.org'), await ask(email)]).toEqual(['204', '429 rate_limited']);
});

test('one IPv6 subscriber gets 120 new guests a minute', async () => {
  const outcomes = await Promise.all(
    Array.from({ length: 121 }, (_, n) =>
      from(`2001:db8::${n}`).outcome('POST', '/auth/guest', {}),
    ),
  );
  expect(outcomes.filter((outcome) => outcome !== '200')).toEqual(['429 rate_limited']);
});

test('a token ends at sign-out or after 30 days, but a guest’s outlasts their case', async () => {
  const [leaving, idle] = [await server.citizen(agency), await server.citizen(agency)];
  const guest = await server.guest(agency);
  await leaving.post('/auth/sign-out');
  expect(await leaving.outcome('GET', '/cases')).toBe('401 unauthorized');
  server.clock.advance(29 * DAY);
  expect(await idle.outcome('GET', '/cases')).toBe('200');
  server.clock.advance(DAY);
  expect(await idle.outcome('GET', '/cases')).toBe('401 unauthorized');
  expect(await idle.outcome('GET', '/procedures')).toBe('200');
  server.clock.advance(365 * DAY);
  await server.runJobs();
  expect(await guest.outcome('GET', '/cases')).toBe('200');
  expect(await guest.outcome('GET', '/users/me')).toBe('403 account_required');
});

test('a reset code works once, for its own account, and signs every phone out', async () => {
  const [citizen, other] = [await server.citizen(agency), await server.citizen(agency)];
  const code = await resetCodeFor(server, citizen.email);
  expect(await reset(other.email, code)).toBe('422 wrong_code');
  expect(await reset(citizen.email, `${code.slice(0, 5)}-${code.slice(5).toLowerCase()}`)).toBe(
    '200',
  );
  expect(await reset(citizen.email, code)).toBe('422 wrong_code');
  expect(await citizen.outcome('GET', '/users/me')).toBe('401 unauthorized');
  expect(await signIn(citizen.email, PASSWORD)).toBe('401 wrong_credentials');
  expect(await signIn(citizen.email, 'a new password')).toBe('200');
});

test('a sign-in or a password change that a reset overtakes comes to nothing', async () => {
  const { email } = await server.citizen(agency);
  const checked = await checkSignIn(server.ctx, { email, password: PASSWORD }, '192.0.2.9');
  await reset(email, await resetCodeFor(server, email));
  await expect(startSession(server.ctx, checked)).rejects.toMatchObject({
    status: 401,
    code: 'wrong_credentials',
  });
  await expect(changePassword(server.ctx, checked, 'the thief’s own', '')).rejects.toThrow();
  expect(await signIn(email, 'a new password')).toBe('200');
});

test('a reset code expires', async () => {
  const { email } = await server.citizen(agency);
  const code = await resetCodeFor(server, email);
  server.clock.advance(30 * MINUTE);
  expect(await reset(email, code)).toBe('422 wrong_code');
});

test('asking for a reset answers alike with or without an account, three times an hour', async () => {
  const known = (await server.citizen(agency)).email;
  for (const email of [known, 'stranger@example.org']) {
    const ask = () =>
      server.anonymous.outcome('POST', '/auth/reset-request', { email, language: 'es' });
    expect([await ask(), await ask(), await ask(), await ask()]).toEqual([
      '204',
      '204',
      '204',
      '429 rate_limited',
    ]);
    expect(await server.sentMail(email)).toHaveLength(email === known ? 3 : 0);
    server.clock.advance(HOUR);
    expect(await ask()).toBe('204');
  }
  expect((await server.sentMail(known)).at(-1).subject).toContain('contraseña');
});

test('a profile changes only in the fields that are the person’s to change', async () => {
  const citizen = await server.citizen(agency, { phone: '555 0100' });
  const changed = await citizen.patch('/users/me', {
    fullName: '李明',
    phone: '',
    email: 'x@example.org',
  });
  expect(changed).toEqual({ ...citizen.user, fullName: '李明', phone: null });
});

test('changing the password needs the old one and signs only the other phones out', async () => {
  const citizen = await server.citizen(agency);
  const { token } = await server.anonymous.post('/auth/sign-in', {
    email: citizen.email,
    password: PASSWORD,
  });
  const change = (password: string) =>
    citizen.outcome('POST', '/users/password', { password, newPassword: 'a new password' });
  expect([await change('a guess'), await change(PASSWORD)]).toEqual(['403 wrong_password', '204']);
  expect(await citizen.outcome('GET', '/users/me')).toBe('200');
  expect(await asCitizen(server.url, agency.id, token).outcome('GET', '/users/me')).toBe(
    '401 unauthorized',
  );
});
