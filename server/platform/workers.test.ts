import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { onBehalfOf } from './scheduler';
import { createWorkerPool } from './workers';

const file = new URL('./testing/sample.worker', import.meta.url);

function open(options = {}) {
  const pool = createWorkerPool({ file, size: 2, timeLimitMs: 50_000, ...options });
  onTestFinished(() => pool.stop());
  return pool;
}

test('a pool passes text, bytes and the fields of an error, and replaces a worker that dies', async () => {
  const pool = open();
  expect([...(await pool.run('reverse', Uint8Array.of(1, 2, 3)))]).toEqual([3, 2, 1]);
  await expect(pool.run('refuse', 'locked')).rejects.toMatchObject({ code: 'locked' });
  await expect(pool.run('crash')).rejects.toMatchObject({ code: 'worker_crashed' });
  expect(await pool.run('fold', 'Año')).toBe('ano');
});

test('a task ends at its time limit', async () => {
  const spinning = open({ timeLimitMs: 500 }).run('spin');
  await expect(spinning).rejects.toMatchObject({ code: 'worker_timeout' });
});

test.runIf(process.platform === 'linux')('a task ends at its memory limit', async () => {
  const hoarding = open({ memoryMB: 250 }).run('hoard', 260);
  await expect(hoarding).rejects.toMatchObject({ code: 'worker_memory' });
});

test('endless tasks leave a worker for someone else, and end when their requester goes', async () => {
  const pool = open();
  const hangUp = new AbortController();
  const endless = onBehalfOf({ id: 'ana', gone: hangUp.signal }, () =>
    Promise.allSettled([1, 2, 3].map(() => pool.run('spin'))),
  );
  expect(await onBehalfOf({ id: 'ben' }, () => pool.run('fold', 'É'))).toBe('e');
  hangUp.abort();
  expect((await endless).map(({ reason }) => reason.code)).toEqual(Array(3).fill('worker_dropped'));
});

test('a command that used a pool exits without stopping it', async () => {
  const script = `
    import { createWorkerPool } from '${new URL('./workers.ts', import.meta.url)}';
    const pool = createWorkerPool({ file: new URL('${file}'), timeLimitMs: 1e6, idleMs: 1e6 });
    console.log(await pool.run('fold', 'A'), await pool.run('fold', 'B'));`;
  const args = ['--import', 'tsx', '--input-type', 'module', '--eval', script];
  const { stdout } = await promisify(execFile)(process.execPath, args, { timeout: 50_000 });
  expect(stdout).toBe('a b\n');
});
