import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../app';
import { readConfig } from '../platform/config';
import { PATIENTLY, requireTool } from '../testing';
import { freePorts, startServerProcess } from '../testing/processes';
import { openUpload } from '../testing/raw-upload';

const [closedPort] = await freePorts(1);
const NO_DATABASE = `postgres://127.0.0.1:${closedPort}/none`;

let DATA_DIR: string;

beforeEach(async () => {
  DATA_DIR = await mkdtemp(join(tmpdir(), 'govproc-serve-'));
});
afterEach(() => rm(DATA_DIR, { recursive: true }));

const start = async (env = {}) =>
  startServer(readConfig({ PORT: '0', DATA_DIR, LOG_LEVEL: 'error', ...env }));

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'procedures.example' }],
  ['DATA_DIR', { DATA_DIR: join(import.meta.filename, 'data') }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://localhost' }],
  ['DATABASE_URL', { DATABASE_URL: NO_DATABASE, KEYS_SECRET: 'a secret' }],
  ['KEYS_SECRET', { DATABASE_URL: NO_DATABASE }],
  ['MAIL_FROM', { SMTP_URL: 'smtp://localhost' }],
  ['S3_ENDPOINT', { S3_BUCKET: 'files' }],
  ['TLS_CERT_FILE', { TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: 'missing.pem' }],
  ['TLS_CERT_FILE', { TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: import.meta.filename }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['HOST', { HOST: '0.0.0.0' }],
  ['PUBLIC_URL', { HOST: '0.0.0.0', TRUSTED_PROXIES: '192.0.2.0/24' }],
  ['ADMIN_KEY', { ADMIN_KEY: 'admin', PUBLIC_URL: 'https://procedures.example' }],
])('a wrong %s stops the start and is named (%#)', async (name, env) => {
  await expect(start(env)).rejects.toThrow(new RegExp(`^${name}[:,]`));
});

test('a second server is kept off a data folder and a port that are in use', async () => {
  const first = await start();
  await expect(start()).rejects.toThrow(/^DATA_DIR: Another server/);
  await expect(
    start({ DATA_DIR: join(DATA_DIR, 'other'), PORT: new URL(first.url).port }),
  ).rejects.toThrow('EADDRINUSE');
  await first.stop();
});

test('a database from a newer release is refused untouched', async () => {
  const server = await start();
  await server.ctx.db
    .updateTable('schema_versions')
    .set({ version: 999 })
    .where('domain', '=', 'cases')
    .execute();
  await server.stop();
  const before = await readFile(join(DATA_DIR, 'govproc.sqlite'));
  await expect(start()).rejects.toThrow('newer release');
  expect(before.equals(await readFile(join(DATA_DIR, 'govproc.sqlite')))).toBe(true);
});

test('what a proxy says of a request is believed only from the declared proxy', async () => {
  for (const [TRUSTED_PROXIES, scheme] of [
    ['192.0.2.1', 'http'],
    ['192.0.2.1, 127.0.0.1', 'https'],
  ]) {
    const server = await start({ TRUSTED_PROXIES });
    const { headers } = await fetch(`${server.url}/healthz`, {
      headers: { 'x-forwarded-proto': 'https' },
    });
    await server.stop();
    expect(headers.has('strict-transport-security')).toBe(scheme === 'https');
  }
});

test.skipIf(!requireTool('openssl'))(
  'TLS is served from files, which can be renewed without a stop',
  async () => {
    function issue() {
      const request =
        'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem';
      execFileSync('openssl', request.split(' '), { cwd: DATA_DIR, stdio: 'ignore' });
      return readFile(join(DATA_DIR, 'cert.pem'));
    }
    const first = await issue();
    const server = await start({
      TLS_CERT_FILE: join(DATA_DIR, 'cert.pem'),
      TLS_KEY_FILE: join(DATA_DIR, 'key.pem'),
    });
    const trusting = async (ca: Buffer) =>
      (await once(get(`${server.url}/healthz`, { ca, agent: false }), 'response'))[0].resume();
    expect((await trusting(first)).headers).toHaveProperty('strict-transport-security');
    const second = await issue();
    await expect(trusting(second)).rejects.toThrow();
    server.renewCertificate();
    expect((await trusting(second)).statusCode).toBe(200);
    await server.stop();
  },
);

test('a stop finishes the upload in flight, and the log holds nothing personal', async () => {
  const server = await startServerProcess({ DATA_DIR });
  onTestFinished(() => void server.stop('SIGKILL'));
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  const { id, trackingCode } = await citizen.fileCase({ answers: { reason: 'A private matter' } });
  await citizen.get(`/cases/${id}?code=${trackingCode}`);
  await citizen.post('/tracking/lookup', { code: trackingCode });

  const upload = openUpload(server.url, citizen.headers);
  // More than the sockets buffer, so the server has begun on it.
  await upload.sendMegabytes(16);
  const stopped = server.stop('SIGTERM');
  await expect
    .poll(() => fetch(`${server.url}/healthz`).catch(() => 'closed'), PATIENTLY)
    .toBe('closed');
  expect((await upload.finish()).status).toBe(200);
  expect(await stopped).toBe(0);

  const log = server
    .output()
    .match(/^\{.*/gm)
    .map((line) => JSON.parse(line));
  expect(log).toContainEqual(expect.objectContaining({ route: '/api/cases/:id', status: 200 }));
  const requests = JSON.stringify(log.filter(({ route }) => route));
  expect(requests).not.toContain('127.0.0.1');
  for (const secret of [
    id,
    trackingCode,
    citizen.token,
    citizen.email,
    agency.key,
    'Núñez',
    'private',
  ]) {
    expect(server.output()).not.toContain(secret);
  }
});
