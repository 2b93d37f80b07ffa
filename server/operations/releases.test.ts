import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startServer } from '../app';
import { restore } from '../backup/restore';
import { withInstallation } from '../cli/installation';
import { readConfig, type Environment } from '../platform/config';
import { version } from '../platform/package-root';
import { requireTool } from '../testing';
import { startPostgres } from '../testing/services';
import { expectHistory } from './testing/expect-history';

const folder = join(import.meta.dirname, 'testing', 'releases');
const releases = await readdir(folder);

test('this release has a data folder on record (npm run record-release)', () => {
  expect(releases).toContain(version);
});

describe.each(releases)('release %s', (release) => {
  const recorded = (name: string) => join(folder, release, name);
  let DATA_DIR: string;

  beforeEach(async () => {
    DATA_DIR = await mkdtemp(join(tmpdir(), 'govproc-release-'));
  });
  afterEach(() => rm(DATA_DIR, { recursive: true }));

  async function expectItsHistory(env: Environment) {
    const history = JSON.parse(await readFile(recorded('history.json'), 'utf8'));
    // On the day that it was recorded, so that its token has not expired.
    const offsetMs = Date.parse(history.at) - Date.now();
    const config = readConfig({ PORT: '0', LOG_LEVEL: 'error', ...env });
    const server = await startServer(config, () => new Date(Date.now() + offsetMs));
    await expectHistory(server.url, history).finally(server.stop);
  }

  test('its data folder opens, and work goes on', async () => {
    await cp(recorded('data'), DATA_DIR, { recursive: true });
    await expectItsHistory({ DATA_DIR });
  });

  async function expectRestored(DATABASE_URL?: string) {
    const KEYS_SECRET = (await readFile(recorded('backup/keys-secret'), 'utf8')).trim();
    const env = { DATA_DIR, DATABASE_URL, KEYS_SECRET };
    await withInstallation(readConfig(env), (ctx) => restore(ctx, recorded('backup'), () => {}));
    await expectItsHistory(env);
  }

  test('its backup restores to SQLite', () => expectRestored());

  test.skipIf(!requireTool('initdb'))('its backup restores to PostgreSQL', async () => {
    const postgres = await startPostgres();
    await expectRestored(postgres.url).finally(postgres.stop);
  });
});
