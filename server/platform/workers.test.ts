import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createWorkerPool, handOver } from './workers';

const file = new URL('./testing/sample.worker', import.meta.url);

describe.each(['thread', 'process'])('a %s pool', (runtime) => {
  function open(options = {}) {
    const pool = createWorkerPool({ file, runtime, size: 1, timeLimitMs: 50_000, ...options });
    onTestFinished(() => pool.stop());
    return pool;
  }

  test('passes text, bytes and the fields of an error', async () => {
    const pool = open();
    expect(await pool.run('fold', 'Año')).toBe('ano');
    expect([...(await pool.run('reverse', Uint8Array.of(1, 2, 3)))]).toEqual([3, 2, 1]);
    await expect(pool.run('refuse', 'locked')).rejects.toMatchObject({ code: 'locked' });
  });

  test('queues up to its bound and refuses the rest', async () => {
    const pool = open({ maxWaiting: 1 });
    const [first, second, third] = await Promise.allSettled(
      [1, 2, 3].map(() => pool.run('identify')),
    );
    expect(second).toEqual(first);
    expect(third.reason.code).toBe('worker_busy');
  });

  test('replaces a worker that dies', async () => {
    const pool = open();
    await expect(pool.run('crash')).rejects.toMatchObject({ code: 'worker_crashed' });
    expect(await pool.run('fold', 'É')).toBe('e');
  });

  test('ends a task at its time limit', async () => {
    const pool = open({ timeLimitMs: 500 });
    await expect(pool.run('spin')).rejects.toMatchObject({ code: 'worker_timeout' });
  });

  test('lets a command exit without stopping it', async () => {
    const script = `
      import { createWorkerPool } from '${new URL('./workers.ts', import.meta.url)}';
      const pool = createWorkerPool({
        file: new URL('${file}'), runtime: '${runtime}', timeLimitMs: 1e6, idleMs: 1e6,
      });
      console.log(await pool.run('fold', 'A'), await pool.run('fold', 'B'));`;
    const args = ['--import', 'tsx', '--input-type', 'module', '--eval', script];
    const { stdout } = await promisify(execFile)(process.execPath, args, { timeout: 50_000 });
    expect(stdout).toBe('a b\n');
  });
});

test('bytes that are handed over move to a thread and back, unless they share their memory', async () => {
  const pool = createWorkerPool({ file, size: 1, timeLimitMs: 50_000 });
  onTestFinished(() => pool.stop());
  for (const [text, left] of [
    ['large'.repeat(10_000), 0],
    ['small', 5],
  ]) {
    const sent = Buffer.from(text);
    const { bytes } = await pool.run('giveBack', { bytes: handOver(sent) });
    expect(Buffer.from(bytes).toString()).toBe(text);
    expect([sent.length, await pool.run('lengthLeft')]).toEqual([left, left]);
  }
});
