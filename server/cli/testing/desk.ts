import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Command } from 'commander';
import { afterAll, beforeAll, vi } from 'vitest';
import { SMALL_PDF, startTestServer, type TestServer } from '../../testing';

export let server: TestServer;
export let folder: string;

/** Gives a test file its own `server`, and a clerk's `folder` that holds permit.pdf. */
export function setUpDesk() {
  beforeAll(async () => {
    server = await startTestServer();
    server.clock.set('2031-05-01T12:00:00Z');
    folder = join(server.dataDir, 'desk');
    await mkdir(folder);
    await writeFile(join(folder, 'permit.pdf'), SMALL_PDF);
  });
  afterAll(() => server.stop());
}

/** Runs a command in this process, which spares a start-up, and returns what it printed. */
export const commandsOf =
  ({ define }, key: string) =>
  async (...words: string[]) => {
    const program = new Command().exitOverride();
    const log = vi.spyOn(console, 'log').mockImplementation(() => {});
    define(program);
    try {
      await program.parseAsync([...words, '--url', server.url, `--key=${key}`], { from: 'user' });
      const printed = log.mock.calls.join('\n');
      return words.includes('--json') ? JSON.parse(printed) : printed;
    } finally {
      log.mockRestore();
    }
  };
