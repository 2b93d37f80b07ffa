import { spawn } from 'node:child_process';
import { installPackages } from './lib/install.js';
import { spawnOptions } from './lib/run.js';
import { buildWeb } from './lib/web.js';

installPackages();
buildWeb();

const args = ['--import', 'tsx', 'server/cli/main.ts', 'serve', '--demo', ...process.argv.slice(2)];
const server = spawn(process.execPath, args, spawnOptions({ shell: false }));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
server.on('exit', (status) => process.exit(status ?? 0));
