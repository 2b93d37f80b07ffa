import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { erasePerson, lockUser } from '../accounts';
import { startServer } from '../app';
import { MINUTE, runHooks } from '../platform';
import { startTestServer } from '../testing';
import {
  consentTo,
  enrolPhone,
  HOUSING,
  inviteSpouse,
  newDeviceKey,
  offerOf,
  requestSignature,
} from './testing/scenes';

let server, twin, agency;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  // Only PostgreSQL is shared between processes.
  twin =
    server.ctx.dialect === 'postgres' && (await startServer({ ...server.ctx.config, PORT: 0 }));
  agency = await server.agency();
});
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  if (twin) await twin.stop();
  await server.stop();
});

async function setScene(at = agency) {
  const citizen = await server.citizen(at);
  const request = await requestSignature(at, citizen);
  const path = `/cases/${request.id}`;
  return {
    ...request,
    citizen,
    path,
    elsewhere: citizen.with({}, (twin || server).url),
    attempt: (body) => citizen.outcome('POST', `${path}/sign`, body),
    /** How many of each thing a signature leaves behind. */
    async traces() {
      const { events, attachments } = await citizen.get(path);
      const rows = (table, column, value) =>
        server.ctx.db.selectFrom(table).selectAll().where(column, '=', value).execute();
      return [
        events.filter(({ kind }) => kind === 'signed'),
        attachments.filter(({ signed }) => signed),
        (await citizen.get(`${path}/signatures`)).items,
        await rows('verification_codes', 'caseId', request.id),
        await rows('files', 'ownerId', citizen.user.id),
      ].map(({ length }) => length);
    },
  };
}

const SIGNED_ONCE = [1, 1, 1, 1, 1];
const UNSIGNED = [0, 0, 0, 0, 0];

/** Runs `event` when the next signed PDF has been made but is not yet attached. */
function midway(event) {
  const { store } = server.ctx;
  const put = store.put.bind(store);
  vi.spyOn(store, 'put').mockImplementationOnce((key, bytes) => put(key, bytes).then(event));
}

describe('one signature', () => {
  test('comes of a double tap, a retry and two phones at once', async () => {
    const { citizen, elsewhere, id, path, traces } = await setScene();
    const phones = [await enrolPhone(citizen, 'Phone'), await enrolPhone(citizen, 'Tablet')];
    const bodies = [await consentTo(citizen, id)];
    for (const phone of phones) bodies.push(phone.prove(id, await offerOf(citizen, id)));

    const signAll = () =>
      Promise.all(
        [citizen, elsewhere].flatMap((client) =>
          bodies.map((body) => client.post(`${path}/sign`, body)),
        ),
      );
    const replies = [...(await signAll()), ...(await signAll())];
    for (const reply of replies) expect(reply).toEqual(replies[0]);
    expect(await traces()).toEqual(SIGNED_ONCE);
  });

  test('makes one authority when two citizens are an agency’s first', async () => {
    const fresh = await server.agency();
    const [a, b] = [await setScene(fresh), await setScene(fresh)];
    const [first, second] = [await consentTo(a.citizen, a.id), await consentTo(b.citizen, b.id)];
    await Promise.all([
      a.citizen.post(`${a.path}/sign`, first),
      b.elsewhere.post(`${b.path}/sign`, second),
    ]);
    const { bytes } = await a.citizen.send('GET', '/certificates');
    expect(bytes.toString().match(/BEGIN CERTIFICATE/g)).toHaveLength(1);
  });

  test.each(['withdrawn', 'declined'])('is not left behind by a request %s midway', async (how) => {
    const { citizen, id, path, requestId, attempt, traces } = await setScene();
    const consent = await consentTo(citizen, id);
    midway(() =>
      how === 'withdrawn'
        ? agency.move(id, 'in_review')
        : citizen.post(`${path}/decline`, { requestId, reason: 'No' }),
    );
    expect(await attempt(consent)).toBe('409 document_changed');
    expect(await traces()).toEqual(UNSIGNED);
  });

  test.each(['store', 'commit'])(
    'survives a failed %s: unsigned, then signed by a retry',
    async (what) => {
      const { citizen, id, attempt, traces } = await setScene();
      const body = (await enrolPhone(citizen)).prove(id, await offerOf(citizen, id));
      const { ctx } = server;
      const { transaction } = ctx;
      const fail = () => Promise.reject(Object.assign(new Error(), { code: 'ECONNRESET' }));
      const failCommit = () =>
        vi
          .spyOn(ctx, 'transaction')
          .mockImplementationOnce((work) => transaction((tx) => work(tx).then(fail)));
      midway(what === 'store' ? fail : failCommit);

      expect(await attempt(body)).toBe('503 unavailable');
      expect(await traces()).toEqual(UNSIGNED);
      expect(await attempt(body)).toBe('200');
      expect(await traces()).toEqual(SIGNED_ONCE);
    },
  );
});

