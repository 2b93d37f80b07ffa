import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FOR_BABEL, root } from './run.js';

export const reports = join(root, '.cache', 'reports');

const reportOf = (name) => join(reports, `${name}.json`);
const read = (name) => JSON.parse(readFileSync(reportOf(name), 'utf8'));

/** Jest's report, which Vitest writes too. */
function jestCounts(name) {
  const { numPassedTests: passed, numFailedTests: failed, numTotalTests: total } = read(name);
  return { passed, failed, skipped: total - passed - failed };
}

function playwrightCounts(name) {
  const { expected, unexpected, skipped } = read(name).stats;
  return { passed: expected, failed: unexpected, skipped };
}

const vitest = (name, ...args) => ({
  name,
  command: [
    'vitest',
    'run',
    '--reporter=default',
    '--reporter=json',
    `--outputFile=${reportOf(name)}`,
    ...args,
  ],
  counts: jestCounts,
});

// These use no database, or start one of their own.
const RUN_ONCE = [
  'operations/**',
  'signing/{pdf,pki,verify}/**',
  'labs/{layout/**,files.*}',
  'platform/{pdf/**,workers.*}',
];

/** Longest first. A suite without `counts` is one check, judged by its exit status. */
export const SUITES = [
  {
    name: 'browser',
    before: ['node', 'scripts/build-web.js'],
    command: ['playwright', 'test', '--reporter=list,json', '--workers=2'],
    after: ['node', 'scripts/check-sweep.js'],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportOf('browser') },
    counts: playwrightCounts,
  },
  vitest('server', '--maxWorkers=50%'),
  {
    name: 'native',
    cwd: 'mobile',
    env: FOR_BABEL,
    command: ['jest', '--runInBand', '--json', `--outputFile=${reportOf('native')}`],
    counts: jestCounts,
  },
  {
    name: 'bundles',
    cwd: 'mobile',
    env: FOR_BABEL,
    // Hermes has no compiler for Linux on Arm.
    command: [
      'expo',
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--output-dir',
      '../.cache/bundles',
      ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
    ],
  },
  {
    ...vitest(
      'postgresql',
      '--maxWorkers=50%',
      'server/',
      ...RUN_ONCE.map((path) => `--exclude=server/${path}`),
    ),
    env: { TEST_DATABASE_URL: process.env.TEST_DATABASE_URL },
    skip:
      !process.env.TEST_DATABASE_URL && 'set TEST_DATABASE_URL to run the API tests on PostgreSQL',
  },
  { name: 'lint', command: ['npm', 'run', '-s', 'lint'] },
  { name: 'types', command: ['npm', 'run', '-s', 'types'] },
];
