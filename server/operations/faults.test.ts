import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing';
import { startServerProcess } from '../testing/processes';
import { startMixedLoad } from './testing/mixed-load';

test('kill -9 under mixed load loses and doubles nothing', { timeout: 180_000 }, async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'govproc-crash-'));
  let server = await startServerProcess({ DATA_DIR });
  onTestFinished(() => server.stop('SIGKILL').then(() => rm(DATA_DIR, { recursive: true })));
  const load = await startMixedLoad(server, 4);
  await load.progress();
  await server.stop('SIGKILL');
  server = await startServerProcess({ DATA_DIR, PORT: new URL(server.url).port });
  expect((await load.audit()).faults).toEqual([]);
});

test('a full database refuses a case clearly, still answers reads, and takes the retry', async () => {
  const server = await startTestServer({ env: { DATABASE_URL: '', LOG_LEVEL: 'silent' } });
  onTestFinished(server.stop);
  const guest = await server.guest(await server.agency());
  const earlier = await guest.fileCase();
  const plain = {
    id: randomUUID(),
    procedureId: 'permit',
    answers: { reason: 'x'.repeat(10_000) },
  };
  const withFile = {
    ...plain,
    id: randomUUID(),
    attachments: [{ docKey: 'proof', fileKey: (await guest.upload()).fileKey }],
  };

  await sql`pragma max_page_count = 1`.execute(server.ctx.db);
  for (const filing of [plain, withFile]) {
    const { status, body } = await guest.send('POST', '/cases', filing);
    expect([status, body.error.message]).toEqual([503, expect.stringContaining('storage is full')]);
  }
  expect((await guest.get('/cases')).items).toEqual([earlier]);

  await sql`pragma max_page_count = 1000000`.execute(server.ctx.db);
  await Promise.all([plain, withFile].map(guest.fileCase));
  expect((await guest.get('/cases')).items).toHaveLength(3);
});