describe('a device', () => {
  test('is enrolled with the password, signs, and is named in the record', async () => {
    const { citizen, id, path } = await setScene();
    const enrol = (changes) =>
      citizen.outcome('POST', '/signing-devices', {
        name: 'Phone',
        password: citizen.password,
        publicKey: newDeviceKey().publicKey,
        ...changes,
      });
    expect(await enrol({ password: 'not my password' })).toBe('403 wrong_password');
    expect(await enrol({ publicKey: `04${'1'.repeat(128)}` })).toBe('422 invalid');

    await enrolPhone(citizen);
    const { keyId, prove } = await enrolPhone(citizen);
    const record = await citizen.post(`${path}/sign`, prove(id, await offerOf(citizen, id)));
    expect(record).toMatchObject({ method: 'device', deviceName: 'Pixel 8' });
    expect((await citizen.get('/signing-devices')).items).toEqual([
      { keyId, name: 'Pixel 8', createdAt: expect.any(String), lastUsedAt: expect.any(String) },
    ]);
  });

  test('of another person, or with a proof for something else, is refused', async () => {
    const { citizen, id, attempt, traces } = await setScene();
    const [own, foreign] = [
      await enrolPhone(citizen),
      await enrolPhone(await server.citizen(agency)),
    ];
    const other = await requestSignature(agency, citizen);
    const [offer, otherOffer] = [await offerOf(citizen, id), await offerOf(citizen, other.id)];
    const forged = foreign.prove(id, offer);

    expect(await attempt(forged)).toBe('403 device_refused');
    for (const signature of [forged.device.signature, '', 'true']) {
      const device = { ...forged.device, keyId: own.keyId, signature };
      expect(await attempt({ ...forged, device })).toBe('403 device_refused');
    }
    expect(await attempt(own.prove(other.id, otherOffer))).toBe('403 device_refused');
    expect(await attempt(own.prove(id, otherOffer))).toBe('403 challenge_refused');
    expect(await traces()).toEqual(UNSIGNED);
  });

  test('cannot use a challenge twice, or late', async () => {
    const { citizen, id, fileKey, attempt, traces } = await setScene();
    const { prove } = await enrolPhone(citizen);
    const used = prove(id, await offerOf(citizen, id));
    await attempt(used);
    await agency.move(id, 'in_review');
    await agency.move(id, 'action_required', { signFileKey: fileKey });

    const late = prove(id, await offerOf(citizen, id));
    expect(await attempt(used)).toBe('403 challenge_refused');
    server.clock.advance(6 * MINUTE);
    expect(await attempt(late)).toBe('403 challenge_refused');
    expect(await traces()).toEqual(SIGNED_ONCE);
  });

  test('that is revoked, even midway, does not sign', async () => {
    const { citizen, id, attempt, traces } = await setScene();
    const { keyId, prove } = await enrolPhone(citizen);
    const body = prove(id, await offerOf(citizen, id));
    midway(() => citizen.delete(`/signing-devices/${keyId}`));
    expect(await attempt(body)).toBe('403 device_refused');
    expect(await attempt(body)).toBe('403 device_refused');
    expect(await traces()).toEqual(UNSIGNED);
  });

  test('is revoked by a password reset', async () => {
    const citizen = await server.citizen(agency);
    const { email } = citizen;
    for (const name of ['Phone', 'Tablet']) await enrolPhone(citizen, name);
    await server.anonymous.post('/auth/reset-request', { email });
    const [{ text }] = await server.sentMail(email);
    const reset = {
      ...citizen.user,
      code: text.split('\n\n')[1],
      password: 'a brand new password',
    };
    const { token } = await server.anonymous.post('/auth/reset', reset);
    const signedIn = citizen.with({ authorization: `Bearer ${token}` });
    expect((await signedIn.get('/signing-devices')).items).toEqual([]);
  });
});

test('a signer waits for the applicant’s erasure, and does not deadlock with it', async ({
  skip,
}) => {
  skip(!twin, 'SQLite runs one transaction at a time');
  const at = await server.agency({ procedures: [HOUSING] });
  const [ana, luis] = [await server.citizen(at), await server.citizen(at)];
  const path = `/invitations/${(await inviteSpouse(ana)).code}`;
  const { sha256 } = await luis.post(`${path}/signing`);
  const waiting = async () =>
    (await sql`select 1 from pg_locks where not granted`.execute(server.ctx.db)).rows.length;
  const erase = (begun) =>
    server.ctx.transaction(async (tx) => {
      await lockUser(tx, ana.user.id);
      begun();
      await vi.waitUntil(waiting, { timeout: 20_000 });
      await runHooks(tx, 'erasePrivateData', ana.user.id);
      await erasePerson(tx, ana.user.id);
    });
  let erased;
  midway(() => new Promise((begun) => (erased = erase(begun))));
  const outcome = await luis.outcome('POST', `${path}/sign`, { sha256, password: luis.password });
  await erased;
  expect(outcome).toBe('409 invitation_ended');
});
