#!/usr/bin/env node
import { Command } from 'commander';
import { ApiError, errorCode, OperatorError, OutageError } from '../platform/errors';
import { version } from '../platform/package-root';

type Loader = () => Promise<{ define(command: Command): void }>;

const COMMANDS: [name: string, description: string, load: Loader][] = [
  ['serve', 'Serve the API and the web app', () => import('./serve')],
  ['agency', 'Create agencies and manage their keys', () => import('./agency')],
  ['catalog', 'Check, publish, export and search a catalog', () => import('./catalog')],
  ['office', 'Work on an agency’s cases', () => import('./office')],
  ['labs', 'Read lab reports', () => import('./labs')],
  ['verify', 'Check the signatures of a PDF', () => import('./verify')],
  [
    'backup',
    'Copy records, files and signing keys, while the server runs',
    () => import('./backup'),
  ],
  ['restore', 'Fill an empty installation from a backup', () => import('./restore')],
];

// npm runs a script in the package's folder, but paths were typed where npm was called.
if (process.env.npm_lifecycle_event === 'govproc') process.chdir(process.env.INIT_CWD ?? '.');

// A reader such as `head` may stop listening.
process.stdout.on('error', (error) => process.exit(errorCode(error) === 'EPIPE' ? 0 : 1));

const program = new Command('govproc').version(version).enablePositionalOptions();
const wanted = process.argv.slice(2).find((word) => word !== 'help');

try {
  for (const [name, description, load] of COMMANDS) {
    const command = program.command(name).description(description);
    // Only the command that runs is loaded, so that none pays for another's libraries.
    if (name === wanted) (await load()).define(command);
  }
  await program.parseAsync();
} catch (error) {
  const explained =
    error instanceof Error &&
    ('syscall' in error ||
      [OperatorError, ApiError, OutageError].some((type) => error instanceof type));
  console.error(explained ? `error: ${error.message}` : error);
  process.exitCode = 1;
}
