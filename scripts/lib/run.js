import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Spawn options that find the project's own tools and keep Expo off the network. */
export function spawnOptions({ cwd = '.', env, ...rest } = {}) {
  return {
    cwd: join(root, cwd),
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: {
      ...process.env,
      PATH: join(root, 'node_modules', '.bin') + delimiter + process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
    ...rest,
  };
}

/** Runs a command, and ends this process if it fails. */
export function run(command, args, options) {
  const { status, error } = spawnSync(command, args, spawnOptions(options));
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Babel makes much short-lived garbage, and compiles a fifth faster with room for it. */
export const FOR_BABEL = {
  NODE_OPTIONS: `--max-semi-space-size=128 ${process.env.NODE_OPTIONS ?? ''}`,
};

/** Set-up output goes to standard error, which leaves standard output to the real command. */
export const quietly = { stdio: ['ignore', 2, 2] };
