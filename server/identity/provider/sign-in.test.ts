import { APP_RETURN_URL } from '@govproc/core/identity';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { newSigningKey } from '../../demo/sign-in/provider';
import { MINUTE } from '../../platform';
import { startTestServer, type TestServer } from '../../testing';
import {
  answerForm,
  beginSignIn,
  followCallback,
  secretIn,
  signInAs,
  startProvider,
} from '../testing/provider';
import { personIn } from './claims';

const PERSON = { fullName: 'ANA MARÍA NÚÑEZ PAZ', nationalId: '01234-56789' };

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function scene(settings = {}) {
  const agency = await server.agency();
  const provider = await startProvider(server, agency, settings);
  onTestFinished(provider.stop);
  return { agency, provider, citizen: await server.citizen(agency) };
}

const claim = (citizen, returned) =>
  citizen.outcome('POST', '/users/me/identity', { secret: secretIn(returned) ?? '' });
const failure = (why) => `${APP_RETURN_URL}?failure=${why}`;

test('a sign-in confirms the account that began it, once', async () => {
  const { agency, provider, citizen } = await scene();
  const url = await beginSignIn(citizen);
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    response_type: 'code',
    code_challenge_method: 'S256',
    prompt: 'login',
    nonce: expect.any(String),
  });
  const callback = await answerForm(url, PERSON);
  const returned = await followCallback(callback);
  expect(await followCallback(callback)).toBe('404');
  expect(await citizen.get('/users/me/identity')).toMatchObject({
    confirmation: null,
    signInName: 'Demo ID',
  });

  const twice = await Promise.all([claim(citizen, returned), claim(citizen, returned)]);
  expect(twice.sort()).toEqual(['200', '404 sign_in_expired']);
  expect((await agency.get('/office/identities')).items).toMatchObject([
    { ...PERSON, method: 'oidc', confirmedBy: provider.settings.issuer },
  ]);
});

test('a forwarded link gains nothing, for whoever sent it or whoever followed it', async () => {
  const { agency, citizen: sender } = await scene();
  const receiver = await server.citizen(agency);
  const url = await beginSignIn(sender);
  const returned = await followCallback(await answerForm(url, PERSON));
  expect(await claim(receiver, returned)).toBe('404 sign_in_expired');
  const secret = new URL(url).searchParams.get('state');
  expect(await sender.outcome('POST', '/users/me/identity', { secret })).toMatch('404');
  expect((await agency.get('/office/identities')).items).toEqual([]);

  const beginFor = (returnTo) => sender.outcome('POST', '/users/me/identity-sign-in', { returnTo });
  expect(await beginFor(`${server.url}/identity`)).toBe('200');
  for (const returnTo of [
    'https://other.example/identity',
    `${server.url}/verify`,
    'other://identity',
  ])
    expect(await beginFor(returnTo)).toBe('422 invalid');
});

test('a refusal, another ID number or a missing claim confirms nobody', async () => {
  const { agency, citizen } = await scene();
  const answer = async (form) => followCallback(await answerForm(await beginSignIn(citizen), form));
  expect(await answer({ cancel: 'yes' })).toBe(failure('declined'));
  expect(await answer({ fullName: PERSON.fullName })).toBe(failure('incomplete'));
  expect(await claim(citizen, await answer({ ...PERSON, nationalId: '1' }))).toBe(
    '422 id_mismatch',
  );
  expect((await agency.get('/office/identities')).items).toEqual([]);
});

test('an answer counts only for its own request, agency and time', async () => {
  const { agency, citizen } = await scene();
  const tampered = async (change) => {
    const url = new URL(await beginSignIn(citizen));
    change(url.searchParams);
    return followCallback(await answerForm(url.href, PERSON));
  };
  const otherState = new URL(await beginSignIn(citizen)).searchParams.get('state');
  expect(await tampered((query) => query.set('state', otherState))).toBe(failure('failed'));
  expect(await tampered((query) => query.set('nonce', 'another'))).toBe(failure('failed'));

  const slow = await answerForm(await beginSignIn(citizen), PERSON);
  expect(await followCallback(slow.replace(agency.id, (await server.agency()).id))).toBe('404');
  const unclaimed = await signInAs(citizen);
  server.clock.advance(20 * MINUTE);
  expect(await followCallback(slow)).toBe(failure('expired'));
  expect(await claim(citizen, unclaimed)).toBe('404 sign_in_expired');
});

test('a provider’s new key holds at once, and a key that it does not publish never', async () => {
  const { provider, citizen } = await scene();
  expect(await claim(citizen, await signInAs(citizen))).toBe('200');
  const published = await (await fetch(`${provider.settings.issuer}/jwks`)).text();
  // This provider also puts the claims in its ID token, and has no other place for them.
  const rotated = {
    jwks: { keys: [newSigningKey()] },
    features: { userinfo: { enabled: false }, devInteractions: { enabled: false } },
  };
  provider.restart(rotated);
  expect(await claim(citizen, await signInAs(citizen))).toBe('200');

  provider.restart(
    rotated,
    ({ url }, response) =>
      url === '/jwks' && response.setHeader('content-type', 'application/json').end(published),
  );
  expect(await signInAs(citizen)).toBe(failure('failed'));
});

test('the operator’s settings are checked, and their secret is never shown', async () => {
  const { agency, provider, citizen } = await scene({ clientSecret: 'a mistyped secret' });
  const path = `/admin/agencies/${agency.id}/sign-in`;
  const { clientSecret, ...shown } = provider.settings;
  const redirectUri = `${server.url}/api/agencies/${agency.id}/sign-in-callback`;
  expect(await server.admin.get(path)).toEqual({ ...shown, redirectUri });
  const stored = await server.ctx.db.selectFrom('identity_providers').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(clientSecret);
  expect(await signInAs(citizen)).toBe(failure('failed'));

  const refusal = async (change) =>
    (await server.admin.send('PUT', path, { ...shown, ...change })).body.error.message;
  expect(await refusal({ webAppUrl: 'http://app.example' })).toMatch('Use an https:// address');
  expect(await refusal({ issuer: `${shown.issuer}/typo` })).toMatch('No OpenID Connect provider');

  const begin = () =>
    citizen.outcome('POST', '/users/me/identity-sign-in', { returnTo: APP_RETURN_URL });
  provider.stop();
  expect(await begin()).toBe('503 sign_in_unavailable');
  await server.admin.delete(path);
  expect(await begin()).toBe('404 not_found');
});

test('the demo has a sign-in with no set-up, which a real server neither serves nor offers', async () => {
  const demo = await startTestServer({ demo: true });
  onTestFinished(demo.stop);
  const citizen = await demo.citizen({ id: 'alder-bay' });
  expect(await claim(citizen, await signInAs(citizen))).toBe('200');

  await demo.restart({ demo: false });
  expect((await citizen.get('/users/me/identity')).signInName).toBeNull();
  const discovery = await fetch(`${demo.url}/demo-id/.well-known/openid-configuration`);
  expect(await discovery.text()).not.toContain('authorization_endpoint');
});

test('a name and a number are put together from the claims that the operator names', () => {
  const claims = {
    run: { number: 12345678, check: 'K' },
    'person.names': ['Ana', 'María'],
    family_name: 'Núñez',
  };
  const nameClaims = ['person.names', 'middle_name', 'family_name'];
  expect(personIn(claims, { nameClaims, idClaims: ['run.number', 'run.check'] })).toEqual({
    fullName: 'Ana María Núñez',
    nationalId: '12345678 K',
  });
  expect(personIn(claims, { nameClaims, idClaims: ['run'] })).toBeUndefined();
});
