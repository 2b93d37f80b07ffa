import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startServer } from '../../app';
import { backUp } from '../../backup/back-up';
import { readConfig } from '../../platform/config';
import { version } from '../../platform/package-root';
import { actorsAt, ADMIN_KEY } from '../../testing';
import { makeHistory } from './history';

// Run once for each release. Every later release must open the data and backup that it leaves.
const folder = join(import.meta.dirname, 'releases', version);
const DATA_DIR = join(folder, 'data');
await rm(folder, { recursive: true, force: true });

const server = await startServer(
  readConfig({ PORT: '0', DATA_DIR, ADMIN_KEY, LOG_LEVEL: 'error' }),
);
const history = await makeHistory(actorsAt(server.url));
await backUp(server.ctx, join(folder, 'backup'), () => {});
await server.stop();
await rm(join(DATA_DIR, 'server.lock'));

await writeFile(join(folder, 'history.json'), `${JSON.stringify(history, null, 2)}\n`);
console.log(`Recorded ${folder}`);
