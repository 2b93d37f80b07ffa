import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, rmSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { ensureChromium } from './lib/chromium.js';
import { installPackages } from './lib/install.js';
import { spawnOptions } from './lib/run.js';
import { reports, SUITES } from './lib/suites.js';

const SIDE_BY_SIDE = 2;

const names = process.argv.slice(2);
const waiting = SUITES.filter(({ name }) => names.length === 0 || names.includes(name));
if (names.length > waiting.length) {
  console.error(`Usage: npm test -- [${SUITES.map(({ name }) => name).join('] [')}]`);
  process.exit(2);
}

/** Runs a suite, with its name before each line that it prints. */
async function runSuite({ name, before, command, after, cwd, env, counts, skip }) {
  if (skip) {
    console.log(`\n── ${name}: skipped (${skip})`);
    return { skipped: 1 };
  }
  console.log(`── ${name}: started`);
  const started = Date.now();
  let status = 0;
  for (const [program, ...args] of [before, command, after].filter(Boolean)) {
    const options = {
      cwd,
      env: { TEST_DATABASE_URL: '', ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    };
    const child = spawn(program, args, spawnOptions(options));
    for (const stream of [child.stdout, child.stderr])
      createInterface(stream).on('line', (line) => console.log(`[${name}] ${line}`));
    [status] = await once(child, 'close');
    if (status !== 0) break;
  }
  const ok = status === 0;
  const seconds = Math.round((Date.now() - started) / 1000);
  console.log(`── ${name}: ${ok ? 'ok' : 'FAILED'} in ${seconds} s`);
  if (ok) return counts?.(name) ?? { passed: 1 };
  try {
    const counted = counts(name);
    return { ...counted, failed: counted.failed || 1 };
  } catch {
    // It has no report, or ended before writing one.
    return { failed: 1 };
  }
}

installPackages();
if (waiting.some(({ name }) => name === 'browser')) await ensureChromium();
rmSync(reports, { recursive: true, force: true });
mkdirSync(reports, { recursive: true });

const total = { passed: 0, failed: 0, skipped: 0 };
async function work() {
  while (waiting.length > 0) {
    for (const [outcome, count] of Object.entries(await runSuite(waiting.shift())))
      total[outcome] += count;
  }
}
await Promise.all(Array.from({ length: SIDE_BY_SIDE }, work));

if (total.skipped > 0) console.log(`\nSkipped: ${total.skipped}`);
console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
