import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { publishSlot } from '../appointments/testing/slots';
import { backUp } from '../backup/back-up';
import { restore } from '../backup/restore';
import { withInstallation } from '../cli/installation';
import { discardFiles } from '../files';
import type { Context } from '../platform';
import { readConfig } from '../platform/config';
import { migrate } from '../platform/db/migrate';
import { requestSignature, signCase } from '../signing/testing/scenes';
import { joinSocket } from '../sockets/testing/open-socket';
import {
  asCitizen,
  fileForm,
  PATIENTLY,
  PERMIT,
  requireTool,
  SMALL_PDF,
  startTestServer,
  type TestAgency,
  type TestCitizen,
} from '../testing';
import { createSchema } from '../testing/database';
import { startServerProcess, type ServerProcess } from '../testing/processes';
import { startPostgres, startSeaweed } from '../testing/services';
import { expectHistory } from './testing/expect-history';
import { makeHistory } from './testing/history';
import { startMixedLoad } from './testing/mixed-load';

const timeout = 180_000;
const available = requireTool('initdb') && requireTool('weed');

describe.skipIf(!available)('two processes on PostgreSQL and S3', { timeout }, () => {
  let postgres: Awaited<ReturnType<typeof startPostgres>>;
  let seaweed: Awaited<ReturnType<typeof startSeaweed>>;
  let env: Record<string, string>;
  let a: ServerProcess;
  let b: ServerProcess;
  let agency: TestAgency;
  let atA: TestCitizen;
  let atB: TestCitizen;

  beforeAll(async () => {
    [postgres, seaweed] = await Promise.all([startPostgres(), startSeaweed()]);
    env = { ...seaweed.env, DATABASE_URL: postgres.url, KEYS_SECRET: 'a shared secret' };
    // At once, on an empty database, so that both try to migrate it.
    [a, b] = await Promise.all([startServerProcess(env), startServerProcess(env)]);
    agency = await a.agency();
    atA = await a.citizen(agency);
    atB = { ...atA, ...asCitizen(b.url, agency.id, atA.token) };
  }, timeout);
  afterAll(() =>
    Promise.all([a?.stop('SIGKILL'), b?.stop('SIGKILL'), postgres?.stop(), seaweed?.stop()]),
  );

  const inTurn = <Result>(count: number, act: (at: TestCitizen, n: number) => Promise<Result>) =>
    Promise.all(Array.from({ length: count }, (_, n) => act(n % 2 ? atB : atA, n)));
  const inside = <Result>(changes: object, work: (ctx: Context) => Promise<Result>) =>
    withInstallation(readConfig({ ...env, ...changes }), work);

  test('share files, catalogs and case numbers, and a double tap gives one case', async () => {
    expect(await atB.download((await atA.upload()).fileKey)).toEqual(SMALL_PDF);
    await atB.get('/procedures');
    await agency.publish([PERMIT, { ...PERMIT, id: 'new' }]);
    expect((await atB.get('/procedures')).items).toHaveLength(2);

    const id = randomUUID();
    const taps = await inTurn(6, (at) => at.fileCase({ id, procedureId: 'new' }));
    expect(taps).toEqual(Array(6).fill(taps[0]));
    const others = await inTurn(20, (at) => at.fileCase());
    expect(new Set(others.map(({ number }) => number)).size).toBe(20);
  });

  test('share rate limits', async () => {
    const lookups = await inTurn(8, (at) =>
      at.with({ 'x-device-id': 'one phone' }).outcome('POST', '/tracking/lookup', { code: 'A' }),
    );
    expect(lookups.filter((outcome) => outcome === '404 not_found')).toHaveLength(5);
  });

  test('pass chat and notifications to each other’s sockets, and close them at sign-out', async () => {
    const citizen = await a.citizen(agency);
    const { id } = await citizen.fileCase();
    const chat = await joinSocket(b.url, `/chat?caseId=${id}`, citizen);
    const push = await joinSocket(b.url, '/push', citizen);
    const sent = await agency.post(`/office/cases/${id}/messages`, { text: 'From the other one' });
    expect((await chat.next('message.new')).message).toEqual(sent);
    await push.next('changed');
    await citizen.post('/auth/sign-out');
    expect(await chat.closed).toBe(await push.closed);
  });

  test('give 5 seats to exactly 5 of 40', async () => {
    const slot = await publishSlot(agency, { capacity: 5 });
    const cases = await inTurn(40, (at) => at.fileCase());
    const replies = await inTurn(40, (at, n) =>
      at.send('POST', '/appointments', { caseId: cases[n].id, slotId: slot.id }),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(5).fill(200),
      ...Array(35).fill(409),
    ]);
  });

  test('make one signing authority between them, and verify each other’s signatures', async () => {
    const asked = await inTurn(2, (at) => requestSignature(agency, at));
    const signed = await inTurn(2, (at, n) => signCase(at, asked[n].id));
    await inTurn(2, async (at, n) => {
      const others = await at.download(signed[1 - n].fileKey);
      expect((await at.post('/verify', fileForm(others))).valid).toBe(true);
      expect(String((await at.send('GET', '/certificates')).bytes).match(/BEGIN/g)).toHaveLength(1);
    });
  });

  test('read each queued lab report once', async () => {
    // A person each, since one may have only three waiting.
    await inTurn(6, async (_, n) => {
      const citizen = await (n % 2 ? b : a).citizen(agency);
      const { fileKey } = await citizen.upload('No lab report');
      await citizen.post('/extractions', { id: randomUUID(), fileKeys: [fileKey] });
    });
    await inside({}, async ({ db }) => {
      const queue = () => db.selectFrom('extractions').select(['status', 'attempts']).execute();
      await expect.poll(queue, PATIENTLY).toEqual(Array(6).fill({ status: 'failed', attempts: 1 }));
    });
  });

  test('an erased file leaves no version in a bucket that keeps versions', async () => {
    const before = await atA.upload();
    const body = '<VersioningConfiguration><Status>Enabled</Status></VersioningConfiguration>';
    expect((await seaweed.call('?versioning', { method: 'PUT', body })).status).toBe(200);
    const [erased, kept] = [await atA.upload(), await atA.upload()];
    // As when a write is retried.
    await seaweed.call(`/${erased.fileKey}`, { method: 'PUT', body: SMALL_PDF });
    await inside({}, (ctx) => discardFiles(ctx, [before, erased]));
    const versions = await (await seaweed.call('?versions')).text();
    const listed = [before, erased, kept].map(({ fileKey }) => versions.includes(fileKey));
    expect(listed).toEqual([false, false, true]);
  });

  test('a wrong S3 setting is named', async () => {
    await expect(inside({ S3_BUCKET: 'missing' }, async () => {})).rejects.toThrow(/^S3_BUCKET/);
    await expect(inside({ S3_SECRET_ACCESS_KEY: 'wrong' }, async () => {})).rejects.toThrow(
      'S3_SECRET_ACCESS_KEY',
    );
  });

  test('a database user who may not create tables is named', async () => {
    await inside({}, ({ db }) => sql`create role visitor login`.execute(db));
    const DATABASE_URL = postgres.url.replace('postgres@', 'visitor@');
    await expect(inside({ DATABASE_URL }, (ctx) => migrate(ctx))).rejects.toThrow(/^DATABASE_URL/);
  });

  test('a backup moves an installation here from SQLite and local files, and back', async () => {
    const small = await startTestServer({ env: { DATABASE_URL: '', KEYS_SECRET: '' } });
    onTestFinished(small.stop);
    const history = await makeHistory(small);
    const [there, back, DATA_DIR] = ['there', 'back', 'returned'].map((name) =>
      join(small.dataDir, name),
    );
    await backUp(small.ctx, there, () => {});

    const KEYS_SECRET = (await readFile(join(there, 'keys-secret'), 'utf8')).trim();
    const large = { ...env, DATABASE_URL: (await createSchema(postgres.url)).url, KEYS_SECRET };
    await inside(large, (ctx) => restore(ctx, there, () => {}));
    await inside(large, (ctx) => backUp(ctx, back, () => {}));
    await withInstallation(readConfig({ DATA_DIR, KEYS_SECRET }), (ctx) =>
      restore(ctx, back, () => {}),
    );
    for (const moved of [large, { DATA_DIR, KEYS_SECRET }]) {
      await small.restart({ env: moved });
      await expectHistory(small.url, history);
    }
  });

  test('lose nothing while PostgreSQL or the file store is down, and recover alone', async () => {
    const load = await startMixedLoad(a, 3);
    await load.progress();
    await postgres.crash();
    expect(await atB.outcome('GET', '/cases')).toBe('503 unavailable');
    expect((await fetch(`${b.url}/healthz`)).status).toBe(503);
    await postgres.start();
    await load.progress();

    await seaweed.crash();
    expect(await atB.outcome('POST', '/files', fileForm())).toBe('503 unavailable');
    const { id } = await atB.fileCase();
    await seaweed.start();
    expect((await load.audit()).faults).toEqual([]);

    const chat = await joinSocket(b.url, `/chat?caseId=${id}`, atB);
    await agency.post(`/office/cases/${id}/messages`, { text: 'Back again' });
    expect((await chat.next('message.new')).message.text).toBe('Back again');
  });
});
