const { spawn } = require('node:child_process');
const { join } = require('node:path');
const { ADMIN_KEY } = require('../../../server/testing/actors');

/** One real server for all native tests. Each test makes its own agency and people on it. */
module.exports = async ({ rootDir }) => {
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/cli/main.ts', 'serve', '--memory'],
    {
      cwd: join(rootDir, '..'),
      env: { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'error', ADMIN_KEY },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  globalThis.testServer = server;
  const url = await new Promise((resolve, reject) => {
    server.stdout.on('data', (output) => resolve(/http:\S+/.exec(output)?.[0]));
    server.on('exit', () => reject(new Error('The server did not start.')));
  });
  process.env.EXPO_PUBLIC_API_BASE_URL = `${url}/api`;
};
