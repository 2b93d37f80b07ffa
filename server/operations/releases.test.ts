import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../app';
import { readConfig } from '../platform/config';
import { version } from '../platform/package-root';
import { expectHistory } from './testing/expect-history';

const folder = join(import.meta.dirname, 'testing', 'releases');
const releases = await readdir(folder);

test('this release has a data folder on record (npm run record-release)', () => {
  expect(releases).toContain(version);
});

test.each(releases)('the data folder of release %s opens, and work goes on', async (release) => {
  const history = JSON.parse(await readFile(join(folder, release, 'history.json'), 'utf8'));
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'govproc-release-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  await cp(join(folder, release, 'data'), DATA_DIR, { recursive: true });

  // On the day that it was recorded, so that its token has not expired.
  const offsetMs = Date.parse(history.at) - Date.now();
  const config = readConfig({ PORT: '0', DATA_DIR, LOG_LEVEL: 'error' });
  const server = await startServer(config, () => new Date(Date.now() + offsetMs));
  await expectHistory(server.url, history).finally(server.stop);
});
