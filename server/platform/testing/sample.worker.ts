import { setTimeout as sleep } from 'node:timers/promises';
import { MB } from '@govproc/core/limits';
import { fold } from '@govproc/core/language';
import { defineTasks } from '../workers';

export default defineTasks({
  fold,
  reverse: (bytes: Uint8Array) => bytes.reverse(),
  refuse: (code: string) => {
    throw Object.assign(new Error('Refused'), { code });
  },
  spin: () => {
    for (;;);
  },
  /** Outside the JavaScript heap, as an inflated stream or a bitmap is. */
  async hoard(megabytes: number) {
    const bytes = Buffer.alloc(megabytes * MB, 1);
    await sleep(30_000);
    return bytes.length;
  },
  crash: () =>
    new Promise(() =>
      setImmediate(() => {
        throw new Error('Crashed');
      }),
    ),
});
