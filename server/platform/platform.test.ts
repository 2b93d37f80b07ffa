import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { brotliCompressSync } from 'node:zlib';
import { MB } from '@govproc/core/limits';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { publish, timestamp, DAY, type Context } from '.';
import { requesterOf } from '../access/callers';
import { startTestServer, type TestServer } from '../testing';
import { manyTriangles } from '../testing/heavy-files';
import { isDuplicate, loggable } from './errors';

const BUNDLE = `_expo/entry-${'0a'.repeat(16)}.js`;

let server: TestServer;
let folder: string;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'govproc-web-'));
  await mkdir(join(folder, 'web/_expo'), { recursive: true });
  await writeFile(join(folder, 'web/index.html'), '<title>App</title>');
  await writeFile(join(folder, 'web', BUNDLE), 'start();');
  await writeFile(join(folder, 'web', `${BUNDLE}.br`), brotliCompressSync('start();'));
  await mkdir(join(folder, 'web/.well-known'));
  await writeFile(join(folder, 'web/.well-known/apple-app-site-association'), '{}');
  await writeFile(join(folder, 'private.txt'), 'private');
  server = await startTestServer({ env: { WEB_DIR: join(folder, 'web') } });
});
afterAll(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

const get = (path: string, headers = {}) => fetch(server.url + path, { headers });

describe('the web app', () => {
  test('every screen’s address gives the page, which is revalidated; bundles are kept', async () => {
    const page = await get('/procedure/form-i.130');
    expect([await page.text(), page.headers.get('cache-control')]).toEqual([
      '<title>App</title>',
      'no-cache',
    ]);
    expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(
      (await get('/', { 'if-none-match': page.headers.get('etag'), 'cache-control': 'max-age=0' }))
        .status,
    ).toBe(304);

    const bundle = await get(`/${BUNDLE}`, { 'accept-encoding': 'gzip, br' });
    expect([await bundle.text(), bundle.headers.get('content-encoding')]).toEqual([
      'start();',
      'br',
    ]);
    expect(bundle.headers.get('cache-control')).toContain('immutable');
  });

  test('a missing bundle or route is a 404, and no path leaves the folder', async () => {
    expect((await get('/_expo/old.js')).status).toBe(404);
    expect(await server.anonymous.outcome('GET', '/nothing')).toBe('404 not_found');
    expect(await server.anonymous.outcome('POST', '/nothing', {})).toBe('404 not_found');
    for (const path of ['/..%2fprivate.txt', '/%2e%2e%5cprivate.txt', '/%00', '/%zz']) {
      const response = await get(path);
      expect(response.status).toBeLessThan(500);
      expect(await response.text()).not.toBe('private');
    }
  });

  test('the file that lets links open the iPhone app is JSON, and a missing one is no page', async () => {
    const { headers } = await get('/.well-known/apple-app-site-association');
    expect(headers.get('content-type')).toMatch(/^application\/json/);
    expect((await get('/.well-known/assetlinks.json')).status).toBe(404);
  });

  test('another server’s web app may call the API', async () => {
    const { status, headers } = await fetch(`${server.url}/api/cases`, {
      method: 'OPTIONS',
      headers: {
        origin: 'https://other.example',
        'access-control-request-method': 'POST',
        'access-control-request-headers': 'X-Agency-Id',
      },
    });
    expect([status, headers.get('access-control-allow-origin')]).toEqual([204, '*']);
    expect(headers.get('access-control-allow-headers')).toContain('X-Agency-Id');
  });
});

test('the OpenAPI reference has every route that is not hidden, each with a summary', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  expect(paths['/cases'].post.requestBody.content['application/json'].schema.required).toEqual([
    'id',
    'procedureId',
  ]);
  expect(paths['/office/cases/{id}/status'].post.security).toEqual([{ agencyKey: [] }]);
  expect(paths['/files'].post.requestBody.content).toHaveProperty('multipart/form-data');
  const unexplained = Object.keys(paths).filter((path) =>
    Object.values(paths[path]).some(({ summary }) => !summary),
  );
  expect(unexplained).toEqual([]);
});

