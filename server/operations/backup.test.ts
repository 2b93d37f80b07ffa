import { cp, mkdtemp, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { backUp } from '../backup/back-up';
import { restore } from '../backup/restore';
import { eraseCase } from '../cases';
import { withInstallation } from '../cli/installation';
import { readConfig } from '../platform/config';
import { PATIENTLY, runCli, SMALL_PDF, startTestServer, type TestServer } from '../testing';
import { expectHistory } from './testing/expect-history';
import { makeHistory, type History } from './testing/history';

const ON_SQLITE = { DATABASE_URL: '', KEYS_SECRET: '' };

let server: TestServer;
let history: History;
let scratch: string;

beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'govproc-backup-'));
  server = await startTestServer({ env: ON_SQLITE });
  history = await makeHistory(server);
  await backUp(server.ctx, join(scratch, 'backup'), () => {});
});
afterAll(() => Promise.all([server.stop(), rm(scratch, { recursive: true })]));

const restoreInto = (env: object, backup = 'backup') =>
  withInstallation(readConfig({ DATA_DIR: join(scratch, 'target'), ...env }), (ctx) =>
    restore(ctx, join(scratch, backup), () => {}),
  );

test('a backup taken while cases arrive restores whole, and old signatures verify', async () => {
  const guest = await server.guest(await server.agency());
  await guest.fileCase();
  let done = false;
  const backingUp = runCli(
    ['backup', 'live', '--json'],
    { DATA_DIR: server.dataDir },
    scratch,
  ).finally(() => (done = true));
  await expect.poll(() => guest.fileCase().then(() => done), PATIENTLY).toBe(true);
  const { status, stdout, stderr } = await backingUp;
  expect([status, stderr]).toEqual([
    0,
    expect.stringMatching(/Records: \d+[^]*Files: (\d+) of \1/),
  ]);

  const DATA_DIR = join(scratch, 'restored');
  expect(await runCli(['restore', 'live'], { DATA_DIR }, scratch)).toMatchObject({ status: 0 });
  const restored = await startTestServer({ env: { ...ON_SQLITE, DATA_DIR } });
  onTestFinished(restored.stop);
  const submissions = restored.ctx.db
    .selectFrom('case_events')
    .select('id')
    .where('to', '=', 'submitted');
  expect(await submissions.execute()).toHaveLength(JSON.parse(stdout).cases);
  await expectHistory(restored.url, history);
});

test('neither a backup nor a restore writes over what is there', async () => {
  await expect(backUp(server.ctx, join(scratch, 'backup'), () => {})).rejects.toThrow('not empty');
  await expect(restoreInto({ DATA_DIR: server.dataDir })).rejects.toThrow('not empty');
});

test('a wrong secret, or a damaged, unfinished or newer backup, is refused and leaves room to retry', async () => {
  await expect(restoreInto({ KEYS_SECRET: 'another secret' })).rejects.toThrow(/^KEYS_SECRET/);
  const key = history.signedFileKey;
  const fromTheFuture = async (file: string) =>
    writeFile(file, (await readFile(file, 'utf8')).replace(/"platform": \d+/, '"platform": 999'));
  const harms = [
    [`files/${key.slice(0, 2)}/${key}`, (file) => truncate(file, 100), 'damaged'],
    ['cases.jsonl.gz', (file) => truncate(file, 100), 'damaged'],
    ['users.jsonl.gz', rm, 'damaged'],
    ['manifest.json', rm, 'no finished backup'],
    ['manifest.json', fromTheFuture, 'newer release'],
  ] as const;
  for (const [file, harm, message] of harms) {
    await cp(join(scratch, 'backup'), join(scratch, 'harmed'), { recursive: true });
    await harm(join(scratch, 'harmed', file));
    await expect(restoreInto({}, 'harmed'), file).rejects.toThrow(message);
  }
  expect((await restoreInto({})).rowCounts.cases).toBe(3);
});

test('a case that is erased during a backup is in it whole, or not at all', async () => {
  const guest = await server.guest(await server.agency());
  const keys = [(await guest.upload()).fileKey, (await guest.upload()).fileKey];
  const { id } = await guest.fileCase({
    attachments: keys.map((fileKey) => ({ docKey: 'proof', fileKey })),
  });
  // The erasure comes after the records and one of the case's files were copied.
  const { store } = server.ctx;
  const copiedFirst = await store.read(keys[0]);
  async function read(key: string) {
    if (key === keys[1]) await eraseCase(server.ctx, id);
    return key === keys[0] ? copiedFirst : store.read(key);
  }
  const folder = join(scratch, 'erasing');
  const { manifest } = await backUp({ ...server.ctx, store: { ...store, read } }, folder, () => {});

  expect(manifest.absentFiles).toEqual([]);
  expect((await readdir(folder, { recursive: true })).join()).not.toContain(keys[0]);
  expect(String(gunzipSync(await readFile(join(folder, 'cases.jsonl.gz'))))).not.toContain(id);
});

test('an upload that is half written, or that a crash cut, does not spoil a backup', async () => {
  const { fileKey } = await (await server.guest(await server.agency())).upload();
  await server.ctx.store.put(fileKey, SMALL_PDF.subarray(0, 20));
  const { lostFiles } = await backUp(server.ctx, join(scratch, 'halfway'), () => {});
  const { absentFiles } = await restoreInto({ DATA_DIR: join(scratch, 'whole') }, 'halfway');
  expect([lostFiles, absentFiles]).toEqual([[], [fileKey]]);
});

test('a backup is refused under a secret that is not the server’s', async () => {
  const mistaken = { ...server.ctx, keysSecret: 'another secret' };
  await expect(backUp(mistaken, join(scratch, 'locked'), () => {})).rejects.toThrow(/^KEYS_SECRET/);
});

test('a backup says so when the store has lost a file', async () => {
  await server.ctx.store.delete(history.signedFileKey);
  const { lostFiles } = await backUp(server.ctx, join(scratch, 'lacking'), () => {});
  expect(lostFiles).toEqual([history.signedFileKey]);
});
