import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import type { Environment } from '../platform/config';
import { packageRoot } from '../platform/package-root';

const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** The words that run `govproc` from this checkout's sources. */
export const GOVPROC = [process.execPath, '--import', tsx, join(packageRoot, 'server/cli/main.ts')];

/** Runs `govproc` to its end, with none of this process's settings. */
export async function runCli(
  args: string[],
  env: Environment = {},
  cwd?: string,
  command = GOVPROC,
) {
  const [program = '', ...start] = command;
  const child = spawn(program, [...start, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...env },
  });
  const [stdout, stderr, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { status: status as number | null, stdout, stderr };
}