test.each([
  ['just under 1 MB', `{"code":"A","more":"${'['.repeat(MB - 30)}"}`, 404],
  ['of 30 MB', `{"code":"${'A'.repeat(30 * MB)}"}`, 413],
  ['nested 400,000 deep', `{"code":"A","more":${'['.repeat(400_000)}${']'.repeat(400_000)}}`, 422],
  ['of 20,000 values', `{"code":"A","more":[${Array(19_999).fill(0)}]}`, 404],
  ['of 20,001 values', `{"code":"A","more":[${Array(20_000).fill(0)}]}`, 422],
  ['cut short', '{"code":', 422],
  ['aimed at the prototype', '{"code":"A","__proto__":{}}', 422],
])('a JSON body %s gets a clear answer', async (_name, body, status) => {
  const response = await fetch(`${server.url}/api/tracking/lookup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  expect(response.status).toBe(status);
  expect((await response.json()).error.message).toMatch(/\w/);
});

test('a guest’s slow pages keep no account waiting, and end when the guest hangs up', async () => {
  const agency = await server.agency();
  const [guest, citizen] = [await server.guest(agency), await server.citizen(agency)];
  const slow = await guest.upload(manyTriangles(200_000));
  const hangUp = new AbortController();
  const answered = [];
  const asked = Array.from({ length: 8 }, () =>
    fetch(`${server.url}/api/files/${slow.fileKey}/pages/1?width=2400`, {
      headers: guest.headers,
      signal: hangUp.signal,
    }).then((reply) => answered.push(reply.status)),
  );
  const readAPage = async (reader) =>
    reader.outcome('GET', `/files/${(await reader.upload()).fileKey}/pages/1`);

  expect([await readAPage(citizen), answered]).toEqual(['200', []]);
  hangUp.abort();
  await Promise.allSettled(asked);
  // Guests at one address share a turn, so this one would wait for minutes behind the others.
  expect(await readAPage(await server.guest(agency))).toBe('200');
});

test('a key has one turn, however its header is written', () => {
  const turnOf = (authorization: string) =>
    requesterOf(
      { headers: { authorization }, routeOptions: { url: '/api/office/files' } },
      { raw: new PassThrough() },
    ).id;
  expect(turnOf('bearer   key')).toBe(turnOf('Bearer key'));
  expect(turnOf('Bearer other')).not.toBe(turnOf('Bearer key'));
});

test('a secret left empty by a crash at the first start is made anew', async () => {
  const DATA_DIR = join(folder, 'cut');
  await mkdir(DATA_DIR);
  await writeFile(join(DATA_DIR, 'keys-secret'), '');
  const started = await startTestServer({ env: { DATA_DIR, DATABASE_URL: '', KEYS_SECRET: '' } });
  await started.stop();
  expect(started.ctx.keysSecret).toHaveLength(43);
});

test('a logged error keeps its code and place, and loses what it quoted', () => {
  const cause = Object.assign(new Error('Key (email)=(ana@example.org)\n    at home'), {
    code: '23505',
  });
  const logged = JSON.stringify(loggable(new Error('ana@example.org', { cause })));
  expect(logged).toMatch(/platform\.test\.ts.*23505/);
  expect(logged).not.toMatch(/ana@|at home/);
});

describe('transactions', () => {
  const add = (tx: Context, key: string) =>
    tx.db
      .insertInto('rate_limits')
      .values({ key, count: 1, resetsAt: timestamp(tx, DAY) })
      .execute();
  async function keys({ db }: Context, prefix: string) {
    const rows = await db
      .selectFrom('rate_limits')
      .select('key')
      .where('key', 'like', `${prefix}%`)
      .execute();
    return rows.map(({ key }) => key).sort();
  }

  test('a refused one is undone whole and alone, and its effects do not run', async () => {
    await add(server.ctx, 'shared taken');
    const heard: string[] = [];
    server.ctx.bus.subscribe('job.wake', ({ name }) => heard.push(name));
    const results = await Promise.allSettled(
      ['a', 'taken', 'z'].map((name) =>
        server.ctx.transaction(async (tx) => {
          await add(tx, `shared ${name} too`);
          await add(tx, `shared ${name}`);
          publish(tx, 'job.wake', { name });
        }),
      ),
    );
    expect(results.map(({ reason }) => isDuplicate(reason))).toEqual([false, true, false]);
    expect((await keys(server.ctx, 'shared')).join()).toBe(
      'shared a,shared a too,shared taken,shared z,shared z too',
    );
    expect(heard.sort()).toEqual(['a', 'z']);
  });

  test('one reads its own inserts, and a throw takes them back', async () => {
    const failing = server.ctx.transaction(async (tx) => {
      await add(tx, 'undone');
      throw new Error(`Saw ${await keys(tx, 'undone')}`);
    });
    await expect(failing).rejects.toThrow('Saw undone');
    expect(await keys(server.ctx, 'undone')).toEqual([]);
  });
});
